"""The user's own account. These routes also serve a user who has no profile yet."""

from typing import cast
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework_simplejwt.tokens import Token

from shelfhop.accounts.authentication import get_session_id
from shelfhop.accounts.base_views import ApiView
from shelfhop.accounts.serializers.credentials import EmailCodeSerializer, PasswordChangeSerializer
from shelfhop.accounts.serializers.users import (
    MeSerializer,
    PrivacySerializer,
    ProfilePhotoSerializer,
    ProfileSerializer,
)
from shelfhop.accounts.services import credentials, lifecycle, profiles, sessions
from shelfhop.core.rate_limits import enforce_rate_limit


class AccountView(ApiView):
    permission_classes = (IsAuthenticated,)

    @property
    def session_id(self) -> UUID:
        return get_session_id(cast("Token", self.request.auth))


class MeView(AccountView):
    @extend_schema(operation_id="get_me", responses=MeSerializer)
    def get(self, request: Request) -> Response:
        return self.build_response(MeSerializer, self.user)

    @extend_schema(operation_id="update_profile", request=ProfileSerializer, responses=MeSerializer)
    def put(self, request: Request) -> Response:
        user = profiles.update_profile(user=self.user, **self.validate_body(ProfileSerializer))
        return self.build_response(MeSerializer, user)

    @extend_schema(operation_id="delete_account", responses={204: None})
    def delete(self, request: Request) -> Response:
        lifecycle.delete_account(user_id=self.user.id)
        return Response(status=204)


class PrivacyView(AccountView):
    @extend_schema(operation_id="update_privacy", request=PrivacySerializer, responses=MeSerializer)
    def patch(self, request: Request) -> Response:
        user = profiles.update_privacy(user=self.user, **self.validate_body(PrivacySerializer))
        return self.build_response(MeSerializer, user)


class ProfilePhotoView(AccountView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="upload_profile_photo", request=ProfilePhotoSerializer, responses=MeSerializer
    )
    def put(self, request: Request) -> Response:
        enforce_rate_limit("upload", self.user.id)
        image = self.validate_body(ProfilePhotoSerializer)["file"]
        user = profiles.set_profile_photo(user=self.user, image=image)
        return self.build_response(MeSerializer, user)

    @extend_schema(operation_id="delete_profile_photo", responses={200: MeSerializer})
    def delete(self, request: Request) -> Response:
        user = profiles.set_profile_photo(user=self.user, image=None)
        return self.build_response(MeSerializer, user)


class LogoutView(AccountView):
    @extend_schema(operation_id="revoke_session", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        sessions.revoke_sessions(self.user.device_sessions.filter(id=self.session_id))
        return Response(status=204)


class PasswordChangeView(AccountView):
    @extend_schema(
        operation_id="change_password", request=PasswordChangeSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        body = self.validate_body(PasswordChangeSerializer)
        credentials.change_password(user=self.user, session_id=self.session_id, **body)
        return Response(status=204)


class EmailVerificationRequestView(AccountView):
    @extend_schema(operation_id="request_email_verification", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        credentials.request_email_verification(user=self.user)
        return Response(status=204)


class EmailVerificationView(AccountView):
    @extend_schema(operation_id="verify_email", request=EmailCodeSerializer, responses=MeSerializer)
    def post(self, request: Request) -> Response:
        user = credentials.verify_email(user=self.user, **self.validate_body(EmailCodeSerializer))
        return self.build_response(MeSerializer, user)
