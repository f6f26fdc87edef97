from tests.accounts.factories import BlockFactory
from tests.library.factories import OfferedItemFactory
from tests.search.factories import create_copies, create_listing
from tests.search.requests import get_titles


def get_counts(client, **parameters):
    cells = client.get("/search/map", parameters).json()["cells"]
    return {(cell["lat"], cell["lng"]): cell["count"] for cell in cells}


def test_map_counts_every_result(api_client):
    create_copies(OfferedItemFactory(), 44)
    OfferedItemFactory(owner__cell_lat=-3487)

    assert get_counts(api_client) == {(-34.9, -56.18): 45, (-34.87, -56.18): 1}


def test_map_applies_text_and_filters(api_client):
    create_listing("Emma", condition="new")
    create_listing("Emma", condition="worn")
    create_listing("Persuasion", condition="new")

    assert get_counts(api_client, text="emma", condition="new") == {(-34.9, -56.18): 1}


def test_map_tolerates_a_typo(api_client):
    create_listing("Persuasion")

    assert get_counts(api_client, text="persuation") == {(-34.9, -56.18): 1}


def test_map_leaves_out_cells_beyond_the_radius(api_client, user):
    OfferedItemFactory(owner__cell_lat=user.cell_lat + 8, owner__cell_lng=user.cell_lng + 9)

    assert get_counts(api_client) == {}


def test_map_leaves_out_blocked_users(api_client, user):
    BlockFactory(blocker=OfferedItemFactory().owner, blocked=user)

    assert get_counts(api_client) == {}


def test_map_counts_only_the_visible_listings_of_a_shared_cell(api_client, user):
    OfferedItemFactory.create_batch(2)
    OfferedItemFactory(owner=user)
    BlockFactory(blocker=user, blocked=OfferedItemFactory().owner)

    assert get_counts(api_client) == {(-34.9, -56.18): 2}


def test_cell_parameter_lists_those_cells_only(api_client):
    for title, cell_lat in [("First", -3490), ("Second", -3489), ("Third", -3488)]:
        create_listing(title, owner__cell_lat=cell_lat)

    assert get_titles(api_client, cell=["-34.88,-56.18", "-34.9,-56.18"]) == ["First", "Third"]


def test_nearby_count_equals_default_browsing(api_client, user):
    OfferedItemFactory.create_batch(2)
    OfferedItemFactory(owner=user)
    OfferedItemFactory(owner__cell_lat=user.cell_lat + 8, owner__cell_lng=user.cell_lng + 9)

    assert api_client.get("/search/nearby-count").json() == {"count": 2, "is_capped": False}


def test_nearby_count_is_capped(api_client):
    create_copies(OfferedItemFactory(), 1000)

    assert api_client.get("/search/nearby-count").json() == {"count": 1000, "is_capped": True}
