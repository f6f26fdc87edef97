import pytest

from shelfhop.transfers.models import LibraryImport
from shelfhop.transfers.shelves import MAX_SHELF_COUNT
from tests.transfers.api import upload_file

UNREADABLE_FILES = {
    "empty": ("", "is empty"),
    "header only": ("Title,Author\n", "no books"),
    "no header": ("Emma,Jane Austen\n", "no column named Title or ISBN"),
    "utf-16": ("Title\nEmma".encode("utf-16"), "UTF-8"),
    "spreadsheet": (b"PK\x03\x04\x00\x00", "UTF-8"),
    "unclosed quote": ('Title\nEmma\n"Niebla\nWalden\n', "Row 3 has a quotation mark"),
    "long cell": ("Title\n" + "x" * 200_000, "too long"),
    "too many rows": ("Title\n" + "Emma\n" * 20_001, "20,000 rows"),
    "too large": ("x" * (10 * 1024 * 1024 + 1), "10 MB"),
}


@pytest.mark.parametrize(("content", "cause"), UNREADABLE_FILES.values(), ids=UNREADABLE_FILES)
def test_unreadable_file_is_refused_with_its_cause(api_client, content, cause):
    response = upload_file(api_client, content)

    assert response.status_code == 400
    assert cause in response.json()["fields"]["file"][0]


def test_nul_and_invalid_bytes_in_cells_are_stored_as_text(api_client):
    response = upload_file(api_client, b"Title,Shelfhop Shelf,Note\nEm\0ma,re\xffad,a\0\xff")

    assert response.json()["shelves"][0]["name"] == "re\ufffdad"


def test_file_at_the_row_limit_is_accepted(api_client):
    response = upload_file(api_client, "Title\n" + "Emma\n" * 20_000)

    assert response.json()["row_count"] == 20_000


def test_upload_counts_the_rows_of_each_shelf(api_client):
    content = "Title,Exclusive Shelf,Owned Copies\nA,to-read,0\nB,to-read,1\nC,dropped,0"

    uploaded = upload_file(api_client, content).json()

    assert uploaded["format"] == "goodreads"
    assert uploaded["shelves"] == [
        {"name": "to-read", "row_count": 2, "owned_row_count": 1, "suggested_kind": "wanted"},
        {"name": "dropped", "row_count": 1, "owned_row_count": 0, "suggested_kind": None},
    ]


def test_offering_is_not_suggested_for_another_apps_file(api_client):
    uploaded = upload_file(api_client, "Title,Shelf\nEmma,offered").json()

    assert uploaded["shelves"][0]["suggested_kind"] is None


def test_smallest_shelves_are_merged(api_client):
    content = "Title,Shelf\n" + "".join(f"Emma,shelf {index}\n" for index in range(50))

    shelves = upload_file(api_client, content).json()["shelves"]

    assert (len(shelves), sum(shelf["row_count"] for shelf in shelves)) == (MAX_SHELF_COUNT, 50)


def test_upload_replaces_the_previous_one(api_client):
    upload_file(api_client, "Title\nEmma")

    upload_file(api_client, "Title\nNiebla")

    assert LibraryImport.objects.get().rows[0]["title"] == "Niebla"


def test_import_is_hidden_from_other_users(api_client, other_client):
    import_id = upload_file(api_client, "Title\nEmma").json()["id"]

    assert other_client.get(f"/imports/{import_id}").status_code == 404
