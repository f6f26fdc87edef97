from uuid import UUID

from celery import shared_task

from shelfhop.chat.unread_emails import claim_due_peer_ids, send_unread_email
from shelfhop.core.task_queue import enqueue_task


@shared_task
def send_unread_emails() -> None:
    for user_id, peer_ids in claim_due_peer_ids().items():
        enqueue_task(deliver_unread_email, user_id=user_id, peer_ids=peer_ids)


# OSError is the base of SMTP failures.
@shared_task(autoretry_for=(OSError,), retry_backoff=60, max_retries=3)
def deliver_unread_email(*, user_id: UUID, peer_ids: list[UUID]) -> None:
    send_unread_email(user_id=user_id, peer_ids=peer_ids)
