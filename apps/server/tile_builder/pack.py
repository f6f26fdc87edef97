import json
import shutil
from itertools import product
from pathlib import Path
from tempfile import TemporaryDirectory

from PIL import Image

from tile_builder import style
from tile_builder.features import Bounds, Feature, SourceError
from tile_builder.rendering import ZoomLevelRenderer, paint_tile

MANIFEST_NAME = "packs.json"


def write_pack(
    features: list[Feature],
    *,
    city_id: int,
    bounds: Bounds,
    font_path: Path,
    output_directory: Path,
) -> None:
    """Write or replace the pack of `city_id`, and list it in the manifest."""
    if not any(feature.layer == "road" for feature in features):
        raise SourceError(f"the source has no road inside {bounds}")

    pack_directory = output_directory / str(city_id)
    # The existing pack stays intact if rendering fails or is interrupted.
    with TemporaryDirectory() as temporary_directory:
        staging_directory = Path(temporary_directory) / "pack"
        for zoom in range(style.MIN_ZOOM, style.MAX_ZOOM + 1):
            renderer = ZoomLevelRenderer(features, bounds=bounds, zoom=zoom, font_path=font_path)
            write_zoom_level(renderer, staging_directory)
        shutil.rmtree(pack_directory, ignore_errors=True)
        shutil.copytree(staging_directory, pack_directory)

    for scheme, colors in style.COLOR_SCHEMES.items():
        save_tile(paint_tile([], colors), output_directory / "background" / f"{scheme}.png")
    update_manifest(output_directory / MANIFEST_NAME, city_id=city_id, bounds=bounds)


def write_zoom_level(renderer: ZoomLevelRenderer, pack_directory: Path) -> None:
    for x, y in product(renderer.columns, renderer.rows):
        layers = renderer.draw_layers(x, y)
        for scheme, colors in style.COLOR_SCHEMES.items():
            tile_path = pack_directory / f"{scheme}/{renderer.zoom}/{x}/{y}.png"
            save_tile(paint_tile(layers, colors), tile_path)


def save_tile(tile: Image.Image, path: Path) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    tile.save(path, optimize=True)


def update_manifest(manifest_path: Path, *, city_id: int, bounds: Bounds) -> None:
    packs = json.loads(manifest_path.read_text()) if manifest_path.exists() else []
    packs = [pack for pack in packs if pack["cityId"] != city_id]
    packs.append(
        {
            "cityId": city_id,
            "bounds": bounds._asdict(),
            "minZoom": style.MIN_ZOOM,
            "maxZoom": style.MAX_ZOOM,
        }
    )
    manifest_path.write_text(json.dumps(packs, indent=2) + "\n")
