"""The key that groups editions into a Work: the normalized title and first author."""

import re
from uuid import UUID

from shelfhop.catalog.provider import BookData
from shelfhop.core.text import normalize_text

# A book's language is often a form default, so equal titles must get equal keys in any language.
# Only an article that is also a common first word elsewhere ("Die Hard", "I, Robot") depends on it.
SHARED_ARTICLES = frozenset(
    {"the", "a", "an", "el", "la", "los", "las", "un", "una", "le", "les", "l", "une"}
    | {"il", "gli", "der", "das", "ein", "eine", "het", "een", "uma"}
)
ARTICLES_BY_LANGUAGE = {
    "da": {"en", "et", "den", "det"},
    "de": {"die"},
    "it": {"i", "lo", "uno"},
    "nl": {"de"},
    "no": {"en", "ei", "et", "den", "det"},
    "pt": {"o", "os", "as", "um"},
    "sv": {"en", "ett", "den", "det"},
}
NAME_SUFFIXES = frozenset({"jr", "sr", "ii", "iii", "iv", "phd", "md"})

SERIES_PATTERN = re.compile(
    r"\((?P<series>[^()#]*[^()#\s,]),?\s+(?:#|book\s)(?P<number>\d[^()]*)\)$", re.IGNORECASE
)
EDITION_PATTERN = re.compile(
    r"(?:\([^()]*\b(?:classics|cl[aá]sicos|edition|edici[oó]n|paperback|hardcover)\b[^()]*\)"
    r"|:\s*a novel)$",
    re.IGNORECASE,
)
# These symbols distinguish titles ("C", "C++", "C#"), and normalize_text removes punctuation.
SYMBOL_WORDS = {"&": " and ", "+": " plus ", "c#": "c sharp "}
ELIDED_ARTICLE_PATTERN = re.compile("^l['\u2019]")


def build_work_key(book_data: BookData, *, creator_id: UUID | None) -> str:
    title_key = build_title_key(book_data.title, language=book_data.language)
    author_key = build_author_key(book_data.authors[0]) if book_data.authors else ""
    if author_key:
        return f"{title_key}|{author_key}"
    if book_data.isbn13:
        return f"isbn:{book_data.isbn13}"
    # A title alone does not identify a book, so this Work is private to its creator.
    return f"user:{creator_id}:{title_key}"


def build_title_key(title: str, *, language: str) -> str:
    text = remove_series_suffix(EDITION_PATTERN.sub("", title.strip()).strip()).casefold()
    for symbol, word in SYMBOL_WORDS.items():
        text = text.replace(symbol, word)
    words = normalize_text(ELIDED_ARTICLE_PATTERN.sub("l ", text)).split()
    if len(words) > 1 and is_article(words[0], language=language):
        words = words[1:]
    return "".join(words) or title.strip().casefold()


def build_author_key(author: str) -> str:
    name_parts = [normalize_text(part).replace(" ", "") for part in author.split(",")]
    suffixes = [part for part in name_parts[1:] if part in NAME_SUFFIXES]
    given_names = [part for part in name_parts[1:] if part not in NAME_SUFFIXES]
    return "".join([*given_names, name_parts[0], *suffixes])


def remove_series_suffix(title: str) -> str:
    match = SERIES_PATTERN.search(title)
    if match is None:
        return title
    base_title = title[: match.start()]
    # In "Saga (Saga, #2)" only the number distinguishes the volume from the first one.
    if normalize_text(base_title) == normalize_text(match["series"]) and match["number"] != "1":
        return f"{base_title} {match['number']}"
    return base_title


def is_article(word: str, *, language: str) -> bool:
    return word in SHARED_ARTICLES or word in ARTICLES_BY_LANGUAGE.get(language, ())
