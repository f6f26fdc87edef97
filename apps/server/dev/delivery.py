"""Stand-ins that log SMS, mail and push. `GET /dev/deliveries/<recipient>` lists SMS and mail."""

from collections.abc import Sequence
from typing import cast
from uuid import UUID

import structlog
from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

from shelfhop.core.redis import build_redis_key, get_redis
from shelfhop.notifications.push import Notification, SocketPushBackend

RETENTION_SECONDS = 600

logger = structlog.get_logger("shelfhop.dev")


def record_delivery(*, recipient: str, text: str) -> None:
    logger.info("delivery", recipient=recipient, text=text)
    key = build_redis_key("deliveries", recipient)
    get_redis().lpush(key, text)
    get_redis().expire(key, RETENTION_SECONDS)


def list_deliveries(recipient: str) -> list[str]:
    """Return the texts sent to `recipient`, newest first."""
    return cast("list[str]", get_redis().lrange(build_redis_key("deliveries", recipient), 0, -1))


class LoggingSmsBackend:
    def send_sms(self, *, phone: str, text: str) -> None:
        record_delivery(recipient=phone, text=text)


class LoggingEmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            for recipient in message.to:
                record_delivery(recipient=recipient, text=f"{message.subject}\n{message.body}")
        return len(email_messages)


class LoggingPushBackend(SocketPushBackend):
    def send_push(self, *, user_ids: list[UUID], notification: Notification) -> None:
        logger.info("push", recipient_count=len(user_ids), title=notification["title"])
        super().send_push(user_ids=user_ids, notification=notification)
