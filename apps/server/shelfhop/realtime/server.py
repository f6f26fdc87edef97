from typing import Any
from uuid import UUID

import socketio
from django.conf import settings
from rest_framework_simplejwt.tokens import AccessToken

from shelfhop.accounts.authentication import decode_session_id, get_session_user
from shelfhop.core.errors import ApiError, NotAuthenticatedError, NotFoundError
from shelfhop.core.socket_events import (
    get_session_room,
    get_socket_channel,
    get_user_room,
)
from shelfhop.realtime.dispatch import dispatch_event, event_handlers, run_in_thread
from shelfhop.realtime.handlers import chat, threads  # noqa: F401 (importing registers them)
from shelfhop.realtime.manager import DisconnectingRedisManager

MAX_FRAME_BYTES = 32 * 1024


def read_session_id(auth: object) -> UUID:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        raise NotAuthenticatedError
    return decode_session_id(token, AccessToken)


def create_socket_server() -> socketio.AsyncServer:
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=DisconnectingRedisManager(settings.REDIS_URL, channel=get_socket_channel()),
        cors_allowed_origins=settings.SOCKET_ALLOWED_ORIGINS,
        max_http_buffer_size=MAX_FRAME_BYTES,
        # Polling would need sticky sessions between processes.
        transports=["websocket"],
    )
    events_by_name = {event.name: event for event in event_handlers}

    async def handle_connect(socket_id: str, environ: object, auth: object = None) -> None:
        try:
            session_id = read_session_id(auth)
            # Joined before the check, so that a revocation during the check closes this socket.
            await server.enter_room(socket_id, get_session_room(session_id))
            user = await run_in_thread(lambda: get_session_user(session_id))
        except ApiError as error:
            raise socketio.exceptions.ConnectionRefusedError(
                error.code, error.serialize()
            ) from None
        await server.save_session(socket_id, {"session_id": session_id})
        await server.enter_room(socket_id, get_user_room(user.id))

    async def handle_event(event_name: str, socket_id: str, *arguments: object) -> dict[str, Any]:
        if event_name not in events_by_name:
            return {"error": NotFoundError("No such event.").serialize()}
        session_id = (await server.get_session(socket_id)).get("session_id")
        if session_id is None:
            return {"error": NotAuthenticatedError().serialize()}
        return await dispatch_event(
            events_by_name[event_name],
            session_id=session_id,
            socket_id=socket_id,
            arguments=arguments,
        )

    server.on("connect", handle_connect)
    server.on("*", handle_event)
    return server
