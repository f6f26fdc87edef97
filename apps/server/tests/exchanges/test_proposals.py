import pytest

from tests.accounts.factories import BlockFactory
from tests.chat.factories import ConversationFactory
from tests.exchanges.driver import ExchangeDriver, post_proposal
from tests.library.factories import OfferedItemFactory
from tests.support.clients import get_result_ids


@pytest.fixture
def conversation(user, other_user):
    return ConversationFactory(users=(user, other_user))


@pytest.fixture
def own_item(user):
    return OfferedItemFactory(owner=user)


@pytest.fixture
def peer_item(other_user):
    return OfferedItemFactory(owner=other_user)


def test_two_way_exchange_names_both_books(api_client, conversation, own_item, peer_item):
    exchange = post_proposal(api_client, conversation, own_item, peer_item).json()

    assert (exchange["kind"], exchange["state"]) == ("two_way", "proposed")
    assert exchange["give_book"]["title"] == own_item.book.title
    assert exchange["return_book"]["title"] == peer_item.book.title


def test_owner_may_give_an_exchange_only_item(api_client, user, conversation):
    item = OfferedItemFactory(owner=user, mode="exchange")

    exchange = post_proposal(api_client, conversation, item).json()

    assert (exchange["kind"], exchange["is_waiting"]) == ("offered_gift", False)


@pytest.mark.parametrize("mode", ["give", "either"])
def test_gift_can_be_requested(api_client, other_user, conversation, mode):
    item = OfferedItemFactory(owner=other_user, mode=mode)

    assert post_proposal(api_client, conversation, item).json()["kind"] == "requested_gift"


def test_exchange_only_item_cannot_be_requested(api_client, other_user, conversation):
    item = OfferedItemFactory(owner=other_user, mode="exchange")

    assert post_proposal(api_client, conversation, item).json()["code"] == "gift_not_offered"


def test_proposing_reserved_item_returns_conflict(api_client, conversation, own_item, peer_item):
    ExchangeDriver("accepted", return_item=peer_item)

    response = post_proposal(api_client, conversation, own_item, peer_item)

    assert (response.status_code, response.json()["code"]) == (409, "item_reserved")


@pytest.mark.parametrize(
    "fields", [{"kind": "wanted", "condition": None, "mode": None}, {"status": "gone"}]
)
def test_item_must_be_on_offer(api_client, user, conversation, fields):
    item = OfferedItemFactory(owner=user, **fields)

    assert post_proposal(api_client, conversation, item).json()["code"] == "item_unavailable"


def test_two_way_exchange_must_give_an_own_item(api_client, conversation, own_item, peer_item):
    response = post_proposal(api_client, conversation, peer_item, own_item)

    assert list(response.json()["fields"]) == ["give_item_id"]


def test_two_way_exchange_must_return_a_peers_item(api_client, conversation, own_item):
    response = post_proposal(api_client, conversation, own_item, own_item)

    assert list(response.json()["fields"]) == ["return_item_id"]


def test_third_users_item_is_not_found(api_client, conversation):
    assert post_proposal(api_client, conversation, OfferedItemFactory()).status_code == 404


def test_unrelated_conversation_is_not_found(api_client, own_item):
    assert post_proposal(api_client, ConversationFactory(), own_item).status_code == 404


def test_repeated_proposal_returns_the_first(api_client, conversation, own_item):
    first_response = post_proposal(api_client, conversation, own_item)

    second_response = post_proposal(api_client, conversation, own_item)

    assert second_response.json() == first_response.json()
    assert conversation.messages.count() == 1


def test_mirrored_proposal_is_refused(api_client, other_client, conversation, own_item, peer_item):
    post_proposal(api_client, conversation, own_item, peer_item)

    response = post_proposal(other_client, conversation, peer_item, own_item)

    assert response.json()["code"] == "duplicate_exchange"


def test_declined_items_can_be_proposed_again():
    driver = ExchangeDriver("declined")

    new_driver = ExchangeDriver(give_item=driver.give_item, return_item=driver.return_item)

    response = driver.clients["receiver"].get(
        "/exchanges", {"conversation_id": driver.conversation.id}
    )
    assert get_result_ids(response) == [new_driver.id, driver.id]


def test_block_stops_proposals(api_client, user, other_user, conversation, own_item):
    BlockFactory(blocker=other_user, blocked=user)

    assert post_proposal(api_client, conversation, own_item).json()["code"] == "conversation_closed"


def test_proposals_are_rate_limited(api_client, conversation, own_item, peer_item, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "proposal": "1/hour"}
    post_proposal(api_client, conversation, own_item)

    assert post_proposal(api_client, conversation, peer_item).status_code == 429
