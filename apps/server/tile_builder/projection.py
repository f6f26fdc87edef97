import math
from dataclasses import replace

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry

from tile_builder.features import Feature

TILE_SIZE = 512


def project_geometry(geometry: BaseGeometry, zoom: int) -> BaseGeometry:
    """Convert degrees to Web Mercator pixels, with the origin at the top left of the world."""
    world_size = TILE_SIZE * 2**zoom

    def project_coordinates(coordinates: NDArray[np.float64]) -> NDArray[np.float64]:
        x = coordinates[:, 0] / 360 + 0.5
        y = 0.5 - np.arcsinh(np.tan(np.radians(coordinates[:, 1]))) / math.tau
        return np.column_stack([x, y]) * float(world_size)

    return shapely.transform(geometry, project_coordinates)


def project_features(features: list[Feature], zoom: int) -> list[Feature]:
    return [
        replace(feature, geometry=project_geometry(feature.geometry, zoom)) for feature in features
    ]


def get_tile_range(start_pixel: float, end_pixel: float) -> range:
    """Return the indexes of the tiles that hold at least one whole pixel of the interval."""
    return range(int((start_pixel + 1) // TILE_SIZE), int((end_pixel - 1) // TILE_SIZE) + 1)
