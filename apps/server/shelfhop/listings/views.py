from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from shelfhop.accounts.base_views import ApiView
from shelfhop.library.serializers import ItemSummarySerializer
from shelfhop.listings.selectors import (
    get_listing_detail,
    get_user_profile,
    get_visible_user,
    list_user_items,
)
from shelfhop.listings.serializers import (
    ListingDetailSerializer,
    UserItemQuerySerializer,
    UserProfileSerializer,
)


class ListingView(ApiView):
    @extend_schema(operation_id="get_listing", responses=ListingDetailSerializer)
    def get(self, request: Request, item_id: UUID) -> Response:
        detail = get_listing_detail(viewer=self.user, item_id=item_id)
        return self.build_response(ListingDetailSerializer, detail)


class UserProfileView(ApiView):
    @extend_schema(operation_id="get_user_profile", responses=UserProfileSerializer)
    def get(self, request: Request, user_id: UUID) -> Response:
        profile = get_user_profile(viewer=self.user, user_id=user_id)
        return self.build_response(UserProfileSerializer, profile)


class UserItemListView(ApiView):
    @extend_schema(
        operation_id="list_user_items",
        parameters=[UserItemQuerySerializer],
        responses=ItemSummarySerializer(many=True),
    )
    def get(self, request: Request, user_id: UUID) -> Response:
        """Newest first. Reserved items are included, and gone items are not."""
        kind = self.validate_query(UserItemQuerySerializer)["kind"]
        owner = get_visible_user(viewer=self.user, user_id=user_id)
        items = list_user_items(viewer=self.user, owner=owner, kind=kind)
        return self.build_page_response(ItemSummarySerializer, items)
