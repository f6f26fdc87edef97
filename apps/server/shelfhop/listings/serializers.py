from typing import Any

from django.db.models import TextChoices
from rest_framework import serializers

from shelfhop.accounts.serializers.users import UserSummarySerializer
from shelfhop.core.fields import EnumField
from shelfhop.core.languages import Language
from shelfhop.library.serializers import (
    ItemPhotoSerializer,
    ItemSummarySerializer,
    ListingSerializer,
)
from shelfhop.listings.selectors import ListingDetail, UserProfile


class ProfileItemKind(TextChoices):
    OFFERED = "offered"
    WANTED = "wanted"


class UserItemQuerySerializer(serializers.Serializer[Any]):
    kind = EnumField(ProfileItemKind)


class UserProfileSerializer(serializers.Serializer[UserProfile]):
    user = UserSummarySerializer()
    languages = serializers.ListField(source="user.languages", child=EnumField(Language))
    joined_at = serializers.DateTimeField(source="user.created_at")
    offered_count = serializers.IntegerField()
    wanted_count = serializers.IntegerField()


class ListingDetailSerializer(serializers.Serializer[ListingDetail]):
    listing = ListingSerializer(source="item")
    note = serializers.CharField(source="item.note")
    created_at = serializers.DateTimeField(source="item.created_at")
    photos = ItemPhotoSerializer(source="item.photos", many=True)
    reading_count = serializers.IntegerField(help_text="Other users in the viewer's city.")
    offers_wanted_by_owner = ItemSummarySerializer(many=True, help_text="The viewer's offers.")
    other_offers = ItemSummarySerializer(many=True, help_text="The owner's newest offers.")
