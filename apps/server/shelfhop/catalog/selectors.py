from collections.abc import Sequence
from uuid import UUID

from django.db.models import QuerySet

from shelfhop.catalog.models import Book
from shelfhop.catalog.word_search import build_prefix_query
from shelfhop.core.compiled.queries import prepare_query
from shelfhop.core.text import split_tokens

# Bounds the cost of a query such as "the", which matches most titles.
MAX_CANDIDATE_COUNT = 200
# The columns that BookSerializer reads.
BOOK_FIELDS = ("work", "isbn13", "title", "authors", "language", "genres", "cover_key")


def get_book(book_id: UUID) -> Book:
    return select_book(book_id=book_id).fetch_one()


@prepare_query
def select_book(*, book_id: UUID) -> QuerySet[Book]:
    return Book.objects.filter(id=book_id)


def get_provider_books_by_isbn(isbn13s: Sequence[str]) -> dict[str | None, Book]:
    books = Book.objects.filter(source=Book.Source.PROVIDER, isbn13__in=isbn13s)
    return {book.isbn13: book for book in books}


def search_provider_books(normalized_text: str, *, language: str) -> list[Book]:
    """Match word prefixes. An equal title ranks first, then `language`, then a shorter title."""
    provider_books = Book.objects.filter(source=Book.Source.PROVIDER)
    has_words = build_prefix_query(split_tokens(normalized_text)).build_condition()
    candidates = {
        *provider_books.filter(normalized_title=normalized_text)[:MAX_CANDIDATE_COUNT],
        *provider_books.filter(has_words)[:MAX_CANDIDATE_COUNT],
    }
    return sorted(
        candidates,
        key=lambda book: (
            book.normalized_title != normalized_text,
            book.language != language,
            len(book.title),
            not book.cover_key,
            book.id,
        ),
    )
