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
