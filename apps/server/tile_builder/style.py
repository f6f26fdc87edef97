"""Sizes are in tile pixels. The app draws a tile at half its pixel size."""

from typing import NamedTuple

MIN_ZOOM = 8
MAX_ZOOM = 15

# `land` equals the page color of the app's theme, which is drawn where a pack has no tile.
COLOR_SCHEMES = {
    "dark": {
        "land": "#09090b",
        "water": "#0d1d30",
        "park": "#0e1c14",
        "minor_road": "#232327",
        "major_road": "#38383e",
        "street_label": "#94949d",
        "place_label": "#b9b9c2",
    },
    "light": {
        "land": "#f6f6f9",
        "water": "#bfd7ea",
        "park": "#d6e9d2",
        "minor_road": "#dfdfe5",
        "major_road": "#c4c4cd",
        "street_label": "#5f5f6a",
        "place_label": "#3c3c44",
    },
}


class LineStyle(NamedTuple):
    color: str
    min_zoom: int
    max_zoom_width: float

    def get_width(self, zoom: int) -> float:
        return max(1.0, self.max_zoom_width * 0.65 ** (MAX_ZOOM - zoom))


# Keyed by road category, or by layer for other lines, in drawing order.
LINE_STYLES = {
    "waterway": LineStyle("water", min_zoom=11, max_zoom_width=7),
    "path": LineStyle("minor_road", min_zoom=14, max_zoom_width=2),
    "rail": LineStyle("minor_road", min_zoom=12, max_zoom_width=2),
    "minor": LineStyle("minor_road", min_zoom=12, max_zoom_width=4),
    "tertiary": LineStyle("minor_road", min_zoom=10, max_zoom_width=7),
    "secondary": LineStyle("major_road", min_zoom=10, max_zoom_width=7),
    "primary": LineStyle("major_road", min_zoom=9, max_zoom_width=9),
    "motorway": LineStyle("major_road", min_zoom=8, max_zoom_width=11),
}

# Both tables are in order of label priority.
PLACE_MIN_ZOOMS = {
    "city": 8,
    "town": 10,
    "borough": 11,
    "suburb": 11,
    "village": 12,
    "quarter": 13,
    "neighbourhood": 13,
}
ROAD_LABEL_MIN_ZOOMS = {
    "motorway": 14,
    "primary": 14,
    "secondary": 14,
    "tertiary": 15,
    "minor": 15,
}
POI_MIN_ZOOM = 15

CITY_FONT_SIZE = 27
PLACE_FONT_SIZE = 22
STREET_FONT_SIZE = 19
LABEL_HALO_WIDTH = 3
EDGE_FADE_WIDTH = 48
