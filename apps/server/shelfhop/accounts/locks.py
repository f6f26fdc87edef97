from collections.abc import Iterable
from uuid import UUID

from shelfhop.accounts.models import User
from shelfhop.core.errors import NotAuthenticatedError


def lock_users(user_ids: Iterable[UUID]) -> dict[UUID, User]:
    """Lock and reload users. To avoid deadlocks, a write takes these locks first, in id order."""
    users = User.objects.select_for_update(no_key=True).filter(id__in=user_ids).order_by("id")
    return {user.id: user for user in users}


def lock_active_user(user: User) -> User:
    """Lock and reload `user`, refusing one who was deleted or suspended since authentication."""
    locked_user = lock_users([user.id])[user.id]
    if not locked_user.is_active:
        raise NotAuthenticatedError
    return locked_user
