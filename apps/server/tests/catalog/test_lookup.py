import pytest

from shelfhop.catalog.models import Book
from shelfhop.catalog.provider import CatalogProviderError
from shelfhop.catalog.result_cache import MISS_LIFETIME
from shelfhop.core.redis import build_redis_key, get_redis
from tests.catalog.factories import BookFactory

JANE_EYRE_PATH = "/books/isbn/9780141441146"
UNKNOWN_ISBN = "9791099999993"


def test_lookup_returns_the_provider_record(api_client):
    book = api_client.get(JANE_EYRE_PATH).json()

    assert (book["title"], book["authors"]) == ("Jane Eyre", ["Charlotte Brontë"])
    assert (book["language"], book["genres"]) == ("en", ["classics"])


def test_lookup_converts_an_isbn10(api_client):
    response = api_client.get("/books/isbn/3-540-49698-x")

    assert response.json()["isbn13"] == "9783540496984"


@pytest.mark.parametrize("isbn", ["9791038704023", "6610000352289"])
def test_invalid_isbn_is_refused_without_a_provider_call(api_client, catalog_provider, isbn):
    response = api_client.get(f"/books/isbn/{isbn}")

    assert response.json()["fields"] == {"isbn": ["Invalid ISBN"]}
    catalog_provider.lookup_isbn.assert_not_called()


def test_hit_is_cached(api_client, other_client, catalog_provider):
    first_response = api_client.get(JANE_EYRE_PATH)
    second_response = other_client.get(JANE_EYRE_PATH)

    assert second_response.json() == first_response.json()
    catalog_provider.lookup_isbn.assert_called_once()


def test_miss_is_cached_briefly(api_client, catalog_provider):
    responses = [api_client.get(f"/books/isbn/{UNKNOWN_ISBN}") for _ in range(2)]

    assert [response.status_code for response in responses] == [404, 404]
    catalog_provider.lookup_isbn.assert_called_once()
    lifetime_seconds = get_redis().ttl(build_redis_key("catalog", f"isbn:{UNKNOWN_ISBN}"))
    assert 0 < lifetime_seconds <= MISS_LIFETIME.total_seconds()


def test_outage_is_not_cached(api_client, catalog_provider):
    catalog_provider.lookup_isbn.side_effect = CatalogProviderError
    failed_response = api_client.get(JANE_EYRE_PATH)
    catalog_provider.lookup_isbn.side_effect = None

    assert failed_response.json()["code"] == "catalog_unavailable"
    assert api_client.get(JANE_EYRE_PATH).status_code == 200


def test_lookup_ignores_books_that_users_typed(api_client):
    BookFactory(source=Book.Source.USER, isbn13=UNKNOWN_ISBN)

    assert api_client.get(f"/books/isbn/{UNKNOWN_ISBN}").status_code == 404


def test_lookup_works_while_redis_is_down(api_client, redis_down):
    assert api_client.get(JANE_EYRE_PATH).status_code == 200


def test_provider_calls_are_rate_limited(api_client, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "catalog_lookup": "1/hour"}
    api_client.get(JANE_EYRE_PATH)

    assert api_client.get(f"/books/isbn/{UNKNOWN_ISBN}").status_code == 429
