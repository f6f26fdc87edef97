from collections.abc import Iterable
from typing import Any, cast

from rest_framework.generics import GenericAPIView
from rest_framework.response import Response
from rest_framework.serializers import Serializer

from shelfhop.accounts.models import User
from shelfhop.core.pagination import DEFAULT_PAGE_SIZE, Pageable, Row
from shelfhop.core.serialization import serialize_instance, validate_data


class ApiView(GenericAPIView[Any]):
    """Base of every view: validate the input, call one service or selector, serialize."""

    page_size = DEFAULT_PAGE_SIZE

    @property
    def user(self) -> User:
        """The authenticated user; the permission classes have refused a guest."""
        return cast("User", self.request.user)

    def validate_body(self, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
        is_partial = self.request.method == "PATCH"
        serializer = serializer_class(data=self.request.data, partial=is_partial)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)

    def validate_query(self, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
        return validate_data(serializer_class, self.request.query_params)

    def read_page(self, query: Pageable[Row]) -> list[Row]:
        return cast("list[Row]", self.paginate_queryset(query))  # type: ignore[arg-type]

    def build_response(
        self, serializer_class: type[Serializer[Any]], instance: object, *, status: int = 200
    ) -> Response:
        body = serialize_instance(serializer_class, instance, viewer=self.request.user)
        return Response(body, status=status)

    def build_list_response(
        self, serializer_class: type[Serializer[Any]], rows: Iterable[object]
    ) -> Response:
        """Respond with `rows` as one page, and the cursor of an earlier `read_page`."""
        viewer = self.request.user
        return self.get_paginated_response(
            [serialize_instance(serializer_class, row, viewer=viewer) for row in rows]
        )

    def build_page_response(
        self, serializer_class: type[Serializer[Any]], query: Pageable[Any]
    ) -> Response:
        return self.build_list_response(serializer_class, self.read_page(query))


class GuestApiView(ApiView):
    authentication_classes = ()
    permission_classes = ()

    @property
    def client_address(self) -> str:
        """uvicorn applies X-Forwarded-For only when the peer is in FORWARDED_ALLOW_IPS."""
        return str(self.request.META.get("REMOTE_ADDR"))
