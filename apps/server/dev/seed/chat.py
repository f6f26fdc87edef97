"""Maya's chats, with an exchange in each state, and everyone's completed and rated exchanges."""

import random
from collections import Counter
from datetime import timedelta
from itertools import cycle

from django.utils import timezone

from dev.seed.exchange_script import create_offer, start_chat
from dev.seed.users import SeedUsers
from shelfhop.catalog.models import Book
from shelfhop.exchanges.meetings import convert_to_local_time
from shelfhop.exchanges.services import actions
from shelfhop.exchanges.services.ratings import create_rating

SATURDAY = 5
NATIONAL_LIBRARY_PIN = {"lat": -34.9022, "lng": -56.1778}
PAST_EXCHANGE_COUNTS = {"ana": 9, "tom": 6, "mei": 5, "luis": 4, "maya": 4, "ravi": 3, "ida": 2}
RATINGS = [
    (5, "On time, and the book is just as described."),
    (5, "Muy amable. El libro estaba impecable."),
    (5, "We ended up talking about books for half an hour."),
    (5, "Todo perfecto, ¡gracias!"),
    (5, "Quick to reply and easy to find."),
    (5, ""),
    (4, "A little late, but let me know in good time."),
    (4, ""),
    (5, "Brought a bookmark as well. Thank you!"),
]


def seed_chat(users: SeedUsers) -> None:
    other_books = Book.objects.exclude(library_items__owner=users["maya"]).order_by("title")
    books = {book.title: book for book in other_books}
    seed_past_exchanges(users, list(books.values()))
    seed_ended_exchanges(users, books)
    seed_open_exchanges(users, books)
    seed_recent_chats(users, books)


def seed_past_exchanges(users: SeedUsers, books: list[Book]) -> None:
    generator = random.Random("swaps")
    other_names = [name for name in users if name not in PAST_EXCHANGE_COUNTS]
    proposer_names = Counter(PAST_EXCHANGE_COUNTS).elements()
    ratings = cycle(RATINGS)

    for index, names in enumerate(zip(proposer_names, cycle(other_names))):
        proposer, receiver = (users[name] for name in names)
        with start_chat(proposer, receiver, age=timedelta(days=85 - index)) as chat:
            exchange_id = chat.complete_two_way_exchange(*generator.sample(books, 2))
            for user in chat.users:
                stars, comment = next(ratings)
                create_rating(user=user, exchange_id=exchange_id, stars=stars, comment=comment)


def seed_ended_exchanges(users: SeedUsers, books: dict[str, Book]) -> None:
    maya, mateo, camila = users["maya"], users["mateo"], users["camila"]

    with start_chat(maya, mateo, age=timedelta(days=16)) as chat:
        exchange_id = chat.send_proposal(maya, create_offer(mateo, books["Hamlet"]))
        actions.decline_exchange(exchange_id=exchange_id, user=mateo)
        chat.send_text(mateo, "Perdón, decidí quedármelo un tiempo más.")
        chat.mark_read(maya)

    with start_chat(maya, camila, age=timedelta(days=13)) as chat:
        exchange_id = chat.agree_on_two_way_exchange(
            books["The Secret Garden"], books["Anna Karenina"]
        )
        chat.send_text(camila, "I have to travel for work, sorry. Another time?")
        actions.cancel_exchange(exchange_id=exchange_id, user=camila)
        chat.mark_read(maya)


def seed_open_exchanges(users: SeedUsers, books: dict[str, Book]) -> None:
    maya, ida, sofia = users["maya"], users["ida"], users["sofia"]

    with start_chat(sofia, maya, age=timedelta(days=11)) as chat:
        exchange_id = chat.agree_on_two_way_exchange(
            books["Ficciones"], books["Great Expectations"]
        )
        actions.complete_exchange(exchange_id=exchange_id, user=sofia)
        chat.mark_read(maya)

    with start_chat(maya, ida, age=timedelta(days=10)) as chat:
        chat.agree_on_two_way_exchange(books["Heart of Darkness"], books["Solaris"])
        chat.send_text(ida, "I'm free most evenings. Pick a place!")
        chat.mark_read(maya)


def seed_recent_chats(users: SeedUsers, books: dict[str, Book]) -> None:
    maya, ana, tom, mei, luis, ravi = (
        users[name] for name in ("maya", "ana", "tom", "mei", "luis", "ravi")
    )

    with start_chat(ravi, maya, age=timedelta(days=8)) as chat:
        chat.send_text(ravi, "Hello! I saw that you have Moby Dick.")
        chat.send_text(ravi, "Is it the unabridged one?")
        chat.mark_read(maya)

    with start_chat(luis, maya, age=timedelta(days=6)) as chat:
        chat.complete_two_way_exchange(books["Pedro Páramo"], books["Crime and Punishment"])
        chat.send_text(luis, "Thanks again, enjoy it!")
        chat.mark_read(maya)

    with start_chat(mei, maya, age=timedelta(days=3)) as chat:
        chat.send_text(mei, "Does anyone in Wuthering Heights ever get nicer?")
        chat.send_text(maya, "Wait until chapter nine.")
        chat.mark_read(mei)

    with start_chat(tom, maya, age=timedelta(hours=4)) as chat:
        chat.send_proposal(tom, maya.library_items.get(book__title="Mrs. Dalloway"))

    today = convert_to_local_time(timezone.now(), maya.city.time_zone)
    saturday = today + timedelta(days=(SATURDAY - today.weekday()) % 7 or 7)
    with start_chat(ana, maya, age=timedelta(minutes=45)) as chat:
        chat.send_text(ana, "Hi! I've been after Frankenstein for ages.")
        exchange_id = chat.agree_on_two_way_exchange(books["Jane Eyre"], books["Frankenstein"])
        chat.send_text(maya, "Saturday morning, then?")
        actions.set_meeting(
            exchange_id=exchange_id,
            user=ana,
            label="National Library, main steps",
            local_time=saturday.replace(hour=11, minute=0, second=0, microsecond=0),
            pin=NATIONAL_LIBRARY_PIN,
        )
        chat.mark_read(maya)
        chat.send_text(ana, "I'll be the one in the yellow coat.")
