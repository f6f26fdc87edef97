from django.db import models

from shelfhop.accounts.models import DeviceSession, User


class NotificationCategory(models.TextChoices):
    """Each value names a column of `NotificationPreferences`."""

    MATCHES = "matches"
    MESSAGES = "messages"
    EXCHANGES = "exchanges"
    COMMUNITIES = "communities"


class NotificationSubjectType(models.TextChoices):
    """What a tap on the notification opens."""

    CONVERSATION = "conversation"
    MATCHES = "matches"
    COMMUNITY = "community"


class NotificationPreferences(models.Model):
    """A user without a row has every toggle on."""

    user = models.OneToOneField(
        User, models.CASCADE, primary_key=True, related_name="notification_preferences"
    )
    matches = models.BooleanField(default=True)
    messages = models.BooleanField(default=True)
    exchanges = models.BooleanField(default=True)
    communities = models.BooleanField(default=True)
    unread_email = models.BooleanField(default=True)


class DeviceToken(models.Model):
    """Belongs to one session at a time, and is deleted with it."""

    class Platform(models.TextChoices):
        IOS = "ios"
        ANDROID = "android"

    token = models.CharField(max_length=255, primary_key=True)
    session = models.ForeignKey(DeviceSession, models.CASCADE, related_name="device_tokens")
    platform = models.CharField(max_length=7, choices=Platform)
    updated_at = models.DateTimeField(auto_now=True)
