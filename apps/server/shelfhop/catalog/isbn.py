import re
import unicodedata

from stdnum import isbn

SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015\u2212]")
LABEL_PATTERN = re.compile(r"^\s*ISBN(?:-?1[03](?=[:\s]))?:?")
# A barcode can end in a 2- or 5-digit price add-on. The 979-0 prefix belongs to printed music.
ISBN_PATTERN = re.compile(
    r"(?P<isbn10>[0-9]{9}[0-9X])|(?P<isbn13>(?:978[0-9]|979[1-9])[0-9]{9})(?:[0-9]{2}|[0-9]{5})?"
)


def parse_isbn(text: str) -> str | None:
    """Return the ISBN-13 for an ISBN-10 or ISBN-13 in `text`, or None when it is invalid."""
    unlabeled_text = LABEL_PATTERN.sub("", unicodedata.normalize("NFKC", text).upper())
    match = ISBN_PATTERN.fullmatch(SEPARATOR_PATTERN.sub("", unlabeled_text))
    if match is None:
        return None
    number = match["isbn10"] or match["isbn13"]
    return str(isbn.to_isbn13(number)) if isbn.is_valid(number) else None
