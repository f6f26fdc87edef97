from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q

from shelfhop.accounts.models import User
from shelfhop.core.models import UUIDModel


class Report(UUIDModel):
    class TargetType(models.TextChoices):
        USER = "user"
        LISTING = "listing"
        MESSAGE = "message"
        BOARD_POST = "board_post"
        THREAD_POST = "thread_post"
        COMMUNITY = "community"

    class Reason(models.TextChoices):
        SPAM = "spam"
        HARASSMENT = "harassment"
        INAPPROPRIATE = "inappropriate"
        SCAM = "scam"
        UNSAFE = "unsafe"
        OTHER = "other"

    class Status(models.TextChoices):
        OPEN = "open"
        RESTORED = "restored"
        REMOVED = "removed"
        SUSPENDED = "suspended", "Author suspended"

    reporter = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    target_type = models.CharField(max_length=11, choices=TargetType)
    target_id = models.UUIDField()
    author = models.ForeignKey(User, models.CASCADE, related_name="+")
    content = models.TextField(blank=True, help_text="A copy of the target, made when reported.")
    photo_keys = ArrayField(
        models.CharField(max_length=64), default=list, help_text="Copies, kept until the review."
    )
    reason = models.CharField(max_length=13, choices=Reason)
    details = models.CharField(max_length=500, blank=True)
    status = models.CharField(max_length=9, choices=Status, default=Status.OPEN)
    created_at = models.DateTimeField(auto_now_add=True)
    reviewed_at = models.DateTimeField(null=True, blank=True)
    reviewed_by = models.ForeignKey(User, models.SET_NULL, null=True, blank=True, related_name="+")

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["reporter", "target_type", "target_id"], name="report_unique"
            ),
        )
        indexes = (
            models.Index(fields=["target_id"], condition=Q(status="open"), name="report_open"),
        )

    def __str__(self) -> str:
        return f"{self.get_target_type_display()}: {self.get_reason_display()}"
