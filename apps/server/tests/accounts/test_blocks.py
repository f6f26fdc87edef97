from uuid import uuid4

from shelfhop.accounts.models import User
from tests.accounts.factories import BlockFactory


def list_blocked_ids(client):
    return [block["user"]["id"] for block in client.get("/blocks").json()["results"]]


def test_repeated_block_is_listed_once(api_client, other_user):
    api_client.put(f"/blocks/{other_user.id}")
    api_client.put(f"/blocks/{other_user.id}")

    assert list_blocked_ids(api_client) == [str(other_user.id)]


def test_blocked_user_does_not_see_the_block(other_client, user, other_user):
    BlockFactory(blocker=user, blocked=other_user)

    assert list_blocked_ids(other_client) == []


def test_block_hides_both_users_from_each_other(user, other_user):
    BlockFactory(blocker=user, blocked=other_user)

    assert other_user not in User.objects.visible_to(user)
    assert user not in User.objects.visible_to(other_user)


def test_unblock_removes_the_block(api_client, user, other_user):
    BlockFactory(blocker=user, blocked=other_user)

    api_client.delete(f"/blocks/{other_user.id}")

    assert list_blocked_ids(api_client) == []


def test_blocked_user_cannot_lift_the_block(api_client, other_client, user, other_user):
    BlockFactory(blocker=user, blocked=other_user)

    other_client.delete(f"/blocks/{user.id}")

    assert list_blocked_ids(api_client) == [str(other_user.id)]


def test_blocking_oneself_is_refused(api_client, user):
    assert api_client.put(f"/blocks/{user.id}").status_code == 400


def test_blocking_an_unknown_user_returns_not_found(api_client):
    assert api_client.put(f"/blocks/{uuid4()}").status_code == 404
