import csv
import io

import pytest

from shelfhop.library.models import LibraryItem
from tests.library.factories import OfferedItemFactory, WantedItemFactory
from tests.transfers.api import import_file

EXPORTED_FIELDS = (
    "kind",
    "condition",
    "mode",
    "note",
    "book__title",
    "book__authors",
    "book__isbn13",
    "book__language",
    "book__genres",
)


def export_library(client):
    return client.get("/library-export").json()["csv"]


def read_exported_rows(client):
    return list(csv.DictReader(io.StringIO(export_library(client).removeprefix("\ufeff"))))


def list_items(user):
    return list(user.library_items.order_by("kind", "created_at").values(*EXPORTED_FIELDS))


@pytest.mark.parametrize("title", ["=1+1", "+1", "-273", "@home"])
def test_formula_is_exported_as_text(api_client, user, title):
    WantedItemFactory(owner=user, book__title=title)

    assert read_exported_rows(api_client)[0]["Title"] == f"'{title}"


@pytest.mark.parametrize(
    "text",
    ["=1+1", "'=1+1", "'Salem's Lot", 'A "b", c; d', "傭兵と小説家", "می\u200cخواهم", "Title"],
)
def test_text_imports_back_unchanged(api_client, user, other_client, other_user, text):
    OfferedItemFactory(owner=user, note=text, book__title=text, book__authors=[text, "Vale, Ann"])

    import_file(other_client, export_library(api_client))

    assert list_items(other_user) == list_items(user)


def test_library_imports_back_unchanged(api_client, user, other_client, other_user):
    first_copy = OfferedItemFactory(
        owner=user,
        condition="like_new",
        mode="give",
        note="First line\nSecond  line",
        book__isbn13="9791099999993",
        book__language="es",
        book__genres=["science_fiction", "classics"],
    )
    OfferedItemFactory(owner=user, book=first_copy.book, condition="worn")
    for kind in ("wanted", "reading", "read"):
        WantedItemFactory(owner=user, kind=kind, book__authors=[], book__language="")

    import_file(other_client, export_library(api_client))

    assert list_items(other_user) == list_items(user)


def test_importing_own_export_adds_nothing(api_client):
    content = "Title,Author,Shelf\nEmma,Jane Austen,a\nEmma,Jane Austen,a\nAnonymous,,b"
    import_file(api_client, content, {"a": "offered", "b": "wanted"})

    result = import_file(api_client, export_library(api_client))

    assert result["duplicate_count"] == 3


def test_export_holds_only_the_users_current_items(api_client, user):
    current_item = OfferedItemFactory(owner=user)
    OfferedItemFactory(owner=user, status=LibraryItem.Status.GONE)
    OfferedItemFactory()

    assert [row["Title"] for row in read_exported_rows(api_client)] == [current_item.book.title]
