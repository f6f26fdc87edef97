import pytest

from shelfhop.accounts.services.lifecycle import delete_account, set_suspension
from shelfhop.library.services import remove_item, update_item
from tests.catalog.factories import BookFactory
from tests.exchanges.driver import ExchangeDriver

OPEN_STATES = ["proposed", "accepted", "meeting_set", "completed_one"]


def change_item(item, **fields):
    current_fields = {"book": item.book, "kind": item.kind, "condition": item.condition}
    update_item(owner=item.owner, item_id=item.id, **{**current_fields, **fields})


@pytest.mark.parametrize("state", OPEN_STATES)
def test_removing_an_item_cancels_and_releases_the_other(state):
    driver = ExchangeDriver(state)

    remove_item(owner=driver.receiver, item_id=driver.return_item.id)

    assert driver.get_outcome() == ("cancelled", "item_removed")
    assert driver.get_item_statuses() == ["available", "gone"]


@pytest.mark.parametrize("fields", [{"condition": "worn"}, {"kind": "read"}])
def test_changing_an_item_cancels_its_proposal(fields):
    driver = ExchangeDriver()

    change_item(driver.give_item, **fields)

    assert driver.get_outcome() == ("cancelled", "item_changed")


def test_cancelled_proposal_keeps_the_book_as_proposed():
    driver = ExchangeDriver()

    change_item(driver.give_item, book=BookFactory())

    assert driver.get_details()["give_book"]["id"] == str(driver.give_item.book_id)


def test_changing_a_note_keeps_the_proposal():
    driver = ExchangeDriver()

    change_item(driver.give_item, note="Pencil notes")

    assert driver.get_outcome() == ("proposed", None)


def test_card_carries_the_reason():
    driver = ExchangeDriver()

    remove_item(owner=driver.proposer, item_id=driver.give_item.id)

    response = driver.clients["receiver"].get(f"/conversations/{driver.conversation.id}/messages")
    assert response.json()["results"][0]["payload"]["cancellation_reason"] == "item_removed"


def test_block_cancels_only_that_pairs_exchanges():
    driver = ExchangeDriver()
    other_driver = ExchangeDriver(return_item=driver.return_item)

    driver.clients["receiver"].put(f"/blocks/{driver.proposer.id}")

    assert driver.get_outcome() == ("cancelled", "user_blocked")
    assert other_driver.get_outcome() == ("proposed", None)


def test_block_sends_no_notification(published_events):
    driver = ExchangeDriver()

    driver.clients["receiver"].put(f"/blocks/{driver.proposer.id}")

    assert published_events.get_payloads(driver.proposer, "notification:new") == []


def test_suspension_cancels_and_releases():
    driver = ExchangeDriver("accepted")

    set_suspension(user_id=driver.proposer.id, is_suspended=True)

    assert driver.get_outcome() == ("cancelled", "user_suspended")
    assert driver.get_item_statuses() == ["available", "available"]


@pytest.mark.parametrize("state", OPEN_STATES)
def test_account_deletion_cancels_and_releases_the_peers_item(state):
    driver = ExchangeDriver(state)

    delete_account(user_id=driver.receiver.id)

    driver.give_item.refresh_from_db()
    assert driver.get_details()["cancellation_reason"] == "user_deleted"
    assert driver.give_item.status == "available"


def test_account_deletion_erases_the_pin():
    driver = ExchangeDriver("meeting_set")

    delete_account(user_id=driver.receiver.id)

    assert driver.get_details()["meeting"]["pin"] is None
