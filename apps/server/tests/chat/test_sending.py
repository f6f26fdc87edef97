from functools import partial
from uuid import uuid4

import pytest

from shelfhop.accounts.services.lifecycle import delete_account
from shelfhop.chat.models import Message
from shelfhop.chat.services import send_message
from tests.accounts.factories import BlockFactory, UserFactory
from tests.chat.factories import MessageFactory
from tests.support.concurrency import run_concurrently


def build_payload(conversation, **fields):
    return {"id": str(uuid4()), "conversation_id": str(conversation.id), "body": "Hi", **fields}


def test_message_is_acknowledged_and_delivered(connect_socket, user, other_user, conversation):
    recipient_socket = connect_socket(other_user)
    payload = build_payload(conversation, body="¿Sábado? <b>📚</b>")

    message = connect_socket(user).call("message:send", payload)["data"]

    assert (message["id"], message["body"], message["sequence"]) == (
        payload["id"],
        "¿Sábado? <b>📚</b>",
        1,
    )
    assert recipient_socket.wait_for_event("message:new") == message


def test_replay_after_lost_acknowledgement_gives_one_row_and_one_notification(
    connect_socket, user, other_user, conversation, published_events
):
    payload = build_payload(conversation)
    first_acknowledgement = connect_socket(user).call("message:send", payload)

    second_acknowledgement = connect_socket(user).call("message:send", payload)

    assert second_acknowledgement == first_acknowledgement
    assert Message.objects.count() == 1
    assert len(published_events.get_payloads(other_user, "message:new")) == 1
    assert len(published_events.get_payloads(other_user, "notification:new")) == 1


def test_message_sent_while_redis_is_down_is_stored_and_acknowledged(
    connect_socket, user, other_client, conversation, request
):
    sender_socket = connect_socket(user)
    request.getfixturevalue("redis_down")

    message = sender_socket.call("message:send", build_payload(conversation))["data"]

    response = other_client.get(f"/conversations/{conversation.id}/messages")
    assert response.json()["results"] == [message]


def test_concurrent_messages_get_gapless_sequences(
    transactional_db, user, other_user, conversation
):
    send = partial(send_message, conversation_id=conversation.id, body="Hi")
    senders = [user, other_user] * 3

    messages = run_concurrently(
        *(partial(send, user=sender, message_id=uuid4()) for sender in senders)
    )

    assert sorted(message.sequence for message in messages) == [1, 2, 3, 4, 5, 6]
    assert [row.unread_count for row in conversation.participants.all()] == [3, 3]


def test_concurrent_replays_store_one_message(transactional_db, user, conversation):
    send = partial(
        send_message, user=user, message_id=uuid4(), conversation_id=conversation.id, body="Hi"
    )

    messages = run_concurrently(send, send, send)

    assert [message.sequence for message in messages] == [1, 1, 1]


def test_id_of_another_users_message_returns_not_found(connect_socket, user, conversation):
    payload = build_payload(conversation, id=str(MessageFactory().id))

    assert connect_socket(user).call("message:send", payload)["error"]["code"] == "not_found"


def test_unrelated_user_gets_not_found(connect_socket, conversation):
    acknowledgement = connect_socket(UserFactory()).call(
        "message:send", build_payload(conversation)
    )

    assert acknowledgement["error"]["code"] == "not_found"


@pytest.mark.parametrize(
    "fields",
    [{"body": " \n"}, {"body": "a" * 2001}, {"body": "a\x00"}, {"body": []}, {"id": "1"}],
    ids=["blank", "too long", "NUL", "list", "bad id"],
)
def test_invalid_payload_names_the_field(connect_socket, user, conversation, fields):
    payload = build_payload(conversation, **fields)

    error = connect_socket(user).call("message:send", payload)["error"]

    assert error["fields"].keys() == fields.keys()


def test_client_cannot_write_a_card(connect_socket, user, conversation):
    payload = build_payload(conversation, type="completion", payload={"state": "completed"})

    message = connect_socket(user).call("message:send", payload)["data"]

    assert (message["type"], message["payload"]) == ("text", None)


def test_block_stops_messages_both_ways(connect_socket, user, other_user, conversation):
    BlockFactory(blocker=user, blocked=other_user)

    acknowledgements = [
        connect_socket(sender).call("message:send", build_payload(conversation))
        for sender in (user, other_user)
    ]

    assert {entry["error"]["code"] for entry in acknowledgements} == {"conversation_closed"}


def test_message_to_deleted_user_is_refused(connect_socket, user, other_user, conversation):
    delete_account(user_id=other_user.id)

    acknowledgement = connect_socket(user).call("message:send", build_payload(conversation))

    assert acknowledgement["error"]["code"] == "conversation_closed"


def test_messages_are_rate_limited(connect_socket, user, conversation, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "message": "1/minute"}
    sender_socket = connect_socket(user)
    sender_socket.call("message:send", build_payload(conversation))

    acknowledgement = sender_socket.call("message:send", build_payload(conversation))

    assert acknowledgement["error"]["code"] == "rate_limited"
