from uuid import UUID

from celery import shared_task

from shelfhop.transfers.importer import run_import
from shelfhop.transfers.models import LibraryImport
from shelfhop.transfers.selectors import filter_running_import


@shared_task
def import_library(*, import_id: str) -> None:
    try:
        run_import(UUID(import_id))
    except Exception:
        filter_running_import(UUID(import_id)).update(state=LibraryImport.State.FAILED)
        raise
