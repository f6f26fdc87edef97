from django.db.models import BigIntegerField, F
from django.db.models.expressions import CombinedExpression
from django.db.models.functions import Cast

from shelfhop.cities.geometry import Projection


def build_squared_distance_expression(projection: Projection) -> CombinedExpression:
    """Measure from the origin to a row's `cell_lat` and `cell_lng`, in distance units of 10 m."""
    lat, lng, cell_height, cell_width = (
        Cast(value, BigIntegerField())  # type: ignore[arg-type]
        for value in projection
    )
    north = (F("cell_lat") - lat) * cell_height
    east = (F("cell_lng") - lng) * cell_width
    return north * north + east * east
