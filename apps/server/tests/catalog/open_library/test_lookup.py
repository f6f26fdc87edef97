import pytest

from shelfhop.catalog.open_library.client import API_URL
from shelfhop.catalog.provider import BookData
from tests.catalog.open_library.bodies import (
    EDITION_URL,
    ISBN,
    SEARCH_URL,
    build_search_body,
    build_work,
)


def test_edition_gives_title_and_language_of_translated_work(http_mock, api_client):
    http_mock.get(SEARCH_URL, json=build_search_body(build_work(language=["spa", "eng"])))

    book = api_client.get(f"/books/isbn/{ISBN}").json()

    assert (book["title"], book["language"]) == ("The Salt Road", "en")


def test_indexed_isbn_takes_one_request(http_mock, provider):
    work = build_work(subject=["Fantasy fiction"], cover_i=1, edition={"cover_i": 2})
    http_mock.get(SEARCH_URL, json=build_search_body(work))

    book_data = provider.lookup_isbn(ISBN)

    assert book_data == BookData(
        title="The Salt Road",
        authors=("Inés Varela",),
        isbn13=ISBN,
        language="en",
        genres=("fantasy", "fiction"),
        cover_id="2",
    )
    assert len(http_mock.calls) == 1


def test_unindexed_isbn_is_read_from_edition_work_and_author(http_mock, provider):
    http_mock.get(SEARCH_URL, json=build_search_body())
    edition = {
        "title": "La Route du sel",
        "works": [{"key": "/works/OL1W"}],
        "languages": [{"key": "/languages/fre"}],
        "covers": [-1, 7],
    }
    http_mock.get(EDITION_URL, json=edition)
    work = {"authors": [{"author": {"key": "/authors/OL1A"}}], "subjects": ["Poetry"]}
    http_mock.get(f"{API_URL}/works/OL1W.json", json=work)
    http_mock.get(f"{API_URL}/authors/OL1A.json", json={"name": "Inés Varela"})

    assert provider.lookup_isbn(ISBN) == BookData(
        title="La Route du sel",
        authors=("Inés Varela",),
        isbn13=ISBN,
        language="fr",
        genres=("poetry",),
        cover_id="7",
    )


def test_merged_work_is_followed(http_mock, provider):
    http_mock.get(SEARCH_URL, json=build_search_body())
    http_mock.get(EDITION_URL, json={"title": "Salt", "works": [{"key": "/works/OL1W"}]})
    http_mock.get(f"{API_URL}/works/OL1W.json", json={"location": "/works/OL2W"})
    http_mock.get(f"{API_URL}/works/OL2W.json", json={"subjects": ["Cooking"]})

    assert provider.lookup_isbn(ISBN).genres == ("cooking",)


def test_edition_with_only_a_title_is_found(http_mock, provider):
    http_mock.get(SEARCH_URL, json=build_search_body())
    http_mock.get(EDITION_URL, json={"title": "Salt"})

    assert provider.lookup_isbn(ISBN) == BookData(title="Salt", isbn13=ISBN)


def test_unknown_isbn_is_a_miss(http_mock, provider):
    http_mock.get(SEARCH_URL, json=build_search_body())
    http_mock.get(EDITION_URL, status=404, body="<html>Not found</html>")

    assert provider.lookup_isbn(ISBN) is None


def test_batch_maps_results_through_edition_isbns(http_mock, provider):
    work = build_work(edition={"isbn": ["3-540-49698-X"]})
    http_mock.get(SEARCH_URL, json=build_search_body(work))

    books = provider.lookup_isbns([ISBN, "9783540496984"])

    assert {isbn13: book.isbn13 for isbn13, book in books.items()} == {
        "9783540496984": "9783540496984"
    }


def test_batch_sends_25_isbns_a_request(http_mock, provider):
    http_mock.get(SEARCH_URL, json=build_search_body())

    provider.lookup_isbns([f"9780000000{index:03}" for index in range(60)])

    assert [call.request.params["q"].count("978") for call in http_mock.calls] == [25, 25, 10]


@pytest.mark.parametrize(
    ("text", "parameter", "value"),
    [
        ("Dune: Messiah (1969)", "q", "dune messiah 1969"),
        ("Love AND NOT War", "q", "love and not war"),
        ("It", "title", "it"),
        ("The", "title", "the"),
    ],
)
def test_search_sends_text_without_query_syntax(http_mock, provider, text, parameter, value):
    http_mock.get(SEARCH_URL, json=build_search_body())

    provider.search_books(text, language="es")

    params = http_mock.calls[0].request.params
    assert (params[parameter], params["lang"]) == (value, "es")


def test_search_drops_works_without_an_edition(http_mock, provider):
    body = build_search_body(build_work(editions={"docs": []}), build_work())
    http_mock.get(SEARCH_URL, json=body)

    books = provider.search_books("salt", language="en")

    assert [book.title for book in books] == ["The Salt Road"]
