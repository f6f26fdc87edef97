from django.dispatch import receiver

from shelfhop.accounts.models import User
from shelfhop.accounts.signals import user_deleted
from shelfhop.transfers.models import LibraryImport


@receiver(user_deleted)
def delete_user_imports(*, user: User, **kwargs: object) -> None:
    LibraryImport.objects.filter(owner=user).delete()
