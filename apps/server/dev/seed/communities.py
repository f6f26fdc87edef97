"""Maya is a member of two communities, the admin of a third, and waits to join a fourth."""

import random
from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from dev.seed.threads import seed_threads
from dev.seed.users import MONTEVIDEO_ID, SeedUsers
from shelfhop.accounts.models import User
from shelfhop.catalog.models import Book
from shelfhop.communities.models import BoardPost, Community, Membership
from shelfhop.communities.services.communities import create_community
from shelfhop.communities.services.memberships import join_community, update_member_count


@dataclass(frozen=True)
class SeedCommunity:
    name: str
    type: str
    join_policy: str
    description: str
    admin: str
    member_slice: slice
    requesters: tuple[str, ...] = ()


COMMUNITIES = [
    SeedCommunity(
        "Riverside Readers", "club", "open", "We swap on Sundays by the old bridge.",
        "ana", slice(1, 36),
    ),
    SeedCommunity(
        "Vecinos del Cordón", "neighborhood", "approval",
        "For everyone within walking distance of Tristán Narvaja. Doorstep swaps welcome.",
        "maya", slice(5, 40, 3), requesters=("kenji", "clara", "bruno"),
    ),
    SeedCommunity(
        "Science Fiction Thursdays", "club", "open", "One novel a month, argued over pizza.",
        "ravi", slice(0, 40, 4),
    ),
    SeedCommunity(
        "Facultad de Humanidades", "university", "approval",
        "Students and staff passing on course reading.",
        "sofia", slice(8, 26), requesters=("maya",),
    ),
    SeedCommunity(
        "Pocitos Book Swap", "neighborhood", "open", "Leave one, take one, along the rambla.",
        "tom", slice(3, 40, 2),
    ),
    SeedCommunity(
        "English Books Montevideo", "other", "open", "English titles are rare here. Share yours.",
        "zoe", slice(27, 39),
    ),
    SeedCommunity(
        "Poesía en voz alta", "club", "approval", "Leemos en voz alta el primer viernes del mes.",
        "ines", slice(10, 40, 5),
    ),
]  # fmt: skip

# Author, age in hours, kind, book title and text.
FEATURED_POSTS = [
    ("tom", 2, "seeking", "Anna Karenina", "Anyone have a spare for February? Any edition."),
    ("mei", 26, "have", "Leaves of Grass", "Moving house. Free to whoever asks first."),
    ("ana", 50, "have", None, "A box of crime paperbacks. I'll bring it on Sunday."),
    ("maya", 75, "seeking", "Piranesi", "Everyone keeps recommending this. Happy to swap."),
]
POST_TEXTS = {
    "seeking": [
        "Looking for this one. A worn copy is fine.",
        "Lo busco hace meses. ¿Alguien lo tiene?",
        "Would love to read this before our next meeting.",
        "I lent mine and it never came back. Anyone?",
    ],
    "have": [
        "Finished it last night. Who's next?",
        "Lo tengo repetido. Lo llevo al próximo encuentro.",
        "In good shape, and it needs a new home.",
        "Not for me, but someone here will love it.",
    ],
}
FREQUENT_AUTHORS = {"ana": 8, "tom": 5, "mei": 4, "luis": 3, "ravi": 3, "ida": 2, "maya": 1}
OTHER_AUTHOR_COUNT = 5


def seed_communities(users: SeedUsers) -> None:
    communities = [seed_community(seed, users) for seed in COMMUNITIES]
    featured_community = communities[0]
    join_community(user=users["maya"], community_id=featured_community.id)

    for name, age_hours, kind, title, text in FEATURED_POSTS:
        featured_community.posts.create(
            author=users[name],
            kind=kind,
            text=text,
            book=Book.objects.filter(title=title).first() if title else None,
            created_at=timezone.now() - timedelta(hours=age_hours),
        )
    seed_threads(users)


def seed_community(seed: SeedCommunity, users: SeedUsers) -> Community:
    community = create_community(
        user=users[seed.admin],
        details={
            "name": seed.name,
            "type": seed.type,
            "city_id": MONTEVIDEO_ID,
            "description": seed.description,
            "join_policy": seed.join_policy,
        },
    )
    excluded_names = {seed.admin, *seed.requesters}
    members = [name for name in list(users)[seed.member_slice] if name not in excluded_names]
    for name in [*members, *seed.requesters]:
        state = Membership.State.ACTIVE if name in members else Membership.State.PENDING
        community.memberships.create(user=users[name], state=state)
    update_member_count(community)

    generator = random.Random(seed.name)
    authors = generator.sample(members, OTHER_AUTHOR_COUNT)
    for name, post_count in FREQUENT_AUTHORS.items():
        if name == seed.admin or name in members:
            authors += [name] * post_count
    for name in authors:
        seed_post(community, users[name], generator)
    return community


def seed_post(community: Community, author: User, generator: random.Random) -> None:
    kind = generator.choice(BoardPost.Kind.values)
    items = author.library_items.filter(kind="wanted" if kind == "seeking" else "offered")
    book_ids = list(items.order_by("book__title").values_list("book_id", flat=True))
    community.posts.create(
        author=author,
        kind=kind,
        text=generator.choice(POST_TEXTS[kind]),
        book_id=generator.choice(book_ids),
        created_at=timezone.now() - timedelta(days=generator.uniform(4, 80)),
    )
