from django.db.models import QuerySet

from shelfhop.accounts.models import User
from shelfhop.notifications.models import NotificationPreferences


def get_preferences(*, user: User) -> NotificationPreferences:
    return NotificationPreferences.objects.filter(user=user).first() or NotificationPreferences()


def list_users_with_toggle(toggle_name: str) -> QuerySet[User]:
    """Return the active users who have not turned `toggle_name` off."""
    return User.objects.filter(is_active=True).exclude(
        **{f"notification_preferences__{toggle_name}": False}
    )
