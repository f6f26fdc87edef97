from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from shelfhop.accounts.base_views import ApiView
from shelfhop.chat.selectors import list_messages
from shelfhop.chat.serializers import (
    MessageListQuerySerializer,
    MessageSerializer,
    ReadPositionSerializer,
)
from shelfhop.chat.services import mark_conversation_read


class MessageListView(ApiView):
    page_size = 30

    @extend_schema(
        operation_id="list_messages",
        parameters=[MessageListQuerySerializer],
        responses=MessageSerializer(many=True),
    )
    def get(self, request: Request, conversation_id: UUID) -> Response:
        """Newest first."""
        query = self.validate_query(MessageListQuerySerializer)
        messages = list_messages(user=self.user, conversation_id=conversation_id, **query)
        return self.build_page_response(MessageSerializer, messages)


class ReadPositionView(ApiView):
    @extend_schema(
        operation_id="mark_conversation_read", request=ReadPositionSerializer, responses={204: None}
    )
    def post(self, request: Request, conversation_id: UUID) -> Response:
        body = self.validate_body(ReadPositionSerializer)
        mark_conversation_read(user=self.user, conversation_id=conversation_id, **body)
        return Response(status=204)
