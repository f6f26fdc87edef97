from collections.abc import Iterable

from shelfhop.catalog.models import MAX_WORD_LENGTH, Book, SearchWord


def build_edit_keys(word: str) -> list[str]:
    """Return `word` and each deletion of one letter. Words one edit apart share such a key."""
    return sorted({word[:index] + word[index + 1 :] for index in range(len(word) + 1)})


def build_search_words(books: Iterable[Book]) -> list[SearchWord]:
    """Return unsaved rows, in key order, for the words that are not stored yet."""
    words = {word for book in books for word in book.search_text.split()}
    words.difference_update(
        SearchWord.objects.filter(text__any=list(words)).values_list("text", flat=True)
    )
    return [
        SearchWord(text=word, edit_keys=build_edit_keys(word))
        for word in sorted(words)
        if len(word) <= MAX_WORD_LENGTH
    ]
