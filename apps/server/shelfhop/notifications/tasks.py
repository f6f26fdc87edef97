from celery import shared_task

from shelfhop.notifications.push import Notification, get_push_backend
from shelfhop.notifications.selectors import list_users_with_toggle


@shared_task
def fan_out_notification(*, user_ids: list[str], notification: Notification) -> None:
    recipients = list_users_with_toggle(notification["category"]).filter(id__in=user_ids)
    if recipient_ids := list(recipients.values_list("id", flat=True)):
        get_push_backend().send_push(user_ids=recipient_ids, notification=notification)
