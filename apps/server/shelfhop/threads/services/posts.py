from uuid import UUID, uuid4

from django.db import transaction
from django.shortcuts import get_object_or_404

from shelfhop.accounts.locks import lock_active_user
from shelfhop.accounts.models import User
from shelfhop.communities.services.posts import find_replayed_post
from shelfhop.core.rate_limits import enforce_rate_limit
from shelfhop.threads.events import publish_post_update
from shelfhop.threads.live_store import ThreadKey
from shelfhop.threads.models import ThreadPost
from shelfhop.threads.selectors import get_thread_key


@transaction.atomic
def create_thread_post(
    *, user: User, book_id: UUID, text: str, is_spoiler: bool, post_id: UUID | None = None
) -> ThreadPost:
    enforce_rate_limit("post", user.id)
    author = lock_active_user(user)
    if stored_post := find_replayed_post(ThreadPost.objects.all(), post_id=post_id, author=author):
        return stored_post

    thread_key = get_thread_key(user=author, book_id=book_id)
    post = ThreadPost.objects.create(
        **thread_key._asdict(),
        id=post_id or uuid4(),
        author=author,
        text=text,
        is_spoiler=is_spoiler,
    )
    publish_post_update(thread_key, author=author, post_id=post.id, post=post)
    return post


@transaction.atomic
def delete_thread_post(*, user: User, post_id: UUID) -> None:
    post = get_object_or_404(ThreadPost, id=post_id, author=user)
    post.delete()
    thread_key = ThreadKey(post.city_id, post.work_id)
    publish_post_update(thread_key, author=user, post_id=post_id, post=None)
