"""One verification-code mechanism for phone sign-in, password reset and email verification."""

import secrets
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from shelfhop.accounts.errors import (
    CodeAttemptsExceededError,
    CodeExpiredError,
    CodeIncorrectError,
)
from shelfhop.accounts.models import VerificationCode
from shelfhop.core.rate_limits import enforce_rate_limit

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def hash_code(*, purpose: str, destination: str, code: str) -> str:
    return salted_hmac(purpose, f"{destination}:{code}", algorithm="sha256").hexdigest()


def issue_code(*, purpose: VerificationCode.Purpose, destination: str) -> str:
    """Return a new code, which replaces any earlier one for this purpose and destination."""
    # Fails closed: without Redis the code could not be delivered, and guesses would be unlimited.
    enforce_rate_limit("code_per_destination", f"{purpose}:{destination}", fail_closed=True)
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    VerificationCode.objects.update_or_create(
        purpose=purpose,
        destination=destination,
        defaults={
            "code_hash": hash_code(purpose=purpose, destination=destination, code=code),
            "attempt_count": 0,
            "expires_at": timezone.now() + CODE_LIFETIME,
        },
    )
    return code


def consume_code(*, purpose: VerificationCode.Purpose, destination: str, code: str) -> None:
    """Use the code up, or raise. Durable, so that a caller's rollback cannot undo an attempt."""
    with transaction.atomic(durable=True):
        stored_code = (
            VerificationCode.objects.select_for_update()
            .filter(purpose=purpose, destination=destination, expires_at__gt=timezone.now())
            .first()
        )
        if stored_code is None:
            raise CodeExpiredError
        if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
            raise CodeAttemptsExceededError

        code_hash = hash_code(purpose=purpose, destination=destination, code=code)
        if constant_time_compare(code_hash, stored_code.code_hash):
            stored_code.delete()
            return
        stored_code.attempt_count += 1
        stored_code.save(update_fields=["attempt_count"])

    if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        raise CodeAttemptsExceededError
    raise CodeIncorrectError
