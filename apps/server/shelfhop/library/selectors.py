from collections.abc import Sequence
from uuid import UUID

from django.db.models import Case, Count, OuterRef, Q, QuerySet, Subquery, When
from django.db.models.functions import Coalesce
from django.shortcuts import get_object_or_404

from shelfhop.accounts.models import User
from shelfhop.accounts.selectors import USER_SUMMARY_FIELDS
from shelfhop.catalog.models import Book
from shelfhop.catalog.selectors import BOOK_FIELDS
from shelfhop.core.compiled.queries import prepare_query
from shelfhop.library.models import LISTED, NOT_GONE, LibraryItem

# The columns that ItemSummarySerializer reads.
ITEM_SUMMARY_FIELDS = ("condition", "mode", "status", *(f"book__{name}" for name in BOOK_FIELDS))

LISTED_ITEMS = LibraryItem.objects.filter(LISTED)
LISTING_ROWS = LibraryItem.objects.select_related("book", "owner").only(
    *ITEM_SUMMARY_FIELDS, *(f"owner__{name}" for name in USER_SUMMARY_FIELDS)
)


def load_listings(item_ids: list[UUID]) -> list[LibraryItem]:
    """Return the items with their books and owners, in the order of `item_ids`."""
    if not item_ids:
        return []
    items_by_id = {item.id: item for item in select_listings(item_ids=item_ids).fetch_rows()}
    return [items_by_id[item_id] for item_id in item_ids if item_id in items_by_id]


@prepare_query
def select_listings(*, item_ids: list[UUID]) -> QuerySet[LibraryItem]:
    return LISTING_ROWS.filter(id__any=item_ids)


def build_same_book_filter(items: Sequence[LibraryItem]) -> Q:
    """Return the condition for Books or items that share a Work or an ISBN with any of `items`."""
    work_ids = {item.work_id for item in items}
    isbn13s = {item.isbn13 for item in items if item.isbn13}
    return Q(work_id__in=work_ids) | Q(isbn13__in=isbn13s)


def filter_own_items(owner: User) -> QuerySet[LibraryItem]:
    return LibraryItem.objects.filter(NOT_GONE, owner=owner.id).select_related("book")


def get_own_item(*, owner: User, item_id: UUID) -> LibraryItem:
    item = get_object_or_404(filter_own_items(owner), id=item_id)
    item.owner = owner
    return item


@prepare_query
def select_library_items(*, owner: User, kind: LibraryItem.Kind) -> QuerySet[LibraryItem]:
    items = filter_own_items(owner).filter(kind=kind).order_by("-created_at", "-id")
    return annotate_want_count(items, owner=owner) if kind == LibraryItem.Kind.OFFERED else items


def get_item_with_want_count(*, owner: User, item_id: UUID) -> LibraryItem:
    """Also returns a gone item, which a replayed create request can name."""
    return select_item_with_want_count(owner=owner, item_id=item_id).fetch_one()


@prepare_query
def select_item_with_want_count(*, owner: User, item_id: UUID) -> QuerySet[LibraryItem]:
    items = LibraryItem.objects.filter(owner=owner.id, id=item_id).select_related("book")
    return annotate_want_count(items, owner=owner)


def annotate_want_count(items: QuerySet[LibraryItem], *, owner: User) -> QuerySet[LibraryItem]:
    """Add `want_count`: how many other users in the owner's city want an offered item's book."""
    same_books = Book.objects.filter(
        Q(work_id=OuterRef(OuterRef("work_id"))) | Q(isbn13=OuterRef(OuterRef("isbn13")))
    )
    user_counts = (
        LibraryItem.objects.shared_with(owner)
        .filter(
            city_id=owner.city_id,
            kind=LibraryItem.Kind.WANTED,
            status=LibraryItem.Status.AVAILABLE,
            book__in=same_books.values("id"),
        )
        .values("kind")
        .annotate(user_count=Count("owner_id", distinct=True))
        .values("user_count")
    )
    offered_count = Case(When(kind=LibraryItem.Kind.OFFERED, then=Subquery(user_counts)))
    return items.annotate(want_count=Coalesce(offered_count, 0))
