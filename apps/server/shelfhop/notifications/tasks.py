from uuid import UUID

from celery import shared_task

from shelfhop.notifications.models import NotificationCategory
from shelfhop.notifications.push import Notification, get_push_backend
from shelfhop.notifications.selectors import select_recipient_ids


@shared_task
def fan_out_notification(*, user_ids: list[str], notification: Notification) -> None:
    recipient_ids = select_recipient_ids(
        user_ids=list(map(UUID, user_ids)), category=NotificationCategory(notification["category"])
    ).fetch_rows()
    if recipient_ids:
        get_push_backend().send_push(user_ids=recipient_ids, notification=notification)
