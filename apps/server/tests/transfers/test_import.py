from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from dev.catalog import FixedCatalogProvider
from shelfhop.accounts.models import User
from shelfhop.accounts.signals import user_deleted
from shelfhop.catalog.provider import BookData, CatalogProviderError
from shelfhop.library.models import LibraryItem
from shelfhop.transfers.models import LibraryImport
from shelfhop.transfers.tasks import import_library
from tests.catalog.factories import BookFactory
from tests.library.factories import WantedItemFactory
from tests.transfers.api import import_file, start_import, upload_file

ISBN = "9781250313195"
GOODREADS_FILE = """Title,Author,Exclusive Shelf,Owned Copies
Emma,Jane Austen,read,1
,Nobody,read,0
Niebla,Miguel de Unamuno,to-read,0
Walden,Henry David Thoreau,currently-reading,0
"""


def get_kinds_by_title(user):
    return dict(user.library_items.values_list("book__title", "kind"))


def build_plain_file(row_count, *, prefix="Book"):
    return "Title,Author\n" + "".join(f"{prefix} {index},Ann Vale\n" for index in range(row_count))


def test_shelves_go_to_their_suggested_kinds(api_client, user):
    import_file(api_client, GOODREADS_FILE)

    assert get_kinds_by_title(user) == {"Emma": "read", "Niebla": "wanted", "Walden": "reading"}


def test_row_without_title_is_reported(api_client):
    result = import_file(api_client, GOODREADS_FILE)

    assert result["failures"] == [{"row_number": 3, "text": "Nobody", "error": "missing_title"}]


def test_second_import_adds_nothing(api_client, user):
    import_file(api_client, GOODREADS_FILE)

    result = import_file(api_client, GOODREADS_FILE)

    assert (result["duplicate_count"], user.library_items.count()) == (3, 3)


def test_result_accounts_for_every_row(api_client):
    content = GOODREADS_FILE + "The Niebla,Miguel de Unamuno,to-read,0\n"

    result = import_file(api_client, content, {"to-read": "wanted", "read": "offered"})

    assert result["added_counts"] == {"offered": 1, "wanted": 1, "reading": 0, "read": 0}
    assert (result["duplicate_count"], result["skipped_count"], result["failed_count"]) == (1, 1, 1)


def test_owned_books_are_offered_on_request(api_client, user):
    import_file(api_client, GOODREADS_FILE, offers_owned_books=True, condition="fair", mode="give")

    offered_items = user.library_items.filter(kind="offered")
    assert list(offered_items.values_list("book__title", "condition", "mode")) == [
        ("Emma", "fair", "give")
    ]


def test_offered_copies_are_added_once_each(api_client, user):
    content = "Title,Author\n" + "Emma,Jane Austen\n" * 2
    import_file(api_client, content, {"": "offered"})

    import_file(api_client, content + "Emma,Jane Austen\n", {"": "offered"})

    assert user.library_items.count() == 3


def test_book_with_same_isbn_and_other_title_is_a_duplicate(api_client, user):
    WantedItemFactory(owner=user, book=BookFactory(isbn13=ISBN))

    result = import_file(api_client, f"Title,ISBN\nEmma,{ISBN}", {"": "wanted"})

    assert result["duplicate_count"] == 1


def test_import_completes_while_the_catalog_is_down(api_client, monkeypatch):
    monkeypatch.setattr(
        FixedCatalogProvider, "lookup_isbns", Mock(side_effect=CatalogProviderError)
    )

    result = import_file(api_client, f"Title,ISBN\nEmma,{ISBN}", {"": "wanted"})

    assert result["added_counts"]["wanted"] == 1


def test_list_of_isbns_takes_titles_from_the_catalog(api_client, user, monkeypatch):
    records = {ISBN: BookData(title="The Salt Road", isbn13=ISBN)}
    monkeypatch.setattr(FixedCatalogProvider, "lookup_isbns", Mock(return_value=records))

    result = import_file(api_client, f"ISBN\n{ISBN}\n9791099999993", {"": "wanted"})

    assert get_kinds_by_title(user) == {"The Salt Road": "wanted"}
    assert [failure["error"] for failure in result["failures"]] == ["unknown_isbn"]


def test_matched_user_is_notified_once(api_client, other_client, other_user, published_events):
    offers, wants = build_plain_file(600), build_plain_file(1, prefix="Other")
    import_file(other_client, offers, {"": "wanted"})
    import_file(other_client, wants, {"": "offered"})
    import_file(api_client, wants, {"": "wanted"})

    import_file(api_client, offers, {"": "offered"})

    assert len(published_events.get_payloads(other_user, "notification:new")) == 1


def test_query_count_does_not_depend_on_row_count(api_client):
    def count_queries(content):
        with CaptureQueriesContext(connection) as queries:
            import_file(api_client, content, {"": "read"})
        return len(queries)

    count_queries(build_plain_file(1, prefix="First"))

    assert count_queries(build_plain_file(5)) == count_queries(build_plain_file(300, prefix="Tale"))


def test_repeated_start_keeps_the_first_result(api_client, user):
    import_id = upload_file(api_client, build_plain_file(2)).json()["id"]
    start_import(api_client, import_id, {"": "wanted"})

    response = start_import(api_client, import_id, {"": "offered"})

    assert response.json()["result"]["added_counts"]["wanted"] == 2
    assert user.library_items.count() == 2


def test_unknown_shelf_is_refused(api_client):
    import_id = upload_file(api_client, build_plain_file(1)).json()["id"]

    response = start_import(api_client, import_id, {"missing": "wanted"})

    assert list(response.json()["fields"]) == ["destinations"]


@pytest.fixture
def stalled_import_id(api_client, monkeypatch):
    import_id = upload_file(api_client, build_plain_file(2)).json()["id"]
    with monkeypatch.context() as patch:
        patch.setattr(import_library, "apply_async", Mock())
        start_import(api_client, import_id, {"": "wanted"})
    LibraryImport.objects.update(updated_at=timezone.now() - timedelta(minutes=5))
    return import_id


def test_import_whose_task_was_lost_reads_as_failed(api_client, stalled_import_id):
    assert api_client.get(f"/imports/{stalled_import_id}").json()["state"] == "failed"


def test_failed_import_can_be_started_again(api_client, stalled_import_id):
    start_import(api_client, stalled_import_id, {"": "wanted"})

    assert LibraryItem.objects.count() == 2


def test_account_deletion_deletes_uploaded_rows(api_client, user):
    upload_file(api_client, GOODREADS_FILE)

    user_deleted.send(User, user=user)

    assert not LibraryImport.objects.exists()
