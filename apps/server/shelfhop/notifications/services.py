from collections.abc import Iterable
from uuid import UUID, uuid4

from django.db import transaction
from django.utils.text import Truncator

from shelfhop.accounts.locks import lock_active_user
from shelfhop.accounts.models import User
from shelfhop.core.errors import NotAuthenticatedError
from shelfhop.core.task_queue import enqueue_task
from shelfhop.notifications.models import (
    DeviceToken,
    NotificationCategory,
    NotificationPreferences,
    NotificationSubjectType,
)
from shelfhop.notifications.push import Notification
from shelfhop.notifications.tasks import fan_out_notification

MAX_BODY_LENGTH = 180


def send_notification(
    *,
    user_ids: Iterable[UUID],
    category: NotificationCategory,
    title: str,
    body: str,
    subject_type: NotificationSubjectType,
    subject_id: UUID | None = None,
) -> None:
    """After the commit, notify those of `user_ids` who have `category` turned on."""
    recipient_ids = [str(user_id) for user_id in user_ids]
    if not recipient_ids:
        return
    notification = Notification(
        id=str(uuid4()),
        category=category,
        title=title,
        body=Truncator(body).chars(MAX_BODY_LENGTH),
        subject_type=subject_type,
        subject_id=str(subject_id) if subject_id else None,
    )
    enqueue_task(fan_out_notification, user_ids=recipient_ids, notification=notification)


@transaction.atomic
def update_preferences(*, user: User, toggles: dict[str, bool]) -> NotificationPreferences:
    preferences, _ = NotificationPreferences.objects.update_or_create(
        user=lock_active_user(user), defaults=toggles
    )
    return preferences


@transaction.atomic
def register_device_token(*, user: User, session_id: UUID, token: str, platform: str) -> None:
    """Give `token` to this session, taking it from any account that held it."""
    session = user.device_sessions.select_for_update(no_key=True).filter(id=session_id).first()
    if session is None:
        raise NotAuthenticatedError
    session.device_tokens.exclude(token=token).delete()
    DeviceToken.objects.update_or_create(
        token=token, defaults={"session": session, "platform": platform}
    )
