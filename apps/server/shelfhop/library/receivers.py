from typing import Any

from django.dispatch import receiver

from shelfhop.accounts.models import User
from shelfhop.accounts.signals import profile_updated, user_deleted
from shelfhop.catalog.models import Book
from shelfhop.catalog.signals import book_enriched
from shelfhop.core.images import delete_images
from shelfhop.library.models import LibraryItem, get_shared_kinds


@receiver(profile_updated)
def copy_owner_fields(*, user: User, **kwargs: Any) -> None:
    location = {"city_id": user.city_id, "cell_lat": user.cell_lat, "cell_lng": user.cell_lng}
    shared_kinds = get_shared_kinds(user)
    items = LibraryItem.objects.filter(owner=user)
    items.exclude(**location).update(**location)
    items.filter(is_shared=False, kind__in=shared_kinds).update(is_shared=True)
    items.filter(is_shared=True).exclude(kind__in=shared_kinds).update(is_shared=False)


@receiver(book_enriched)
def copy_book_fields(*, book: Book, **kwargs: Any) -> None:
    fields = {"language": book.language, "genres": book.genres}
    LibraryItem.objects.filter(book=book).exclude(**fields).update(**fields)


@receiver(user_deleted)
def delete_owner_items(*, user: User, **kwargs: Any) -> None:
    items = LibraryItem.objects.filter(owner=user)
    delete_images(key for item in items.exclude(photos=[]) for key in item.photo_keys)
    items.delete()
