import csv
import io

from shelfhop.accounts.models import User
from shelfhop.library.models import LibraryItem
from shelfhop.library.selectors import filter_own_items
from shelfhop.transfers.cells import escape_formula, join_list

COLUMN_NAMES = (
    "Title",
    "Authors",
    "ISBN",
    "Shelfhop Shelf",
    "Condition",
    "Mode",
    "Language",
    "Genres",
    "Note",
)
# Without it, Excel reads the file in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"


def build_library_csv(owner: User) -> str:
    output = io.StringIO()
    # Every cell is quoted, so that no spreadsheet splits one at another delimiter.
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(COLUMN_NAMES)
    for item in filter_own_items(owner).order_by("kind", "-created_at", "-id").iterator():
        writer.writerow(escape_formula(cell) for cell in build_cells(item))
    return BYTE_ORDER_MARK + output.getvalue()


def build_cells(item: LibraryItem) -> list[str]:
    book = item.book
    return [
        book.title,
        join_list(book.authors),
        # The hyphen keeps a spreadsheet from rounding the ISBN to 9.78E+12.
        f"{book.isbn13[:3]}-{book.isbn13[3:]}" if book.isbn13 else "",
        item.kind,
        item.condition or "",
        item.mode or "",
        book.language,
        join_list(book.genres),
        item.note,
    ]
