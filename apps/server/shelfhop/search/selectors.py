import math
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from django.db.models import Count, Q, QuerySet

from shelfhop.accounts.models import User
from shelfhop.cities.expressions import build_squared_distance_expression
from shelfhop.cities.geometry import DISTANCE_UNITS_PER_KM, convert_to_degrees
from shelfhop.core.pagination import build_keyset_filter
from shelfhop.library.models import LibraryItem, build_other_owner_filter
from shelfhop.library.selectors import LISTED_ITEMS, LISTING_ROWS
from shelfhop.matching.selectors import build_is_wanted_expression
from shelfhop.search.area import SearchArea
from shelfhop.search.criteria import DEFAULT_RADIUS_KM, SearchCriteria
from shelfhop.search.text import TextFilter

ORDERING = ("squared_distance", "id")
# Covers only the cell at the centre, which fills a page in a dense city.
FIRST_STEP_KM = 0.5
MAX_NEARBY_COUNT = 1000
CORRECTED_FILTER_INDEX = -1


class SearchPosition(NamedTuple):
    """A listing's sort key. `filter_index` names the text filter that found it."""

    filter_index: int
    squared_distance: int
    item_id: UUID


@dataclass(frozen=True, slots=True)
class SearchPage:
    listings: list[LibraryItem]
    next_position: SearchPosition | None
    is_corrected: bool


class MapCell(NamedTuple):
    lat: float
    lng: float
    listing_count: int


def filter_listings(user: User, *conditions: Q) -> QuerySet[LibraryItem]:
    return LISTED_ITEMS.filter(build_other_owner_filter(user), *conditions)


def search_listings(
    *, user: User, criteria: SearchCriteria, after: SearchPosition | None, page_size: int
) -> SearchPage:
    listings = filter_listings(user, criteria.item_filter)
    positions = find_positions(listings, criteria=criteria, after=after, limit=page_size + 1)
    page_positions = positions[:page_size]
    return SearchPage(
        listings=load_listings(user, [position.item_id for position in page_positions]),
        next_position=page_positions[-1] if len(positions) > page_size else None,
        is_corrected=any(position.filter_index == CORRECTED_FILTER_INDEX for position in positions),
    )


def find_positions(
    listings: QuerySet[LibraryItem],
    *,
    criteria: SearchCriteria,
    after: SearchPosition | None,
    limit: int,
) -> list[SearchPosition]:
    """Continue through the text's filters in order. If none finds anything, allow for a typo."""
    positions: list[SearchPosition] = []

    def extend_positions(filter_index: int, text_filter: TextFilter) -> None:
        rows = find_nearest(
            listings.filter(text_filter.condition),
            area=criteria.area,
            is_expanding=not (text_filter.is_selective or criteria.has_cell_filter),
            after=after if after and after.filter_index == filter_index else None,
            limit=limit - len(positions),
        )
        positions.extend(SearchPosition(filter_index, *row) for row in rows)

    first_index = after.filter_index if after else 0
    if first_index != CORRECTED_FILTER_INDEX:
        for index, text_filter in enumerate(criteria.text.build_ordered_filters()):
            if index >= first_index and len(positions) < limit:
                extend_positions(index, text_filter)
        if positions or after:
            return positions

    if corrected_filter := criteria.text.build_corrected_filter():
        extend_positions(CORRECTED_FILTER_INDEX, TextFilter(corrected_filter, is_selective=True))
    return positions


def find_nearest(
    listings: QuerySet[LibraryItem],
    *,
    area: SearchArea,
    is_expanding: bool,
    after: SearchPosition | None,
    limit: int,
) -> list[tuple[int, UUID]]:
    """Return `(squared_distance, id)` rows, from the smallest area that holds `limit` of them."""
    ranked = listings.annotate(squared_distance=build_squared_distance_expression(area.center))
    if after:
        ranked = ranked.filter(build_keyset_filter(ORDERING, after[1:]))
    ranked_rows = ranked.order_by(*ORDERING).values_list(*ORDERING)

    def read_rows(step_area: SearchArea) -> list[tuple[int, UUID]]:
        bounds_filter = step_area.build_bounds_filter(has_latitude_list=step_area is not area)
        rows_in_bounds = ranked_rows.filter(bounds_filter)[:limit]
        return [row for row in rows_in_bounds if row[0] <= step_area.max_squared_distance]

    reached_km = math.sqrt(after.squared_distance) / DISTANCE_UNITS_PER_KM if after else 0
    step_km = FIRST_STEP_KM
    # An area of more than half the radius saves too little to be worth a query.
    while is_expanding and reached_km + step_km <= area.radius_km / 2:
        rows = read_rows(SearchArea(area.center, reached_km + step_km))
        if len(rows) == limit:
            return rows
        step_km = estimate_next_step_km(step_km, filled_share=(len(rows) + 1) / limit)
    return read_rows(area)


def estimate_next_step_km(step_km: float, *, filled_share: float) -> float:
    """Aim for two pages at the density found so far, and reach at least the next cells."""
    return step_km * math.sqrt(2 / filled_share) + 1


def load_listings(user: User, item_ids: list[UUID]) -> list[LibraryItem]:
    if not item_ids:
        return []
    items = LISTING_ROWS.filter(id__any=item_ids).annotate(
        is_wanted=build_is_wanted_expression(user=user)
    )
    items_by_id = {item.id: item for item in items}
    return [items_by_id[item_id] for item_id in item_ids if item_id in items_by_id]


def count_listings_by_cell(*, user: User, criteria: SearchCriteria) -> list[MapCell]:
    listings = filter_listings(user, criteria.item_filter, criteria.area.build_bounds_filter())

    def count_by_cell(text_filter: Q) -> list[MapCell]:
        rows = (
            listings.filter(text_filter)
            .values_list("cell_lat", "cell_lng")
            .annotate(listing_count=Count("*"))
        )
        return [
            MapCell(convert_to_degrees(lat), convert_to_degrees(lng), listing_count)
            for lat, lng, listing_count in rows
            if criteria.area.contains(lat, lng)
        ]

    cells = count_by_cell(criteria.text.build_filter(is_books_first=criteria.text.is_selective))
    if not cells and (corrected_filter := criteria.text.build_corrected_filter()):
        return count_by_cell(corrected_filter)
    return cells


def count_nearby_listings(*, user: User) -> int:
    """Count what browsing with the default radius finds, up to `MAX_NEARBY_COUNT`."""
    area = SearchArea(user.cell, DEFAULT_RADIUS_KM)
    listings = (
        filter_listings(user, area.build_bounds_filter())
        .alias(squared_distance=build_squared_distance_expression(area.center))
        .filter(squared_distance__lte=area.max_squared_distance)
    )
    return listings.values("id")[:MAX_NEARBY_COUNT].count()
