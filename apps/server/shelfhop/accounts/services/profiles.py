from typing import TypedDict

from django.db import transaction
from PIL.Image import Image

from shelfhop.accounts.locks import lock_active_user
from shelfhop.accounts.models import User
from shelfhop.accounts.signals import profile_updated
from shelfhop.cities.geometry import compute_distance_km, round_to_cell
from shelfhop.cities.registry import get_city
from shelfhop.core.errors import InvalidInputError
from shelfhop.core.images import delete_images, store_image

# The app sends the nearest listed city, which in a remote area is hundreds of kilometres away.
MAX_CITY_DISTANCE_KM = 1000


class Position(TypedDict):
    lat: float
    lng: float


@transaction.atomic
def update_profile(
    *, user: User, display_name: str, languages: list[str], city_id: int, position: Position | None
) -> User:
    """A `position` of None means that the user chose the city by hand."""
    user = lock_active_user(user)
    previous_city_id = user.city_id
    city = get_city(city_id)
    city_cell = round_to_cell(city.lat, city.lng)
    cell = round_to_cell(**position) if position else city_cell
    if compute_distance_km(city_cell, cell) > MAX_CITY_DISTANCE_KM:
        message = "Your location is too far from this city. Choose a city from the list."
        raise InvalidInputError({"position": [message]})

    user.display_name = display_name
    user.languages = languages
    user.city_id = city.id
    user.is_location_manual = position is None
    user.cell_lat, user.cell_lng = cell
    user.save()
    profile_updated.send(User, user=user, previous_city_id=previous_city_id)
    return user


@transaction.atomic
def update_privacy(
    *, user: User, are_listings_paused: bool | None = None, is_reading_hidden: bool | None = None
) -> User:
    user = lock_active_user(user)
    if are_listings_paused is not None:
        user.are_listings_paused = are_listings_paused
    if is_reading_hidden is not None:
        user.is_reading_hidden = is_reading_hidden
    user.save(update_fields=["are_listings_paused", "is_reading_hidden"])
    profile_updated.send(User, user=user, previous_city_id=user.city_id)
    return user


@transaction.atomic
def set_profile_photo(*, user: User, image: Image | None) -> User:
    user = lock_active_user(user)
    replace_profile_photo(user=user, image=image)
    return user


def replace_profile_photo(*, user: User, image: Image | None) -> None:
    """The caller has locked `user`, who may be suspended."""
    delete_images([user.photo_key])
    user.photo_key = store_image(image, directory="profiles") if image else ""
    user.save(update_fields=["photo_key"])
