from tests.accounts.factories import UserFactory
from tests.library.factories import OfferedItemFactory, WantedItemFactory
from tests.matching.factories import create_match, create_offering_user
from tests.matching.requests import get_matched_user_ids, get_matches


def test_kind_takes_precedence_over_distance(api_client, user):
    create_match(offering_user=user, wanting_user=UserFactory())
    create_offering_user(user, mode="exchange", cell_lat=user.cell_lat + 1)
    create_offering_user(user, mode="give", cell_lat=user.cell_lat + 2)
    mutual_user = create_offering_user(user, cell_lat=user.cell_lat + 3)
    create_match(offering_user=user, wanting_user=mutual_user)

    kinds = [match["kind"] for match in get_matches(api_client)]

    assert kinds == ["mutual", "gift", "exchange_offer", "wants_my_book"]


def test_matches_of_one_kind_are_nearest_first(api_client, user):
    for offset in (9, -2, 5):
        create_offering_user(user, cell_lat=user.cell_lat + offset)

    assert [match["user"]["distance_km"] for match in get_matches(api_client)] == [2, 6, 10]


def test_popular_book_does_not_fill_the_page(api_client, user):
    OfferedItemFactory.create_batch(15, book=WantedItemFactory(owner=user).book, mode="give")
    distant_user = create_offering_user(user, mode="exchange", cell_lat=user.cell_lat + 20)

    assert get_matched_user_ids(api_client).index(str(distant_user.id)) == 3


def test_match_shows_the_rarest_book(api_client, user, other_user):
    popular_book = create_match(offering_user=other_user, wanting_user=user).book
    OfferedItemFactory.create_batch(2, book=popular_book, owner__cell_lat=user.cell_lat + 5)
    rare_item = create_match(offering_user=other_user, wanting_user=user)

    assert get_matches(api_client)[0]["their_item"]["id"] == str(rare_item.id)


def test_pages_hold_each_user_once(api_client, user):
    items = [
        *OfferedItemFactory.create_batch(17, book=WantedItemFactory(owner=user).book),
        *WantedItemFactory.create_batch(6, book=OfferedItemFactory(owner=user).book),
    ]

    pages = [api_client.get("/matches").json()]
    while cursor := pages[-1]["next_cursor"]:
        pages.append(api_client.get("/matches", {"cursor": cursor}).json())

    user_ids = [match["user"]["id"] for page in pages for match in page["results"]]
    assert sorted(user_ids) == sorted(str(item.owner_id) for item in items)


def test_total_count_covers_every_page(api_client, user):
    OfferedItemFactory.create_batch(12, book=WantedItemFactory(owner=user).book)

    assert api_client.get("/matches").json()["total_count"] == 12


def test_damaged_cursor_is_a_field_error(api_client):
    response = api_client.get("/matches", {"cursor": "damaged"})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["cursor"])
