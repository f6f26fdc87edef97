from typing import Any

from rest_framework import serializers

from shelfhop.cities.registry import City, find_city


class CitySerializer(serializers.Serializer[City]):
    id = serializers.IntegerField()
    name = serializers.CharField()
    country = serializers.CharField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    time_zone = serializers.CharField()


class CityIdField(serializers.IntegerField):
    """A GeoNames id. The id of a district becomes the id of its city."""

    def to_internal_value(self, data: Any) -> int:
        city = find_city(super().to_internal_value(data))
        if city is None:
            raise serializers.ValidationError("Choose a city from the list.")
        return city.id
