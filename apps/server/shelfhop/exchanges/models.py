from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Self
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Greatest, Least
from django.utils import timezone

from shelfhop.accounts.models import User
from shelfhop.catalog.models import Book
from shelfhop.chat.cards import CancellationReason, ExchangeKind, ExchangeState
from shelfhop.chat.models import Conversation
from shelfhop.core.models import UUIDModel
from shelfhop.exchanges.meetings import convert_to_local_time
from shelfhop.library.models import LibraryItem

MAX_MEETING_LABEL_LENGTH = 80
MAX_RATING_COMMENT_LENGTH = 300
RATING_PERIOD = timedelta(days=30)

OPEN_STATES = ("proposed", "accepted", "meeting_set", "completed_one")
IS_OPEN = Q(state__in=OPEN_STATES)


@dataclass(frozen=True)
class Meeting:
    label: str
    starts_at: datetime
    local_time: datetime
    pin: dict[str, float | None] | None


def get_ratable_since() -> datetime:
    """Return the earliest completion time of an exchange that can still be rated."""
    return timezone.now() - RATING_PERIOD


class ExchangeQuerySet(models.QuerySet["Exchange"]):
    def visible_to(self, user: User) -> Self:
        # Blocks do not apply: history stays readable.
        return self.filter(Q(proposer=user.id) | Q(receiver=user.id))

    def filter_active(self, user: User, *, ratable_since: datetime) -> Self:
        """The exchanges that are open, or that `user` can still rate."""
        is_ratable = Q(pending_rater_ids__contains=[user.id], completed_at__gte=ratable_since)
        return self.visible_to(user).filter(IS_OPEN | is_ratable)

    def filter_by_items(self, item_ids: list[UUID]) -> Self:
        return self.filter(Q(give_item__in=item_ids) | Q(return_item__in=item_ids))


class Exchange(UUIDModel):
    Kind = ExchangeKind
    State = ExchangeState

    conversation = models.ForeignKey(Conversation, models.CASCADE, related_name="exchanges")
    proposer = models.ForeignKey(User, models.CASCADE, related_name="+")
    receiver = models.ForeignKey(User, models.CASCADE, related_name="+")
    kind = models.CharField(max_length=14, choices=Kind)
    state = models.CharField(max_length=13, choices=State, default=State.PROPOSED)
    cancellation_reason = models.CharField(max_length=14, choices=CancellationReason, null=True)

    give_item = models.ForeignKey(LibraryItem, models.SET_NULL, related_name="+", null=True)
    return_item = models.ForeignKey(LibraryItem, models.SET_NULL, related_name="+", null=True)
    # The books as proposed: an item can later point to another book, or be deleted.
    give_book = models.ForeignKey(Book, models.PROTECT, related_name="+")
    return_book = models.ForeignKey(Book, models.PROTECT, related_name="+", null=True)

    time_zone = models.CharField(max_length=64)
    meeting_at = models.DateTimeField(null=True)
    meeting_label = models.CharField(max_length=MAX_MEETING_LABEL_LENGTH, blank=True)
    meeting_lat = models.FloatField(null=True)
    meeting_lng = models.FloatField(null=True)

    first_completed_by = models.ForeignKey(
        User, models.CASCADE, related_name="+", null=True, db_index=False
    )
    completed_at = models.DateTimeField(null=True)
    # The users who have yet to rate, so that the conversation list needs no join to ratings.
    pending_rater_ids = ArrayField(models.UUIDField(), default=list)
    expires_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=timezone.now)
    # The time of the latest transition; for a closed exchange, the time it ended.
    updated_at = models.DateTimeField(default=timezone.now)

    objects = ExchangeQuerySet.as_manager()

    class Meta:
        constraints = (
            models.CheckConstraint(
                condition=~Q(proposer=F("receiver")), name="exchange_distinct_users"
            ),
            models.CheckConstraint(
                condition=Q(kind="two_way", return_book__isnull=False)
                | (~Q(kind="two_way") & Q(return_book__isnull=True)),
                name="exchange_two_way_has_return_book",
            ),
            models.CheckConstraint(
                condition=~IS_OPEN | Q(give_item__isnull=False, expires_at__isnull=False),
                name="exchange_open_has_item_and_expiry",
            ),
            models.CheckConstraint(
                condition=~Q(state="cancelled") | Q(cancellation_reason__isnull=False),
                name="exchange_cancelled_has_reason",
            ),
            models.CheckConstraint(
                condition=~Q(state="completed") | Q(completed_at__isnull=False),
                name="exchange_completed_has_time",
            ),
            # LEAST and GREATEST skip a null, so this covers a gift's single item too.
            models.UniqueConstraint(
                F("conversation"),
                Least("give_item", "return_item"),
                Greatest("give_item", "return_item"),
                condition=IS_OPEN,
                name="exchange_unique_open_items",
            ),
        )
        indexes = (
            models.Index(fields=["expires_at"], condition=IS_OPEN, name="exchange_expiry"),
            models.Index(
                fields=["completed_at"],
                include=["proposer", "receiver"],
                condition=Q(state="completed"),
                name="exchange_completed",
            ),
            models.Index(
                fields=["updated_at"],
                condition=Q(meeting_lat__isnull=False),
                name="exchange_with_pin",
            ),
        )

    @property
    def user_ids(self) -> list[UUID]:
        return [self.proposer_id, self.receiver_id]

    @property
    def item_ids(self) -> list[UUID]:
        return [item_id for item_id in (self.give_item_id, self.return_item_id) if item_id]

    @property
    def meeting(self) -> Meeting | None:
        if self.meeting_at is None:
            return None
        pin = {"lat": self.meeting_lat, "lng": self.meeting_lng}
        return Meeting(
            label=self.meeting_label,
            starts_at=self.meeting_at,
            local_time=convert_to_local_time(self.meeting_at, self.time_zone),
            pin=None if self.meeting_lat is None else pin,
        )

    def get_peer_id(self, user_id: UUID) -> UUID:
        return self.receiver_id if user_id == self.proposer_id else self.proposer_id

    def can_be_rated_by(self, user: User) -> bool:
        return (
            user.id in self.pending_rater_ids
            and self.completed_at is not None
            and self.completed_at >= timezone.now() - RATING_PERIOD
        )


