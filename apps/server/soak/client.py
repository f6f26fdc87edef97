"""A simulated app: like the outbox, it repeats a write until a server process answers."""

import asyncio
import random
from collections import defaultdict
from dataclasses import dataclass, field
from typing import Any

import aiohttp
import socketio

from loadtest.environment import PROXY_HEADERS

RETRY_DELAY_SECONDS = 0.3
TIMEOUT_SECONDS = 15
ACKNOWLEDGEMENT_TIMEOUT_SECONDS = 5


@dataclass
class SoakClient:
    user_id: str
    access: str
    server_urls: list[str]
    http: aiohttp.ClientSession
    socket: socketio.AsyncClient | None = None
    retry_count: int = 0
    server_errors: list[str] = field(default_factory=list)
    payloads_by_event: dict[str, list[Any]] = field(default_factory=lambda: defaultdict(list))

    async def request(self, method: str, path: str, body: object = None) -> Any:
        """Return the body of a successful response, and None for a refusal."""
        headers = {**PROXY_HEADERS, "Authorization": f"Bearer {self.access}"}
        while True:
            url = f"{random.choice(self.server_urls)}/api/v1{path}"
            try:
                async with self.http.request(method, url, json=body, headers=headers) as response:
                    if response.status >= 500:
                        self.server_errors.append(f"{method} {path} answered {response.status}.")
                    return await response.json(content_type=None) if response.ok else None
            except (aiohttp.ClientError, TimeoutError):
                await self.wait_before_retry()

    async def send_message(self, payload: dict[str, str]) -> dict[str, Any]:
        """Return the stored message from the acknowledgement."""
        while True:
            try:
                socket = await self.connect()
                acknowledgement = await socket.call(
                    "message:send", payload, timeout=ACKNOWLEDGEMENT_TIMEOUT_SECONDS
                )
            except socketio.exceptions.SocketIOError:
                await self.wait_before_retry()
                continue
            if "data" in acknowledgement:
                return dict(acknowledgement["data"])
            self.server_errors.append(f"message:send answered {acknowledgement['error']['code']}.")
            await self.wait_before_retry()

    async def connect(self) -> socketio.AsyncClient:
        if self.socket is None or not self.socket.connected:
            socket = socketio.AsyncClient(
                reconnection=False, handle_sigint=False, http_session=self.http
            )
            socket.on("*", lambda name, payload: self.payloads_by_event[name].append(payload))
            await socket.connect(
                random.choice(self.server_urls),
                auth={"token": self.access},
                transports=["websocket"],
                wait_timeout=TIMEOUT_SECONDS,
            )
            self.socket = socket
        return self.socket

    async def drop_connection(self) -> None:
        socket, self.socket = self.socket, None
        if socket:
            await socket.eio.disconnect(abort=True)

    async def wait_before_retry(self) -> None:
        self.retry_count += 1
        await asyncio.sleep(RETRY_DELAY_SECONDS)
