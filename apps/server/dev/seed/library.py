"""A few hundred items. The named users' items give Maya a match of each kind."""

import random
from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from dev.catalog import load_catalog_records
from dev.seed.users import SeedUsers
from shelfhop.catalog.books import store_provider_books
from shelfhop.catalog.models import Book
from shelfhop.library.models import LibraryItem
from shelfhop.library.services import build_item, create_items

Kind = LibraryItem.Kind
MAX_ITEM_AGE = timedelta(days=200)


@dataclass(frozen=True)
class SeedItem:
    kind: str
    title: str
    condition: str = "good"
    mode: str = "either"
    note: str = ""


def build_seed_items(kind: str, titles: str) -> list[SeedItem]:
    return [SeedItem(kind, title) for title in titles.split("; ")]


NAMED_ITEMS = {
    "maya": [
        SeedItem(Kind.OFFERED, "Middlemarch", note="The Penguin edition. Read once, on holiday."),
        SeedItem(Kind.OFFERED, "Moby Dick", "like_new"),
        SeedItem(Kind.OFFERED, "Don Quijote", "fair", note="Some pencil notes in the first part."),
        SeedItem(Kind.OFFERED, "Mrs. Dalloway", mode="give"),
        SeedItem(Kind.OFFERED, "Dracula", "worn"),
        SeedItem(Kind.OFFERED, "Walden", "new", "exchange"),
        *build_seed_items(Kind.OFFERED, "Americanah; Sapiens; La tregua; Fahrenheit 451"),
        *build_seed_items(Kind.WANTED, "The Great Gatsby; Little Women; Dubliners; Piranesi"),
        *build_seed_items(Kind.WANTED, "Rayuela; The Left Hand of Darkness; Pachinko; El Aleph"),
        *build_seed_items(Kind.READING, "Wuthering Heights; The Time Machine"),
        *build_seed_items(Kind.READ, "Things Fall Apart; Beloved; Cien años de soledad; 1984"),
    ],
    "ana": [
        SeedItem(Kind.OFFERED, "The Great Gatsby", "like_new", note="No marks. I'm near the park."),
        SeedItem(Kind.OFFERED, "Persuasion", "like_new"),
        SeedItem(Kind.WANTED, "Middlemarch"),
    ],
    "tom": [
        SeedItem(Kind.OFFERED, "Little Women", mode="give", note="Moving house, so it's yours."),
        SeedItem(Kind.OFFERED, "Emma"),
    ],
    "mei": [
        SeedItem(Kind.OFFERED, "Dubliners", "fair", "exchange"),
        SeedItem(Kind.OFFERED, "Mansfield Park", "fair"),
    ],
    "luis": [
        SeedItem(Kind.OFFERED, "Orgullo y prejuicio", mode="give"),
        SeedItem(Kind.WANTED, "Moby Dick"),
    ],
    "ravi": [
        *build_seed_items(Kind.OFFERED, "Piranesi; The Left Hand of Darkness"),
        *build_seed_items(Kind.WANTED, "Moby Dick; Sapiens"),
    ],
    "ida": [
        SeedItem(Kind.OFFERED, "Sense and Sensibility", "like_new"),
        SeedItem(Kind.WANTED, "Moby Dick"),
    ],
    "sofia": [SeedItem(Kind.OFFERED, "Rayuela", "worn", note="Muy leído, pero completo.")],
}
READING_WEIGHTS = {
    "Wuthering Heights": 12,
    "The Time Machine": 8,
    "A Room with a View": 5,
    "Moby Dick": 4,
    "Nuestra parte de noche": 4,
    "The Great Gatsby": 3,
    "Cien años de soledad": 3,
}


def seed_library(users: SeedUsers) -> None:
    stored_books = store_provider_books(list(load_catalog_records().values()))
    books: dict[str, Book] = {book.title: book for book in stored_books}
    # Maya's titles are left out, so that her matches are exactly the named ones.
    excluded_titles = {seed_item.title for seed_item in NAMED_ITEMS["maya"]}
    titles = [title for title in books if title not in excluded_titles]

    for name, user in users.items():
        seed_items = NAMED_ITEMS.get(name, [])
        if name != "maya":
            seed_items = [*seed_items, *generate_seed_items(name, titles)]
        items = [
            build_item(
                owner=user,
                book=books[seed_item.title],
                kind=seed_item.kind,
                condition=seed_item.condition,
                mode=seed_item.mode,
                note=seed_item.note,
            )
            # Lists show the newest item first.
            for seed_item in reversed(seed_items)
        ]
        create_items(owner=user, items=items)
        backdate_items(name, items)


def backdate_items(name: str, items: list[LibraryItem]) -> None:
    """Spread `items` over past months in their order, so that lists by age mix owners."""
    generator = random.Random(name)
    ages_in_days = sorted((generator.uniform(1, MAX_ITEM_AGE.days) for _ in items), reverse=True)
    for item, age_in_days in zip(items, ages_in_days, strict=True):
        item.created_at = timezone.now() - timedelta(days=age_in_days)
    LibraryItem.objects.bulk_update(items, ["created_at"])


def generate_seed_items(name: str, titles: list[str]) -> list[SeedItem]:
    generator = random.Random(name)
    named_titles = {seed_item.title for seed_item in NAMED_ITEMS.get(name, [])}
    unused_titles = [title for title in titles if title not in named_titles]
    generator.shuffle(unused_titles)
    [reading_title] = generator.choices(list(READING_WEIGHTS), list(READING_WEIGHTS.values()))

    offered_items = [
        SeedItem(
            Kind.OFFERED,
            unused_titles.pop(),
            generator.choice(["new", "like_new", "good", "good", "good", "fair", "worn"]),
            generator.choice(["exchange", "give", "either", "either"]),
        )
        for _ in range(generator.randint(3, 8))
    ]
    wanted_items = [SeedItem(Kind.WANTED, unused_titles.pop()) for _ in range(3)]
    read_item = SeedItem(Kind.READ, unused_titles.pop())
    return [*offered_items, *wanted_items, SeedItem(Kind.READING, reading_title), read_item]
