"""Maps Open Library's free-text subjects to genres, by counting keyword hits."""

import re
from collections import Counter
from collections.abc import Iterable

from shelfhop.catalog.models import Genre
from shelfhop.core.text import normalize_text

MAX_GENRE_COUNT = 3
# A popular work has stray subjects of every genre, so a genre needs this share of the top count.
MIN_HIT_RATIO = 0.4

# Patterns match whole words of a normalized subject.
FICTION_PATTERNS = {
    Genre.SCIENCE_FICTION: r"science fiction|sci fi|ciencia ficcion|dystopi\w+|space opera",
    Genre.FANTASY: r"(?<!science fiction )fantasy|fantasia|magic|wizards|dragons|imaginary place",
    Genre.MYSTERY: r"myster(?:y|ies)|detectives?|private investigators|policiaca|policier",
    Genre.THRILLER: r"thrillers?|suspense|espionage|spy stories",
    Genre.HORROR: r"horror|ghost stories|vampires|gothic",
    Genre.ROMANCE: r"romance(?! (?:literature|languages?))|love stories|courtship",
    Genre.HISTORICAL_FICTION: r"historical fiction|fiction historical|novela historica",
    Genre.ADVENTURE: r"adventures?|aventuras|sea stories",
    Genre.CLASSICS: r"classics?|clasicos",
}
NONFICTION_PATTERNS = {
    Genre.BIOGRAPHY: r"(?:auto)?biograph(?:y|ies)|biografia|memoirs?",
    Genre.HISTORY: r"history(?! and criticism)|historia|histoire|civilization",
    Genre.SCIENCE: r"(?<!political )(?<!social )science|physics|biology|evolution|mathematics",
    Genre.PHILOSOPHY: r"philosophy|filosofia|philosophie|ethics|stoics",
    Genre.SELF_HELP: r"self help|self actualization|personal growth|autoayuda|habits?",
    Genre.BUSINESS: r"business|economics|management|finance|entrepreneurship",
    Genre.ART: r"art|painting|photography|architecture|music",
    Genre.COOKING: r"cooking|cookery|cookbooks?|recipes|cocina",
    Genre.TRAVEL: r"travel|guidebooks|viajes",
}
SHARED_PATTERNS = {
    Genre.YOUNG_ADULT: r"young adult|teen",
    Genre.CHILDREN: r"juvenile|childrens|picture books|infantil",
    Genre.COMICS: r"comics?|graphic novels?|manga|bandes dessinees",
    Genre.POETRY: r"poetry|poems|poesia|poesie",
    Genre.DRAMA: r"drama|plays|teatro|tragedies",
}
FICTION_PATTERN = re.compile(r"(?<!non )\b(?:fiction|ficcion|novels?|novelas?|romans?|stories)\b")
# The share of subjects that name fiction above which a work is fiction.
MIN_FICTION_RATIO = 0.1


def map_genres(subjects: Iterable[str]) -> tuple[str, ...]:
    # A subject with a colon and no space before it is a machine tag, such as "nyt:hardcover=…".
    texts = {normalize_text(subject) for subject in subjects if not re.match(r"\w+:\S", subject)}
    fiction_count = sum(1 for text in texts if FICTION_PATTERN.search(text))
    is_fiction = fiction_count > len(texts) * MIN_FICTION_RATIO

    # The subjects of a novel name its themes, such as "History" or "Science", not its genre.
    patterns = {**(FICTION_PATTERNS if is_fiction else NONFICTION_PATTERNS), **SHARED_PATTERNS}
    genres = rank_genres(texts, patterns)
    if is_fiction:
        return (*genres, Genre.FICTION.value)[:MAX_GENRE_COUNT]
    return genres or rank_genres(texts, FICTION_PATTERNS)


def rank_genres(texts: set[str], patterns: dict[Genre, str]) -> tuple[str, ...]:
    hit_counts = Counter(
        genre.value
        for genre, pattern in patterns.items()
        for text in texts
        if re.search(rf"\b(?:{pattern})\b", text)
    )
    min_hit_count = max(hit_counts.values(), default=0) * MIN_HIT_RATIO
    top_genres = hit_counts.most_common(MAX_GENRE_COUNT)
    return tuple(genre for genre, hit_count in top_genres if hit_count >= min_hit_count)
