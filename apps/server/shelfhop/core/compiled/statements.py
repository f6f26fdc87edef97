"""A query's SQL, compiled once and run with values that are bound on the server."""

from functools import lru_cache
from typing import Any, Self

from django.db import DEFAULT_DB_ALIAS, connection, connections
from django.db.backends.utils import CursorWrapper
from django.db.models import QuerySet
from django.db.models.sql import Query
from django.db.transaction import TransactionManagementError
from psycopg import Connection, RawCursor
from psycopg.sql import quote

from shelfhop.core.compiled.placeholders import Parameter, Path, get_value
from shelfhop.core.compiled.rows import build_row_reader

# Each one holds its connection object and its last result until it is evicted.
MAX_CACHED_CURSOR_COUNT = 500


class UnpreparedCursor(RawCursor[Any]):
    def execute(self, *arguments: Any, **options: Any) -> Self:
        return super().execute(*arguments, **options, prepare=False)


class Statement:
    def __init__(self, query: Query) -> None:
        connection.ensure_connection()
        self.compiler = query.get_compiler(DEFAULT_DB_ALIAS, elide_empty=False)
        self.paths: list[Path] = []
        template, parameters = self.compiler.as_sql()
        self.sql = template % tuple(map(self.format_parameter, parameters))

    def format_parameter(self, parameter: object) -> str:
        """A constant becomes a literal, so that a cached plan can use the partial indexes."""
        if not isinstance(parameter, Parameter):
            return quote(parameter, connection.connection)
        if parameter.path not in self.paths:
            self.paths.append(parameter.path)
        return f"${self.paths.index(parameter.path) + 1}"

    def execute(self, arguments: dict[str, Any], *, reuses_plan: bool) -> CursorWrapper:
        values: list[Any] = [get_value(arguments, path) for path in self.paths]
        cursor = get_cached_cursor(self.sql, reuses_plan=reuses_plan)
        cursor.execute(self.sql, values)
        return cursor


class SelectStatement(Statement):
    def __init__(self, queryset: QuerySet[Any, Any]) -> None:
        super().__init__(queryset.query)
        self.converters = self.compiler.get_converters(
            [column for column, *_ in self.compiler.select]
        )
        self.read_row = build_row_reader(queryset, self.compiler)

    def fetch_rows(self, arguments: dict[str, Any], *, reuses_plan: bool) -> list[Any]:
        if self.compiler.query.select_for_update and not connection.in_atomic_block:
            raise TransactionManagementError("select_for_update requires a transaction.")
        rows = self.execute(arguments, reuses_plan=reuses_plan).fetchall()
        if self.converters:
            rows = self.compiler.apply_converters(rows, self.converters)
        return list(map(self.read_row, rows))


def get_cached_cursor(sql: str, *, reuses_plan: bool) -> CursorWrapper:
    """Django's own cursor merges the values into the SQL, which then cannot be prepared.

    The caller must not close the cursor.
    """
    # Each attribute of the `connection` proxy costs a thread-local lookup.
    database = connections[DEFAULT_DB_ALIAS]
    database.ensure_connection()
    wrap_cursor = database.make_debug_cursor if database.queries_logged else database.make_cursor
    with database.wrap_database_errors:
        cursor = get_raw_cursor(database.connection, sql, reuses_plan=reuses_plan)
    return wrap_cursor(cursor)  # type: ignore[arg-type]


@lru_cache(MAX_CACHED_CURSOR_COUNT)
def get_raw_cursor(
    raw_connection: Connection[Any], sql: str, *, reuses_plan: bool
) -> RawCursor[Any]:
    """`sql` is only a cache key: a cursor that repeats a statement keeps its adapters.

    One thread at a time holds a connection, and with it that connection's cursors.
    """
    return RawCursor(raw_connection) if reuses_plan else UnpreparedCursor(raw_connection)
