"""Reads everything in the city that matches a user's items, in a form that is cheap to rank."""

from collections import defaultdict
from dataclasses import dataclass, replace
from typing import NamedTuple
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, Q, QuerySet, TextField
from django.db.models.functions import Cast

from shelfhop.accounts.models import User
from shelfhop.catalog.models import Book
from shelfhop.library.models import LibraryItem
from shelfhop.matching.models import MatchDismissal, MatchKind

COUNTERPART_KINDS: dict[str, str] = {
    LibraryItem.Kind.OFFERED: LibraryItem.Kind.WANTED,
    LibraryItem.Kind.WANTED: LibraryItem.Kind.OFFERED,
}
MATCHABLE = Q(status=LibraryItem.Status.AVAILABLE, is_shared=True)

# A popular book has thousands of owners, and a str loads and hashes much faster than a UUID.
UserKey = str


class OwnItem(NamedTuple):
    id: UUID
    work_id: UUID


@dataclass(frozen=True, slots=True)
class CandidateGroup:
    """The users whose item of one Book matches `own_item` in the same one-way `kind`."""

    kind: MatchKind
    book_id: UUID
    own_item: OwnItem
    cells_by_user: dict[UserKey, tuple[int, int]]
    is_dismissed: bool = False

    @property
    def is_offer(self) -> bool:
        return self.kind != MatchKind.WANTS_MY_BOOK


def find_candidate_groups(user: User) -> list[CandidateGroup]:
    groups = [
        group
        for own_kind, own_items_by_book in map_books_to_own_items(user).items()
        for group in read_groups(user, own_kind=own_kind, own_items_by_book=own_items_by_book)
    ]
    return split_dismissed_groups(user, groups) if groups else []


def map_books_to_own_items(user: User) -> dict[str, dict[UUID, OwnItem]]:
    """For each kind, map every Book that matches one of `user`'s items to that item.

    Resolving "same Work or same ISBN" to Book ids here keeps the scan of other users' items on
    one covering index; an OR over two item columns would read the table for every row.
    """
    same_books = Book.objects.filter(Q(work=OuterRef("work")) | Q(isbn13=OuterRef("isbn13")))
    rows = (
        LibraryItem.objects.filter(MATCHABLE, owner=user, kind__in=COUNTERPART_KINDS)
        .order_by("created_at")
        .values_list("id", "work_id", "kind", ArraySubquery(same_books.values("id")))
    )
    own_items_by_kind: dict[str, dict[UUID, OwnItem]] = defaultdict(dict)
    for item_id, work_id, kind, book_ids in rows:
        for book_id in book_ids:
            own_items_by_kind[kind].setdefault(book_id, OwnItem(item_id, work_id))
    return own_items_by_kind


def filter_counterpart_items(user: User, *, own_kind: str, city_id: int) -> QuerySet[LibraryItem]:
    """Return the items of other users that can match an item of `own_kind`."""
    return LibraryItem.objects.shared_with(user).filter(
        status=LibraryItem.Status.AVAILABLE, kind=COUNTERPART_KINDS[own_kind], city_id=city_id
    )


def read_groups(
    user: User, *, own_kind: str, own_items_by_book: dict[UUID, OwnItem]
) -> list[CandidateGroup]:
    rows = (
        filter_counterpart_items(user, own_kind=own_kind, city_id=user.city_id)
        .filter(book_id__in=own_items_by_book)
        .values_list("book_id", "mode")
        .annotate(
            user_keys=ArrayAgg(Cast("owner_id", TextField())),
            cell_lats=ArrayAgg("cell_lat"),
            cell_lngs=ArrayAgg("cell_lng"),
        )
    )
    return [
        CandidateGroup(
            kind=get_one_way_kind(own_kind=own_kind, mode=mode),
            book_id=book_id,
            own_item=own_items_by_book[book_id],
            cells_by_user=dict(zip(user_keys, zip(cell_lats, cell_lngs, strict=True), strict=True)),
        )
        for book_id, mode, user_keys, cell_lats, cell_lngs in rows
    ]


def get_one_way_kind(*, own_kind: str, mode: str | None) -> MatchKind:
    if own_kind == LibraryItem.Kind.OFFERED:
        return MatchKind.WANTS_MY_BOOK
    return MatchKind.EXCHANGE_OFFER if mode == LibraryItem.Mode.EXCHANGE else MatchKind.GIFT


def split_dismissed_groups(user: User, groups: list[CandidateGroup]) -> list[CandidateGroup]:
    """Move the users whom `user` dismissed for a group's Work into a group of their own."""
    dismissed_keys_by_work: dict[UUID, set[UserKey]] = defaultdict(set)
    dismissals = MatchDismissal.objects.filter(user=user).values_list("work_id", "other_user_id")
    for work_id, other_user_id in dismissals:
        dismissed_keys_by_work[work_id].add(str(other_user_id))

    dismissed_groups = []
    for group in groups:
        dismissed_keys = dismissed_keys_by_work[group.own_item.work_id] & group.cells_by_user.keys()
        if dismissed_keys:
            cells_by_user = {key: group.cells_by_user.pop(key) for key in dismissed_keys}
            dismissed_groups.append(replace(group, cells_by_user=cells_by_user, is_dismissed=True))
    return groups + dismissed_groups
