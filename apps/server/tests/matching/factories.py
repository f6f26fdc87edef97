from tests.accounts.factories import UserFactory
from tests.catalog.factories import BookFactory
from tests.library.factories import OfferedItemFactory, WantedItemFactory


def create_match(*, offering_user, wanting_user, mode="either", book=None):
    """Return the offered item of a one-way match."""
    book = book or BookFactory()
    WantedItemFactory(owner=wanting_user, book=book)
    return OfferedItemFactory(owner=offering_user, book=book, mode=mode)


def create_offering_user(user, *, mode="either", **user_fields):
    """Return a new user who offers a book that `user` wants."""
    other_user = UserFactory(**user_fields)
    create_match(offering_user=other_user, wanting_user=user, mode=mode)
    return other_user
