from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from shelfhop.accounts.base_views import ApiView
from shelfhop.core.pagination import decode_cursor, encode_cursor
from shelfhop.search.criteria import build_search_criteria
from shelfhop.search.selectors import (
    MAX_NEARBY_COUNT,
    SearchPosition,
    count_listings_by_cell,
    count_nearby_listings,
    search_listings,
)
from shelfhop.search.serializers import (
    NearbyCountSerializer,
    SearchCriteriaSerializer,
    SearchMapSerializer,
    SearchPageSerializer,
    SearchQuerySerializer,
)

CURSOR_SCOPE = "search"


def decode_position(cursor: str) -> SearchPosition:
    filter_index, squared_distance, item_id = decode_cursor(cursor, scope=CURSOR_SCOPE)
    return SearchPosition(filter_index, squared_distance, UUID(item_id))


class SearchView(ApiView):
    pagination_class = None

    @extend_schema(
        operation_id="search_listings",
        parameters=[SearchQuerySerializer],
        responses=SearchPageSerializer,
    )
    def get(self, request: Request) -> Response:
        parameters = self.validate_query(SearchQuerySerializer)
        cursor = parameters.pop("cursor", None)
        page = search_listings(
            criteria=build_search_criteria(user=self.user, **parameters),
            after=decode_position(cursor) if cursor else None,
            page_size=self.page_size,
        )
        position = page.next_position
        return self.build_response(
            SearchPageSerializer,
            {
                "results": page.listings,
                "next_cursor": encode_cursor(position, scope=CURSOR_SCOPE) if position else None,
                "is_corrected": page.is_corrected,
            },
        )


class SearchMapView(ApiView):
    @extend_schema(
        operation_id="get_search_map",
        parameters=[SearchCriteriaSerializer],
        responses=SearchMapSerializer,
    )
    def get(self, request: Request) -> Response:
        parameters = self.validate_query(SearchCriteriaSerializer)
        criteria = build_search_criteria(user=self.user, **parameters)
        cells = count_listings_by_cell(criteria)
        return self.build_response(SearchMapSerializer, {"cells": cells})


class NearbyCountView(ApiView):
    @extend_schema(operation_id="get_nearby_count", responses=NearbyCountSerializer)
    def get(self, request: Request) -> Response:
        count = count_nearby_listings(user=self.user)
        return self.build_response(
            NearbyCountSerializer, {"count": count, "is_capped": count == MAX_NEARBY_COUNT}
        )
