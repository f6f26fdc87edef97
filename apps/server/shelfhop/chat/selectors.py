from uuid import UUID

from django.db.models import QuerySet

from shelfhop.accounts.models import User
from shelfhop.accounts.selectors import can_interact
from shelfhop.chat.models import Conversation, Message
from shelfhop.core.compiled.queries import CompiledQuery, prepare_query


@prepare_query
def select_conversation(
    *, user: User, conversation_id: UUID, is_locked: bool = False
) -> QuerySet[Conversation]:
    conversations = Conversation.objects.visible_to(user).filter(id=conversation_id)
    return conversations.select_for_update(no_key=True) if is_locked else conversations


def list_messages(
    *, user: User, conversation_id: UUID, before_sequence: int | None = None
) -> CompiledQuery[Message]:
    conversation = select_conversation(user=user, conversation_id=conversation_id).fetch_one()
    return select_messages(conversation_id=conversation.id, before_sequence=before_sequence)


@prepare_query
def select_messages(*, conversation_id: UUID, before_sequence: int | None) -> QuerySet[Message]:
    messages = Message.objects.filter(conversation=conversation_id).order_by("-sequence")
    return messages if before_sequence is None else messages.filter(sequence__lt=before_sequence)


@prepare_query
def select_message(*, message_id: UUID) -> QuerySet[Message]:
    return Message.objects.filter(id=message_id)


def is_conversation_open(conversation: Conversation) -> bool:
    return can_interact(*conversation.user_ids)
