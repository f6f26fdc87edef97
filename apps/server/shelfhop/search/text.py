"""Turns search text into conditions on `LibraryItem`."""

from dataclasses import dataclass
from typing import NamedTuple, Self
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Q, QuerySet

from shelfhop.catalog.isbn import parse_isbn
from shelfhop.catalog.models import BOOK_WORDS, Book
from shelfhop.core.text import CJK_CHARACTER, normalize_text
from shelfhop.search.spelling import find_corrections

MAX_TOKEN_COUNT = 12
MAX_SHORT_TITLE_LENGTH = 2
MIN_SELECTIVE_TOKEN_LENGTH = 4
MATCHES_NOTHING = Q(pk__in=[])
BOOK_IDS = Book.objects.alias(words=BOOK_WORDS).values_list("id", flat=True)


class TextFilter(NamedTuple):
    condition: Q
    # So few books match that their listings can be sorted over the whole radius at once.
    is_selective: bool


@dataclass(frozen=True, slots=True)
class SearchText:
    is_blank: bool
    isbn13: str | None
    normalized_text: str
    tokens: list[str]

    @classmethod
    def parse(cls, text: str) -> Self:
        normalized_text = normalize_text(text)
        return cls(
            is_blank=not text.strip(),
            isbn13=parse_isbn(text),
            normalized_text=normalized_text,
            tokens=list(dict.fromkeys(normalized_text.split()))[:MAX_TOKEN_COUNT],
        )

    @property
    def is_selective(self) -> bool:
        return bool(self.isbn13) or any(
            len(token) >= MIN_SELECTIVE_TOKEN_LENGTH or CJK_CHARACTER.match(token)
            for token in self.tokens
        )

    def build_filter(self, *, is_books_first: bool = False) -> Q:
        """Match word prefixes or an ISBN, without typo correction."""
        if self.is_blank:
            return Q()
        if self.isbn13:
            return Q(book__isbn13=self.isbn13)
        if not self.tokens:
            return MATCHES_NOTHING
        book_ids = BOOK_IDS.filter(*map(build_prefix_filter, self.tokens))
        return build_books_first_filter(book_ids) if is_books_first else Q(book__in=book_ids)

    def build_ordered_filters(self) -> list[TextFilter]:
        """Split `build_filter` so that a title such as "It" precedes every word that starts so."""
        if not 0 < len(self.normalized_text) <= MAX_SHORT_TITLE_LENGTH:
            text_filter = self.build_filter(is_books_first=self.is_selective)
            return [TextFilter(text_filter, self.is_selective)]
        is_exact_title = Q(book__normalized_title=self.normalized_text)
        other_books = BOOK_IDS.exclude(normalized_title=self.normalized_text).filter(
            *map(build_prefix_filter, self.tokens)
        )
        return [
            TextFilter(is_exact_title, is_selective=True),
            TextFilter(Q(book__in=other_books), self.is_selective),
        ]

    def build_corrected_filter(self) -> Q | None:
        """Return a filter that allows one typo in each word, or None if there can be no typo."""
        if self.isbn13 or not self.tokens or self.is_spelled_as_in_catalog():
            return None
        corrections_by_token = find_corrections(self.tokens)
        if not corrections_by_token:
            return None
        word_filters = {
            token: Q(words__overlap=words) for token, words in corrections_by_token.items()
        }
        conditions = [
            build_prefix_filter(token) | word_filters.get(token, Q()) for token in self.tokens
        ]
        return build_books_first_filter(BOOK_IDS.filter(*conditions))

    def is_spelled_as_in_catalog(self) -> bool:
        """A search for "dune" that finds no listing must not offer "June" instead."""
        return BOOK_IDS.filter(Q(words__contains=self.tokens)).exists()


def build_prefix_filter(token: str) -> Q:
    return Q(search_text__contains=f" {token}")


def build_books_first_filter(book_ids: QuerySet[Book, UUID]) -> Q:
    """Make PostgreSQL find the books first. It underestimates the listings of a dense area, and
    in a join would often check the book of each of them instead.
    """
    return Q(book__any=ArraySubquery(book_ids))
