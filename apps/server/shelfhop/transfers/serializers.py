from typing import Any

from django.core.files.uploadedfile import UploadedFile
from rest_framework import serializers

from shelfhop.core.fields import EnumField
from shelfhop.library.models import LibraryItem
from shelfhop.transfers.models import LibraryImport
from shelfhop.transfers.rows import ImportFormat, ImportRowError
from shelfhop.transfers.shelves import MAX_SHELF_COUNT

MAX_FILE_MEGABYTES = 10


class ImportUploadSerializer(serializers.Serializer[Any]):
    # The parser reports an empty file, in the same words as one that holds only blank lines.
    file = serializers.FileField(allow_empty_file=True)

    def validate_file(self, file: UploadedFile[bytes]) -> UploadedFile[bytes]:
        if (file.size or 0) > MAX_FILE_MEGABYTES * 1024 * 1024:
            raise serializers.ValidationError(
                f"This file is larger than {MAX_FILE_MEGABYTES} MB. Split it and import each part."
            )
        return file


class ImportDestinationSerializer(serializers.Serializer[Any]):
    shelf = serializers.CharField(allow_blank=True, trim_whitespace=False)
    kind = EnumField(LibraryItem.Kind)


class ImportStartSerializer(serializers.Serializer[Any]):
    destinations = serializers.ListField(
        child=ImportDestinationSerializer(),
        max_length=MAX_SHELF_COUNT,
        help_text="A shelf that is not listed is skipped.",
    )
    offers_owned_books = serializers.BooleanField(
        default=False, help_text="Offer the rows marked as owned, whatever their shelf."
    )
    condition = EnumField(LibraryItem.Condition, default=LibraryItem.Condition.GOOD)
    mode = EnumField(LibraryItem.Mode, default=LibraryItem.Mode.EITHER)


class ImportShelfSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(help_text="Lowercase; empty for rows with no shelf.")
    row_count = serializers.IntegerField()
    owned_row_count = serializers.IntegerField()
    suggested_kind = EnumField(LibraryItem.Kind, allow_null=True)


class ImportAddedCountsSerializer(serializers.Serializer[Any]):
    offered = serializers.IntegerField()
    wanted = serializers.IntegerField()
    reading = serializers.IntegerField()
    read = serializers.IntegerField()


class ImportRowFailureSerializer(serializers.Serializer[Any]):
    row_number = serializers.IntegerField()
    text = serializers.CharField()
    error = EnumField(ImportRowError)


class ImportResultSerializer(serializers.Serializer[Any]):
    added_counts = ImportAddedCountsSerializer()
    duplicate_count = serializers.IntegerField()
    skipped_count = serializers.IntegerField()
    failed_count = serializers.IntegerField()
    failures = ImportRowFailureSerializer(many=True, help_text="The first 200 failed rows.")


class LibraryImportSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    state = EnumField(LibraryImport.State, source="effective_state")
    format = EnumField(ImportFormat)
    row_count = serializers.IntegerField()
    invalid_isbn_row_count = serializers.IntegerField()
    shelves = ImportShelfSerializer(many=True)
    progress = serializers.FloatField(help_text="From 0 to 1.")
    result = ImportResultSerializer(allow_null=True)


class LibraryExportSerializer(serializers.Serializer[Any]):
    csv = serializers.CharField()
