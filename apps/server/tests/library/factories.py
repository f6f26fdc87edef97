import factory

from shelfhop.library.models import LibraryItem
from tests.accounts.factories import UserFactory
from tests.catalog.factories import BookFactory


class LibraryItemFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = LibraryItem

    owner = factory.SubFactory(UserFactory)
    book = factory.SubFactory(BookFactory)

    @classmethod
    def _create(cls, model_class, **fields):
        item = model_class(**fields)
        item.copy_derived_fields()
        item.save()
        return item


class OfferedItemFactory(LibraryItemFactory):
    kind = LibraryItem.Kind.OFFERED
    condition = LibraryItem.Condition.GOOD
    mode = LibraryItem.Mode.EITHER


class WantedItemFactory(LibraryItemFactory):
    kind = LibraryItem.Kind.WANTED


class ReadingItemFactory(LibraryItemFactory):
    kind = LibraryItem.Kind.READING
