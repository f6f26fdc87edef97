"""Finds Books by the words of their title and authors, in PostgreSQL's `tsquery` syntax."""

from collections.abc import Iterable, Mapping, Sequence
from typing import NamedTuple

from django.db.models import Q

from shelfhop.catalog.models import BOOK_WORDS
from shelfhop.catalog.word_sample import get_word_sample
from shelfhop.core.lookups import TemplateLookup
from shelfhop.core.text import CJK_CHARACTER

MAX_INDEXED_TOKEN_COUNT = 3


class IndexedMatch(TemplateLookup):
    template = "{lhs} @@ {rhs}::tsquery"


class UnindexedMatch(TemplateLookup):
    """The function behind `@@`, which PostgreSQL never looks up in an index."""

    template = "TS_MATCH_VQ({lhs}, {rhs}::tsquery)"


class WordQuery(NamedTuple):
    """The index reads every book of a prefix such as "the", so it gets only a few rare tokens."""

    indexed_terms: str
    other_terms: str | None

    def build_condition(self) -> Q:
        condition = Q(IndexedMatch(BOOK_WORDS, self.indexed_terms))
        if self.other_terms is None:
            return condition
        return condition & Q(UnindexedMatch(BOOK_WORDS, self.other_terms))


def build_prefix_query(
    tokens: Sequence[str],
    corrections_by_token: Mapping[str, list[str]] | None = None,
) -> WordQuery:
    """Each token must start a word, unless the book has one of that token's corrections."""
    corrections = corrections_by_token or {}
    terms_by_token = {
        token: " | ".join([quote_prefix(token), *map(quote_word, corrections.get(token, ()))])
        for token in tokens
    }
    sample = get_word_sample()
    rare_tokens = [
        token for token in tokens if not sample.is_common(token, corrections_by_token=corrections)
    ]
    longest_tokens = sorted(rare_tokens or tokens, key=len, reverse=True)[:MAX_INDEXED_TOKEN_COUNT]
    # The index can skip through the books of a whole word, so each of these narrows it cheaply.
    indexed_tokens = [
        token for token in tokens if token in longest_tokens or CJK_CHARACTER.match(token)
    ]
    return WordQuery(
        join_terms(terms_by_token[token] for token in indexed_tokens),
        join_terms(terms_by_token[token] for token in tokens if token not in indexed_tokens)
        or None,
    )


def build_whole_word_query(tokens: Sequence[str]) -> WordQuery:
    return WordQuery(join_terms(map(quote_word, tokens)), None)


def join_terms(terms: Iterable[str]) -> str:
    return " & ".join(f"({term})" for term in terms)


def quote_prefix(token: str) -> str:
    """A CJK character is always a whole word."""
    return quote_word(token) if CJK_CHARACTER.match(token) else f"{quote_word(token)}:*"


def quote_word(word: str) -> str:
    """`word` is normalized, so it has no quote or backslash."""
    return f"'{word}'"
