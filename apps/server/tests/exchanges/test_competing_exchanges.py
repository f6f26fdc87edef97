from functools import partial

import pytest
from django.db import IntegrityError

from shelfhop.exchanges.models import Exchange, Reservation
from shelfhop.library.services import remove_item
from tests.exchanges.swap import Swap
from tests.library.factories import OfferedItemFactory
from tests.support.concurrency import run_concurrently


@pytest.fixture
def swaps():
    """Two proposals for one item, which is given in the first and returned in the second."""
    item = OfferedItemFactory()
    return Swap(give_item=item), Swap(return_item=item)


def test_simultaneous_accepts_leave_one_accepted_exchange(transactional_db, swaps):
    responses = run_concurrently(
        *(partial(swap.send_action, "receiver", "accept") for swap in swaps)
    )

    outcomes = {response.json().get("code", "success") for response in responses}
    assert outcomes == {"success", "item_reserved"}
    assert sorted(Exchange.objects.values_list("state", flat=True)) == ["accepted", "proposed"]
    assert Reservation.objects.count() == 2


def test_simultaneous_completions_complete_once(transactional_db):
    swap = Swap("accepted")

    run_concurrently(*(partial(swap.send_action, role, "complete") for role in swap.clients))

    card_states = [card.payload["state"] for card in swap.get_cards()]
    assert card_states == ["proposed", "accepted", "completed_one", "completed"]


def test_simultaneous_removal_of_both_items_cancels_once(transactional_db):
    swap = Swap("accepted")
    items = (swap.give_item, swap.return_item)

    run_concurrently(*(partial(remove_item, owner=item.owner, item_id=item.id) for item in items))

    assert [card.payload["state"] for card in swap.get_cards()[2:]] == ["cancelled"]
    assert swap.get_item_statuses() == ["gone", "gone"]


def test_other_proposal_waits_while_the_item_is_reserved(swaps, published_events):
    swaps[0].send_action("receiver", "accept")

    details = swaps[1].get_details()

    assert (details["state"], details["is_waiting"]) == ("proposed", True)
    assert len(published_events.get_payloads(swaps[1].proposer, "exchange:update")) == 1


def test_waiting_proposal_can_be_accepted_after_a_release(swaps):
    swaps[0].send_action("receiver", "accept")
    swaps[0].send_action("proposer", "cancel")

    assert swaps[1].send_action("receiver", "accept").json()["state"] == "accepted"


@pytest.mark.parametrize(("role", "action"), [("receiver", "decline"), ("proposer", "cancel")])
def test_ending_a_waiting_proposal_keeps_the_other_reservation(swaps, role, action):
    swaps[0].send_action("receiver", "accept")

    swaps[1].send_action(role, action)

    assert swaps[0].get_item_statuses() == ["reserved", "reserved"]


def test_waiting_proposal_is_cancelled_once_the_item_is_gone(swaps):
    swaps[0].send_action("receiver", "accept")
    swaps[0].send_action("receiver", "complete")

    swaps[0].send_action("proposer", "complete")

    assert swaps[1].get_outcome() == ("cancelled", "item_gone")


def test_database_refuses_a_second_reservation(swaps):
    swaps[0].send_action("receiver", "accept")

    with pytest.raises(IntegrityError):
        Reservation.objects.create(item=swaps[0].give_item, exchange_id=swaps[1].id)
