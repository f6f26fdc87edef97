from typing import Any

from django.db.models import TextChoices
from rest_framework import serializers

from shelfhop.catalog.models import Genre
from shelfhop.cities.geometry import Cell, round_to_cell
from shelfhop.cities.serializers import CityIdField
from shelfhop.core.fields import EnumField
from shelfhop.core.languages import Language
from shelfhop.core.serialization import RowSerializer
from shelfhop.library.models import LibraryItem
from shelfhop.library.serializers import ListingSerializer
from shelfhop.search.criteria import DEFAULT_RADIUS_KM, MAX_RADIUS_KM, MIN_RADIUS_KM

MAX_TEXT_LENGTH = 300
MAX_CELL_COUNT = 50
CELL_PATTERN = r"^-?[0-9]{1,2}(\.[0-9]{1,15})?,-?[0-9]{1,3}(\.[0-9]{1,15})?$"


def build_filter_field(enum: type[TextChoices]) -> serializers.ListField:
    return serializers.ListField(child=EnumField(enum), required=False, max_length=len(enum))


class SearchCriteriaSerializer(serializers.Serializer[Any]):
    text = serializers.CharField(
        required=False,
        allow_blank=True,
        max_length=MAX_TEXT_LENGTH,
        help_text="Words of a title or author, or an ISBN. Without it, every listing matches.",
    )
    radius_km = serializers.IntegerField(
        default=DEFAULT_RADIUS_KM, min_value=MIN_RADIUS_KM, max_value=MAX_RADIUS_KM
    )
    city = CityIdField(required=False, help_text="Moves the centre of the search to this city.")
    genre = build_filter_field(Genre)
    language = build_filter_field(Language)
    condition = build_filter_field(LibraryItem.Condition)
    mode = build_filter_field(LibraryItem.Mode)


class SearchQuerySerializer(SearchCriteriaSerializer):
    cell = serializers.ListField(
        child=serializers.RegexField(CELL_PATTERN),
        required=False,
        max_length=MAX_CELL_COUNT,
        help_text="`lat,lng` of map cells. Restricts the results to them.",
    )
    cursor = serializers.CharField(required=False)

    def validate_cell(self, positions: list[str]) -> list[Cell]:
        return [round_to_cell(*map(float, position.split(","))) for position in positions]


class SearchResultSerializer(ListingSerializer):
    is_wanted = serializers.BooleanField(help_text="Whether the viewer wants this book.")


class SearchPageSerializer(serializers.Serializer[Any]):
    results = SearchResultSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)
    is_corrected = serializers.BooleanField(
        help_text="Nothing matched `text` as typed, so the results allow for a typo."
    )


class MapCellSerializer(RowSerializer[Any]):
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    count = serializers.IntegerField(source="listing_count")


class SearchMapSerializer(serializers.Serializer[Any]):
    cells = MapCellSerializer(many=True)


class NearbyCountSerializer(serializers.Serializer[Any]):
    count = serializers.IntegerField()
    is_capped = serializers.BooleanField(help_text="There may be more listings than `count`.")
