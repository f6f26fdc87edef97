"""A catalog provider with fixed records, so that development and tests need no network."""

import csv
from collections.abc import Sequence
from functools import cache
from pathlib import Path

from shelfhop.catalog.provider import BookData
from shelfhop.core.text import build_search_text, normalize_text

RECORDS_PATH = Path(__file__).with_name("catalog_books.csv")
SEARCH_RESULT_LIMIT = 10


@cache
def load_catalog_records() -> dict[str, BookData]:
    with RECORDS_PATH.open(encoding="utf-8", newline="") as records_file:
        return {
            row["isbn13"]: BookData(
                title=row["title"],
                authors=tuple(row["authors"].split("; ")),
                isbn13=row["isbn13"],
                language=row["language"],
                genres=tuple(row["genres"].split()),
            )
            for row in csv.DictReader(records_file)
        }


class FixedCatalogProvider:
    def lookup_isbn(self, isbn13: str) -> BookData | None:
        return load_catalog_records().get(isbn13)

    def lookup_isbns(self, isbn13s: Sequence[str]) -> dict[str, BookData]:
        records = load_catalog_records()
        return {isbn13: records[isbn13] for isbn13 in isbn13s if isbn13 in records}

    def search_books(self, text: str, *, language: str) -> list[BookData]:
        prefixes = [f" {word}" for word in normalize_text(text).split()]
        records = [
            record
            for record in load_catalog_records().values()
            if all(
                prefix in build_search_text(record.title, *record.authors) for prefix in prefixes
            )
        ]
        records.sort(key=lambda record: record.language != language)
        return records[:SEARCH_RESULT_LIMIT]

    def download_cover(self, cover_id: str) -> bytes | None:
        return None
