"""The provider's recent answers, as lists of Book ids. While Redis is down nothing is cached."""

import json
from contextlib import suppress
from datetime import timedelta

from redis import RedisError

from shelfhop.core.redis import build_redis_key, get_redis

HIT_LIFETIME = timedelta(days=1)
MISS_LIFETIME = timedelta(minutes=10)


def read_cached_book_ids(request_key: str) -> list[str] | None:
    with suppress(RedisError):
        if value := get_redis().get(build_redis_key("catalog", request_key)):
            book_ids: list[str] = json.loads(str(value))
            return book_ids
    return None


def write_cached_book_ids(request_key: str, book_ids: list[str]) -> None:
    lifetime = HIT_LIFETIME if book_ids else MISS_LIFETIME
    with suppress(RedisError):
        get_redis().set(build_redis_key("catalog", request_key), json.dumps(book_ids), ex=lifetime)
