from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from shelfhop.accounts.models import Block, User
from shelfhop.cities.geometry import compute_distance_km
from shelfhop.core.compiled.queries import prepare_query

# The columns that UserIdentitySerializer and UserSummarySerializer read.
USER_IDENTITY_FIELDS = ("display_name", "photo_key")
USER_SUMMARY_FIELDS = (
    *USER_IDENTITY_FIELDS,
    *("rating_avg", "rating_count", "exchanges_done"),
    *("city_id", "cell_lat", "cell_lng", "is_location_manual", "deleted_at"),
)


def can_interact(first_user_id: UUID, second_user_id: UUID) -> bool:
    """Whether both users are active and neither blocks the other, read now for a locked write."""
    user_ids = [first_user_id, second_user_id]
    return len(select_unblocked_active_ids(user_ids=user_ids).fetch_rows()) == len(user_ids)


@prepare_query
def select_unblocked_active_ids(*, user_ids: list[UUID]) -> QuerySet[User, UUID]:
    blocks = Block.objects.filter(blocker=OuterRef("id"), blocked__any=user_ids)
    users = User.objects.filter(~Exists(blocks), id__any=user_ids, is_active=True)
    return users.values_list("id", flat=True)


def get_user_summaries(user_ids: list[UUID]) -> dict[UUID, User]:
    return {user.id: user for user in select_user_summaries(user_ids=user_ids).fetch_rows()}


@prepare_query
def select_user_summaries(*, user_ids: list[UUID]) -> QuerySet[User]:
    return User.objects.filter(id__any=user_ids).only(*USER_SUMMARY_FIELDS)


def list_blocks(*, user: User) -> QuerySet[Block]:
    return (
        Block.objects.filter(blocker=user).select_related("blocked").order_by("-created_at", "-id")
    )


def get_displayed_distance_km(*, viewer: User, user: User) -> int | None:
    """Return whole kilometres, at least 1, or None when either user chose the city by hand."""
    if viewer.is_location_manual or user.is_location_manual:
        return None
    return max(1, round(compute_distance_km(viewer.cell, user.cell)))
