"""Typo correction: the catalog's words within one edit of a token."""

from django.db.models import QuerySet
from rapidfuzz.distance import OSA

from shelfhop.catalog.models import SearchWord
from shelfhop.catalog.words import build_edit_keys
from shelfhop.core.compiled.queries import prepare_query

MAX_CORRECTED_TOKEN_COUNT = 6
MAX_CORRECTED_TOKEN_LENGTH = 20
MIN_LENGTH_OF_SINGLE_TOKEN = 4
MIN_LENGTH_AMONG_TOKENS = 3


def find_corrections(tokens: list[str]) -> dict[str, list[str]]:
    """Map each token to the words one deletion, insertion, substitution or transposition away."""
    # On its own, a short token is one edit away from too many unrelated words.
    min_length = MIN_LENGTH_OF_SINGLE_TOKEN if len(tokens) == 1 else MIN_LENGTH_AMONG_TOKENS
    correctable_tokens = [
        token
        for token in tokens
        if token.isalpha() and min_length <= len(token) <= MAX_CORRECTED_TOKEN_LENGTH
    ][:MAX_CORRECTED_TOKEN_COUNT]
    if not correctable_tokens:
        return {}

    edit_keys = [key for token in correctable_tokens for key in build_edit_keys(token)]
    words = [word for word in select_words(edit_keys=edit_keys).fetch_rows() if word.isalpha()]
    return {
        token: corrections
        for token in correctable_tokens
        if (corrections := [word for word in words if OSA.distance(token, word) == 1])
    }


@prepare_query
def select_words(*, edit_keys: list[str]) -> QuerySet[SearchWord, str]:
    return SearchWord.objects.filter(edit_keys__overlap=edit_keys).values_list("text", flat=True)
