from uuid import uuid4

import pytest

from shelfhop.library.models import LibraryItem
from tests.catalog.factories import BookFactory
from tests.library.factories import OfferedItemFactory, WantedItemFactory
from tests.library.helpers import list_items, post_item
from tests.support.clients import create_client, get_result_ids
from tests.support.concurrency import run_concurrently


def test_catalog_book_is_added_under_the_given_id(api_client):
    item_id = str(uuid4())

    response = post_item(api_client, id=item_id, book_id=str(BookFactory().id))

    assert response.status_code == 201
    assert get_result_ids(list_items(api_client)) == [item_id]


def test_mode_defaults_to_either(api_client):
    assert post_item(api_client).json()["mode"] == "either"


def test_other_kinds_have_no_condition_or_mode(api_client):
    item = post_item(api_client, kind="wanted", mode="give").json()

    assert (item["condition"], item["mode"]) == (None, None)


def test_typed_isbn10_is_stored_as_isbn13(api_client):
    response = post_item(api_client, book={"title": "Structures", "isbn": "3-540-49698-x"})

    assert response.json()["book"]["isbn13"] == "9783540496984"


def test_client_cannot_supply_a_cover_url(api_client):
    response = post_item(api_client, book={"title": "Emma", "cover_url": "/media/other.jpg"})

    assert response.json()["book"]["cover_url"] is None


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"book": {"title": "  "}}, "book.title"),
        ({"book": {"title": "a" * 301}}, "book.title"),
        ({"book": {"title": "Emma", "isbn": "9791038704023"}}, "book.isbn"),
        ({"book": {"title": "Emma", "language": "english"}}, "book.language"),
        ({"book": {"title": "Emma", "genres": ["cyberpunk"]}}, "book.genres"),
        ({"book": {"title": "Emma"}, "book_id": str(uuid4())}, "book"),
        ({"condition": None}, "condition"),
        ({"note": "a" * 501}, "note"),
    ],
)
def test_invalid_input_names_its_field(api_client, fields, expected_field):
    assert list(post_item(api_client, **fields).json()["fields"]) == [expected_field]


def test_replay_returns_the_first_result(api_client):
    first_item = post_item(api_client, kind="wanted").json()

    replayed_item = post_item(api_client, id=first_item["id"], kind="wanted", note="Later").json()

    assert replayed_item == first_item
    assert LibraryItem.objects.count() == 1


def test_replay_does_not_restore_a_deleted_item(api_client):
    item_id = post_item(api_client).json()["id"]
    api_client.delete(f"/library-items/{item_id}")

    post_item(api_client, id=item_id)

    assert get_result_ids(list_items(api_client)) == []


def test_id_of_another_user_item_is_not_found(api_client):
    assert post_item(api_client, id=str(OfferedItemFactory().id)).status_code == 404


def test_several_offered_copies_are_allowed(api_client):
    assert [post_item(api_client).status_code for _ in range(2)] == [201, 201]


@pytest.mark.parametrize("kind", ["wanted", "reading", "read"])
def test_other_kinds_are_unique_for_a_work(api_client, kind):
    post_item(api_client, kind=kind)

    response = post_item(api_client, kind=kind, book={"title": "EMMA", "authors": ["Austen, Jane"]})

    assert response.json()["code"] == "duplicate_item"


def test_wanted_item_is_unique_for_an_isbn(api_client, user):
    WantedItemFactory(owner=user, book__isbn13="9780141441146")

    response = post_item(api_client, kind="wanted", book={"title": "Jane", "isbn": "0141441143"})

    assert response.json()["code"] == "duplicate_item"


def test_deleted_book_can_be_wanted_again(api_client):
    item_id = post_item(api_client, kind="wanted").json()["id"]
    api_client.delete(f"/library-items/{item_id}")

    assert post_item(api_client, kind="wanted").status_code == 201


def test_concurrent_replays_store_one_item(transactional_db, user):
    item_id = str(uuid4())
    clients = [create_client(user) for _ in range(3)]

    responses = run_concurrently(
        *(lambda client=client: post_item(client, id=item_id) for client in clients)
    )

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert LibraryItem.objects.count() == 1
