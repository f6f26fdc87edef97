import pytest

from shelfhop.accounts.services.lifecycle import delete_account, set_suspension
from shelfhop.accounts.services.profiles import update_privacy, update_profile
from shelfhop.library.models import LibraryItem
from tests.accounts.factories import MADRID_ID
from tests.library.factories import (
    LibraryItemFactory,
    OfferedItemFactory,
    ReadingItemFactory,
    WantedItemFactory,
)


@pytest.fixture(autouse=True)
def item_of_each_kind(user):
    OfferedItemFactory(owner=user)
    WantedItemFactory(owner=user)
    ReadingItemFactory(owner=user)
    LibraryItemFactory(owner=user, kind="read")


def get_visible_kinds(viewer):
    return set(LibraryItem.objects.visible_to(viewer).values_list("kind", flat=True))


def test_items_follow_the_owner_to_a_new_city(user):
    position = {"lat": 40.42, "lng": -3.7}

    update_profile(
        user=user, display_name="Maya", languages=["en"], city_id=MADRID_ID, position=position
    )

    locations = set(LibraryItem.objects.values_list("city_id", "cell_lat", "cell_lng"))
    assert locations == {(MADRID_ID, 4042, -370)}


@pytest.mark.parametrize(
    ("setting", "expected_kinds"),
    [("are_listings_paused", {"wanted", "reading"}), ("is_reading_hidden", {"offered", "wanted"})],
)
def test_privacy_setting_hides_its_kind(user, other_user, setting, expected_kinds):
    update_privacy(user=user, **{setting: True})

    assert get_visible_kinds(other_user) == expected_kinds


def test_suspension_hides_every_item(user, other_user):
    set_suspension(user_id=user.id, is_suspended=True)

    assert get_visible_kinds(other_user) == set()


def test_end_of_suspension_shows_every_kind_but_read(user, other_user):
    set_suspension(user_id=user.id, is_suspended=True)

    set_suspension(user_id=user.id, is_suspended=False)

    assert get_visible_kinds(other_user) == {"offered", "wanted", "reading"}


def test_account_deletion_deletes_the_items(user):
    delete_account(user_id=user.id)

    assert not LibraryItem.objects.exists()
