"""Reads an uploaded file as a table, whatever its delimiter and wherever its header is."""

import csv
import io
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice, product

from shelfhop.core.text import normalize_text
from shelfhop.transfers.columns import ISBN_COLUMNS, KNOWN_COLUMNS, TITLE_COLUMNS
from shelfhop.transfers.errors import UnreadableFileError

MAX_ROW_COUNT = 20_000
DELIMITERS = (",", ";", "\t", "|")
MAX_HEADER_LINE_NUMBER = 30
MAX_HEADER_LENGTH = 10_000
# With fewer columns, a title that contains delimiters could pass for a whole row.
MIN_WRAPPED_COLUMN_COUNT = 10


@dataclass(frozen=True)
class Header:
    line_number: int
    delimiter: str
    column_names: list[str]

    @property
    def known_column_count(self) -> int:
        return len(KNOWN_COLUMNS.intersection(self.column_names))


@dataclass(frozen=True)
class TableRow:
    # As a spreadsheet numbers it.
    row_number: int
    # Keyed by normalized column name.
    cells: dict[str, str]
    has_extra_cells: bool


def read_table(content: bytes) -> tuple[Header, list[TableRow]]:
    # Not errors="replace": exports hold real U+FFFD characters, and those rows are valid.
    text = content.decode("utf-8-sig", errors="surrogateescape")
    header = find_header(text)
    rows = list(islice(iterate_rows(text, header), MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        raise UnreadableFileError(
            f"This file has more than {MAX_ROW_COUNT:,} rows. Split it and import each part."
        )
    if not rows:
        raise UnreadableFileError("This file has column names but no books below them.")
    return header, rows


def find_header(text: str) -> Header:
    if not text.strip():
        raise UnreadableFileError("This file is empty.")

    lines = islice(io.StringIO(text, newline=""), MAX_HEADER_LINE_NUMBER)
    candidates = [
        Header(line_number, delimiter, normalize_column_names(split_line(line, delimiter)))
        for (line_number, line), delimiter in product(enumerate(lines, start=1), DELIMITERS)
        if len(line) <= MAX_HEADER_LENGTH
    ]
    headers = [
        candidate
        for candidate in candidates
        if {*TITLE_COLUMNS, *ISBN_COLUMNS}.intersection(candidate.column_names)
    ]
    if not headers and "\0" in text[:MAX_HEADER_LENGTH]:
        raise UnreadableFileError(
            "This isn't a UTF-8 text file. In your spreadsheet app, save it as “CSV UTF-8”."
        )
    if not headers:
        raise UnreadableFileError(
            "This file has no column named Title or ISBN. "
            "Add a first row that names the columns, such as Title, Author, ISBN."
        )
    return max(headers, key=lambda header: (header.known_column_count, len(header.column_names)))


def iterate_rows(text: str, header: Header) -> Iterator[TableRow]:
    column_count = len(header.column_names)
    # In LibraryThing's tab-separated export, quotation marks are part of the text.
    is_unquoted = header.delimiter == "\t" and "primary author" in header.column_names
    reader = csv.reader(
        islice(io.StringIO(text, newline=""), header.line_number, None),
        delimiter=header.delimiter,
        quoting=csv.QUOTE_NONE if is_unquoted else csv.QUOTE_MINIMAL,
        skipinitialspace=True,
        # Otherwise one unclosed quotation mark would silently swallow every later row.
        strict=True,
    )
    row_number = header.line_number
    try:
        for row_number, raw_cells in enumerate(reader, start=header.line_number + 1):
            if not "".join(raw_cells).strip() or is_repeated_header(raw_cells, header):
                continue
            cells = unwrap_quoted_row(raw_cells, header)
            yield TableRow(
                row_number=row_number,
                cells=dict(zip(header.column_names, cells, strict=False)),
                has_extra_cells=any(cell.strip() for cell in cells[column_count:]),
            )
    except csv.Error as error:
        raise UnreadableFileError(
            f"Row {row_number + 1} has a quotation mark that is out of place or never closed, "
            "or a cell that is too long. Correct that row and try again."
        ) from error


def unwrap_quoted_row(cells: list[str], header: Header) -> list[str]:
    """Undo a spreadsheet's re-save of a whole row as one quoted cell."""
    if len(cells) == 1 and len(header.column_names) >= MIN_WRAPPED_COLUMN_COUNT:
        inner_cells = split_line(" ".join(cells[0].splitlines()), header.delimiter)
        if len(inner_cells) == len(header.column_names):
            return inner_cells
    return cells


def is_repeated_header(cells: list[str], header: Header) -> bool:
    return all(
        normalize_text(cell) == column_name
        for cell, column_name in zip(cells, header.column_names, strict=False)
    ) and len(cells) == len(header.column_names)


def split_line(line: str, delimiter: str) -> list[str]:
    return next(csv.reader([line], delimiter=delimiter, skipinitialspace=True), [])


def normalize_column_names(cells: list[str]) -> list[str]:
    return [normalize_text(cell) for cell in cells]
