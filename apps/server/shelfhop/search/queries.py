from uuid import UUID

from django.db.models import Count, QuerySet

from shelfhop.accounts.models import User
from shelfhop.cities.expressions import build_squared_distance_expression
from shelfhop.cities.geometry import Projection
from shelfhop.core.compiled.queries import compile_query, prepare_query
from shelfhop.library.models import LibraryItem, build_other_owner_filter
from shelfhop.library.selectors import LISTED_ITEMS, LISTING_ROWS
from shelfhop.matching.selectors import build_is_wanted_expression
from shelfhop.search.area import Bounds
from shelfhop.search.criteria import ItemFilter
from shelfhop.search.text import TextFilter


def filter_listings(
    user: User, *filters: Bounds | ItemFilter | TextFilter
) -> QuerySet[LibraryItem]:
    conditions = [listing_filter.build_condition() for listing_filter in filters]
    return LISTED_ITEMS.filter(build_other_owner_filter(user), *conditions)


@prepare_query
def select_nearest_positions(
    *,
    user: User,
    projection: Projection,
    bounds: Bounds,
    item_filter: ItemFilter,
    text_filter: TextFilter,
) -> QuerySet[LibraryItem, tuple[int, UUID]]:
    return (
        filter_listings(user, bounds, item_filter, text_filter)
        .annotate(squared_distance=build_squared_distance_expression(projection))
        .order_by("squared_distance", "id")
        .values_list("squared_distance", "id")
    )


@prepare_query
def select_listings(*, user: User, item_ids: list[UUID]) -> QuerySet[LibraryItem]:
    return LISTING_ROWS.filter(id__any=item_ids).annotate(
        is_wanted=build_is_wanted_expression(user=user)
    )


@compile_query
def select_cell_counts(
    *, user: User, bounds: Bounds, item_filter: ItemFilter, text_filter: TextFilter
) -> QuerySet[LibraryItem, tuple[int, int, int]]:
    listings = filter_listings(user, bounds, item_filter, text_filter)
    return listings.values_list("cell_lat", "cell_lng").annotate(listing_count=Count("*"))
