from typing import Any

from django.dispatch import receiver

from shelfhop.accounts.models import User
from shelfhop.accounts.signals import user_blocked, user_deleted, user_reinstated, user_suspended
from shelfhop.communities.models import BoardPost
from shelfhop.communities.services.memberships import (
    delete_join_requests_between,
    delete_user_memberships,
    update_communities_after_suspension_change,
)


@receiver(user_blocked)
def handle_user_blocked(blocker: User, blocked: User, **kwargs: Any) -> None:
    delete_join_requests_between(blocker, blocked)


@receiver([user_suspended, user_reinstated])
def handle_suspension_changed(user: User, **kwargs: Any) -> None:
    update_communities_after_suspension_change(user)


@receiver(user_deleted)
def handle_user_deleted(user: User, **kwargs: Any) -> None:
    delete_user_memberships(user)
    BoardPost.objects.filter(author=user).delete()
