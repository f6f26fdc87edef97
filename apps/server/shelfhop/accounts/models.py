from functools import cached_property
from typing import Any, ClassVar, Self
from uuid import UUID

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Case, F, OuterRef, Q, When
from django.db.models.functions import Lower

from shelfhop.cities.geometry import Cell
from shelfhop.cities.registry import City, get_city
from shelfhop.core.models import UUIDModel

NO_CITY_ID = 0
DELETED_USER_NAME = "Deleted reader"


class UserQuerySet(models.QuerySet["User"]):
    def visible_to(self, user: "User") -> Self:
        """Users with a profile who are not deleted, suspended, or blocked in either direction."""
        return self.filter(is_active=True, city_id__gt=NO_CITY_ID).exclude(
            id__any=user.blocked_user_ids
        )


class UserManager(BaseUserManager["User"]):
    def get_queryset(self) -> UserQuerySet:
        return UserQuerySet(self.model, using=self._db)

    def visible_to(self, user: "User") -> UserQuerySet:
        return self.get_queryset().visible_to(user)

    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=(username or "").lower())

    def create_user(self, email: str, password: str, **fields: Any) -> "User":
        user = self.model(email=email.lower(), **fields)
        user.set_password(password)
        user.save()
        return user

    def create_superuser(self, email: str, password: str) -> "User":
        return self.create_user(email, password, is_staff=True, is_superuser=True)


class User(UUIDModel, AbstractBaseUser, PermissionsMixin):
    """A deleted user keeps an emptied row, so that other users' chats stay readable."""

    email = models.EmailField(null=True, blank=True, unique=True)
    is_email_verified = models.BooleanField(default=False)
    phone = models.CharField(max_length=16, null=True, blank=True, unique=True)

    display_name = models.CharField(max_length=40, blank=True)
    photo_key = models.CharField(max_length=64, blank=True)
    languages = ArrayField(models.CharField(max_length=2), default=list, blank=True)
    city_id = models.PositiveIntegerField(default=NO_CITY_ID)
    cell_lat = models.SmallIntegerField(default=0)
    cell_lng = models.SmallIntegerField(default=0)
    is_location_manual = models.BooleanField(default=True)

    are_listings_paused = models.BooleanField(default=False)
    is_reading_hidden = models.BooleanField(default=False)

    rating_avg = models.FloatField(null=True, blank=True)
    rating_count = models.PositiveIntegerField(default=0)
    exchanges_done = models.PositiveIntegerField(default=0)

    is_active = models.BooleanField(default=True, help_text="False when suspended or deleted.")
    is_staff = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)
    deleted_at = models.DateTimeField(null=True, blank=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    EMAIL_FIELD = "email"

    class Meta:
        constraints = (
            models.CheckConstraint(condition=Q(email=Lower("email")), name="user_email_lowercase"),
        )

    def __str__(self) -> str:
        return self.display_name or str(self.id)

    @property
    def is_profile_complete(self) -> bool:
        return self.city_id != NO_CITY_ID

    @property
    def is_deleted(self) -> bool:
        return self.deleted_at is not None

    @property
    def city(self) -> City:
        return get_city(self.city_id)

    @property
    def cell(self) -> Cell:
        return Cell(self.cell_lat, self.cell_lng)

    @cached_property
    def blocked_user_ids(self) -> list[UUID]:
        """Read once for this instance. Authentication reads them with the request's user."""
        return list(select_blocked_user_ids(self.id))

    @property
    def own_and_blocked_ids(self) -> list[UUID]:
        return [self.id, *self.blocked_user_ids]


class DeviceSession(UUIDModel):
    """One sign-in. Both of its tokens name this row, so deleting it revokes them."""

    user = models.ForeignKey(User, models.CASCADE, related_name="device_sessions")
    created_at = models.DateTimeField(auto_now_add=True)
    expires_at = models.DateTimeField(db_index=True)


class VerificationCode(UUIDModel):
    class Purpose(models.TextChoices):
        PHONE_SIGN_IN = "phone_sign_in"
        PASSWORD_RESET = "password_reset"  # noqa: S105
        EMAIL_VERIFICATION = "email_verification"

    purpose = models.CharField(max_length=20, choices=Purpose)
    destination = models.CharField(max_length=254, help_text="Email address or E.164 number.")
    code_hash = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["destination", "purpose"], name="code_unique"),
        )


class Block(UUIDModel):
    blocker = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    blocked = models.ForeignKey(User, models.CASCADE, related_name="+")
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["blocker", "blocked"], name="block_unique"),
            models.CheckConstraint(condition=~Q(blocker=F("blocked")), name="block_other_user"),
        )


def select_blocked_user_ids(user_id: UUID | OuterRef) -> models.QuerySet[Block, UUID]:
    """Select the users who have a block with `user_id`, in either direction."""
    other_user_id = Case(When(blocker=user_id, then="blocked"), default="blocker")
    blocks = Block.objects.filter(Q(blocker=user_id) | Q(blocked=user_id))
    return blocks.values_list(other_user_id, flat=True)
