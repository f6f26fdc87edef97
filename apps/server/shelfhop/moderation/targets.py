"""How each type of reported object is read, hidden and removed."""

from dataclasses import dataclass, field
from uuid import UUID

from shelfhop.accounts.models import User
from shelfhop.accounts.services.profiles import replace_profile_photo
from shelfhop.chat.models import Message
from shelfhop.chat.services import remove_message
from shelfhop.communities.models import BoardPost, Community
from shelfhop.communities.services.communities import delete_community
from shelfhop.library.models import LibraryItem
from shelfhop.library.services import mark_item_gone
from shelfhop.moderation.models import Report
from shelfhop.threads.events import publish_post_moderation
from shelfhop.threads.models import ThreadPost

TargetType = Report.TargetType

POST_MODELS: dict[str, type[BoardPost] | type[ThreadPost]] = {
    TargetType.BOARD_POST: BoardPost,
    TargetType.THREAD_POST: ThreadPost,
}


@dataclass(frozen=True)
class TargetCopy:
    author_id: UUID
    content: str
    photo_keys: list[str] = field(default_factory=list)


def copy_target(*, reporter: User, target_type: str, target_id: UUID) -> TargetCopy:
    """Raise `DoesNotExist` where `reporter` may not see the target."""
    match target_type:
        case TargetType.USER:
            # Blocks do not apply: a user can report someone after a block in either direction.
            user = User.objects.get(id=target_id, deleted_at=None)
            return TargetCopy(
                user.id, user.display_name, [user.photo_key] if user.photo_key else []
            )
        case TargetType.LISTING:
            items = LibraryItem.objects.visible_to(reporter).filter(kind=LibraryItem.Kind.OFFERED)
            item = items.get(id=target_id)
            content = join_lines(item.book.title, *item.book.authors, item.note)
            return TargetCopy(item.owner_id, content, item.photo_keys)
        case TargetType.MESSAGE:
            messages = Message.objects.visible_to(reporter).filter(type=Message.Type.TEXT)
            return TargetCopy(*messages.values_list("sender_id", "body").get(id=target_id))
        case TargetType.COMMUNITY:
            community = Community.objects.visible_to(reporter).get(id=target_id)
            return TargetCopy(community.admin_id, join_lines(community.name, community.description))
        case _:
            post = POST_MODELS[target_type].objects.visible_to(reporter).get(id=target_id)
            return TargetCopy(post.author_id, post.text)


def join_lines(*lines: str) -> str:
    return "\n".join(filter(None, lines))


def set_post_hidden(report: Report, *, is_hidden: bool) -> None:
    """Only posts are hidden by reports; for other targets this does nothing."""
    if post_model := POST_MODELS.get(report.target_type):
        post_model.objects.filter(id=report.target_id).update(is_hidden=is_hidden)
    if is_hidden:
        publish_if_thread_post(report)


def remove_target(report: Report, *, author: User) -> None:
    """Remove the target if it still exists; for a user, the profile photo. `author` is locked."""
    match report.target_type:
        case TargetType.USER:
            replace_profile_photo(user=author, image=None)
        case TargetType.LISTING:
            for item in LibraryItem.objects.filter(id=report.target_id):
                mark_item_gone(owner=author, item=item)
        case TargetType.MESSAGE:
            for message in Message.objects.filter(id=report.target_id):
                remove_message(message=message)
        case TargetType.COMMUNITY:
            for community in Community.objects.filter(id=report.target_id):
                delete_community(community=community)
        case _:
            POST_MODELS[report.target_type].objects.filter(id=report.target_id).update(
                is_removed=True
            )
            publish_if_thread_post(report)


def publish_if_thread_post(report: Report) -> None:
    if report.target_type == TargetType.THREAD_POST:
        for post in ThreadPost.objects.filter(id=report.target_id):
            publish_post_moderation(post)
