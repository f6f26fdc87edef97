"""Tells common words from rare ones. That chooses how a search runs, and never what it finds."""

import time
from bisect import bisect_left, bisect_right
from collections.abc import Iterable, Mapping
from functools import lru_cache

from shelfhop.catalog.models import Book

SAMPLE_SIZE = 4000
SAMPLE_LIFETIME_SECONDS = 3600
# 0.4% of a full sample.
MIN_COMMON_COUNT = 16
LAST_CHARACTER = "\U0010ffff"


class WordSample:
    def __init__(self, texts: Iterable[str]) -> None:
        entries = sorted((word, index) for index, text in enumerate(texts) for word in text.split())
        self.words = [word for word, _ in entries]
        self.text_indexes = [index for _, index in entries]

    def is_common(
        self, *tokens: str, corrections_by_token: Mapping[str, list[str]] | None = None
    ) -> bool:
        """Whether many texts have, for each token, a word that it starts or that corrects it."""
        corrections = corrections_by_token or {}
        text_indexes = (
            self.find_text_indexes(token, token + LAST_CHARACTER).union(
                *(self.find_text_indexes(word, word) for word in corrections.get(token, ()))
            )
            for token in tokens
        )
        return len(set.intersection(*text_indexes)) >= MIN_COMMON_COUNT

    def find_text_indexes(self, first_word: str, last_word: str) -> set[int]:
        start, stop = bisect_left(self.words, first_word), bisect_right(self.words, last_word)
        return set(self.text_indexes[start:stop])


def get_word_sample() -> WordSample:
    return load_word_sample(period_index=int(time.monotonic() // SAMPLE_LIFETIME_SECONDS))


@lru_cache(maxsize=1)
def load_word_sample(*, period_index: int) -> WordSample:
    """`period_index` only expires the cache. Ids are hashes, so the first books are a sample."""
    books = Book.objects.order_by("id")[:SAMPLE_SIZE]
    return WordSample(books.values_list("search_text", flat=True))
