from typing import Any

from rest_framework import serializers

from shelfhop.catalog.isbn import parse_isbn
from shelfhop.catalog.models import (
    MAX_AUTHOR_COUNT,
    MAX_AUTHOR_LENGTH,
    MAX_TITLE_LENGTH,
    Book,
    Genre,
)
from shelfhop.catalog.provider import BookData
from shelfhop.core.fields import EnumField
from shelfhop.core.images import get_thumbnail_url
from shelfhop.core.languages import Language
from shelfhop.core.serialization import RowSerializer

MAX_SEARCH_TEXT_LENGTH = 200


class BookSerializer(RowSerializer[Book]):
    id = serializers.UUIDField()
    work_id = serializers.UUIDField()
    isbn13 = serializers.CharField(allow_null=True)
    title = serializers.CharField()
    authors = serializers.ListField(child=serializers.CharField())
    language = serializers.CharField(help_text="ISO 639-1 code; empty when unknown.")
    genres = serializers.ListField(child=EnumField(Genre))
    cover_url = serializers.SerializerMethodField()

    def get_cover_url(self, book: Book) -> str | None:
        return get_thumbnail_url(book.cover_key)


class IsbnField(serializers.CharField):
    """Accepts an ISBN-10 or ISBN-13, and yields the ISBN-13."""

    def to_internal_value(self, data: Any) -> str:
        isbn13 = parse_isbn(super().to_internal_value(data))
        if isbn13 is None:
            raise serializers.ValidationError("Invalid ISBN")
        return isbn13


class IsbnLookupSerializer(serializers.Serializer[None]):
    isbn = IsbnField()


class CatalogSearchSerializer(serializers.Serializer[None]):
    text = serializers.CharField(max_length=MAX_SEARCH_TEXT_LENGTH)


class BookDetailsSerializer(serializers.Serializer[None]):
    """A book that the user typed."""

    title = serializers.CharField(
        max_length=MAX_TITLE_LENGTH,
        error_messages={"blank": "Enter the title.", "required": "Enter the title."},
    )
    authors = serializers.ListField(
        child=serializers.CharField(max_length=MAX_AUTHOR_LENGTH),
        max_length=MAX_AUTHOR_COUNT,
        default=list,
    )
    isbn = IsbnField(allow_null=True, default=None)
    language = EnumField(Language, allow_null=True, default=None)
    genres = serializers.ListField(child=EnumField(Genre), max_length=len(Genre), default=list)

    def validate(self, attrs: dict[str, Any]) -> BookData:
        return BookData(
            title=attrs["title"],
            authors=tuple(attrs["authors"]),
            isbn13=attrs["isbn"],
            language=attrs["language"] or "",
            genres=tuple(attrs["genres"]),
        )
