from typing import Self

from django.db import models
from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from shelfhop.accounts.models import Block, User
from shelfhop.catalog.models import Book
from shelfhop.cities.registry import City, get_city
from shelfhop.core.models import UUIDModel

MIN_NAME_LENGTH = 3
MAX_NAME_LENGTH = 60
MAX_DESCRIPTION_LENGTH = 1000
MAX_BOARD_POST_LENGTH = 500


class CommunityQuerySet(models.QuerySet["Community"]):
    def visible_to(self, user: User) -> Self:
        """A block with the admin hides a community from everyone but its members."""
        joined_ids = Membership.objects.filter_active().filter(user=user.id).values("community")
        return self.filter(~Q(admin__any=user.blocked_user_ids) | Q(id__in=joined_ids))


class Community(UUIDModel):
    class Type(models.TextChoices):
        NEIGHBORHOOD = "neighborhood"
        UNIVERSITY = "university"
        CLUB = "club"
        OTHER = "other"

    class JoinPolicy(models.TextChoices):
        OPEN = "open"
        APPROVAL = "approval"

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    type = models.CharField(max_length=12, choices=Type)
    city_id = models.PositiveIntegerField()
    description = models.CharField(max_length=MAX_DESCRIPTION_LENGTH, blank=True)
    join_policy = models.CharField(max_length=8, choices=JoinPolicy)
    admin = models.ForeignKey(User, models.PROTECT, related_name="+")
    member_count = models.PositiveIntegerField(default=0)
    search_text = models.TextField(editable=False)
    created_at = models.DateTimeField(default=timezone.now)

    objects = CommunityQuerySet.as_manager()

    class Meta:
        verbose_name_plural = "communities"
        indexes = (models.Index(fields=["city_id", "-member_count", "id"], name="community_city"),)

    def __str__(self) -> str:
        return self.name

    @property
    def city(self) -> City:
        return get_city(self.city_id)


class MembershipQuerySet(models.QuerySet["Membership"]):
    def visible_to(self, user: User) -> Self:
        return self.filter(user__is_active=True).exclude(user__any=user.blocked_user_ids)

    def filter_active(self) -> Self:
        return self.filter(state=Membership.State.ACTIVE)


class Membership(UUIDModel):
    class State(models.TextChoices):
        PENDING = "pending"
        ACTIVE = "active"
        REMOVED = "removed"

    community = models.ForeignKey(
        Community, models.CASCADE, related_name="memberships", db_index=False
    )
    user = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    state = models.CharField(max_length=7, choices=State)
    # While the state is pending, the time of the request.
    joined_at = models.DateTimeField(default=timezone.now)

    objects = MembershipQuerySet.as_manager()

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["user", "community"], include=["state"], name="membership_unique"
            ),
        )
        indexes = (
            models.Index(
                fields=["community", "state", "joined_at", "id"],
                include=["user"],
                name="membership_seniority",
            ),
        )


class Post(UUIDModel):
    """What board posts and thread posts have in common."""

    author = models.ForeignKey(User, models.CASCADE, related_name="+")
    is_hidden = models.BooleanField(default=False, help_text="Hidden by reports, until reviewed.")
    is_removed = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True


def build_post_visibility_filter(user: User) -> Q:
    """A hidden post stays visible to its author, who is told that it is hidden."""
    return (
        Q(is_removed=False, author__is_active=True)
        & (Q(is_hidden=False) | Q(author=user.id))
        & ~Q(author__any=user.blocked_user_ids)
    )


def build_moderated_filter() -> Q:
    """Leave out board posts that a block hides from the admin, who could not remove them."""
    author, admin = OuterRef("author_id"), OuterRef("community__admin_id")
    is_between = Q(blocker_id=author, blocked_id=admin) | Q(blocker_id=admin, blocked_id=author)
    return ~Q(Exists(Block.objects.filter(is_between)))


class BoardPostQuerySet(models.QuerySet["BoardPost"]):
    def visible_to(self, user: User) -> Self:
        return self.filter(
            build_post_visibility_filter(user),
            build_moderated_filter() | Q(author=user.id),
            community__memberships__user=user.id,
            community__memberships__state=Membership.State.ACTIVE,
        )


class BoardPost(Post):
    class Kind(models.TextChoices):
        SEEKING = "seeking"
        HAVE = "have"

    community = models.ForeignKey(Community, models.CASCADE, related_name="posts", db_index=False)
    kind = models.CharField(max_length=7, choices=Kind)
    text = models.CharField(max_length=MAX_BOARD_POST_LENGTH)
    book = models.ForeignKey(Book, models.SET_NULL, related_name="+", null=True, blank=True)

    objects = BoardPostQuerySet.as_manager()

    class Meta:
        indexes = (
            models.Index(fields=["community", "-created_at", "-id"], name="board_post_newest"),
        )
