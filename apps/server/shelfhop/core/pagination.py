"""Keyset pagination over a queryset's whole sort key, so that ties never repeat or skip a row."""

from collections.abc import Sequence
from typing import Any

from django.core import signing
from django.db.models import Q, QuerySet
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response

from shelfhop.core.errors import InvalidInputError

DEFAULT_PAGE_SIZE = 20


def encode_cursor(position: Sequence[object], *, scope: str) -> str:
    """Sign `position`, so that `decode_cursor` can trust its length and types."""
    values = [value if isinstance(value, int | float) else str(value) for value in position]
    return signing.Signer(salt=scope).sign_object(values)


def decode_cursor(cursor: str, *, scope: str) -> list[Any]:
    try:
        position: list[Any] = signing.Signer(salt=scope).unsign_object(cursor)
    except signing.BadSignature as error:
        raise InvalidInputError({"cursor": ["This cursor is not valid for this list."]}) from error
    return position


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


class KeysetPagination(BasePagination):
    """Pages by the queryset's `order_by`: non-null fields or annotations, the last one unique."""

    next_cursor: str | None = None

    def paginate_queryset(  # type: ignore[override]
        self, queryset: QuerySet[Any], request: Request, view: Any = None
    ) -> list[Any]:
        page_size = getattr(view, "page_size", DEFAULT_PAGE_SIZE)
        ordering = [str(field) for field in queryset.query.order_by]
        scope = ",".join([queryset.model._meta.label, *ordering])
        if cursor := request.query_params.get("cursor"):
            position = decode_cursor(cursor, scope=scope)
            queryset = queryset.filter(build_keyset_filter(ordering, position))

        rows = list(queryset[: page_size + 1])
        page = rows[:page_size]
        if len(rows) > page_size:
            position = [getattr(page[-1], field.removeprefix("-")) for field in ordering]
            self.next_cursor = encode_cursor(position, scope=scope)
        return page

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next_cursor": self.next_cursor})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next_cursor"],
            "properties": {"results": schema, "next_cursor": {"type": "string", "nullable": True}},
        }

    def get_schema_operation_parameters(self, view: Any) -> list[dict[str, Any]]:
        return [{"name": "cursor", "in": "query", "required": False, "schema": {"type": "string"}}]
