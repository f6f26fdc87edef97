from uuid import UUID

from django.db.models import QuerySet

from shelfhop.accounts.models import User
from shelfhop.accounts.selectors import is_blocked_between
from shelfhop.chat.models import Conversation, Message
from shelfhop.core.errors import NotFoundError


def list_messages(
    *, user: User, conversation_id: UUID, before_sequence: int | None = None
) -> QuerySet[Message]:
    if not Conversation.objects.visible_to(user).filter(id=conversation_id).exists():
        raise NotFoundError
    messages = Message.objects.filter(conversation_id=conversation_id).order_by("-sequence")
    return messages.filter(sequence__lt=before_sequence) if before_sequence else messages


def is_conversation_open(conversation: Conversation) -> bool:
    has_inactive_user = User.objects.filter(id__in=conversation.user_ids, is_active=False).exists()
    return not has_inactive_user and not is_blocked_between(*conversation.user_ids)
