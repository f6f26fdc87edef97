import argparse
from pathlib import Path

import shapely

from tile_builder.features import Bounds, Feature, SourceError, read_geojson
from tile_builder.osm import read_osm
from tile_builder.pack import write_pack

ASSETS_DIRECTORY = Path(__file__).resolve().parents[2] / "mobile" / "assets"
MAX_SPAN_DEGREES = 1
MAX_MERCATOR_LATITUDE = 85


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(
        prog="npm run tiles --", description="Render the dark and light tile pack of one city."
    )
    parser.add_argument("source", type=Path, help=".osm.pbf, .geojson or .geojson.gz file")
    parser.add_argument("--city-id", type=int, required=True, help="id in cities.tsv")
    parser.add_argument(
        "--bounds", type=float, nargs=4, required=True, metavar=("WEST", "SOUTH", "EAST", "NORTH")
    )
    parser.add_argument(
        "--font",
        type=Path,
        default=ASSETS_DIRECTORY / "fonts" / "Geist-Medium.ttf",
        help="label font; it must cover the script of the city's street names",
    )
    parser.add_argument("--output-directory", type=Path, default=ASSETS_DIRECTORY / "tiles")
    return parser


def validate_bounds(bounds: Bounds) -> None:
    spans = (bounds.east - bounds.west, bounds.north - bounds.south)
    if not all(0 < span <= MAX_SPAN_DEGREES for span in spans):
        raise SourceError(
            f"--bounds must span more than 0 and at most {MAX_SPAN_DEGREES} degree "
            f"from west to east and from south to north, got {bounds}"
        )
    world = shapely.box(-180, -MAX_MERCATOR_LATITUDE, 180, MAX_MERCATOR_LATITUDE)
    if not world.contains(shapely.box(*bounds)):
        raise SourceError(f"--bounds must lie inside {world.bounds}, got {bounds}")


def read_features(source: Path, bounds: Bounds) -> list[Feature]:
    if source.suffix in {".pbf", ".osm"}:
        return read_osm(source, bounds)
    if source.name.endswith((".geojson", ".geojson.gz")):
        area = shapely.box(*bounds)
        return [feature for feature in read_geojson(source) if feature.geometry.intersects(area)]
    raise SourceError(f"source must be an .osm.pbf, .geojson or .geojson.gz file, got {source}")


def main() -> None:
    parser = build_parser()
    arguments = parser.parse_args()
    for path in (arguments.source, arguments.font):
        if not path.is_file():
            parser.error(f"{path} is not a file")

    bounds = Bounds(*arguments.bounds)
    try:
        validate_bounds(bounds)
        write_pack(
            read_features(arguments.source, bounds),
            city_id=arguments.city_id,
            bounds=bounds,
            font_path=arguments.font,
            output_directory=arguments.output_directory,
        )
    except SourceError as error:
        parser.error(str(error))


if __name__ == "__main__":
    main()
