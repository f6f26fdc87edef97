import pytest

from shelfhop.accounts.services.lifecycle import delete_account, set_suspension
from shelfhop.library.services import remove_item, update_item
from tests.catalog.factories import BookFactory
from tests.exchanges.swap import Swap

OPEN_STATES = ["proposed", "accepted", "meeting_set", "completed_one"]


def change_item(item, **fields):
    current_fields = {"book": item.book, "kind": item.kind, "condition": item.condition}
    update_item(owner=item.owner, item_id=item.id, **{**current_fields, **fields})


@pytest.mark.parametrize("state", OPEN_STATES)
def test_removing_an_item_cancels_and_releases_the_other(state):
    swap = Swap(state)

    remove_item(owner=swap.receiver, item_id=swap.return_item.id)

    assert swap.get_outcome() == ("cancelled", "item_removed")
    assert swap.get_item_statuses() == ["available", "gone"]


@pytest.mark.parametrize("fields", [{"condition": "worn"}, {"kind": "read"}])
def test_changing_an_item_cancels_its_proposal(fields):
    swap = Swap()

    change_item(swap.give_item, **fields)

    assert swap.get_outcome() == ("cancelled", "item_changed")


def test_cancelled_proposal_keeps_the_book_as_proposed():
    swap = Swap()

    change_item(swap.give_item, book=BookFactory())

    assert swap.get_details()["give_book"]["id"] == str(swap.give_item.book_id)


def test_changing_a_note_keeps_the_proposal():
    swap = Swap()

    change_item(swap.give_item, note="Pencil notes")

    assert swap.get_outcome() == ("proposed", None)


def test_card_carries_the_reason():
    swap = Swap()

    remove_item(owner=swap.proposer, item_id=swap.give_item.id)

    response = swap.clients["receiver"].get(f"/conversations/{swap.conversation.id}/messages")
    assert response.json()["results"][0]["payload"]["cancellation_reason"] == "item_removed"


def test_block_cancels_only_that_pairs_exchanges():
    swap = Swap()
    other_swap = Swap(return_item=swap.return_item)

    swap.clients["receiver"].put(f"/blocks/{swap.proposer.id}")

    assert swap.get_outcome() == ("cancelled", "user_blocked")
    assert other_swap.get_outcome() == ("proposed", None)


def test_block_sends_no_notification(published_events):
    swap = Swap()

    swap.clients["receiver"].put(f"/blocks/{swap.proposer.id}")

    assert published_events.get_payloads(swap.proposer, "notification:new") == []


def test_suspension_cancels_and_releases():
    swap = Swap("accepted")

    set_suspension(user_id=swap.proposer.id, is_suspended=True)

    assert swap.get_outcome() == ("cancelled", "user_suspended")
    assert swap.get_item_statuses() == ["available", "available"]


@pytest.mark.parametrize("state", OPEN_STATES)
def test_account_deletion_cancels_and_releases_the_peers_item(state):
    swap = Swap(state)

    delete_account(user_id=swap.receiver.id)

    swap.give_item.refresh_from_db()
    assert swap.get_details()["cancellation_reason"] == "user_deleted"
    assert swap.give_item.status == "available"


def test_account_deletion_erases_the_pin():
    swap = Swap("meeting_set")

    delete_account(user_id=swap.receiver.id)

    assert swap.get_details()["meeting"]["pin"] is None
