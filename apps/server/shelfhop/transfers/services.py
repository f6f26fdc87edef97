from dataclasses import asdict
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from shelfhop.accounts.locks import lock_active_user
from shelfhop.accounts.models import User
from shelfhop.core.errors import InvalidInputError
from shelfhop.core.task_queue import enqueue_task
from shelfhop.transfers.importer import ImportOptions
from shelfhop.transfers.models import STALL_TIMEOUT, LibraryImport
from shelfhop.transfers.parsing import parse_file
from shelfhop.transfers.selectors import get_own_import
from shelfhop.transfers.shelves import merge_overflow_shelves, summarize_shelves
from shelfhop.transfers.tasks import import_library


def create_import(*, owner: User, content: bytes) -> LibraryImport:
    """Parse and keep a file's rows. It replaces the owner's earlier imports, unless one runs."""
    import_format, parsed_rows = parse_file(content)
    rows = merge_overflow_shelves(parsed_rows)
    with transaction.atomic():
        lock_active_user(owner)
        LibraryImport.objects.filter(owner=owner).exclude(
            state=LibraryImport.State.RUNNING, updated_at__gt=timezone.now() - STALL_TIMEOUT
        ).delete()
        return LibraryImport.objects.create(
            owner=owner,
            format=import_format,
            rows=[vars(row) for row in rows],
            row_count=len(rows),
            invalid_isbn_row_count=sum(row.has_invalid_isbn for row in rows),
            shelves=[asdict(shelf) for shelf in summarize_shelves(rows, import_format)],
        )


@transaction.atomic
def start_import(*, owner: User, import_id: UUID, options: ImportOptions) -> LibraryImport:
    """Queue the import. Starting one that is running or completed changes nothing."""
    lock_active_user(owner)
    library_import = get_own_import(owner=owner, import_id=import_id)
    shelf_names = {shelf["name"] for shelf in library_import.shelves}
    if not shelf_names.issuperset(options.kinds_by_shelf):
        raise InvalidInputError({"destinations": ["Choose among the shelves of this file."]})

    if library_import.effective_state in {LibraryImport.State.UPLOADED, LibraryImport.State.FAILED}:
        library_import.state = LibraryImport.State.RUNNING
        library_import.options = asdict(options)
        library_import.progress = 0
        library_import.save(update_fields=["state", "options", "progress", "updated_at"])
        enqueue_task(import_library, import_id=str(import_id))
    return library_import
