"""Stores Books. Ids are hashes of the content, so concurrent writers agree without a lock."""

import json
from collections.abc import Sequence
from dataclasses import astuple, replace
from uuid import UUID, uuid5

from django.db import transaction
from django.utils import timezone

from shelfhop.catalog.models import (
    MAX_AUTHOR_COUNT,
    MAX_AUTHOR_LENGTH,
    MAX_TITLE_LENGTH,
    Book,
    Work,
)
from shelfhop.catalog.provider import BookData
from shelfhop.catalog.words import build_search_words
from shelfhop.catalog.work_keys import build_work_key
from shelfhop.core.bulk_insert import insert_instances
from shelfhop.core.text import build_search_text, normalize_text

ID_NAMESPACE = UUID("6f1c1f0e-5b0a-4d0c-9a55-3f2f7f6d8b21")


def store_provider_books(book_data_list: Sequence[BookData]) -> list[Book]:
    return store_books(book_data_list, source=Book.Source.PROVIDER, creator_id=None)


@transaction.atomic
def store_books(
    book_data_list: Sequence[BookData], *, source: Book.Source, creator_id: UUID | None
) -> list[Book]:
    """Return one Book for each element, in order, inserting those that do not exist yet."""
    books = [
        build_book(clean_book_data(book_data), source=source, creator_id=creator_id)
        for book_data in book_data_list
    ]
    stored_books = Book.objects.in_bulk([book.id for book in books])
    new_books = {book.id: book for book in books if book.id not in stored_books}
    insert_books(list(new_books.values()))
    books_by_id = stored_books | new_books
    return [books_by_id[book.id] for book in books]


def insert_books(books: list[Book]) -> None:
    # Rows are inserted in key order to avoid a deadlock between overlapping inserts.
    works = {book.work_id: book.work for book in books}
    insert_instances([works[work_id] for work_id in sorted(works)], ignore_conflicts=True)
    insert_instances(sorted(books, key=lambda book: book.id), ignore_conflicts=True)
    insert_instances(build_search_words(books), ignore_conflicts=True)


def build_work(book_data: BookData, *, creator_id: UUID | None) -> Work:
    key = build_work_key(book_data, creator_id=creator_id)
    return Work(id=uuid5(ID_NAMESPACE, key), key=key)


def build_book(book_data: BookData, *, source: Book.Source, creator_id: UUID | None) -> Book:
    work = build_work(book_data, creator_id=creator_id)
    if source == Book.Source.PROVIDER:
        identity = book_data.isbn13 or f"{work.key}|{book_data.language}"
        needs_enrichment = bool(book_data.cover_id)
    else:
        identity = json.dumps([work.key, *astuple(book_data)])
        needs_enrichment = bool(book_data.isbn13)
    return Book(
        id=uuid5(ID_NAMESPACE, f"{source}|{identity}"),
        work=work,
        source=source,
        isbn13=book_data.isbn13,
        title=book_data.title,
        authors=list(book_data.authors),
        language=book_data.language,
        genres=list(book_data.genres),
        cover_id=book_data.cover_id,
        normalized_title=normalize_text(book_data.title)[:MAX_TITLE_LENGTH],
        search_text=build_search_text(book_data.title, *book_data.authors),
        enrichment_due_at=timezone.now() if needs_enrichment else None,
    )


def clean_book_data(book_data: BookData) -> BookData:
    """Fit text from the provider or an imported file into the columns."""
    authors = [clean_text(author, MAX_AUTHOR_LENGTH) for author in book_data.authors]
    return replace(
        book_data,
        title=clean_text(book_data.title, MAX_TITLE_LENGTH),
        authors=tuple(author for author in authors if author)[:MAX_AUTHOR_COUNT],
        genres=tuple(dict.fromkeys(book_data.genres)),
    )


def clean_text(text: str, max_length: int) -> str:
    return " ".join(text.replace("\x00", "").split())[:max_length]
