"""Orders candidates into one match for each other user."""

import heapq
from collections import defaultdict
from collections.abc import Iterable, Iterator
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
    their_item_id: UUID | None
    offer_groups: list[CandidateGroup]
    want_groups: list[CandidateGroup]

    @property
    def my_item_id(self) -> UUID | None:
        return self.want_groups[0].own_item.id if self.want_groups else None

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


def get_display_priority(group: CandidateGroup) -> tuple[bool, bool, int, int, UUID, str]:
    """A card shows a book that is new to the viewer, then a gift, then the rarest one."""
    kind_index = KIND_INDEXES[group.kind]
    user_count = len(group.user_keys)
    return (
        not group.is_offer,
        group.is_dismissed,
        kind_index,
        user_count,
        group.book_id,
        group.mode or "",
    )


def rank_matches(groups: list[CandidateGroup], *, start: int, stop: int) -> Ranking:
    """Return the matches from index `start` up to `stop`."""
    groups = sorted(groups, key=get_display_priority)
    sort_keys_by_work: dict[UUID, list[SortKey]] = defaultdict(list)
    total_count = 0
    for work_id, kind, user_keys in assign_users(groups):
        total_count += len(user_keys)
        # Only the nearest users of each set can reach the page.
        sort_keys_by_work[work_id] += [
            (KIND_INDEXES[kind], user_key) for user_key in heapq.nsmallest(stop, user_keys)
        ]

    capped_sort_keys = sorted(
        (index // MAX_MATCHES_PER_WORK, *sort_key)
        for sort_keys in sort_keys_by_work.values()
        for index, sort_key in enumerate(sorted(sort_keys)[:stop])
    )
    matches = [build_ranked_match(key, groups) for *_, key in capped_sort_keys[start:stop]]
    return Ranking(matches, total_count)


def assign_users(groups: list[CandidateGroup]) -> Iterator[tuple[UUID, MatchKind, set[UserKey]]]:
    """Yield each match's user once, with the Work of the first of `groups` that holds the user."""
    mutual_keys = find_mutual_user_keys(groups)
    # At first the users who are dismissed in all their groups; each yielded user joins them.
    skipped_keys = collect_user_keys(group for group in groups if group.is_dismissed).difference(
        *(group.user_keys for group in groups if not group.is_dismissed)
    )
    for group in groups:
        user_keys = group.user_keys - skipped_keys
        skipped_keys |= user_keys
        group_mutual_keys = user_keys & mutual_keys
        user_keys -= group_mutual_keys
        yield group.own_item.work_id, MatchKind.MUTUAL, group_mutual_keys
        yield group.own_item.work_id, group.kind, user_keys


def build_ranked_match(user_key: UserKey, groups: list[CandidateGroup]) -> RankedMatch:
    user_groups = [group for group in groups if user_key in group.user_keys]
    offer_groups = [group for group in user_groups if group.is_offer]
    want_groups = [group for group in user_groups if not group.is_offer]
    return RankedMatch(
        user_id=parse_user_id(user_key),
        their_item_id=offer_groups[0].items.find_item_id(user_key) if offer_groups else None,
        offer_groups=offer_groups,
        want_groups=want_groups,
    )
