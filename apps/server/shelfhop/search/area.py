from dataclasses import dataclass

from django.db.models import F, Q
from django.db.models.expressions import CombinedExpression
from django.db.models.functions import Power

from shelfhop.cities.geometry import DISTANCE_UNITS_PER_KM, Cell, compute_cell_size


@dataclass(frozen=True, slots=True)
class SearchArea:
    center: Cell
    radius_km: float

    @property
    def max_squared_distance(self) -> float:
        return (self.radius_km * DISTANCE_UNITS_PER_KM) ** 2

    def contains(self, cell: Cell) -> bool:
        cell_height, cell_width = compute_cell_size(self.center)
        north_distance = (cell.lat - self.center.lat) * cell_height
        east_distance = (cell.lng - self.center.lng) * cell_width
        return north_distance**2 + east_distance**2 <= self.max_squared_distance

    def build_bounds_filter(self) -> Q:
        """Return the bounding box, which an index can serve. Its corners are outside the area."""
        cell_height, cell_width = compute_cell_size(self.center)
        radius = self.radius_km * DISTANCE_UNITS_PER_KM
        lat_span, lng_span = int(radius / cell_height), int(radius / cell_width)
        return Q(
            cell_lat__range=(self.center.lat - lat_span, self.center.lat + lat_span),
            cell_lng__range=(self.center.lng - lng_span, self.center.lng + lng_span),
        )

    def build_squared_distance_expression(self) -> CombinedExpression:
        cell_height, cell_width = compute_cell_size(self.center)
        north_distance = (F("cell_lat") - self.center.lat) * cell_height
        east_distance = (F("cell_lng") - self.center.lng) * cell_width
        # POWER works in floating point, where a distant row cannot overflow.
        return Power(north_distance, 2) + Power(east_distance, 2)
