from dataclasses import dataclass
from uuid import UUID

from django.db.models import Case, F, OuterRef, QuerySet, When

from shelfhop.accounts.models import User
from shelfhop.accounts.selectors import USER_IDENTITY_FIELDS
from shelfhop.catalog.models import Book
from shelfhop.catalog.selectors import BOOK_FIELDS, get_book
from shelfhop.core.compiled.queries import compile_query, prepare_query
from shelfhop.core.expressions import build_count_subquery
from shelfhop.threads.live_store import ThreadKey
from shelfhop.threads.models import Presence, PresenceCount, ThreadPost


@dataclass(frozen=True)
class Thread:
    book: Book
    reading_count: int


def get_thread_key(*, user: User, book_id: UUID) -> ThreadKey:
    return ThreadKey(user.city_id, get_book(book_id).work_id)


def get_thread(*, user: User, book_id: UUID) -> Thread:
    book = get_book(book_id)
    return Thread(book=book, reading_count=count_reading_users(user=user, work_id=book.work_id))


def count_reading_users(*, user: User, work_id: UUID) -> int:
    return Presence.objects.visible_to(user).filter(work_id=work_id).count()


@prepare_query
def select_reading_counts(*, user: User) -> QuerySet[PresenceCount]:
    """List the city's books, most read first, with `reading_count` as `user` may see it."""
    excluded_presences = Presence.objects.filter(
        work=OuterRef("work"), city_id=user.city_id, user__any=user.own_and_blocked_ids
    )
    return (
        PresenceCount.objects.annotate(
            reading_count=F("user_count") - build_count_subquery(excluded_presences)
        )
        .filter(city_id=user.city_id, user_count__gt=0, reading_count__gt=0)
        .select_related("book")
        .only("user_count", *(f"book__{name}" for name in BOOK_FIELDS))
        .order_by("-user_count", "id")
    )


@compile_query
def select_presences(*, user: User, work_id: UUID, live_user_ids: list[UUID]) -> QuerySet[Presence]:
    """List live users first, then those who started reading last.

    The users are not joined: that would load all of a popular book's before the sort picks a page.
    """
    return (
        Presence.objects.visible_to(user)
        .filter(work_id=work_id)
        .annotate(live_rank=Case(When(user__any=live_user_ids, then=0), default=1))
        .order_by("live_rank", "-created_at", "-id")
    )


@prepare_query
def select_thread_posts(*, user: User, work_id: UUID) -> QuerySet[ThreadPost]:
    return (
        ThreadPost.objects.visible_to(user)
        .filter(work_id=work_id)
        .select_related("author")
        .only(
            "text",
            "is_hidden",
            "is_spoiler",
            "created_at",
            *(f"author__{name}" for name in USER_IDENTITY_FIELDS),
        )
        .order_by("-created_at", "-id")
    )
