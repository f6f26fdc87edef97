from uuid import UUID

from django.utils import timezone

from shelfhop.core.socket_events import publish_event
from shelfhop.exchanges.errors import ItemReservedError, ItemUnavailableError
from shelfhop.exchanges.events import EXCHANGE_UPDATE
from shelfhop.exchanges.models import Exchange, Reservation
from shelfhop.library.models import LibraryItem
from shelfhop.matching.services import publish_item_changes


def validate_item_available(item: LibraryItem) -> None:
    if item.kind != LibraryItem.Kind.OFFERED or item.status == LibraryItem.Status.GONE:
        raise ItemUnavailableError(f"Item {item.id} is gone or no longer offered.")
    if item.status == LibraryItem.Status.RESERVED:
        raise ItemReservedError(f"Item {item.id} is reserved by another exchange.")


def reserve_items(exchange: Exchange) -> None:
    for item in LibraryItem.objects.filter(id__in=exchange.item_ids):
        validate_item_available(item)
    Reservation.objects.bulk_create(
        Reservation(item_id=item_id, exchange=exchange) for item_id in exchange.item_ids
    )
    set_item_status(exchange, item_ids=exchange.item_ids, status=LibraryItem.Status.RESERVED)


def release_items(exchange: Exchange) -> None:
    """Make available the items that this exchange reserved, and no others."""
    if item_ids := list(exchange.reservations.values_list("item_id", flat=True)):
        exchange.reservations.all().delete()
        set_item_status(exchange, item_ids=item_ids, status=LibraryItem.Status.AVAILABLE)


def set_item_status(exchange: Exchange, *, item_ids: list[UUID], status: str) -> None:
    items = LibraryItem.objects.filter(id__in=item_ids)
    items.update(status=status, updated_at=timezone.now())
    for item in items.select_related("owner"):
        publish_item_changes(owner=item.owner, items=[item], city_id=item.city_id)

    # Other proposals for these items start or stop waiting.
    proposals = Exchange.objects.filter_by_items(item_ids).filter(state=Exchange.State.PROPOSED)
    for proposal in proposals.exclude(id=exchange.id):
        publish_event(EXCHANGE_UPDATE, user_ids=proposal.user_ids, payload=proposal)
