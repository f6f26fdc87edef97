from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from shelfhop.accounts.models import Block, User
from shelfhop.accounts.selectors import get_displayed_distance_km
from shelfhop.cities.geometry import convert_to_degrees
from shelfhop.cities.registry import find_city
from shelfhop.cities.serializers import CityIdField, CitySerializer
from shelfhop.core.fields import LENGTH_MESSAGES, EnumField
from shelfhop.core.images import UploadedImageField, get_thumbnail_url
from shelfhop.core.languages import Language
from shelfhop.core.serialization import RowSerializer, serialize_instance


class UserIdentitySerializer(RowSerializer[User]):
    id = serializers.UUIDField()
    display_name = serializers.CharField()
    photo_url = serializers.SerializerMethodField()

    def get_photo_url(self, user: User) -> str | None:
        return get_thumbnail_url(user.photo_key)


class UserSummarySerializer(UserIdentitySerializer):
    """Another user. Where `distance_km` is null, the app shows `city_name`."""

    rating_avg = serializers.FloatField(allow_null=True)
    rating_count = serializers.IntegerField()
    exchanges_done = serializers.IntegerField()
    city_name = serializers.SerializerMethodField()
    distance_km = serializers.SerializerMethodField()
    is_deleted = serializers.BooleanField()

    def get_city_name(self, user: User) -> str | None:
        return user.city.name if user.is_profile_complete else None

    def get_distance_km(self, user: User) -> int | None:
        viewer = self.context.get("viewer")
        return get_displayed_distance_km(viewer=viewer, user=user) if viewer else None


class PositionSerializer(serializers.Serializer[Any]):
    lat = serializers.FloatField(min_value=-90, max_value=90)
    lng = serializers.FloatField(min_value=-180, max_value=180)


class MeSerializer(UserIdentitySerializer):
    email = serializers.CharField(allow_null=True)
    is_email_verified = serializers.BooleanField()
    phone = serializers.CharField(allow_null=True)
    is_profile_complete = serializers.BooleanField()
    languages = serializers.ListField(child=EnumField(Language))
    city = serializers.SerializerMethodField()
    position = serializers.SerializerMethodField()
    is_location_manual = serializers.BooleanField()
    are_listings_paused = serializers.BooleanField()
    is_reading_hidden = serializers.BooleanField()
    rating_avg = serializers.FloatField(allow_null=True)
    rating_count = serializers.IntegerField()
    exchanges_done = serializers.IntegerField()
    created_at = serializers.DateTimeField()

    @extend_schema_field(CitySerializer(allow_null=True))
    def get_city(self, user: User) -> dict[str, Any] | None:
        city = find_city(user.city_id)
        return serialize_instance(CitySerializer, city) if city else None

    @extend_schema_field(PositionSerializer(allow_null=True))
    def get_position(self, user: User) -> dict[str, float] | None:
        if not user.is_profile_complete:
            return None
        return {"lat": convert_to_degrees(user.cell_lat), "lng": convert_to_degrees(user.cell_lng)}


class ProfileSerializer(serializers.Serializer[Any]):
    display_name = serializers.CharField(
        min_length=2,
        max_length=40,
        error_messages={**LENGTH_MESSAGES, "blank": "Enter your name."},
    )
    languages = serializers.ListField(
        child=EnumField(Language),
        min_length=1,
        max_length=10,
        error_messages={
            "min_length": "Choose at least one language.",
            "max_length": "Choose at most {max_length} languages.",
        },
    )
    city_id = CityIdField()
    position = PositionSerializer(
        allow_null=True, help_text="Null when the city was chosen by hand. Rounded to 0.01 degree."
    )

    def validate_display_name(self, display_name: str) -> str:
        return " ".join(display_name.split())

    def validate_languages(self, languages: list[str]) -> list[str]:
        return list(dict.fromkeys(languages))


class PrivacySerializer(serializers.Serializer[Any]):
    are_listings_paused = serializers.BooleanField()
    is_reading_hidden = serializers.BooleanField()


class ProfilePhotoSerializer(serializers.Serializer[Any]):
    file = UploadedImageField()


class BlockSerializer(serializers.Serializer[Block]):
    user = UserIdentitySerializer(source="blocked")
    created_at = serializers.DateTimeField()
