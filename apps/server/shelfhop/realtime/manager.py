import asyncio
import json
from collections.abc import AsyncIterator
from typing import Any

import socketio
import structlog
from redis import RedisError
from redis.asyncio import Redis

from shelfhop.core.socket_events import DISCONNECT_EVENT_NAME

RESUBSCRIBE_DELAY_SECONDS = 1

logger = structlog.get_logger(__name__)


class DisconnectingRedisManager(socketio.AsyncRedisManager):  # type: ignore[misc]
    """Relays events from Redis, and closes the local sockets that must connect again.

    An app that reconnects is authenticated anew and refetches. That covers both a revoked session
    and the events, revocations included, that were lost while Redis was unreachable.
    """

    has_missed_events = False

    async def _listen(self) -> AsyncIterator[dict[str, Any]]:
        while True:
            try:
                async for message in self.subscribe_to_channel():
                    if message.get("event") == DISCONNECT_EVENT_NAME:
                        self.close_sockets(rooms=message["room"])
                    else:
                        yield message
            except RedisError:
                logger.warning("socket_channel_unavailable")
                self.has_missed_events = True
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def subscribe_to_channel(self) -> AsyncIterator[dict[str, Any]]:
        client = Redis.from_url(self.redis_url, socket_keepalive=True, socket_timeout=None)
        async with client, client.pubsub() as subscription:
            await subscription.subscribe(self.channel)
            async for message in subscription.listen():
                if message["type"] == "message":
                    yield json.loads(message["data"])
                elif message["type"] == "subscribe":
                    if self.has_missed_events:
                        self.close_sockets(rooms=None)
                    # redis-py can resubscribe by itself; any later confirmation follows a gap.
                    self.has_missed_events = True

    def close_sockets(self, *, rooms: list[str] | None) -> None:
        """Disconnect this process's sockets in `rooms`, or all of them."""
        for socket_id, _ in list(self.get_participants("/", rooms)):
            self.server.start_background_task(self.server.disconnect, socket_id, ignore_queue=True)
