import pytest

from tests.accounts.factories import BlockFactory, UserFactory
from tests.library.factories import OfferedItemFactory, WantedItemFactory
from tests.library.helpers import list_items, post_item
from tests.support.clients import get_result_ids

ISBN = "9780141441146"


def get_want_count(api_client):
    return list_items(api_client).json()["results"][0]["want_count"]


def test_pages_hold_each_own_item_once_and_newest_first(api_client, user):
    items = OfferedItemFactory.create_batch(5, owner=user)
    OfferedItemFactory()

    first_page = list_items(api_client, page_size=3)
    second_page = list_items(api_client, page_size=3, cursor=first_page.json()["next_cursor"])

    expected_ids = [str(item.id) for item in reversed(items)]
    assert get_result_ids(first_page) + get_result_ids(second_page) == expected_ids


def test_list_takes_two_queries(api_client, user, django_assert_num_queries):
    OfferedItemFactory.create_batch(5, owner=user)

    with django_assert_num_queries(2):
        list_items(api_client)


def test_want_count_counts_each_user_once_by_work_or_isbn(api_client, user, other_user):
    book = OfferedItemFactory(owner=user, book__isbn13=ISBN).book
    WantedItemFactory(book__work=book.work)
    WantedItemFactory(book__isbn13=ISBN)
    WantedItemFactory(owner=other_user, book__work=book.work)
    WantedItemFactory(owner=other_user, book__isbn13=ISBN)

    assert get_want_count(api_client) == 3


def test_want_count_leaves_out_users_who_cannot_match(api_client, user):
    book = OfferedItemFactory(owner=user).book
    WantedItemFactory(book=book, owner=user)
    WantedItemFactory(book=book, owner=UserFactory(in_madrid=True))
    WantedItemFactory(book=book, owner=BlockFactory(blocked=user).blocker)
    WantedItemFactory(book=book, status="gone")

    assert get_want_count(api_client) == 0


@pytest.mark.parametrize(
    ("offered_book", "wanted_book", "expected_count"),
    [
        (
            {"title": "The Hobbit", "authors": ["J.R.R. Tolkien"]},
            {"title": "Hobbit", "authors": ["Tolkien, J. R. R."]},
            1,
        ),
        ({"title": "Jane", "isbn": ISBN}, {"title": "Eyre", "authors": ["B"], "isbn": ISBN}, 1),
        ({"title": "Poems"}, {"title": "Poems"}, 0),
    ],
    ids=["same work", "same ISBN", "no author and no ISBN"],
)
def test_typed_books_match(api_client, other_client, offered_book, wanted_book, expected_count):
    post_item(api_client, book=offered_book)
    post_item(other_client, kind="wanted", book=wanted_book)

    assert get_want_count(api_client) == expected_count
