import pytest

from shelfhop.catalog.word_sample import get_word_sample
from tests.accounts.factories import MADRID_ID, MONTEVIDEO_ID, UserFactory
from tests.catalog.factories import BookFactory
from tests.library.factories import OfferedItemFactory
from tests.search.factories import create_copies, create_listing
from tests.search.requests import get_all_results, get_search_page, get_titles
from tests.support.clients import create_client

LAS_PIEDRAS_ID = 3442057


def test_results_are_nearest_first(api_client, user):
    for title, offset in [("Far", 8), ("Near", -1), ("Middle", 4)]:
        create_listing(title, owner__cell_lat=user.cell_lat + offset)

    assert get_titles(api_client) == ["Near", "Middle", "Far"]


@pytest.mark.parametrize(("radius_km", "expected_count"), [(1, 0), (5, 0), (6, 1), (50, 1)])
def test_radius_limits_the_distance(api_client, user, radius_km, expected_count):
    OfferedItemFactory(owner__cell_lat=user.cell_lat + 5)

    assert len(get_titles(api_client, radius_km=radius_km)) == expected_count


def test_corner_of_the_bounding_box_is_outside_the_radius(api_client, user):
    OfferedItemFactory(owner__cell_lat=user.cell_lat + 8, owner__cell_lng=user.cell_lng + 9)

    assert get_titles(api_client) == []


@pytest.mark.parametrize(("viewer_lng", "owner_lng"), [(1000, 1020), (1020, 1000)])
def test_longitude_is_scaled_by_latitude(viewer_lng, owner_lng):
    client = create_client(UserFactory(cell_lat=6000, cell_lng=viewer_lng))
    OfferedItemFactory(owner__cell_lat=6000, owner__cell_lng=owner_lng)

    [result] = get_search_page(client, radius_km=12)["results"]

    assert result["owner"]["distance_km"] == 11
    assert get_titles(client, radius_km=11) == []


def test_search_at_the_pole_succeeds():
    client = create_client(UserFactory(cell_lat=9000, cell_lng=18000))
    OfferedItemFactory()

    assert get_titles(client, radius_km=50) == []


def test_radius_crosses_city_borders(api_client):
    create_listing("Emma", owner__city_id=LAS_PIEDRAS_ID, owner__cell_lat=-3473)

    assert get_titles(api_client, radius_km=25) == ["Emma"]


def test_city_moves_the_centre(api_client):
    create_listing("In Montevideo")
    create_listing("In Madrid", owner__in_madrid=True)

    assert get_titles(api_client, city=MADRID_ID) == ["In Madrid"]


def test_own_city_keeps_the_user_as_centre():
    client = create_client(UserFactory(cell_lat=-3480))
    create_listing("Emma", owner__cell_lat=-3480)

    assert get_titles(client, city=MONTEVIDEO_ID, radius_km=1) == ["Emma"]


def test_listings_at_one_point_are_each_returned_once(api_client):
    item = OfferedItemFactory()
    items = [item, *create_copies(item, 1499)]

    result_ids = [result["id"] for result in get_all_results(api_client)]

    assert sorted(result_ids) == sorted(str(item.id) for item in items)


def test_pages_keep_their_order_across_expanding_areas(api_client, user):
    # (1, 2) is a corner of the 2 km bounding box, and lies further than 2 km.
    for north, east in [(0, 0), (1, 2), (2, 0), (0, 3), (7, 8), (-9, 0), (0, 20), (40, 0)]:
        item = OfferedItemFactory(
            owner__cell_lat=user.cell_lat + north, owner__cell_lng=user.cell_lng + east
        )
        create_copies(item, 12)

    results = get_all_results(api_client, radius_km=50)

    distances = [result["owner"]["distance_km"] for result in results]
    assert len({result["id"] for result in results}) == len(results) == 8 * 13
    assert distances == sorted(distances)


@pytest.mark.parametrize("listing_count", [1, 25])
def test_query_count_is_constant(api_client, django_assert_num_queries, listing_count):
    OfferedItemFactory.create_batch(listing_count, book=BookFactory())
    get_word_sample()

    with django_assert_num_queries(5):
        get_search_page(api_client, text="austen")
