from typing import Any

from django.dispatch import receiver

from shelfhop.accounts.models import User
from shelfhop.accounts.signals import profile_updated, user_blocked, user_deleted, user_unblocked
from shelfhop.core.task_queue import enqueue_task
from shelfhop.library.models import LibraryItem
from shelfhop.library.signals import items_saved, items_unlisted
from shelfhop.matching.events import publish_match_update
from shelfhop.matching.services import (
    delete_match_records,
    publish_item_changes,
    publish_library_change,
)
from shelfhop.matching.tasks import send_match_notifications


@receiver(items_saved)
def handle_items_saved(owner: User, items: list[LibraryItem], **kwargs: Any) -> None:
    if publish_item_changes(owner=owner, items=items, city_id=owner.city_id):
        enqueue_task(send_match_notifications, user_id=str(owner.id))


@receiver(items_unlisted)
def handle_items_unlisted(owner: User, items: list[LibraryItem], **kwargs: Any) -> None:
    publish_item_changes(owner=owner, items=items, city_id=owner.city_id)


@receiver(profile_updated)
def handle_profile_updated(user: User, previous_city_id: int, **kwargs: Any) -> None:
    if previous_city_id != user.city_id:
        publish_library_change(owner=user, city_id=previous_city_id)
    if publish_library_change(owner=user, city_id=user.city_id):
        enqueue_task(send_match_notifications, user_id=str(user.id))


@receiver([user_blocked, user_unblocked])
def handle_block_changed(blocker: User, blocked: User, **kwargs: Any) -> None:
    publish_match_update(user_ids=[blocker.id, blocked.id])


@receiver(user_deleted)
def handle_user_deleted(user: User, **kwargs: Any) -> None:
    publish_library_change(owner=user, city_id=user.city_id)
    delete_match_records(user=user)
