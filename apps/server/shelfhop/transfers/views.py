from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from shelfhop.accounts.base_views import ApiView
from shelfhop.core.rate_limits import enforce_rate_limit
from shelfhop.transfers.export import build_library_csv
from shelfhop.transfers.importer import ImportOptions
from shelfhop.transfers.selectors import get_own_import
from shelfhop.transfers.serializers import (
    ImportStartSerializer,
    ImportUploadSerializer,
    LibraryExportSerializer,
    LibraryImportSerializer,
)
from shelfhop.transfers.services import create_import, start_import


class ImportListView(ApiView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="create_import",
        request=ImportUploadSerializer,
        responses={201: LibraryImportSerializer},
    )
    def post(self, request: Request) -> Response:
        enforce_rate_limit("import", self.user.id)
        file = self.validate_body(ImportUploadSerializer)["file"]
        library_import = create_import(owner=self.user, content=file.read())
        return self.build_response(LibraryImportSerializer, library_import, status=201)


class ImportDetailView(ApiView):
    @extend_schema(operation_id="get_import", responses=LibraryImportSerializer)
    def get(self, request: Request, import_id: UUID) -> Response:
        library_import = get_own_import(owner=self.user, import_id=import_id)
        return self.build_response(LibraryImportSerializer, library_import)


class ImportStartView(ApiView):
    @extend_schema(
        operation_id="start_import",
        request=ImportStartSerializer,
        responses=LibraryImportSerializer,
    )
    def post(self, request: Request, import_id: UUID) -> Response:
        body = self.validate_body(ImportStartSerializer)
        destinations = body.pop("destinations")
        options = ImportOptions(
            kinds_by_shelf={entry["shelf"]: entry["kind"] for entry in destinations}, **body
        )
        library_import = start_import(owner=self.user, import_id=import_id, options=options)
        return self.build_response(LibraryImportSerializer, library_import)


class LibraryExportView(ApiView):
    # The CSV is wrapped in JSON, because a text response loses its byte order mark in the client.
    @extend_schema(operation_id="export_library", responses=LibraryExportSerializer)
    def get(self, request: Request) -> Response:
        enforce_rate_limit("export", self.user.id)
        return self.build_response(LibraryExportSerializer, {"csv": build_library_csv(self.user)})
