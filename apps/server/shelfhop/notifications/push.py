from typing import Protocol, TypedDict
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from shelfhop.core.socket_events import publish_event
from shelfhop.notifications.events import NOTIFICATION_NEW


class Notification(TypedDict):
    id: str
    category: str
    title: str
    body: str
    subject_type: str
    subject_id: str | None


class PushBackend(Protocol):
    def send_push(self, *, user_ids: list[UUID], notification: Notification) -> None: ...


class SocketPushBackend:
    """Reaches running apps only. A vendor's backend would address `DeviceToken` rows instead."""

    def send_push(self, *, user_ids: list[UUID], notification: Notification) -> None:
        publish_event(NOTIFICATION_NEW, user_ids=user_ids, payload=notification)


def get_push_backend() -> PushBackend:
    backend: PushBackend = import_string(settings.PUSH_BACKEND)()
    return backend
