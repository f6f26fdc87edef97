from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from shelfhop.accounts.models import User
from shelfhop.core.errors import NotFoundError
from shelfhop.library.models import LibraryItem
from shelfhop.matching.candidates import COUNTERPART_KINDS, find_candidate_groups
from shelfhop.matching.events import publish_match_update
from shelfhop.matching.models import MatchDismissal, NotifiedMatch
from shelfhop.matching.ranking import find_mutual_user_keys
from shelfhop.matching.selectors import find_affected_user_ids
from shelfhop.matching.user_keys import filter_user_keys, parse_user_id
from shelfhop.notifications.models import NotificationCategory, NotificationSubjectType
from shelfhop.notifications.services import send_notification


@transaction.atomic
def dismiss_match(*, user: User, other_user_id: UUID) -> None:
    work_ids = {
        group.own_item.work_id
        for group in find_candidate_groups(user)
        if filter_user_keys(group.user_keys, user_ids=[other_user_id])
    }
    if not work_ids:
        raise NotFoundError(f"There is no match with user_id {other_user_id}.")
    MatchDismissal.objects.bulk_create(
        [
            MatchDismissal(user=user, other_user_id=other_user_id, work_id=work_id)
            for work_id in sorted(work_ids)
        ],
        ignore_conflicts=True,
    )
    publish_match_update(user_ids=[user.id])


@transaction.atomic
def restore_match(*, user: User, other_user_id: UUID) -> None:
    MatchDismissal.objects.filter(user=user, other_user_id=other_user_id).delete()
    publish_match_update(user_ids=[user.id])


def publish_item_changes(*, owner: User, items: Collection[LibraryItem], city_id: int) -> bool:
    """Tell everyone whose matches `items` change. Return whether there was anyone."""
    user_ids = find_affected_user_ids(owner=owner, items=items, city_id=city_id)
    if user_ids:
        publish_match_update(user_ids=[owner.id, *user_ids])
    return bool(user_ids)


def publish_library_change(*, owner: User, city_id: int) -> bool:
    items = owner.library_items.filter(
        kind__in=COUNTERPART_KINDS, status=LibraryItem.Status.AVAILABLE
    ).only("owner", "kind", "work", "isbn13")
    return publish_item_changes(owner=owner, items=list(items), city_id=city_id)


@transaction.atomic
def notify_mutual_matches(*, user: User) -> None:
    """Notify each user who has a mutual match with `user`, once for the pair."""
    other_ids = sorted(map(parse_user_id, find_mutual_user_keys(find_candidate_groups(user))))
    pairs_by_other_id = {
        other_id: NotifiedMatch(
            first_user_id=min(user.id, other_id), second_user_id=max(user.id, other_id)
        )
        for other_id in other_ids
    }
    NotifiedMatch.objects.bulk_create(pairs_by_other_id.values(), ignore_conflicts=True)
    # Only the rows that this call inserted have its ids, so a concurrent task cannot repeat them.
    inserted_pairs = NotifiedMatch.objects.only("id").in_bulk(
        [pair.id for pair in pairs_by_other_id.values()]
    )
    send_notification(
        user_ids=[
            other_id for other_id, pair in pairs_by_other_id.items() if pair.id in inserted_pairs
        ],
        category=NotificationCategory.MATCHES,
        title="You have a new match",
        body=f"{user.display_name} has a book you want, and wants one of yours.",
        subject_type=NotificationSubjectType.MATCHES,
    )


def delete_match_records(*, user: User) -> None:
    MatchDismissal.objects.filter(Q(user=user) | Q(other_user=user)).delete()
    NotifiedMatch.objects.filter(Q(first_user=user) | Q(second_user=user)).delete()
