"""The notifications about an exchange, in words for users."""

from collections.abc import Iterable
from uuid import UUID

from shelfhop.accounts.models import User
from shelfhop.chat.cards import CancellationReason, ExchangeKind, ExchangeState
from shelfhop.exchanges.models import Exchange, Reminder
from shelfhop.notifications.models import NotificationCategory, NotificationSubjectType
from shelfhop.notifications.services import send_notification

PROPOSAL_TEXTS: dict[str, str] = {
    ExchangeKind.TWO_WAY: "Proposes a swap: {books}",
    ExchangeKind.OFFERED_GIFT: "Offers you {books} as a gift",
    ExchangeKind.REQUESTED_GIFT: "Asks for {books} as a gift",
}
TRANSITION_TEXTS: dict[str, str] = {
    ExchangeState.ACCEPTED: "Accepted: {books}",
    ExchangeState.DECLINED: "Declined: {books}",
    ExchangeState.CANCELLED: "Cancelled: {books}",
    ExchangeState.MEETING_SET: "Set a meeting: {meeting}",
    ExchangeState.COMPLETED_ONE: "Marked it completed. Did it happen? {books}",
    ExchangeState.COMPLETED: "Completed: {books}. Tell us how it went.",
}
REMINDER_TEXTS: dict[str, tuple[str, str]] = {
    Reminder.Kind.EXPIRY: ("This exchange expires in 2 days", "{books}"),
    Reminder.Kind.MEETING: ("Your meeting is coming up", "{meeting}"),
    Reminder.Kind.COMPLETION: ("Did the exchange happen?", "Mark it completed: {books}"),
}
# A blocked user is not alerted to the block, and a removed user's name is not sent anywhere.
UNNOTIFIED_REASONS = (
    CancellationReason.USER_BLOCKED,
    CancellationReason.USER_DELETED,
    CancellationReason.USER_SUSPENDED,
)


def notify_transition(*, exchange: Exchange, actor: User | None) -> None:
    if exchange.cancellation_reason in UNNOTIFIED_REASONS:
        return
    is_proposal = exchange.state == ExchangeState.PROPOSED
    template = PROPOSAL_TEXTS[exchange.kind] if is_proposal else TRANSITION_TEXTS[exchange.state]
    notify_users(
        exchange=exchange,
        user_ids=[exchange.get_peer_id(actor.id)] if actor else exchange.user_ids,
        title=actor.display_name if actor else "Exchange expired",
        template=template,
    )


def notify_reminder(reminder: Reminder) -> None:
    exchange = reminder.exchange
    title, template = REMINDER_TEXTS[reminder.kind]
    user_ids = set(exchange.user_ids)
    if exchange.state == ExchangeState.PROPOSED:
        user_ids = {exchange.receiver_id}
    elif exchange.first_completed_by_id:
        user_ids.remove(exchange.first_completed_by_id)
    notify_users(exchange=exchange, user_ids=user_ids, title=title, template=template)


def notify_users(
    *, exchange: Exchange, user_ids: Iterable[UUID], title: str, template: str
) -> None:
    books = " for ".join(book.title for book in (exchange.give_book, exchange.return_book) if book)
    send_notification(
        user_ids=user_ids,
        category=NotificationCategory.EXCHANGES,
        title=title,
        body=template.format(books=books, meeting=format_meeting(exchange)),
        subject_type=NotificationSubjectType.CONVERSATION,
        subject_id=exchange.conversation_id,
    )


def format_meeting(exchange: Exchange) -> str:
    if (meeting := exchange.meeting) is None:
        return ""
    local_time = meeting.local_time
    return f"{meeting.label}, {local_time.day} {local_time:%B at %H:%M}"
