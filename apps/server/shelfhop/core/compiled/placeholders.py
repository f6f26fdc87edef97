"""Replaces the arguments of a queryset function with placeholders, and reads their values back."""

from dataclasses import dataclass
from enum import Enum
from typing import Any, NamedTuple, NoReturn

from django.db.models import Expression, Field, Model

# An argument's name, then the indexes and attribute names that lead to one value within it.
Path = tuple[str | int, ...]
ArgumentShapes = tuple[tuple[str, object], ...]


class Parameter(Expression):
    """Stands for the value at `path`, which is known only when the statement runs."""

    def __init__(self, path: Path) -> None:
        super().__init__(output_field=Field())
        self.path = path

    def __str__(self) -> NoReturn:
        raise TypeError(f"The argument at {self.path} has no text while its query is built.")

    def as_sql(self, compiler: Any, connection: Any) -> Any:
        return "%s", [self]


@dataclass(frozen=True)
class InstancePlaceholder:
    """Stands for a model instance. Each attribute is a `Parameter`."""

    path: Path

    def __getattr__(self, name: str) -> Parameter:
        return Parameter((*self.path, name))


class TupleShape(NamedTuple):
    tuple_class: type[Any]
    element_shapes: tuple[object, ...]


def get_shape(argument: object) -> object:
    """Return the part of `argument` that may change the SQL. Equal shapes share one statement."""
    if argument is None or isinstance(argument, bool | Enum):
        return argument
    if isinstance(argument, tuple):
        return TupleShape(type(argument), tuple(map(get_shape, argument)))
    return InstancePlaceholder if isinstance(argument, Model) else Parameter


def get_shapes(arguments: dict[str, Any]) -> ArgumentShapes:
    return tuple((name, get_shape(value)) for name, value in arguments.items())


def build_placeholders(shapes: ArgumentShapes) -> dict[str, Any]:
    return {name: build_placeholder(shape, (name,)) for name, shape in shapes}


def build_placeholder(shape: object, path: Path) -> Any:
    if isinstance(shape, TupleShape):
        elements = [
            build_placeholder(element_shape, (*path, index))
            for index, element_shape in enumerate(shape.element_shapes)
        ]
        return tuple(elements) if shape.tuple_class is tuple else shape.tuple_class(*elements)
    return shape(path) if isinstance(shape, type) else shape


def get_value(arguments: dict[str, Any], path: Path) -> object:
    value = arguments[str(path[0])]
    for key in path[1:]:
        value = value[key] if isinstance(key, int) else getattr(value, key)
    return value
