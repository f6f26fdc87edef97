from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from shelfhop.accounts.base_views import ApiView
from shelfhop.communities.selectors import list_board_posts
from shelfhop.communities.serializers import (
    BoardPostInputSerializer,
    BoardPostQuerySerializer,
    BoardPostSerializer,
)
from shelfhop.communities.services.posts import create_board_post, delete_board_post


class BoardPostListView(ApiView):
    @extend_schema(
        operation_id="list_board_posts",
        parameters=[BoardPostQuerySerializer],
        responses=BoardPostSerializer(many=True),
    )
    def get(self, request: Request, community_id: UUID) -> Response:
        kind = self.validate_query(BoardPostQuerySerializer).get("kind")
        posts = list_board_posts(user=self.user, community_id=community_id, kind=kind)
        return self.build_page_response(BoardPostSerializer, posts)

    @extend_schema(
        operation_id="create_board_post",
        request=BoardPostInputSerializer,
        responses={201: BoardPostSerializer},
    )
    def post(self, request: Request, community_id: UUID) -> Response:
        body = self.validate_body(BoardPostInputSerializer)
        post = create_board_post(user=self.user, community_id=community_id, **body)
        return self.build_response(BoardPostSerializer, post, status=201)


class BoardPostView(ApiView):
    @extend_schema(operation_id="delete_board_post", responses={204: None})
    def delete(self, request: Request, post_id: UUID) -> Response:
        delete_board_post(user=self.user, post_id=post_id)
        return Response(status=204)
