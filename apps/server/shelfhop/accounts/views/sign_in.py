"""The routes that a guest can call."""

from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from shelfhop.accounts.base_views import GuestApiView
from shelfhop.accounts.serializers.credentials import (
    EmailSerializer,
    LoginSerializer,
    PasswordResetSerializer,
    PhoneCodeSentSerializer,
    PhoneCodeSerializer,
    PhoneSerializer,
    RefreshSerializer,
    RegistrationSerializer,
    SignInOptionsSerializer,
    TokenPairSerializer,
)
from shelfhop.accounts.services import credentials, sessions
from shelfhop.core.rate_limits import enforce_rate_limit


class SignInOptionsView(GuestApiView):
    @extend_schema(operation_id="get_sign_in_options", responses=SignInOptionsSerializer)
    def get(self, request: Request) -> Response:
        options = {"is_phone_sign_in_available": settings.SMS_BACKEND is not None}
        return self.build_response(SignInOptionsSerializer, options)


class RegistrationView(GuestApiView):
    @extend_schema(
        operation_id="register_user",
        request=RegistrationSerializer,
        responses={201: TokenPairSerializer},
    )
    def post(self, request: Request) -> Response:
        body = self.validate_body(RegistrationSerializer)
        enforce_rate_limit("registration_per_address", self.client_address)
        tokens = credentials.register_user(**body)
        return self.build_response(TokenPairSerializer, tokens, status=201)


class LoginView(GuestApiView):
    @extend_schema(
        operation_id="sign_in_with_password", request=LoginSerializer, responses=TokenPairSerializer
    )
    def post(self, request: Request) -> Response:
        body = self.validate_body(LoginSerializer)
        enforce_rate_limit("login_per_address", self.client_address)
        return self.build_response(TokenPairSerializer, credentials.sign_in_with_password(**body))


class RefreshView(GuestApiView):
    @extend_schema(
        operation_id="refresh_session", request=RefreshSerializer, responses=TokenPairSerializer
    )
    def post(self, request: Request) -> Response:
        tokens = sessions.refresh_session(**self.validate_body(RefreshSerializer))
        return self.build_response(TokenPairSerializer, tokens)


class PhoneCodeRequestView(GuestApiView):
    @extend_schema(
        operation_id="request_phone_code",
        request=PhoneSerializer,
        responses=PhoneCodeSentSerializer,
    )
    def post(self, request: Request) -> Response:
        body = self.validate_body(PhoneSerializer)
        enforce_rate_limit("code_per_address", self.client_address)
        credentials.request_phone_code(**body)
        return self.build_response(PhoneCodeSentSerializer, body)


class PhoneSignInView(GuestApiView):
    @extend_schema(
        operation_id="sign_in_with_phone",
        request=PhoneCodeSerializer,
        responses=TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        body = self.validate_body(PhoneCodeSerializer)
        enforce_rate_limit("code_attempt_per_address", self.client_address)
        return self.build_response(TokenPairSerializer, credentials.sign_in_with_phone(**body))


class PasswordResetRequestView(GuestApiView):
    @extend_schema(
        operation_id="request_password_reset", request=EmailSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        body = self.validate_body(EmailSerializer)
        enforce_rate_limit("code_per_address", self.client_address)
        credentials.request_password_reset(**body)
        return Response(status=204)


class PasswordResetView(GuestApiView):
    @extend_schema(
        operation_id="reset_password",
        request=PasswordResetSerializer,
        responses=TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        body = self.validate_body(PasswordResetSerializer)
        enforce_rate_limit("code_attempt_per_address", self.client_address)
        return self.build_response(TokenPairSerializer, credentials.reset_password(**body))
