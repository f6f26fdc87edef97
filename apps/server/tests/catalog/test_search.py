import pytest

from shelfhop.catalog.models import Book
from shelfhop.catalog.provider import CatalogProviderError
from shelfhop.catalog.services import SUFFICIENT_RESULT_COUNT
from tests.catalog.factories import BookFactory


def search_titles(api_client, text):
    return [book["title"] for book in api_client.get("/books", {"text": text}).json()["results"]]


def test_stored_records_come_before_the_provider_records(api_client):
    BookFactory(title="Children of Dune", authors=["Frank Herbert"])

    assert search_titles(api_client, "herbert") == ["Children of Dune", "Dune", "Dune Messiah"]


def test_sufficient_stored_records_need_no_provider_call(api_client, catalog_provider):
    BookFactory.create_batch(SUFFICIENT_RESULT_COUNT, authors=["Jane Austen"])

    assert len(search_titles(api_client, "austen")) == SUFFICIENT_RESULT_COUNT
    catalog_provider.search_books.assert_not_called()


def test_repeated_search_calls_the_provider_once(api_client, catalog_provider):
    assert search_titles(api_client, "Borges") == ["Ficciones", "El Aleph"]
    assert sorted(search_titles(api_client, "borges")) == ["El Aleph", "Ficciones"]
    catalog_provider.search_books.assert_called_once()


def test_equal_title_ranks_first(api_client):
    BookFactory(title="Wet")
    BookFactory(title="We", language="ru")

    assert search_titles(api_client, "we")[0] == "We"


def test_editions_of_one_work_and_language_are_listed_once(api_client):
    book = BookFactory(title="Sanditon")
    BookFactory(title="Sanditon", work=book.work)

    assert search_titles(api_client, "sanditon") == ["Sanditon"]


def test_books_that_users_typed_are_not_results(api_client):
    BookFactory(title="My private diary", source=Book.Source.USER)

    assert search_titles(api_client, "private diary") == []


def test_outage_returns_the_stored_records(api_client, catalog_provider):
    BookFactory(title="Sanditon")
    catalog_provider.search_books.side_effect = CatalogProviderError

    assert search_titles(api_client, "sanditon") == ["Sanditon"]


def test_outage_without_stored_records_is_an_error(api_client, catalog_provider):
    catalog_provider.search_books.side_effect = CatalogProviderError

    assert api_client.get("/books", {"text": "sanditon"}).status_code == 503


@pytest.mark.parametrize("text", ["%", "_", "\\"])
def test_wildcard_characters_match_nothing(api_client, text):
    BookFactory()

    assert search_titles(api_client, text) == []


@pytest.mark.parametrize("text", ["", "a\x00", "a" * 5000], ids=["empty", "NUL", "too long"])
def test_unusable_text_is_refused(api_client, text):
    assert "text" in api_client.get("/books", {"text": text}).json()["fields"]
