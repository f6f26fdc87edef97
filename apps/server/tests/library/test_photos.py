import struct
import zlib
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from shelfhop.accounts.services.lifecycle import delete_account
from tests.library.factories import OfferedItemFactory
from tests.library.helpers import encode_jpeg, put_photo


@pytest.fixture
def item(user):
    return OfferedItemFactory(owner=user)


def list_stored_files(media_root):
    return sorted(media_root.rglob("*.jpg"))


def encode_png_without_pixels(*, side_length):
    def encode_chunk(body):
        return struct.pack(">I", len(body) - 4) + body + struct.pack(">I", zlib.crc32(body))

    header = b"IHDR" + struct.pack(">IIBBBBB", side_length, side_length, 1, 0, 0, 0, 0)
    return b"\x89PNG\r\n\x1a\n" + b"".join(map(encode_chunk, [header, b"IDAT", b"IEND"]))


def test_stored_files_are_upright_and_have_no_metadata(api_client, item, media_root):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (34.0, 54.0, 0.0)}

    put_photo(api_client, item, content=encode_jpeg(exif=exif))

    contents = [path.read_bytes() for path in list_stored_files(media_root)]
    assert [b"Exif" in content for content in contents] == [False, False]
    with Image.open(list_stored_files(media_root)[0]) as image:
        assert image.size == (20, 40)


def test_file_name_without_extension_is_accepted(api_client, item):
    assert len(put_photo(api_client, item, name="photo").json()["photos"]) == 1


@pytest.mark.parametrize(
    ("content", "expected_text"),
    [
        pytest.param(b"plain text", "not a JPEG", id="text"),
        pytest.param(encode_png_without_pixels(side_length=30_000), "50 megapixels", id="huge"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(api_client, item, content, expected_text):
    response = put_photo(api_client, item, content=content)

    assert expected_text in response.json()["fields"]["file"][0]


def test_oversized_body_is_refused_from_its_content_length(api_client, item):
    assert put_photo(api_client, item, CONTENT_LENGTH=str(200 * 1024 * 1024)).status_code == 413


def test_replayed_upload_stores_one_photo(api_client, item, media_root):
    photo_id = uuid4()
    first_response = put_photo(api_client, item, photo_id=photo_id)

    second_response = put_photo(api_client, item, photo_id=photo_id)

    assert second_response.json()["photos"] == first_response.json()["photos"]
    assert len(list_stored_files(media_root)) == 2


def test_fourth_photo_is_refused(api_client, item):
    status_codes = [put_photo(api_client, item).status_code for _ in range(4)]

    assert status_codes == [200, 200, 200, 409]


def test_removing_a_photo_deletes_only_its_files(api_client, item, media_root):
    put_photo(api_client, item)
    removed_photo, kept_photo = put_photo(api_client, item).json()["photos"]

    response = api_client.delete(f"/library-items/{item.id}/photos/{removed_photo['id']}")

    assert response.json()["photos"] == [kept_photo]
    assert len(list_stored_files(media_root)) == 2


def test_deleting_the_item_deletes_its_files(api_client, item, media_root):
    put_photo(api_client, item)

    api_client.delete(f"/library-items/{item.id}")

    assert list_stored_files(media_root) == []


def test_deleting_the_account_deletes_its_files(
    api_client, item, media_root, django_capture_on_commit_callbacks
):
    put_photo(api_client, item)

    with django_capture_on_commit_callbacks(execute=True):
        delete_account(user_id=item.owner_id)

    assert list_stored_files(media_root) == []
