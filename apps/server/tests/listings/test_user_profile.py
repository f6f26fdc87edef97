import pytest

from shelfhop.core.pagination import DEFAULT_PAGE_SIZE
from shelfhop.library.models import LibraryItem
from tests.accounts.factories import BlockFactory, UserFactory
from tests.library.factories import OfferedItemFactory, WantedItemFactory
from tests.support.clients import get_result_ids

PATHS = ["/users/{id}", "/users/{id}/library-items?kind=offered"]


def list_items(client, owner, **query):
    return client.get(f"/users/{owner.id}/library-items", {"kind": "offered", **query})


def test_profile_counts_current_items(api_client, other_user):
    OfferedItemFactory.create_batch(2, owner=other_user)
    OfferedItemFactory(owner=other_user, status=LibraryItem.Status.GONE)
    WantedItemFactory(owner=other_user)

    profile = api_client.get(f"/users/{other_user.id}").json()

    assert (profile["offered_count"], profile["wanted_count"]) == (2, 1)


def test_profile_omits_contact_details(api_client):
    owner = UserFactory(phone="+59899123456")

    response_text = api_client.get(f"/users/{owner.id}").text

    assert owner.email not in response_text
    assert owner.phone not in response_text


@pytest.mark.parametrize("path", PATHS)
@pytest.mark.parametrize("fields", [{"is_active": False}, {"city_id": 0}])
def test_inactive_or_incomplete_user_is_not_found(api_client, path, fields):
    assert api_client.get(path.format(id=UserFactory(**fields).id)).status_code == 404


@pytest.mark.parametrize("path", PATHS)
def test_block_hides_both_users(api_client, other_client, user, other_user, path):
    BlockFactory(blocker=user, blocked=other_user)

    assert api_client.get(path.format(id=other_user.id)).status_code == 404
    assert other_client.get(path.format(id=user.id)).status_code == 404


def test_offered_items_include_reserved_and_exclude_gone(api_client, other_user):
    available_item = OfferedItemFactory(owner=other_user)
    reserved_item = OfferedItemFactory(owner=other_user, status=LibraryItem.Status.RESERVED)
    OfferedItemFactory(owner=other_user, status=LibraryItem.Status.GONE)

    response = list_items(api_client, other_user)

    assert get_result_ids(response) == [str(reserved_item.id), str(available_item.id)]


def test_kind_selects_wanted_items(api_client, other_user):
    OfferedItemFactory(owner=other_user)
    wanted_item = WantedItemFactory(owner=other_user)

    response = list_items(api_client, other_user, kind="wanted")

    assert get_result_ids(response) == [str(wanted_item.id)]


@pytest.mark.parametrize("kind", ["read", "reading", ""])
def test_private_or_missing_kind_is_refused(api_client, other_user, kind):
    response = list_items(api_client, other_user, kind=kind)

    assert response.status_code == 400
    assert "kind" in response.json()["fields"]


def test_paused_offers_are_not_listed(api_client):
    item = OfferedItemFactory(owner=UserFactory(are_listings_paused=True))

    assert get_result_ids(list_items(api_client, item.owner)) == []


def test_pages_list_each_item_once(api_client, other_user):
    items = OfferedItemFactory.create_batch(DEFAULT_PAGE_SIZE + 2, owner=other_user)

    first_page = list_items(api_client, other_user)
    second_page = list_items(api_client, other_user, cursor=first_page.json()["next_cursor"])

    listed_ids = get_result_ids(first_page) + get_result_ids(second_page)
    assert listed_ids == [str(item.id) for item in reversed(items)]


def test_item_list_query_count_is_constant(api_client, other_user, django_assert_max_num_queries):
    OfferedItemFactory.create_batch(5, owner=other_user)

    with django_assert_max_num_queries(4):
        list_items(api_client, other_user)
