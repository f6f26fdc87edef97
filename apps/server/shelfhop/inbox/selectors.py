from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet, TextChoices

from shelfhop.accounts.models import Block, User
from shelfhop.accounts.selectors import USER_SUMMARY_FIELDS
from shelfhop.chat.models import Participant
from shelfhop.exchanges.models import Exchange
from shelfhop.exchanges.selectors import get_active_exchanges

PARTICIPANT_ROWS = Participant.objects.select_related("peer", "last_message").only(
    *("conversation", "last_message", "last_message_at", "unread_count"),
    *("last_read_sequence", "peer_last_read_sequence", "peer__is_active"),
    *(f"peer__{name}" for name in USER_SUMMARY_FIELDS),
)


class ConversationFilter(TextChoices):
    ALL = "all"
    EXCHANGES = "exchanges"
    UNREAD = "unread"


class ConversationStatus(TextChoices):
    OPEN = "open"
    # The viewer blocked the peer.
    BLOCKED = "blocked"
    # The peer blocked the viewer, or is deleted or suspended.
    CLOSED = "closed"


@dataclass(frozen=True)
class ConversationRow:
    participant: Participant
    status: ConversationStatus
    exchange: Exchange | None


def select_participants(user: User) -> QuerySet[Participant]:
    return PARTICIPANT_ROWS.visible_to(user)


def list_participants(*, user: User, conversation_filter: str) -> QuerySet[Participant]:
    """A conversation is listed from its first message on."""
    participants = select_participants(user).filter(last_message_at__isnull=False)
    if conversation_filter == ConversationFilter.UNREAD:
        participants = participants.filter(unread_count__gt=0)
    elif conversation_filter == ConversationFilter.EXCHANGES:
        conversation_ids = Exchange.objects.filter_active(user).values("conversation_id")
        participants = participants.filter(conversation_id__in=conversation_ids)
    return participants.order_by("-last_message_at", "-id")


def count_conversations(*, user: User) -> dict[str, int]:
    return {
        name: list_participants(user=user, conversation_filter=name).count()
        for name in (ConversationFilter.EXCHANGES, ConversationFilter.UNREAD)
    }


def get_conversation_row(*, user: User, conversation_id: UUID) -> ConversationRow:
    participant = select_participants(user).get(conversation_id=conversation_id)
    return build_conversation_rows(user=user, participants=[participant])[0]


def build_conversation_rows(
    *, user: User, participants: list[Participant]
) -> list[ConversationRow]:
    conversation_ids = [participant.conversation_id for participant in participants]
    exchanges = get_active_exchanges(user=user, conversation_ids=conversation_ids)
    blocked_peer_ids = user.blocked_user_ids & {participant.peer_id for participant in participants}
    own_blocked_ids: set[UUID] = set()
    if blocked_peer_ids:
        own_blocks = Block.objects.filter(blocker=user, blocked_id__in=blocked_peer_ids)
        own_blocked_ids.update(own_blocks.values_list("blocked_id", flat=True))

    def get_status(peer: User) -> ConversationStatus:
        if peer.id in own_blocked_ids:
            return ConversationStatus.BLOCKED
        if peer.id in blocked_peer_ids or not peer.is_active:
            return ConversationStatus.CLOSED
        return ConversationStatus.OPEN

    return [
        ConversationRow(
            participant=participant,
            status=get_status(participant.peer),
            exchange=exchanges.get(participant.conversation_id),
        )
        for participant in participants
    ]
