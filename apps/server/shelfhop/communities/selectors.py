from uuid import UUID

from django.db import models
from django.db.models import F, OuterRef, QuerySet, Subquery
from django.shortcuts import get_object_or_404

from shelfhop.accounts.models import User
from shelfhop.accounts.selectors import USER_IDENTITY_FIELDS
from shelfhop.catalog.models import Book
from shelfhop.catalog.selectors import BOOK_FIELDS
from shelfhop.communities.errors import AdminRequiredError, MembershipRequiredError
from shelfhop.communities.models import BoardPost, Community, Membership
from shelfhop.core.compiled.queries import CompiledQuery, compile_query, prepare_query
from shelfhop.core.expressions import build_count_subquery
from shelfhop.library.models import LibraryItem
from shelfhop.library.selectors import LISTED_ITEMS
from shelfhop.search.text import SearchText, TextFilter

MEMBER_PREVIEW_SIZE = 3
BOARD_POST_ROWS = BoardPost.objects.select_related("author", "book").only(
    *("kind", "text", "is_hidden", "created_at"),
    *(f"author__{name}" for name in USER_IDENTITY_FIELDS),
    *(f"book__{name}" for name in BOOK_FIELDS),
)


class CommunityScope(models.TextChoices):
    JOINED = "joined"
    DISCOVER = "discover"
    ALL = "all"


def filter_communities(user: User) -> QuerySet[Community]:
    """Return the communities visible to `user`, with the values that depend on the viewer."""
    memberships = Membership.objects.filter(community=OuterRef("id"))
    blocked_members = memberships.filter_active().filter(
        user__any=user.blocked_user_ids, user__is_active=True
    )
    join_requests = memberships.visible_to(user).filter(
        state=Membership.State.PENDING, community__admin=user.id
    )
    return Community.objects.visible_to(user).annotate(
        membership_state=Subquery(memberships.filter(user=user.id).values("state")),
        visible_member_count=F("member_count") - build_count_subquery(blocked_members),
        request_count=build_count_subquery(join_requests),
    )


def list_communities(*, user: User, scope: str, text: str) -> CompiledQuery[Community]:
    prefixes = tuple(f" {token}" for token in SearchText.parse(text).tokens)
    return select_communities(user=user, scope=CommunityScope(scope), prefixes=prefixes)


@compile_query
def select_communities(
    *, user: User, scope: CommunityScope, prefixes: tuple[str, ...]
) -> QuerySet[Community]:
    own_ids = (
        Membership.objects.filter(user=user.id)
        .exclude(state=Membership.State.REMOVED)
        .values("community")
    )
    communities = filter_communities(user)
    for prefix in prefixes:
        communities = communities.filter(search_text__contains=prefix)

    if scope == CommunityScope.JOINED:
        return communities.filter(id__in=own_ids).order_by("search_text", "id")
    if scope == CommunityScope.DISCOVER:
        communities = communities.filter(city_id=user.city_id).exclude(id__in=own_ids)
    return communities.order_by("-member_count", "id")


def get_community(*, user: User, community_id: UUID) -> Community:
    return select_community(user=user, community_id=community_id).fetch_one()


@prepare_query
def select_community(*, user: User, community_id: UUID) -> QuerySet[Community]:
    return filter_communities(user).filter(id=community_id)


def get_joined_community(*, user: User, community_id: UUID) -> Community:
    if community := select_joined_community(user=user, community_id=community_id).fetch_first():
        return community
    get_object_or_404(Community.objects.visible_to(user), id=community_id)
    raise MembershipRequiredError


@prepare_query
def select_joined_community(*, user: User, community_id: UUID) -> QuerySet[Community]:
    return Community.objects.filter(
        id=community_id, memberships__user=user.id, memberships__state=Membership.State.ACTIVE
    )


def require_admin(*, user: User, community: Community) -> None:
    if community.admin_id != user.id:
        raise AdminRequiredError


def list_members(*, user: User, community_id: UUID, state: str) -> QuerySet[Membership]:
    """List the longest-standing first. Only the admin may list pending and removed users."""
    community = get_joined_community(user=user, community_id=community_id)
    if state != Membership.State.ACTIVE:
        require_admin(user=user, community=community)
    return select_members(user=user, community=community, state=state)


def select_members(*, user: User, community: Community, state: str) -> QuerySet[Membership]:
    return (
        community.memberships.visible_to(user)
        .filter(state=state)
        .select_related("user")
        .order_by("joined_at", "id")
    )


def list_preview_members(*, user: User, community: Community) -> list[User]:
    memberships = select_members(user=user, community=community, state=Membership.State.ACTIVE)
    return [membership.user for membership in memberships[:MEMBER_PREVIEW_SIZE]]


def list_board_posts(
    *, user: User, community_id: UUID, kind: str | None
) -> CompiledQuery[BoardPost]:
    community = get_joined_community(user=user, community_id=community_id)
    return select_board_posts(user=user, community_id=community.id, kind=kind)


@prepare_query
def select_board_posts(*, user: User, community_id: UUID, kind: str | None) -> QuerySet[BoardPost]:
    posts = BOARD_POST_ROWS.visible_to(user).filter(community=community_id)
    if kind is not None:
        posts = posts.filter(kind=kind)
    return posts.order_by("-created_at", "-id")


def list_community_listings(
    *, user: User, community_id: UUID, text: str
) -> CompiledQuery[LibraryItem]:
    community = get_joined_community(user=user, community_id=community_id)
    text_filter = SearchText.parse(text).find_filter() if text else None
    return select_member_listings(user=user, community_id=community.id, text_filter=text_filter)


@compile_query
def select_member_listings(
    *, user: User, community_id: UUID, text_filter: TextFilter | None
) -> QuerySet[LibraryItem]:
    """The items hold only their sort key, which a covering index can supply."""
    member_ids = Membership.objects.filter(community=community_id).filter_active().values("user")
    items = LISTED_ITEMS.visible_to(user).filter(owner__in=member_ids)
    if text_filter is None:
        return items.only("created_at").order_by("-created_at", "-id")
    # Ordered by age, a rare text would make PostgreSQL walk every listing on the server. With the
    # title from a join, it may sort every book.
    title = Subquery(Book.objects.filter(id=OuterRef("book")).values("title"))
    matching_items = items.filter(text_filter.build_condition()).only("id")
    return matching_items.annotate(title=title).order_by("title", "id")
