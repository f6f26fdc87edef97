"""The email for what stays unread, since a closed app receives no notification."""

from datetime import timedelta
from uuid import UUID

import structlog
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from shelfhop.accounts.emails import send_email
from shelfhop.chat.models import Participant
from shelfhop.notifications.selectors import list_users_with_toggle

UNREAD_EMAIL_DELAY = timedelta(minutes=15)

logger = structlog.get_logger(__name__)


def send_due_emails() -> None:
    """The rows are the queue, so an outage of Redis or the mail server only delays an email."""
    for user_id in set(filter_due_participants().values_list("user_id", flat=True)):
        participants = claim_due_participants(user_id)
        try:
            send_unread_email(user_id=user_id, participants=participants)
        except OSError as error:
            logger.warning("unread_emails_postponed", cause=type(error).__name__)
            participants.update(is_unread_email_sent=False)
            return


def filter_due_participants() -> QuerySet[Participant]:
    return Participant.objects.filter(
        unread_since__lte=timezone.now() - UNREAD_EMAIL_DELAY, is_unread_email_sent=False
    )


@transaction.atomic
def claim_due_participants(user_id: UUID) -> QuerySet[Participant]:
    """Mark the user's due conversations as emailed, so that an overlapping run skips them."""
    # A locked row is being read or written to; the next run sees it again.
    due_participants = filter_due_participants().select_for_update(no_key=True, skip_locked=True)
    participant_ids = list(due_participants.filter(user_id=user_id).values_list("id", flat=True))
    participants = Participant.objects.filter(id__in=participant_ids)
    participants.update(is_unread_email_sent=True)
    return participants


def send_unread_email(*, user_id: UUID, participants: QuerySet[Participant]) -> None:
    users = list_users_with_toggle("unread_email")
    user = users.filter(id=user_id, is_email_verified=True).first()
    if user is None or user.email is None:
        return
    peer_names = list(
        participants.filter(peer__is_active=True)
        .exclude(peer__any=user.blocked_user_ids)
        .order_by("-last_message_at")
        .values_list("peer__display_name", flat=True)
    )
    if not peer_names:
        return

    # The text is left out: a mailbox is less private than the app.
    subject = f"{peer_names[0]} is waiting for your reply on Shelfhop"
    body = (
        f"Hi {user.display_name},\n\n"
        f"You have unread messages from {', '.join(peer_names)}. Open Shelfhop to reply.\n\n"
        "You can turn these emails off in the app, under Profile, then Notifications."
    )
    send_email(address=user.email, subject=subject, body=body)
