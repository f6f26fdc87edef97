from uuid import UUID

from django.db.models import QuerySet

from shelfhop.accounts.models import Block, User
from shelfhop.cities.geometry import compute_distance_km

# The columns that UserIdentitySerializer and UserSummarySerializer read.
USER_IDENTITY_FIELDS = ("display_name", "photo_key")
USER_SUMMARY_FIELDS = (
    *USER_IDENTITY_FIELDS,
    *("rating_avg", "rating_count", "exchanges_done"),
    *("city_id", "cell_lat", "cell_lng", "is_location_manual", "deleted_at"),
)


def is_blocked_between(first_user_id: UUID, second_user_id: UUID) -> bool:
    """Read the current state, for a write that holds the users' locks."""
    user_ids = [first_user_id, second_user_id]
    return Block.objects.filter(blocker_id__in=user_ids, blocked_id__in=user_ids).exists()


def list_blocks(*, user: User) -> QuerySet[Block]:
    return (
        Block.objects.filter(blocker=user).select_related("blocked").order_by("-created_at", "-id")
    )


def get_displayed_distance_km(*, viewer: User, user: User) -> int | None:
    """Return whole kilometres, at least 1, or None when either user chose the city by hand."""
    if viewer.is_location_manual or user.is_location_manual:
        return None
    return max(1, round(compute_distance_km(viewer.cell, user.cell)))
