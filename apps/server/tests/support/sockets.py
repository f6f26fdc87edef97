import queue
import threading
from collections import defaultdict

import socketio

TIMEOUT_SECONDS = 10


class SocketClient:
    """A real Socket.IO connection that queues the events it receives."""

    def __init__(self, url, token):
        self.payloads_by_event = defaultdict(queue.Queue)
        self.disconnected = threading.Event()
        self.client = socketio.Client(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda name, payload: self.payloads_by_event[name].put(payload))
        self.client.on("disconnect", lambda reason: self.disconnected.set())
        self.client.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )

    def call(self, event_name, payload):
        """Send an event and return its acknowledgement."""
        return self.client.call(event_name, payload, timeout=TIMEOUT_SECONDS)

    def wait_for_event(self, event_name):
        return self.payloads_by_event[event_name].get(timeout=TIMEOUT_SECONDS)

    def wait_for_disconnect(self):
        return self.disconnected.wait(TIMEOUT_SECONDS)
