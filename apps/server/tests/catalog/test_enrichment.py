import io

import pytest
import time_machine
from django.utils import timezone
from PIL import Image

from shelfhop.catalog.enrichment import BATCH_SIZE, RETRY_DELAY
from shelfhop.catalog.models import Book
from shelfhop.catalog.provider import BookData, CatalogProviderError
from shelfhop.catalog.services import create_user_books
from shelfhop.catalog.tasks import enrich_books
from shelfhop.library.services import build_item, create_items, update_item
from tests.library.factories import OfferedItemFactory

ISBN = "9780141441146"
RECORD = BookData(
    title="Jane Eyre", isbn13=ISBN, language="en", genres=("classics",), cover_id="123"
)


@pytest.fixture(autouse=True)
def provider_with_cover(catalog_provider):
    cover = io.BytesIO()
    Image.new("RGB", (20, 30)).save(cover, "JPEG")
    catalog_provider.lookup_isbn.return_value = RECORD
    catalog_provider.lookup_isbns.return_value = {ISBN: RECORD}
    catalog_provider.download_cover.return_value = cover.getvalue()


def create_typed_book(user, **fields):
    book_data = BookData(**{"title": "Jane", "isbn13": ISBN, **fields})
    return create_user_books(book_data_list=[book_data], creator=user)[0]


def test_cover_of_a_looked_up_book_is_served_from_own_storage(api_client, settings):
    api_client.get(f"/books/isbn/{ISBN}")

    cover_url = api_client.get(f"/books/isbn/{ISBN}").json()["cover_url"]

    assert (settings.MEDIA_ROOT / cover_url.removeprefix(settings.MEDIA_URL)).is_file()


def test_unreadable_cover_is_skipped(api_client, catalog_provider):
    catalog_provider.download_cover.return_value = b"<html>"

    api_client.get(f"/books/isbn/{ISBN}")

    assert Book.objects.values_list("cover_key", "enrichment_due_at").get() == ("", None)


def test_typed_book_gains_only_what_it_lacks(user):
    book = create_typed_book(user, language="es")

    enrich_books()

    book.refresh_from_db()
    assert (book.title, book.language, book.genres) == ("Jane", "es", ["classics"])
    assert book.cover_key


def test_items_receive_the_new_language_and_genres(user):
    item = OfferedItemFactory(book=create_typed_book(user))

    enrich_books()

    item.refresh_from_db()
    assert (item.language, item.genres) == ("en", ["classics"])


def test_one_run_processes_one_batch_with_one_lookup(user, catalog_provider):
    for index in range(BATCH_SIZE + 1):
        create_typed_book(user, title=f"Title {index}")

    enrich_books()

    assert Book.objects.filter(enrichment_due_at__isnull=False).count() == 1
    catalog_provider.lookup_isbns.assert_called_once()
    catalog_provider.download_cover.assert_called_once()


def test_book_is_retried_after_an_outage(user, catalog_provider):
    book = create_typed_book(user)
    catalog_provider.lookup_isbns.side_effect = CatalogProviderError
    enrich_books()
    catalog_provider.lookup_isbns.side_effect = None

    with time_machine.travel(timezone.now() + RETRY_DELAY):
        enrich_books()

    book.refresh_from_db()
    assert book.genres == ["classics"]


def test_failing_cover_does_not_block_the_rest_of_its_batch(user, catalog_provider):
    book_without_record = create_typed_book(user, isbn13="9791099999993")
    create_typed_book(user)
    catalog_provider.download_cover.side_effect = CatalogProviderError
    enrich_books()

    with time_machine.travel(timezone.now() + RETRY_DELAY):
        enrich_books()

    book_without_record.refresh_from_db()
    assert book_without_record.enrichment_due_at is None


def test_item_built_before_the_enrichment_is_stored_with_its_result(user):
    item = build_item(owner=user, book=create_typed_book(user), kind="wanted")
    enrich_books()

    create_items(owner=user, items=[item])

    item.refresh_from_db()
    assert (item.language, item.genres) == ("en", ["classics"])


def test_edit_with_an_outdated_book_keeps_the_enrichment(user):
    outdated_book = create_typed_book(user)
    item = OfferedItemFactory(owner=user, book=outdated_book)
    enrich_books()

    update_item(owner=user, item_id=item.id, book=outdated_book, kind="offered", condition="worn")

    item.refresh_from_db()
    assert (item.language, item.genres) == ("en", ["classics"])
