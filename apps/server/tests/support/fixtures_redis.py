import socket
from collections import defaultdict

import pytest

from shelfhop.core.rate_limits import get_rate_limiter
from shelfhop.core.redis import build_redis_key, get_redis
from shelfhop.core.socket_events import get_event_publisher, get_user_room


def clear_redis_clients():
    for get_client in (get_redis, get_rate_limiter, get_event_publisher):
        get_client.cache_clear()


@pytest.fixture(autouse=True)
def delete_redis_keys():
    redis = get_redis()
    if keys := redis.keys(build_redis_key("*")):
        redis.delete(*keys)


@pytest.fixture
def redis_down(settings):
    """Point every Redis client at a port that this test holds and nothing listens on."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        settings.REDIS_URL = f"redis://127.0.0.1:{reserved_socket.getsockname()[1]}/0"
        clear_redis_clients()
        yield
        clear_redis_clients()


class PublishedEvents:
    def __init__(self):
        self.payloads_by_room_and_event = defaultdict(list)

    def record(self, event_name, payload, *, namespace, room):
        for room_name in room:
            self.payloads_by_room_and_event[room_name, event_name].append(payload)

    def get_payloads(self, user, event_name):
        return self.payloads_by_room_and_event[get_user_room(user.id), event_name]


@pytest.fixture
def published_events(monkeypatch):
    """Records events instead of publishing them, so that a test can also assert their absence."""
    events = PublishedEvents()
    monkeypatch.setattr(get_event_publisher(), "emit", events.record)
    return events
