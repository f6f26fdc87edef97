from collections.abc import Sequence
from typing import Any

from django.dispatch import receiver

from shelfhop.accounts.models import User
from shelfhop.accounts.signals import profile_updated, user_deleted
from shelfhop.library.models import LibraryItem
from shelfhop.library.signals import items_saved, items_unlisted
from shelfhop.threads.models import ThreadPost
from shelfhop.threads.services.presence import delete_presence, sync_presence


@receiver([items_saved, items_unlisted])
def handle_items_changed(owner: User, items: Sequence[LibraryItem], **kwargs: Any) -> None:
    if any(item.kind == LibraryItem.Kind.READING for item in items):
        sync_presence(user_id=owner.id, marks_added_live=True)


@receiver(profile_updated)
def handle_profile_updated(user: User, **kwargs: Any) -> None:
    sync_presence(user_id=user.id)


@receiver(user_deleted)
def handle_user_deleted(user: User, **kwargs: Any) -> None:
    delete_presence(user)
    ThreadPost.objects.filter(author=user).delete()
