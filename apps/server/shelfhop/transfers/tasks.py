import gc
from uuid import UUID

from celery import shared_task
from celery.signals import worker_init

from shelfhop.transfers.importer import run_import
from shelfhop.transfers.models import LibraryImport
from shelfhop.transfers.selectors import filter_running_import

GC_ALLOCATION_THRESHOLD = 50_000


@worker_init.connect
def raise_gc_threshold(**kwargs: object) -> None:
    """At Python's default threshold, garbage collection takes a third of an import's time."""
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


@shared_task
def import_library(*, import_id: str) -> None:
    try:
        run_import(UUID(import_id))
    except Exception:
        filter_running_import(UUID(import_id)).update(state=LibraryImport.State.FAILED)
        raise
