from datetime import timedelta

import pytest

from shelfhop.exchanges.tasks import erase_meeting_pins, expire_exchanges, send_exchange_reminders
from tests.exchanges.driver import ExchangeDriver


@pytest.fixture
def run_task_at(time_machine, django_capture_on_commit_callbacks):
    def run_task(task, instant):
        time_machine.move_to(instant)
        with django_capture_on_commit_callbacks(execute=True):
            task()

    return run_task


def count_notifications(published_events, driver, title):
    """Return the proposer's count and the receiver's."""
    return [
        sum(
            notification["title"] == title
            for notification in published_events.get_payloads(user, "notification:new")
        )
        for user in (driver.proposer, driver.receiver)
    ]


@pytest.mark.parametrize(
    ("state", "elapsed_days", "expected_outcome"),
    [
        ("proposed", 13, ("proposed", None)),
        ("proposed", 14, ("cancelled", "expired")),
        ("accepted", 20, ("accepted", None)),
        ("accepted", 21, ("cancelled", "expired")),
        ("completed_one", 21, ("cancelled", "expired")),
        ("meeting_set", 22, ("meeting_set", None)),
        ("meeting_set", 25, ("cancelled", "expired")),
        ("completed", 100, ("completed", None)),
    ],
)
def test_expiry(run_task_at, state, elapsed_days, expected_outcome):
    driver = ExchangeDriver(state)

    run_task_at(expire_exchanges, driver.get_exchange().updated_at + timedelta(days=elapsed_days))

    assert driver.get_outcome() == expected_outcome


def test_expiry_releases_the_items(run_task_at):
    driver = ExchangeDriver("accepted")

    run_task_at(expire_exchanges, driver.get_exchange().expires_at)

    assert driver.get_item_statuses() == ["available", "available"]


def test_expiry_card_is_unread_for_both_users(run_task_at):
    driver = ExchangeDriver("accepted")

    run_task_at(expire_exchanges, driver.get_exchange().expires_at)

    assert [row.unread_count for row in driver.conversation.participants.all()] == [2, 2]


@pytest.mark.parametrize(("state", "expected_counts"), [("proposed", [0, 1]), ("accepted", [1, 1])])
def test_expiry_reminder_is_sent_once(run_task_at, published_events, state, expected_counts):
    driver = ExchangeDriver(state)
    instant = driver.get_exchange().expires_at - timedelta(days=2)

    run_task_at(send_exchange_reminders, instant)
    run_task_at(send_exchange_reminders, instant)

    title = "This exchange expires in 2 days"
    assert count_notifications(published_events, driver, title) == expected_counts


def test_both_users_are_reminded_of_a_meeting(run_task_at, published_events):
    driver = ExchangeDriver("meeting_set")

    run_task_at(send_exchange_reminders, driver.get_exchange().meeting_at - timedelta(hours=2))

    assert count_notifications(published_events, driver, "Your meeting is coming up") == [1, 1]


def test_postponed_meeting_has_no_reminder_at_its_first_time(run_task_at, published_events):
    driver = ExchangeDriver("meeting_set")
    first_meeting_at = driver.get_exchange().meeting_at
    driver.put_meeting(days_ahead=10)

    run_task_at(send_exchange_reminders, first_meeting_at)

    assert count_notifications(published_events, driver, "Your meeting is coming up") == [0, 0]


def test_only_the_user_who_has_not_marked_completion_is_reminded(run_task_at, published_events):
    driver = ExchangeDriver("completed_one")

    run_task_at(send_exchange_reminders, driver.get_exchange().updated_at + timedelta(days=1))

    assert count_notifications(published_events, driver, "Did the exchange happen?") == [0, 1]


@pytest.mark.parametrize(("elapsed_days", "is_erased"), [(29, False), (30, True)])
def test_pin_is_erased_30_days_after_the_end(run_task_at, elapsed_days, is_erased):
    driver = ExchangeDriver("meeting_set")
    driver.send_action("proposer", "cancel")

    run_task_at(erase_meeting_pins, driver.get_exchange().updated_at + timedelta(days=elapsed_days))

    assert (driver.get_exchange().meeting.pin is None) == is_erased


def test_pin_of_an_open_exchange_is_kept(run_task_at):
    driver = ExchangeDriver("meeting_set")

    run_task_at(erase_meeting_pins, driver.get_exchange().updated_at + timedelta(days=60))

    assert driver.get_exchange().meeting.pin is not None
