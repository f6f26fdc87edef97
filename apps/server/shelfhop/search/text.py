"""Turns search text into filters on `LibraryItem`."""

from dataclasses import dataclass
from typing import NamedTuple, Self
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Q, QuerySet

from shelfhop.catalog.isbn import parse_isbn
from shelfhop.catalog.models import BOOK_WORDS, Book
from shelfhop.core.compiled.queries import compile_query
from shelfhop.core.text import CJK_CHARACTER, normalize_text
from shelfhop.search.spelling import find_corrections

MAX_TOKEN_COUNT = 12
MAX_SHORT_TITLE_LENGTH = 2
MIN_SELECTIVE_TOKEN_LENGTH = 4
BOOK_IDS = Book.objects.alias(words=BOOK_WORDS).values_list("id", flat=True)


class WordFilter(NamedTuple):
    """A book needs a word that starts with the token, or one of its corrections."""

    # The token after a space, as in `Book.search_text`.
    prefix: str
    corrections: list[str] | None = None

    def build_condition(self) -> Q:
        has_prefix = Q(search_text__contains=self.prefix)
        if self.corrections is None:
            return has_prefix
        return has_prefix | Q(words__overlap=self.corrections)


class TextFilter(NamedTuple):
    """Without values, it matches every item."""

    words: tuple[WordFilter, ...] = ()
    isbn13: str | None = None
    title: str | None = None
    excluded_title: str | None = None
    matches_nothing: bool = False
    # So few books match that their listings can be sorted over the whole radius at once.
    is_selective: bool = False

    def build_condition(self) -> Q:
        if self.matches_nothing:
            return Q(pk__in=[])
        if self.isbn13 is not None:
            return Q(book__isbn13=self.isbn13)
        if self.title is not None:
            return Q(book__normalized_title=self.title)
        if not self.words:
            return Q()

        book_ids = BOOK_IDS.filter(*(word.build_condition() for word in self.words))
        if self.excluded_title is not None:
            book_ids = book_ids.exclude(normalized_title=self.excluded_title)
        # An array makes PostgreSQL find the books first. It underestimates the listings of a dense
        # area, and in a join would often check the book of each of them instead.
        return Q(book__any=ArraySubquery(book_ids)) if self.is_selective else Q(book__in=book_ids)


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

    def build_filter(self) -> TextFilter:
        """Match word prefixes or an ISBN, without typo correction."""
        if self.isbn13:
            return TextFilter(isbn13=self.isbn13, is_selective=True)
        if not self.tokens:
            return TextFilter() if self.is_blank else TextFilter(matches_nothing=True)
        return TextFilter(
            words=tuple(WordFilter(f" {token}") for token in self.tokens),
            is_selective=any(map(is_selective_token, self.tokens)),
        )

    def build_ordered_filters(self) -> list[TextFilter]:
        """Split `build_filter` so that a title such as "It" precedes every word that starts so."""
        if not 0 < len(self.normalized_text) <= MAX_SHORT_TITLE_LENGTH:
            return [self.build_filter()]
        return [
            TextFilter(title=self.normalized_text, is_selective=True),
            self.build_filter()._replace(excluded_title=self.normalized_text),
        ]

    def build_corrected_filter(self) -> TextFilter | None:
        """Return a filter that allows one typo in each word, or None if there can be no typo."""
        # A search for "dune" that finds no listing must not offer "June" instead.
        if self.isbn13 or not self.tokens or select_exact_books(words=self.tokens).fetch_first():
            return None
        corrections_by_token = find_corrections(self.tokens)
        if not corrections_by_token:
            return None
        words = (
            WordFilter(f" {token}", corrections_by_token.get(token, [])) for token in self.tokens
        )
        return TextFilter(words=tuple(words), is_selective=True)


def is_selective_token(token: str) -> bool:
    return len(token) >= MIN_SELECTIVE_TOKEN_LENGTH or bool(CJK_CHARACTER.match(token))


@compile_query
def select_exact_books(*, words: list[str]) -> QuerySet[Book, UUID]:
    return BOOK_IDS.filter(Q(words__contains=words))
