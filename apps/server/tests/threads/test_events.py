from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from shelfhop.threads.services.subscriptions import join_thread, leave_thread
from tests.accounts.factories import UserFactory
from tests.moderation.reporting import report_as_new_users
from tests.threads.factories import ThreadPostFactory, create_reading_user

POST = {"text": "Hello"}


@pytest.fixture
def joined_socket(connect_socket, user, book):
    socket = connect_socket(user)
    assert socket.call("thread:join", {"book_id": str(book.id)}) == {"data": {}}
    return socket


def test_subscriber_receives_new_post(joined_socket, other_client, thread_url):
    post = other_client.post(f"{thread_url}/posts", POST).json()

    assert joined_socket.wait_for_event("thread:post")["post"] == post


def test_subscriber_sees_user_start_reading(joined_socket, start_reading, other_client, other_user):
    start_reading(other_client)

    update = joined_socket.wait_for_event("presence:update")
    assert update["user_id"] == str(other_user.id)
    assert update["live_until"] is not None


def test_heartbeat_from_second_device_is_renewal(
    joined_socket, connect_socket, get_live_marks, book
):
    reading_user = create_reading_user(book)
    joined_socket.wait_for_event("presence:update")

    for _ in range(2):
        connect_socket(reading_user).call("presence:set", {"book_id": str(book.id)})

    updates = [joined_socket.wait_for_event("presence:update") for _ in range(2)]
    assert [update["is_renewal"] for update in updates] == [False, True]
    assert get_live_marks() == [(str(reading_user.id), True)]


def test_leaving_on_one_device_keeps_other_subscribed(
    joined_socket, connect_socket, user, book, other_client, thread_url
):
    second_socket = connect_socket(user)
    second_socket.call("thread:join", {"book_id": str(book.id)})
    second_socket.call("thread:leave", {"book_id": str(book.id)})

    other_client.post(f"{thread_url}/posts", POST)

    assert joined_socket.wait_for_event("thread:post")["post"]["text"] == POST["text"]


@pytest.mark.parametrize("event_name", ["thread:join", "thread:leave", "presence:set"])
@pytest.mark.parametrize(
    ("book_id", "expected_code"),
    [("7", "invalid_input"), (str(uuid4()), "not_found")],
    ids=["malformed", "unknown"],
)
def test_invalid_book_id_is_refused(connect_socket, user, event_name, book_id, expected_code):
    acknowledgement = connect_socket(user).call(event_name, {"book_id": book_id})

    assert acknowledgement["error"]["code"] == expected_code


def test_deletion_is_published(subscriber, other_client, other_user, book, published_events):
    post = ThreadPostFactory(work=book.work, author=other_user)

    other_client.delete(f"/thread-posts/{post.id}")

    assert published_events.get_payloads(subscriber, "thread:post") == [
        {"work_id": str(book.work_id), "post_id": str(post.id), "post": None}
    ]


def test_leaving_stops_events(subscriber, other_client, book, thread_url, published_events):
    leave_thread(user=subscriber, book_id=book.id, socket_id="socket")

    other_client.post(f"{thread_url}/posts", POST)

    assert published_events.get_payloads(subscriber, "thread:post") == []


def test_subscription_expires(subscriber, other_client, thread_url, published_events):
    with time_machine.travel(timedelta(minutes=6)):
        response = other_client.post(f"{thread_url}/posts", POST)

    assert response.status_code == 201
    assert published_events.get_payloads(subscriber, "thread:post") == []


def test_subscriber_in_other_city_receives_nothing(api_client, book, thread_url, published_events):
    distant_user = UserFactory(in_madrid=True)
    join_thread(user=distant_user, book_id=book.id, socket_id="socket")

    api_client.post(f"{thread_url}/posts", POST)

    assert published_events.get_payloads(distant_user, "thread:post") == []


def test_repeated_post_id_is_published_once(subscriber, other_client, thread_url, published_events):
    body = {**POST, "id": uuid4()}
    other_client.post(f"{thread_url}/posts", body)

    response = other_client.post(f"{thread_url}/posts", body)

    assert response.json()["id"] == str(body["id"])
    assert len(published_events.get_payloads(subscriber, "thread:post")) == 1


def test_post_hidden_by_reports_leaves_an_open_thread(subscriber, book, published_events):
    post = ThreadPostFactory(work=book.work)

    report_as_new_users(post, user_count=3)

    [update] = published_events.get_payloads(subscriber, "thread:post")
    assert (update["post_id"], update["post"]) == (str(post.id), None)
