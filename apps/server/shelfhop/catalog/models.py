from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVectorField
from django.db import models
from django.db.models import Case, Func, Value, When
from django.db.models.functions import Length, Trim
from django.db.models.lookups import GreaterThan

from shelfhop.core.models import UUIDModel
from shelfhop.core.text import MAX_SEARCH_WORD_LENGTH

MAX_TITLE_LENGTH = 300
MAX_AUTHOR_LENGTH = 200
MAX_AUTHOR_COUNT = 10
MAX_WORD_LENGTH = 40
# Every lookup scans the entries that are not merged into a GIN index yet; the default is 4 MB.
GIN_PENDING_LIST_KB = 64

# `Book.search_text`, with each word cut to fit a tsvector.
CUT_SEARCH_TEXT = Case(
    When(
        GreaterThan(Length("search_text"), MAX_SEARCH_WORD_LENGTH),
        then=Func(
            "search_text",
            Value(f"([^ ]{{{MAX_SEARCH_WORD_LENGTH}}})[^ ]+"),
            Value(r"\1"),
            Value("g"),
            function="REGEXP_REPLACE",
            output_field=models.TextField(),
        ),
    ),
    default="search_text",
)
# The words of `Book.search_text`, which are normalized already and so bypass PostgreSQL's parser.
BOOK_WORDS = Func(
    Func(Trim(CUT_SEARCH_TEXT), Value(" "), function="STRING_TO_ARRAY"),
    function="ARRAY_TO_TSVECTOR",
    output_field=SearchVectorField(),
)


class Genre(models.TextChoices):
    FICTION = "fiction"
    CLASSICS = "classics"
    FANTASY = "fantasy"
    SCIENCE_FICTION = "science_fiction"
    MYSTERY = "mystery"
    THRILLER = "thriller"
    HORROR = "horror"
    ROMANCE = "romance"
    HISTORICAL_FICTION = "historical_fiction"
    ADVENTURE = "adventure"
    YOUNG_ADULT = "young_adult"
    CHILDREN = "children"
    COMICS = "comics"
    POETRY = "poetry"
    DRAMA = "drama"
    BIOGRAPHY = "biography"
    HISTORY = "history"
    SCIENCE = "science"
    PHILOSOPHY = "philosophy"
    SELF_HELP = "self_help"
    BUSINESS = "business"
    ART = "art"
    COOKING = "cooking"
    TRAVEL = "travel"
    NONFICTION = "nonfiction"


class Work(UUIDModel):
    """The editions that share a normalized title and first author."""

    key = models.TextField()


class Book(UUIDModel):
    """One edition. Users never change it; their own details make a Book of source `user`."""

    class Source(models.TextChoices):
        PROVIDER = "provider"
        USER = "user"

    work = models.ForeignKey(Work, models.PROTECT, related_name="books")
    source = models.CharField(max_length=8, choices=Source)
    isbn13 = models.CharField(max_length=13, null=True)
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    authors = ArrayField(models.CharField(max_length=MAX_AUTHOR_LENGTH), default=list)
    language = models.CharField(max_length=2, blank=True)
    genres = ArrayField(models.CharField(max_length=20, choices=Genre), default=list)
    cover_id = models.CharField(max_length=40, blank=True)
    cover_key = models.CharField(max_length=64, blank=True)
    normalized_title = models.TextField()
    search_text = models.TextField()
    enrichment_due_at = models.DateTimeField(null=True, help_text="Null when nothing is missing.")

    class Meta:
        indexes = (
            GinIndex(
                BOOK_WORDS, name="book_word_vector", gin_pending_list_limit=GIN_PENDING_LIST_KB
            ),
            models.Index(fields=["normalized_title"], name="book_normalized_title"),
            models.Index(fields=["isbn13"], name="book_isbn13"),
            models.Index(
                fields=["enrichment_due_at"],
                condition=models.Q(enrichment_due_at__isnull=False),
                name="book_enrichment_due",
            ),
        )


class SearchWord(models.Model):
    """Every word of every `Book.search_text`; search looks up typo corrections here."""

    text = models.CharField(max_length=MAX_WORD_LENGTH, primary_key=True)
    edit_keys = ArrayField(models.TextField(), default=list)

    class Meta:
        indexes = (
            GinIndex(
                fields=["edit_keys"],
                name="search_word_edit_keys",
                gin_pending_list_limit=GIN_PENDING_LIST_KB,
            ),
        )
