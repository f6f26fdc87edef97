import factory

from shelfhop.library.models import LibraryItem
from shelfhop.threads.models import ThreadPost
from shelfhop.threads.services.presence import sync_presence
from tests.accounts.factories import UserFactory
from tests.catalog.factories import WorkFactory
from tests.library.factories import LibraryItemFactory


class ThreadPostFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ThreadPost

    author = factory.SubFactory(UserFactory)
    work = factory.SubFactory(WorkFactory)
    city_id = factory.SelfAttribute("author.city_id")
    text = factory.Sequence(lambda index: f"Thread post {index}")


def create_reading_user(book, user=None, **user_fields):
    """Return a user who reads `book` and has sent no heartbeat."""
    user = user or UserFactory(**user_fields)
    LibraryItemFactory(owner=user, book=book, kind=LibraryItem.Kind.READING)
    sync_presence(user_id=user.id)
    return user
