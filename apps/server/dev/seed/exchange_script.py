"""Plays chats and exchanges through the real services, at times in the past."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import time_machine
from django.utils import timezone

from dev.seed.library import MAX_ITEM_AGE
from shelfhop.accounts.models import User
from shelfhop.catalog.models import Book
from shelfhop.chat.models import MAX_SEQUENCE
from shelfhop.chat.services import mark_conversation_read, open_conversation, send_message
from shelfhop.exchanges.services.actions import accept_exchange, complete_exchange
from shelfhop.exchanges.services.proposals import propose_exchange
from shelfhop.library.models import LibraryItem
from shelfhop.library.services import create_item

STEP_INTERVAL = timedelta(minutes=3)


class ChatScript:
    """Each step advances the clock, and its actor has read all that came before."""

    def __init__(self, users: tuple[User, User], traveller: time_machine.Traveller) -> None:
        self.users = users
        self.traveller = traveller
        self.conversation_id = open_conversation(user=users[0], peer_id=users[1].id).id

    def mark_read(self, user: User) -> None:
        self.traveller.shift(STEP_INTERVAL)
        mark_conversation_read(
            user=user, conversation_id=self.conversation_id, sequence=MAX_SEQUENCE
        )

    def send_text(self, user: User, body: str) -> None:
        self.mark_read(user)
        send_message(user=user, message_id=uuid4(), conversation_id=self.conversation_id, body=body)

    def send_proposal(
        self, user: User, give_item: LibraryItem, return_item: LibraryItem | None = None
    ) -> UUID:
        self.mark_read(user)
        return propose_exchange(
            user=user,
            conversation_id=self.conversation_id,
            give_item_id=give_item.id,
            return_item_id=return_item.id if return_item else None,
        ).id

    def agree_on_two_way_exchange(self, give_book: Book, return_book: Book) -> UUID:
        """The first user proposes and the second accepts."""
        proposer, receiver = self.users
        exchange_id = self.send_proposal(
            proposer, create_offer(proposer, give_book), create_offer(receiver, return_book)
        )
        self.mark_read(receiver)
        accept_exchange(exchange_id=exchange_id, user=receiver)
        return exchange_id

    def complete_two_way_exchange(self, give_book: Book, return_book: Book) -> UUID:
        exchange_id = self.agree_on_two_way_exchange(give_book, return_book)
        self.traveller.shift(timedelta(days=1))
        for user in self.users:
            complete_exchange(exchange_id=exchange_id, user=user)
        for user in self.users:
            self.mark_read(user)
        return exchange_id


@contextmanager
def start_chat(first_user: User, second_user: User, *, age: timedelta) -> Iterator[ChatScript]:
    start_time: datetime = timezone.now() - age
    with time_machine.travel(start_time) as traveller:
        yield ChatScript((first_user, second_user), traveller)


def create_offer(owner: User, book: Book) -> LibraryItem:
    """A new item, so that a seeded exchange does not reserve the item of a seeded match."""
    item = create_item(
        owner=owner,
        item_id=uuid4(),
        book=book,
        kind=LibraryItem.Kind.OFFERED,
        condition=LibraryItem.Condition.GOOD,
    )
    # Older than the items of seed_library, which therefore lead the owner's lists.
    item.created_at -= MAX_ITEM_AGE
    item.save(update_fields=["created_at"])
    return item
