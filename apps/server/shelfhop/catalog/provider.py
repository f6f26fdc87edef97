from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string


@dataclass(frozen=True, kw_only=True)
class BookData:
    """The description of one edition, from the provider, a form or an imported row."""

    title: str
    authors: tuple[str, ...] = ()
    isbn13: str | None = None
    # An ISO 639-1 code, or "" when the language is unknown.
    language: str = ""
    genres: tuple[str, ...] = ()
    # The provider's argument for `download_cover`, or "" when it has no cover.
    cover_id: str = ""


class CatalogProviderError(Exception):
    """The provider gave no usable answer. Unlike a miss, this result is never cached."""


class CatalogProvider(Protocol):
    """An external book catalog. Every method raises `CatalogProviderError` on an outage."""

    def lookup_isbn(self, isbn13: str) -> BookData | None: ...

    def lookup_isbns(self, isbn13s: Sequence[str]) -> dict[str, BookData]:
        """Return the records by ISBN-13. An ISBN can be absent although the provider knows it."""

    def search_books(self, text: str, *, language: str) -> list[BookData]:
        """Search by title and author, preferring editions in the ISO 639-1 `language`."""

    def download_cover(self, cover_id: str) -> bytes | None: ...


def get_catalog_provider() -> CatalogProvider:
    provider: CatalogProvider = import_string(settings.CATALOG_PROVIDER)()
    return provider
