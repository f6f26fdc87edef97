"""Runs a started import: stores its books in batches, then adds all its items at once."""

from collections import Counter
from dataclasses import asdict, dataclass
from uuid import UUID

import structlog
from django.db import transaction
from django.utils import timezone

from shelfhop.accounts.locks import lock_active_user
from shelfhop.accounts.models import User
from shelfhop.catalog.enrichment import load_provider_books
from shelfhop.catalog.models import Book
from shelfhop.catalog.provider import CatalogProviderError
from shelfhop.catalog.selectors import get_provider_books_by_isbn
from shelfhop.catalog.services import create_user_books, request_enrichment
from shelfhop.library.models import LibraryItem
from shelfhop.library.services import build_item, create_items
from shelfhop.transfers.duplicates import drop_duplicate_items
from shelfhop.transfers.models import LibraryImport
from shelfhop.transfers.rows import ImportRow, ImportRowError
from shelfhop.transfers.selectors import filter_running_import

BOOK_BATCH_SIZE = 500
PROVIDER_BATCH_SIZE = 25
# Open Library forbids bulk use. Importing the file again looks up the next ISBNs.
MAX_PROVIDER_LOOKUP_COUNT = 500
# Storing the books takes about this share of an import's time.
BOOK_PHASE_PROGRESS = 0.6
MAX_LISTED_FAILURE_COUNT = 200
MAX_LISTED_TEXT_LENGTH = 120

logger = structlog.get_logger(__name__)


@dataclass(frozen=True)
class ImportOptions:
    kinds_by_shelf: dict[str, str]
    offers_owned_books: bool
    condition: str
    mode: str

    def get_kind(self, row: ImportRow) -> str | None:
        if self.offers_owned_books and row.is_owned:
            return LibraryItem.Kind.OFFERED
        return self.kinds_by_shelf.get(row.shelf)


@dataclass(frozen=True)
class RowFailure:
    row_number: int
    text: str
    error: str


@dataclass(frozen=True)
class ImportResult:
    """The added, duplicate, skipped and failed counts sum to the file's row count."""

    added_counts: dict[str, int]
    duplicate_count: int
    skipped_count: int
    failed_count: int
    failures: list[RowFailure]


def run_import(import_id: UUID) -> None:
    library_import = filter_running_import(import_id).select_related("owner").first()
    if library_import is None or library_import.options is None:
        return
    options = ImportOptions(**library_import.options)
    all_rows = [ImportRow(**values) for values in library_import.rows]
    # An unreadable row is reported even without a destination: its shelf may be misread too.
    rows = [row for row in all_rows if row.error or options.get_kind(row)]
    if not any(row.title for row in all_rows):
        fetch_unknown_isbns(rows, import_id=import_id)

    books: dict[int, Book] = {}
    for start in range(0, len(rows), BOOK_BATCH_SIZE):
        record_progress(import_id, BOOK_PHASE_PROGRESS * start / len(rows))
        books |= resolve_books(rows[start : start + BOOK_BATCH_SIZE], owner=library_import.owner)
    record_progress(import_id, BOOK_PHASE_PROGRESS)
    complete_import(library_import, options=options, rows=rows, books=books)


def fetch_unknown_isbns(rows: list[ImportRow], *, import_id: UUID) -> None:
    """Ask the provider about a list of bare ISBNs, which has no other source for its titles."""
    isbn13s = {row.isbn13 for row in rows if row.isbn13}
    unknown_isbn13s = sorted(isbn13s.difference(get_provider_books_by_isbn(list(isbn13s))))
    try:
        for start in range(
            0, len(unknown_isbn13s[:MAX_PROVIDER_LOOKUP_COUNT]), PROVIDER_BATCH_SIZE
        ):
            books = load_provider_books(unknown_isbn13s[start : start + PROVIDER_BATCH_SIZE])
            request_enrichment(list(books.values()))
            record_progress(import_id, 0)
    except CatalogProviderError:
        logger.warning("import_lookup_failed")


def resolve_books(rows: list[ImportRow], *, owner: User) -> dict[int, Book]:
    """Return Books by row number. A row with only an ISBN needs a stored catalog record."""
    titled_rows = [row for row in rows if row.title and not row.error]
    user_books = create_user_books(
        book_data_list=[row.build_book_data() for row in titled_rows], creator=owner
    )
    books = {row.row_number: book for row, book in zip(titled_rows, user_books, strict=True)}

    isbn13s = {
        row.row_number: row.isbn13 for row in rows if row.isbn13 and not (row.title or row.error)
    }
    provider_books = get_provider_books_by_isbn(list(isbn13s.values()))
    return books | {
        row_number: provider_books[isbn13]
        for row_number, isbn13 in isbn13s.items()
        if isbn13 in provider_books
    }


@transaction.atomic
def complete_import(
    library_import: LibraryImport,
    *,
    options: ImportOptions,
    rows: list[ImportRow],
    books: dict[int, Book],
) -> None:
    """One `create_items` call, so that each matched user is notified at most once."""
    owner = lock_active_user(library_import.owner)
    if not filter_running_import(library_import.id).exists():
        return

    items = [
        build_item(
            owner=owner,
            book=books[row.row_number],
            kind=kind,
            condition=row.condition or options.condition,
            mode=row.mode or options.mode,
            note=row.note,
        )
        for row in rows
        if row.row_number in books and (kind := options.get_kind(row))
    ]
    new_items = drop_duplicate_items(items, owner=owner)
    # Reversed, because lists show the newest item first.
    create_items(owner=owner, items=new_items[::-1])

    failed_rows = [row for row in rows if row.row_number not in books]
    added_counts = Counter(item.kind for item in new_items)
    result = ImportResult(
        added_counts={kind: added_counts[kind] for kind in LibraryItem.Kind.values},
        duplicate_count=len(items) - len(new_items),
        skipped_count=library_import.row_count - len(rows),
        failed_count=len(failed_rows),
        failures=[build_row_failure(row) for row in failed_rows[:MAX_LISTED_FAILURE_COUNT]],
    )
    filter_running_import(library_import.id).update(
        state=LibraryImport.State.COMPLETED, progress=1, rows=[], result=asdict(result)
    )


def build_row_failure(row: ImportRow) -> RowFailure:
    text = row.title or row.isbn13 or ", ".join(row.authors)
    return RowFailure(
        row.row_number, text[:MAX_LISTED_TEXT_LENGTH], row.error or ImportRowError.UNKNOWN_ISBN
    )


def record_progress(import_id: UUID, progress: float) -> None:
    filter_running_import(import_id).update(progress=progress, updated_at=timezone.now())
