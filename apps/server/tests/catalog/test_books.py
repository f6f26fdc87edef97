from dev.catalog import load_catalog_records
from shelfhop.catalog.isbn import parse_isbn
from shelfhop.catalog.models import MAX_TITLE_LENGTH, SearchWord
from shelfhop.catalog.provider import BookData
from shelfhop.catalog.services import create_user_books

HOBBIT = BookData(title="The Hobbit", authors=("J.R.R. Tolkien",))


def test_variant_spellings_share_a_work(user):
    variant = BookData(title="Hobbit", authors=("Tolkien, J. R. R.",))

    first_book, second_book = create_user_books(book_data_list=[HOBBIT, variant], creator=user)

    assert first_book.id != second_book.id
    assert first_book.work_id == second_book.work_id


def test_equal_details_share_a_book(user, other_user):
    books = create_user_books(book_data_list=[HOBBIT, HOBBIT], creator=user)
    books += create_user_books(book_data_list=[HOBBIT], creator=other_user)

    assert len({book.id for book in books}) == 1


def test_words_are_stored_for_search(user):
    create_user_books(book_data_list=[HOBBIT], creator=user)

    assert {"hobbit", "tolkien"} <= set(SearchWord.objects.values_list("text", flat=True))


def test_oversized_text_is_truncated(user):
    book_data = BookData(title="\x00" + "\ufdfa" * 1000, authors=("a" * 1000,) * 50)

    [book] = create_user_books(book_data_list=[book_data], creator=user)

    assert book.title == "\ufdfa" * MAX_TITLE_LENGTH


def test_query_count_is_independent_of_the_book_count(user, django_assert_max_num_queries):
    book_data_list = [BookData(title=f"Title {index}", authors=("A",)) for index in range(300)]

    with django_assert_max_num_queries(7):
        create_user_books(book_data_list=book_data_list, creator=user)


def test_fixed_catalog_has_only_valid_isbns():
    assert [isbn13 for isbn13 in load_catalog_records() if parse_isbn(isbn13) != isbn13] == []
