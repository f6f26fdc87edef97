"""Positions are stored only as cells: whole hundredths of a degree, about 1 km."""

import math
from typing import NamedTuple

CELLS_PER_DEGREE = 100
EARTH_RADIUS_KM = 6371.0
DISTANCE_UNITS_PER_KM = 100
CELL_HEIGHT = 111


class Cell(NamedTuple):
    lat: int
    lng: int


class Projection(NamedTuple):
    """An origin, and the size of the cells around it in distance units of 10 m.

    This flat projection orders by distance in integers, within 1% of haversine at 50 km.
    """

    lat: int
    lng: int
    cell_height: int
    cell_width: int


def round_to_cell(lat: float, lng: float) -> Cell:
    return Cell(round(lat * CELLS_PER_DEGREE), round(lng * CELLS_PER_DEGREE))


def convert_to_degrees(cell_coordinate: int) -> float:
    return cell_coordinate / CELLS_PER_DEGREE


def compute_distance_km(origin: Cell, target: Cell) -> float:
    """Return the haversine distance between two cells."""
    radians_per_cell = math.radians(1 / CELLS_PER_DEGREE)
    haversine = (
        math.sin((target.lat - origin.lat) * radians_per_cell / 2) ** 2
        + math.cos(origin.lat * radians_per_cell)
        * math.cos(target.lat * radians_per_cell)
        * math.sin((target.lng - origin.lng) * radians_per_cell / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(min(1.0, math.sqrt(haversine)))


def build_projection(origin: Cell) -> Projection:
    width = round(CELL_HEIGHT * math.cos(math.radians(convert_to_degrees(origin.lat))))
    return Projection(origin.lat, origin.lng, CELL_HEIGHT, max(1, width))