class Reservation(models.Model):
    """An item held by an accepted exchange. The primary key allows one for each item."""

    item = models.OneToOneField(LibraryItem, models.PROTECT, primary_key=True, related_name="+")
    exchange = models.ForeignKey(Exchange, models.CASCADE, related_name="reservations")


class Reminder(models.Model):
    """A notification due at a later time. Each transition replaces the exchange's reminders."""

    class Kind(models.TextChoices):
        EXPIRY = "expiry"
        MEETING = "meeting"
        COMPLETION = "completion"

    exchange = models.ForeignKey(Exchange, models.CASCADE, related_name="reminders")
    kind = models.CharField(max_length=10, choices=Kind)
    due_at = models.DateTimeField(db_index=True)


class RatingQuerySet(models.QuerySet["Rating"]):
    def visible_to(self, user: User) -> Self:
        blocked_ids = user.blocked_user_ids
        is_rater_suspended = Q(rater__is_active=False, rater__deleted_at=None)
        return self.exclude(
            Q(rater__any=blocked_ids) | Q(ratee__any=blocked_ids) | is_rater_suspended
        )


class Rating(UUIDModel):
    exchange = models.ForeignKey(Exchange, models.CASCADE, related_name="ratings", db_index=False)
    rater = models.ForeignKey(User, models.CASCADE, related_name="+")
    ratee = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    stars = models.PositiveSmallIntegerField()
    comment = models.CharField(max_length=MAX_RATING_COMMENT_LENGTH, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    objects = RatingQuerySet.as_manager()

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["exchange", "rater"], name="rating_unique_rater"),
            models.CheckConstraint(condition=Q(stars__range=(1, 5)), name="rating_stars_range"),
            models.CheckConstraint(condition=~Q(rater=F("ratee")), name="rating_distinct_users"),
        )
        indexes = (models.Index(fields=["ratee", "-created_at"], name="rating_received"),)
