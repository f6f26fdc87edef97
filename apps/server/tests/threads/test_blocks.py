import pytest

from tests.accounts.factories import BlockFactory
from tests.support.clients import get_result_ids
from tests.threads.factories import ThreadPostFactory, create_reading_user


@pytest.fixture(autouse=True, params=["viewer_blocks", "viewer_is_blocked"])
def block(request, user, other_user):
    if request.param == "viewer_blocks":
        return BlockFactory(blocker=user, blocked=other_user)
    return BlockFactory(blocker=other_user, blocked=user)


def test_blocked_user_is_not_listed(get_live_marks, start_reading, other_client):
    start_reading(other_client)

    assert get_live_marks() == []


def test_blocked_user_is_not_counted(api_client, book, thread_url, other_user):
    create_reading_user(book, other_user)
    create_reading_user(book)

    assert api_client.get(thread_url).json()["reading_count"] == 1
    assert api_client.get("/reading-now").json()["results"][0]["reading_count"] == 1


def test_posts_of_blocked_user_are_not_listed(api_client, book, thread_url, other_user):
    ThreadPostFactory(work=book.work, author=other_user)

    assert get_result_ids(api_client.get(f"{thread_url}/posts")) == []


def test_blocked_user_causes_no_presence_event(
    subscriber, start_reading, other_client, published_events
):
    other_client.delete(f"/library-items/{start_reading(other_client)}")

    assert published_events.get_payloads(subscriber, "presence:update") == []


def test_blocked_user_causes_no_post_event(subscriber, thread_url, other_client, published_events):
    post = other_client.post(f"{thread_url}/posts", {"text": "Hello"}).json()
    other_client.delete(f"/thread-posts/{post['id']}")

    assert published_events.get_payloads(subscriber, "thread:post") == []
