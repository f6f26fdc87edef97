from collections.abc import Sequence

import orjson
from django.db import DEFAULT_DB_ALIAS, connection
from django.db.models import Model


def insert_instances(instances: Sequence[Model], *, ignore_conflicts: bool = False) -> None:
    """Insert instances of one model, in order. Each has its primary key already.

    PostgreSQL unpacks the rows from one JSON parameter. For a table with an array column,
    `bulk_create` builds and quotes a placeholder for every value, at several times the cost.
    """
    if not instances:
        return
    options = instances[0]._meta
    rows = [
        {field.column: field.pre_save(instance, add=True) for field in options.concrete_fields}
        for instance in instances
    ]
    table = connection.ops.quote_name(options.db_table)
    columns = ", ".join(connection.ops.quote_name(str(column)) for column in rows[0])
    statement = (
        f"INSERT INTO {table} ({columns}) "  # noqa: S608 (the names come from the model)
        f"SELECT {columns} FROM json_populate_recordset(NULL::{table}, %s) "
        f"{'ON CONFLICT DO NOTHING' if ignore_conflicts else ''}"
    )
    with connection.cursor() as cursor:
        cursor.execute(statement, [orjson.dumps(rows).decode()])
    for instance in instances:
        instance._state.adding, instance._state.db = False, DEFAULT_DB_ALIAS
