from collections.abc import Sequence
from dataclasses import dataclass
from functools import reduce
from operator import or_
from typing import NamedTuple

from django.db.models import Q

from shelfhop.accounts.models import User
from shelfhop.cities.geometry import Cell, build_projection, round_to_cell
from shelfhop.cities.registry import get_city
from shelfhop.library.models import LibraryItem
from shelfhop.search.area import SearchArea
from shelfhop.search.text import SearchText

MIN_RADIUS_KM = 1
DEFAULT_RADIUS_KM = 10
MAX_RADIUS_KM = 50


class ValueFilter(NamedTuple):
    """A listing needs one of the values of each list that has any.

    All combinations share one statement, which must be planned for its values.
    """

    genres: list[str]
    languages: list[str]
    conditions: list[str]
    modes: list[str]

    def build_condition(self) -> Q:
        return Q(
            genres__optional_overlap=self.genres,
            language__optional_any=self.languages,
            condition__optional_any=self.conditions,
            mode__optional_any=self.modes,
        )


class ItemFilter(NamedTuple):
    values: ValueFilter | None
    cells: tuple[Cell, ...]

    def build_condition(self) -> Q:
        cell_filters = (Q(cell_lat=lat, cell_lng=lng) for lat, lng in self.cells)
        is_in_cells = reduce(or_, cell_filters, Q())
        return is_in_cells if self.values is None else self.values.build_condition() & is_in_cells


@dataclass(frozen=True, slots=True)
class SearchCriteria:
    user: User
    text: SearchText
    area: SearchArea
    item_filter: ItemFilter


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
    """The arguments other than `user` are the query parameters."""
    if language:
        # `item_listed_language` reaches its cells only through a value of both columns.
        condition = condition or LibraryItem.Condition.values
        mode = mode or LibraryItem.Mode.values
    values = ValueFilter(list(genre), list(language), list(condition), list(mode))
    return SearchCriteria(
        user=user,
        text=SearchText.parse(text),
        area=SearchArea(build_projection(get_search_center(user=user, city_id=city)), radius_km),
        item_filter=ItemFilter(values if any(values) else None, tuple(cell)),
    )


def get_search_center(*, user: User, city_id: int | None) -> Cell:
    if city_id is None or city_id == user.city_id:
        return user.cell
    city = get_city(city_id)
    return round_to_cell(city.lat, city.lng)
