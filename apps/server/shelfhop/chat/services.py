"""Chat writes. The lock on a conversation's row guards its messages and its participants."""

from typing import Any
from uuid import UUID

from django.db import transaction

from shelfhop.accounts.models import User, select_blocked_user_ids
from shelfhop.chat.errors import ConversationClosedError
from shelfhop.chat.events import MESSAGE_NEW, MESSAGE_READ
from shelfhop.chat.models import Conversation, Message, Participant
from shelfhop.chat.selectors import is_conversation_open, select_conversation, select_message
from shelfhop.chat.updates import update_last_sequence, update_participants
from shelfhop.core.errors import InvalidInputError, NotFoundError
from shelfhop.core.rate_limits import enforce_rate_limit
from shelfhop.core.socket_events import publish_event
from shelfhop.notifications.models import NotificationCategory, NotificationSubjectType
from shelfhop.notifications.services import send_notification

EMAILED_MESSAGE_TYPES = (Message.Type.TEXT, Message.Type.PROPOSAL)


@transaction.atomic
def open_conversation(*, user: User, peer_id: UUID) -> Conversation:
    """Return the pair's conversation, and create it if they have none."""
    if peer_id == user.id:
        raise InvalidInputError({"user_id": ["You can't message yourself."]})
    first_user_id, second_user_id = sorted([user.id, peer_id])
    pair = {"first_user_id": first_user_id, "second_user_id": second_user_id}
    if stored_conversation := Conversation.objects.filter(**pair).first():
        return stored_conversation

    if not User.objects.visible_to(user).filter(id=peer_id).exists():
        raise NotFoundError
    enforce_rate_limit("conversation", user.id)
    conversation, is_created = Conversation.objects.get_or_create(
        first_user_id=first_user_id, second_user_id=second_user_id
    )
    if is_created:
        Participant.objects.bulk_create(
            [
                Participant(conversation=conversation, user=user, peer_id=peer_id),
                Participant(conversation=conversation, user_id=peer_id, peer=user),
            ]
        )
    return conversation


@transaction.atomic
def send_message(*, user: User, message_id: UUID, conversation_id: UUID, body: str) -> Message:
    """A repeated `message_id` returns the stored message and changes nothing."""
    enforce_rate_limit("message", user.id)
    conversation = lock_conversation(conversation_id=conversation_id, user=user)
    if stored_message := select_message(message_id=message_id).fetch_first():
        if (stored_message.sender_id, stored_message.conversation_id) != (user.id, conversation_id):
            raise NotFoundError
        return stored_message
    if not is_conversation_open(conversation):
        raise ConversationClosedError

    message = Message(id=message_id, conversation=conversation, sender=user, body=body)
    append_message(message)
    send_notification(
        user_ids=[conversation.get_peer_id(user.id)],
        category=NotificationCategory.MESSAGES,
        title=user.display_name,
        body=body,
        subject_type=NotificationSubjectType.CONVERSATION,
        subject_id=conversation.id,
    )
    return message


@transaction.atomic
def create_card(
    *, conversation_id: UUID, sender: User | None, message_type: str, payload: dict[str, Any]
) -> None:
    conversation = Conversation.objects.select_for_update(no_key=True).get(id=conversation_id)
    append_message(
        Message(conversation=conversation, sender=sender, type=message_type, payload=payload)
    )


@transaction.atomic
def mark_conversation_read(*, user: User, conversation_id: UUID, sequence: int) -> None:
    """Move `user`'s read position forward to `sequence`; an earlier one changes nothing."""
    conversation = lock_conversation(conversation_id=conversation_id, user=user)
    participant = conversation.participants.get(user=user)
    sequence = min(sequence, conversation.last_sequence)
    if sequence <= participant.last_read_sequence:
        return

    later_messages = conversation.messages.filter(sequence__gt=sequence)
    participant.last_read_sequence = sequence
    participant.unread_count = later_messages.exclude(sender=user).count()
    if participant.unread_count == 0:
        participant.unread_since = None
        participant.is_unread_email_sent = False
    participant.save(
        update_fields=["last_read_sequence", "unread_count", "unread_since", "is_unread_email_sent"]
    )

    recipient_ids = [user.id]
    # Read under the lock, since a block can follow authentication.
    if participant.peer_id not in select_blocked_user_ids(user.id):
        conversation.participants.filter(peer=user).update(peer_last_read_sequence=sequence)
        recipient_ids.append(participant.peer_id)
    receipt = {"conversation_id": conversation_id, "user_id": user.id, "sequence": sequence}
    publish_event(MESSAGE_READ, user_ids=recipient_ids, payload=receipt)


def remove_message(*, message: Message) -> None:
    """Erase the text for staff. The row stays, since sequences have no gaps."""
    message.body = ""
    message.is_removed = True
    message.save(update_fields=["body", "is_removed"])


def lock_conversation(*, conversation_id: UUID, user: User) -> Conversation:
    return select_conversation(
        user=user, conversation_id=conversation_id, is_locked=True
    ).fetch_one()


def append_message(message: Message) -> None:
    """Store and publish `message`, whose conversation the caller has locked."""
    conversation = message.conversation
    conversation.last_sequence += 1
    message.sequence = conversation.last_sequence
    message.save(force_insert=True)
    update_last_sequence(message=message)
    update_participants(message=message, is_emailed=message.type in EMAILED_MESSAGE_TYPES)
    publish_event(MESSAGE_NEW, user_ids=conversation.user_ids, payload=message)
