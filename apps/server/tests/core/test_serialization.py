import pytest
from rest_framework import serializers
from rest_framework.renderers import JSONRenderer

from shelfhop.accounts.serializers.users import UserSummarySerializer
from shelfhop.core.renderers import OrjsonRenderer
from shelfhop.core.serialization import (
    RowSerializer,
    serialize_instance,
    serializer_cache,
    validate_data,
)
from shelfhop.library.serializers import ListingSerializer
from tests.library.factories import OfferedItemFactory
from tests.support.concurrency import run_concurrently


class NameSerializer(serializers.Serializer):
    name = serializers.CharField()
    tags = serializers.ListField(default=list)


def test_row_serializer_renders_as_drf_does(user, monkeypatch):
    item = OfferedItemFactory()
    rendered = OrjsonRenderer().render(serialize_instance(ListingSerializer, item, viewer=user))

    monkeypatch.setattr(
        RowSerializer, "to_representation", serializers.Serializer.to_representation
    )

    assert rendered == JSONRenderer().render(ListingSerializer(item, context={"viewer": user}).data)


def test_viewer_does_not_carry_over_to_the_next_call(user, other_user):
    assert serialize_instance(UserSummarySerializer, other_user, viewer=user)["distance_km"]

    assert serialize_instance(UserSummarySerializer, other_user)["distance_km"] is None


def test_threads_do_not_share_a_serializer():
    def get_serializer():
        return serializer_cache.get_serializer(NameSerializer)

    first_serializer, second_serializer = run_concurrently(get_serializer, get_serializer)

    assert first_serializer is not second_serializer


def test_validation_keeps_nothing_of_earlier_input():
    with pytest.raises(serializers.ValidationError):
        validate_data(NameSerializer, {"tags": ["first"]})

    assert validate_data(NameSerializer, {"name": "Ana"}) == {"name": "Ana", "tags": []}
