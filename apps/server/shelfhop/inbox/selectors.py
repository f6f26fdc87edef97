from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import QuerySet, TextChoices

from shelfhop.accounts.models import Block, User
from shelfhop.accounts.selectors import USER_SUMMARY_FIELDS
from shelfhop.chat.models import Participant
from shelfhop.core.compiled.queries import prepare_query
from shelfhop.exchanges.models import Exchange, get_ratable_since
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


def filter_participants(
    user: User, conversation_filter: ConversationFilter, *, ratable_since: datetime
) -> QuerySet[Participant]:
    """A conversation is listed from its first message on."""
    participants = PARTICIPANT_ROWS.visible_to(user).filter(last_message_at__isnull=False)
    if conversation_filter == ConversationFilter.UNREAD:
        return participants.filter(unread_count__gt=0)
    if conversation_filter == ConversationFilter.EXCHANGES:
        exchanges = Exchange.objects.filter_active(user, ratable_since=ratable_since)
        return participants.filter(conversation__in=exchanges.values("conversation"))
    return participants


@prepare_query
def select_participants(
    *, user: User, conversation_filter: ConversationFilter, ratable_since: datetime
) -> QuerySet[Participant]:
    participants = filter_participants(user, conversation_filter, ratable_since=ratable_since)
    return participants.order_by("-last_message_at", "-id")


def count_conversations(*, user: User) -> dict[str, int]:
    return {
        name: filter_participants(user, name, ratable_since=get_ratable_since()).count()
        for name in (ConversationFilter.EXCHANGES, ConversationFilter.UNREAD)
    }


def get_conversation_row(*, user: User, conversation_id: UUID) -> ConversationRow:
    participant = PARTICIPANT_ROWS.visible_to(user).get(conversation_id=conversation_id)
    return build_conversation_rows(user=user, participants=[participant])[0]


def build_conversation_rows(
    *, user: User, participants: list[Participant]
) -> list[ConversationRow]:
    conversation_ids = [participant.conversation_id for participant in participants]
    exchanges = get_active_exchanges(user=user, conversation_ids=conversation_ids)
    blocked_peer_ids = {participant.peer_id for participant in participants}.intersection(
        user.blocked_user_ids
    )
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
