from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count, Q, QuerySet
from django.shortcuts import get_object_or_404

from shelfhop.accounts.models import User
from shelfhop.library.models import NOT_GONE, LibraryItem
from shelfhop.matching.selectors import list_offers_wanted_by
from shelfhop.threads.selectors import count_reading_users

OTHER_OFFER_LIMIT = 8
WANTED_OFFER_LIMIT = 3


@dataclass(frozen=True)
class ListingDetail:
    item: LibraryItem
    reading_count: int
    offers_wanted_by_owner: list[LibraryItem]
    other_offers: list[LibraryItem]


@dataclass(frozen=True)
class UserProfile:
    user: User
    offered_count: int
    wanted_count: int


def get_visible_user(*, viewer: User, user_id: UUID) -> User:
    return get_object_or_404(User.objects.visible_to(viewer), id=user_id)


def filter_current_items(*, viewer: User, owner: User) -> QuerySet[LibraryItem]:
    return LibraryItem.objects.visible_to(viewer).filter(NOT_GONE, owner=owner)


def list_user_items(*, viewer: User, owner: User, kind: str) -> QuerySet[LibraryItem]:
    return (
        filter_current_items(viewer=viewer, owner=owner)
        .filter(kind=kind)
        .select_related("book")
        .order_by("-created_at", "-id")
    )


def get_user_profile(*, viewer: User, user_id: UUID) -> UserProfile:
    user = get_visible_user(viewer=viewer, user_id=user_id)
    item_counts = filter_current_items(viewer=viewer, owner=user).aggregate(
        offered_count=Count("id", filter=Q(kind=LibraryItem.Kind.OFFERED)),
        wanted_count=Count("id", filter=Q(kind=LibraryItem.Kind.WANTED)),
    )
    return UserProfile(user=user, **item_counts)


def find_offers_wanted_by(*, viewer: User, user: User) -> list[LibraryItem]:
    if user == viewer:
        return []
    offers = list_offers_wanted_by(owner=viewer, user=user).select_related("book")
    return list(offers.order_by("-created_at", "-id")[:WANTED_OFFER_LIMIT])


def get_listing_detail(*, viewer: User, item_id: UUID) -> ListingDetail:
    """Reserved and gone items are included, so that an old link explains what happened."""
    item = get_object_or_404(
        LibraryItem.objects.visible_to(viewer).select_related("book", "owner"),
        id=item_id,
        owner__is_active=True,
        kind=LibraryItem.Kind.OFFERED,
    )
    other_offers = (
        list_user_items(viewer=viewer, owner=item.owner, kind=LibraryItem.Kind.OFFERED)
        .filter(status=LibraryItem.Status.AVAILABLE)
        .exclude(id=item.id)
    )
    return ListingDetail(
        item=item,
        reading_count=count_reading_users(user=viewer, work_id=item.work_id),
        offers_wanted_by_owner=find_offers_wanted_by(viewer=viewer, user=item.owner),
        other_offers=list(other_offers[:OTHER_OFFER_LIMIT]),
    )
