"""Conversions between CSV cells and values."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterable

from shelfhop.catalog.isbn import parse_isbn
from shelfhop.catalog.work_keys import NAME_SUFFIXES
from shelfhop.core.text import normalize_text

CONTROL_OR_SPACE_PATTERN = re.compile(r"[\s\x00-\x1f\x7f\u200b\ufeff]+")
INVALID_BYTE_PATTERN = re.compile(r"[\udc80-\udcff]")
# Goodreads wraps an ISBN as ="…" and LibraryThing as […].
ISBN_WRAPPER_PATTERN = re.compile(r"""[="'\[\]]""")
# A spreadsheet stores an ISBN-10 as a number and so drops its leading zeros.
TRUNCATED_ISBN10_PATTERN = re.compile(r"[0-9]{7,9}")
AUTHOR_SEPARATOR_PATTERN = re.compile(r"[;|]| & ")
# A spreadsheet runs a cell that starts with one of these as a formula. The apostrophe is in the
# list so that escaping is reversible.
ESCAPED_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "'")
LIST_DELIMITER = ";"


def clean_text(cell: str) -> str:
    text = unicodedata.normalize("NFC", replace_invalid_bytes(cell))
    return CONTROL_OR_SPACE_PATTERN.sub(" ", text).strip()


def replace_invalid_bytes(cell: str) -> str:
    return INVALID_BYTE_PATTERN.sub("\ufffd", cell)


def split_isbn_cell(cell: str) -> list[str]:
    values = re.split(r"[,;|]", ISBN_WRAPPER_PATTERN.sub("", cell))
    return [value.strip().removesuffix(".0") for value in values if value.strip()]


def find_isbn(values: list[str], *, may_lack_leading_zeros: bool) -> str | None:
    padded_values = [
        value.zfill(10)
        for value in values
        if may_lack_leading_zeros and TRUNCATED_ISBN10_PATTERN.fullmatch(value)
    ]
    return next(filter(None, map(parse_isbn, [*values, *padded_values])), None)


def split_names(cell: str, separator: str = ",") -> list[str]:
    """Split a list of people, keeping "Jr." and the like with the name before it."""
    names: list[str] = []
    for part in filter(None, map(clean_text, cell.split(separator))):
        if names and is_name_suffix(part):
            names[-1] += f", {part}"
        else:
            names.append(part)
    return names


def parse_sort_names(cell: str) -> list[str]:
    """Read people whose names may be written "Last, First", as in a library catalog."""
    return [reorder_name(name) for name in AUTHOR_SEPARATOR_PATTERN.split(cell) if name.strip(", ")]


def parse_free_form_names(cell: str) -> list[str]:
    """Read a typed list, in which a comma either separates people or inverts one name."""
    names = split_names(cell)
    is_inverted_name = len(names) == 2 and (
        any(" " not in name for name in names) or names[1].endswith(".")
    )
    if is_inverted_name or AUTHOR_SEPARATOR_PATTERN.search(cell):
        return parse_sort_names(cell)
    return names


def reorder_name(name: str) -> str:
    last_name, *other_parts = filter(None, map(str.strip, name.split(",")))
    given_names = [part for part in other_parts if not is_name_suffix(part)]
    suffixes = [part for part in other_parts if is_name_suffix(part)]
    return " ".join([*given_names, last_name, *suffixes])


def is_name_suffix(text: str) -> bool:
    return normalize_text(text).replace(" ", "") in NAME_SUFFIXES


def escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(ESCAPED_PREFIXES) else text


def unescape_formula(cell: str) -> str:
    return cell[1:] if cell.startswith("'") and cell[1:].startswith(ESCAPED_PREFIXES) else cell


def join_list(values: Iterable[str]) -> str:
    """Join values into one cell. A value that contains the delimiter is quoted."""
    output = io.StringIO()
    csv.writer(output, delimiter=LIST_DELIMITER, lineterminator="").writerow(values)
    return output.getvalue()


def split_list(cell: str) -> list[str]:
    values = next(csv.reader([cell], delimiter=LIST_DELIMITER, skipinitialspace=True), [])
    return [value for value in values if value]
