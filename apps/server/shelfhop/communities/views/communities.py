from typing import cast
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from shelfhop.accounts.base_views import ApiView
from shelfhop.communities.rankings import list_ranking
from shelfhop.communities.selectors import get_community, list_communities, list_community_listings
from shelfhop.communities.serializers import (
    CommunityDetailSerializer,
    CommunityInputSerializer,
    CommunityQuerySerializer,
    CommunitySerializer,
    RankingEntrySerializer,
    TextQuerySerializer,
)
from shelfhop.communities.services.communities import (
    CommunityDetails,
    create_community,
    delete_administered_community,
    update_community,
)
from shelfhop.library.selectors import load_listings
from shelfhop.library.serializers import ListingSerializer


class CommunityApiView(ApiView):
    def build_community_response(self, community_id: UUID, *, status: int = 200) -> Response:
        community = get_community(user=self.user, community_id=community_id)
        return self.build_response(CommunityDetailSerializer, community, status=status)


class CommunityListView(CommunityApiView):
    @extend_schema(
        operation_id="list_communities",
        parameters=[CommunityQuerySerializer],
        responses=CommunitySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        query = self.validate_query(CommunityQuerySerializer)
        communities = list_communities(user=self.user, **query)
        return self.build_page_response(CommunitySerializer, communities)

    @extend_schema(
        operation_id="create_community",
        request=CommunityInputSerializer,
        responses={201: CommunityDetailSerializer},
    )
    def post(self, request: Request) -> Response:
        details = cast("CommunityDetails", self.validate_body(CommunityInputSerializer))
        community = create_community(user=self.user, details=details)
        return self.build_community_response(community.id, status=201)


class CommunityView(CommunityApiView):
    @extend_schema(operation_id="get_community", responses=CommunityDetailSerializer)
    def get(self, request: Request, community_id: UUID) -> Response:
        return self.build_community_response(community_id)

    @extend_schema(
        operation_id="update_community",
        request=CommunityInputSerializer,
        responses=CommunityDetailSerializer,
    )
    def put(self, request: Request, community_id: UUID) -> Response:
        details = cast("CommunityDetails", self.validate_body(CommunityInputSerializer))
        update_community(user=self.user, community_id=community_id, details=details)
        return self.build_community_response(community_id)

    @extend_schema(operation_id="delete_community", responses={204: None})
    def delete(self, request: Request, community_id: UUID) -> Response:
        delete_administered_community(user=self.user, community_id=community_id)
        return Response(status=204)


class CommunityListingListView(ApiView):
    @extend_schema(
        operation_id="list_community_listings",
        parameters=[TextQuerySerializer],
        responses=ListingSerializer(many=True),
    )
    def get(self, request: Request, community_id: UUID) -> Response:
        query = self.validate_query(TextQuerySerializer)
        items = list_community_listings(user=self.user, community_id=community_id, **query)
        listings = load_listings([item.id for item in self.read_page(items)])
        return self.build_list_response(ListingSerializer, listings)


class RankingView(ApiView):
    @extend_schema(
        operation_id="list_community_ranking", responses=RankingEntrySerializer(many=True)
    )
    def get(self, request: Request, community_id: UUID) -> Response:
        entries = list_ranking(user=self.user, community_id=community_id)
        return self.build_list_response(RankingEntrySerializer, entries)
