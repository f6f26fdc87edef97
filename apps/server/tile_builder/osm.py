from collections import defaultdict
from collections.abc import Iterator
from itertools import groupby
from pathlib import Path

import osmium
import shapely
from osmium.filter import KeyFilter
from osmium.geom import WKBFactory
from osmium.osm import Area, Node, Way
from shapely import LineString, MultiLineString, Point
from shapely.geometry.base import BaseGeometry

from tile_builder.coastline import build_sea_polygons
from tile_builder.features import Bounds, Feature
from tile_builder.style import PLACE_MIN_ZOOMS

Tags = dict[str, str]

TAG_KEYS = ("highway", "railway", "waterway", "natural", "landuse", "leisure", "place", "amenity")
ROAD_CATEGORIES = {
    "motorway": "motorway",
    "trunk": "motorway",
    "primary": "primary",
    "secondary": "secondary",
    "tertiary": "tertiary",
    "residential": "minor",
    "unclassified": "minor",
    "living_street": "minor",
    "pedestrian": "minor",
    "footway": "path",
    "path": "path",
}
AREA_LAYERS = {
    ("natural", "water"): "water",
    ("landuse", "reservoir"): "water",
    ("natural", "wood"): "park",
    ("landuse", "cemetery"): "park",
    ("landuse", "forest"): "park",
    ("landuse", "grass"): "park",
    ("landuse", "recreation_ground"): "park",
    ("leisure", "garden"): "park",
    ("leisure", "golf_course"): "park",
    ("leisure", "park"): "park",
}


def read_osm(path: Path, bounds: Bounds) -> list[Feature]:
    """Read the features of an OpenStreetMap extract that intersect `bounds`."""
    area = shapely.box(*bounds)
    features: list[Feature] = []
    coastlines: list[LineString] = []
    for tags, geometry in read_tagged_geometries(path):
        if not geometry.intersects(area):
            continue
        if tags.get("natural") == "coastline" and isinstance(geometry, LineString):
            coastlines.append(geometry)
        elif feature := classify_geometry(tags, geometry):
            features.append(feature)

    sea = [Feature("water", polygon) for polygon in build_sea_polygons(coastlines, bounds)]
    return [*sea, *features, *merge_road_labels(features)]


def read_tagged_geometries(path: Path) -> Iterator[tuple[Tags, BaseGeometry]]:
    wkb_factory = WKBFactory()
    for element in osmium.FileProcessor(path).with_areas().with_filter(KeyFilter(*TAG_KEYS)):
        tags = dict(element.tags)
        if isinstance(element, Node):
            yield tags, Point(element.lon, element.lat)
        elif isinstance(element, Way):
            yield from ((tags, line) for line in build_way_lines(element))
        elif isinstance(element, Area) and element.num_rings()[0] > 0:
            yield tags, shapely.from_wkb(wkb_factory.create_multipolygon(element))


def build_way_lines(way: Way) -> Iterator[LineString]:
    """Yield each run of located nodes, because an extract omits the nodes outside its area."""
    for is_located, nodes in groupby(way.nodes, key=lambda node: node.location.valid()):
        coordinates = [(node.lon, node.lat) for node in nodes] if is_located else []
        if len(coordinates) > 1:
            yield LineString(coordinates)


def classify_geometry(tags: Tags, geometry: BaseGeometry) -> Feature | None:
    if geometry.geom_type == "LineString":
        return classify_line(tags, geometry)

    name = tags.get("name", "")
    if name and (tags.get("amenity") == "library" or tags.get("railway") == "station"):
        return Feature("poi", geometry.representative_point(), name=name)
    if geometry.geom_type == "Point":
        category = tags.get("place", "")
        return Feature("place", geometry, category, name) if category in PLACE_MIN_ZOOMS else None

    layer = next((AREA_LAYERS[tag] for tag in tags.items() if tag in AREA_LAYERS), None)
    return Feature(layer, geometry) if layer else None


def classify_line(tags: Tags, geometry: BaseGeometry) -> Feature | None:
    name = tags.get("name", "")
    road_category = ROAD_CATEGORIES.get(tags.get("highway", "").removesuffix("_link"))
    if tags.get("tunnel") == "yes" or (road_category == "path" and not name):
        return None
    if road_category:
        return Feature("road", geometry, road_category, name)
    if tags.get("railway") == "rail":
        return Feature("rail", geometry)
    if tags.get("waterway") in {"river", "canal"}:
        return Feature("waterway", geometry)
    return None


def merge_road_labels(features: list[Feature]) -> Iterator[Feature]:
    """Join the ways of each street, because a single way is often shorter than its name."""
    lines_by_street: defaultdict[tuple[str, str], list[LineString]] = defaultdict(list)
    for feature in features:
        if feature.layer == "road" and feature.name and isinstance(feature.geometry, LineString):
            lines_by_street[feature.category, feature.name].append(feature.geometry)

    for (category, name), lines in lines_by_street.items():
        for line in shapely.get_parts(shapely.line_merge(MultiLineString(lines))):
            yield Feature("road_label", line, category, name)
