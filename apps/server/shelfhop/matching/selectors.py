from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q, QuerySet

from shelfhop.accounts.models import User
from shelfhop.accounts.selectors import get_user_summaries
from shelfhop.catalog.models import Book
from shelfhop.core.compiled.queries import compile_query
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
    items = load_displayed_items(ranked_matches)
    items_by_id = {item.id: item for item in items}
    # Of several copies, the last one in the dict is the one that can be given away.
    items_by_owner_and_book = {
        (item.owner_id, item.book_id): item
        for item in sorted(items, key=lambda item: item.mode != LibraryItem.Mode.EXCHANGE)
    }

    matches = []
    for ranked in ranked_matches:
        offers, wants = ranked.offer_groups, ranked.want_groups
        try:
            match = Match(
                user=users[ranked.user_id],
                kind=ranked.kind,
                their_item=(
                    items_by_owner_and_book[ranked.user_id, offers[0].book_id] if offers else None
                ),
                their_book_count=count_works(offers),
                my_item=items_by_id[wants[0].own_item.id] if wants else None,
                my_book_count=count_works(wants),
            )
        except KeyError:
            # The item was reserved or removed after the candidates were read.
            continue
        matches.append(match)
    return matches


def load_displayed_items(ranked_matches: list[RankedMatch]) -> list[LibraryItem]:
    with_offer = [ranked for ranked in ranked_matches if ranked.offer_groups]
    with_want = [ranked for ranked in ranked_matches if ranked.want_groups]
    return select_displayed_items(
        owner_ids=[ranked.user_id for ranked in with_offer],
        book_ids=[ranked.offer_groups[0].book_id for ranked in with_offer],
        own_item_ids=[ranked.want_groups[0].own_item.id for ranked in with_want],
    ).fetch_rows()


@compile_query
def select_displayed_items(
    *, owner_ids: list[UUID], book_ids: list[UUID], own_item_ids: list[UUID]
) -> QuerySet[LibraryItem]:
    is_displayed = Q(owner__any=owner_ids, book__any=book_ids) | Q(id__any=own_item_ids)
    items = LISTED_ITEMS.filter(is_displayed).select_related("book")
    return items.only("owner", *ITEM_SUMMARY_FIELDS)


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
