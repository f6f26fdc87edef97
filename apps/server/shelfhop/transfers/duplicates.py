from collections import Counter
from uuid import UUID

from shelfhop.accounts.models import User
from shelfhop.library.models import LibraryItem
from shelfhop.library.selectors import filter_own_items

BookKey = tuple[str, UUID | str]


def drop_duplicate_items(items: list[LibraryItem], *, owner: User) -> list[LibraryItem]:
    """Return the unsaved `items` that are not in the owner's library yet.

    A book can be offered in several copies, so each stored copy cancels one row. Every other kind
    holds a book once.
    """
    stored_items = filter_own_items(owner).values_list("kind", "work_id", "isbn13")
    copy_counts = Counter(key for values in stored_items for key in build_book_keys(*values))

    new_items = []
    for item in items:
        keys = build_book_keys(item.kind, item.work_id, item.isbn13)
        is_duplicate = any(copy_counts[key] > 0 for key in keys)
        if not is_duplicate:
            new_items.append(item)
        if item.kind == LibraryItem.Kind.OFFERED and is_duplicate:
            copy_counts.subtract(keys)
        elif item.kind != LibraryItem.Kind.OFFERED and not is_duplicate:
            copy_counts.update(keys)
    return new_items


def build_book_keys(kind: str, work_id: UUID, isbn13: str | None) -> list[BookKey]:
    return [(kind, work_id), (kind, isbn13)] if isbn13 else [(kind, work_id)]
