"""What a card says about its exchange. Declared here because `Message.payload` carries it."""

from django.db import models


class ExchangeKind(models.TextChoices):
    TWO_WAY = "two_way"
    OFFERED_GIFT = "offered_gift"
    REQUESTED_GIFT = "requested_gift"


class ExchangeState(models.TextChoices):
    PROPOSED = "proposed"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    MEETING_SET = "meeting_set"
    COMPLETED_ONE = "completed_one"
    COMPLETED = "completed"


class CancellationReason(models.TextChoices):
    WITHDRAWN = "withdrawn"
    EXPIRED = "expired"
    ITEM_REMOVED = "item_removed"
    ITEM_CHANGED = "item_changed"
    ITEM_GONE = "item_gone"
    USER_BLOCKED = "user_blocked"
    USER_DELETED = "user_deleted"
    USER_SUSPENDED = "user_suspended"
