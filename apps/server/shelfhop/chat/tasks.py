from celery import shared_task

from shelfhop.chat.unread_emails import send_due_emails


@shared_task
def send_unread_emails() -> None:
    send_due_emails()
