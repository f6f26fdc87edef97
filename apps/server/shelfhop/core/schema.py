"""OpenAPI post-processing: the error body and the socket events."""

from collections.abc import Iterator
from typing import Any

from drf_spectacular.openapi import AutoSchema
from rest_framework.views import APIView

from shelfhop.core.errors import ApiError
from shelfhop.core.socket_events import ClientEvent, ServerEvent

Schema = dict[str, Any]

ERROR_REFERENCE = {"$ref": "#/components/schemas/ErrorResponse"}
ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "message"],
    "properties": {
        "code": {"$ref": "#/components/schemas/ErrorCode"},
        "message": {"type": "string"},
        "fields": {
            "type": "object",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
        "retry_after_seconds": {"type": "integer"},
    },
}


def iterate_error_codes(error_class: type[ApiError]) -> Iterator[str]:
    for subclass in error_class.__subclasses__():
        yield subclass.code
        yield from iterate_error_codes(subclass)


def add_error_responses(result: Schema, **kwargs: Any) -> Schema:
    result["components"]["schemas"] |= {
        "ErrorCode": {"type": "string", "enum": sorted(set(iterate_error_codes(ApiError)))},
        "ErrorResponse": ERROR_SCHEMA,
    }
    result["components"]["responses"] = {
        "Error": {
            "description": "The request was refused or failed; `code` names the cause.",
            "content": {"application/json": {"schema": ERROR_REFERENCE}},
        }
    }
    for path_item in result["paths"].values():
        for operation in path_item.values():
            for status in ("4XX", "503"):
                operation["responses"][status] = {"$ref": "#/components/responses/Error"}
    return result


def build_object_schema(properties: dict[str, Schema]) -> Schema:
    schema: Schema = {"type": "object", "properties": dict(sorted(properties.items()))}
    return {**schema, "required": sorted(properties)} if properties else schema


def add_socket_events(result: Schema, generator: Any, **kwargs: Any) -> Schema:
    auto_schema: Any = AutoSchema()
    auto_schema.registry = generator.registry
    auto_schema.view = APIView(request=None)
    auto_schema.method = "POST"

    def resolve_reference(serializer_class: type, direction: str) -> Any:
        return auto_schema.resolve_serializer(serializer_class(), direction).ref

    def build_acknowledgement_schema(event: ClientEvent) -> Schema:
        result_schema = (
            resolve_reference(event.result_serializer, "response")
            if event.result_serializer
            else {"type": "object"}
        )
        return {
            "oneOf": [
                build_object_schema({"data": result_schema}),
                build_object_schema({"error": ERROR_REFERENCE}),
            ]
        }

    event_maps = {
        "ServerEvents": {
            event.name: resolve_reference(event.payload_serializer, "response")
            for event in ServerEvent.registry
        },
        "ClientEvents": {
            event.name: resolve_reference(event.payload_serializer, "request")
            for event in ClientEvent.registry
        },
        "ClientEventAcknowledgements": {
            event.name: build_acknowledgement_schema(event) for event in ClientEvent.registry
        },
    }
    result["components"] = generator.registry.build({})
    for name, properties in event_maps.items():
        result["components"]["schemas"][name] = build_object_schema(properties)
    return result
