import pytest
import shapely
from shapely import LineString

from tile_builder.coastline import build_sea_polygons
from tile_builder.features import Bounds, SourceError

BOUNDS = Bounds(0, 0, 1, 1)


def test_sea_is_on_the_right_of_the_coastline():
    northward_ways = [LineString([(0.4, -1), (0.4, 0.5)]), LineString([(0.4, 0.5), (0.4, 2)])]

    [sea] = build_sea_polygons(northward_ways, BOUNDS)

    assert sea.equals(shapely.box(0.4, 0, 1, 1))


def test_island_is_a_hole_in_the_sea():
    island = shapely.box(0.4, 0.4, 0.6, 0.6, ccw=True)

    [sea] = build_sea_polygons([LineString(island.exterior)], BOUNDS)

    assert sea.equals(shapely.box(*BOUNDS).difference(island))


def test_inland_area_has_no_sea():
    assert build_sea_polygons([], BOUNDS) == []


def test_coastline_that_ends_inside_the_bounds_is_refused():
    with pytest.raises(SourceError, match="coastline ends inside"):
        build_sea_polygons([LineString([(0.4, -1), (0.4, 0.5)])], BOUNDS)
