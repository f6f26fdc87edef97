from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from shelfhop.communities import rankings
from tests.communities.factories import BoardPostFactory, MembershipFactory
from tests.exchanges.factories import CompletedExchangeFactory


@pytest.fixture
def get_ranking(api_client, community_url):
    """Return a function that gives (user id, exchange count, post count) for each rank."""

    def get_entries():
        entries = api_client.get(f"{community_url}/ranking").json()["results"]
        return [
            (entry["user"]["id"], entry["exchange_count"], entry["post_count"]) for entry in entries
        ]

    return get_entries


@pytest.fixture
def cache_every_ranking(monkeypatch):
    monkeypatch.setattr(rankings, "MIN_CACHED_MEMBER_COUNT", 1)


@pytest.mark.parametrize(
    ("age", "expected_count"),
    [(timedelta(days=90), 1), (timedelta(days=90, microseconds=1), 0)],
    ids=["at_boundary", "past_boundary"],
)
def test_activity_counts_for_exactly_90_days(get_ranking, community, user, age, expected_count):
    now = timezone.now()
    BoardPostFactory(community=community, author=user, created_at=now)
    BoardPostFactory(community=community, author=user, created_at=now - age)
    CompletedExchangeFactory(proposer=user, receiver=community.admin, completed_at=now - age)

    with time_machine.travel(now, tick=False):
        top_entry = get_ranking()[0]

    assert top_entry == (str(user.id), expected_count, 1 + expected_count)


def test_exchange_counts_for_both_members(get_ranking, community, user):
    CompletedExchangeFactory(proposer=user, receiver=community.admin)

    assert set(get_ranking()) == {(str(user.id), 1, 0), (str(community.admin_id), 1, 0)}


@pytest.mark.parametrize("state", ["pending", "removed"])
def test_exchange_with_inactive_membership_does_not_count(get_ranking, community, user, state):
    outsider = MembershipFactory(community=community, state=state).user
    CompletedExchangeFactory(proposer=user, receiver=outsider)
    CompletedExchangeFactory(proposer=outsider, receiver=community.admin)

    assert get_ranking() == []


@pytest.mark.parametrize("flag", ["is_hidden", "is_removed"])
def test_invisible_post_does_not_count(get_ranking, community, user, flag):
    BoardPostFactory(community=community, author=user, **{flag: True})

    assert get_ranking() == []


def test_tie_goes_to_more_exchanges(get_ranking, community, user):
    poster = MembershipFactory(community=community).user
    BoardPostFactory.create_batch(2, community=community, author=poster)
    BoardPostFactory(community=community, author=user)
    CompletedExchangeFactory(proposer=user, receiver=community.admin)

    assert get_ranking()[:2] == [(str(user.id), 1, 1), (str(poster.id), 0, 2)]


def test_ranking_has_ten_entries(get_ranking, community):
    for membership in MembershipFactory.create_batch(11, community=community):
        BoardPostFactory(community=community, author=membership.user)

    assert len(get_ranking()) == 10


@pytest.mark.usefixtures("cache_every_ranking")
def test_cached_ranking_skips_aggregation(get_ranking, community, django_assert_num_queries):
    BoardPostFactory(community=community)
    expected_ranking = get_ranking()

    with django_assert_num_queries(3):
        assert get_ranking() == expected_ranking


@pytest.mark.usefixtures("cache_every_ranking")
def test_cached_ranking_drops_departed_member(
    get_ranking, community_admin_client, community, community_url
):
    BoardPostFactory(community=community)
    get_ranking()

    community_admin_client.delete(f"{community_url}/membership")

    assert get_ranking() == []


@pytest.mark.usefixtures("cache_every_ranking", "redis_down")
def test_ranking_is_computed_while_redis_is_down(get_ranking, community):
    BoardPostFactory(community=community)

    assert get_ranking() == [(str(community.admin_id), 0, 1)]
