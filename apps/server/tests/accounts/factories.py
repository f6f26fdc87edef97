import factory

from shelfhop.accounts.models import Block, User

MONTEVIDEO_ID = 3441575
MADRID_ID = 3117735
PASSWORD = "correct horse battery"


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    class Params:
        in_madrid = factory.Trait(city_id=MADRID_ID, cell_lat=4042, cell_lng=-370)

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    password = factory.django.Password(PASSWORD)
    display_name = factory.Sequence(lambda index: f"User {index}")
    languages = factory.LazyFunction(lambda: ["en"])
    city_id = MONTEVIDEO_ID
    cell_lat = -3490
    cell_lng = -5618
    is_location_manual = False


class BlockFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Block

    blocker = factory.SubFactory(UserFactory)
    blocked = factory.SubFactory(UserFactory)
