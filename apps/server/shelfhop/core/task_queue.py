from typing import Any

import structlog
from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError

logger = structlog.get_logger(__name__)


def enqueue_task(task: "Task[Any, Any]", **task_kwargs: Any) -> None:
    """Queue `task` after the commit. While Redis is down it is dropped, and the write stands."""

    def send_task() -> None:
        try:
            # kwargsrepr keeps codes and message text out of the worker's log.
            task.apply_async(kwargs=task_kwargs, kwargsrepr="{...}")  # type: ignore[call-arg]
        except OperationalError:
            logger.warning("task_dropped", task_name=task.name)

    transaction.on_commit(send_task, robust=True)
