from typing import Self, TypedDict

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q

from shelfhop.accounts.models import User
from shelfhop.catalog.models import Book, Work
from shelfhop.core.models import UUIDModel

MAX_NOTE_LENGTH = 500
MAX_PHOTO_COUNT = 3
MAX_COPIED_TEXT_LENGTH = 200

NOT_GONE = ~Q(status="gone")
# The items that search, matching and profiles show as on offer.
LISTED = Q(kind="offered", status="available", is_shared=True)


class ItemPhoto(TypedDict):
    id: str
    key: str


def build_other_owner_filter(user: User) -> Q:
    return ~Q(owner__any=user.own_and_blocked_ids)


class LibraryItemQuerySet(models.QuerySet["LibraryItem"]):
    def visible_to(self, user: User) -> Self:
        """The user's own items, and those that unblocked users share."""
        return self.filter(Q(is_shared=True) | Q(owner=user.id)).exclude(
            owner__any=user.blocked_user_ids
        )

    def shared_with(self, user: User) -> Self:
        """Other users' visible items. Unlike `visible_to`, it can use the partial indexes."""
        return self.filter(build_other_owner_filter(user), is_shared=True)


class LibraryItem(UUIDModel):
    class Kind(models.TextChoices):
        OFFERED = "offered"
        WANTED = "wanted"
        READING = "reading"
        READ = "read"

    class Condition(models.TextChoices):
        NEW = "new"
        LIKE_NEW = "like_new"
        GOOD = "good"
        FAIR = "fair"
        WORN = "worn"

    class Mode(models.TextChoices):
        EXCHANGE = "exchange"
        GIVE = "give"
        EITHER = "either"

    class Status(models.TextChoices):
        AVAILABLE = "available"
        RESERVED = "reserved"
        GONE = "gone"

    owner = models.ForeignKey(User, models.CASCADE, related_name="library_items")
    book = models.ForeignKey(Book, models.PROTECT, related_name="library_items")
    kind = models.CharField(max_length=7, choices=Kind)
    condition = models.CharField(max_length=8, choices=Condition, null=True)
    mode = models.CharField(max_length=8, choices=Mode, null=True)
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    # A list of ItemPhoto. As a column it costs a list of items no join and no second query.
    photos = models.JSONField(default=list)
    status = models.CharField(max_length=9, choices=Status, default=Status.AVAILABLE)
    created_at = models.DateTimeField(auto_now_add=True)
    updated_at = models.DateTimeField(auto_now=True)

    # Copied from the book and the owner, so that search and matching rank without a join.
    work = models.ForeignKey(Work, models.PROTECT, related_name="library_items", db_index=False)
    isbn13 = models.CharField(max_length=13, null=True)
    language = models.CharField(max_length=2, blank=True)
    genres = ArrayField(models.CharField(max_length=20), default=list)
    # Null where the text is too long for an index entry; search then reads the book's.
    search_text = models.CharField(max_length=MAX_COPIED_TEXT_LENGTH, null=True)
    city_id = models.PositiveIntegerField()
    cell_lat = models.SmallIntegerField()
    cell_lng = models.SmallIntegerField()
    is_shared = models.BooleanField(help_text="Whether the owner's settings show it to others.")

    objects = LibraryItemQuerySet.as_manager()

    class Meta:
        indexes = (
            models.Index(
                fields=["cell_lat", "cell_lng", "language", "condition", "mode"],
                include=["id", "owner", "book", "genres", "search_text"],
                condition=LISTED,
                name="item_listed_cell",
            ),
            # The listings that pass these filters are too sparse in the index above.
            models.Index(
                fields=["language", "condition", "mode", "cell_lat", "cell_lng"],
                include=["id", "owner", "book", "genres", "search_text"],
                condition=LISTED,
                name="item_listed_language",
            ),
            # Without included columns, an owner's listings share one entry. The map counts these.
            models.Index(
                fields=["cell_lat", "cell_lng", "owner"], condition=LISTED, name="item_listed_owner"
            ),
            models.Index(
                fields=["book", "cell_lat", "cell_lng"],
                include=["id", "owner", "condition", "mode", "language", "genres"],
                condition=LISTED,
                name="item_listed_book",
            ),
            models.Index(
                fields=["-created_at", "-id"],
                include=["owner"],
                condition=LISTED,
                name="item_listed_newest",
            ),
            models.Index(
                fields=["city_id", "kind", "book"],
                include=["id", "owner", "work", "mode", "cell_lat", "cell_lng"],
                condition=Q(status="available", is_shared=True),
                name="item_match_book",
            ),
            models.Index(
                fields=["owner", "kind", "-created_at", "-id"],
                condition=NOT_GONE,
                name="item_owner_kind",
            ),
        )
        constraints = (
            models.UniqueConstraint(
                fields=["owner", "kind", "work"],
                condition=NOT_GONE & ~Q(kind="offered"),
                name="item_unique_work",
            ),
            models.CheckConstraint(
                condition=~Q(kind="offered") | Q(condition__isnull=False, mode__isnull=False),
                name="item_offer_has_terms",
            ),
            models.CheckConstraint(
                condition=Q(kind="offered") | ~Q(status="reserved"), name="item_reserved_is_offer"
            ),
            models.CheckConstraint(
                condition=Q(**{f"photos__{MAX_PHOTO_COUNT}__isnull": True}),
                name="item_photo_count",
            ),
        )

    @property
    def photo_keys(self) -> list[str]:
        return [photo["key"] for photo in self.photos]

    def copy_derived_fields(self) -> None:
        self.work_id = self.book.work_id
        self.isbn13 = self.book.isbn13
        self.language = self.book.language
        self.genres = self.book.genres
        search_text = self.book.search_text
        self.search_text = search_text if len(search_text) <= MAX_COPIED_TEXT_LENGTH else None
        self.city_id = self.owner.city_id
        self.cell_lat, self.cell_lng = self.owner.cell
        self.is_shared = self.kind in get_shared_kinds(self.owner)


def get_shared_kinds(owner: User) -> list[str]:
    """Return the kinds of `owner`'s items that other users may see."""
    is_shared_by_kind = {
        LibraryItem.Kind.OFFERED: not owner.are_listings_paused,
        LibraryItem.Kind.WANTED: True,
        LibraryItem.Kind.READING: not owner.is_reading_hidden,
    }
    return [kind for kind, is_shared in is_shared_by_kind.items() if is_shared and owner.is_active]
