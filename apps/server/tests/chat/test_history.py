import pytest

from shelfhop.chat.services import remove_message
from tests.accounts.factories import BlockFactory
from tests.chat.factories import ConversationFactory, MessageFactory


def get_messages(client, conversation, **query):
    return client.get(f"/conversations/{conversation.id}/messages", query)


def get_sequences(response):
    return [message["sequence"] for message in response.json()["results"]]


def test_pages_hold_each_message_once_newest_first(api_client, conversation):
    MessageFactory.create_batch(35, conversation=conversation)

    first_page = get_messages(api_client, conversation)
    second_page = get_messages(api_client, conversation, cursor=first_page.json()["next_cursor"])

    assert get_sequences(first_page) + get_sequences(second_page) == list(range(35, 0, -1))
    assert second_page.json()["next_cursor"] is None


def test_before_sequence_returns_earlier_messages(api_client, conversation):
    MessageFactory.create_batch(4, conversation=conversation)

    assert get_sequences(get_messages(api_client, conversation, before_sequence=3)) == [2, 1]


@pytest.mark.parametrize("before_sequence", [0, "first", 2**31])
def test_invalid_before_sequence_is_named(api_client, conversation, before_sequence):
    response = get_messages(api_client, conversation, before_sequence=before_sequence)

    assert list(response.json()["fields"]) == ["before_sequence"]


def test_unrelated_conversation_is_not_found(api_client):
    assert get_messages(api_client, ConversationFactory()).status_code == 404


def test_history_stays_readable_after_a_block(api_client, user, other_user, conversation):
    MessageFactory(conversation=conversation)
    BlockFactory(blocker=other_user, blocked=user)

    assert get_sequences(get_messages(api_client, conversation)) == [1]


def test_removed_message_keeps_its_sequence_without_text(api_client, conversation):
    remove_message(message=MessageFactory(conversation=conversation))

    [message] = get_messages(api_client, conversation).json()["results"]

    assert (message["sequence"], message["body"], message["is_removed"]) == (1, "", True)


def test_query_count_is_constant(api_client, conversation, django_assert_num_queries):
    MessageFactory.create_batch(10, conversation=conversation)

    with django_assert_num_queries(3):
        get_messages(api_client, conversation)
