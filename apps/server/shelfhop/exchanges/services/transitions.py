"""The effects that every change of state has: deadlines, the card, the event, the notification."""

from datetime import datetime, timedelta

from django.db.models import QuerySet
from django.utils import timezone

from shelfhop.accounts.models import User
from shelfhop.chat.cards import CancellationReason, ExchangeState
from shelfhop.chat.models import Message
from shelfhop.chat.services import create_card
from shelfhop.core.socket_events import publish_event
from shelfhop.exchanges.events import EXCHANGE_UPDATE
from shelfhop.exchanges.models import IS_OPEN, OPEN_STATES, Exchange, Reminder
from shelfhop.exchanges.notifications import notify_transition
from shelfhop.exchanges.services.locks import lock_exchanges
from shelfhop.exchanges.services.reservations import release_items

PROPOSAL_LIFETIME = timedelta(days=14)
AGREEMENT_LIFETIME = timedelta(days=21)
EXPIRY_REMINDER_ADVANCE = timedelta(days=2)
MEETING_REMINDER_ADVANCE = timedelta(hours=2)
COMPLETION_REMINDER_DELAY = timedelta(days=1)

CARD_TYPES = {
    ExchangeState.PROPOSED: Message.Type.PROPOSAL,
    ExchangeState.ACCEPTED: Message.Type.RESPONSE,
    ExchangeState.DECLINED: Message.Type.RESPONSE,
    ExchangeState.CANCELLED: Message.Type.RESPONSE,
    ExchangeState.MEETING_SET: Message.Type.MEETING,
    ExchangeState.COMPLETED_ONE: Message.Type.COMPLETION,
    ExchangeState.COMPLETED: Message.Type.COMPLETION,
}


def apply_transition(*, exchange: Exchange, state: ExchangeState, actor: User | None) -> None:
    """Save `exchange`, which is locked or new, in `state`. `actor` is None for an expiry."""
    exchange.state = state
    exchange.updated_at = timezone.now()
    exchange.expires_at = compute_expiry(exchange)
    exchange.save()
    replace_reminders(exchange)

    create_card(
        conversation_id=exchange.conversation_id,
        sender=actor,
        message_type=CARD_TYPES[state],
        payload={
            "exchange_id": str(exchange.id),
            "kind": exchange.kind,
            "state": state,
            "cancellation_reason": exchange.cancellation_reason,
        },
    )
    publish_event(EXCHANGE_UPDATE, user_ids=exchange.user_ids, payload=exchange)
    notify_transition(exchange=exchange, actor=actor)


def apply_cancellation(
    *, exchange: Exchange, reason: CancellationReason, actor: User | None
) -> None:
    release_items(exchange)
    exchange.cancellation_reason = reason
    apply_transition(exchange=exchange, state=ExchangeState.CANCELLED, actor=actor)


def cancel_open_exchanges(
    exchanges: QuerySet[Exchange], *, reason: CancellationReason, actors: list[User]
) -> None:
    """Each exchange has one of `actors` as a party, and the caller holds their locks."""
    for exchange in lock_exchanges(exchanges.filter(IS_OPEN)):
        actor = next(actor for actor in actors if actor.id in exchange.user_ids)
        apply_cancellation(exchange=exchange, reason=reason, actor=actor)


def compute_expiry(exchange: Exchange) -> datetime | None:
    if exchange.state not in OPEN_STATES:
        return None
    if exchange.state == ExchangeState.PROPOSED:
        return exchange.updated_at + PROPOSAL_LIFETIME
    return max(exchange.updated_at, exchange.meeting_at or exchange.updated_at) + AGREEMENT_LIFETIME


def replace_reminders(exchange: Exchange) -> None:
    due_times: dict[str, datetime] = {}
    if exchange.expires_at:
        due_times[Reminder.Kind.EXPIRY] = exchange.expires_at - EXPIRY_REMINDER_ADVANCE
    if exchange.state == ExchangeState.MEETING_SET and exchange.meeting_at:
        due_times[Reminder.Kind.MEETING] = exchange.meeting_at - MEETING_REMINDER_ADVANCE
    if exchange.state == ExchangeState.COMPLETED_ONE:
        due_times[Reminder.Kind.COMPLETION] = exchange.updated_at + COMPLETION_REMINDER_DELAY

    exchange.reminders.all().delete()
    Reminder.objects.bulk_create(
        Reminder(exchange=exchange, kind=kind, due_at=due_at)
        for kind, due_at in due_times.items()
        if due_at > exchange.updated_at
    )
