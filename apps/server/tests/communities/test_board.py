from uuid import uuid4

import pytest

from shelfhop.communities.models import BoardPost
from tests.catalog.factories import BookFactory
from tests.communities.factories import BoardPostFactory, MembershipFactory
from tests.support.clients import get_result_ids

POST = {"kind": "seeking", "text": "Any edition."}


@pytest.fixture
def board_url(community_url):
    return f"{community_url}/posts"


def test_new_post_is_first_on_board_with_its_book(api_client, community, board_url):
    BoardPostFactory(community=community)
    book = BookFactory()

    created_post = api_client.post(board_url, {**POST, "book_id": book.id}).json()

    assert api_client.get(board_url).json()["results"][0] == created_post
    assert created_post["book"]["id"] == str(book.id)


@pytest.mark.parametrize(
    ("field", "value"),
    [("text", ""), ("text", " \n "), ("text", "a" * 501), ("text", "a\0"), ("book_id", uuid4())],
    ids=["empty", "whitespace", "too_long", "nul", "unknown_book"],
)
def test_invalid_post_returns_field_error(api_client, board_url, field, value):
    response = api_client.post(board_url, {**POST, field: value})

    assert response.status_code == 400
    assert list(response.json()["fields"]) == [field]


def test_board_filters_by_kind(api_client, community, board_url):
    BoardPostFactory(community=community, kind="seeking")
    expected = BoardPostFactory(community=community, kind="have")

    assert get_result_ids(api_client.get(board_url, {"kind": "have"})) == [str(expected.id)]


def test_board_leaves_out_other_communities(api_client, user, board_url):
    BoardPostFactory(community__members=[user])

    assert get_result_ids(api_client.get(board_url)) == []


def test_post_notifies_other_active_members(
    api_client, user, community, board_url, published_events
):
    pending_user = MembershipFactory(community=community, state="pending").user

    api_client.post(board_url, POST)

    notification_counts = [
        len(published_events.get_payloads(recipient, "notification:new"))
        for recipient in (community.admin, user, pending_user)
    ]
    assert notification_counts == [1, 0, 0]


def test_hidden_post_is_visible_only_to_author(
    api_client, community_admin_client, user, community, board_url
):
    BoardPostFactory(community=community, author=user, is_hidden=True)

    assert [post["is_hidden"] for post in api_client.get(board_url).json()["results"]] == [True]
    assert get_result_ids(community_admin_client.get(board_url)) == []


def test_author_deletes_own_post(api_client, user, community):
    post = BoardPostFactory(community=community, author=user)

    assert api_client.delete(f"/board-posts/{post.id}").status_code == 204
    assert not BoardPost.objects.exists()


def test_admin_removes_post_for_everyone(
    api_client, community_admin_client, user, community, board_url
):
    post = BoardPostFactory(community=community, author=user)

    community_admin_client.delete(f"/board-posts/{post.id}")

    assert get_result_ids(api_client.get(board_url)) == []


def test_posting_is_rate_limited(api_client, board_url, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "post": "1/hour"}
    api_client.post(board_url, POST)

    assert api_client.post(board_url, POST).status_code == 429


@pytest.mark.usefixtures("redis_down")
def test_post_is_stored_while_redis_is_down(api_client, board_url):
    assert api_client.post(board_url, POST).status_code == 201
    assert len(get_result_ids(api_client.get(board_url))) == 1


def test_repeated_id_stores_and_notifies_once(api_client, community, board_url, published_events):
    body = {**POST, "id": uuid4()}
    first_post = api_client.post(board_url, body).json()

    response = api_client.post(board_url, body)

    assert response.json() == first_post
    assert len(published_events.get_payloads(community.admin, "notification:new")) == 1


def test_id_of_another_users_post_is_not_found(api_client, board_url):
    response = api_client.post(board_url, {**POST, "id": BoardPostFactory().id})

    assert response.status_code == 404
