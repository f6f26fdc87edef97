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

ListingFilter = Bounds | ItemFilter | TextFilter


def filter_all_listings(*filters: ListingFilter) -> QuerySet[LibraryItem]:
    """Include the viewer's own listings and those of blocked users."""
    return LISTED_ITEMS.filter(*(listing_filter.build_condition() for listing_filter in filters))


def filter_listings(user: User, *filters: ListingFilter) -> QuerySet[LibraryItem]:
    return filter_all_listings(*filters).filter(build_other_owner_filter(user))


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
    cells = filter_all_listings(bounds, item_filter, text_filter).values_list(
        "cell_lat", "cell_lng"
    )
    hidden_cells = cells.filter(owner__any=user.own_and_blocked_ids)
    return cells.annotate(listing_count=Count("*")).union(
        hidden_cells.annotate(listing_count=-Count("*")), all=True
    )
