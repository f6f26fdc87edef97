"""Turns the table of each supported format into `ImportRow`s."""

from collections.abc import Callable
from dataclasses import replace

from django.db.models import TextChoices

from shelfhop.catalog.models import Genre
from shelfhop.core.languages import Language
from shelfhop.library.models import LibraryItem
from shelfhop.transfers import cells, columns
from shelfhop.transfers.rows import ImportFormat, ImportRow, ImportRowError
from shelfhop.transfers.table import TableRow, read_table

MAX_SHELF_NAME_LENGTH = 60
MAX_NOTE_LENGTH = 500

IDENTIFYING_COLUMNS = {
    "shelfhop shelf": ImportFormat.SHELFHOP,
    "exclusive shelf": ImportFormat.GOODREADS,
    "read status": ImportFormat.STORYGRAPH,
    "primary author": ImportFormat.LIBRARYTHING,
}


def parse_file(content: bytes) -> tuple[ImportFormat, list[ImportRow]]:
    header, table_rows = read_table(content)
    import_format = next(
        (value for name, value in IDENTIFYING_COLUMNS.items() if name in header.column_names),
        ImportFormat.PLAIN,
    )
    parse_row = ROW_PARSERS[import_format]
    rows = []
    for table_row in table_rows:
        row = parse_row(table_row)
        rows.append(replace(row, error=find_row_error(row, table_row)))
    return import_format, rows


def find_row_error(row: ImportRow, table_row: TableRow) -> str:
    if table_row.has_extra_cells:
        return ImportRowError.EXTRA_CELLS
    column_names = (*columns.TITLE_COLUMNS, *columns.AUTHOR_COLUMNS)
    if cells.INVALID_BYTE_PATTERN.search(
        "".join(table_row.cells.get(name, "") for name in column_names)
    ):
        return ImportRowError.INVALID_ENCODING
    if not row.title and not row.isbn13:
        return ImportRowError.MISSING_TITLE
    return ""


def get_text(row: TableRow, *column_names: str) -> str:
    """Return the first of the named cells that has text."""
    texts = (cells.clean_text(row.cells[name]) for name in column_names if name in row.cells)
    return next(filter(None, texts), "")


def parse_choice(text: str, choices: type[TextChoices]) -> str:
    value = text.strip().lower().replace(" ", "_")
    return value if value and value.upper() in choices.__members__ else ""


def parse_common_columns(row: TableRow, *, authors: list[str]) -> ImportRow:
    isbn_values = [
        value
        for name in columns.ISBN_COLUMNS
        for value in cells.split_isbn_cell(row.cells.get(name, ""))
    ]
    # StoryGraph's column also holds other ids, and one number in eleven passes the checksum.
    isbn13 = cells.find_isbn(isbn_values, may_lack_leading_zeros="isbn uid" not in row.cells)
    return ImportRow(
        row_number=row.row_number,
        title=get_text(row, *columns.TITLE_COLUMNS),
        authors=list(dict.fromkeys(filter(None, authors))),
        isbn13=isbn13,
        has_invalid_isbn=bool(isbn_values) and isbn13 is None,
        shelf=get_text(row, *columns.SHELF_COLUMNS).lower()[:MAX_SHELF_NAME_LENGTH],
    )


def parse_goodreads_row(row: TableRow) -> ImportRow:
    # "Additional Authors" is left out: it mostly names translators and narrators.
    return replace(
        parse_common_columns(row, authors=[get_text(row, "author")]),
        is_owned=get_text(row, "owned copies").startswith(tuple("123456789")),
    )


def parse_storygraph_row(row: TableRow) -> ImportRow:
    # Matching uses the first author, and StoryGraph can list a translator first.
    contributors = get_text(row, "contributors")
    names = cells.split_names(get_text(row, *columns.AUTHOR_COLUMNS))
    return replace(
        parse_common_columns(row, authors=sorted(names, key=lambda name: name in contributors)),
        is_owned=get_text(row, "owned").lower() in {"yes", "true"},
    )


def parse_librarything_row(row: TableRow) -> ImportRow:
    collections = [name.strip() for name in get_text(row, "collections").lower().split(",")]
    if "currently reading" in collections:
        shelf = "currently reading"
    elif "wishlist" in collections:
        shelf = "wishlist"
    elif get_text(row, "date read").strip("[]") or "read but unowned" in collections:
        shelf = "read"
    else:
        # Kept whole: "your library, to read" is an owned book, which must not become wanted.
        shelf = ", ".join(sorted(collections, reverse=True))[:MAX_SHELF_NAME_LENGTH]
    authors = cells.parse_sort_names(get_text(row, "primary author"))
    return replace(
        parse_common_columns(row, authors=authors),
        shelf=shelf,
        is_owned="your library" in collections,
    )


def parse_plain_row(row: TableRow) -> ImportRow:
    authors = cells.parse_free_form_names(get_text(row, *columns.AUTHOR_COLUMNS))
    genres = (parse_choice(name, Genre) for name in get_text(row, "genres", "genre").split(";"))
    return replace(
        parse_common_columns(row, authors=authors),
        language=parse_choice(get_text(row, "language"), Language),
        genres=list(dict.fromkeys(filter(None, genres))),
        condition=parse_choice(get_text(row, "condition"), LibraryItem.Condition),
        mode=parse_choice(get_text(row, "mode"), LibraryItem.Mode),
    )


def parse_shelfhop_row(row: TableRow) -> ImportRow:
    unescaped_cells = {name: cells.unescape_formula(cell) for name, cell in row.cells.items()}
    unescaped_row = replace(row, cells=unescaped_cells)
    # Other users can read a note, so notes are taken from no other format.
    note = cells.replace_invalid_bytes(unescaped_cells.get("note", "")).replace("\0", "").strip()
    return replace(
        parse_plain_row(unescaped_row),
        authors=cells.split_list(get_text(unescaped_row, "authors")),
        note=note[:MAX_NOTE_LENGTH],
    )


ROW_PARSERS: dict[ImportFormat, Callable[[TableRow], ImportRow]] = {
    ImportFormat.GOODREADS: parse_goodreads_row,
    ImportFormat.STORYGRAPH: parse_storygraph_row,
    ImportFormat.LIBRARYTHING: parse_librarything_row,
    ImportFormat.SHELFHOP: parse_shelfhop_row,
    ImportFormat.PLAIN: parse_plain_row,
}
