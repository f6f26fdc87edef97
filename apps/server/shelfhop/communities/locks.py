"""The community's row guards its admin, its memberships and `member_count`."""

from uuid import UUID

from django.shortcuts import get_object_or_404

from shelfhop.accounts.models import User
from shelfhop.communities.models import Community, Membership
from shelfhop.communities.selectors import require_admin


def lock_community(*, user: User, community_id: UUID) -> Community:
    communities = Community.objects.visible_to(user).select_for_update(no_key=True)
    return get_object_or_404(communities, id=community_id)


def lock_administered_community(*, user: User, community_id: UUID) -> Community:
    community = lock_community(user=user, community_id=community_id)
    require_admin(user=user, community=community)
    return community


def lock_user_communities(user: User) -> list[Community]:
    community_ids = Membership.objects.filter(user=user).values("community")
    # Lock rows in id order to avoid a deadlock between concurrent account deletions.
    communities = Community.objects.filter(id__in=community_ids).order_by("id")
    return list(communities.select_for_update(no_key=True))
