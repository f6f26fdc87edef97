from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Case, F, OuterRef, QuerySet, When
from django.shortcuts import get_object_or_404

from shelfhop.accounts.models import User
from shelfhop.catalog.models import Book
from shelfhop.core.expressions import build_count_subquery
from shelfhop.threads.live_store import ThreadKey
from shelfhop.threads.models import Presence, PresenceCount, ThreadPost


@dataclass(frozen=True)
class Thread:
    book: Book
    reading_count: int


def get_thread_key(*, user: User, book_id: UUID) -> ThreadKey:
    work_id = Book.objects.values_list("work_id", flat=True).get(id=book_id)
    return ThreadKey(user.city_id, work_id)


def get_thread(*, user: User, book_id: UUID) -> Thread:
    book = get_object_or_404(Book, id=book_id)
    return Thread(book=book, reading_count=count_reading_users(user=user, work_id=book.work_id))


def count_reading_users(*, user: User, work_id: UUID) -> int:
    return Presence.objects.visible_to(user).filter(work_id=work_id).count()


def list_reading_counts(*, user: User) -> QuerySet[PresenceCount]:
    """List the city's books, most read first, with `reading_count` as `user` may see it."""
    excluded_presences = Presence.objects.filter(
        work=OuterRef("work"), city_id=user.city_id, user_id__in={user.id, *user.blocked_user_ids}
    )
    return (
        PresenceCount.objects.annotate(
            reading_count=F("user_count") - build_count_subquery(excluded_presences)
        )
        .filter(city_id=user.city_id, user_count__gt=0, reading_count__gt=0)
        .select_related("book")
        .order_by("-user_count", "id")
    )


def list_presences(
    *, user: User, work_id: UUID, live_user_ids: Iterable[UUID]
) -> QuerySet[Presence]:
    """List live users first, then those who started reading last."""
    return (
        Presence.objects.visible_to(user)
        .filter(work_id=work_id)
        .annotate(live_rank=Case(When(user_id__in=list(live_user_ids), then=0), default=1))
        # A join would load every user of a popular book before the sort picks one page.
        .prefetch_related("user")
        .order_by("live_rank", "-created_at", "-id")
    )


def list_thread_posts(*, user: User, work_id: UUID) -> QuerySet[ThreadPost]:
    return (
        ThreadPost.objects.visible_to(user)
        .filter(work_id=work_id)
        .select_related("author")
        .order_by("-created_at", "-id")
    )
