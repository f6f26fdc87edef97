from datetime import timedelta

import pytest
from django.db.models import F

from shelfhop.accounts.services.lifecycle import delete_account
from shelfhop.exchanges.models import Exchange
from tests.accounts.factories import BlockFactory
from tests.exchanges.factories import RatingFactory
from tests.exchanges.swap import Swap
from tests.support.clients import get_result_ids


@pytest.fixture
def swap():
    return Swap("completed")


def test_rating_recomputes_the_ratees_mean(swap):
    RatingFactory(ratee=swap.receiver, stars=5)

    swap.post_rating(stars=4)

    swap.receiver.refresh_from_db()
    assert (swap.receiver.rating_avg, swap.receiver.rating_count) == (4.5, 2)


def test_each_user_rates_separately(swap):
    swap.post_rating("proposer")

    assert [swap.get_details(role)["can_rate"] for role in swap.clients] == [False, True]


def test_repeated_rating_returns_the_first(swap):
    assert swap.post_rating().json() == swap.post_rating().json()


def test_second_different_rating_is_refused(swap):
    swap.post_rating(stars=4)

    assert swap.post_rating(stars=1).json()["code"] == "already_rated"


@pytest.mark.parametrize("state", ["accepted", "completed_one", "cancelled"])
def test_rating_needs_a_completed_exchange(state):
    assert Swap(state).post_rating().json()["code"] == "rating_unavailable"


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(29, 201), (30, 409)])
def test_rating_period_is_30_days(swap, elapsed_days, expected_status):
    Exchange.objects.update(completed_at=F("completed_at") - timedelta(days=elapsed_days))

    assert swap.post_rating().status_code == expected_status


@pytest.mark.parametrize("fields", [{"stars": 0}, {"stars": 6}, {"comment": "a" * 301}])
def test_invalid_rating_names_the_field(swap, fields):
    assert swap.post_rating(**fields).json()["fields"].keys() == fields.keys()


def test_block_does_not_prevent_a_rating(swap):
    BlockFactory(blocker=swap.receiver, blocked=swap.proposer)

    assert swap.post_rating().status_code == 201


def test_deleted_user_cannot_be_rated(swap):
    delete_account(user_id=swap.receiver.id)

    assert swap.post_rating().json()["code"] == "rating_unavailable"


def test_list_is_newest_first_in_constant_queries(api_client, user, django_assert_num_queries):
    ratings = RatingFactory.create_batch(3, ratee=user)

    with django_assert_num_queries(4):
        response = api_client.get(f"/users/{user.id}/ratings")

    assert get_result_ids(response) == [str(rating.id) for rating in reversed(ratings)]


def test_list_leaves_out_blocked_raters(api_client, user, other_user):
    BlockFactory(blocker=RatingFactory(ratee=other_user).rater, blocked=user)

    assert get_result_ids(api_client.get(f"/users/{other_user.id}/ratings")) == []


def test_list_of_a_blocked_user_is_not_found(api_client, user, other_user):
    BlockFactory(blocker=other_user, blocked=user)

    assert api_client.get(f"/users/{other_user.id}/ratings").status_code == 404


def test_deleted_raters_stars_stay_without_name_or_comment(api_client, user):
    delete_account(user_id=RatingFactory(ratee=user, stars=3).rater_id)

    [rating] = api_client.get(f"/users/{user.id}/ratings").json()["results"]

    assert rating["rater"]["display_name"] == "Deleted reader"
    assert (rating["stars"], rating["comment"]) == (3, "")
