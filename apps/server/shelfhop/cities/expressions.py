from django.db.models import BigIntegerField, Func
from django.db.models.expressions import CombinedExpression

from shelfhop.cities.geometry import Cell, compute_cell_size


class SquaredOffset(Func):
    """One node, because the ORM resolves and compiles each arithmetic operator separately."""

    template = "POWER((%(expressions)s - (%(origin)d)) * %(cell_length)d, 2)::bigint"
    output_field = BigIntegerField()


def build_squared_distance_expression(origin: Cell) -> CombinedExpression:
    """Measure from `origin` to a row's `cell_lat` and `cell_lng`, in distance units of 10 m."""
    cell_height, cell_width = compute_cell_size(origin)
    north = SquaredOffset("cell_lat", origin=origin.lat, cell_length=cell_height)
    east = SquaredOffset("cell_lng", origin=origin.lng, cell_length=cell_width)
    return north + east
