from uuid import UUID

from django.db.models import QuerySet

from shelfhop.accounts.models import User
from shelfhop.core.compiled.queries import prepare_query
from shelfhop.notifications.models import NotificationCategory, NotificationPreferences


def get_preferences(*, user: User) -> NotificationPreferences:
    return NotificationPreferences.objects.filter(user=user).first() or NotificationPreferences()


def list_users_with_toggle(toggle_name: str) -> QuerySet[User]:
    """Return the active users who have not turned `toggle_name` off."""
    return User.objects.filter(is_active=True).exclude(
        **{f"notification_preferences__{toggle_name}": False}
    )


@prepare_query
def select_recipient_ids(
    *, user_ids: list[UUID], category: NotificationCategory
) -> QuerySet[User, UUID]:
    return list_users_with_toggle(category).filter(id__any=user_ids).values_list("id", flat=True)
