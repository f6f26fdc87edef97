from collections.abc import Sequence
from dataclasses import dataclass
from functools import reduce
from operator import or_

from django.db.models import Q

from shelfhop.accounts.models import User
from shelfhop.cities.geometry import Cell, round_to_cell
from shelfhop.cities.registry import get_city
from shelfhop.search.area import SearchArea
from shelfhop.search.text import SearchText

MIN_RADIUS_KM = 1
DEFAULT_RADIUS_KM = 10
MAX_RADIUS_KM = 50


@dataclass(frozen=True, slots=True)
class SearchCriteria:
    text: SearchText
    area: SearchArea
    item_filter: Q
    has_cell_filter: bool


def build_search_criteria(
    *,
    user: User,
    text: str = "",
    radius_km: int = DEFAULT_RADIUS_KM,
    city: int | None = None,
    genre: Sequence[str] = (),
    language: Sequence[str] = (),
    condition: Sequence[str] = (),
    mode: Sequence[str] = (),
    cell: Sequence[Cell] = (),
) -> SearchCriteria:
    """The arguments are the query parameters. A listing needs one of the values of each filter."""
    values_by_lookup = {
        "genres__overlap": list(genre),
        "language__in": language,
        "condition__in": condition,
        "mode__in": mode,
    }
    value_filter = Q(**{lookup: values for lookup, values in values_by_lookup.items() if values})
    cell_filter = reduce(or_, (Q(cell_lat=lat, cell_lng=lng) for lat, lng in cell), Q())
    return SearchCriteria(
        text=SearchText.parse(text),
        area=SearchArea(get_search_center(user=user, city_id=city), radius_km),
        item_filter=value_filter & cell_filter,
        has_cell_filter=bool(cell),
    )


def get_search_center(*, user: User, city_id: int | None) -> Cell:
    if city_id is None or city_id == user.city_id:
        return user.cell
    city = get_city(city_id)
    return round_to_cell(city.lat, city.lng)
