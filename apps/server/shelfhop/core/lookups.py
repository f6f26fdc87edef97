from typing import Any

from django.db.models import Field, ForeignObject, Lookup


class TemplateLookup(Lookup[Any]):
    """Formats `template` with both sides, and passes a right-hand value on unconverted."""

    template: str
    prepare_rhs = False

    def as_sql(self, compiler: Any, connection: Any) -> Any:
        lhs_sql, lhs_parameters = self.process_lhs(compiler, connection)
        rhs_sql, rhs_parameters = self.process_rhs(compiler, connection)
        return self.template.format(lhs=lhs_sql, rhs=rhs_sql), (*lhs_parameters, *rhs_parameters)


@Field.register_lookup
@ForeignObject.register_lookup
class AnyLookup(TemplateLookup):
    """`field__any=values` is `__in` with one array parameter, so its SQL suits any length."""

    lookup_name = "any"
    template = "{lhs} = ANY({rhs})"


class LikeAnyLookup(TemplateLookup):
    template = "{lhs} LIKE ANY({rhs})"
