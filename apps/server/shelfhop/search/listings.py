"""Completes ranked rows with their books and owners, without reading the items' table."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from django.db.models import QuerySet

from shelfhop.accounts.models import User
from shelfhop.accounts.selectors import get_user_summaries
from shelfhop.catalog.models import Book
from shelfhop.catalog.selectors import BOOK_FIELDS
from shelfhop.core.compiled.queries import prepare_query
from shelfhop.library.models import LibraryItem
from shelfhop.matching.selectors import build_is_wanted_filter


class RankedRow(NamedTuple):
    """The columns that every search index holds."""

    squared_distance: int
    id: UUID
    book_id: UUID
    owner_id: UUID
    condition: str
    mode: str


class Listing(NamedTuple):
    id: UUID
    condition: str
    mode: str
    book: Book
    owner: User
    is_wanted: bool
    # The indexes hold only available items.
    status: str = LibraryItem.Status.AVAILABLE


def load_search_listings(user: User, rows: Sequence[RankedRow]) -> list[Listing]:
    if not rows:
        return []
    books = select_books(user=user, book_ids=list({row.book_id for row in rows})).fetch_rows()
    books_by_id = {book.id: book for book in books}
    owners_by_id = get_user_summaries(list({row.owner_id for row in rows}))
    return [
        Listing(row.id, row.condition, row.mode, book, owner, book.is_wanted)  # type: ignore[attr-defined]
        for row in rows
        if (book := books_by_id.get(row.book_id)) and (owner := owners_by_id.get(row.owner_id))
    ]


@prepare_query
def select_books(*, user: User, book_ids: list[UUID]) -> QuerySet[Book]:
    books = Book.objects.filter(id__any=book_ids).only(*BOOK_FIELDS)
    return books.annotate(is_wanted=build_is_wanted_filter(user=user))
