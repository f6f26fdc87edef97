from typing import Any

from django.db.models import Count, QuerySet

from shelfhop.accounts.models import User
from shelfhop.cities.expressions import build_squared_distance_expression
from shelfhop.cities.geometry import Projection
from shelfhop.core.compiled.queries import compile_query, prepare_query
from shelfhop.library.models import LibraryItem, build_other_owner_filter
from shelfhop.library.selectors import LISTED_ITEMS
from shelfhop.search.area import Bounds
from shelfhop.search.criteria import ItemFilter
from shelfhop.search.listings import RankedRow
from shelfhop.search.text import TextFilter


def filter_listings(
    user: User, *filters: Bounds | ItemFilter | TextFilter
) -> QuerySet[LibraryItem]:
    conditions = [listing_filter.build_condition() for listing_filter in filters]
    return LISTED_ITEMS.filter(build_other_owner_filter(user), *conditions)


@prepare_query
def select_nearest_rows(
    *,
    user: User,
    projection: Projection,
    bounds: Bounds,
    item_filter: ItemFilter,
    text_filter: TextFilter,
) -> QuerySet[LibraryItem, Any]:
    return (
        filter_listings(user, bounds, item_filter, text_filter)
        .annotate(squared_distance=build_squared_distance_expression(projection))
        .order_by("squared_distance", "id")
        .values_list(*RankedRow._fields)
    )


@compile_query
def select_cell_counts(
    *, user: User, bounds: Bounds, item_filter: ItemFilter, text_filter: TextFilter
) -> QuerySet[LibraryItem, tuple[int, int, int]]:
    """Return each cell's count of all listings, and a negative count of own and blocked ones.

    Adding them up is cheaper than checking the owner of every listing.
    """
    conditions = (part.build_condition() for part in (bounds, item_filter, text_filter))
    cells = LISTED_ITEMS.filter(*conditions).values_list("cell_lat", "cell_lng")
    hidden_cells = cells.filter(owner__any=user.own_and_blocked_ids)
    return cells.annotate(listing_count=Count("*")).union(
        hidden_cells.annotate(listing_count=-Count("*")), all=True
    )
