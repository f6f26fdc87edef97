from functools import partial

import pytest
from django.db import IntegrityError

from shelfhop.exchanges.models import Exchange, Reservation
from shelfhop.library.services import remove_item
from tests.exchanges.driver import ExchangeDriver
from tests.library.factories import OfferedItemFactory
from tests.support.concurrency import run_concurrently


@pytest.fixture
def drivers():
    """Two proposals for one item, which is given in the first and returned in the second."""
    item = OfferedItemFactory()
    return ExchangeDriver(give_item=item), ExchangeDriver(return_item=item)


def test_simultaneous_accepts_leave_one_accepted_exchange(transactional_db, drivers):
    responses = run_concurrently(
        *(partial(driver.send_action, "receiver", "accept") for driver in drivers)
    )

    outcomes = {response.json().get("code", "success") for response in responses}
    assert outcomes == {"success", "item_reserved"}
    assert sorted(Exchange.objects.values_list("state", flat=True)) == ["accepted", "proposed"]
    assert Reservation.objects.count() == 2


def test_simultaneous_completions_complete_once(transactional_db):
    driver = ExchangeDriver("accepted")

    run_concurrently(*(partial(driver.send_action, role, "complete") for role in driver.clients))

    card_states = [card.payload["state"] for card in driver.get_cards()]
    assert card_states == ["proposed", "accepted", "completed_one", "completed"]


def test_simultaneous_removal_of_both_items_cancels_once(transactional_db):
    driver = ExchangeDriver("accepted")
    items = (driver.give_item, driver.return_item)

    run_concurrently(*(partial(remove_item, owner=item.owner, item_id=item.id) for item in items))

    assert [card.payload["state"] for card in driver.get_cards()[2:]] == ["cancelled"]
    assert driver.get_item_statuses() == ["gone", "gone"]


def test_other_proposal_waits_while_the_item_is_reserved(drivers, published_events):
    drivers[0].send_action("receiver", "accept")

    details = drivers[1].get_details()

    assert (details["state"], details["is_waiting"]) == ("proposed", True)
    assert len(published_events.get_payloads(drivers[1].proposer, "exchange:update")) == 1


def test_waiting_proposal_can_be_accepted_after_a_release(drivers):
    drivers[0].send_action("receiver", "accept")
    drivers[0].send_action("proposer", "cancel")

    assert drivers[1].send_action("receiver", "accept").json()["state"] == "accepted"


@pytest.mark.parametrize(("role", "action"), [("receiver", "decline"), ("proposer", "cancel")])
def test_ending_a_waiting_proposal_keeps_the_other_reservation(drivers, role, action):
    drivers[0].send_action("receiver", "accept")

    drivers[1].send_action(role, action)

    assert drivers[0].get_item_statuses() == ["reserved", "reserved"]


def test_waiting_proposal_is_cancelled_once_the_item_is_gone(drivers):
    drivers[0].send_action("receiver", "accept")
    drivers[0].send_action("receiver", "complete")

    drivers[0].send_action("proposer", "complete")

    assert drivers[1].get_outcome() == ("cancelled", "item_gone")


def test_database_refuses_a_second_reservation(drivers):
    drivers[0].send_action("receiver", "accept")

    with pytest.raises(IntegrityError):
        Reservation.objects.create(item=drivers[0].give_item, exchange_id=drivers[1].id)
