"""What must hold of the database after any sequence of operations and faults."""

import math
from collections import Counter, defaultdict
from collections.abc import Iterator
from statistics import mean
from uuid import UUID

from shelfhop.accounts.models import Block, User
from shelfhop.chat.models import Conversation, Participant
from shelfhop.communities.models import Community, Membership
from shelfhop.exchanges.models import IS_OPEN, Exchange, Rating
from shelfhop.library.models import LibraryItem


def find_violations() -> list[str]:
    return [
        *find_reservation_violations(),
        *find_exchange_violations(),
        *find_user_counter_violations(),
        *find_conversation_violations(),
        *find_community_violations(),
    ]


def find_reservation_violations() -> Iterator[str]:
    active_exchanges = Exchange.objects.filter(IS_OPEN).exclude(state=Exchange.State.PROPOSED)
    exchange_counts = Counter(
        item_id for exchange in active_exchanges for item_id in exchange.item_ids
    )
    for item_id, status in LibraryItem.objects.values_list("id", "status"):
        if exchange_counts[item_id] != (status == LibraryItem.Status.RESERVED):
            yield f"Item {item_id} is {status} in {exchange_counts[item_id]} active exchanges."


def find_exchange_violations() -> Iterator[str]:
    blocked_pairs = set(map(frozenset, Block.objects.values_list("blocker_id", "blocked_id")))
    inactive_user_ids = set(User.objects.filter(is_active=False).values_list("id", flat=True))
    remaining_items = LibraryItem.objects.exclude(status=LibraryItem.Status.GONE)
    remaining_item_ids = set(remaining_items.values_list("id", flat=True))

    for exchange in Exchange.objects.filter(IS_OPEN):
        user_ids = frozenset(exchange.user_ids)
        if user_ids in blocked_pairs or user_ids & inactive_user_ids:
            yield f"Exchange {exchange.id} is open with a blocked or inactive user."
        if not remaining_item_ids.issuperset(exchange.item_ids):
            yield f"Exchange {exchange.id} is open with an item that is gone."

    completed_exchanges = Exchange.objects.filter(state=Exchange.State.COMPLETED)
    transfer_counts = Counter(
        item_id for exchange in completed_exchanges for item_id in exchange.item_ids
    )
    for item_id, transfer_count in transfer_counts.items():
        if transfer_count > 1 or item_id in remaining_item_ids:
            yield f"Item {item_id} changed hands {transfer_count} times, or is not gone."


def find_user_counter_violations() -> Iterator[str]:
    completed_exchanges = Exchange.objects.filter(state=Exchange.State.COMPLETED)
    exchange_counts = Counter(
        user_id for exchange in completed_exchanges for user_id in exchange.user_ids
    )
    stars_by_user: dict[UUID, list[int]] = defaultdict(list)
    for ratee_id, star_count in Rating.objects.values_list("ratee_id", "stars"):
        stars_by_user[ratee_id].append(star_count)

    for user in User.objects.filter(deleted_at=None):
        stars = stars_by_user[user.id]
        if user.exchanges_done != exchange_counts[user.id]:
            yield f"User {user.id} has exchanges_done {user.exchanges_done}, unlike its rows."
        is_average_right = math.isclose(user.rating_avg or 0, mean(stars) if stars else 0)
        if user.rating_count != len(stars) or not is_average_right:
            yield f"User {user.id} has a rating_count or rating_avg unlike its ratings {stars}."


def find_conversation_violations() -> Iterator[str]:
    for conversation in Conversation.objects.all():
        sequences = list(
            conversation.messages.order_by("sequence").values_list("sequence", flat=True)
        )
        if sequences != list(range(1, conversation.last_sequence + 1)):
            yield f"Conversation {conversation.id} has a gap in its sequences."

    for participant in Participant.objects.filter(user__deleted_at=None):
        messages = participant.conversation.messages.exclude(sender_id=participant.user_id)
        unread_count = messages.filter(sequence__gt=participant.last_read_sequence).count()
        if participant.unread_count != unread_count:
            yield f"Participant {participant} counts {participant.unread_count} of {unread_count}."


def find_community_violations() -> Iterator[str]:
    memberships = Membership.objects.filter(state=Membership.State.ACTIVE)
    member_counts = Counter(memberships.values_list("community_id", flat=True))
    for community_id, member_count in Community.objects.values_list("id", "member_count"):
        if member_count != member_counts[community_id]:
            yield f"Community {community_id} has member_count {member_count}, unlike its rows."
