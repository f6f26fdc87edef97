from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from shelfhop.accounts.base_views import ApiView
from shelfhop.catalog.serializers import (
    BookSerializer,
    CatalogSearchSerializer,
    IsbnLookupSerializer,
)
from shelfhop.catalog.services import lookup_isbn, search_catalog
from shelfhop.core.serialization import validate_data


class CatalogSearchView(ApiView):
    @extend_schema(
        operation_id="search_catalog",
        parameters=[CatalogSearchSerializer],
        responses=BookSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        text = self.validate_query(CatalogSearchSerializer)["text"]
        books = search_catalog(text=text, user=self.user)
        return self.build_list_response(BookSerializer, books)


class IsbnLookupView(ApiView):
    @extend_schema(operation_id="lookup_isbn", responses=BookSerializer)
    def get(self, request: Request, isbn: str) -> Response:
        isbn13 = validate_data(IsbnLookupSerializer, {"isbn": isbn})["isbn"]
        return self.build_response(BookSerializer, lookup_isbn(isbn13=isbn13, user=self.user))
