from uuid import uuid4

import pytest

from shelfhop.library.models import LibraryItem
from shelfhop.listings.selectors import OTHER_OFFER_LIMIT
from tests.accounts.factories import BlockFactory, UserFactory
from tests.library.factories import LibraryItemFactory, OfferedItemFactory, WantedItemFactory


@pytest.fixture
def item(other_user):
    return OfferedItemFactory(owner=other_user, note="Tight spine.")


def get_ids(items):
    return [item["id"] for item in items]


def test_listing_includes_book_note_and_owner(api_client, item):
    detail = api_client.get(f"/listings/{item.id}").json()

    assert detail["listing"]["book"]["title"] == item.book.title
    assert detail["listing"]["owner"]["display_name"] == item.owner.display_name
    assert detail["note"] == "Tight spine."


def test_listing_includes_photo_urls(api_client):
    item = OfferedItemFactory(photos=[{"id": str(uuid4()), "key": "items/photo"}])

    [photo] = api_client.get(f"/listings/{item.id}").json()["photos"]

    assert "items/photo" in photo["url"]


def test_listing_omits_owner_email(api_client, item):
    assert item.owner.email not in api_client.get(f"/listings/{item.id}").text


@pytest.mark.parametrize("status", ["reserved", "gone"])
def test_unavailable_listing_reports_its_status(api_client, status):
    item = OfferedItemFactory(status=status)

    assert api_client.get(f"/listings/{item.id}").json()["listing"]["status"] == status


@pytest.mark.parametrize("kind", ["wanted", "reading", "read"])
def test_item_that_is_not_offered_is_not_found(api_client, kind):
    item = LibraryItemFactory(kind=kind)

    assert api_client.get(f"/listings/{item.id}").status_code == 404


@pytest.mark.parametrize("owner_fields", [{"are_listings_paused": True}, {"is_active": False}])
def test_listing_of_paused_or_suspended_owner_is_not_found(api_client, owner_fields):
    item = OfferedItemFactory(owner=UserFactory(**owner_fields))

    assert api_client.get(f"/listings/{item.id}").status_code == 404


def test_listing_of_blocked_user_is_not_found(api_client, user, item):
    BlockFactory(blocker=user, blocked=item.owner)

    assert api_client.get(f"/listings/{item.id}").status_code == 404


def test_listing_of_blocking_user_is_not_found(api_client, user, item):
    BlockFactory(blocker=item.owner, blocked=user)

    assert api_client.get(f"/listings/{item.id}").status_code == 404


def test_offers_wanted_by_owner_lists_only_available_matches(api_client, user, item):
    matching_offer = OfferedItemFactory(owner=user)
    reserved_offer = OfferedItemFactory(owner=user, status=LibraryItem.Status.RESERVED)
    OfferedItemFactory(owner=user)
    WantedItemFactory(owner=item.owner, book=matching_offer.book)
    WantedItemFactory(owner=item.owner, book=reserved_offer.book)

    detail = api_client.get(f"/listings/{item.id}").json()

    assert get_ids(detail["offers_wanted_by_owner"]) == [str(matching_offer.id)]


def test_own_listing_has_no_offers_wanted_by_owner(api_client, user):
    item = OfferedItemFactory(owner=user)
    WantedItemFactory(owner=user, book=item.book)

    assert api_client.get(f"/listings/{item.id}").json()["offers_wanted_by_owner"] == []


def test_other_offers_are_the_owners_other_available_offers(api_client, item):
    other_offer = OfferedItemFactory(owner=item.owner)
    OfferedItemFactory(owner=item.owner, status=LibraryItem.Status.RESERVED)
    WantedItemFactory(owner=item.owner)

    detail = api_client.get(f"/listings/{item.id}").json()

    assert get_ids(detail["other_offers"]) == [str(other_offer.id)]


def test_other_offers_are_limited(api_client, item):
    OfferedItemFactory.create_batch(OTHER_OFFER_LIMIT + 1, owner=item.owner)

    detail = api_client.get(f"/listings/{item.id}").json()

    assert len(detail["other_offers"]) == OTHER_OFFER_LIMIT


def test_reading_count_counts_other_users_reading_the_book(api_client, other_client, item):
    reading_item = {"id": str(uuid4()), "kind": "reading", "book_id": str(item.book_id)}
    other_client.post("/library-items", reading_item)

    assert api_client.get(f"/listings/{item.id}").json()["reading_count"] == 1


def test_listing_query_count_is_constant(api_client, user, item, django_assert_max_num_queries):
    OfferedItemFactory.create_batch(5, owner=item.owner)
    for offer in OfferedItemFactory.create_batch(3, owner=user):
        WantedItemFactory(owner=item.owner, book=offer.book)

    with django_assert_max_num_queries(6):
        api_client.get(f"/listings/{item.id}")
