from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from shelfhop.accounts.base_views import ApiView
from shelfhop.chat.services import open_conversation
from shelfhop.exchanges.models import get_ratable_since
from shelfhop.inbox.selectors import (
    ConversationFilter,
    build_conversation_rows,
    count_conversations,
    get_conversation_row,
    select_participants,
)
from shelfhop.inbox.serializers import (
    ConversationCountsSerializer,
    ConversationListQuerySerializer,
    ConversationSerializer,
    NewConversationSerializer,
)


class ConversationListView(ApiView):
    @extend_schema(
        operation_id="list_conversations",
        parameters=[ConversationListQuerySerializer],
        responses=ConversationSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        query = self.validate_query(ConversationListQuerySerializer)
        participants = select_participants(
            user=self.user,
            conversation_filter=ConversationFilter(query["filter"]),
            ratable_since=get_ratable_since(),
        )
        rows = build_conversation_rows(user=self.user, participants=self.read_page(participants))
        return self.build_list_response(ConversationSerializer, rows)

    @extend_schema(
        operation_id="open_conversation",
        request=NewConversationSerializer,
        responses=ConversationSerializer,
    )
    def post(self, request: Request) -> Response:
        """Return the conversation with `user_id`, and create it if there is none."""
        body = self.validate_body(NewConversationSerializer)
        conversation = open_conversation(user=self.user, peer_id=body["user_id"])
        row = get_conversation_row(user=self.user, conversation_id=conversation.id)
        return self.build_response(ConversationSerializer, row)


class ConversationCountsView(ApiView):
    @extend_schema(operation_id="get_conversation_counts", responses=ConversationCountsSerializer)
    def get(self, request: Request) -> Response:
        counts = count_conversations(user=self.user)
        return self.build_response(ConversationCountsSerializer, counts)


class ConversationView(ApiView):
    @extend_schema(operation_id="get_conversation", responses=ConversationSerializer)
    def get(self, request: Request, conversation_id: UUID) -> Response:
        row = get_conversation_row(user=self.user, conversation_id=conversation_id)
        return self.build_response(ConversationSerializer, row)
