import pytest

from tests.accounts.factories import BlockFactory
from tests.library.factories import OfferedItemFactory, WantedItemFactory
from tests.search.factories import create_listing
from tests.search.requests import get_search_page, get_titles


@pytest.mark.parametrize(
    ("parameters", "expected_titles"),
    [
        ({"language": ["es"]}, {"Spanish"}),
        ({"language": ["es", "fr"]}, {"Spanish", "French"}),
        ({"genre": ["romance"]}, {"English", "French"}),
        ({"genre": ["classics", "poetry"]}, {"English", "Spanish"}),
        ({"condition": ["good"]}, {"Spanish"}),
        ({"mode": ["give", "exchange"]}, {"English", "French"}),
        ({"genre": ["romance"], "condition": ["new", "good"]}, {"English"}),
        ({"text": "austen", "language": ["es"], "condition": ["worn"]}, set()),
    ],
)
def test_filters_select_exact_values(api_client, parameters, expected_titles):
    create_listing("English", book__genres=["classics", "romance"], condition="new", mode="give")
    create_listing("Spanish", book__language="es", book__genres=["poetry"])
    create_listing(
        "French", book__language="fr", book__genres=["romance"], condition="worn", mode="exchange"
    )

    assert set(get_titles(api_client, **parameters)) == expected_titles


@pytest.mark.parametrize(
    "item_fields",
    [
        {"status": "reserved"},
        {"status": "gone"},
        {"owner__are_listings_paused": True},
        {"owner__is_active": False},
    ],
    ids=str,
)
def test_unlisted_offer_is_left_out(api_client, item_fields):
    OfferedItemFactory(**item_fields)

    assert get_titles(api_client) == []


def test_own_offer_is_left_out(api_client, user):
    OfferedItemFactory(owner=user)

    assert get_titles(api_client) == []


def test_wanted_item_is_not_a_listing(api_client):
    WantedItemFactory()

    assert get_titles(api_client) == []


def test_block_hides_listings_in_both_directions(api_client, user):
    BlockFactory(blocker=user, blocked=OfferedItemFactory().owner)
    BlockFactory(blocker=OfferedItemFactory().owner, blocked=user)

    assert get_titles(api_client) == []


@pytest.mark.parametrize(
    ("wanted_isbn13", "listed_isbn13"), [(None, "9781250313195"), ("9781250313195", None)]
)
def test_missing_isbn_marks_no_book_as_wanted(api_client, user, wanted_isbn13, listed_isbn13):
    WantedItemFactory(owner=user, book__isbn13=wanted_isbn13)
    OfferedItemFactory(book__isbn13=listed_isbn13)

    assert get_search_page(api_client)["results"][0]["is_wanted"] is False


def test_results_mark_the_books_that_the_user_wants(api_client, user):
    WantedItemFactory(owner=user, book__work=create_listing("Same work").work)
    WantedItemFactory(owner=user, book__isbn13="9781250313195")
    create_listing("Same ISBN", book__isbn13="9781250313195")
    WantedItemFactory(book=create_listing("Wanted by another user").book)

    results = get_search_page(api_client)["results"]

    assert {result["book"]["title"]: result["is_wanted"] for result in results} == {
        "Same work": True,
        "Same ISBN": True,
        "Wanted by another user": False,
    }


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("radius_km", "0"),
        ("radius_km", "51"),
        ("radius_km", "far"),
        ("cursor", "damaged"),
        ("city", "1"),
        ("genre", "unknown"),
        ("language", "english"),
        ("condition", "mint"),
        ("mode", "sell"),
        ("cell", "nan,nan"),
    ],
)
def test_invalid_parameter_is_named(api_client, name, value):
    response = api_client.get("/search", {name: value})

    assert response.status_code == 400
    assert [path.split(".")[0] for path in response.json()["fields"]] == [name]
