from uuid import UUID

import pytest

from tests.accounts.factories import BlockFactory, UserFactory
from tests.catalog.factories import BookFactory
from tests.library.factories import OfferedItemFactory, ReadingItemFactory, WantedItemFactory
from tests.matching.factories import create_match, create_offering_user
from tests.matching.requests import get_matched_user_ids, get_matches


def test_empty_library_has_no_matches(api_client):
    assert api_client.get("/matches").json() == {
        "results": [],
        "next_cursor": None,
        "total_count": 0,
    }


def test_mutual_match_names_both_items(api_client, user, other_user):
    their_item = create_match(offering_user=other_user, wanting_user=user)
    my_item = create_match(offering_user=user, wanting_user=other_user)

    [match] = get_matches(api_client)

    assert (match["kind"], match["score"]) == ("mutual", 2)
    assert match["their_item"]["id"] == str(their_item.id)
    assert match["my_item"]["id"] == str(my_item.id)


@pytest.mark.parametrize(
    ("mode", "expected_kind"),
    [("give", "gift"), ("either", "gift"), ("exchange", "exchange_offer")],
)
def test_one_way_match_kind_follows_mode(api_client, user, mode, expected_kind):
    create_offering_user(user, mode=mode)

    [match] = get_matches(api_client)

    assert (match["kind"], match["score"], match["my_item"]) == (expected_kind, 1, None)


def test_offering_user_sees_who_wants_the_book(api_client, user, other_user):
    my_item = create_match(offering_user=user, wanting_user=other_user)

    [match] = get_matches(api_client)

    assert (match["kind"], match["their_item"]) == ("wants_my_book", None)
    assert match["my_item"]["id"] == str(my_item.id)


def test_editions_of_one_work_match(api_client, user, other_user):
    book = WantedItemFactory(owner=user).book
    OfferedItemFactory(owner=other_user, book=BookFactory(work=book.work))

    assert get_matched_user_ids(api_client) == [str(other_user.id)]


def test_same_isbn_matches_across_works(api_client, user, other_user):
    WantedItemFactory(owner=user, book__isbn13="9781250313195")
    OfferedItemFactory(owner=other_user, book__isbn13="9781250313195")

    assert get_matched_user_ids(api_client) == [str(other_user.id)]


def test_different_books_without_isbn_do_not_match(api_client, user):
    WantedItemFactory(owner=user)
    OfferedItemFactory()

    assert get_matches(api_client) == []


@pytest.mark.parametrize(
    "item_fields",
    [
        {"status": "reserved"},
        {"status": "gone"},
        {"owner__in_madrid": True},
        {"owner__are_listings_paused": True},
        {"owner__is_active": False},
    ],
    ids=str,
)
def test_unlisted_offer_does_not_match(api_client, user, item_fields):
    OfferedItemFactory(book=WantedItemFactory(owner=user).book, **item_fields)

    assert get_matches(api_client) == []


@pytest.mark.parametrize("item_factory", [WantedItemFactory, ReadingItemFactory])
def test_only_an_offer_matches_a_wanted_item(api_client, user, item_factory):
    item_factory(book=WantedItemFactory(owner=user).book)

    assert get_matches(api_client) == []


def test_user_does_not_match_own_items(api_client, user):
    create_match(offering_user=user, wanting_user=user)

    assert get_matches(api_client) == []


def test_paused_user_matches_only_through_wanted_items(api_client, user, other_user):
    user.are_listings_paused = True
    user.save()
    create_match(offering_user=user, wanting_user=other_user)
    create_match(offering_user=other_user, wanting_user=user)

    assert [match["kind"] for match in get_matches(api_client)] == ["gift"]


def test_block_hides_the_match_from_both_users(api_client, other_client, user, other_user):
    create_match(offering_user=other_user, wanting_user=user)
    BlockFactory(blocker=user, blocked=other_user)

    assert get_matches(api_client) == get_matches(other_client) == []


def test_several_books_make_one_match_with_counts(api_client, user, other_user):
    for _ in range(3):
        create_match(offering_user=other_user, wanting_user=user)
    for _ in range(2):
        create_match(offering_user=user, wanting_user=other_user)

    [match] = get_matches(api_client)

    assert (match["their_book_count"], match["my_book_count"]) == (3, 2)


def test_copies_count_as_one_book(api_client, user, other_user):
    book = create_match(offering_user=other_user, wanting_user=user, mode="exchange").book
    OfferedItemFactory(owner=other_user, book=book, mode="give")

    assert get_matches(api_client)[0]["their_book_count"] == 1


@pytest.mark.parametrize("id_numbers", [(1, 2, 3), (3, 1, 2), (3, 2, 1)])
def test_equal_copies_show_the_one_with_the_lowest_id(api_client, user, other_user, id_numbers):
    book = WantedItemFactory(owner=user).book
    for number in id_numbers:
        OfferedItemFactory(id=UUID(int=number), owner=other_user, book=book)

    assert get_matches(api_client)[0]["their_item"]["id"] == str(UUID(int=1))


@pytest.mark.parametrize("modes", [("give", "either"), ("either", "give")])
def test_shown_copy_is_independent_of_creation_order(api_client, user, other_user, modes):
    book = WantedItemFactory(owner=user).book
    for mode in modes:
        OfferedItemFactory(owner=other_user, book=book, mode=mode)

    assert get_matches(api_client)[0]["their_item"]["mode"] == "either"


def test_gift_match_shows_the_copy_that_can_be_given(api_client, user, other_user):
    gift = create_match(offering_user=other_user, wanting_user=user, mode="give")
    OfferedItemFactory(owner=other_user, book=gift.book, mode="exchange")
    create_match(offering_user=other_user, wanting_user=user, mode="exchange")

    assert get_matches(api_client)[0]["their_item"]["id"] == str(gift.id)


@pytest.mark.parametrize("match_count", [1, 12])
def test_query_count_is_constant(api_client, user, django_assert_num_queries, match_count):
    for other_user in UserFactory.create_batch(match_count):
        create_match(offering_user=other_user, wanting_user=user)
        create_match(offering_user=user, wanting_user=other_user)

    with django_assert_num_queries(5):
        get_matches(api_client)
