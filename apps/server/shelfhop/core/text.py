"""One normalization for stored text and for queries."""

import re
import unicodedata

# A word of a PostgreSQL `tsvector` holds at most 2,046 bytes.
MAX_SEARCH_WORD_LENGTH = 200

COMBINING_ACCENTS = re.compile("[\u0300-\u036f]")
APOSTROPHES = re.compile("['\u2018\u2019\u02bc`]")
CJK_CHARACTER = re.compile(
    "([\u3040-\u30ff\u3400-\u4dbf\u4e00-\u9fff\uac00-\ud7af\uf900-\ufaff\U00020000-\U0002ffff])"
)
NON_ALPHANUMERIC = re.compile(r"[\W_]")
# Letters that have no Unicode decomposition.
LETTER_FOLDING = str.maketrans(
    {
        "ł": "l",
        "ø": "o",
        "đ": "d",
        "ð": "d",
        "ħ": "h",
        "\u0131": "i",
        "æ": "ae",
        "œ": "oe",
        "þ": "th",
    }
)


def replace_separator(match: re.Match[str]) -> str:
    # Vowel signs of scripts such as Devanagari are marks, which `\w` does not match.
    is_mark = unicodedata.category(match[0]).startswith("M")
    return match[0] if is_mark else " "


def normalize_text(text: str) -> str:
    """Fold case and accents, drop apostrophes, and separate words by single spaces.

    Each CJK character is a word, since those scripts do not mark word boundaries.
    """
    folded = COMBINING_ACCENTS.sub("", unicodedata.normalize("NFKD", text).casefold())
    composed = unicodedata.normalize("NFC", folded.translate(LETTER_FOLDING))
    words = NON_ALPHANUMERIC.sub(replace_separator, APOSTROPHES.sub("", composed))
    return " ".join(CJK_CHARACTER.sub(r" \1 ", words).split())


def split_tokens(normalized_text: str) -> list[str]:
    """Return the distinct words of a query, cut as the word index cuts them."""
    return list(dict.fromkeys(word[:MAX_SEARCH_WORD_LENGTH] for word in normalized_text.split()))


def build_search_text(*parts: str) -> str:
    """Return text in which `" " + token` finds a word prefix.

    A word with an apostrophe is stored joined and split, so "L'Écume" is found by "ecume".
    """
    text = " ".join(parts)
    split_words = [APOSTROPHES.sub(" ", word) for word in text.split() if APOSTROPHES.search(word)]
    return f" {normalize_text(' '.join([text, *split_words]))} "
