from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from shelfhop.accounts.views.account import AccountView
from shelfhop.notifications import services
from shelfhop.notifications.selectors import get_preferences
from shelfhop.notifications.serializers import (
    DeviceTokenSerializer,
    NotificationPreferencesSerializer,
)


class NotificationPreferencesView(AccountView):
    @extend_schema(
        operation_id="get_notification_preferences", responses=NotificationPreferencesSerializer
    )
    def get(self, request: Request) -> Response:
        preferences = get_preferences(user=self.user)
        return self.build_response(NotificationPreferencesSerializer, preferences)

    @extend_schema(
        operation_id="update_notification_preferences",
        request=NotificationPreferencesSerializer,
        responses=NotificationPreferencesSerializer,
    )
    def patch(self, request: Request) -> Response:
        toggles = self.validate_body(NotificationPreferencesSerializer)
        preferences = services.update_preferences(user=self.user, toggles=toggles)
        return self.build_response(NotificationPreferencesSerializer, preferences)


class DeviceTokenView(AccountView):
    @extend_schema(
        operation_id="register_device_token", request=DeviceTokenSerializer, responses={204: None}
    )
    def put(self, request: Request) -> Response:
        body = self.validate_body(DeviceTokenSerializer)
        services.register_device_token(user=self.user, session_id=self.session_id, **body)
        return Response(status=204)
