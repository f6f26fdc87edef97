"""Stores covers, and completes typed and imported Books from the provider's record of the ISBN."""

import io
from collections.abc import Sequence
from datetime import timedelta

import structlog
from django.db import transaction
from django.utils import timezone

from shelfhop.catalog.books import store_provider_books
from shelfhop.catalog.models import Book
from shelfhop.catalog.provider import CatalogProviderError, get_catalog_provider
from shelfhop.catalog.selectors import get_provider_books_by_isbn
from shelfhop.catalog.signals import book_enriched
from shelfhop.core.images import InvalidImageError, decode_image, store_image

BATCH_SIZE = 20
RETRY_DELAY = timedelta(minutes=15)
COVER_RETRY_DELAY = timedelta(hours=1)

logger = structlog.get_logger(__name__)


def enrich_due_books() -> None:
    """Process one batch. After a `CatalogProviderError` its remaining Books are due again later."""
    books = claim_due_books()
    user_books = [book for book in books if book.source == Book.Source.USER]
    provider_books = load_provider_books([book.isbn13 for book in user_books if book.isbn13])
    # One instance for each row, so that a cover is downloaded once.
    provider_books |= {book.isbn13: book for book in books if book.source == Book.Source.PROVIDER}
    for book in books:
        try:
            if book.source == Book.Source.PROVIDER:
                store_cover(book)
            else:
                complete_user_book(book, provider_book=provider_books.get(book.isbn13))
        except CatalogProviderError:
            # Separated from its batch, so that one cover that always fails cannot block the rest.
            book.enrichment_due_at = timezone.now() + COVER_RETRY_DELAY
            book.save(update_fields=["enrichment_due_at"])
            raise


@transaction.atomic
def claim_due_books() -> list[Book]:
    now = timezone.now()
    # Newest first, so that a scanned book does not wait behind a large import.
    due_books = Book.objects.filter(enrichment_due_at__lte=now).order_by("-enrichment_due_at")
    books = list(due_books.select_for_update(no_key=True, skip_locked=True)[:BATCH_SIZE])
    claimed_books = Book.objects.filter(id__in=[book.id for book in books])
    claimed_books.update(enrichment_due_at=now + RETRY_DELAY)
    return books


def load_provider_books(isbn13s: list[str]) -> dict[str | None, Book]:
    books = get_provider_books_by_isbn(isbn13s)
    if unknown_isbn13s := sorted(set(isbn13s) - set(books)):
        records = get_catalog_provider().lookup_isbns(unknown_isbn13s)
        books.update(zip(records, store_provider_books(list(records.values())), strict=True))
    return books


def store_cover(provider_book: Book) -> None:
    if provider_book.enrichment_due_at is None:
        return
    if content := get_catalog_provider().download_cover(provider_book.cover_id):
        try:
            image = decode_image(io.BytesIO(content))
            provider_book.cover_key = store_image(image, directory="covers")
        except InvalidImageError:
            logger.warning("cover_unreadable", cover_id=provider_book.cover_id)
    provider_book.enrichment_due_at = None
    provider_book.save(update_fields=["cover_key", "enrichment_due_at"])


def complete_user_book(book: Book, *, provider_book: Book | None) -> None:
    if provider_book:
        store_cover(provider_book)
        book.cover_key = provider_book.cover_key
        book.language = book.language or provider_book.language
        book.genres = book.genres or provider_book.genres
    book.enrichment_due_at = None
    with transaction.atomic():
        book.save(update_fields=["cover_key", "language", "genres", "enrichment_due_at"])
        book_enriched.send(Book, book=book)


def lock_incomplete_books(books: Sequence[Book]) -> None:
    """Lock the `books` that await enrichment, and reload their language and genres.

    Until the caller commits, `book_enriched` cannot reach the rows that it copies them into.
    """
    incomplete_books = [
        book for book in books if book.source == Book.Source.USER and book.enrichment_due_at
    ]
    rows = (
        Book.objects.select_for_update(no_key=True)
        .filter(id__in={book.id for book in incomplete_books})
        .order_by("id")
        .values_list("id", "language", "genres")
    )
    values_by_id = {book_id: (language, genres) for book_id, language, genres in rows}
    for book in incomplete_books:
        book.language, book.genres = values_by_id[book.id]
