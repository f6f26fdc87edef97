import math
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from django.db.models import Count, Q, QuerySet

from shelfhop.accounts.models import User
from shelfhop.cities.geometry import DISTANCE_UNITS_PER_KM, Cell
from shelfhop.core.pagination import build_keyset_filter
from shelfhop.library.models import LibraryItem
from shelfhop.matching.selectors import build_is_wanted_expression
from shelfhop.search.area import SearchArea
from shelfhop.search.criteria import DEFAULT_RADIUS_KM, SearchCriteria
from shelfhop.search.text import SearchText, TextFilter

ORDERING = ("squared_distance", "id")
EXPANSION_STEPS_KM = (2, 8)
MAX_NEARBY_COUNT = 1000
CORRECTED_FILTER_INDEX = -1


class SearchPosition(NamedTuple):
    """A listing's sort key. `filter_index` names the text filter that found it."""

    filter_index: int
    squared_distance: float
    item_id: UUID


@dataclass(frozen=True, slots=True)
class SearchPage:
    listings: list[LibraryItem]
    next_position: SearchPosition | None
    is_corrected: bool


def build_text_filter(text: str) -> Q:
    """Return a `LibraryItem` condition for word prefixes or an ISBN, without typo correction."""
    return SearchText.parse(text).build_filter()


def filter_listings(user: User, *conditions: Q) -> QuerySet[LibraryItem]:
    return LibraryItem.objects.shared_with(user).filter(
        *conditions, kind=LibraryItem.Kind.OFFERED, status=LibraryItem.Status.AVAILABLE
    )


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
) -> list[tuple[float, UUID]]:
    """Return `(squared_distance, id)` rows, from the smallest area that holds `limit` of them."""
    ranked = listings.annotate(squared_distance=area.build_squared_distance_expression())
    if after:
        ranked = ranked.filter(build_keyset_filter(ORDERING, after[1:]))
    ranked_rows = ranked.order_by(*ORDERING).values_list(*ORDERING)

    rows: list[tuple[float, UUID]] = []
    for step_area in list_expanding_areas(area, after=after) if is_expanding else [area]:
        rows_in_bounds = ranked_rows.filter(step_area.build_bounds_filter())[:limit]
        rows = [row for row in rows_in_bounds if row[0] <= step_area.max_squared_distance]
        if len(rows) == limit:
            break
    return rows


def list_expanding_areas(area: SearchArea, *, after: SearchPosition | None) -> list[SearchArea]:
    """Browsing a dense city fills a page within 2 km, without sorting the whole radius."""
    reached_km = math.sqrt(after.squared_distance) / DISTANCE_UNITS_PER_KM if after else 0
    radii_km = [reached_km + step_km for step_km in EXPANSION_STEPS_KM]
    # An area of more than half the radius saves too little to be worth a query.
    inner_areas = [SearchArea(area.center, km) for km in radii_km if km <= area.radius_km / 2]
    return [*inner_areas, area]


def load_listings(user: User, item_ids: list[UUID]) -> list[LibraryItem]:
    items_by_id = (
        LibraryItem.objects.select_related("book", "owner")
        .annotate(is_wanted=build_is_wanted_expression(user=user))
        .in_bulk(item_ids)
    )
    return [items_by_id[item_id] for item_id in item_ids if item_id in items_by_id]


def count_listings_by_cell(*, user: User, criteria: SearchCriteria) -> dict[Cell, int]:
    listings = filter_listings(user, criteria.item_filter, criteria.area.build_bounds_filter())
    counts = count_by_cell(listings.filter(criteria.text.build_filter()), criteria.area)
    if not counts and (corrected_filter := criteria.text.build_corrected_filter()):
        return count_by_cell(listings.filter(corrected_filter), criteria.area)
    return counts


def count_by_cell(listings: QuerySet[LibraryItem], area: SearchArea) -> dict[Cell, int]:
    rows = listings.values_list("cell_lat", "cell_lng").annotate(listing_count=Count("*"))
    counts = {Cell(lat, lng): listing_count for lat, lng, listing_count in rows}
    return {cell: listing_count for cell, listing_count in counts.items() if area.contains(cell)}


def count_nearby_listings(*, user: User) -> int:
    """Count what browsing with the default radius finds, up to `MAX_NEARBY_COUNT`."""
    area = SearchArea(user.cell, DEFAULT_RADIUS_KM)
    listings = (
        filter_listings(user, area.build_bounds_filter())
        .alias(squared_distance=area.build_squared_distance_expression())
        .filter(squared_distance__lte=area.max_squared_distance)
    )
    return listings.values("id")[:MAX_NEARBY_COUNT].count()
