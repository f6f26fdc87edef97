"""Turns search text into conditions on `LibraryItem`."""

from dataclasses import dataclass
from functools import reduce
from operator import or_
from typing import NamedTuple, Self

from django.db.models import Q

from shelfhop.catalog.isbn import parse_isbn
from shelfhop.catalog.models import Book
from shelfhop.core.text import CJK_CHARACTER, normalize_text
from shelfhop.search.spelling import find_corrections

MAX_TOKEN_COUNT = 12
MAX_SHORT_TITLE_LENGTH = 2
MIN_SELECTIVE_TOKEN_LENGTH = 4
MATCHES_NOTHING = Q(pk__in=[])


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

    def build_filter(self) -> Q:
        if self.is_blank:
            return Q()
        if self.isbn13:
            return Q(book__isbn13=self.isbn13)
        if not self.tokens:
            return MATCHES_NOTHING
        return Q(*(build_prefix_filter(token) for token in self.tokens))

    def build_ordered_filters(self) -> list[TextFilter]:
        """Split `build_filter` so that a title such as "It" precedes every word that starts so."""
        if not 0 < len(self.normalized_text) <= MAX_SHORT_TITLE_LENGTH:
            return [TextFilter(self.build_filter(), self.is_selective)]
        is_exact_title = Q(book__normalized_title=self.normalized_text)
        return [
            TextFilter(is_exact_title, is_selective=True),
            TextFilter(self.build_filter() & ~is_exact_title, self.is_selective),
        ]

    def build_corrected_filter(self) -> Q | None:
        """Return a filter that allows one typo in each word, or None if there can be no typo."""
        if self.isbn13 or not self.tokens or self.is_spelled_as_in_catalog():
            return None
        corrections_by_token = find_corrections(self.tokens)
        if not corrections_by_token:
            return None
        return Q(
            *(
                reduce(
                    or_,
                    map(build_word_filter, sorted(corrections_by_token.get(token, ()))),
                    build_prefix_filter(token),
                )
                for token in self.tokens
            )
        )

    def is_spelled_as_in_catalog(self) -> bool:
        """A search for "dune" that finds no listing must not offer "June" instead."""
        conditions = [Q(search_text__contains=f" {token} ") for token in self.tokens]
        return Book.objects.filter(*conditions).exists()


def build_prefix_filter(token: str) -> Q:
    return Q(book__search_text__contains=f" {token}")


def build_word_filter(word: str) -> Q:
    return Q(book__search_text__contains=f" {word} ")
