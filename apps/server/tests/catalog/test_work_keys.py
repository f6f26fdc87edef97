from uuid import uuid4

import pytest

from shelfhop.catalog.provider import BookData
from shelfhop.catalog.work_keys import build_author_key, build_title_key, build_work_key


@pytest.mark.parametrize(
    ("first_author", "second_author"),
    [
        ("J.R.R. Tolkien", "J. R. R. Tolkien"),
        ("J.R.R. Tolkien", "Tolkien, J.R.R."),
        ("J.R.R. Tolkien", "JRR TOLKIEN"),
        ("Gabriel García Márquez", "Garcia Marquez, Gabriel"),
        ("Martin Luther King, Jr.", "King, Martin Luther, Jr."),
        ("村上 春樹", "村上春樹"),
    ],
)
def test_spellings_of_one_author_have_equal_keys(first_author, second_author):
    assert build_author_key(first_author) == build_author_key(second_author)


def test_authors_with_one_surname_have_different_keys():
    assert build_author_key("Emily Brontë") != build_author_key("Charlotte Brontë")


@pytest.mark.parametrize(
    ("first_title", "second_title", "language"),
    [
        ("Golden Son", "Golden Son (Red Rising, #2)", "en"),
        ("Golden Son", "Golden Son (Red Rising Book 2)", "en"),
        ("Dune", "Dune (Dune, #1)", "en"),
        ("The Hobbit", "Hobbit", "en"),
        ("Die Verwandlung", "Verwandlung", "de"),
        ("L'Étranger", "Etranger", "fr"),
        ("Emma", "Emma (Penguin Classics)", "en"),
        ("Pachinko", "Pachinko: A Novel", "en"),
        ("Pride & Prejudice", "Pride and Prejudice", "en"),
        ("Heaven\u2019s River", "Heavens River", "en"),
    ],
)
def test_variants_of_one_title_have_equal_keys(first_title, second_title, language):
    assert build_title_key(first_title, language=language) == build_title_key(
        second_title, language=language
    )


@pytest.mark.parametrize(
    ("first_title", "second_title", "language"),
    [
        ("Dune", "Dune: Messiah", "en"),
        ("Saga (Book 1)", "Saga (Book 2)", "en"),
        ("Saga (Saga, #1)", "Saga (Saga, #2)", "en"),
        ("Die Trying", "Trying", "en"),
        ("ノルウェイの森", "海辺のカフカ", "ja"),
        ("バス", "パス", "ja"),
        ("Programming in C", "Programming in C++", "en"),
        ("Programming in C", "Programming in C#", "en"),
        ("?", "!", "en"),
    ],
)
def test_different_titles_have_different_keys(first_title, second_title, language):
    assert build_title_key(first_title, language=language) != build_title_key(
        second_title, language=language
    )


def test_title_key_is_independent_of_a_wrong_language_default():
    assert build_title_key("The Hobbit", language="es") == build_title_key(
        "The Hobbit", language="en"
    )


def test_books_without_author_or_isbn_are_not_grouped_across_users():
    book_data = BookData(title="Poems")

    assert build_work_key(book_data, creator_id=uuid4()) != build_work_key(
        book_data, creator_id=uuid4()
    )


def test_books_without_author_are_grouped_by_isbn():
    first_data = BookData(title="Jane Eyre", isbn13="9780141441146")
    second_data = BookData(title="Jane", isbn13="9780141441146")

    assert build_work_key(first_data, creator_id=uuid4()) == build_work_key(
        second_data, creator_id=uuid4()
    )
