import math
from pathlib import Path

import numpy as np
import shapely
from PIL import Image, ImageColor, ImageDraw
from shapely import STRtree
from shapely.geometry.base import BaseGeometry

from tile_builder import style
from tile_builder.features import Bounds, Feature
from tile_builder.labels import Label, position_labels
from tile_builder.projection import TILE_SIZE, get_tile_range, project_features, project_geometry

# Pillow does not antialias shapes, so masks are drawn larger and then reduced.
SUPERSAMPLING = 2
# Wider than any line, so that clipped ends fall outside the tile.
CLIP_MARGIN = 16
# Fractions of each color over `land`, for antialiasing and the fade at the edge of the pack.
# With `land`, 16 colors: 4 bits a pixel.
PALETTE_BLENDS = {
    "water": (0.2, 0.4, 0.6, 0.8, 1),
    "park": (1,),
    "minor_road": (0.5, 1),
    "major_road": (0.8, 1),
    "street_label": (0.55, 0.78, 1),
    "place_label": (0.9, 1),
}

Origin = tuple[int, int]
# A color name and the mask through which it is painted.
Layer = tuple[str, Image.Image]


class ZoomLevelRenderer:
    """Draws the masks of any tile of one zoom level. Masks do not depend on the color scheme."""

    def __init__(
        self, features: list[Feature], *, bounds: Bounds, zoom: int, font_path: Path
    ) -> None:
        self.zoom = zoom
        self.pixel_bounds = project_geometry(shapely.box(*bounds), zoom).bounds
        self.features = project_features(features, zoom)
        self.feature_index = STRtree([feature.geometry for feature in self.features])
        left, top, right, bottom = self.pixel_bounds
        self.columns, self.rows = get_tile_range(left, right), get_tile_range(top, bottom)
        tiled_area = shapely.box(
            self.columns.start * TILE_SIZE,
            self.rows.start * TILE_SIZE,
            self.columns.stop * TILE_SIZE,
            self.rows.stop * TILE_SIZE,
        )
        self.labels = [
            label
            for label in position_labels(self.features, zoom=zoom, font_path=font_path)
            if tiled_area.contains(label.footprint)
        ]
        self.label_index = STRtree([label.footprint for label in self.labels])

    def draw_layers(self, x: int, y: int) -> list[Layer]:
        left, top = origin = (x * TILE_SIZE, y * TILE_SIZE)
        area = shapely.box(left, top, left + TILE_SIZE, top + TILE_SIZE).buffer(CLIP_MARGIN)
        features = [self.features[index] for index in sorted(self.feature_index.query(area))]

        def clip_parts(style_key: str) -> list[BaseGeometry]:
            geometries = [
                shapely.clip_by_rect(feature.geometry, *area.bounds)
                for feature in features
                if (feature.category if feature.layer == "road" else feature.layer) == style_key
            ]
            return list(shapely.get_parts(geometries))

        layers = [(key, draw_polygons(clip_parts(key), origin)) for key in ("park", "water")]
        layers += [
            (line.color, draw_lines(clip_parts(key), origin, line.get_width(self.zoom)))
            for key, line in style.LINE_STYLES.items()
            if self.zoom >= line.min_zoom
        ]
        layers.append(("land", draw_edge_fade(self.pixel_bounds, origin)))
        for label in (self.labels[index] for index in sorted(self.label_index.query(area))):
            layers.append(("land", draw_label(label, origin, style.LABEL_HALO_WIDTH)))
            layers.append((label.color, draw_label(label, origin, stroke_width=0)))
        return layers


def paint_tile(layers: list[Layer], colors: dict[str, str]) -> Image.Image:
    tile = Image.new("RGB", (TILE_SIZE, TILE_SIZE), colors["land"])
    for color, mask in layers:
        tile.paste(colors[color], mask=mask)
    return tile.quantize(palette=build_palette(colors), dither=Image.Dither.NONE)


def build_palette(colors: dict[str, str]) -> Image.Image:
    land = ImageColor.getrgb(colors["land"])
    channels = list(land)
    for color, fractions in PALETTE_BLENDS.items():
        for fraction in fractions:
            channels += [
                round(start + (end - start) * fraction)
                for start, end in zip(land, ImageColor.getrgb(colors[color]), strict=True)
            ]
    palette = Image.new("P", (1, 1))
    palette.putpalette(channels)
    return palette


def get_mask_coordinates(line: BaseGeometry, origin: Origin) -> list[float]:
    coordinates = (shapely.get_coordinates(line) - origin) * SUPERSAMPLING
    return [float(value) for value in coordinates.flat]


def draw_polygons(parts: list[BaseGeometry], origin: Origin) -> Image.Image:
    mask = Image.new("L", (TILE_SIZE * SUPERSAMPLING,) * 2)
    draw = ImageDraw.Draw(mask)
    polygons = [part for part in parts if isinstance(part, shapely.Polygon) and not part.is_empty]
    # Largest first, so that a hole does not erase a polygon that lies inside it.
    for polygon in sorted(polygons, key=lambda polygon: -polygon.envelope.area):
        draw.polygon(get_mask_coordinates(polygon.exterior, origin), fill=255)
        for hole in polygon.interiors:
            draw.polygon(get_mask_coordinates(hole, origin), fill=0)
    return mask.reduce(SUPERSAMPLING)


def draw_lines(lines: list[BaseGeometry], origin: Origin, width: float) -> Image.Image:
    mask = Image.new("L", (TILE_SIZE * SUPERSAMPLING,) * 2)
    draw = ImageDraw.Draw(mask)
    for line in lines:
        coordinates = get_mask_coordinates(line, origin)
        draw.line(coordinates, fill=255, width=round(width * SUPERSAMPLING), joint="curve")
    return mask.reduce(SUPERSAMPLING)


def draw_edge_fade(pixel_bounds: tuple[float, float, float, float], origin: Origin) -> Image.Image:
    """Return a mask that is opaque outside the pack and fades to clear just inside its edge."""
    left, top, right, bottom = pixel_bounds
    x, y = np.arange(TILE_SIZE) + origin[0], np.arange(TILE_SIZE) + origin[1]
    edge_distances = np.minimum.outer(
        np.minimum(y - top, bottom - y), np.minimum(x - left, right - x)
    )
    fade_width = min(style.EDGE_FADE_WIDTH, (right - left) / 12, (bottom - top) / 12)
    opacity = 1 - np.clip(edge_distances / fade_width, 0, 1)
    return Image.fromarray((opacity * 255).astype(np.uint8))


def draw_label(label: Label, origin: Origin, stroke_width: int) -> Image.Image:
    radius = math.ceil(label.font.getlength(label.text) / 2 + label.font.size)
    text_mask = Image.new("L", (radius * 2, radius * 2))
    ImageDraw.Draw(text_mask).text(
        (radius, radius), label.text, 255, label.font, anchor="mm", stroke_width=stroke_width
    )
    mask = Image.new("L", (TILE_SIZE, TILE_SIZE))
    mask.paste(
        text_mask.rotate(-label.angle_degrees, Image.Resampling.BICUBIC),
        (round(label.center.x) - origin[0] - radius, round(label.center.y) - origin[1] - radius),
    )
    return mask
