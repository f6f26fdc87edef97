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


class ItemFilter(NamedTuple):
    """A listing needs one of the values of each tuple that has any."""

    genres: tuple[str, ...]
    languages: tuple[str, ...]
    conditions: tuple[str, ...]
    modes: tuple[str, ...]
    cells: tuple[Cell, ...]

    def build_condition(self) -> Q:
        # With one value, `__in` is an equality, which the index itself checks.
        values_by_lookup = {
            "genres__overlap": self.genres,
            "language__in": self.languages,
            "condition__in": self.conditions,
            "mode__in": self.modes,
        }
        if self.languages:
            # `item_listed_language` reaches its cells only through a value of both columns.
            values_by_lookup["condition__in"] = self.conditions or tuple(
                LibraryItem.Condition.values
            )
            values_by_lookup["mode__in"] = self.modes or tuple(LibraryItem.Mode.values)
        value_filter = Q(
            **{lookup: values for lookup, values in values_by_lookup.items() if values}
        )
        cell_filters = (Q(cell_lat=lat, cell_lng=lng) for lat, lng in self.cells)
        return value_filter & reduce(or_, cell_filters, Q())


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
    return SearchCriteria(
        user=user,
        text=SearchText.parse(text),
        area=SearchArea(build_projection(get_search_center(user=user, city_id=city)), radius_km),
        item_filter=ItemFilter(
            genres=tuple(genre),
            languages=tuple(language),
            conditions=tuple(condition),
            modes=tuple(mode),
            cells=tuple(cell),
        ),
    )


def get_search_center(*, user: User, city_id: int | None) -> Cell:
    if city_id is None or city_id == user.city_id:
        return user.cell
    city = get_city(city_id)
    return round_to_cell(city.lat, city.lng)
