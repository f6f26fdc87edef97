"""The ranking: completed exchanges between members plus visible board posts, over 90 days."""

import json
from collections import Counter
from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from typing import NamedTuple, cast
from uuid import UUID

from django.db.models import Count, QuerySet
from django.utils import timezone
from redis import RedisError

from shelfhop.accounts.models import User
from shelfhop.accounts.selectors import USER_IDENTITY_FIELDS
from shelfhop.communities.models import Community, Membership, build_moderated_filter
from shelfhop.communities.selectors import get_joined_community
from shelfhop.core.compiled.queries import prepare_query
from shelfhop.core.redis import build_redis_key, get_redis
from shelfhop.exchanges.models import Exchange

RANKING_PERIOD = timedelta(days=90)
RANKING_SIZE = 10
# More than RANKING_SIZE, so that ten remain after a viewer's blocks.
CANDIDATE_COUNT = 100
# The aggregation grows with a community's activity, so a large community shares one result.
MIN_CACHED_MEMBER_COUNT = 200
CACHE_TTL = timedelta(minutes=1)


class Activity(NamedTuple):
    user_id: str
    exchange_count: int
    post_count: int


@dataclass(frozen=True)
class RankingEntry:
    rank: int
    user: User
    exchange_count: int
    post_count: int

    @property
    def score(self) -> int:
        return self.exchange_count + self.post_count


def list_ranking(*, user: User, community_id: UUID) -> list[RankingEntry]:
    community = get_joined_community(user=user, community_id=community_id)
    is_cached = community.member_count >= MIN_CACHED_MEMBER_COUNT
    candidates = get_cached_activities(community) if is_cached else compute_activities(community)

    blocked_ids = {str(user_id) for user_id in user.blocked_user_ids}
    activities = [entry for entry in candidates if entry.user_id not in blocked_ids][:RANKING_SIZE]
    # Membership is read again because a cached entry can name a user who has since left.
    user_ids = [UUID(activity.user_id) for activity in activities]
    members = select_active_members(user=user, community_id=community.id, user_ids=user_ids)
    users_by_id = {str(member.user_id): member.user for member in members.fetch_rows()}
    member_activities = [activity for activity in activities if activity.user_id in users_by_id]
    return [
        RankingEntry(rank, users_by_id[user_id], exchange_count, post_count)
        for rank, (user_id, exchange_count, post_count) in enumerate(member_activities, start=1)
    ]


@prepare_query
def select_active_members(
    *, user: User, community_id: UUID, user_ids: list[UUID]
) -> QuerySet[Membership]:
    memberships = Membership.objects.visible_to(user).filter_active().select_related("user")
    return memberships.filter(community=community_id, user__any=user_ids).only(
        *(f"user__{name}" for name in USER_IDENTITY_FIELDS)
    )


def get_cached_activities(community: Community) -> list[Activity]:
    cache_key = build_redis_key("ranking", community.id)
    with suppress(RedisError):
        if cached_json := cast("str | None", get_redis().get(cache_key)):
            return [Activity(*values) for values in json.loads(cached_json)]

    activities = compute_activities(community)
    with suppress(RedisError):
        get_redis().set(cache_key, json.dumps(activities), ex=CACHE_TTL)
    return activities


def compute_activities(community: Community) -> list[Activity]:
    """Return the most active members, best first. A tie goes to the one with more exchanges."""
    period_start = timezone.now() - RANKING_PERIOD
    member_ids = community.memberships.filter_active().filter(user__is_active=True).values("user")
    user_id_pairs = Exchange.objects.filter(
        state=Exchange.State.COMPLETED,
        completed_at__gte=period_start,
        proposer__in=member_ids,
        receiver__in=member_ids,
    ).values_list("proposer", "receiver")
    posts = community.posts.filter(
        build_moderated_filter(),
        created_at__gte=period_start,
        is_hidden=False,
        is_removed=False,
        author__in=member_ids,
    )
    exchange_counts = Counter(user_id for pair in user_id_pairs for user_id in pair)
    post_counts = Counter(dict(posts.values_list("author").annotate(Count("id"))))

    scores = exchange_counts + post_counts
    ranked_ids = sorted(
        scores, key=lambda user_id: (-scores[user_id], -exchange_counts[user_id], user_id)
    )
    return [
        Activity(str(user_id), exchange_counts[user_id], post_counts[user_id])
        for user_id in ranked_ids[:CANDIDATE_COUNT]
    ]
