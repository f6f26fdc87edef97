from typing import Self
from uuid import UUID

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from shelfhop.accounts.models import User
from shelfhop.core.models import UUIDModel

MAX_MESSAGE_LENGTH = 2000
MAX_SEQUENCE = 2**31 - 1


class ConversationQuerySet(models.QuerySet["Conversation"]):
    def visible_to(self, user: User) -> Self:
        """Blocks do not apply here or to messages: history stays readable."""
        return self.filter(Q(first_user=user.id) | Q(second_user=user.id))


class Conversation(UUIDModel):
    """The one chat of a pair of users. Its row lock orders the writes to that chat."""

    first_user = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    second_user = models.ForeignKey(User, models.CASCADE, related_name="+")
    last_sequence = models.PositiveIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)

    objects = ConversationQuerySet.as_manager()

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["first_user", "second_user"], name="conversation_unique_pair"
            ),
            models.CheckConstraint(
                condition=Q(first_user__lt=F("second_user")), name="conversation_ordered_pair"
            ),
        )

    @property
    def user_ids(self) -> list[UUID]:
        return [self.first_user_id, self.second_user_id]

    def get_peer_id(self, user_id: UUID) -> UUID:
        return self.second_user_id if user_id == self.first_user_id else self.first_user_id


class MessageQuerySet(models.QuerySet["Message"]):
    def visible_to(self, user: User) -> Self:
        return self.filter(conversation__participants__user=user)


class Message(UUIDModel):
    class Type(models.TextChoices):
        TEXT = "text"
        PROPOSAL = "proposal"
        RESPONSE = "response"
        MEETING = "meeting"
        COMPLETION = "completion"

    conversation = models.ForeignKey(
        Conversation, models.CASCADE, related_name="messages", db_index=False
    )
    # Counts from 1 without gaps, so a client can tell which messages it lacks.
    sequence = models.PositiveIntegerField()
    # Null on a card that no user caused, such as an expiry.
    sender = models.ForeignKey(User, models.CASCADE, related_name="+", null=True)
    type = models.CharField(max_length=10, choices=Type, default=Type.TEXT)
    body = models.CharField(max_length=MAX_MESSAGE_LENGTH, blank=True)
    payload = models.JSONField(null=True, blank=True)
    is_removed = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    objects = MessageQuerySet.as_manager()

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["conversation", "sequence"], name="message_unique_sequence"
            ),
            models.CheckConstraint(
                condition=Q(type="text", payload__isnull=True, sender__isnull=False)
                | (~Q(type="text") & Q(payload__isnull=False)),
                name="message_text_or_card",
            ),
        )


class ParticipantQuerySet(models.QuerySet["Participant"]):
    def visible_to(self, user: User) -> Self:
        return self.filter(user=user.id)


class Participant(models.Model):
    """One user's side of a conversation, with all that its list row needs."""

    conversation = models.ForeignKey(
        Conversation, models.CASCADE, related_name="participants", db_index=False
    )
    user = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    peer = models.ForeignKey(User, models.CASCADE, related_name="+")
    last_message = models.ForeignKey(
        Message, models.SET_NULL, related_name="+", null=True, db_index=False
    )
    last_message_at = models.DateTimeField(null=True)
    last_read_sequence = models.PositiveIntegerField(default=0)
    peer_last_read_sequence = models.PositiveIntegerField(default=0)
    unread_count = models.PositiveIntegerField(default=0)
    # Both reset once everything is read, so a run of unread messages causes one email.
    unread_since = models.DateTimeField(null=True)
    is_unread_email_sent = models.BooleanField(default=False)

    objects = ParticipantQuerySet.as_manager()

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["conversation", "user"], name="participant_unique"),
        )
        indexes = (
            models.Index(fields=["user", "-last_message_at"], name="participant_recent"),
            models.Index(
                fields=["unread_since"],
                condition=Q(unread_since__isnull=False, is_unread_email_sent=False),
                name="participant_email_due",
            ),
        )
