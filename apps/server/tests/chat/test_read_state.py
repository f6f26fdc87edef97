import pytest

from shelfhop.chat.services import mark_conversation_read
from tests.accounts.factories import BlockFactory
from tests.chat.factories import ConversationFactory, MessageFactory


@pytest.fixture(autouse=True)
def unread_messages(conversation, other_user):
    return MessageFactory.create_batch(3, conversation=conversation, sender=other_user)


def mark_read(client, conversation, sequence):
    return client.post(f"/conversations/{conversation.id}/read", {"sequence": sequence})


def get_conversation(client, conversation):
    return client.get(f"/conversations/{conversation.id}").json()


def test_only_the_peers_messages_count_as_unread(api_client, user, conversation):
    MessageFactory(conversation=conversation, sender=user)

    assert get_conversation(api_client, conversation)["unread_count"] == 3


def test_messages_after_the_read_position_stay_unread(api_client, conversation):
    mark_read(api_client, conversation, 2)

    assert get_conversation(api_client, conversation)["unread_count"] == 1


def test_read_position_never_moves_back(api_client, conversation):
    mark_read(api_client, conversation, 3)

    mark_read(api_client, conversation, 1)

    assert get_conversation(api_client, conversation)["last_read_sequence"] == 3


def test_read_position_stops_at_the_last_message(api_client, conversation):
    mark_read(api_client, conversation, 99)

    assert get_conversation(api_client, conversation)["last_read_sequence"] == 3


def test_peer_gets_a_read_receipt(
    api_client, other_client, user, other_user, conversation, published_events
):
    mark_read(api_client, conversation, 3)

    assert published_events.get_payloads(other_user, "message:read") == [
        {"conversation_id": str(conversation.id), "user_id": str(user.id), "sequence": 3}
    ]
    assert get_conversation(other_client, conversation)["peer_last_read_sequence"] == 3


def test_blocked_peer_gets_no_read_receipt(
    api_client, other_client, user, other_user, conversation, published_events
):
    BlockFactory(blocker=user, blocked=other_user)

    mark_read(api_client, conversation, 3)

    assert published_events.get_payloads(other_user, "message:read") == []
    assert get_conversation(other_client, conversation)["peer_last_read_sequence"] == 0


def test_block_after_authentication_stops_the_read_receipt(user, other_user, conversation):
    user.blocked_user_ids = []
    BlockFactory(blocker=other_user, blocked=user)

    mark_conversation_read(user=user, conversation_id=conversation.id, sequence=3)

    assert conversation.participants.get(user=other_user).peer_last_read_sequence == 0


def test_unrelated_conversation_is_not_found(api_client):
    assert mark_read(api_client, ConversationFactory(), 1).status_code == 404
