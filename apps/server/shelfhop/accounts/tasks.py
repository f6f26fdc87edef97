from celery import shared_task
from django.contrib.sessions.models import Session
from django.utils import timezone

from shelfhop.accounts.emails import send_email
from shelfhop.accounts.models import DeviceSession, User, VerificationCode
from shelfhop.accounts.services.sessions import revoke_sessions
from shelfhop.accounts.sms import get_sms_backend

EMAIL_SUBJECTS: dict[str, str] = {
    VerificationCode.Purpose.PASSWORD_RESET: "Reset your Shelfhop password",
    VerificationCode.Purpose.EMAIL_VERIFICATION: "Confirm your email for Shelfhop",
}


def format_code_text(code: str) -> str:
    return f"{code} is your Shelfhop code. It works for 10 minutes."


# OSError is the base of both SMTP and `requests` failures.
@shared_task(autoretry_for=(OSError,), retry_backoff=2, max_retries=3)
def send_code_sms(*, phone: str, code: str) -> None:
    get_sms_backend().send_sms(phone=phone, text=format_code_text(code))


@shared_task(autoretry_for=(OSError,), retry_backoff=2, max_retries=3)
def send_code_email(*, email: str, purpose: str, code: str) -> None:
    if not User.objects.filter(email=email, is_active=True).exists():
        return
    body = f"{format_code_text(code)}\n\nIf you didn't ask for it, you can ignore this email."
    send_email(address=email, subject=EMAIL_SUBJECTS[purpose], body=body)


@shared_task
def purge_expired_credentials() -> None:
    now = timezone.now()
    VerificationCode.objects.filter(expires_at__lte=now).delete()
    revoke_sessions(DeviceSession.objects.filter(expires_at__lte=now))
    Session.objects.filter(expire_date__lte=now).delete()
