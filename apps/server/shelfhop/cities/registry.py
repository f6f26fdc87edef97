"""The bundled GeoNames city list, held in memory so that no query needs a join for it."""

import csv
import sys
from dataclasses import dataclass
from functools import cache
from pathlib import Path

CITIES_PATH = Path(__file__).parent / "data" / "cities.tsv"


@dataclass(frozen=True, slots=True)
class City:
    id: int
    name: str
    country: str
    lat: float
    lng: float
    time_zone: str


@cache
def load_cities() -> dict[int, City]:
    """Map each GeoNames id to its city. The id of a district maps to the city that contains it."""
    cities: dict[int, City] = {}
    parent_ids: dict[int, int] = {}
    with CITIES_PATH.open(encoding="utf-8", newline="") as file:
        for row in csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE):
            city_id = int(row["id"])
            if row["parent_id"]:
                parent_ids[city_id] = int(row["parent_id"])
                continue
            cities[city_id] = City(
                id=city_id,
                name=row["name"],
                country=sys.intern(row["country"]),
                lat=float(row["lat"]),
                lng=float(row["lng"]),
                time_zone=sys.intern(row["time_zone"]),
            )
    return cities | {city_id: cities[parent_id] for city_id, parent_id in parent_ids.items()}


def find_city(city_id: int) -> City | None:
    return load_cities().get(city_id)


def get_city(city_id: int) -> City:
    return load_cities()[city_id]
