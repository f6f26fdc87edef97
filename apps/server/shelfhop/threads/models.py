from typing import Self

from django.db import models
from django.db.models import Q
from django.utils import timezone

from shelfhop.accounts.models import User
from shelfhop.catalog.models import Book, Work
from shelfhop.communities.models import Post, build_post_visibility_filter
from shelfhop.core.models import UUIDModel

MAX_THREAD_POST_LENGTH = 1000


class ThreadPostQuerySet(models.QuerySet["ThreadPost"]):
    def visible_to(self, user: User) -> Self:
        return self.filter(build_post_visibility_filter(user), city_id=user.city_id)


class ThreadPost(Post):
    """A thread is the pair of a city and a Work; it has no row of its own."""

    work = models.ForeignKey(Work, models.CASCADE, related_name="+", db_index=False)
    city_id = models.PositiveIntegerField()
    text = models.CharField(max_length=MAX_THREAD_POST_LENGTH)
    is_spoiler = models.BooleanField(default=False)

    objects = ThreadPostQuerySet.as_manager()

    class Meta:
        indexes = (
            models.Index(
                fields=["work", "city_id", "-created_at", "-id"], name="thread_post_newest"
            ),
        )


class PresenceQuerySet(models.QuerySet["Presence"]):
    def visible_to(self, user: User) -> Self:
        return self.filter(city_id=user.city_id).exclude(user__any=user.own_and_blocked_ids)


class Presence(UUIDModel):
    """Derived from a reading item that its owner shares. The last heartbeat is in Redis."""

    user = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    work = models.ForeignKey(Work, models.CASCADE, related_name="+", db_index=False)
    city_id = models.PositiveIntegerField()
    created_at = models.DateTimeField(default=timezone.now)

    objects = PresenceQuerySet.as_manager()

    class Meta:
        constraints = (models.UniqueConstraint(fields=["user", "work"], name="presence_unique"),)
        indexes = (
            models.Index(
                fields=["work", "city_id", "-created_at", "-id"],
                include=["user"],
                name="presence_newest",
            ),
        )


class PresenceCount(UUIDModel):
    """The number of `Presence` rows of a thread, so that ranking a city's books reads one page."""

    work = models.ForeignKey(Work, models.CASCADE, related_name="+", db_index=False)
    city_id = models.PositiveIntegerField()
    # The edition that represents the Work in lists.
    book = models.ForeignKey(Book, models.PROTECT, related_name="+")
    user_count = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["work", "city_id"], name="presence_count_unique"),
        )
        indexes = (
            models.Index(
                fields=["city_id", "-user_count", "id"],
                condition=Q(user_count__gt=0),
                name="presence_count_ranking",
            ),
        )
