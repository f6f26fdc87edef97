from dataclasses import dataclass
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from shelfhop.accounts.authentication import SESSION_ID_CLAIM, decode_session_id
from shelfhop.accounts.errors import AccountSuspendedError
from shelfhop.accounts.models import DeviceSession, User
from shelfhop.core.errors import NotAuthenticatedError
from shelfhop.core.socket_events import close_session_sockets


@dataclass(frozen=True)
class TokenPair:
    access: str
    refresh: str
    user: User


def issue_tokens(*, user: User, session_id: UUID) -> TokenPair:
    refresh_token = RefreshToken.for_user(user)
    refresh_token[SESSION_ID_CLAIM] = str(session_id)
    return TokenPair(access=str(refresh_token.access_token), refresh=str(refresh_token), user=user)


def create_session(*, user: User) -> TokenPair:
    if not user.is_active:
        raise AccountSuspendedError
    expires_at = timezone.now() + RefreshToken.lifetime
    session = DeviceSession.objects.create(user=user, expires_at=expires_at)
    return issue_tokens(user=user, session_id=session.id)


@transaction.atomic
def refresh_session(*, refresh: str) -> TokenPair:
    """Extend the session. The old refresh token stays valid, in case the response is lost."""
    session = (
        DeviceSession.objects.select_for_update(of=["self"])
        .select_related("user")
        .filter(id=decode_session_id(refresh, RefreshToken), user__is_active=True)
        .first()
    )
    if session is None:
        raise NotAuthenticatedError
    session.expires_at = timezone.now() + RefreshToken.lifetime
    session.save(update_fields=["expires_at"])
    return issue_tokens(user=session.user, session_id=session.id)


@transaction.atomic
def revoke_sessions(sessions: QuerySet[DeviceSession]) -> None:
    session_ids = list(sessions.values_list("id", flat=True))
    DeviceSession.objects.filter(id__in=session_ids).delete()
    close_session_sockets(session_ids)
