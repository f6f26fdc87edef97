"""`QuerySet.update`, built and compiled once."""

from collections.abc import Callable
from functools import cache, wraps
from typing import Any, NamedTuple, ParamSpec

from django.db.models import QuerySet
from django.db.models.sql import UpdateQuery

from shelfhop.core.compiled.placeholders import ArgumentShapes, build_placeholders, get_shapes
from shelfhop.core.compiled.statements import Statement

Arguments = ParamSpec("Arguments")


class Update(NamedTuple):
    queryset: QuerySet[Any]
    values_by_field: dict[str, object]


def prepare_update(builder: Callable[Arguments, Update]) -> Callable[Arguments, None]:
    """A call runs the update. `builder` follows the rules of `prepare_query`."""

    @wraps(builder)
    def execute_update(**arguments: Any) -> None:
        compile_update(builder, get_shapes(arguments)).execute(arguments, reuses_plan=True)

    return execute_update  # type: ignore[return-value]


@cache
def compile_update(builder: Callable[..., Update], shapes: ArgumentShapes) -> Statement:
    queryset, values_by_field = builder(**build_placeholders(shapes))
    query = queryset.query.chain(UpdateQuery)
    query.add_update_values(values_by_field)  # type: ignore[attr-defined]
    return Statement(query)
