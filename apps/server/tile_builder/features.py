import gzip
import json
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple

from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry


class SourceError(Exception):
    """The source data or the bounds cannot produce a correct tile pack."""


class Bounds(NamedTuple):
    west: float
    south: float
    east: float
    north: float


@dataclass(frozen=True)
class Feature:
    """`layer` is water, park, waterway, rail, road, road_label, place or poi."""

    layer: str
    geometry: BaseGeometry
    category: str = ""
    name: str = ""


def read_geojson(path: Path) -> list[Feature]:
    """Read a FeatureCollection whose properties are `layer`, `class` and `name`."""
    content = gzip.decompress(path.read_bytes()) if path.suffix == ".gz" else path.read_bytes()
    return [
        Feature(
            layer=feature["properties"]["layer"],
            geometry=shape(feature["geometry"]),
            category=feature["properties"].get("class", ""),
            name=feature["properties"].get("name", ""),
        )
        for feature in json.loads(content)["features"]
    ]
