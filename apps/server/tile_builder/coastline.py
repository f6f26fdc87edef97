from collections import Counter
from collections.abc import Sequence
from itertools import pairwise

import shapely
from shapely import LineString, MultiLineString, Point, Polygon, STRtree

from tile_builder.features import Bounds, SourceError

# Small enough that an offset point stays inside the polygon that borders the segment.
SIDE_OFFSET_RATIO = 0.001


def build_sea_polygons(coastlines: Sequence[LineString], bounds: Bounds) -> list[Polygon]:
    """Split `bounds` along the coastlines and return the parts that are sea.

    OpenStreetMap has no sea polygons. A coastline way has the sea on its right side.
    """
    area = shapely.box(*bounds)
    merged_coastline = shapely.line_merge(MultiLineString(list(coastlines)), directed=True)
    for endpoint in shapely.get_parts(merged_coastline.boundary):
        if area.contains(endpoint):
            raise SourceError(
                f"the coastline ends inside the bounds, at {endpoint.wkt}; "
                "pass a smaller --bounds or a larger extract"
            )

    edges = shapely.get_parts(shapely.union(merged_coastline, area.boundary))
    polygons = [
        polygon
        for polygon in shapely.get_parts(shapely.polygonize(edges))
        if area.contains(polygon.representative_point())
    ]
    index = STRtree(polygons)
    sea_votes: Counter[int] = Counter()
    for line in shapely.get_parts(shapely.clip_by_rect(merged_coastline, *bounds)):
        for start, end in pairwise(line.coords):
            sea_votes.update(index.query(get_right_side_point(start, end), "within").tolist())
            sea_votes.subtract(index.query(get_right_side_point(end, start), "within").tolist())
    return [polygons[polygon_index] for polygon_index, count in sea_votes.items() if count > 0]


def get_right_side_point(start: tuple[float, ...], end: tuple[float, ...]) -> Point:
    delta_x, delta_y = end[0] - start[0], end[1] - start[1]
    return Point(
        start[0] + delta_x / 2 + delta_y * SIDE_OFFSET_RATIO,
        start[1] + delta_y / 2 - delta_x * SIDE_OFFSET_RATIO,
    )
