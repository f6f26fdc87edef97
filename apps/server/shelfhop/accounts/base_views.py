from typing import Any, cast

from django.db.models import QuerySet
from rest_framework.generics import GenericAPIView
from rest_framework.response import Response
from rest_framework.serializers import Serializer

from shelfhop.accounts.models import User
from shelfhop.core.pagination import DEFAULT_PAGE_SIZE


class ApiView(GenericAPIView[Any]):
    """Base of every view: validate the input, call one service or selector, serialize."""

    page_size = DEFAULT_PAGE_SIZE

    @property
    def user(self) -> User:
        """The authenticated user; the permission classes have refused a guest."""
        return cast("User", self.request.user)

    def validate_body(self, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
        is_partial = self.request.method == "PATCH"
        return self.validate_input(serializer_class(data=self.request.data, partial=is_partial))

    def validate_query(self, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
        return self.validate_input(serializer_class(data=self.request.query_params))

    def validate_input(self, serializer: Serializer[Any]) -> dict[str, Any]:
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)

    def get_serializer_context(self) -> dict[str, Any]:
        return {"viewer": getattr(self.request, "user", None)}

    def build_response(
        self, serializer_class: type[Serializer[Any]], instance: object, *, status: int = 200
    ) -> Response:
        serializer = serializer_class(instance, context=self.get_serializer_context())
        return Response(serializer.data, status=status)

    def build_page_response(
        self, serializer_class: type[Serializer[Any]], queryset: QuerySet[Any]
    ) -> Response:
        page = self.paginate_queryset(queryset)
        serializer = serializer_class(page, many=True, context=self.get_serializer_context())
        return self.get_paginated_response(serializer.data)


class GuestApiView(ApiView):
    authentication_classes = ()
    permission_classes = ()

    @property
    def client_address(self) -> str:
        """uvicorn applies X-Forwarded-For only when the peer is in FORWARDED_ALLOW_IPS."""
        return str(self.request.META.get("REMOTE_ADDR"))
