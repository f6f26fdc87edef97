from celery import shared_task

from shelfhop.exchanges.services.schedule import (
    cancel_expired_exchanges,
    erase_old_pins,
    send_due_reminders,
)


@shared_task
def expire_exchanges() -> None:
    cancel_expired_exchanges()


@shared_task
def send_exchange_reminders() -> None:
    send_due_reminders()


@shared_task
def erase_meeting_pins() -> None:
    erase_old_pins()
