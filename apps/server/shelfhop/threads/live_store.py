"""Heartbeats and subscriptions of threads, in Redis sorted sets scored by expiry time.

Every server process shares them. While Redis is down, reads are empty and writes are dropped.
"""

from datetime import UTC, datetime, timedelta
from typing import NamedTuple, cast
from uuid import UUID

import structlog
from django.utils import timezone
from redis import RedisError

from shelfhop.core.redis import build_redis_key, get_redis

logger = structlog.get_logger(__name__)

ENTRY_TTL = timedelta(minutes=5)


class ThreadKey(NamedTuple):
    city_id: int
    work_id: UUID


class ExpiringSet:
    """A set whose members expire one by one, `ENTRY_TTL` after they were last added."""

    def __init__(self, *key_parts: object) -> None:
        self.key = build_redis_key(*key_parts)

    def add(self, member: str) -> datetime | None:
        """Return the member's expiry time, or None if it was not stored."""
        now = timezone.now()
        expires_at = now + ENTRY_TTL
        pipeline = get_redis().pipeline()
        pipeline.zremrangebyscore(self.key, "-inf", now.timestamp())
        pipeline.zadd(self.key, {member: expires_at.timestamp()})
        pipeline.expire(self.key, ENTRY_TTL)
        try:
            pipeline.execute()
        except RedisError:
            logger.warning("live_store_write_dropped")
            return None
        return expires_at

    def remove(self, member: str) -> None:
        try:
            get_redis().zrem(self.key, member)
        except RedisError:
            logger.warning("live_store_write_dropped")

    def get_expiry_times(self) -> dict[str, datetime]:
        exclusive_minimum = f"({timezone.now().timestamp()}"
        try:
            entries = get_redis().zrangebyscore(
                self.key, exclusive_minimum, "+inf", withscores=True
            )
        except RedisError:
            logger.warning("live_store_read_failed")
            return {}
        return {
            member: datetime.fromtimestamp(score, UTC)
            for member, score in cast("list[tuple[str, float]]", entries)
        }


def record_heartbeat(thread_key: ThreadKey, user_id: UUID) -> datetime | None:
    return ExpiringSet("heartbeats", *thread_key).add(str(user_id))


def delete_heartbeat(thread_key: ThreadKey, user_id: UUID) -> None:
    ExpiringSet("heartbeats", *thread_key).remove(str(user_id))


def get_live_until_by_user_id(thread_key: ThreadKey) -> dict[UUID, datetime]:
    expiry_times = ExpiringSet("heartbeats", *thread_key).get_expiry_times()
    return {UUID(member): expires_at for member, expires_at in expiry_times.items()}


def add_subscription(thread_key: ThreadKey, *, user_id: UUID, socket_id: str) -> None:
    # One entry for each socket, so that leaving on one device keeps the other subscribed.
    ExpiringSet("subscriptions", *thread_key).add(f"{user_id}:{socket_id}")


def delete_subscription(thread_key: ThreadKey, *, user_id: UUID, socket_id: str) -> None:
    ExpiringSet("subscriptions", *thread_key).remove(f"{user_id}:{socket_id}")


def get_subscriber_ids(thread_key: ThreadKey) -> set[UUID]:
    members = ExpiringSet("subscriptions", *thread_key).get_expiry_times()
    return {UUID(member.partition(":")[0]) for member in members}
