"""Discussions of the most read books. The Time Machine has more than one page of history."""

from datetime import timedelta
from itertools import cycle, islice

from django.utils import timezone

from dev.seed.users import MONTEVIDEO_ID, SeedUsers
from shelfhop.catalog.models import Book
from shelfhop.threads.models import ThreadPost

# Author, age in minutes, text and whether it is a spoiler.
POSTS_BY_TITLE = {
    "Wuthering Heights": [
        ("mei", 12, "Is anyone else drawing a family tree to keep the Catherines apart?", False),
        ("ravi", 4, "Yes! And I don't trust a word Nelly says.", False),
        ("ida", 0, "I did not expect Catherine to die halfway through the book.", True),
    ],
    "A Room with a View": [
        ("elena", 300, "Reading the Florence chapters with a map open. Recommended.", False),
        ("tom", 95, "Mr Emerson is the only one who says what he means.", False),
    ],
    "Moby Dick": [
        ("luis", 2000, "Am I allowed to skip the chapter that classifies whales?", False),
        ("hugo", 1900, "No. It's the funniest one.", False),
        ("maya", 600, "The last three chapters are worth all the rope.", False),
    ],
    "The Great Gatsby": [
        ("ana", 1500, "Third time reading it, and I like Nick less each time.", False),
        ("zoe", 240, "Hardly anyone comes to the funeral. That got me.", True),
    ],
}
CHAPTER_COMMENTS = [
    "Just finished chapter {number}. Hard to believe this is from 1895.",
    "Voy por el capítulo {number} y no lo puedo soltar.",
    "Chapter {number} is short, but I had to read it twice.",
    "Did anyone else find chapter {number} unsettling?",
    "Read chapter {number} on the bus and missed my stop.",
]
LONG_THREAD_POST_COUNT = 24


def seed_threads(users: SeedUsers) -> None:
    comments = islice(zip(users, cycle(CHAPTER_COMMENTS)), LONG_THREAD_POST_COUNT)
    long_thread = [
        (name, (LONG_THREAD_POST_COUNT - index) * 170, text.format(number=index // 2 + 1), False)
        for index, (name, text) in enumerate(comments)
    ]
    for title, posts in {**POSTS_BY_TITLE, "The Time Machine": long_thread}.items():
        work_id = Book.objects.filter(title=title)[0].work_id
        ThreadPost.objects.bulk_create(
            ThreadPost(
                work_id=work_id,
                city_id=MONTEVIDEO_ID,
                author=users[name],
                text=text,
                is_spoiler=is_spoiler,
                created_at=timezone.now() - timedelta(minutes=age_minutes),
            )
            for name, age_minutes, text, is_spoiler in posts
        )
