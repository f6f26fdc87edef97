from typing import Any

from django.dispatch import receiver

from shelfhop.accounts.models import User
from shelfhop.accounts.signals import user_deleted
from shelfhop.notifications.models import NotificationPreferences


@receiver(user_deleted)
def delete_preferences(user: User, **kwargs: Any) -> None:
    NotificationPreferences.objects.filter(user=user).delete()
