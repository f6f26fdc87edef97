"""Suspension and deletion of accounts."""

from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from shelfhop.accounts.locks import lock_users
from shelfhop.accounts.models import DELETED_USER_NAME, Block, User, VerificationCode
from shelfhop.accounts.services.sessions import revoke_sessions
from shelfhop.accounts.signals import profile_updated, user_deleted, user_reinstated, user_suspended
from shelfhop.core.images import delete_images


@transaction.atomic
def set_suspension(*, user_id: UUID, is_suspended: bool) -> None:
    user = lock_users([user_id])[user_id]
    if user.is_deleted:
        return
    user.is_active = not is_suspended
    user.save(update_fields=["is_active"])
    if is_suspended:
        revoke_sessions(user.device_sessions.all())
        user_suspended.send(User, user=user)
    else:
        user_reinstated.send(User, user=user)
    profile_updated.send(User, user=user, previous_city_id=user.city_id)


@transaction.atomic
def delete_account(*, user_id: UUID) -> None:
    user = lock_users([user_id])[user_id]
    if user.is_deleted:
        return
    user_deleted.send(User, user=user)

    revoke_sessions(user.device_sessions.all())
    delete_images([user.photo_key])
    Block.objects.filter(Q(blocker=user) | Q(blocked=user)).delete()
    VerificationCode.objects.filter(destination__in=[user.email, user.phone]).delete()

    # Saving a new instance resets every other column, including those added later.
    User(
        id=user.id,
        display_name=DELETED_USER_NAME,
        password=make_password(None),
        is_active=False,
        created_at=user.created_at,
        deleted_at=timezone.now(),
    ).save_base(raw=True, force_update=True)
