from typing import Any

from django.dispatch import receiver

from shelfhop.accounts.models import User
from shelfhop.accounts.signals import user_deleted
from shelfhop.moderation.services import delete_reviewed_reports


@receiver(user_deleted)
def delete_reports_of_deleted_user(user: User, **kwargs: Any) -> None:
    delete_reviewed_reports(user_ids=[user.id])
