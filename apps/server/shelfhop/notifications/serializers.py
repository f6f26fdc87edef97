from typing import Any

from rest_framework import serializers

from shelfhop.core.fields import EnumField
from shelfhop.notifications.models import (
    DeviceToken,
    NotificationCategory,
    NotificationPreferences,
    NotificationSubjectType,
)


class NotificationSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    category = EnumField(NotificationCategory)
    title = serializers.CharField()
    body = serializers.CharField()
    subject_type = EnumField(NotificationSubjectType)
    subject_id = serializers.UUIDField(allow_null=True)


class NotificationPreferencesSerializer(serializers.Serializer[NotificationPreferences]):
    matches = serializers.BooleanField()
    messages = serializers.BooleanField()
    exchanges = serializers.BooleanField()
    communities = serializers.BooleanField()
    unread_email = serializers.BooleanField()


class DeviceTokenSerializer(serializers.Serializer[DeviceToken]):
    token = serializers.CharField(max_length=255)
    platform = EnumField(DeviceToken.Platform)
