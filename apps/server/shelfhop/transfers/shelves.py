from collections import Counter
from dataclasses import dataclass, replace

from shelfhop.core.text import normalize_text
from shelfhop.library.models import LibraryItem
from shelfhop.transfers.rows import ImportFormat, ImportRow

MAX_SHELF_COUNT = 30
OVERFLOW_SHELF_NAME = "other shelves"

KINDS_BY_SHELF_NAME = {
    "to read": LibraryItem.Kind.WANTED,
    "want to read": LibraryItem.Kind.WANTED,
    "wanted": LibraryItem.Kind.WANTED,
    "wishlist": LibraryItem.Kind.WANTED,
    "currently reading": LibraryItem.Kind.READING,
    "reading": LibraryItem.Kind.READING,
    "read": LibraryItem.Kind.READ,
    "finished": LibraryItem.Kind.READ,
}


@dataclass(frozen=True)
class ShelfSummary:
    name: str
    row_count: int
    owned_row_count: int
    suggested_kind: str | None


def merge_overflow_shelves(rows: list[ImportRow]) -> list[ImportRow]:
    """Put the rows of the smallest shelves on one, so that the user has a short list to assign."""
    row_counts = Counter(row.shelf for row in rows)
    if len(row_counts) <= MAX_SHELF_COUNT:
        return rows
    kept_names = {name for name, _ in row_counts.most_common(MAX_SHELF_COUNT - 1)}
    return [
        row if row.shelf in kept_names else replace(row, shelf=OVERFLOW_SHELF_NAME) for row in rows
    ]


def summarize_shelves(rows: list[ImportRow], import_format: ImportFormat) -> list[ShelfSummary]:
    owned_row_counts = Counter(row.shelf for row in rows if row.is_owned)
    return [
        ShelfSummary(name, row_count, owned_row_counts[name], suggest_kind(name, import_format))
        for name, row_count in Counter(row.shelf for row in rows).most_common()
    ]


def suggest_kind(shelf_name: str, import_format: ImportFormat) -> str | None:
    # Only the app's own export records that the user has chosen to offer a book.
    if import_format == ImportFormat.SHELFHOP and shelf_name == LibraryItem.Kind.OFFERED:
        return LibraryItem.Kind.OFFERED
    return KINDS_BY_SHELF_NAME.get(normalize_text(shelf_name))
