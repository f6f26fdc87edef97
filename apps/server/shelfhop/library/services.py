"""Library writes. The lock on the owner's row guards all of that user's items."""

from collections.abc import Sequence
from copy import copy
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from shelfhop.accounts.locks import lock_active_user
from shelfhop.accounts.models import User
from shelfhop.catalog.enrichment import lock_incomplete_books
from shelfhop.catalog.models import Book
from shelfhop.catalog.provider import BookData
from shelfhop.catalog.services import create_user_books
from shelfhop.core.bulk_insert import insert_instances
from shelfhop.core.errors import NotFoundError
from shelfhop.core.images import delete_images
from shelfhop.library.errors import DuplicateItemError, ItemLockedError
from shelfhop.library.models import LibraryItem
from shelfhop.library.selectors import build_same_book_filter, filter_own_items, get_own_item
from shelfhop.library.signals import item_changing, item_removing, items_saved, items_unlisted

# Leaves out status: the other user can cancel an exchange without the lock on this owner.
UPDATED_FIELDS = (
    *("book", "kind", "condition", "mode", "note", "created_at", "updated_at"),
    *("work", "isbn13", "language", "genres", "search_text", "is_shared"),
)


def build_item(
    *,
    owner: User,
    book: Book,
    kind: str,
    condition: str | None = None,
    mode: str | None = None,
    note: str = "",
) -> LibraryItem:
    """Return an unsaved item for `create_items`."""
    item = LibraryItem(owner=owner)
    assign_item_fields(item, book=book, kind=kind, condition=condition, mode=mode, note=note)
    return item


@transaction.atomic
def create_items(*, owner: User, items: Sequence[LibraryItem]) -> None:
    """Insert `items`. The caller has locked `owner` and left out duplicates."""
    if not items:
        return
    lock_incomplete_books([item.book for item in items])
    for item in items:
        item.copy_derived_fields()
    insert_instances(items)
    items_saved.send(LibraryItem, owner=owner, items=items)


@transaction.atomic
def create_item(
    *,
    owner: User,
    item_id: UUID,
    book: Book | BookData,
    kind: str,
    condition: str | None = None,
    mode: str | None = None,
    note: str = "",
) -> LibraryItem:
    """A repeated `item_id` returns the stored item and changes nothing."""
    owner = lock_active_user(owner)
    if stored_item := LibraryItem.objects.filter(id=item_id).first():
        if stored_item.owner_id != owner.id:
            raise NotFoundError
        return stored_item

    book = resolve_book(book, owner=owner)
    item = build_item(owner=owner, book=book, kind=kind, condition=condition, mode=mode, note=note)
    item.id = item_id
    validate_not_duplicate(item)
    create_items(owner=owner, items=[item])
    return item


@transaction.atomic
def update_item(
    *,
    owner: User,
    item_id: UUID,
    book: Book | BookData,
    kind: str,
    condition: str | None = None,
    mode: str | None = None,
    note: str = "",
) -> LibraryItem:
    owner = lock_active_user(owner)
    previous_item = get_own_item(owner=owner, item_id=item_id)
    item = copy(previous_item)
    book = resolve_book(book, owner=owner)
    lock_incomplete_books([book])
    assign_item_fields(item, book=book, kind=kind, condition=condition, mode=mode, note=note)

    is_moved = (item.book_id, item.kind) != (previous_item.book_id, previous_item.kind)
    if is_moved or item.condition != previous_item.condition:
        if item.status == LibraryItem.Status.RESERVED:
            raise ItemLockedError
        validate_not_duplicate(item)
        item_changing.send(LibraryItem, item=previous_item)
    if item.kind != previous_item.kind:
        # Lists are ordered by created_at, and the item is new to the list of its new kind.
        item.created_at = timezone.now()
    item.save(update_fields=UPDATED_FIELDS)

    if is_moved:
        items_unlisted.send(LibraryItem, owner=owner, items=[previous_item])
    if is_moved or item.mode != previous_item.mode:
        items_saved.send(LibraryItem, owner=owner, items=[item])
    return item


@transaction.atomic
def remove_item(*, owner: User, item_id: UUID) -> None:
    owner = lock_active_user(owner)
    item = LibraryItem.objects.filter(owner=owner, id=item_id).first()
    if item is None:
        raise NotFoundError
    mark_item_gone(owner=owner, item=item)


def mark_item_gone(*, owner: User, item: LibraryItem) -> None:
    """The caller has locked `owner`, who may be suspended.

    The row stays: exchanges refer to it, and a replayed create must not restore it.
    """
    if item.status == LibraryItem.Status.GONE:
        return

    item_removing.send(LibraryItem, item=item)
    delete_images(item.photo_keys)
    LibraryItem.objects.filter(id=item.id).update(
        status=LibraryItem.Status.GONE, note="", photos=[], updated_at=timezone.now()
    )
    items_unlisted.send(LibraryItem, owner=owner, items=[item])


def resolve_book(book: Book | BookData, *, owner: User) -> Book:
    if isinstance(book, Book):
        return book
    return create_user_books(book_data_list=[book], creator=owner)[0]


def assign_item_fields(
    item: LibraryItem, *, book: Book, kind: str, condition: str | None, mode: str | None, note: str
) -> None:
    is_offered = kind == LibraryItem.Kind.OFFERED
    item.book = book
    item.kind = kind
    item.condition = condition if is_offered else None
    item.mode = (mode or LibraryItem.Mode.EITHER) if is_offered else None
    item.note = note
    item.copy_derived_fields()


def validate_not_duplicate(item: LibraryItem) -> None:
    if item.kind == LibraryItem.Kind.OFFERED:
        return
    same_book_items = filter_own_items(item.owner).filter(build_same_book_filter([item]))
    if same_book_items.filter(kind=item.kind).exclude(id=item.id).exists():
        raise DuplicateItemError
