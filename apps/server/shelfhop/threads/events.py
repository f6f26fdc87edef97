from datetime import datetime
from uuid import UUID

from shelfhop.accounts.models import User
from shelfhop.core.socket_events import ClientEvent, ServerEvent, publish_event
from shelfhop.threads.live_store import ThreadKey, get_subscriber_ids
from shelfhop.threads.models import ThreadPost
from shelfhop.threads.serializers import (
    PresenceUpdateSerializer,
    ThreadPostUpdateSerializer,
    ThreadReferenceSerializer,
)

THREAD_JOIN = ClientEvent("thread:join", ThreadReferenceSerializer)
THREAD_LEAVE = ClientEvent("thread:leave", ThreadReferenceSerializer)
PRESENCE_SET = ClientEvent("presence:set", ThreadReferenceSerializer)

PRESENCE_UPDATE = ServerEvent("presence:update", PresenceUpdateSerializer)
THREAD_POST = ServerEvent("thread:post", ThreadPostUpdateSerializer)


def publish_presence_update(
    thread_key: ThreadKey,
    *,
    user: User,
    live_until: datetime | None = None,
    is_renewal: bool = False,
) -> None:
    publish_event(
        PRESENCE_UPDATE,
        user_ids=get_recipient_ids(thread_key, actor=user) - {user.id},
        payload={
            "work_id": thread_key.work_id,
            "user_id": user.id,
            "live_until": live_until,
            "is_renewal": is_renewal,
        },
    )


def publish_post_update(
    thread_key: ThreadKey, *, author: User, post_id: UUID, post: ThreadPost | None
) -> None:
    publish_event(
        THREAD_POST,
        user_ids=get_recipient_ids(thread_key, actor=author),
        payload={"work_id": thread_key.work_id, "post_id": post_id, "post": post},
    )


def publish_post_moderation(post: ThreadPost) -> None:
    """Take a hidden or removed post off other users' open threads."""
    thread_key = ThreadKey(post.city_id, post.work_id)
    publish_event(
        THREAD_POST,
        user_ids=get_recipient_ids(thread_key, actor=post.author) - {post.author_id},
        payload={"work_id": post.work_id, "post_id": post.id, "post": None},
    )


def get_recipient_ids(thread_key: ThreadKey, *, actor: User) -> set[UUID]:
    return get_subscriber_ids(thread_key).difference(actor.blocked_user_ids)
