"""Keeps `Presence` and `PresenceCount` equal to the reading items that users share."""

from collections import Counter
from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.db.models import F, QuerySet

from shelfhop.accounts.locks import lock_users
from shelfhop.accounts.models import User
from shelfhop.library.models import LibraryItem, get_shared_kinds
from shelfhop.threads.events import publish_presence_update
from shelfhop.threads.live_store import (
    ThreadKey,
    delete_heartbeat,
    get_live_until_by_user_id,
    record_heartbeat,
)
from shelfhop.threads.models import Presence, PresenceCount

BATCH_SIZE = 5000


@transaction.atomic
def sync_presence(*, user_id: UUID, marks_added_live: bool = False) -> None:
    """Derive the user's presence from the stored items and settings. Repeating it is harmless."""
    user = lock_users([user_id])[user_id]
    book_ids_by_key: dict[ThreadKey, UUID] = {}
    if LibraryItem.Kind.READING in get_shared_kinds(user):
        rows = select_reading_items().filter(owner=user).values_list("work_id", "book_id")
        book_ids_by_key = {ThreadKey(user.city_id, work_id): book_id for work_id, book_id in rows}
    replace_presences(user, book_ids_by_key, marks_added_live=marks_added_live)


def delete_presence(user: User) -> None:
    replace_presences(user, {}, marks_added_live=False)


def mark_live(thread_key: ThreadKey, *, user: User) -> None:
    was_live = user.id in get_live_until_by_user_id(thread_key)
    live_until = record_heartbeat(thread_key, user.id)
    publish_presence_update(thread_key, user=user, live_until=live_until, is_renewal=was_live)


@transaction.atomic
def rebuild_presence() -> None:
    """Derive every row again, after items were loaded without the library's services."""
    items = select_reading_items().filter(is_shared=True)
    rows = items.values_list("owner_id", "city_id", "work_id", "book_id", named=True)
    user_counts = Counter(ThreadKey(row.city_id, row.work_id) for row in rows)
    book_ids_by_key = {ThreadKey(row.city_id, row.work_id): row.book_id for row in rows}

    Presence.objects.all().delete()
    PresenceCount.objects.all().delete()
    Presence.objects.bulk_create(
        (Presence(user_id=row.owner_id, city_id=row.city_id, work_id=row.work_id) for row in rows),
        batch_size=BATCH_SIZE,
    )
    PresenceCount.objects.bulk_create(
        (
            PresenceCount(**key._asdict(), book_id=book_id, user_count=user_counts[key])
            for key, book_id in book_ids_by_key.items()
        ),
        batch_size=BATCH_SIZE,
    )


def select_reading_items() -> QuerySet[LibraryItem]:
    return LibraryItem.objects.filter(
        kind=LibraryItem.Kind.READING, status=LibraryItem.Status.AVAILABLE
    )


def replace_presences(
    user: User, book_ids_by_key: dict[ThreadKey, UUID], *, marks_added_live: bool
) -> None:
    presences = Presence.objects.filter(user=user)
    stored_keys = {ThreadKey(*row) for row in presences.values_list("city_id", "work_id")}
    removed_keys = stored_keys - book_ids_by_key.keys()
    added_keys = sorted(book_ids_by_key.keys() - stored_keys)

    presences.filter(work_id__in=[key.work_id for key in removed_keys]).delete()
    Presence.objects.bulk_create(Presence(**key._asdict(), user=user) for key in added_keys)
    PresenceCount.objects.bulk_create(
        (PresenceCount(**key._asdict(), book_id=book_ids_by_key[key]) for key in added_keys),
        ignore_conflicts=True,
    )
    update_counts(added_keys=added_keys, removed_keys=removed_keys)

    def publish_changes() -> None:
        for key in removed_keys:
            delete_heartbeat(key, user.id)
            publish_presence_update(key, user=user)
        for key in added_keys:
            live_until = record_heartbeat(key, user.id) if marks_added_live else None
            publish_presence_update(key, user=user, live_until=live_until)

    transaction.on_commit(publish_changes, robust=True)


def update_counts(
    *, added_keys: Collection[ThreadKey], removed_keys: Collection[ThreadKey]
) -> None:
    deltas = dict.fromkeys(added_keys, 1) | dict.fromkeys(removed_keys, -1)
    # Update rows in key order to avoid a deadlock between users who change the same threads.
    for key, delta in sorted(deltas.items()):
        PresenceCount.objects.filter(**key._asdict()).update(user_count=F("user_count") + delta)
