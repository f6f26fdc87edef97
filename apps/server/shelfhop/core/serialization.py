"""Runs DRF serializers without their two largest costs: copying fields, and per-value checks."""

import threading
from collections.abc import Callable
from functools import cached_property
from operator import attrgetter
from typing import Any, TypeVar

from rest_framework.fields import (
    BooleanField,
    CharField,
    Field,
    FloatField,
    IntegerField,
    ListField,
    SerializerMethodField,
    UUIDField,
)
from rest_framework.serializers import Serializer

from shelfhop.core.fields import EnumField

Instance = TypeVar("Instance")
Converter = Callable[[Any], Any]

SCALAR_FIELD_CLASSES = {BooleanField, CharField, EnumField, FloatField, IntegerField, UUIDField}


class SerializerCache(threading.local):
    """One instance of each class for each thread, since a new one deep-copies all its fields."""

    def __init__(self) -> None:
        self.serializers: dict[type[Serializer[Any]], Serializer[Any]] = {}

    def get_serializer(self, serializer_class: type[Serializer[Any]]) -> Serializer[Any]:
        if serializer_class not in self.serializers:
            self.serializers[serializer_class] = serializer_class(context={})
        return self.serializers[serializer_class]


serializer_cache = SerializerCache()


def serialize_instance(
    serializer_class: type[Serializer[Any]], instance: object, *, viewer: object = None
) -> dict[str, Any]:
    """The serializer finds `viewer` in `self.context`."""
    serializer = serializer_cache.get_serializer(serializer_class)
    serializer.context["viewer"] = viewer  # type: ignore[index]
    return serializer.to_representation(instance)


def validate_data(serializer_class: type[Serializer[Any]], data: object) -> dict[str, Any]:
    """Return the validated values, or raise DRF's `ValidationError`."""
    return dict(serializer_cache.get_serializer(serializer_class).run_validation(data))


# For the objects that a list repeats. Each `source` must be an attribute: DRF's checks of every
# value for mappings, callables and defaults are skipped. A docstring here would be inherited by
# the OpenAPI components.
class RowSerializer(Serializer[Instance]):
    @cached_property
    def source_getters(self) -> list[tuple[str, Converter]]:
        return [(name, build_source_getter(field)) for name, field in self.fields.items()]

    @cached_property
    def converters(self) -> list[tuple[str, Converter]]:
        return [
            (name, field.to_representation)
            for name, field in self.fields.items()
            if not (is_rendered_unchanged(field) or isinstance(field, SerializerMethodField))
        ]

    def to_representation(self, instance: Instance) -> dict[str, Any]:
        row = {name: get_value(instance) for name, get_value in self.source_getters}
        for name, convert_value in self.converters:
            if row[name] is not None:
                row[name] = convert_value(row[name])
        return row


def build_source_getter(field: Field[Any, Any, Any, Any]) -> Converter:
    if isinstance(field, SerializerMethodField):
        method: Converter = getattr(field.parent, field.method_name)
        return method
    return (lambda instance: instance) if field.source == "*" else attrgetter(str(field.source))


def is_rendered_unchanged(field: Field[Any, Any, Any, Any]) -> bool:
    """Whether orjson writes the attribute itself as it would write the field's representation."""
    if isinstance(field, ListField):
        return is_rendered_unchanged(field.child)
    return type(field) in SCALAR_FIELD_CLASSES
