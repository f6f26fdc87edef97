from collections.abc import Iterable
from uuid import UUID

from shelfhop.accounts.models import User
from shelfhop.communities.models import BoardPost, Community
from shelfhop.notifications.models import NotificationCategory, NotificationSubjectType
from shelfhop.notifications.services import send_notification


def notify_join_request(*, community: Community, user: User) -> None:
    notify_users(community, [community.admin_id], f"{user.display_name} asked to join.")


def notify_approval(*, community: Community, user_ids: Iterable[UUID]) -> None:
    notify_users(community, user_ids, "Your request was approved. Welcome!")


def notify_new_admin(community: Community) -> None:
    notify_users(community, [community.admin_id], "You're now the admin of this community.")


def notify_board_post(post: BoardPost) -> None:
    recipient_ids = (
        post.community.memberships.filter_active()
        .exclude(user__any=post.author.own_and_blocked_ids)
        .values_list("user_id", flat=True)
    )
    verb = "is seeking" if post.kind == BoardPost.Kind.SEEKING else "has"
    subject = post.book.title if post.book else "a book"
    body = f"{post.author.display_name} {verb} {subject}: {post.text}"
    notify_users(post.community, recipient_ids, body)


def notify_users(community: Community, user_ids: Iterable[UUID], body: str) -> None:
    send_notification(
        user_ids=user_ids,
        category=NotificationCategory.COMMUNITIES,
        title=community.name,
        body=body,
        subject_type=NotificationSubjectType.COMMUNITY,
        subject_id=community.id,
    )
