from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from shelfhop.accounts.models import User
from shelfhop.transfers.models import LibraryImport


def get_own_import(*, owner: User, import_id: UUID) -> LibraryImport:
    return get_object_or_404(LibraryImport.objects.defer("rows"), owner=owner, id=import_id)


def filter_running_import(import_id: UUID) -> QuerySet[LibraryImport]:
    return LibraryImport.objects.filter(id=import_id, state=LibraryImport.State.RUNNING)
