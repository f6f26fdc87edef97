from typing import TypeVar
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from shelfhop.accounts.locks import lock_active_user
from shelfhop.accounts.models import User
from shelfhop.catalog.models import Book
from shelfhop.communities.errors import PostingUnavailableError
from shelfhop.communities.locks import lock_community
from shelfhop.communities.models import BoardPost, Post
from shelfhop.communities.notifications import notify_board_post
from shelfhop.communities.selectors import get_joined_community, require_admin
from shelfhop.core.errors import InvalidInputError, NotFoundError
from shelfhop.core.rate_limits import enforce_rate_limit

PostModel = TypeVar("PostModel", bound=Post)


def find_replayed_post(
    posts: QuerySet[PostModel], *, post_id: UUID | None, author: User
) -> PostModel | None:
    """Return the post already stored as `post_id`. The caller has locked `author`."""
    post = posts.filter(id=post_id).first() if post_id else None
    if post and post.author_id != author.id:
        raise NotFoundError
    return post


@transaction.atomic
def create_board_post(
    *,
    user: User,
    community_id: UUID,
    kind: str,
    text: str,
    book_id: UUID | None = None,
    post_id: UUID | None = None,
) -> BoardPost:
    enforce_rate_limit("post", user.id)
    user = lock_active_user(user)
    if stored_post := find_replayed_post(BoardPost.objects.all(), post_id=post_id, author=user):
        return stored_post

    lock_community(user=user, community_id=community_id)
    community = get_joined_community(user=user, community_id=community_id)
    if community.admin_id in user.blocked_user_ids:
        raise PostingUnavailableError
    if book_id and not Book.objects.filter(id=book_id).exists():
        raise InvalidInputError({"book_id": ["We couldn't find that book. Choose it again."]})

    post = community.posts.create(
        id=post_id or uuid4(), author=user, kind=kind, text=text, book_id=book_id
    )
    notify_board_post(post)
    return post


@transaction.atomic
def delete_board_post(*, user: User, post_id: UUID) -> None:
    """The author erases a post. The admin marks it as removed, so staff can still review it."""
    post = get_object_or_404(BoardPost.objects.visible_to(user), id=post_id)
    if post.author_id == user.id:
        post.delete()
        return
    require_admin(user=user, community=post.community)
    BoardPost.objects.filter(id=post.id).update(is_removed=True)
