"""Typo correction: the catalog's words within one edit of a token."""

from functools import cache

from shelfhop.catalog.models import SearchWord
from shelfhop.core.text import normalize_text

MAX_CORRECTED_TOKEN_COUNT = 6
MAX_CORRECTED_TOKEN_LENGTH = 20
MIN_LENGTH_OF_SINGLE_TOKEN = 4
MIN_LENGTH_AMONG_TOKENS = 3
UNICODE_BLOCK_SIZE = 128


def find_corrections(tokens: list[str]) -> dict[str, set[str]]:
    """Map each token that has corrections to them."""
    # On its own, a short token is one edit away from too many unrelated words.
    min_length = MIN_LENGTH_OF_SINGLE_TOKEN if len(tokens) == 1 else MIN_LENGTH_AMONG_TOKENS
    correctable_tokens = [
        token
        for token in tokens
        if token.isalpha() and min_length <= len(token) <= MAX_CORRECTED_TOKEN_LENGTH
    ]
    variants_by_token = {
        token: generate_variants(token) for token in correctable_tokens[:MAX_CORRECTED_TOKEN_COUNT]
    }
    all_variants = set().union(*variants_by_token.values())
    words = set(SearchWord.objects.filter(text__in=all_variants).values_list("text", flat=True))
    return {
        token: corrections
        for token, variants in variants_by_token.items()
        if (corrections := variants & words)
    }


def generate_variants(token: str) -> set[str]:
    """Return every deletion, transposition, substitution and insertion of one letter."""
    alphabet = list_block_letters(ord(token[0]) // UNICODE_BLOCK_SIZE)
    variants = set()
    for index in range(len(token) + 1):
        head, tail = token[:index], token[index:]
        variants.add(head + tail[1:])
        variants.add(head + tail[1:2] + tail[:1] + tail[2:])
        variants.update(head + letter + tail[1:] for letter in alphabet)
        variants.update(head + letter + tail for letter in alphabet)
    return variants - {token}


@cache
def list_block_letters(block_index: int) -> list[str]:
    """Return the normalized letters of one aligned Unicode block, which holds a whole alphabet."""
    first_code_point = block_index * UNICODE_BLOCK_SIZE
    characters = map(chr, range(first_code_point, first_code_point + UNICODE_BLOCK_SIZE))
    return [
        character
        for character in characters
        if character.isalpha() and normalize_text(character) == character
    ]
