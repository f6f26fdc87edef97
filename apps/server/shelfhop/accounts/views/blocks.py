from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from shelfhop.accounts.base_views import ApiView
from shelfhop.accounts.selectors import list_blocks
from shelfhop.accounts.serializers.users import BlockSerializer
from shelfhop.accounts.services.blocks import block_user, unblock_user


class BlockListView(ApiView):
    @extend_schema(operation_id="list_blocks", responses=BlockSerializer(many=True))
    def get(self, request: Request) -> Response:
        return self.build_page_response(BlockSerializer, list_blocks(user=self.user))


class BlockView(ApiView):
    @extend_schema(operation_id="block_user", request=None, responses={204: None})
    def put(self, request: Request, user_id: UUID) -> Response:
        block_user(user=self.user, blocked_id=user_id)
        return Response(status=204)

    @extend_schema(operation_id="unblock_user", responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        unblock_user(user=self.user, blocked_id=user_id)
        return Response(status=204)
