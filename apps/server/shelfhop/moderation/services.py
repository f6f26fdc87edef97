from functools import partial
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from shelfhop.accounts.locks import lock_users
from shelfhop.accounts.models import User
from shelfhop.accounts.services.lifecycle import set_suspension
from shelfhop.core.errors import InvalidInputError
from shelfhop.core.images import copy_image, delete_images
from shelfhop.moderation.models import Report
from shelfhop.moderation.targets import copy_target, remove_target, set_post_hidden

HIDING_REPORT_COUNT = 3


def list_open_reports(*, target_id: UUID, target_type: str) -> QuerySet[Report]:
    return Report.objects.filter(
        target_id=target_id, target_type=target_type, status=Report.Status.OPEN
    )


@transaction.atomic
def create_report(
    *, user: User, target_type: str, target_id: UUID, reason: str, details: str = ""
) -> None:
    """A second report of one target by the same user changes nothing."""
    read_target = partial(copy_target, reporter=user, target_type=target_type, target_id=target_id)
    author_id = read_target().author_id
    if author_id == user.id:
        raise InvalidInputError({"target_id": ["You can't report your own content."]})

    # The author's lock serializes simultaneous reports, so that the third one counts all three.
    # It also keeps the target's photos from being deleted while they are copied.
    lock_users([user.id, author_id])
    target = read_target()
    report, is_created = Report.objects.get_or_create(
        reporter=user,
        target_type=target_type,
        target_id=target_id,
        defaults={
            "author_id": author_id,
            "content": target.content,
            "reason": reason,
            "details": details,
        },
    )
    if is_created:
        report.photo_keys = [copy_image(key, directory="reports") for key in target.photo_keys]
        report.save(update_fields=["photo_keys"])

    open_reports = list_open_reports(target_id=target_id, target_type=target_type)
    if open_reports.count() >= HIDING_REPORT_COUNT:
        set_post_hidden(report, is_hidden=True)


@transaction.atomic
def review_report(*, report: Report, reviewer: User, status: Report.Status) -> None:
    """Apply the decision, and close every open report of the same target with it."""
    author = lock_users([report.author_id])[report.author_id]
    if status == Report.Status.RESTORED:
        set_post_hidden(report, is_hidden=False)
    else:
        remove_target(report, author=author)
    if status == Report.Status.SUSPENDED:
        set_suspension(user_id=author.id, is_suspended=True)

    open_reports = list_open_reports(target_id=report.target_id, target_type=report.target_type)
    delete_images(key for open_report in open_reports for key in open_report.photo_keys)
    (open_reports | Report.objects.filter(id=report.id)).update(
        status=status, photo_keys=[], reviewed_by=reviewer, reviewed_at=timezone.now()
    )
    delete_reviewed_reports(user_ids=list_deleted_participant_ids(report))


def list_deleted_participant_ids(report: Report) -> list[UUID]:
    reports = Report.objects.filter(target_id=report.target_id)
    participants = User.objects.filter(
        Q(id=report.author_id) | Q(id__in=reports.values("reporter_id"))
    )
    return list(participants.exclude(deleted_at=None).values_list("id", flat=True))


def delete_reviewed_reports(*, user_ids: list[UUID]) -> None:
    """Reports by or about a deleted user are kept only while they are open."""
    Report.objects.filter(Q(author_id__in=user_ids) | Q(reporter_id__in=user_ids)).exclude(
        status=Report.Status.OPEN
    ).delete()
