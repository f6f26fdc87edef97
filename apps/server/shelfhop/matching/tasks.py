from celery import shared_task

from shelfhop.accounts.models import User
from shelfhop.matching.services import notify_mutual_matches


@shared_task
def send_match_notifications(*, user_id: str) -> None:
    notify_mutual_matches(user=User.objects.get(id=user_id))
