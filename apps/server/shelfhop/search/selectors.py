import math
from collections import defaultdict
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from shelfhop.accounts.models import User
from shelfhop.cities.expressions import build_squared_distance_expression
from shelfhop.cities.geometry import DISTANCE_UNITS_PER_KM, build_projection, convert_to_degrees
from shelfhop.search.area import SearchArea
from shelfhop.search.criteria import DEFAULT_RADIUS_KM, SearchCriteria
from shelfhop.search.listings import Listing, RankedRow, load_search_listings
from shelfhop.search.queries import filter_listings, select_cell_counts, select_nearest_rows
from shelfhop.search.text import TextFilter

# Covers only the cell at the centre, which fills a page in a dense city.
FIRST_STEP_KM = 0.5
# Adds the eight cells around it.
FIRST_FILTERED_STEP_KM = 1.6
MAX_STEP_GROWTH = 2
# An area of more than this share of the radius saves too little to be worth a query.
MAX_STEP_SHARE = 0.7
MAX_NEARBY_COUNT = 1000
CORRECTED_FILTER_INDEX = -1


class SearchPosition(NamedTuple):
    """A listing's sort key. `filter_index` names the text filter that found it."""

    filter_index: int
    squared_distance: int
    item_id: UUID


class SearchResult(NamedTuple):
    filter_index: int
    row: RankedRow

    @property
    def position(self) -> SearchPosition:
        return SearchPosition(self.filter_index, self.row.squared_distance, self.row.id)


@dataclass(frozen=True, slots=True)
class SearchPage:
    listings: list[Listing]
    next_position: SearchPosition | None
    is_corrected: bool


class MapCell(NamedTuple):
    lat: float
    lng: float
    listing_count: int


def search_listings(
    *, criteria: SearchCriteria, after: SearchPosition | None, page_size: int
) -> SearchPage:
    results = find_results(criteria, after=after, limit=page_size + 1)
    page_results = results[:page_size]
    return SearchPage(
        listings=load_search_listings(criteria.user, [result.row for result in page_results]),
        next_position=page_results[-1].position if len(results) > page_size else None,
        is_corrected=any(result.filter_index == CORRECTED_FILTER_INDEX for result in results),
    )


def find_results(
    criteria: SearchCriteria, *, after: SearchPosition | None, limit: int
) -> list[SearchResult]:
    """Continue through the text's filters in order. If none finds anything, allow for a typo."""
    results: list[SearchResult] = []

    def extend_results(filter_index: int, text_filter: TextFilter) -> None:
        rows = find_nearest(
            criteria,
            text_filter,
            after=after if after and after.filter_index == filter_index else None,
            limit=limit - len(results),
        )
        results.extend(SearchResult(filter_index, row) for row in rows)

    first_index = after.filter_index if after else 0
    if first_index != CORRECTED_FILTER_INDEX:
        literal_filters = criteria.text.find_ordered_filters()
        for index, text_filter in enumerate(literal_filters):
            if index >= first_index and len(results) < limit:
                extend_results(index, text_filter)
        if results or after or not criteria.text.may_have_typo(literal_filters):
            return results

    if corrected_filter := criteria.text.find_corrected_filter():
        extend_results(CORRECTED_FILTER_INDEX, corrected_filter)
    return results


def find_nearest(
    criteria: SearchCriteria, text_filter: TextFilter, *, after: SearchPosition | None, limit: int
) -> list[RankedRow]:
    """Read the smallest area that holds `limit` rows."""
    if text_filter.matches_nothing:
        return []
    area = criteria.area
    is_filtered = any(criteria.item_filter) or text_filter.reads_item_text

    def read_rows(step_area: SearchArea) -> list[RankedRow]:
        query = select_nearest_rows(
            user=criteria.user,
            projection=area.projection,
            bounds=step_area.compute_bounds(has_latitude_list=step_area is not area),
            item_filter=criteria.item_filter,
            text_filter=text_filter,
        )
        if is_filtered:
            # The best index depends on how many listings pass the filters.
            query = query.disable_plan_reuse()
        position = (after.squared_distance, after.item_id) if after else None
        rows = map(RankedRow._make, query.fetch_rows(after=position, limit=limit))
        max_squared_distance = step_area.max_squared_distance
        return [row for row in rows if row.squared_distance <= max_squared_distance]

    is_expanding = text_filter.book_ids is None and not criteria.item_filter.cells
    reached_km = math.sqrt(after.squared_distance) / DISTANCE_UNITS_PER_KM if after else 0
    step_km = FIRST_FILTERED_STEP_KM if is_filtered else FIRST_STEP_KM
    while is_expanding and reached_km + step_km <= area.radius_km * MAX_STEP_SHARE:
        rows = read_rows(SearchArea(area.projection, reached_km + step_km))
        if len(rows) == limit:
            return rows
        step_km = estimate_next_step_km(step_km, filled_share=(len(rows) + 1) / limit)
    return read_rows(area)


def estimate_next_step_km(step_km: float, *, filled_share: float) -> float:
    """Aim for a page and a half at the density found so far, and reach at least the next cells."""
    return step_km * min(math.sqrt(1.5 / filled_share), MAX_STEP_GROWTH) + 1


def count_listings_by_cell(criteria: SearchCriteria) -> list[MapCell]:
    def count_by_cell(text_filter: TextFilter) -> list[MapCell]:
        rows = select_cell_counts(
            user=criteria.user,
            bounds=criteria.area.compute_bounds(),
            item_filter=criteria.item_filter,
            text_filter=text_filter,
        ).fetch_rows()
        counts_by_cell: dict[tuple[int, int], int] = defaultdict(int)
        for lat, lng, listing_count in rows:
            counts_by_cell[lat, lng] += listing_count
        return [
            MapCell(convert_to_degrees(lat), convert_to_degrees(lng), listing_count)
            for (lat, lng), listing_count in counts_by_cell.items()
            if listing_count and criteria.area.contains(lat, lng)
        ]

    literal_filter = criteria.text.find_filter()
    cells = count_by_cell(literal_filter)
    if cells or not criteria.text.may_have_typo([literal_filter]):
        return cells
    corrected_filter = criteria.text.find_corrected_filter()
    return count_by_cell(corrected_filter) if corrected_filter else []


def count_nearby_listings(*, user: User) -> int:
    """Count what browsing with the default radius finds, up to `MAX_NEARBY_COUNT`."""
    area = SearchArea(build_projection(user.cell), DEFAULT_RADIUS_KM)
    listings = (
        filter_listings(user, area.compute_bounds())
        .alias(squared_distance=build_squared_distance_expression(area.projection))
        .filter(squared_distance__lte=area.max_squared_distance)
    )
    return listings.values("id")[:MAX_NEARBY_COUNT].count()
