from dataclasses import dataclass
from typing import NamedTuple

from django.db.models import Q

from shelfhop.cities.geometry import DISTANCE_UNITS_PER_KM, Projection


class Bounds(NamedTuple):
    """An area's bounding box, which an index can serve. Its corners are outside the area."""

    south: int
    north: int
    west: int
    east: int
    # A range of latitudes makes the index scan read every longitude of each. A list avoids that,
    # which suits a small area, but costs one index descent for each latitude.
    latitudes: list[int] | None

    def build_condition(self) -> Q:
        is_in_longitudes = Q(cell_lng__range=(self.west, self.east))
        if self.latitudes is None:
            return is_in_longitudes & Q(cell_lat__range=(self.south, self.north))
        return is_in_longitudes & Q(cell_lat__any=self.latitudes)


@dataclass(frozen=True, slots=True)
class SearchArea:
    projection: Projection
    radius_km: float

    @property
    def max_squared_distance(self) -> int:
        return int((self.radius_km * DISTANCE_UNITS_PER_KM) ** 2)

    def contains(self, cell_lat: int, cell_lng: int) -> bool:
        lat, lng, cell_height, cell_width = self.projection
        north_distance = (cell_lat - lat) * cell_height
        east_distance = (cell_lng - lng) * cell_width
        return north_distance**2 + east_distance**2 <= self.max_squared_distance

    def compute_bounds(self, *, has_latitude_list: bool = False) -> Bounds:
        lat, lng, cell_height, cell_width = self.projection
        radius = self.radius_km * DISTANCE_UNITS_PER_KM
        lat_span, lng_span = int(radius / cell_height), int(radius / cell_width)
        south, north = lat - lat_span, lat + lat_span
        # One latitude stays a range: PostgreSQL plans a list again for each query.
        latitudes = list(range(south, north + 1)) if has_latitude_list and lat_span else None
        return Bounds(south, north, lng - lng_span, lng + lng_span, latitudes)
