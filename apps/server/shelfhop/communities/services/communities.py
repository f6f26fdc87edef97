from typing import TypedDict
from uuid import UUID

from django.db import transaction

from shelfhop.accounts.locks import lock_active_user
from shelfhop.accounts.models import User
from shelfhop.communities.locks import lock_administered_community
from shelfhop.communities.models import Community, Membership
from shelfhop.communities.services.memberships import approve_memberships
from shelfhop.core.rate_limits import enforce_rate_limit
from shelfhop.core.text import build_search_text


class CommunityDetails(TypedDict):
    name: str
    type: str
    city_id: int
    description: str
    join_policy: str


@transaction.atomic
def create_community(*, user: User, details: CommunityDetails) -> Community:
    enforce_rate_limit("community", user.id)
    lock_active_user(user)
    community = Community.objects.create(
        **details, search_text=build_search_text(details["name"]), admin=user, member_count=1
    )
    community.memberships.create(user=user, state=Membership.State.ACTIVE)
    return community


@transaction.atomic
def update_community(*, user: User, community_id: UUID, details: CommunityDetails) -> None:
    """Opening a community approves the requests that are waiting."""
    community = lock_administered_community(user=user, community_id=community_id)
    Community.objects.filter(id=community.id).update(
        **details, search_text=build_search_text(details["name"])
    )
    if details["join_policy"] == Community.JoinPolicy.OPEN:
        community.refresh_from_db()
        approve_memberships(community=community, memberships=community.memberships.all())


@transaction.atomic
def delete_administered_community(*, user: User, community_id: UUID) -> None:
    delete_community(community=lock_administered_community(user=user, community_id=community_id))


@transaction.atomic
def delete_community(*, community: Community) -> None:
    """Delete with its memberships and posts. The caller has checked the permission."""
    # Locked before the cascade is collected, so that no concurrent join adds a row to it.
    for locked_community in Community.objects.select_for_update().filter(id=community.id):
        locked_community.delete()
