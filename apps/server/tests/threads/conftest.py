from uuid import uuid4

import pytest

from shelfhop.threads.services.subscriptions import join_thread
from tests.catalog.factories import BookFactory


@pytest.fixture
def book():
    return BookFactory()


@pytest.fixture
def thread_url(book):
    return f"/books/{book.id}/thread"


@pytest.fixture
def subscriber(user, book):
    join_thread(user=user, book_id=book.id, socket_id="socket")
    return user


@pytest.fixture
def get_live_marks(api_client, thread_url):
    """Return a function that gives (user id, is live) for each presence that `user` sees."""

    def get_marks():
        presences = api_client.get(f"{thread_url}/presences").json()["results"]
        return [(entry["user"]["id"], entry["live_until"] is not None) for entry in presences]

    return get_marks


@pytest.fixture
def start_reading(book):
    """Return a function that marks `book` as reading through the API and gives the item's id."""

    def create_item(client):
        item = {"id": uuid4(), "book_id": book.id, "kind": "reading"}
        assert client.post("/library-items", item).status_code == 201
        return item["id"]

    return create_item
