from dataclasses import dataclass
from functools import cached_property

from django.db.models import Q

from shelfhop.cities.geometry import DISTANCE_UNITS_PER_KM, Cell, compute_cell_size


@dataclass(frozen=True)
class SearchArea:
    center: Cell
    radius_km: float

    @cached_property
    def cell_size(self) -> tuple[int, int]:
        return compute_cell_size(self.center)

    @cached_property
    def max_squared_distance(self) -> float:
        return (self.radius_km * DISTANCE_UNITS_PER_KM) ** 2

    def contains(self, cell_lat: int, cell_lng: int) -> bool:
        cell_height, cell_width = self.cell_size
        north_distance = (cell_lat - self.center.lat) * cell_height
        east_distance = (cell_lng - self.center.lng) * cell_width
        return north_distance**2 + east_distance**2 <= self.max_squared_distance

    def build_bounds_filter(self, *, has_latitude_list: bool = False) -> Q:
        """Return the bounding box, which an index can serve. Its corners are outside the area.

        A range of latitudes makes the index scan read every longitude of each. A list avoids
        that, which suits a small area, but costs one index descent for each latitude.
        """
        cell_height, cell_width = self.cell_size
        radius = self.radius_km * DISTANCE_UNITS_PER_KM
        lat_span, lng_span = int(radius / cell_height), int(radius / cell_width)
        south, north = self.center.lat - lat_span, self.center.lat + lat_span
        lng_filter = Q(cell_lng__range=(self.center.lng - lng_span, self.center.lng + lng_span))
        if has_latitude_list:
            return lng_filter & Q(cell_lat__any=list(range(south, north + 1)))
        return lng_filter & Q(cell_lat__range=(south, north))
