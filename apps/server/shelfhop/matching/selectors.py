from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q, QuerySet

from shelfhop.accounts.models import User
from shelfhop.accounts.selectors import get_user_summaries
from shelfhop.catalog.models import Book
from shelfhop.core.compiled.queries import prepare_query
from shelfhop.library.models import LibraryItem
from shelfhop.library.selectors import ITEM_SUMMARY_FIELDS, LISTED_ITEMS, build_same_book_filter
from shelfhop.matching.candidates import (
    COUNTERPART_KINDS,
    MATCHABLE,
    CandidateGroup,
    build_counterpart_filter,
    find_candidate_groups,
)
from shelfhop.matching.models import MatchKind
from shelfhop.matching.ranking import RankedMatch, rank_matches


@dataclass(frozen=True, slots=True)
class Match:
    user: User
    kind: MatchKind
    their_item: LibraryItem | None
    their_book_count: int
    my_item: LibraryItem | None
    my_book_count: int

    @property
    def score(self) -> int:
        return 2 if self.kind == MatchKind.MUTUAL else 1


@dataclass(frozen=True, slots=True)
class MatchPage:
    matches: list[Match]
    total_count: int


def list_matches(*, user: User, start: int, stop: int) -> MatchPage:
    ranking = rank_matches(find_candidate_groups(user), start=start, stop=stop)
    return MatchPage(load_matches(ranking.matches) if ranking.matches else [], ranking.total_count)


def load_matches(ranked_matches: list[RankedMatch]) -> list[Match]:
    users = get_user_summaries([ranked.user_id for ranked in ranked_matches])
    item_ids = {
        item_id
        for ranked in ranked_matches
        for item_id in (ranked.their_item_id, ranked.my_item_id)
        if item_id
    }
    items = {item.id: item for item in select_listed_items(item_ids=list(item_ids)).fetch_rows()}

    matches = []
    for ranked in ranked_matches:
        try:
            match = Match(
                user=users[ranked.user_id],
                kind=ranked.kind,
                their_item=items[ranked.their_item_id] if ranked.their_item_id else None,
                their_book_count=count_works(ranked.offer_groups),
                my_item=items[ranked.my_item_id] if ranked.my_item_id else None,
                my_book_count=count_works(ranked.want_groups),
            )
        except KeyError:
            # The item was reserved or removed after the candidates were read.
            continue
        matches.append(match)
    return matches


@prepare_query
def select_listed_items(*, item_ids: list[UUID]) -> QuerySet[LibraryItem]:
    return LISTED_ITEMS.filter(id__any=item_ids).select_related("book").only(*ITEM_SUMMARY_FIELDS)


def count_works(groups: list[CandidateGroup]) -> int:
    return len({group.own_item.work_id for group in groups})


def build_is_wanted_filter(*, user: User) -> Q:
    """Select the Books or items that share a Work or an ISBN with a want of `user`."""
    wants = LibraryItem.objects.filter(
        owner=user.id, kind=LibraryItem.Kind.WANTED, status=LibraryItem.Status.AVAILABLE
    )
    # Without nulls on either side, the condition is never null.
    wanted_isbn13s = wants.filter(isbn13__isnull=False).values("isbn13")
    has_wanted_isbn = Q(isbn13__isnull=False, isbn13__in=wanted_isbn13s)
    return Q(work__in=wants.values("work")) | has_wanted_isbn


def list_offers_wanted_by(*, owner: User, user: User) -> QuerySet[LibraryItem]:
    """Return the available offers of `owner` that `user` wants."""
    return LibraryItem.objects.filter(
        MATCHABLE, build_is_wanted_filter(user=user), owner=owner, kind=LibraryItem.Kind.OFFERED
    )


def find_affected_user_ids(
    *, owner: User, items: Collection[LibraryItem], city_id: int
) -> set[UUID]:
    """Return the other users in `city_id` who have, or had, a match with one of `items`."""
    user_ids: set[UUID] = set()
    for own_kind in COUNTERPART_KINDS:
        own_items = [item for item in items if item.kind == own_kind]
        if not own_items:
            continue
        same_books = Book.objects.filter(build_same_book_filter(own_items))
        counterpart_items = LibraryItem.objects.filter(
            MATCHABLE,
            build_counterpart_filter(owner, own_kind=own_kind, city_id=city_id),
            book__in=same_books,
        )
        user_ids.update(counterpart_items.values_list("owner_id", flat=True).distinct())
    return user_ids
