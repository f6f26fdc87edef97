"""Keyset pagination over a queryset's whole sort key, so that ties never repeat or skip a row."""

from collections.abc import Sequence
from typing import Any, TypeVar

from django.core import signing
from django.db.models import Model, QuerySet
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response

from shelfhop.core.compiled.queries import CompiledQuery
from shelfhop.core.errors import InvalidInputError
from shelfhop.core.keysets import filter_after_position, get_ordering

DEFAULT_PAGE_SIZE = 20

Row = TypeVar("Row", bound=Model)
Pageable = QuerySet[Row] | CompiledQuery[Row]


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


class KeysetPagination(BasePagination):
    """Pages by the queryset's `order_by`: non-null fields or annotations, the last one unique."""

    next_cursor: str | None = None

    def paginate_queryset(  # type: ignore[override]
        self, query: Pageable[Any], request: Request, view: Any = None
    ) -> list[Any]:
        page_size = getattr(view, "page_size", DEFAULT_PAGE_SIZE)
        queryset = query.template if isinstance(query, CompiledQuery) else query
        ordering = get_ordering(queryset)
        scope = ",".join([queryset.model._meta.label, *ordering])
        cursor = request.query_params.get("cursor")
        after = decode_cursor(cursor, scope=scope) if cursor else None

        if isinstance(query, CompiledQuery):
            rows = query.fetch_rows(after=after, limit=page_size + 1)
        else:
            rows = list(filter_after_position(query, after)[: page_size + 1])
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
