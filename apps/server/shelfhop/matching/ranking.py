"""Orders candidates into one match for each other user."""

import heapq
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from shelfhop.matching.candidates import CandidateGroup
from shelfhop.matching.models import MatchKind
from shelfhop.matching.user_keys import UserKey, parse_user_id

# A Work's further matches are deferred until every other Work has had this many.
MAX_MATCHES_PER_WORK = 3
KIND_INDEXES = {kind: index for index, kind in enumerate(MatchKind)}

# The index of the match's kind, and the user.
SortKey = tuple[int, UserKey]


@dataclass(frozen=True, slots=True)
class RankedMatch:
    """The groups that hold one user; the first of each list has the book that the card shows."""

    user_id: UUID
    offer_groups: list[CandidateGroup]
    want_groups: list[CandidateGroup]

    @property
    def kind(self) -> MatchKind:
        if self.offer_groups and self.want_groups:
            return MatchKind.MUTUAL
        return (self.offer_groups or self.want_groups)[0].kind


@dataclass(frozen=True, slots=True)
class Ranking:
    matches: list[RankedMatch]
    total_count: int


def collect_user_keys(groups: Iterable[CandidateGroup]) -> set[UserKey]:
    return set().union(*(group.user_keys for group in groups))


def find_mutual_user_keys(groups: list[CandidateGroup]) -> set[UserKey]:
    wanting_keys = collect_user_keys(group for group in groups if not group.is_offer)
    return set().union(*(wanting_keys & group.user_keys for group in groups if group.is_offer))


def get_display_priority(group: CandidateGroup) -> tuple[bool, bool, int, int, UUID]:
    """A card shows a book that is new to the viewer, then a gift, then the rarest one."""
    kind_index = KIND_INDEXES[group.kind]
    user_count = len(group.user_keys)
    return (not group.is_offer, group.is_dismissed, kind_index, user_count, group.book_id)


def rank_matches(groups: list[CandidateGroup], *, start: int, stop: int) -> Ranking:
    """Return the matches from index `start` up to `stop`."""
    groups = sorted(groups, key=get_display_priority)
    user_keys = collect_user_keys(group for group in groups if not group.is_dismissed)
    capped_sort_keys = [
        (index // MAX_MATCHES_PER_WORK, *sort_key)
        for sort_keys in build_sort_keys_by_work(groups, user_keys, limit=stop).values()
        for index, sort_key in enumerate(sorted(sort_keys)[:stop])
    ]
    page_sort_keys = sorted(capped_sort_keys)[start:stop]
    matches = [build_ranked_match(user_key, groups) for *_, user_key in page_sort_keys]
    return Ranking(matches, total_count=len(user_keys))


def build_sort_keys_by_work(
    groups: list[CandidateGroup], user_keys: set[UserKey], *, limit: int
) -> dict[UUID, list[SortKey]]:
    """Assign each of `user_keys` to the Work of the first of `groups` that holds it.

    Only the nearest `limit` users of each group and kind can reach the page.
    """
    mutual_keys = find_mutual_user_keys(groups)
    unassigned_keys = user_keys.copy()

    sort_keys_by_work: dict[UUID, list[SortKey]] = defaultdict(list)
    for group in groups:
        group_keys = unassigned_keys & group.user_keys
        unassigned_keys -= group_keys
        for kind, kind_keys in [
            (MatchKind.MUTUAL, group_keys & mutual_keys),
            (group.kind, group_keys - mutual_keys),
        ]:
            sort_keys_by_work[group.own_item.work_id] += [
                (KIND_INDEXES[kind], user_key) for user_key in heapq.nsmallest(limit, kind_keys)
            ]
    return sort_keys_by_work


def build_ranked_match(user_key: UserKey, groups: list[CandidateGroup]) -> RankedMatch:
    user_groups = [group for group in groups if user_key in group.user_keys]
    return RankedMatch(
        user_id=parse_user_id(user_key),
        offer_groups=[group for group in user_groups if group.is_offer],
        want_groups=[group for group in user_groups if not group.is_offer],
    )
