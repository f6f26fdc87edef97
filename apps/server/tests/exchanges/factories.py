import factory
from django.utils import timezone

from shelfhop.exchanges.models import Exchange, Rating
from shelfhop.library.models import LibraryItem
from tests.accounts.factories import UserFactory
from tests.chat.factories import ConversationFactory
from tests.library.factories import OfferedItemFactory


class CompletedExchangeFactory(factory.django.DjangoModelFactory):
    """Only the row: it writes no cards and leaves the users' counters as they are."""

    class Meta:
        model = Exchange

    proposer = factory.SubFactory(UserFactory)
    receiver = factory.SubFactory(UserFactory)
    conversation = factory.LazyAttribute(
        lambda exchange: ConversationFactory(users=(exchange.proposer, exchange.receiver))
    )
    kind = Exchange.Kind.OFFERED_GIFT
    state = Exchange.State.COMPLETED
    give_item = factory.SubFactory(
        OfferedItemFactory,
        owner=factory.SelfAttribute("..proposer"),
        status=LibraryItem.Status.GONE,
    )
    give_book = factory.SelfAttribute("give_item.book")
    time_zone = "America/Montevideo"
    completed_at = factory.LazyFunction(timezone.now)


class RatingFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Rating

    rater = factory.SubFactory(UserFactory)
    ratee = factory.SubFactory(UserFactory)
    exchange = factory.SubFactory(
        CompletedExchangeFactory,
        proposer=factory.SelfAttribute("..rater"),
        receiver=factory.SelfAttribute("..ratee"),
    )
    stars = 5
    comment = "On time."
