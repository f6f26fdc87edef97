from typing import Protocol

import requests
from django.conf import settings
from django.utils.module_loading import import_string

GATEWAY_TIMEOUT_SECONDS = 10


class SmsBackend(Protocol):
    def send_sms(self, *, phone: str, text: str) -> None: ...


class HttpSmsBackend:
    """Posts `{to, text}` to the operator's own gateway."""

    def send_sms(self, *, phone: str, text: str) -> None:
        response = requests.post(
            settings.SMS_GATEWAY_URL,
            json={"to": phone, "text": text},
            headers={"Authorization": f"Bearer {settings.SMS_GATEWAY_TOKEN}"},
            timeout=GATEWAY_TIMEOUT_SECONDS,
        )
        response.raise_for_status()


def get_sms_backend() -> SmsBackend:
    backend: SmsBackend = import_string(str(settings.SMS_BACKEND))()
    return backend
