import pytest

from tests.communities.factories import BoardPostFactory, MembershipFactory
from tests.library.factories import OfferedItemFactory, WantedItemFactory
from tests.support.clients import get_result_ids


def test_books_are_available_offers_of_active_members(api_client, community, community_url):
    older_item, newer_item = OfferedItemFactory.create_batch(2, owner=community.admin)
    OfferedItemFactory(owner=community.admin, status="reserved")
    WantedItemFactory(owner=community.admin)
    OfferedItemFactory(owner=MembershipFactory(community=community, state="pending").user)
    paused_member = MembershipFactory(community=community, user__are_listings_paused=True).user
    OfferedItemFactory(owner=paused_member)
    OfferedItemFactory()

    response = api_client.get(f"{community_url}/listings")

    assert get_result_ids(response) == [str(newer_item.id), str(older_item.id)]


def test_books_are_searchable_by_author(api_client, community, community_url):
    expected = OfferedItemFactory(owner=community.admin, book__authors=["Gabriel García Márquez"])
    OfferedItemFactory(owner=community.admin)

    response = api_client.get(f"{community_url}/listings", {"text": "garcia marq"})

    assert get_result_ids(response) == [str(expected.id)]


@pytest.mark.parametrize(
    ("path", "expected_query_count"), [("listings", 4), ("posts", 3), ("members", 3)]
)
def test_list_query_count_is_constant(
    api_client, community, community_url, django_assert_num_queries, path, expected_query_count
):
    for membership in MembershipFactory.create_batch(3, community=community):
        item = OfferedItemFactory(owner=membership.user)
        BoardPostFactory(community=community, author=membership.user, book=item.book)

    with django_assert_num_queries(expected_query_count):
        response = api_client.get(f"{community_url}/{path}")

    assert len(get_result_ids(response)) >= 3


def test_search_results_are_paged_by_title(api_client, community, community_url):
    items = [
        OfferedItemFactory(owner=community.admin, book__title=f"Saga {index:02}")
        for index in range(21)
    ]
    url = f"{community_url}/listings"

    first_page = api_client.get(url, {"text": "saga"})
    second_page = api_client.get(url, {"text": "saga", "cursor": first_page.json()["next_cursor"]})

    item_ids = get_result_ids(first_page) + get_result_ids(second_page)
    assert item_ids == [str(item.id) for item in items]
