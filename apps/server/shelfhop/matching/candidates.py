"""Reads everything in the city that matches a user's items, in a form that is cheap to rank."""

from collections import defaultdict
from dataclasses import dataclass, replace
from typing import Any, NamedTuple
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg, StringAgg
from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, Q, QuerySet, TextField
from django.db.models.functions import Cast

from shelfhop.accounts.models import User
from shelfhop.catalog.models import Book
from shelfhop.cities.expressions import build_squared_distance_expression
from shelfhop.cities.geometry import Projection, build_projection
from shelfhop.core.compiled.queries import compile_query, prepare_query
from shelfhop.library.models import LibraryItem, build_other_owner_filter
from shelfhop.matching.models import MatchDismissal, MatchKind

COUNTERPART_KINDS: dict[str, str] = {
    LibraryItem.Kind.OFFERED: LibraryItem.Kind.WANTED,
    LibraryItem.Kind.WANTED: LibraryItem.Kind.OFFERED,
}
MATCHABLE = Q(status=LibraryItem.Status.AVAILABLE, is_shared=True)

SAME_BOOKS = Book.objects.filter(Q(work=OuterRef("work")) | Q(isbn13=OuterRef("isbn13")))
WORK_DISMISSALS = MatchDismissal.objects.filter(user=OuterRef("owner"), work=OuterRef("work"))

# A popular book has thousands of owners, and a str loads and hashes much faster than a UUID.
UserKey = str


class OwnItem(NamedTuple):
    id: UUID
    work_id: UUID
    dismissed_user_ids: list[UUID]


@dataclass(frozen=True, slots=True)
class CandidateGroup:
    """The users whose item of one Book matches `own_item` in the same one-way `kind`."""

    kind: MatchKind
    book_id: UUID
    own_item: OwnItem
    # Squared, from the viewer.
    distances_by_user: dict[UserKey, int]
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
    return split_dismissed_groups(groups)


def map_books_to_own_items(user: User) -> dict[str, dict[UUID, OwnItem]]:
    """For each kind, map every Book that matches one of `user`'s items to that item.

    Resolving "same Work or same ISBN" to Book ids here keeps the scan of other users' items on
    one covering index; an OR over two item columns would read the table for every row.
    """
    own_items_by_kind: dict[str, dict[UUID, OwnItem]] = defaultdict(dict)
    for item_id, work_id, kind, book_ids, dismissed_ids in select_own_items(user=user).fetch_rows():
        for book_id in book_ids:
            own_items_by_kind[kind].setdefault(book_id, OwnItem(item_id, work_id, dismissed_ids))
    return own_items_by_kind


@prepare_query
def select_own_items(*, user: User) -> QuerySet[LibraryItem, Any]:
    return (
        LibraryItem.objects.filter(MATCHABLE, owner=user.id, kind__in=COUNTERPART_KINDS)
        .order_by("created_at")
        .values_list(
            "id",
            "work_id",
            "kind",
            ArraySubquery(SAME_BOOKS.values("id")),
            ArraySubquery(WORK_DISMISSALS.values("other_user_id")),
        )
    )


def build_counterpart_filter(user: User, *, own_kind: str, city_id: int) -> Q:
    """Select, among `MATCHABLE` items, those that can match `user`'s item of `own_kind`."""
    return Q(build_other_owner_filter(user), kind=COUNTERPART_KINDS[own_kind], city_id=city_id)


@compile_query
def select_candidate_groups(
    *, user: User, own_kind: LibraryItem.Kind, book_ids: list[UUID], projection: Projection
) -> QuerySet[LibraryItem, Any]:
    is_counterpart = build_counterpart_filter(user, own_kind=own_kind, city_id=user.city_id)
    return (
        LibraryItem.objects.filter(MATCHABLE, is_counterpart, book__any=book_ids)
        .values_list("book_id", "mode")
        .annotate(
            # One string is much faster than an array for PostgreSQL to write and Python to read.
            user_keys=StringAgg(Cast("owner_id", TextField()), " "),
            distances=ArrayAgg(build_squared_distance_expression(projection)),
        )
    )


def read_groups(
    user: User, *, own_kind: str, own_items_by_book: dict[UUID, OwnItem]
) -> list[CandidateGroup]:
    rows = select_candidate_groups(
        user=user,
        own_kind=LibraryItem.Kind(own_kind),
        book_ids=list(own_items_by_book),
        projection=build_projection(user.cell),
    ).fetch_rows()
    return [
        CandidateGroup(
            kind=get_one_way_kind(own_kind=own_kind, mode=mode),
            book_id=book_id,
            own_item=own_items_by_book[book_id],
            distances_by_user=dict(zip(user_keys.split(), distances, strict=True)),
        )
        for book_id, mode, user_keys, distances in rows
    ]


def get_one_way_kind(*, own_kind: str, mode: str | None) -> MatchKind:
    if own_kind == LibraryItem.Kind.OFFERED:
        return MatchKind.WANTS_MY_BOOK
    return MatchKind.EXCHANGE_OFFER if mode == LibraryItem.Mode.EXCHANGE else MatchKind.GIFT


def split_dismissed_groups(groups: list[CandidateGroup]) -> list[CandidateGroup]:
    """Move the users who were dismissed for a group's Work into a group of their own."""
    dismissed_groups = []
    for group in groups:
        dismissed_keys = group.distances_by_user.keys() & map(
            str, group.own_item.dismissed_user_ids
        )
        if dismissed_keys:
            distances_by_user = {key: group.distances_by_user.pop(key) for key in dismissed_keys}
            dismissed_groups.append(
                replace(group, distances_by_user=distances_by_user, is_dismissed=True)
            )
    return groups + dismissed_groups
