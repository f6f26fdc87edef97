from shelfhop.catalog.models import SearchWord
from shelfhop.catalog.words import build_search_words
from shelfhop.library.models import LibraryItem
from tests.library.factories import OfferedItemFactory


def create_listing(title, author="Jane Austen", **item_fields):
    """Create an offered item whose words are available to typo correction."""
    item = OfferedItemFactory(book__title=title, book__authors=[author], **item_fields)
    SearchWord.objects.bulk_create(build_search_words([item.book]), ignore_conflicts=True)
    return item


def create_copies(item, count):
    """Bulk-create `count` further listings with the owner and book of `item`."""
    copies = OfferedItemFactory.build_batch(count, owner=item.owner, book=item.book)
    for copy in copies:
        copy.copy_derived_fields()
    return LibraryItem.objects.bulk_create(copies)
