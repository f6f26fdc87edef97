from collections.abc import Sequence
from typing import Any

from django.db.models import Q, QuerySet


def get_ordering(queryset: QuerySet[Any, Any]) -> list[str]:
    return [str(field) for field in queryset.query.order_by]


def filter_after_position(
    queryset: QuerySet[Any, Any], position: Sequence[object] | None
) -> QuerySet[Any, Any]:
    """`position` is a row's value for each field of the ordering. Without one, keep every row."""
    if not position:
        return queryset.all()
    return queryset.filter(build_keyset_filter(get_ordering(queryset), position))


def build_keyset_filter(ordering: Sequence[str], position: Sequence[object]) -> Q:
    """Return the condition for rows that come after `position` in `ordering`."""
    field_name = ordering[0].removeprefix("-")
    lookup = "lt" if ordering[0].startswith("-") else "gt"
    is_past_value = Q(**{f"{field_name}__{lookup}": position[0]})
    if len(ordering) == 1:
        return is_past_value
    # The inclusive bound is the part that PostgreSQL can use as an index condition.
    is_at_or_past_value = Q(**{f"{field_name}__{lookup}e": position[0]})
    return is_at_or_past_value & (is_past_value | build_keyset_filter(ordering[1:], position[1:]))
