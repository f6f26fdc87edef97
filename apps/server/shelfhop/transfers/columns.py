"""Column names after `normalize_text`. In each group, an earlier name has priority."""

TITLE_COLUMNS = ("title", "book title", "titulo", "titre", "titel", "titolo", "book")
AUTHOR_COLUMNS = (
    "primary author",
    "author",
    "authors",
    "author s",
    "author name",
    "book author",
    "autor",
    "autores",
    "auteur",
    "autore",
)
ISBN_COLUMNS = ("isbn13", "isbn 13", "isbn", "isbn10", "isbn 10", "isbns", "isbn uid", "ean")
SHELF_COLUMNS = ("shelfhop shelf", "exclusive shelf", "read status", "shelf", "status", "list")

KNOWN_COLUMNS = frozenset({*TITLE_COLUMNS, *AUTHOR_COLUMNS, *ISBN_COLUMNS, *SHELF_COLUMNS})
