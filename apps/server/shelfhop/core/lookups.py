import re
from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.db.models import CharField, Field, ForeignObject, Lookup


class TemplateLookup(Lookup[Any]):
    """Formats `template` with both sides, and passes a right-hand value on unconverted."""

    template: str
    prepare_rhs = False

    def as_sql(self, compiler: Any, connection: Any) -> Any:
        lhs_sql, lhs_parameters = self.process_lhs(compiler, connection)
        rhs_sql, rhs_parameters = self.process_rhs(compiler, connection)
        # A side's parameters repeat for each of its occurrences in the template.
        parameters = tuple(
            parameter
            for side in re.findall(r"{(lhs|rhs)}", self.template)
            for parameter in (lhs_parameters if side == "lhs" else rhs_parameters)
        )
        return self.template.format(lhs=lhs_sql, rhs=rhs_sql), parameters


@Field.register_lookup
@ForeignObject.register_lookup
class AnyLookup(TemplateLookup):
    """`field__any=values` is `__in` with one array parameter, so its SQL suits any length."""

    lookup_name = "any"
    template = "{lhs} = ANY({rhs})"


@CharField.register_lookup
class OptionalAnyLookup(TemplateLookup):
    """As `__any`, except that an empty list matches every row.

    A plan for the values keeps only one branch. With one value the condition is an equality,
    which an index can check on any of its columns.
    """

    lookup_name = "optional_any"
    template = (
        "CASE CARDINALITY({rhs}::text[]) WHEN 0 THEN TRUE WHEN 1 THEN {lhs} = ({rhs}::text[])[1] "
        "ELSE {lhs} = ANY({rhs}::text[]) END"
    )


@ArrayField.register_lookup
class OptionalOverlapLookup(TemplateLookup):
    """As `__overlap` on an array of `CharField`, except that an empty list matches every row."""

    lookup_name = "optional_overlap"
    template = "(CARDINALITY({rhs}::varchar[]) = 0 OR {lhs} && {rhs}::varchar[])"


class SubstringLookup(TemplateLookup):
    template = "STRPOS({lhs}, {rhs}) > 0"


class LikeAnyLookup(TemplateLookup):
    template = "{lhs} LIKE ANY({rhs})"
