from smtplib import SMTPDataError, SMTPRecipientsRefused

import structlog
from django.core.mail import send_mail

logger = structlog.get_logger(__name__)


def send_email(*, address: str, subject: str, body: str) -> None:
    """Drop an email that the mail server refuses. Raise `OSError` when it is unavailable."""
    try:
        send_mail(subject, body, from_email=None, recipient_list=[address])
    except (SMTPRecipientsRefused, SMTPDataError) as error:
        # The exception's text holds the address.
        logger.warning("email_refused", cause=type(error).__name__)
