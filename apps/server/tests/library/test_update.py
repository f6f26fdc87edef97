from unittest.mock import Mock

import pytest

from shelfhop.library.models import LibraryItem
from shelfhop.library.signals import item_changing
from tests.library.factories import OfferedItemFactory, ReadingItemFactory, WantedItemFactory
from tests.library.helpers import list_items, put_item, put_photo
from tests.support.clients import get_result_ids

CHANGES_OF_TERMS = [{"condition": "worn"}, {"kind": "read"}, {"book": {"title": "Other"}}]


@pytest.fixture
def item(user):
    return OfferedItemFactory(owner=user)


@pytest.fixture
def changing_receiver():
    receiver = Mock()
    item_changing.connect(receiver)
    yield receiver
    item_changing.disconnect(receiver)


def test_moved_item_is_first_in_its_new_kind(api_client, user, item):
    reading_item = ReadingItemFactory(owner=user)

    put_item(api_client, item, kind="reading")

    assert get_result_ids(list_items(api_client, "reading")) == [str(item.id), str(reading_item.id)]
    assert get_result_ids(list_items(api_client, "offered")) == []


def test_item_moved_to_read_is_hidden_from_other_users(api_client, other_user, item):
    put_item(api_client, item, kind="read")

    assert not LibraryItem.objects.visible_to(other_user).exists()


def test_move_to_a_kind_that_has_the_work_is_refused(api_client, user, item):
    WantedItemFactory(owner=user, book=item.book)

    assert put_item(api_client, item, kind="wanted").json()["code"] == "duplicate_item"


def test_editing_catalog_fields_leaves_the_shared_book_unchanged(api_client, item):
    original_title = item.book.title

    response = put_item(api_client, item, book={"title": "Edited"})

    item.book.refresh_from_db()
    assert (response.json()["book"]["title"], item.book.title) == ("Edited", original_title)


@pytest.mark.parametrize("changes", CHANGES_OF_TERMS)
def test_change_of_terms_is_refused_while_reserved(api_client, user, changes):
    item = OfferedItemFactory(owner=user, status="reserved")

    assert put_item(api_client, item, **changes).json()["code"] == "item_locked"


def test_note_can_change_while_reserved(api_client, user):
    item = OfferedItemFactory(owner=user, status="reserved")

    updated_item = put_item(api_client, item, note="Blue cover").json()

    assert (updated_item["note"], updated_item["status"]) == ("Blue cover", "reserved")


@pytest.mark.parametrize("changes", CHANGES_OF_TERMS)
def test_replayed_change_of_terms_is_signalled_once(api_client, item, changing_receiver, changes):
    put_item(api_client, item, **changes)
    put_item(api_client, item, **changes)

    changing_receiver.assert_called_once()


def test_change_of_note_or_mode_is_not_signalled(api_client, item, changing_receiver):
    put_item(api_client, item, note="Blue cover", mode="give")

    changing_receiver.assert_not_called()


def test_deleted_item_is_kept_as_gone_without_its_note(api_client, user):
    item = OfferedItemFactory(owner=user, note="Blue cover")

    api_client.delete(f"/library-items/{item.id}")

    item.refresh_from_db()
    assert (item.status, item.note) == ("gone", "")


def test_delete_is_idempotent(api_client, item):
    responses = [api_client.delete(f"/library-items/{item.id}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]


def test_gone_item_cannot_be_edited(api_client, user):
    assert put_item(api_client, OfferedItemFactory(owner=user, status="gone")).status_code == 404


def test_item_of_another_user_is_not_found(other_client, item):
    responses = [
        other_client.get(f"/library-items/{item.id}"),
        put_item(other_client, item),
        put_photo(other_client, item),
        other_client.delete(f"/library-items/{item.id}"),
    ]

    assert {response.status_code for response in responses} == {404}
