import csv
import io

import pytest

from shelfhop.transfers.parsing import parse_file

GOODREADS_TABLE = [
    ["Book Id", "Title", "Author", "ISBN", "ISBN13", "Exclusive Shelf", "Owned Copies"],
    ["1", "Emma, a Comedy; Part 1", "Jane  Austen", '=""', '="9781250313195"', "to-read", "0"],
    ["2", "Niebla", "Miguel de Unamuno", '=""', '=""', "read", "1"],
]


def write_csv(table, **options):
    output = io.StringIO()
    csv.writer(output, **options).writerows(table)
    return output.getvalue()


def parse_rows(text):
    return parse_file(text.encode())[1]


def summarize_rows(text):
    return [(row.title, row.authors, row.isbn13, row.shelf) for row in parse_rows(text)]


HEADER, *ROWS = GOODREADS_TABLE
GOODREADS_VARIANTS = {
    "original": write_csv(GOODREADS_TABLE),
    "semicolons": write_csv(GOODREADS_TABLE, delimiter=";"),
    "tabs": write_csv(GOODREADS_TABLE, delimiter="\t"),
    "pipes": write_csv(GOODREADS_TABLE, delimiter="|"),
    "carriage returns": write_csv(GOODREADS_TABLE, lineterminator="\r"),
    "byte order mark": "\ufeff" + write_csv(GOODREADS_TABLE),
    "uppercase header": write_csv([[name.upper() for name in HEADER], *ROWS]),
    "uppercase shelves": write_csv(GOODREADS_TABLE).replace("to-read", "TO-READ"),
    "empty rows": write_csv([[], HEADER, [""] * 7, ROWS[0], [], ROWS[1], []]),
    "title above header": write_csv([["Book"], ["Exported in January"], *GOODREADS_TABLE]),
    "repeated header": write_csv([HEADER, ROWS[0], HEADER, ROWS[1]]),
    "reordered columns": write_csv([row[::-1] for row in GOODREADS_TABLE]),
}


@pytest.mark.parametrize("text", GOODREADS_VARIANTS.values(), ids=GOODREADS_VARIANTS)
def test_resaved_goodreads_file_gives_the_same_rows(text):
    assert summarize_rows(text) == [
        ("Emma, a Comedy; Part 1", ["Jane Austen"], "9781250313195", "to-read"),
        ("Niebla", ["Miguel de Unamuno"], None, "read"),
    ]


def test_row_saved_as_one_quoted_cell_is_unwrapped():
    padding = [""] * 5
    wrapped_row = write_csv([ROWS[1] + padding], lineterminator="")

    rows = parse_rows(write_csv([[*HEADER, *"abcde"], [wrapped_row]]))

    assert (rows[0].title, rows[0].shelf) == ("Niebla", "read")


@pytest.mark.parametrize(
    ("cell", "expected_isbn13", "is_invalid"),
    [
        ('=""', None, False),
        ('="9781250313195"', "9781250313195", False),
        ("[354049698X]", "9783540496984", False),
        ("B0084FWN26, 9781250313195", "9781250313195", False),
        ("306406152", "9780306406157", False),
        ("9781250313195.0", "9781250313195", False),
        ("9.78E+12", None, True),
        ('="Contributor"', None, True),
    ],
)
def test_isbn_cell(cell, expected_isbn13, is_invalid):
    [row] = parse_rows(write_csv([["Title", "ISBN"], ["Emma", cell]]))

    assert (row.isbn13, row.has_invalid_isbn) == (expected_isbn13, is_invalid)


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("Jane Austen", ["Jane Austen"]),
        ("Tolkien, J. R. R.", ["J. R. R. Tolkien"]),
        ("García Márquez, Gabriel", ["Gabriel García Márquez"]),
        ("Le Guin, Ursula K.", ["Ursula K. Le Guin"]),
        ("Terry Pratchett, Neil Gaiman", ["Terry Pratchett", "Neil Gaiman"]),
        ("Pratchett, Terry; Gaiman, Neil", ["Terry Pratchett", "Neil Gaiman"]),
        ("Martin Luther King, Jr.", ["Martin Luther King, Jr."]),
        ("", []),
    ],
)
def test_author_cell_of_plain_file(cell, expected):
    [row] = parse_rows(write_csv([["Title", "Author"], ["Emma", cell]]))

    assert row.authors == expected


def test_storygraph_translator_is_not_the_first_author():
    header = ["Title", "Authors", "Contributors", "Read Status"]
    cells = ["Niebla", "Ann Vale, Miguel de Unamuno", "Ann Vale (Translator)", "read"]

    assert parse_rows(write_csv([header, cells]))[0].authors[0] == "Miguel de Unamuno"


def test_storygraph_numeric_id_is_not_padded_to_an_isbn():
    [row] = parse_rows("Title,ISBN/UID,Read Status\nEmma,306406152,read")

    assert row.isbn13 is None


def test_librarything_tab_separated_file_keeps_quotation_marks():
    text = 'Title\tPrimary Author\tISBN\n"Rain" and "Sun\tStrunk, William, Jr.\t[]\n'

    assert summarize_rows(text) == [('"Rain" and "Sun', ["William Strunk Jr."], None, "")]


@pytest.mark.parametrize(
    ("collections", "date_read", "expected"),
    [
        ("Your library, Currently reading", "", "currently reading"),
        ("Wishlist", "", "wishlist"),
        ("Your library", "[2020-01-05]", "read"),
        ("To read, Your library", "", "your library, to read"),
    ],
)
def test_librarything_shelf(collections, date_read, expected):
    header = ["Title", "Primary Author", "Collections", "Date Read"]

    [row] = parse_rows(write_csv([header, ["Emma", "Austen, Jane", collections, date_read]]))

    assert row.shelf == expected


def test_invalid_bytes_outside_title_and_author_are_ignored():
    content = "Title,Subjects\nÉté,".encode() + b"\xff\n"

    [row] = parse_file(content)[1]

    assert (row.title, row.error) == ("Été", "")


def test_invalid_bytes_in_a_title_fail_that_row():
    rows = parse_file("Title\nÉté\nEmma\n".encode("cp1252"))[1]

    assert [row.error for row in rows] == ["invalid_encoding", ""]


def test_replacement_character_written_by_the_source_is_kept():
    [row] = parse_rows("Title\nF\ufffdr Elise")

    assert (row.title, row.error) == ("F\ufffdr Elise", "")


def test_unquoted_delimiter_fails_that_row():
    [row] = parse_rows("Title,Author\nEat, Pray, Love,Elizabeth Gilbert")

    assert row.error == "extra_cells"


def test_notes_of_other_formats_are_not_imported():
    [row] = parse_rows("Title,Note\nEmma,Private")

    assert row.note == ""
