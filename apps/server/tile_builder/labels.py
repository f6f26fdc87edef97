import math
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache, cached_property
from itertools import product
from pathlib import Path

import shapely
from PIL import ImageFont
from shapely import LineString, Point, affinity
from shapely.geometry.base import BaseGeometry
from shapely.ops import substring

from tile_builder import style
from tile_builder.features import Feature
from tile_builder.projection import TILE_SIZE

LABEL_MARGIN = 12
STREET_CANDIDATE_SPACING = 48
MIN_REPEAT_DISTANCE = 560
# Chord length over path length: below this, straight text would leave the curved street.
MIN_STRAIGHTNESS = 0.99


@dataclass(frozen=True)
class Label:
    text: str
    font: ImageFont.FreeTypeFont
    color: str
    center: Point
    angle_degrees: float = 0

    @cached_property
    def footprint(self) -> BaseGeometry:
        half_width = self.font.getlength(self.text) / 2 + LABEL_MARGIN
        half_height = self.font.size / 2 + LABEL_MARGIN
        rectangle = shapely.box(-half_width, -half_height, half_width, half_height)
        rotated = affinity.rotate(rectangle, self.angle_degrees)
        return affinity.translate(rotated, self.center.x, self.center.y)

    def conflicts_with(self, other: "Label") -> bool:
        if self.text == other.text and self.center.distance(other.center) < MIN_REPEAT_DISTANCE:
            return True
        return self.footprint.intersects(other.footprint)


@cache
def load_font(font_path: Path, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(font_path, size)


def position_labels(features: list[Feature], *, zoom: int, font_path: Path) -> list[Label]:
    """Choose labels that do not overlap, for a whole zoom level so that they span tile edges."""
    candidates = [
        *generate_point_labels(features, zoom, font_path),
        *generate_street_labels(features, zoom, font_path),
    ]
    labels_by_tile: defaultdict[tuple[int, int], list[Label]] = defaultdict(list)
    for candidate in candidates:
        column, row = int(candidate.center.x // TILE_SIZE), int(candidate.center.y // TILE_SIZE)
        adjacent_tiles = product(range(column - 1, column + 2), range(row - 1, row + 2))
        neighbors = (label for tile in adjacent_tiles for label in labels_by_tile[tile])
        if not any(candidate.conflicts_with(label) for label in neighbors):
            labels_by_tile[column, row].append(candidate)
    return [label for labels in labels_by_tile.values() for label in labels]


def generate_point_labels(features: list[Feature], zoom: int, font_path: Path) -> Iterator[Label]:
    for feature in select_by_priority(features, "place", style.PLACE_MIN_ZOOMS, zoom):
        size = style.CITY_FONT_SIZE if feature.category == "city" else style.PLACE_FONT_SIZE
        yield Label(
            feature.name, load_font(font_path, size), "place_label", feature.geometry.centroid
        )

    if zoom >= style.POI_MIN_ZOOM:
        font = load_font(font_path, style.STREET_FONT_SIZE)
        for feature in features:
            if feature.layer == "poi":
                yield Label(feature.name, font, "place_label", feature.geometry.centroid)


def generate_street_labels(features: list[Feature], zoom: int, font_path: Path) -> Iterator[Label]:
    font = load_font(font_path, style.STREET_FONT_SIZE)
    for feature in select_by_priority(features, "road_label", style.ROAD_LABEL_MIN_ZOOMS, zoom):
        for line in shapely.get_parts(feature.geometry):
            for center, angle_degrees in find_straight_spans(line, font.getlength(feature.name)):
                yield Label(feature.name, font, "street_label", center, angle_degrees)


def find_straight_spans(line: LineString, length: float) -> Iterator[tuple[Point, float]]:
    """Yield the center and upright angle of each straight span, from the middle outwards."""
    max_offset = line.length - length
    offsets = range(0, math.floor(max_offset) + 1, STREET_CANDIDATE_SPACING)
    for offset in sorted(offsets, key=lambda offset: abs(offset - max_offset / 2)):
        span = substring(line, offset, offset + length)
        start, end = sorted([span.coords[0], span.coords[-1]])
        if math.dist(start, end) >= length * MIN_STRAIGHTNESS:
            yield span.centroid, math.degrees(math.atan2(end[1] - start[1], end[0] - start[0]))


def select_by_priority(
    features: list[Feature], layer: str, min_zooms: dict[str, int], zoom: int
) -> list[Feature]:
    categories = [category for category, min_zoom in min_zooms.items() if zoom >= min_zoom]
    return sorted(
        (
            feature
            for feature in features
            if feature.layer == layer and feature.category in categories and feature.name
        ),
        key=lambda feature: (categories.index(feature.category), -feature.geometry.length),
    )
