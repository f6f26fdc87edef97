from datetime import datetime
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from shelfhop.accounts.serializers.users import PositionSerializer, UserIdentitySerializer
from shelfhop.catalog.serializers import BookSerializer
from shelfhop.chat.cards import CancellationReason, ExchangeKind, ExchangeState
from shelfhop.core.fields import LENGTH_MESSAGES, EnumField
from shelfhop.exchanges.meetings import LOCAL_TIME_FORMAT
from shelfhop.exchanges.models import (
    MAX_MEETING_LABEL_LENGTH,
    MAX_RATING_COMMENT_LENGTH,
    Exchange,
    Meeting,
    Rating,
)

STARS_MESSAGE = "Choose from 1 to 5 stars."


@extend_schema_field(
    {
        "type": "string",
        "pattern": r"^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}$",
        "description": "The wall clock in the exchange's time_zone.",
    }
)
class LocalTimeField(serializers.CharField):
    def to_internal_value(self, data: Any) -> Any:
        try:
            return datetime.strptime(super().to_internal_value(data), LOCAL_TIME_FORMAT)  # noqa: DTZ007
        except ValueError as error:
            raise serializers.ValidationError("Choose a date and a time.") from error

    def to_representation(self, value: Any) -> str:
        return f"{value:{LOCAL_TIME_FORMAT}}"


class MeetingSerializer(serializers.Serializer[Meeting]):
    label = serializers.CharField()  # type: ignore[assignment]
    starts_at = serializers.DateTimeField()
    local_time = LocalTimeField()
    pin = PositionSerializer(allow_null=True, help_text="Null once erased.")


class ExchangeSerializer(serializers.Serializer[Exchange]):
    """An exchange as one of its two users sees it."""

    id = serializers.UUIDField()
    conversation_id = serializers.UUIDField()
    proposer_id = serializers.UUIDField()
    receiver_id = serializers.UUIDField()
    kind = EnumField(ExchangeKind)
    state = EnumField(ExchangeState)
    cancellation_reason = EnumField(CancellationReason, allow_null=True)
    give_item_id = serializers.UUIDField(allow_null=True)
    return_item_id = serializers.UUIDField(allow_null=True)
    give_book = BookSerializer()
    return_book = BookSerializer(allow_null=True)
    is_waiting = serializers.BooleanField(
        help_text="True for a proposal with an item that another exchange has reserved."
    )
    time_zone = serializers.CharField()
    meeting = MeetingSerializer(allow_null=True)
    completed_by = serializers.SerializerMethodField()
    can_rate = serializers.SerializerMethodField()
    expires_at = serializers.DateTimeField(allow_null=True)
    updated_at = serializers.DateTimeField()

    def get_completed_by(self, exchange: Exchange) -> list[UUID]:
        if exchange.state == ExchangeState.COMPLETED:
            return exchange.user_ids
        return [exchange.first_completed_by_id] if exchange.first_completed_by_id else []

    def get_can_rate(self, exchange: Exchange) -> bool:
        return exchange.can_be_rated_by(self.context["viewer"])


class ExchangeUpdateSerializer(serializers.Serializer[Exchange]):
    exchange_id = serializers.UUIDField(source="id")
    conversation_id = serializers.UUIDField()
    state = EnumField(ExchangeState)


class ExchangeListQuerySerializer(serializers.Serializer[Any]):
    conversation_id = serializers.UUIDField()


class ProposalSerializer(serializers.Serializer[Any]):
    conversation_id = serializers.UUIDField()
    give_item_id = serializers.UUIDField(
        help_text="In a two-way exchange, the proposer's item. In a gift, either user's."
    )
    return_item_id = serializers.UUIDField(
        allow_null=True, default=None, help_text="In a two-way exchange, the receiver's item."
    )


class NewMeetingSerializer(serializers.Serializer[Any]):
    label = serializers.CharField(  # type: ignore[assignment]
        max_length=MAX_MEETING_LABEL_LENGTH,
        error_messages={"blank": "Name the place.", **LENGTH_MESSAGES},
    )
    local_time = LocalTimeField()
    pin = PositionSerializer()


class RatingSerializer(serializers.Serializer[Rating]):
    id = serializers.UUIDField()
    rater = UserIdentitySerializer()
    stars = serializers.IntegerField()
    comment = serializers.CharField()
    created_at = serializers.DateTimeField()


class NewRatingSerializer(serializers.Serializer[Any]):
    exchange_id = serializers.UUIDField()
    stars = serializers.IntegerField(
        min_value=1,
        max_value=5,
        error_messages={"min_value": STARS_MESSAGE, "max_value": STARS_MESSAGE},
    )
    comment = serializers.CharField(
        max_length=MAX_RATING_COMMENT_LENGTH,
        allow_blank=True,
        default="",
        error_messages=LENGTH_MESSAGES,
    )
