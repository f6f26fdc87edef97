"""Finds Books by the words of their title and authors, in PostgreSQL's `tsquery` syntax."""

from collections.abc import Mapping, Sequence
from typing import NamedTuple

from django.db.models import Q

from shelfhop.catalog.models import BOOK_WORDS
from shelfhop.core.lookups import TemplateLookup
from shelfhop.core.text import CJK_CHARACTER

MAX_INDEXED_TOKEN_COUNT = 3
MIN_SELECTIVE_TOKEN_LENGTH = 4


class IndexedMatch(TemplateLookup):
    template = "{lhs} @@ {rhs}::tsquery"


class UnindexedMatch(TemplateLookup):
    """The function behind `@@`, which PostgreSQL never looks up in an index."""

    template = "TS_MATCH_VQ({lhs}, {rhs}::tsquery)"


class WordQuery(NamedTuple):
    """The index reads every book of a prefix such as "the", so it gets only the rarest tokens."""

    indexed_terms: str
    other_terms: str | None

    def build_condition(self) -> Q:
        condition = Q(IndexedMatch(BOOK_WORDS, self.indexed_terms))
        if self.other_terms is None:
            return condition
        return condition & Q(UnindexedMatch(BOOK_WORDS, self.other_terms))


def build_prefix_query(
    tokens: Sequence[str], corrections_by_token: Mapping[str, list[str]] | None = None
) -> WordQuery:
    """Each token must start a word, unless the book has one of that token's corrections."""
    corrections = corrections_by_token or {}
    return build_word_query(
        {
            token: " | ".join([quote_prefix(token), *map(quote_word, corrections.get(token, ()))])
            for token in tokens
        }
    )


def build_whole_word_query(tokens: Sequence[str]) -> WordQuery:
    return build_word_query({token: quote_word(token) for token in tokens})


def build_word_query(terms_by_token: dict[str, str]) -> WordQuery:
    candidates = list(filter(is_selective_token, terms_by_token)) or list(terms_by_token)
    longest_tokens = sorted(candidates, key=len, reverse=True)[:MAX_INDEXED_TOKEN_COUNT]
    # The index can skip through the books of a whole word, so each of these narrows it cheaply.
    indexed_tokens = [
        token for token in terms_by_token if token in longest_tokens or CJK_CHARACTER.match(token)
    ]
    other_tokens = [token for token in terms_by_token if token not in indexed_tokens]

    def join_terms(tokens: list[str]) -> str:
        return " & ".join(f"({terms_by_token[token]})" for token in tokens)

    return WordQuery(join_terms(indexed_tokens), join_terms(other_tokens) or None)


def is_selective_token(token: str) -> bool:
    return len(token) >= MIN_SELECTIVE_TOKEN_LENGTH or bool(CJK_CHARACTER.match(token))


def quote_prefix(token: str) -> str:
    """A CJK character is always a whole word."""
    return quote_word(token) if CJK_CHARACTER.match(token) else f"{quote_word(token)}:*"


def quote_word(word: str) -> str:
    """`word` is normalized, so it has no quote or backslash."""
    return f"'{word}'"
