"""Registration, sign-in, passwords and email verification."""

from uuid import UUID

from django.conf import settings
from django.contrib.auth.hashers import make_password
from django.db import IntegrityError, transaction

from shelfhop.accounts.errors import InvalidCredentialsError, PhoneSignInUnavailableError
from shelfhop.accounts.locks import lock_active_user, lock_users
from shelfhop.accounts.models import User, VerificationCode
from shelfhop.accounts.services.codes import consume_code, issue_code
from shelfhop.accounts.services.sessions import TokenPair, create_session, revoke_sessions
from shelfhop.accounts.tasks import send_code_email, send_code_sms
from shelfhop.core.errors import InvalidInputError, PermissionDeniedError
from shelfhop.core.rate_limits import enforce_rate_limit
from shelfhop.core.task_queue import enqueue_task

Purpose = VerificationCode.Purpose


@transaction.atomic
def register_user(*, email: str, password: str) -> TokenPair:
    try:
        user = User.objects.create_user(email, password)
    except IntegrityError as error:
        message = "This email already has an account. Sign in instead."
        raise InvalidInputError({"email": [message]}) from error
    return create_session(user=user)


def sign_in_with_password(*, email: str, password: str) -> TokenPair:
    enforce_rate_limit("login_per_account", email)
    user = User.objects.filter(email=email).first()
    if user is None:
        make_password(password)  # An unknown address must take as long as a wrong password.
        raise InvalidCredentialsError
    if not user.check_password(password):
        raise InvalidCredentialsError

    with transaction.atomic():
        locked_user = lock_users([user.id])[user.id]
        # A reset that committed during the slow check has not revoked this session.
        if locked_user.password != user.password:
            raise InvalidCredentialsError
        return create_session(user=locked_user)


def request_phone_code(*, phone: str) -> None:
    if settings.SMS_BACKEND is None:
        raise PhoneSignInUnavailableError
    with transaction.atomic():
        code = issue_code(purpose=Purpose.PHONE_SIGN_IN, destination=phone)
        enforce_rate_limit("sms_per_server", "server", fail_closed=True)
        enqueue_task(send_code_sms, phone=phone, code=code)


def sign_in_with_phone(*, phone: str, code: str) -> TokenPair:
    consume_code(purpose=Purpose.PHONE_SIGN_IN, destination=phone, code=code)
    user, _ = User.objects.get_or_create(phone=phone, defaults={"password": make_password(None)})
    return create_session(user=user)


def request_password_reset(*, email: str) -> None:
    # An unknown address gets a stored code too, so that no later response reveals it as unknown.
    code = issue_code(purpose=Purpose.PASSWORD_RESET, destination=email)
    enqueue_task(send_code_email, email=email, purpose=Purpose.PASSWORD_RESET, code=code)


def reset_password(*, email: str, code: str, password: str) -> TokenPair:
    consume_code(purpose=Purpose.PASSWORD_RESET, destination=email, code=code)
    with transaction.atomic():
        user = User.objects.select_for_update(no_key=True).get(email=email)
        user.set_password(password)
        user.is_email_verified = True
        user.save(update_fields=["password", "is_email_verified"])
        revoke_sessions(user.device_sessions.all())
        return create_session(user=user)


@transaction.atomic
def change_password(
    *, user: User, session_id: UUID, current_password: str, new_password: str
) -> None:
    """Set the password and sign every other device out."""
    enforce_rate_limit("login_per_account", user.email)
    user = lock_active_user(user)
    if not user.check_password(current_password):
        raise InvalidInputError({"current_password": ["This is not your current password."]})
    user.set_password(new_password)
    user.save(update_fields=["password"])
    revoke_sessions(user.device_sessions.exclude(id=session_id))


def get_required_email(user: User) -> str:
    if user.email is None:
        raise PermissionDeniedError("The account has no email address.")
    return user.email


def request_email_verification(*, user: User) -> None:
    email = get_required_email(user)
    code = issue_code(purpose=Purpose.EMAIL_VERIFICATION, destination=email)
    enqueue_task(send_code_email, email=email, purpose=Purpose.EMAIL_VERIFICATION, code=code)


def verify_email(*, user: User, code: str) -> User:
    email = get_required_email(user)
    consume_code(purpose=Purpose.EMAIL_VERIFICATION, destination=email, code=code)
    user.is_email_verified = True
    user.save(update_fields=["is_email_verified"])
    return user
