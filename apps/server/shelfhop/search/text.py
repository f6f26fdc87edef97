"""Turns search text into filters on `LibraryItem`."""

from dataclasses import dataclass
from typing import NamedTuple, Self
from uuid import UUID

from django.db.models import OuterRef, Q, QuerySet, TextField
from django.db.models.functions import Coalesce

from shelfhop.catalog.isbn import parse_isbn
from shelfhop.catalog.models import Book
from shelfhop.catalog.word_sample import get_word_sample
from shelfhop.catalog.word_search import (
    WordQuery,
    build_prefix_query,
    build_whole_word_query,
)
from shelfhop.core.compiled.queries import prepare_query
from shelfhop.core.lookups import LikeAnyLookup, SubstringLookup
from shelfhop.core.text import normalize_text, split_tokens
from shelfhop.search.spelling import find_corrections

MAX_TOKEN_COUNT = 12
MAX_SHORT_TITLE_LENGTH = 2
# Up to this many books, reading each one's listings is faster than checking each nearby listing.
MAX_BOOK_COUNT = 1200

ITEM_SEARCH_TEXT = Coalesce(
    "search_text",
    Book.objects.filter(id=OuterRef("book")).values("search_text"),
    output_field=TextField(),
)


class TextFilter(NamedTuple):
    """Without values, it matches every item."""

    book_ids: list[UUID] | None = None
    # An item's text needs each of these. They are found faster than patterns.
    substrings: tuple[str, ...] = ()
    # For each token with corrections, the `LIKE` patterns of which an item's text needs one.
    word_patterns: tuple[list[str], ...] = ()
    excluded_book_ids: list[UUID] | None = None

    @property
    def matches_nothing(self) -> bool:
        return self.book_ids == []

    @property
    def reads_item_text(self) -> bool:
        return bool(self.substrings or self.word_patterns)

    def build_condition(self) -> Q:
        condition = Q(
            *(SubstringLookup(ITEM_SEARCH_TEXT, substring) for substring in self.substrings),
            *(LikeAnyLookup(ITEM_SEARCH_TEXT, patterns) for patterns in self.word_patterns),
        )
        if self.book_ids is not None:
            condition &= Q(book__any=self.book_ids)
        if self.excluded_book_ids is not None:
            condition &= ~Q(book__any=self.excluded_book_ids)
        return condition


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
            tokens=split_tokens(normalized_text)[:MAX_TOKEN_COUNT],
        )

    def find_filter(self) -> TextFilter:
        """Match word prefixes or an ISBN, without typo correction."""
        if self.isbn13:
            return TextFilter(select_books_by_isbn(isbn13=self.isbn13).fetch_rows())
        if not self.tokens:
            return TextFilter() if self.is_blank else TextFilter(book_ids=[])
        return find_word_filter(self.tokens, corrections_by_token={})

    def find_ordered_filters(self) -> list[TextFilter]:
        """Split `find_filter` so that a title such as "It" precedes every word that starts so."""
        if not 0 < len(self.normalized_text) <= MAX_SHORT_TITLE_LENGTH:
            return [self.find_filter()]
        book_ids = select_books_by_title(normalized_title=self.normalized_text).fetch_rows()
        return [TextFilter(book_ids), self.find_filter()._replace(excluded_book_ids=book_ids)]

    def may_have_typo(self, literal_filters: list[TextFilter]) -> bool:
        """False if a book has these very words: "dune" without a listing must not offer "June"."""
        if self.isbn13 or not self.tokens:
            return False
        if all(text_filter.matches_nothing for text_filter in literal_filters):
            return True
        return not find_book_ids(build_whole_word_query(self.tokens))

    def find_corrected_filter(self) -> TextFilter | None:
        """Allow one typo in each word. Return None if no word has a correction."""
        if corrections_by_token := find_corrections(self.tokens):
            return find_word_filter(self.tokens, corrections_by_token=corrections_by_token)
        return None


def find_word_filter(
    tokens: list[str], *, corrections_by_token: dict[str, list[str]]
) -> TextFilter:
    """Name the matching books if they are few, and otherwise match the text of each item."""
    if not get_word_sample().is_common(*tokens, corrections_by_token=corrections_by_token):
        book_ids = find_book_ids(build_prefix_query(tokens, corrections_by_token))
        if len(book_ids) <= MAX_BOOK_COUNT:
            return TextFilter(book_ids)
    # Normalized text has no `%`, `_` or backslash.
    word_patterns = (
        [f"% {token}%", *(f"% {word} %" for word in corrections)]
        for token, corrections in corrections_by_token.items()
    )
    substrings = (f" {token}" for token in tokens if token not in corrections_by_token)
    return TextFilter(substrings=tuple(substrings), word_patterns=tuple(word_patterns))


def find_book_ids(word_query: WordQuery) -> list[UUID]:
    # With a small limit, PostgreSQL would scan the table in the hope of an early match.
    return select_books_by_words(word_query=word_query).fetch_rows(limit=MAX_BOOK_COUNT + 1)


@prepare_query
def select_books_by_words(*, word_query: WordQuery) -> QuerySet[Book, UUID]:
    return Book.objects.filter(word_query.build_condition()).values_list("id", flat=True)


@prepare_query
def select_books_by_isbn(*, isbn13: str) -> QuerySet[Book, UUID]:
    return Book.objects.filter(isbn13=isbn13).values_list("id", flat=True)


@prepare_query
def select_books_by_title(*, normalized_title: str) -> QuerySet[Book, UUID]:
    return Book.objects.filter(normalized_title=normalized_title).values_list("id", flat=True)
