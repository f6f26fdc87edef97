"""A queryset's SQL, compiled once and run with values that are bound on the server."""

from typing import Any, Self

from django.db import DEFAULT_DB_ALIAS, connection
from django.db.backends.utils import CursorWrapper
from django.db.models import QuerySet
from django.db.transaction import TransactionManagementError
from psycopg import RawCursor
from psycopg.sql import quote

from shelfhop.core.compiled.placeholders import Parameter, Path, get_value
from shelfhop.core.compiled.rows import build_row_reader


class UnpreparedCursor(RawCursor[Any]):
    def execute(self, *arguments: Any, **options: Any) -> Self:
        return super().execute(*arguments, **options, prepare=False)


class Statement:
    def __init__(self, queryset: QuerySet[Any, Any]) -> None:
        connection.ensure_connection()
        self.compiler = queryset.query.get_compiler(DEFAULT_DB_ALIAS, elide_empty=False)
        self.paths: list[Path] = []
        template, parameters = self.compiler.as_sql()
        self.sql = template % tuple(map(self.format_parameter, parameters))
        self.converters = self.compiler.get_converters(
            [column for column, *_ in self.compiler.select]
        )
        self.read_row = build_row_reader(queryset, self.compiler)

    def format_parameter(self, parameter: object) -> str:
        """A constant becomes a literal, so that a cached plan can use the partial indexes."""
        if not isinstance(parameter, Parameter):
            return quote(parameter, connection.connection)
        if parameter.path not in self.paths:
            self.paths.append(parameter.path)
        return f"${self.paths.index(parameter.path) + 1}"

    def fetch_rows(self, arguments: dict[str, Any], *, reuses_plan: bool) -> list[Any]:
        if self.compiler.query.select_for_update and not connection.in_atomic_block:
            raise TransactionManagementError("select_for_update requires a transaction.")
        values: list[Any] = [get_value(arguments, path) for path in self.paths]
        with open_cursor(RawCursor if reuses_plan else UnpreparedCursor) as cursor:
            cursor.execute(self.sql, values)
            rows = cursor.fetchall()
        if self.converters:
            rows = self.compiler.apply_converters(rows, self.converters)
        return list(map(self.read_row, rows))


def open_cursor(cursor_class: type[RawCursor[Any]]) -> CursorWrapper:
    """Django's own cursor merges the values into the SQL, which then cannot be prepared."""
    connection.ensure_connection()
    wrap_cursor = (
        connection.make_debug_cursor if connection.queries_logged else connection.make_cursor
    )
    with connection.wrap_database_errors:
        return wrap_cursor(cursor_class(connection.connection))  # type: ignore[arg-type]
