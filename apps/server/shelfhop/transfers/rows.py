from dataclasses import dataclass, field

from django.db import models

from shelfhop.catalog.provider import BookData


class ImportFormat(models.TextChoices):
    GOODREADS = "goodreads"
    STORYGRAPH = "storygraph"
    LIBRARYTHING = "librarything"
    SHELFHOP = "shelfhop"
    PLAIN = "plain"


class ImportRowError(models.TextChoices):
    MISSING_TITLE = "missing_title"
    UNKNOWN_ISBN = "unknown_isbn"
    INVALID_ENCODING = "invalid_encoding"
    EXTRA_CELLS = "extra_cells"


@dataclass(frozen=True, kw_only=True)
class ImportRow:
    """One row of a file, in any format. Stored as JSON between the upload and the import."""

    row_number: int
    title: str
    authors: list[str]
    isbn13: str | None
    has_invalid_isbn: bool
    shelf: str
    is_owned: bool = False
    language: str = ""
    genres: list[str] = field(default_factory=list)
    condition: str = ""
    mode: str = ""
    note: str = ""
    error: str = ""

    def build_book_data(self) -> BookData:
        return BookData(
            title=self.title,
            authors=tuple(self.authors),
            isbn13=self.isbn13,
            language=self.language,
            genres=tuple(self.genres),
        )
