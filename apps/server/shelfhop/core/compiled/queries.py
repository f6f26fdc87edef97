"""Querysets that are built and compiled once, which otherwise costs more than running them."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace
from functools import lru_cache, wraps
from typing import Any, Generic, ParamSpec, Self, TypeVar

from django.db.models import QuerySet

from shelfhop.core.compiled.placeholders import (
    ArgumentShapes,
    build_placeholder,
    build_placeholders,
    get_shape,
    get_shapes,
)
from shelfhop.core.compiled.statements import SelectStatement
from shelfhop.core.keysets import filter_after_position

# A search's template and statement hold up to 200 kB.
MAX_CACHED_SHAPE_COUNT = 300
POSITION_ARGUMENT = "keyset position"

Arguments = ParamSpec("Arguments")
Row = TypeVar("Row")
QuerySetBuilder = Callable[..., QuerySet[Any, Any]]


@dataclass(frozen=True, slots=True)
class CompiledQuery(Generic[Row]):
    builder: QuerySetBuilder
    arguments: dict[str, Any]
    shapes: ArgumentShapes
    reuses_plan: bool

    @property
    def template(self) -> QuerySet[Any, Any]:
        """The queryset with placeholders, for reading its model and ordering."""
        return build_template(self.builder, self.shapes)

    def disable_plan_reuse(self) -> Self:
        return replace(self, reuses_plan=False)

    def fetch_rows(
        self, *, after: Sequence[object] | None = None, limit: int | None = None
    ) -> list[Row]:
        """`after` is a row's value for each field of the queryset's `order_by`."""
        position = tuple(after or ())
        statement = compile_statement(self.builder, self.shapes, get_shape(position), limit)
        arguments = {**self.arguments, POSITION_ARGUMENT: position}
        return statement.fetch_rows(arguments, reuses_plan=self.reuses_plan)

    def fetch_first(self) -> Row | None:
        return next(iter(self.fetch_rows(limit=1)), None)

    def fetch_one(self) -> Row:
        """Raise the model's `DoesNotExist` if there is no row."""
        row = self.fetch_first()
        if row is None:
            raise self.template.model.DoesNotExist(f"{self.builder.__name__} selected no row.")
        return row


def compile_query(
    builder: Callable[Arguments, QuerySet[Any, Row]], *, reuses_plan: bool = False
) -> Callable[Arguments, CompiledQuery[Row]]:
    """Call `builder` once for each shape of its keyword arguments, and reuse the SQL.

    `builder` may branch on None, a bool, an Enum member and the length of a tuple. It receives
    any other value, and each attribute of a model instance, as a placeholder that it can only
    pass to the ORM: `owner=user.id`, `id__any=item_ids`. It must not read the clock.
    """

    @wraps(builder)
    def bind_arguments(**arguments: Any) -> CompiledQuery[Row]:
        return CompiledQuery(builder, arguments, get_shapes(arguments), reuses_plan)

    return bind_arguments  # type: ignore[return-value]


def prepare_query(
    builder: Callable[Arguments, QuerySet[Any, Row]],
) -> Callable[Arguments, CompiledQuery[Row]]:
    """As `compile_query`, and PostgreSQL may reuse the plan. It suits a query whose best plan is
    the same for all values, such as a lookup by key.
    """
    return compile_query(builder, reuses_plan=True)


@lru_cache(MAX_CACHED_SHAPE_COUNT)
def build_template(builder: QuerySetBuilder, shapes: ArgumentShapes) -> QuerySet[Any, Any]:
    return builder(**build_placeholders(shapes))


@lru_cache(MAX_CACHED_SHAPE_COUNT)
def compile_statement(
    builder: QuerySetBuilder, shapes: ArgumentShapes, position_shape: object, limit: int | None
) -> SelectStatement:
    position = build_placeholder(position_shape, (POSITION_ARGUMENT,))
    return SelectStatement(filter_after_position(build_template(builder, shapes), position)[:limit])
