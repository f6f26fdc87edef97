"""Image validation, re-encoding and storage. A stored image is identified by its `key`."""

import io
import uuid
from collections.abc import Iterable
from functools import cache
from typing import IO, Any

import pillow_heif
from django.core.files.base import ContentFile
from django.core.files.storage import Storage, default_storage, storages
from django.db import transaction
from PIL import ExifTags, Image
from rest_framework import serializers

MAX_UPLOAD_BYTES = 15 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]
MAX_IMAGE_SIZE = (1600, 1600)
MAX_THUMBNAIL_SIZE = (400, 400)
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

TOO_MANY_BYTES_MESSAGE = "This photo is larger than 15 MB."
TOO_MANY_PIXELS_MESSAGE = "This photo is larger than 50 megapixels."
UNREADABLE_MESSAGE = "This file is not a JPEG, PNG, WebP or HEIC photo, or it is damaged."

pillow_heif.register_heif_opener()


class InvalidImageError(ValueError):
    """Its message is written for users."""


def decode_image(file: IO[bytes]) -> Image.Image:
    """Return upright RGB pixels within `MAX_IMAGE_SIZE`, without the file's metadata."""
    try:
        source = Image.open(file, formats=ACCEPTED_FORMATS)
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        source.thumbnail(MAX_IMAGE_SIZE)
        upright = rotate_upright(source).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise InvalidImageError(TOO_MANY_PIXELS_MESSAGE) from error
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError, IndexError) as error:
        raise InvalidImageError(UNREADABLE_MESSAGE) from error

    image = Image.new("RGB", upright.size, "white")
    image.paste(upright, mask=upright)
    return image


def rotate_upright(image: Image.Image) -> Image.Image:
    # ImageOps.exif_transpose also rewrites the other tags, and raises when one is damaged.
    orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    transposition = TRANSPOSITIONS_BY_ORIENTATION.get(orientation)
    return image if transposition is None else image.transpose(transposition)


class UploadedImageField(serializers.FileField):
    """Validates an upload by its content, and yields the decoded image."""

    def to_internal_value(self, data: Any) -> Any:
        file = super().to_internal_value(data)
        if file.size > MAX_UPLOAD_BYTES:
            raise serializers.ValidationError(TOO_MANY_BYTES_MESSAGE)
        try:
            return decode_image(file)
        except InvalidImageError as error:
            raise serializers.ValidationError(str(error)) from error


def get_image_path(key: str) -> str:
    return f"{key}.jpg"


def get_thumbnail_path(key: str) -> str:
    return f"{key}-thumbnail.jpg"


@cache
def get_base_url(storage: Storage) -> str:
    return storage.url("file").removesuffix("file")


def build_file_url(path: str) -> str:
    """`Storage.url` takes longer than serializing a row. `path` has no character to escape."""
    return get_base_url(storages["default"]) + path


def get_image_url(key: str) -> str | None:
    return build_file_url(get_image_path(key)) if key else None


def get_thumbnail_url(key: str) -> str | None:
    return build_file_url(get_thumbnail_path(key)) if key else None


def store_image(image: Image.Image, *, directory: str) -> str:
    """Store `image` and its thumbnail under a random name, and return its key."""
    key = f"{directory}/{uuid.uuid4().hex}"
    thumbnail = image.copy()
    thumbnail.thumbnail(MAX_THUMBNAIL_SIZE)
    for path, variant in ((get_image_path(key), image), (get_thumbnail_path(key), thumbnail)):
        buffer = io.BytesIO()
        variant.save(buffer, "JPEG", quality=82)
        default_storage.save(path, ContentFile(buffer.getvalue()))
    return key


def copy_image(key: str, *, directory: str) -> str:
    """Store a copy of the image of `key`, and return the copy's key."""
    with default_storage.open(get_image_path(key)) as file:
        return store_image(decode_image(file), directory=directory)


def delete_images(keys: Iterable[str]) -> None:
    """Delete the files of `keys` after the commit. Empty keys are skipped."""
    stored_keys = [key for key in keys if key]

    def delete_files() -> None:
        for key in stored_keys:
            default_storage.delete(get_image_path(key))
            default_storage.delete(get_thumbnail_path(key))

    transaction.on_commit(delete_files, robust=True)
