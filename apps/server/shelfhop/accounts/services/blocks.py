from uuid import UUID

from django.db import transaction

from shelfhop.accounts.locks import lock_users
from shelfhop.accounts.models import Block, User
from shelfhop.accounts.signals import user_blocked, user_unblocked
from shelfhop.core.errors import InvalidInputError, NotFoundError


@transaction.atomic
def block_user(*, user: User, blocked_id: UUID) -> None:
    if blocked_id == user.id:
        raise InvalidInputError({"user_id": ["You can't block yourself."]})
    users = lock_users([user.id, blocked_id])
    if blocked_id not in users:
        raise NotFoundError

    _, is_created = Block.objects.get_or_create(blocker=user, blocked_id=blocked_id)
    if is_created:
        user_blocked.send(Block, blocker=users[user.id], blocked=users[blocked_id])


@transaction.atomic
def unblock_user(*, user: User, blocked_id: UUID) -> None:
    users = lock_users([user.id, blocked_id])
    deleted_count, _ = Block.objects.filter(blocker=user, blocked_id=blocked_id).delete()
    if deleted_count:
        user_unblocked.send(Block, blocker=users[user.id], blocked=users[blocked_id])
