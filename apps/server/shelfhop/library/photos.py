from uuid import UUID

from django.db import transaction
from PIL.Image import Image

from shelfhop.accounts.locks import lock_active_user
from shelfhop.accounts.models import User
from shelfhop.core.images import delete_images, store_image
from shelfhop.library.errors import PhotoLimitError
from shelfhop.library.models import MAX_PHOTO_COUNT
from shelfhop.library.selectors import get_own_item


@transaction.atomic
def add_photo(*, owner: User, item_id: UUID, photo_id: UUID, image: Image) -> None:
    """A repeated `photo_id` changes nothing."""
    item = get_own_item(owner=lock_active_user(owner), item_id=item_id)
    if any(photo["id"] == str(photo_id) for photo in item.photos):
        return
    if len(item.photos) >= MAX_PHOTO_COUNT:
        raise PhotoLimitError
    item.photos.append({"id": str(photo_id), "key": store_image(image, directory="items")})
    item.save(update_fields=["photos", "updated_at"])


@transaction.atomic
def remove_photo(*, owner: User, item_id: UUID, photo_id: UUID) -> None:
    """An unknown `photo_id` changes nothing."""
    item = get_own_item(owner=lock_active_user(owner), item_id=item_id)
    delete_images(photo["key"] for photo in item.photos if photo["id"] == str(photo_id))
    item.photos = [photo for photo in item.photos if photo["id"] != str(photo_id)]
    item.save(update_fields=["photos", "updated_at"])
