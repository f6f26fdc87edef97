import pytest

from shelfhop.accounts.models import User
from shelfhop.library.models import LibraryItem
from tests.library.factories import OfferedItemFactory


def test_any_matches_the_listed_values(user, other_user):
    assert list(User.objects.filter(id__any=[user.id])) == [user]


def test_any_of_no_values_matches_nothing(user):
    assert not User.objects.filter(id__any=[]).exists()


def test_any_can_exclude_foreign_keys(user):
    OfferedItemFactory(owner=user)
    other_item = OfferedItemFactory()

    assert list(LibraryItem.objects.exclude(owner__any=[user.id])) == [other_item]


@pytest.mark.parametrize(
    ("modes", "expected_modes"),
    [
        ([], {"give", "either", "exchange"}),
        (["give"], {"give"}),
        (["give", "either"], {"give", "either"}),
    ],
)
def test_optional_any_applies_only_a_list_with_values(modes, expected_modes):
    for mode in LibraryItem.Mode.values:
        OfferedItemFactory(mode=mode)

    items = LibraryItem.objects.filter(mode__optional_any=modes)

    assert {item.mode for item in items} == expected_modes


@pytest.mark.parametrize(
    ("genres", "expected_count"), [([], 2), (["art"], 0), (["art", "poetry"], 1)]
)
def test_optional_overlap_applies_only_a_list_with_values(genres, expected_count):
    OfferedItemFactory(book__genres=["poetry", "drama"])
    OfferedItemFactory(book__genres=[])

    assert LibraryItem.objects.filter(genres__optional_overlap=genres).count() == expected_count
