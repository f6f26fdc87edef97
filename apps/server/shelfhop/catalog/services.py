from collections.abc import Callable, Sequence
from uuid import UUID

from shelfhop.accounts.models import User
from shelfhop.catalog.books import store_books, store_provider_books
from shelfhop.catalog.errors import CatalogUnavailableError
from shelfhop.catalog.models import Book
from shelfhop.catalog.provider import BookData, CatalogProviderError, get_catalog_provider
from shelfhop.catalog.result_cache import read_cached_book_ids, write_cached_book_ids
from shelfhop.catalog.selectors import get_provider_books_by_isbn, search_provider_books
from shelfhop.catalog.tasks import enrich_books
from shelfhop.core.errors import NotFoundError
from shelfhop.core.rate_limits import enforce_rate_limit
from shelfhop.core.task_queue import enqueue_task
from shelfhop.core.text import normalize_text

SEARCH_RESULT_LIMIT = 20
# With this many stored results, a search does not wait for the provider.
SUFFICIENT_RESULT_COUNT = 10


def create_user_books(*, book_data_list: Sequence[BookData], creator: User) -> list[Book]:
    """Return a Book for each typed or imported description, without calling the provider."""
    books = store_books(book_data_list, source=Book.Source.USER, creator_id=creator.id)
    request_enrichment(books)
    return books


def lookup_isbn(*, isbn13: str, user: User) -> Book:
    if stored_book := get_provider_books_by_isbn([isbn13]).get(isbn13):
        return stored_book

    def fetch_records() -> list[BookData]:
        record = get_catalog_provider().lookup_isbn(isbn13)
        return [record] if record else []

    books = fetch_provider_books(f"isbn:{isbn13}", fetch_records, user=user)
    if not books:
        raise NotFoundError(f"The catalog has no record for isbn13 {isbn13}.")
    return books[0]


def search_catalog(*, text: str, user: User) -> list[Book]:
    """Return one edition for each Work and language: stored records first, then the provider's."""
    normalized_text = normalize_text(text)
    if not normalized_text:
        return []
    language = user.languages[0]
    books = drop_repeated_editions(search_provider_books(normalized_text, language=language))
    if len(books) < SUFFICIENT_RESULT_COUNT:
        try:
            books += fetch_provider_books(
                f"search:{language}:{normalized_text}",
                lambda: get_catalog_provider().search_books(text, language=language),
                user=user,
            )
        except CatalogUnavailableError:
            if not books:
                raise
    return drop_repeated_editions(books)[:SEARCH_RESULT_LIMIT]


def fetch_provider_books(
    request_key: str, fetch_records: Callable[[], list[BookData]], *, user: User
) -> list[Book]:
    if (book_ids := read_cached_book_ids(request_key)) is not None:
        books_by_id = Book.objects.in_bulk(book_ids)
        return [books_by_id[book_id] for book_id in map(UUID, book_ids) if book_id in books_by_id]

    enforce_rate_limit("catalog_lookup", user.id)
    try:
        books = store_provider_books(fetch_records())
    except CatalogProviderError as error:
        raise CatalogUnavailableError from error
    write_cached_book_ids(request_key, [str(book.id) for book in books])
    request_enrichment(books)
    return books


def drop_repeated_editions(books: Sequence[Book]) -> list[Book]:
    first_editions: dict[tuple[UUID, str], Book] = {}
    for book in books:
        first_editions.setdefault((book.work_id, book.language), book)
    return list(first_editions.values())


def request_enrichment(books: Sequence[Book]) -> None:
    if any(book.enrichment_due_at for book in books):
        enqueue_task(enrich_books)
