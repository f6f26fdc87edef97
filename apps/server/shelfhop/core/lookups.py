from typing import Any

from django.db.models import Field, ForeignObject, Lookup


@Field.register_lookup
@ForeignObject.register_lookup
class AnyLookup(Lookup[Any]):
    """`field__any=values` is `__in` with one array parameter, from a list or an expression.

    `__in` resolves, converts and quotes each value in Python, at several microseconds a value.
    """

    lookup_name = "any"
    prepare_rhs = False
    operator = "="

    def as_sql(self, compiler: Any, connection: Any) -> Any:
        column_sql, column_parameters = self.process_lhs(compiler, connection)
        array_sql, array_parameters = self.process_rhs(compiler, connection)
        return f"{column_sql} {self.operator} ANY({array_sql})", (
            *column_parameters,
            *array_parameters,
        )


class LikeAnyLookup(AnyLookup):
    """Matches text against an array of `LIKE` patterns."""

    lookup_name = "like_any"
    operator = "LIKE"
