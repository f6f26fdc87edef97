from typing import Any

from rest_framework import serializers

from shelfhop.accounts.models import User
from shelfhop.accounts.serializers.users import UserSummarySerializer
from shelfhop.chat.serializers import MessageSerializer
from shelfhop.core.fields import EnumField
from shelfhop.core.serialization import RowSerializer
from shelfhop.exchanges.serializers import ExchangeSerializer
from shelfhop.inbox.selectors import ConversationFilter, ConversationStatus


class PeerSerializer(UserSummarySerializer):
    """The other user of a conversation. A block hides where that user is."""

    def is_blocked(self, user: User) -> bool:
        return user.id in self.context["viewer"].blocked_user_ids

    def get_city_name(self, user: User) -> str | None:
        return None if self.is_blocked(user) else super().get_city_name(user)

    def get_distance_km(self, user: User) -> int | None:
        return None if self.is_blocked(user) else super().get_distance_km(user)


class ConversationSerializer(RowSerializer[Any]):
    id = serializers.UUIDField(source="participant.conversation_id")
    peer = PeerSerializer(source="participant.peer")
    status = EnumField(ConversationStatus)
    last_message = MessageSerializer(source="participant.last_message", allow_null=True)
    unread_count = serializers.IntegerField(source="participant.unread_count")
    last_read_sequence = serializers.IntegerField(source="participant.last_read_sequence")
    peer_last_read_sequence = serializers.IntegerField(source="participant.peer_last_read_sequence")
    exchange = ExchangeSerializer(
        allow_null=True, help_text="The latest open exchange, or else the latest one to rate."
    )


class ConversationListQuerySerializer(serializers.Serializer[Any]):
    filter = EnumField(ConversationFilter, default=ConversationFilter.ALL.value)


class ConversationCountsSerializer(serializers.Serializer[Any]):
    exchanges = serializers.IntegerField()
    unread = serializers.IntegerField()


class NewConversationSerializer(serializers.Serializer[Any]):
    user_id = serializers.UUIDField()
