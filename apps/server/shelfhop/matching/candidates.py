"""Reads everything in the city that matches a user's items, in a form that is cheap to rank."""

from collections import defaultdict
from dataclasses import dataclass, replace
from typing import Any, NamedTuple
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, Q, QuerySet

from shelfhop.accounts.models import User
from shelfhop.catalog.models import Book
from shelfhop.cities.geometry import Projection, build_projection
from shelfhop.core.compiled.queries import prepare_query
from shelfhop.library.models import LibraryItem, build_other_owner_filter
from shelfhop.matching.models import MatchDismissal, MatchKind
from shelfhop.matching.user_keys import (
    PackedItems,
    UserKey,
    build_packed_item_aggregates,
    filter_user_keys,
)

COUNTERPART_KINDS: dict[str, str] = {
    LibraryItem.Kind.OFFERED: LibraryItem.Kind.WANTED,
    LibraryItem.Kind.WANTED: LibraryItem.Kind.OFFERED,
}
MATCHABLE = Q(status=LibraryItem.Status.AVAILABLE, is_shared=True)

SAME_BOOKS = Book.objects.filter(Q(work=OuterRef("work")) | Q(isbn13=OuterRef("isbn13")))
WORK_DISMISSALS = MatchDismissal.objects.filter(user=OuterRef("owner"), work=OuterRef("work"))


class OwnItem(NamedTuple):
    id: UUID
    work_id: UUID
    dismissed_user_ids: list[UUID]


@dataclass(frozen=True, slots=True)
class CandidateGroup:
    """The users whose item of one Book and `mode` matches `own_item`, in the one-way `kind`."""

    kind: MatchKind
    book_id: UUID
    mode: str | None
    own_item: OwnItem
    items: PackedItems
    user_keys: set[UserKey]
    is_dismissed: bool = False

    @property
    def is_offer(self) -> bool:
        return self.kind != MatchKind.WANTS_MY_BOOK


def find_candidate_groups(user: User) -> list[CandidateGroup]:
    own_items_by_kind = map_books_to_own_items(user)
    if not own_items_by_kind:
        return []
    rows = select_candidate_groups(
        user=user,
        book_ids_by_own_kind=tuple(
            (LibraryItem.Kind(own_kind), list(own_items_by_book))
            for own_kind, own_items_by_book in own_items_by_kind.items()
        ),
        projection=build_projection(user.cell),
    ).fetch_rows()
    groups = []
    for kind, book_id, mode, *packed_columns in rows:
        items = PackedItems(*packed_columns)
        groups.append(
            CandidateGroup(
                kind=get_one_way_kind(counterpart_kind=kind, mode=mode),
                book_id=book_id,
                mode=mode,
                own_item=own_items_by_kind[COUNTERPART_KINDS[kind]][book_id],
                items=items,
                user_keys=items.parse_user_keys(),
            )
        )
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


@prepare_query
def select_candidate_groups(
    *,
    user: User,
    book_ids_by_own_kind: tuple[tuple[LibraryItem.Kind, list[UUID]], ...],
    projection: Projection,
) -> QuerySet[LibraryItem, Any]:
    """One statement reads both directions, so a user who moves has one key in all groups."""
    first_groups, *other_groups = (
        LibraryItem.objects.filter(
            MATCHABLE,
            build_counterpart_filter(user, own_kind=own_kind, city_id=user.city_id),
            book__any=book_ids,
        )
        .values_list("kind", "book_id", "mode")
        .annotate(**build_packed_item_aggregates(projection))
        for own_kind, book_ids in book_ids_by_own_kind
    )
    return first_groups.union(*other_groups, all=True)


def get_one_way_kind(*, counterpart_kind: str, mode: str | None) -> MatchKind:
    if counterpart_kind == LibraryItem.Kind.WANTED:
        return MatchKind.WANTS_MY_BOOK
    return MatchKind.EXCHANGE_OFFER if mode == LibraryItem.Mode.EXCHANGE else MatchKind.GIFT


def split_dismissed_groups(groups: list[CandidateGroup]) -> list[CandidateGroup]:
    """Move the users who were dismissed for a group's Work into a group of their own."""
    dismissed_groups = []
    for group in groups:
        dismissed_ids = group.own_item.dismissed_user_ids
        if dismissed_ids and (keys := filter_user_keys(group.user_keys, user_ids=dismissed_ids)):
            group.user_keys.difference_update(keys)
            dismissed_groups.append(replace(group, user_keys=keys, is_dismissed=True))
    return groups + dismissed_groups
