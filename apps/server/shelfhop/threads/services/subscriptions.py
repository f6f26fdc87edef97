"""What the app sends while a thread is open. It repeats the join and the heartbeat every minute."""

from uuid import UUID

from shelfhop.accounts.models import User
from shelfhop.core.rate_limits import enforce_rate_limit
from shelfhop.threads.live_store import add_subscription, delete_subscription
from shelfhop.threads.models import Presence
from shelfhop.threads.selectors import get_thread_key
from shelfhop.threads.services.presence import mark_live


def join_thread(*, user: User, book_id: UUID, socket_id: str) -> None:
    enforce_rate_limit("presence", user.id)
    thread_key = get_thread_key(user=user, book_id=book_id)
    add_subscription(thread_key, user_id=user.id, socket_id=socket_id)


def leave_thread(*, user: User, book_id: UUID, socket_id: str) -> None:
    enforce_rate_limit("presence", user.id)
    thread_key = get_thread_key(user=user, book_id=book_id)
    delete_subscription(thread_key, user_id=user.id, socket_id=socket_id)


def set_presence(*, user: User, book_id: UUID) -> None:
    """Record a heartbeat. One from a user who is not reading the book, or hides it, is ignored."""
    enforce_rate_limit("presence", user.id)
    thread_key = get_thread_key(user=user, book_id=book_id)
    if Presence.objects.filter(**thread_key._asdict(), user=user).exists():
        mark_live(thread_key, user=user)
