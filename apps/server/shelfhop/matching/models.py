"""Matches are computed on each read. Only the two facts that cannot be derived are stored."""

from django.db import models
from django.db.models import F, Q

from shelfhop.accounts.models import User
from shelfhop.catalog.models import Work
from shelfhop.core.models import UUIDModel


class MatchKind(models.TextChoices):
    """In display order."""

    MUTUAL = "mutual"
    GIFT = "gift"
    EXCHANGE_OFFER = "exchange_offer"
    WANTS_MY_BOOK = "wants_my_book"


class MatchDismissal(UUIDModel):
    """One Work that matched when `user` dismissed `other_user`. Any other Work matches again."""

    user = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    other_user = models.ForeignKey(User, models.CASCADE, related_name="+")
    work = models.ForeignKey(Work, models.CASCADE, related_name="+", db_index=False)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["user", "work", "other_user"], name="match_dismissal_unique"
            ),
        )


class NotifiedMatch(UUIDModel):
    """A pair whose mutual match was announced. `first_user` has the lower id."""

    first_user = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    second_user = models.ForeignKey(User, models.CASCADE, related_name="+")

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["first_user", "second_user"], name="notified_match_unique"
            ),
            models.CheckConstraint(
                condition=Q(first_user__lt=F("second_user")), name="notified_match_ordered"
            ),
        )
