from typing import Any

from django.dispatch import receiver

from shelfhop.accounts.models import User
from shelfhop.accounts.signals import user_blocked, user_deleted, user_suspended
from shelfhop.chat.cards import CancellationReason
from shelfhop.exchanges.models import Exchange
from shelfhop.exchanges.services.locks import lock_exchanges
from shelfhop.exchanges.services.ratings import erase_user_ratings
from shelfhop.exchanges.services.schedule import erase_pins
from shelfhop.exchanges.services.transitions import cancel_open_exchanges
from shelfhop.library.models import LibraryItem
from shelfhop.library.signals import item_changing, item_removing


@receiver(item_changing)
def handle_item_changing(item: LibraryItem, **kwargs: Any) -> None:
    exchanges = Exchange.objects.filter_by_items([item.id])
    cancel_open_exchanges(exchanges, reason=CancellationReason.ITEM_CHANGED, actors=[item.owner])


@receiver(item_removing)
def handle_item_removing(item: LibraryItem, **kwargs: Any) -> None:
    exchanges = Exchange.objects.filter_by_items([item.id])
    cancel_open_exchanges(exchanges, reason=CancellationReason.ITEM_REMOVED, actors=[item.owner])


@receiver(user_blocked)
def handle_user_blocked(blocker: User, blocked: User, **kwargs: Any) -> None:
    exchanges = Exchange.objects.visible_to(blocker).visible_to(blocked)
    cancel_open_exchanges(exchanges, reason=CancellationReason.USER_BLOCKED, actors=[blocker])


@receiver(user_suspended)
def handle_user_suspended(user: User, **kwargs: Any) -> None:
    exchanges = Exchange.objects.visible_to(user)
    cancel_open_exchanges(exchanges, reason=CancellationReason.USER_SUSPENDED, actors=[user])


@receiver(user_deleted)
def handle_user_deleted(user: User, **kwargs: Any) -> None:
    exchanges = Exchange.objects.visible_to(user)
    # Closed ones too: two users who rated each other would lock their ratings in opposite orders.
    lock_exchanges(exchanges)
    cancel_open_exchanges(exchanges, reason=CancellationReason.USER_DELETED, actors=[user])
    erase_pins(exchanges)
    erase_user_ratings(user)
