"""The rows that change with each new message."""

from django.db.models import Case, DateTimeField, F, IntegerField, Q, When
from django.db.models.functions import Coalesce

from shelfhop.chat.models import Conversation, Message, Participant
from shelfhop.core.compiled.updates import Update, prepare_update


@prepare_update
def update_last_sequence(*, message: Message) -> Update:
    conversations = Conversation.objects.filter(id=message.conversation_id)
    return Update(conversations, {"last_sequence": message.sequence})


@prepare_update
def update_participants(*, message: Message, is_emailed: bool) -> Update:
    """The message is unread for everyone but its sender, who may be null."""
    is_sender = Q(user=message.sender_id)
    values_by_field: dict[str, object] = {
        "last_message": message.id,
        "last_message_at": message.created_at,
        "unread_count": F("unread_count")
        + Case(When(is_sender, then=0), default=1, output_field=IntegerField()),
    }
    if is_emailed:
        values_by_field["unread_since"] = Case(
            When(is_sender, then="unread_since"),
            default=Coalesce("unread_since", message.created_at, output_field=DateTimeField()),
            output_field=DateTimeField(),
        )
    return Update(Participant.objects.filter(conversation=message.conversation_id), values_by_field)
