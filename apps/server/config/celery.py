import os
from datetime import timedelta
from typing import Any

from celery import Celery, Task
from celery.signals import task_postrun
from django.db import close_old_connections

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

TASK_INTERVALS = {
    "shelfhop.accounts.tasks.purge_expired_credentials": timedelta(hours=1),
    "shelfhop.catalog.tasks.enrich_books": timedelta(seconds=10),
    "shelfhop.chat.tasks.send_unread_emails": timedelta(minutes=1),
    "shelfhop.exchanges.tasks.expire_exchanges": timedelta(minutes=10),
    "shelfhop.exchanges.tasks.send_exchange_reminders": timedelta(minutes=5),
    "shelfhop.exchanges.tasks.erase_meeting_pins": timedelta(hours=1),
}

app = Celery("shelfhop")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()
app.conf.beat_schedule = {
    task_name: {"task": task_name, "schedule": interval}
    for task_name, interval in TASK_INTERVALS.items()
}


@task_postrun.connect
def release_connection(task: "Task[Any, Any]", **kwargs: Any) -> None:
    """Return the connection to the pool, which checks its health before the next task."""
    # An eager task runs on its caller's connection.
    if not task.request.is_eager:
        close_old_connections()
