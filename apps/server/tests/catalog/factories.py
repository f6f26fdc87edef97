import factory

from shelfhop.catalog.models import Book, Work
from shelfhop.core.text import build_search_text, normalize_text


class WorkFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Work

    key = factory.Sequence(lambda index: f"title{index}|author")


class BookFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Book

    work = factory.SubFactory(WorkFactory)
    source = Book.Source.PROVIDER
    title = factory.Sequence(lambda index: f"Title {index}")
    authors = factory.LazyFunction(lambda: ["Jane Austen"])
    language = "en"
    normalized_title = factory.LazyAttribute(lambda book: normalize_text(book.title))
    search_text = factory.LazyAttribute(lambda book: build_search_text(book.title, *book.authors))
