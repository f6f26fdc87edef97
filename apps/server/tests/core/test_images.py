import io

import pytest
from PIL import ExifTags, Image, ImageOps

from shelfhop.core.images import InvalidImageError, decode_image

# Big-endian EXIF: the Make tag with the type ASCII, and with the type SHORT.
MAKE_TAG = b"\x01\x0f\x00\x02"
DAMAGED_MAKE_TAG = b"\x01\x0f\x00\x03"
# The Orientation tag with one value, and with more values than the file holds.
ORIENTATION_TAG = b"\x01\x12\x00\x03\x00\x00\x00\x01"
OVERLONG_ORIENTATION_TAG = b"\x01\x12\x00\x03\x00\x00\x10\x00"

pytestmark = pytest.mark.filterwarnings("ignore::UserWarning:PIL")


def encode_image(image_format, *, orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Make] = "Camera"
    image = Image.new("RGB", (6, 4))
    image.putpixel((0, 0), (255, 0, 0))
    buffer = io.BytesIO()
    image.save(buffer, image_format, exif=exif)
    return buffer.getvalue()


@pytest.mark.parametrize("orientation", range(1, 9))
def test_each_orientation_becomes_upright(orientation):
    content = encode_image("PNG", orientation=orientation)
    expected = ImageOps.exif_transpose(Image.open(io.BytesIO(content)))

    image = decode_image(io.BytesIO(content))

    assert (image.size, image.tobytes()) == (expected.size, expected.tobytes())


def test_photo_with_a_damaged_tag_is_accepted():
    content = encode_image("JPEG", orientation=6).replace(MAKE_TAG, DAMAGED_MAKE_TAG)

    assert decode_image(io.BytesIO(content)).size == (4, 6)


def test_photo_with_an_unreadable_orientation_is_refused():
    content = encode_image("JPEG", orientation=6).replace(ORIENTATION_TAG, OVERLONG_ORIENTATION_TAG)

    with pytest.raises(InvalidImageError):
        decode_image(io.BytesIO(content))
