from datetime import timedelta
from functools import partial

import pytest
from django.db.models import F

from shelfhop.accounts.services.lifecycle import delete_account
from shelfhop.exchanges.models import Exchange
from tests.accounts.factories import BlockFactory
from tests.exchanges.driver import ExchangeDriver
from tests.exchanges.factories import RatingFactory
from tests.support.clients import get_result_ids
from tests.support.concurrency import run_concurrently


@pytest.fixture
def driver():
    return ExchangeDriver("completed")


def test_rating_recomputes_the_ratees_mean(driver):
    RatingFactory(ratee=driver.receiver, stars=5)

    driver.post_rating(stars=4)

    driver.receiver.refresh_from_db()
    assert (driver.receiver.rating_avg, driver.receiver.rating_count) == (4.5, 2)


def test_each_user_rates_separately(driver):
    driver.post_rating("proposer")

    assert [driver.get_details(role)["can_rate"] for role in driver.clients] == [False, True]


def test_repeated_rating_returns_the_first(driver):
    assert driver.post_rating().json() == driver.post_rating().json()


def test_second_different_rating_is_refused(driver):
    driver.post_rating(stars=4)

    assert driver.post_rating(stars=1).json()["code"] == "already_rated"


@pytest.mark.parametrize("state", ["accepted", "completed_one", "cancelled"])
def test_rating_needs_a_completed_exchange(state):
    assert ExchangeDriver(state).post_rating().json()["code"] == "rating_unavailable"


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(29, 201), (30, 409)])
def test_rating_period_is_30_days(driver, elapsed_days, expected_status):
    Exchange.objects.update(completed_at=F("completed_at") - timedelta(days=elapsed_days))

    assert driver.post_rating().status_code == expected_status


@pytest.mark.parametrize("fields", [{"stars": 0}, {"stars": 6}, {"comment": "a" * 301}])
def test_invalid_rating_names_the_field(driver, fields):
    assert driver.post_rating(**fields).json()["fields"].keys() == fields.keys()


def test_block_does_not_prevent_a_rating(driver):
    BlockFactory(blocker=driver.receiver, blocked=driver.proposer)

    assert driver.post_rating().status_code == 201


def test_deleted_user_cannot_be_rated(driver):
    delete_account(user_id=driver.receiver.id)

    assert driver.post_rating().json()["code"] == "rating_unavailable"


def test_list_is_newest_first_in_constant_queries(api_client, user, django_assert_num_queries):
    ratings = RatingFactory.create_batch(3, ratee=user)

    with django_assert_num_queries(3):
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


def test_list_leaves_out_suspended_raters(api_client, other_user):
    RatingFactory(ratee=other_user, rater__is_active=False)

    assert api_client.get(f"/users/{other_user.id}/ratings").json()["results"] == []


def test_users_who_rated_each_other_can_be_deleted_at_once(transactional_db):
    driver = ExchangeDriver("completed")
    for role in driver.clients:
        driver.post_rating(role)

    responses = run_concurrently(
        *(partial(client.delete, "/me") for client in driver.clients.values())
    )

    assert [response.status_code for response in responses] == [204, 204]
