"""What happens to exchanges with the passing of time."""

from datetime import timedelta

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from shelfhop.chat.cards import CancellationReason
from shelfhop.exchanges.models import IS_OPEN, Exchange, Reminder
from shelfhop.exchanges.notifications import notify_reminder
from shelfhop.exchanges.services.locks import lock_exchange
from shelfhop.exchanges.services.transitions import apply_cancellation

PIN_RETENTION = timedelta(days=30)


def cancel_expired_exchanges() -> None:
    now = timezone.now()
    for candidate in Exchange.objects.filter(IS_OPEN, expires_at__lte=now):
        with transaction.atomic():
            exchange = lock_exchange(exchange_id=candidate.id, user=candidate.proposer)
            # A user may have acted between the query and the lock.
            if exchange.expires_at and exchange.expires_at <= now:
                apply_cancellation(exchange=exchange, reason=CancellationReason.EXPIRED, actor=None)


@transaction.atomic
def send_due_reminders() -> None:
    # A locked reminder is being replaced by a transition, or sent by another run.
    reminders = (
        Reminder.objects.filter(due_at__lte=timezone.now())
        .select_related("exchange__give_book", "exchange__return_book")
        .select_for_update(of=["self"], skip_locked=True)
    )
    for reminder in reminders:
        notify_reminder(reminder)
        reminder.delete()


def erase_old_pins() -> None:
    closed_exchanges = Exchange.objects.exclude(IS_OPEN)
    erase_pins(closed_exchanges.filter(updated_at__lte=timezone.now() - PIN_RETENTION))


def erase_pins(exchanges: QuerySet[Exchange]) -> None:
    exchanges.filter(meeting_lat__isnull=False).update(
        meeting_lat=None, meeting_lng=None, meeting_label=""
    )
