from functools import cache

from django.conf import settings
from redis import Redis


@cache
def get_redis() -> Redis:
    return Redis.from_url(settings.REDIS_URL, decode_responses=True, **settings.REDIS_TIMEOUTS)


def build_redis_key(*parts: object) -> str:
    return ":".join([settings.REDIS_KEY_PREFIX, *map(str, parts)])
