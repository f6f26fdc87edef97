from typing import Any

from django.db import connection
from drf_spectacular.utils import extend_schema
from redis import RedisError
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from shelfhop.core.redis import get_redis


class HealthSerializer(serializers.Serializer[Any]):
    is_redis_available = serializers.BooleanField()


class HealthView(APIView):
    authentication_classes = ()
    permission_classes = ()

    @extend_schema(operation_id="get_health", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """503 without PostgreSQL. Without Redis the API still serves, so the status stays 200."""
        connection.ensure_connection()
        try:
            is_redis_available = bool(get_redis().ping())
        except RedisError:
            is_redis_available = False
        return Response(HealthSerializer({"is_redis_available": is_redis_available}).data)
