from functools import partial
from uuid import uuid4

from shelfhop.accounts.services.lifecycle import delete_account
from tests.accounts.factories import BlockFactory, UserFactory
from tests.chat.factories import ConversationFactory
from tests.support.concurrency import run_concurrently


def open_conversation(client, user):
    return client.post("/conversations", {"user_id": user.id})


def test_simultaneous_opening_gives_the_pair_one_conversation(
    transactional_db, api_client, other_client, user, other_user
):
    responses = run_concurrently(
        partial(open_conversation, api_client, other_user),
        partial(open_conversation, other_client, user),
    )

    assert responses[0].json()["id"] == responses[1].json()["id"]


def test_conversation_with_oneself_is_a_field_error(api_client, user):
    assert list(open_conversation(api_client, user).json()["fields"]) == ["user_id"]


def test_unknown_user_is_not_found(api_client):
    assert api_client.post("/conversations", {"user_id": uuid4()}).status_code == 404


def test_blocked_user_is_not_found(api_client, user, other_user):
    BlockFactory(blocker=other_user, blocked=user)

    assert open_conversation(api_client, other_user).status_code == 404


def test_rate_limit_counts_only_new_conversations(api_client, other_user, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "conversation": "1/hour"}

    responses = [
        open_conversation(api_client, peer) for peer in (other_user, other_user, UserFactory())
    ]

    assert [response.status_code for response in responses] == [200, 200, 429]


def test_unrelated_conversation_is_not_found(api_client):
    assert api_client.get(f"/conversations/{ConversationFactory().id}").status_code == 404


def test_only_the_blocker_sees_the_blocked_status(api_client, other_client, user, other_user):
    path = f"/conversations/{ConversationFactory(users=(user, other_user)).id}"
    BlockFactory(blocker=user, blocked=other_user)

    statuses = [client.get(path).json()["status"] for client in (api_client, other_client)]

    assert statuses == ["blocked", "closed"]


def test_block_hides_where_the_peer_is(api_client, user, other_user):
    conversation = ConversationFactory(users=(user, other_user))
    BlockFactory(blocker=other_user, blocked=user)

    peer = api_client.get(f"/conversations/{conversation.id}").json()["peer"]

    assert (peer["distance_km"], peer["city_name"]) == (None, None)


def test_deleted_peer_is_anonymous(api_client, user, other_user):
    conversation = ConversationFactory(users=(user, other_user))
    delete_account(user_id=other_user.id)

    details = api_client.get(f"/conversations/{conversation.id}").json()

    assert (details["peer"]["display_name"], details["status"]) == ("Deleted reader", "closed")
