from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from shelfhop.accounts.locks import lock_active_user
from shelfhop.accounts.models import User
from shelfhop.communities.errors import MembershipRemovedError
from shelfhop.communities.locks import (
    lock_administered_community,
    lock_community,
    lock_user_communities,
)
from shelfhop.communities.models import Community, Membership
from shelfhop.communities.notifications import (
    notify_approval,
    notify_join_request,
    notify_new_admin,
)
from shelfhop.core.errors import InvalidInputError
from shelfhop.core.rate_limits import enforce_rate_limit


@transaction.atomic
def join_community(*, user: User, community_id: UUID) -> None:
    """Join an open community, or ask to join one that needs approval."""
    enforce_rate_limit("membership", user.id)
    community = lock_community(user=lock_active_user(user), community_id=community_id)
    is_open = community.join_policy == Community.JoinPolicy.OPEN
    membership, is_created = community.memberships.get_or_create(
        user=user,
        defaults={"state": Membership.State.ACTIVE if is_open else Membership.State.PENDING},
    )
    if membership.state == Membership.State.REMOVED:
        raise MembershipRemovedError
    if not is_created:
        return
    if is_open:
        update_member_count(community)
    else:
        notify_join_request(community=community, user=user)


@transaction.atomic
def leave_community(*, user: User, community_id: UUID) -> None:
    """Leave, or withdraw a request. A removal stays on record, or the user could rejoin."""
    community = lock_community(user=user, community_id=community_id)
    community.memberships.filter(user=user).exclude(state=Membership.State.REMOVED).delete()
    handle_departure(community=community, user=user)


@transaction.atomic
def approve_join_request(*, user: User, community_id: UUID, member_id: UUID) -> None:
    community = lock_administered_community(user=user, community_id=community_id)
    memberships = community.memberships.visible_to(user).filter(user_id=member_id)
    get_object_or_404(memberships.exclude(state=Membership.State.REMOVED))
    approve_memberships(community=community, memberships=memberships)


@transaction.atomic
def decline_join_request(*, user: User, community_id: UUID, member_id: UUID) -> None:
    community = lock_administered_community(user=user, community_id=community_id)
    community.memberships.filter(user_id=member_id, state=Membership.State.PENDING).delete()


@transaction.atomic
def remove_member(*, user: User, community_id: UUID, member_id: UUID) -> None:
    community = lock_administered_community(user=user, community_id=community_id)
    if member_id == user.id:
        raise InvalidInputError({"user_id": ["You can't remove yourself. Leave instead."]})
    membership = get_object_or_404(community.memberships.all(), user_id=member_id)
    membership.state = Membership.State.REMOVED
    membership.save(update_fields=["state"])
    update_member_count(community)


@transaction.atomic
def revoke_removal(*, user: User, community_id: UUID, member_id: UUID) -> None:
    """Let a removed user join again, by the community's usual policy."""
    community = lock_administered_community(user=user, community_id=community_id)
    community.memberships.filter(user_id=member_id, state=Membership.State.REMOVED).delete()


@transaction.atomic
def transfer_admin_role(*, user: User, community_id: UUID, member_id: UUID) -> None:
    community = lock_administered_community(user=user, community_id=community_id)
    get_object_or_404(community.memberships.visible_to(user).filter_active(), user_id=member_id)
    if member_id != user.id:
        set_admin(community=community, admin_id=member_id)


def delete_user_memberships(user: User) -> None:
    communities = lock_user_communities(user)
    Membership.objects.filter(user=user).delete()
    for community in communities:
        handle_departure(community=community, user=user)


def update_communities_after_suspension_change(user: User) -> None:
    """A suspended member is not counted, and a suspended admin loses the role."""
    for community in lock_user_communities(user):
        update_member_count(community)
        if not community.admin.is_active:
            successor = find_successor(community)
            if successor and successor.is_active:
                set_admin(community=community, admin_id=successor.id)


def delete_join_requests_between(first_user: User, second_user: User) -> None:
    """After a block the admin no longer sees the request, so it would wait forever."""
    Membership.objects.filter(
        Q(user=first_user, community__admin=second_user)
        | Q(user=second_user, community__admin=first_user),
        state=Membership.State.PENDING,
    ).delete()


def approve_memberships(*, community: Community, memberships: QuerySet[Membership]) -> None:
    join_requests = memberships.filter(state=Membership.State.PENDING)
    user_ids = list(join_requests.values_list("user_id", flat=True))
    community.memberships.filter(user_id__in=user_ids).update(
        state=Membership.State.ACTIVE, joined_at=timezone.now()
    )
    update_member_count(community)
    notify_approval(community=community, user_ids=user_ids)


def handle_departure(*, community: Community, user: User) -> None:
    """The longest-standing member succeeds a departed admin. An empty community is deleted."""
    update_member_count(community)
    if community.admin_id != user.id:
        return
    if successor := find_successor(community):
        set_admin(community=community, admin_id=successor.id)
    else:
        community.delete()


def find_successor(community: Community) -> User | None:
    # A suspended member cannot administer, and so comes last.
    memberships = community.memberships.filter_active().order_by("-user__is_active", "joined_at")
    membership = memberships.select_related("user").first()
    return membership.user if membership else None


def set_admin(*, community: Community, admin_id: UUID) -> None:
    community.admin_id = admin_id
    community.save(update_fields=["admin"])
    community.memberships.filter(
        state=Membership.State.PENDING, user_id__in=User.objects.get(id=admin_id).blocked_user_ids
    ).delete()
    notify_new_admin(community)


def update_member_count(community: Community) -> None:
    community.member_count = (
        community.memberships.filter_active().filter(user__is_active=True).count()
    )
    community.save(update_fields=["member_count"])
