from functools import lru_cache
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, QuerySet
from django.utils import timezone
from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, Token

from shelfhop.accounts.models import User, select_blocked_user_ids
from shelfhop.core.compiled.queries import prepare_query
from shelfhop.core.errors import NotAuthenticatedError

SESSION_ID_CLAIM = "session_id"
MAX_CACHED_TOKEN_COUNT = 4096


def get_session_id(token: Token) -> UUID:
    return UUID(token[SESSION_ID_CLAIM])


def decode_session_id(encoded_token: str, token_class: type[Token]) -> UUID:
    """Check the signature, expiry and type of `encoded_token`, and return its session's id."""
    try:
        return get_session_id(token_class(encoded_token))  # type: ignore[arg-type]
    except TokenError as error:
        raise NotAuthenticatedError from error


@prepare_query
def select_session_user(*, session_id: UUID) -> QuerySet[User]:
    blocked_user_ids = ArraySubquery(select_blocked_user_ids(OuterRef("id")))
    users = User.objects.filter(device_sessions=session_id, is_active=True)
    # The annotation fills the cached property of the same name.
    return users.annotate(blocked_user_ids=blocked_user_ids)  # type: ignore[no-redef]


def get_session_user(session_id: UUID) -> User:
    user = select_session_user(session_id=session_id).fetch_first()
    if user is None:
        raise NotAuthenticatedError
    return user


@lru_cache(MAX_CACHED_TOKEN_COUNT)
def decode_access_token(encoded_token: bytes) -> AccessToken:
    """A client sends one token many times. The caller must check the expiry of a cached one."""
    return AccessToken(encoded_token)  # type: ignore[arg-type]


class SessionJWTAuthentication(JWTAuthentication):
    """Accepts an access token only while its `DeviceSession` exists."""

    def get_validated_token(self, raw_token: bytes) -> Token:
        try:
            token = decode_access_token(raw_token)
            token.check_exp(current_time=timezone.now())
        except TokenError as error:
            raise NotAuthenticatedError from error
        return token

    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        return get_session_user(get_session_id(validated_token))


class SessionJWTScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "shelfhop.accounts.authentication.SessionJWTAuthentication"
