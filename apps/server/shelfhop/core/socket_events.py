"""Socket.IO event declarations, and publishing through Redis after the commit."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache
from typing import Any, ClassVar
from uuid import UUID

import orjson
import socketio
from django.conf import settings
from django.db import transaction
from rest_framework.serializers import Serializer

from shelfhop.core.redis import build_redis_key
from shelfhop.core.serialization import serialize_instance

# Consumed by the server processes; never delivered to a client.
DISCONNECT_EVENT_NAME = "internal:disconnect"


@dataclass(frozen=True)
class ServerEvent:
    """An event that the server sends. Declaring one adds it to the OpenAPI file."""

    name: str
    payload_serializer: type[Serializer[Any]]

    registry: ClassVar[list["ServerEvent"]] = []

    def __post_init__(self) -> None:
        self.registry.append(self)


@dataclass(frozen=True)
class ClientEvent:
    """An event that the app sends. Its acknowledgement is `{data}` or `{error}`."""

    name: str
    payload_serializer: type[Serializer[Any]]
    result_serializer: type[Serializer[Any]] | None = None

    registry: ClassVar[list["ClientEvent"]] = []

    def __post_init__(self) -> None:
        self.registry.append(self)


def get_socket_channel() -> str:
    return build_redis_key("socketio")


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def serialize_payload(
    serializer_class: type[Serializer[Any]], instance: object, *, viewer: object = None
) -> Any:
    """Return plain JSON values, which is all that Socket.IO can encode."""
    representation = serialize_instance(serializer_class, instance, viewer=viewer)
    return orjson.loads(orjson.dumps(representation))


def publish_event(
    event: ServerEvent, *, user_ids: Iterable[UUID], payload: object, viewer: object = None
) -> None:
    """Send `payload` to every socket of `user_ids`. While Redis is down the event is dropped."""
    rooms = [get_user_room(user_id) for user_id in user_ids]
    serialized_payload = serialize_payload(event.payload_serializer, payload, viewer=viewer)
    emit_after_commit(event.name, serialized_payload, rooms=rooms)


def close_session_sockets(session_ids: Iterable[UUID]) -> None:
    rooms = [get_session_room(session_id) for session_id in session_ids]
    emit_after_commit(DISCONNECT_EVENT_NAME, {}, rooms=rooms)


def emit_after_commit(event_name: str, payload: Any, *, rooms: list[str]) -> None:
    # Socket.IO treats an empty recipient list as a broadcast.
    if not rooms:
        return
    transaction.on_commit(
        lambda: get_event_publisher().emit(event_name, payload, namespace="/", room=rooms),
        robust=True,
    )


@cache
def get_event_publisher() -> socketio.RedisManager:
    return socketio.RedisManager(
        settings.REDIS_URL,
        channel=get_socket_channel(),
        write_only=True,
        redis_options=settings.REDIS_TIMEOUTS,
    )
