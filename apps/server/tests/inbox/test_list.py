import pytest

from tests.accounts.factories import UserFactory
from tests.chat.factories import ConversationFactory, MessageFactory
from tests.exchanges.driver import ExchangeDriver
from tests.library.factories import OfferedItemFactory
from tests.support.clients import get_result_ids


def create_conversation(user, *, is_unread=False):
    peer = UserFactory()
    conversation = ConversationFactory(users=(peer, user))
    MessageFactory(conversation=conversation, sender=peer if is_unread else user)
    return conversation


def create_driver(user, state):
    return ExchangeDriver(state, give_item=OfferedItemFactory(owner=user))


def test_latest_message_comes_first(api_client, user):
    first_conversation, second_conversation = create_conversation(user), create_conversation(user)
    message = MessageFactory(conversation=first_conversation)

    response = api_client.get("/conversations")

    assert get_result_ids(response) == [str(first_conversation.id), str(second_conversation.id)]
    assert response.json()["results"][0]["last_message"]["body"] == message.body


def test_empty_and_unrelated_conversations_are_left_out(api_client, user, other_user):
    ConversationFactory(users=(user, other_user))
    create_conversation(other_user)

    assert get_result_ids(api_client.get("/conversations")) == []


def test_pages_hold_each_conversation_once(api_client, user):
    conversation_ids = [str(create_conversation(user).id) for _ in range(22)]

    first_page = api_client.get("/conversations")
    second_page = api_client.get("/conversations", {"cursor": first_page.json()["next_cursor"]})

    assert get_result_ids(first_page) + get_result_ids(second_page) == conversation_ids[::-1]


def test_unread_filter(api_client, user):
    create_conversation(user)
    unread_conversation = create_conversation(user, is_unread=True)

    response = api_client.get("/conversations", {"filter": "unread"})

    assert get_result_ids(response) == [str(unread_conversation.id)]


@pytest.mark.parametrize(
    ("state", "expected_states"),
    [("proposed", ["proposed"]), ("completed", ["completed"]), ("declined", [])],
)
def test_exchanges_filter(api_client, user, state, expected_states):
    create_conversation(user)
    create_driver(user, state)

    rows = api_client.get("/conversations", {"filter": "exchanges"}).json()["results"]

    assert [row["exchange"]["state"] for row in rows] == expected_states


def test_rated_exchange_leaves_the_row(api_client, user):
    create_driver(user, "completed").post_rating()

    [row] = api_client.get("/conversations").json()["results"]

    assert row["exchange"] is None


def test_row_prefers_an_open_exchange_to_a_later_completed_one(api_client, user):
    open_driver = create_driver(user, "proposed")
    ExchangeDriver(
        "completed",
        give_item=OfferedItemFactory(owner=user),
        return_item=OfferedItemFactory(owner=open_driver.receiver),
    )

    [row] = api_client.get("/conversations").json()["results"]

    assert row["exchange"]["id"] == open_driver.id


def test_counts(api_client, user):
    create_conversation(user, is_unread=True)
    create_conversation(user, is_unread=True)
    create_driver(user, "proposed")

    assert api_client.get("/conversations/counts").json() == {"exchanges": 1, "unread": 2}


def test_unknown_filter_is_named(api_client):
    response = api_client.get("/conversations", {"filter": "archived"})

    assert list(response.json()["fields"]) == ["filter"]


def test_query_count_is_constant(api_client, user, django_assert_num_queries):
    for state in ("proposed", "meeting_set", "completed"):
        create_driver(user, state)

    with django_assert_num_queries(3):
        api_client.get("/conversations")
