"""Runs synchronous event handlers on a thread pool, and builds their acknowledgements."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from typing import Any, TypeVar
from uuid import UUID

import structlog
from django.conf import settings
from django.db import close_old_connections

from shelfhop.accounts.authentication import get_session_user
from shelfhop.accounts.models import User
from shelfhop.accounts.permissions import require_complete_profile
from shelfhop.core.errors import ApiError, MalformedRequestError, ServerError
from shelfhop.core.exception_handling import convert_exception
from shelfhop.core.serialization import validate_data
from shelfhop.core.socket_events import ClientEvent, serialize_payload

logger = structlog.get_logger(__name__)
executor = ThreadPoolExecutor(settings.SOCKET_THREAD_COUNT, thread_name_prefix="socket")

Result = TypeVar("Result")


@dataclass(frozen=True)
class SocketRequest:
    user: User
    socket_id: str
    payload: dict[str, Any]


EventHandler = Callable[[SocketRequest], object]
event_handlers: dict[ClientEvent, EventHandler] = {}


def register_handler(event: ClientEvent) -> Callable[[EventHandler], EventHandler]:
    """The handler gets the validated payload, and returns what `event.result_serializer` takes."""

    def register(handler: EventHandler) -> EventHandler:
        event_handlers[event] = handler
        return handler

    return register


async def run_in_thread(function: Callable[[], Result]) -> Result:
    """Run ORM code off the event loop. Any failure is raised as an `ApiError`."""

    def run_and_release_connection() -> Result:
        try:
            return function()
        except Exception as exception:
            error = convert_exception(exception)
            if error is None:
                logger.exception("socket_handler_failed")
            raise error or ServerError() from None
        finally:
            # Django returns a connection to the pool only at the end of an HTTP request.
            close_old_connections()

    return await asyncio.get_running_loop().run_in_executor(executor, run_and_release_connection)


async def dispatch_event(
    event: ClientEvent, *, session_id: UUID, socket_id: str, arguments: tuple[object, ...]
) -> dict[str, Any]:
    def handle_event() -> Any:
        user = get_session_user(session_id)
        require_complete_profile(user)
        if len(arguments) != 1 or not isinstance(arguments[0], dict):
            raise MalformedRequestError(f"{event.name} takes one object as its payload.")
        payload = validate_data(event.payload_serializer, arguments[0])

        result = event_handlers[event](SocketRequest(user, socket_id, payload))
        if event.result_serializer is None:
            return {}
        return serialize_payload(event.result_serializer, result, viewer=user)

    try:
        return {"data": await run_in_thread(handle_event)}
    except ApiError as error:
        return {"error": error.serialize()}
