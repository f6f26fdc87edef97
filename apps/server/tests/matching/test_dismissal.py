import pytest

from tests.library.factories import OfferedItemFactory
from tests.matching.factories import create_match
from tests.matching.requests import get_matched_user_ids, get_matches


@pytest.fixture
def dismissed_item(api_client, user, other_user):
    item = create_match(offering_user=other_user, wanting_user=user)
    assert api_client.put(f"/matches/{other_user.id}/dismissal").status_code == 204
    return item


def test_dismissed_match_is_neither_listed_nor_counted(api_client, dismissed_item):
    page = api_client.get("/matches").json()

    assert (page["results"], page["total_count"]) == ([], 0)


def test_dismissal_does_not_affect_the_other_user(other_client, user, dismissed_item):
    assert get_matched_user_ids(other_client) == [str(user.id)]


def test_dismissal_keeps_other_offers_of_the_book(api_client, dismissed_item):
    item = OfferedItemFactory(book=dismissed_item.book)

    assert get_matched_user_ids(api_client) == [str(item.owner_id)]


def test_match_returns_and_shows_the_new_book(api_client, user, other_user, dismissed_item):
    new_item = create_match(offering_user=other_user, wanting_user=user, mode="exchange")

    [match] = get_matches(api_client)

    assert (match["their_item"]["id"], match["their_book_count"]) == (str(new_item.id), 2)


def test_match_returns_when_it_becomes_mutual(api_client, user, other_user, dismissed_item):
    create_match(offering_user=user, wanting_user=other_user)

    assert [match["kind"] for match in get_matches(api_client)] == ["mutual"]


def test_another_copy_does_not_undo_the_dismissal(api_client, other_user, dismissed_item):
    OfferedItemFactory(owner=other_user, book=dismissed_item.book)

    assert get_matches(api_client) == []


def test_repeated_dismissal_succeeds(api_client, other_user, dismissed_item):
    assert api_client.put(f"/matches/{other_user.id}/dismissal").status_code == 204


def test_deleting_the_dismissal_restores_the_match(api_client, other_user, dismissed_item):
    api_client.delete(f"/matches/{other_user.id}/dismissal")

    assert get_matched_user_ids(api_client) == [str(other_user.id)]


def test_dismissing_an_unmatched_user_returns_not_found(api_client, other_user):
    assert api_client.put(f"/matches/{other_user.id}/dismissal").status_code == 404
