"""The email for what stays unread, since a closed app receives no notification."""

from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from django.core.mail import send_mail
from django.db import transaction
from django.utils import timezone

from shelfhop.chat.models import Participant
from shelfhop.notifications.selectors import list_users_with_toggle

UNREAD_EMAIL_DELAY = timedelta(minutes=15)


@transaction.atomic
def claim_due_peer_ids() -> dict[UUID, list[UUID]]:
    """Mark the due conversations as emailed, and return their peers for each recipient."""
    # A locked row is being read or written to; the next run sees it again.
    participants = Participant.objects.select_for_update(no_key=True, skip_locked=True).filter(
        unread_since__lte=timezone.now() - UNREAD_EMAIL_DELAY, is_unread_email_sent=False
    )
    rows = list(participants.values_list("id", "user_id", "peer_id"))
    Participant.objects.filter(id__in=[row[0] for row in rows]).update(is_unread_email_sent=True)

    peer_ids_by_user_id = defaultdict(list)
    for _, user_id, peer_id in rows:
        peer_ids_by_user_id[user_id].append(peer_id)
    return peer_ids_by_user_id


def send_unread_email(*, user_id: UUID, peer_ids: list[UUID]) -> None:
    users = list_users_with_toggle("unread_email")
    user = users.filter(id=user_id, is_email_verified=True).first()
    if user is None or user.email is None:
        return
    peer_names = list(
        Participant.objects.filter(user=user, peer_id__in=peer_ids, peer__is_active=True)
        .exclude(peer_id__in=user.blocked_user_ids)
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
    send_mail(subject, body, from_email=None, recipient_list=[user.email])
