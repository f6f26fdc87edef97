"""Moving-window rate limits, shared by views and socket handlers. Rates are in `RATE_LIMITS`."""

import math
import time
from functools import cache
from typing import Any

import structlog
from django.conf import settings
from django.utils.crypto import salted_hmac
from limits import parse_many
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter
from redis import RedisError

from shelfhop.core.errors import RateLimitedError, ServiceUnavailableError
from shelfhop.core.redis import build_redis_key

logger = structlog.get_logger(__name__)


@cache
def get_rate_limiter() -> MovingWindowRateLimiter:
    timeouts: dict[str, Any] = settings.REDIS_TIMEOUTS
    storage = RedisStorage(settings.REDIS_URL, key_prefix=build_redis_key("limits"), **timeouts)
    return MovingWindowRateLimiter(storage)


def enforce_rate_limit(limit_name: str, subject: object, *, fail_closed: bool = False) -> None:
    """Count one hit for `subject`. While Redis is down the hit is allowed, unless `fail_closed`."""
    # Hashed, so that no Redis key holds an email address, phone number or client address.
    subject_hash = salted_hmac("rate_limit", str(subject), algorithm="sha256").hexdigest()[:32]
    limiter = get_rate_limiter()
    try:
        for rate in parse_many(settings.RATE_LIMITS[limit_name]):
            if not limiter.hit(rate, limit_name, subject_hash):
                reset_time = limiter.get_window_stats(rate, limit_name, subject_hash).reset_time
                retry_after_seconds = max(1, math.ceil(reset_time - time.time()))
                raise RateLimitedError(
                    limit_name=limit_name, retry_after_seconds=retry_after_seconds
                )
    except RedisError as error:
        logger.warning("rate_limit_unavailable", limit_name=limit_name)
        if fail_closed:
            raise ServiceUnavailableError from error
