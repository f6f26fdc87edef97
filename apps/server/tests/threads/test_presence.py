from datetime import timedelta
from functools import partial

import pytest
import time_machine
from django.utils import timezone

from shelfhop.accounts.services.lifecycle import set_suspension
from shelfhop.core.redis import build_redis_key, get_redis
from shelfhop.threads.models import Presence, PresenceCount
from shelfhop.threads.services.presence import rebuild_presence
from shelfhop.threads.services.subscriptions import set_presence
from tests.accounts.factories import MADRID_ID, MONTEVIDEO_ID, UserFactory
from tests.catalog.factories import BookFactory
from tests.library.factories import ReadingItemFactory
from tests.support.clients import create_client
from tests.support.concurrency import run_concurrently
from tests.threads.factories import create_reading_user


def get_reading_counts(client):
    results = client.get("/reading-now").json()["results"]
    return [(entry["book"]["work_id"], entry["reading_count"]) for entry in results]


def test_marking_book_as_reading_makes_user_live(
    get_live_marks, start_reading, other_client, other_user
):
    start_reading(other_client)

    assert get_live_marks() == [(str(other_user.id), True)]


@pytest.mark.parametrize(("elapsed_seconds", "expected_is_live"), [(299, True), (301, False)])
def test_live_mark_expires_after_five_minutes(
    get_live_marks, book, elapsed_seconds, expected_is_live
):
    reading_user = create_reading_user(book)
    now = timezone.now()

    with time_machine.travel(now, tick=False) as clock:
        set_presence(user=reading_user, book_id=book.id)
        clock.shift(timedelta(seconds=elapsed_seconds))

        assert get_live_marks() == [(str(reading_user.id), expected_is_live)]


def test_pages_list_each_user_once_and_live_users_first(api_client, book, thread_url):
    reading_users = [create_reading_user(book) for _ in range(23)]
    set_presence(user=reading_users[0], book_id=book.id)

    first_page = api_client.get(f"{thread_url}/presences").json()
    cursor = first_page["next_cursor"]
    second_page = api_client.get(f"{thread_url}/presences", {"cursor": cursor}).json()

    user_ids = [entry["user"]["id"] for entry in first_page["results"] + second_page["results"]]
    assert user_ids == [str(user.id) for user in [reading_users[0], *reading_users[:0:-1]]]


def test_all_editions_share_presence(get_live_marks, book):
    reading_user = create_reading_user(BookFactory(work=book.work))

    assert get_live_marks() == [(str(reading_user.id), False)]


def test_counts_leave_out_viewer_hidden_users_and_other_cities(api_client, user, book, thread_url):
    create_reading_user(book)
    create_reading_user(book, user)
    create_reading_user(book, is_reading_hidden=True)
    create_reading_user(book, in_madrid=True)

    assert api_client.get(thread_url).json()["reading_count"] == 1
    assert get_reading_counts(api_client) == [(str(book.work_id), 1)]


def test_reading_now_ranks_by_count_and_omits_books_only_viewer_reads(api_client, user, book):
    popular_book = BookFactory()
    for reading_book in (book, popular_book, popular_book):
        create_reading_user(reading_book)
    create_reading_user(BookFactory(), user)

    assert get_reading_counts(api_client) == [
        (str(popular_book.work_id), 2),
        (str(book.work_id), 1),
    ]


def test_removing_item_removes_presence(api_client, get_live_marks, start_reading, other_client):
    item_id = start_reading(other_client)

    other_client.delete(f"/library-items/{item_id}")

    assert get_live_marks() == []
    assert get_reading_counts(api_client) == []


def test_finishing_book_removes_presence(get_live_marks, start_reading, other_client, book):
    item_id = start_reading(other_client)

    other_client.put(f"/library-items/{item_id}", {"book_id": book.id, "kind": "read"})

    assert get_live_marks() == []


def test_hiding_reading_removes_presence(get_live_marks, start_reading, other_client):
    start_reading(other_client)

    other_client.patch("/me/privacy", {"is_reading_hidden": True})

    assert get_live_marks() == []


def test_showing_reading_restores_presence_without_live_mark(
    get_live_marks, start_reading, other_client, other_user
):
    start_reading(other_client)
    other_client.patch("/me/privacy", {"is_reading_hidden": True})

    other_client.patch("/me/privacy", {"is_reading_hidden": False})

    assert get_live_marks() == [(str(other_user.id), False)]


def test_city_change_moves_presence(start_reading, other_client):
    start_reading(other_client)
    profile = {"display_name": "Ana", "languages": ["es"], "city_id": MADRID_ID, "position": None}

    other_client.put("/me", profile)

    counts_by_city_id = dict(PresenceCount.objects.values_list("city_id", "user_count"))
    assert counts_by_city_id == {MONTEVIDEO_ID: 0, MADRID_ID: 1}


def test_suspension_removes_presence(get_live_marks, book):
    set_suspension(user_id=create_reading_user(book).id, is_suspended=True)

    assert get_live_marks() == []


def test_account_deletion_removes_presence_and_heartbeat(api_client, start_reading, other_client):
    start_reading(other_client)

    other_client.delete("/me")

    assert get_reading_counts(api_client) == []
    assert get_redis().keys(build_redis_key("heartbeats", "*")) == []


def test_heartbeat_without_reading_item_is_ignored(book, other_user):
    set_presence(user=other_user, book_id=book.id)

    assert get_redis().keys(build_redis_key("heartbeats", "*")) == []


@pytest.mark.usefixtures("redis_down")
def test_presence_is_stored_and_listed_while_redis_is_down(
    get_live_marks, start_reading, other_client, other_user
):
    start_reading(other_client)

    assert get_live_marks() == [(str(other_user.id), False)]


def test_rebuild_derives_counts_from_items(api_client, book):
    ReadingItemFactory.create_batch(2, book=book)
    ReadingItemFactory(book=book, owner__is_reading_hidden=True)

    rebuild_presence()

    assert get_reading_counts(api_client) == [(str(book.work_id), 2)]


@pytest.mark.usefixtures("transactional_db")
def test_count_is_exact_after_concurrent_starts(start_reading):
    clients = [create_client(user) for user in UserFactory.create_batch(6)]

    run_concurrently(*(partial(start_reading, client) for client in clients))

    assert PresenceCount.objects.get().user_count == Presence.objects.count() == 6
