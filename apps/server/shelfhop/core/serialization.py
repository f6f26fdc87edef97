"""Runs DRF serializers without their two largest costs: copying fields, and per-value checks."""

import threading
from collections.abc import Callable
from functools import cached_property
from operator import attrgetter
from typing import Any, TypeVar

from rest_framework.serializers import Serializer

Instance = TypeVar("Instance")
Converter = Callable[[Any], Any]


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
    def field_readers(self) -> list[tuple[str, Converter, Converter]]:
        return [
            (name, build_source_getter(str(field.source)), field.to_representation)
            for name, field in self.fields.items()
        ]

    def to_representation(self, instance: Instance) -> dict[str, Any]:
        return {
            name: None if (value := get_value(instance)) is None else convert_value(value)
            for name, get_value, convert_value in self.field_readers
        }


def build_source_getter(source: str) -> Converter:
    return (lambda instance: instance) if source == "*" else attrgetter(source)
