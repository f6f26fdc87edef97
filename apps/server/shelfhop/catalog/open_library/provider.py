import re
from collections.abc import Iterable, Sequence
from dataclasses import replace
from typing import Any

from shelfhop.catalog.isbn import parse_isbn
from shelfhop.catalog.open_library.client import OpenLibraryClient
from shelfhop.catalog.open_library.genres import map_genres
from shelfhop.catalog.open_library.languages import map_language
from shelfhop.catalog.open_library.serializers import (
    AuthorSerializer,
    EditionSerializer,
    SearchResponseSerializer,
    WorkSerializer,
)
from shelfhop.catalog.provider import BookData, CatalogProviderError

Record = dict[str, Any]

SEARCH_FIELDS = (
    "key,title,author_name,cover_i,subject,"
    "editions,editions.key,editions.title,editions.language,editions.cover_i,editions.isbn"
)
SEARCH_RESULT_COUNT = 10
ISBN_BATCH_SIZE = 25
# Later names are mostly translators and illustrators.
MAX_AUTHOR_COUNT = 3
MIN_QUERY_LENGTH = 3
LUCENE_SYNTAX_PATTERN = re.compile(r'[+\-&|!(){}\[\]^"~*?:\\/]')


class OpenLibraryProvider:
    def lookup_isbn(self, isbn13: str) -> BookData | None:
        client = OpenLibraryClient()
        editions = search_editions(client, {"isbn": isbn13, "limit": "3"})
        if editions:
            book_data, _ = editions[0]
            return replace(book_data, isbn13=isbn13)
        # The search index lags behind the database that this route reads.
        return fetch_edition(client, isbn13)

    def lookup_isbns(self, isbn13s: Sequence[str]) -> dict[str, BookData]:
        books_by_isbn: dict[str, BookData] = {}
        for start in range(0, len(isbn13s), ISBN_BATCH_SIZE):
            batch = isbn13s[start : start + ISBN_BATCH_SIZE]
            # One ISBN can belong to several works, so there can be more results than ISBNs.
            params = {"q": f"isbn:({' OR '.join(batch)})", "limit": str(2 * len(batch))}
            for book_data, edition_isbns in search_editions(OpenLibraryClient(), params):
                for isbn13 in set(edition_isbns).intersection(batch):
                    books_by_isbn.setdefault(isbn13, replace(book_data, isbn13=isbn13))
        return books_by_isbn

    def search_books(self, text: str, *, language: str) -> list[BookData]:
        # Lowercase, because AND, OR and NOT are operators.
        query = " ".join(LUCENE_SYNTAX_PATTERN.sub(" ", text).lower().split())
        if not query:
            return []
        # `q` refuses short text and "the"; `title` has no such rule.
        query_parameter = "title" if len(query) < MIN_QUERY_LENGTH or query == "the" else "q"
        params = {query_parameter: query, "limit": str(SEARCH_RESULT_COUNT)}
        if language:
            params["lang"] = language
        return [book_data for book_data, _ in search_editions(OpenLibraryClient(), params)]

    def download_cover(self, cover_id: str) -> bytes | None:
        return OpenLibraryClient().fetch_cover(cover_id)


def search_editions(
    client: OpenLibraryClient, params: dict[str, str]
) -> list[tuple[BookData, list[str]]]:
    """Return the best edition of each matching work, with all of that edition's ISBN-13s."""
    response = client.fetch_record(
        "/search.json", SearchResponseSerializer, {**params, "fields": SEARCH_FIELDS}
    )
    if response is None:
        raise CatalogProviderError("GET /search.json returned status 404.")

    results = []
    for work in response["docs"]:
        for edition in work["editions"]["docs"][:1]:
            isbn13s = [isbn13 for isbn13 in map(parse_isbn, edition["isbn"]) if isbn13]
            # The work's title and languages can be those of another translation.
            book_data = BookData(
                title=edition["title"] or work["title"],
                authors=select_authors(work["author_name"]),
                isbn13=isbn13s[0] if isbn13s else None,
                language=map_language(edition["language"]),
                genres=map_genres(work["subject"]),
                cover_id=select_cover_id([edition["cover_i"], work["cover_i"]]),
            )
            if book_data.title:
                results.append((book_data, isbn13s))
    return results


def fetch_edition(client: OpenLibraryClient, isbn13: str) -> BookData | None:
    edition = client.fetch_record(f"/isbn/{isbn13}.json", EditionSerializer)
    if edition is None:
        return None
    work = fetch_work(client, edition["works"][0]["key"]) if edition["works"] else {}
    title = edition["title"] or work.get("title")
    if not title:
        return None

    work_authors = [role["author"] for role in work.get("authors", []) if "author" in role]
    authors = [
        client.fetch_record(f"{reference['key']}.json", AuthorSerializer)
        for reference in (work_authors or edition["authors"])[:MAX_AUTHOR_COUNT]
    ]
    return BookData(
        title=title,
        authors=select_authors(author["name"] for author in authors if author),
        isbn13=isbn13,
        language=map_language(
            reference["key"].removeprefix("/languages/") for reference in edition["languages"]
        ),
        genres=map_genres([*work.get("subjects", []), *edition["subjects"]]),
        cover_id=select_cover_id([*edition["covers"], *work.get("covers", [])]),
    )


def fetch_work(client: OpenLibraryClient, key: str) -> Record:
    work = client.fetch_record(f"{key}.json", WorkSerializer)
    if work and work["location"]:
        work = client.fetch_record(f"{work['location']}.json", WorkSerializer)
    return work or {}


def select_authors(names: Iterable[str]) -> tuple[str, ...]:
    return tuple(dict.fromkeys(filter(None, names)))[:MAX_AUTHOR_COUNT]


def select_cover_id(cover_ids: Iterable[int | None]) -> str:
    """Return the first real id. A removed cover stays in the list as -1."""
    return next((str(cover_id) for cover_id in cover_ids if cover_id and cover_id > 0), "")
