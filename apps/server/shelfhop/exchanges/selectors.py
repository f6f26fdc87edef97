from datetime import datetime
from uuid import UUID

from django.db.models import BooleanField, ExpressionWrapper, Q, QuerySet
from django.db.models.functions import Coalesce

from shelfhop.accounts.models import User
from shelfhop.chat.models import Conversation
from shelfhop.core.compiled.queries import prepare_query
from shelfhop.core.errors import NotFoundError
from shelfhop.exchanges.models import OPEN_STATES, Exchange, Rating, get_ratable_since
from shelfhop.library.models import LibraryItem

IS_WAITING = Q(state=Exchange.State.PROPOSED) & (
    Q(give_item__status=LibraryItem.Status.RESERVED)
    | Q(return_item__status=LibraryItem.Status.RESERVED)
)
# What ExchangeSerializer reads.
EXCHANGE_DETAILS = Exchange.objects.select_related("give_book", "return_book").annotate(
    # The condition is null for a gift, which has no return item.
    is_waiting=Coalesce(ExpressionWrapper(IS_WAITING, BooleanField()), False)
)


def get_exchange(*, user: User, exchange_id: UUID) -> Exchange:
    return EXCHANGE_DETAILS.visible_to(user).get(id=exchange_id)


def list_exchanges(*, user: User, conversation_id: UUID) -> QuerySet[Exchange]:
    conversation = Conversation.objects.visible_to(user).get(id=conversation_id)
    return EXCHANGE_DETAILS.filter(conversation=conversation).order_by("-created_at", "-id")


def get_active_exchanges(*, user: User, conversation_ids: list[UUID]) -> dict[UUID, Exchange]:
    """Map a conversation to its latest open exchange, or else to the latest one to rate."""
    exchanges = select_active_exchanges(
        user=user, conversation_ids=conversation_ids, ratable_since=get_ratable_since()
    ).fetch_rows()
    by_rising_priority = sorted(
        exchanges,
        key=lambda exchange: (exchange.state in OPEN_STATES, exchange.updated_at),
    )
    return {exchange.conversation_id: exchange for exchange in by_rising_priority}


@prepare_query
def select_active_exchanges(
    *, user: User, conversation_ids: list[UUID], ratable_since: datetime
) -> QuerySet[Exchange]:
    exchanges = EXCHANGE_DETAILS.filter_active(user, ratable_since=ratable_since)
    return exchanges.filter(conversation__any=conversation_ids)


def list_received_ratings(*, viewer: User, user_id: UUID) -> QuerySet[Rating]:
    if not User.objects.visible_to(viewer).filter(id=user_id).exists():
        raise NotFoundError
    ratings = Rating.objects.visible_to(viewer).filter(ratee_id=user_id)
    return ratings.select_related("rater").order_by("-created_at", "-id")
