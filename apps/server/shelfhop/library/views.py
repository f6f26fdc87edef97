from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from shelfhop.accounts.base_views import ApiView
from shelfhop.core.rate_limits import enforce_rate_limit
from shelfhop.library.models import LibraryItem
from shelfhop.library.photos import add_photo, remove_photo
from shelfhop.library.selectors import get_item_with_want_count, select_library_items
from shelfhop.library.serializers import (
    ItemPhotoUploadSerializer,
    LibraryItemCreateSerializer,
    LibraryItemListSerializer,
    LibraryItemSerializer,
    LibraryItemUpdateSerializer,
)
from shelfhop.library.services import create_item, remove_item, update_item


class LibraryView(ApiView):
    def build_item_response(self, item_id: UUID, *, status: int = 200) -> Response:
        item = get_item_with_want_count(owner=self.user, item_id=item_id)
        return self.build_response(LibraryItemSerializer, item, status=status)


class LibraryItemListView(LibraryView):
    @extend_schema(
        operation_id="list_library_items",
        parameters=[LibraryItemListSerializer],
        responses=LibraryItemSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        query = self.validate_query(LibraryItemListSerializer)
        self.page_size = query["page_size"]
        items = select_library_items(owner=self.user, kind=LibraryItem.Kind(query["kind"]))
        return self.build_page_response(LibraryItemSerializer, items)

    @extend_schema(
        operation_id="create_library_item",
        request=LibraryItemCreateSerializer,
        responses={201: LibraryItemSerializer},
    )
    def post(self, request: Request) -> Response:
        item = create_item(owner=self.user, **self.validate_body(LibraryItemCreateSerializer))
        return self.build_item_response(item.id, status=201)


class LibraryItemView(LibraryView):
    @extend_schema(operation_id="get_library_item", responses=LibraryItemSerializer)
    def get(self, request: Request, item_id: UUID) -> Response:
        return self.build_item_response(item_id)

    @extend_schema(
        operation_id="update_library_item",
        request=LibraryItemUpdateSerializer,
        responses=LibraryItemSerializer,
    )
    def put(self, request: Request, item_id: UUID) -> Response:
        fields = self.validate_body(LibraryItemUpdateSerializer)
        update_item(owner=self.user, item_id=item_id, **fields)
        return self.build_item_response(item_id)

    @extend_schema(operation_id="delete_library_item", responses={204: None})
    def delete(self, request: Request, item_id: UUID) -> Response:
        remove_item(owner=self.user, item_id=item_id)
        return Response(status=204)


class ItemPhotoView(LibraryView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="upload_item_photo",
        request=ItemPhotoUploadSerializer,
        responses=LibraryItemSerializer,
    )
    def put(self, request: Request, item_id: UUID, photo_id: UUID) -> Response:
        enforce_rate_limit("upload", self.user.id)
        image = self.validate_body(ItemPhotoUploadSerializer)["file"]
        add_photo(owner=self.user, item_id=item_id, photo_id=photo_id, image=image)
        return self.build_item_response(item_id)

    @extend_schema(operation_id="delete_item_photo", responses={200: LibraryItemSerializer})
    def delete(self, request: Request, item_id: UUID, photo_id: UUID) -> Response:
        remove_photo(owner=self.user, item_id=item_id, photo_id=photo_id)
        return self.build_item_response(item_id)
