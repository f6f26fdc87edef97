from typing import Any

from rest_framework import serializers

from shelfhop.chat.cards import CancellationReason, ExchangeKind, ExchangeState
from shelfhop.chat.models import MAX_MESSAGE_LENGTH, MAX_SEQUENCE, Message
from shelfhop.core.fields import LENGTH_MESSAGES, EnumField
from shelfhop.core.serialization import RowSerializer


class CardPayloadSerializer(serializers.Serializer[Any]):
    """The exchange as it was right after the transition that the card records."""

    exchange_id = serializers.UUIDField()
    kind = EnumField(ExchangeKind)
    state = EnumField(ExchangeState)
    cancellation_reason = EnumField(CancellationReason, allow_null=True)


class MessageSerializer(RowSerializer[Message]):
    id = serializers.UUIDField()
    conversation_id = serializers.UUIDField()
    sequence = serializers.IntegerField(help_text="Counts from 1 in each conversation; no gaps.")
    sender_id = serializers.UUIDField(allow_null=True)
    type = EnumField(Message.Type)
    body = serializers.CharField()
    payload = CardPayloadSerializer(allow_null=True)
    is_removed = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class NewMessageSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(help_text="Made by the phone; a repeat returns the first result.")
    conversation_id = serializers.UUIDField()
    body = serializers.CharField(
        max_length=MAX_MESSAGE_LENGTH,
        error_messages={**LENGTH_MESSAGES, "blank": "Write a message."},
    )


class MessageListQuerySerializer(serializers.Serializer[Any]):
    before_sequence = serializers.IntegerField(min_value=1, max_value=MAX_SEQUENCE, required=False)


class ReadPositionSerializer(serializers.Serializer[Any]):
    sequence = serializers.IntegerField(min_value=1, max_value=MAX_SEQUENCE)


class ReadReceiptSerializer(serializers.Serializer[Any]):
    conversation_id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    sequence = serializers.IntegerField()
