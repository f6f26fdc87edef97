import pytest

from shelfhop.catalog.word_sample import MIN_COMMON_COUNT
from shelfhop.search.text import MAX_BOOK_COUNT
from tests.catalog.factories import BookFactory
from tests.search.factories import create_copies, create_listing
from tests.search.requests import get_all_results, get_search_page, get_titles


@pytest.fixture(autouse=True, params=[MAX_BOOK_COUNT, 0], ids=["rare words", "common words"])
def max_book_count(request, monkeypatch):
    """Both ways of matching text must give the same results."""
    monkeypatch.setattr("shelfhop.search.text.MAX_BOOK_COUNT", request.param)


@pytest.fixture(autouse=True)
def unrelated_listing():
    return create_listing("Unrelated", "Nobody Else")


@pytest.mark.parametrize(
    ("text", "title", "author"),
    [
        ("garcia marq", "Cien años de soledad", "Gabriel García Márquez"),
        ("CIEN ANOS", "Cien años de soledad", "Gabriel García Márquez"),
        ("stanislaw lem", "Solaris", "Stanisław Lem"),
        ("lem sol", "Solaris", "Stanisław Lem"),
        ("小説", "傭兵と小説家", "南海遊"),
        ("ВОЙН", "Война и мир", "Лев Толстой"),
        ("채식", "채식주의자", "한강"),
        ("We", "We", "Yevgeny Zamyatin"),
        ("Heavens River", "Heaven\u2019s River", "Dennis E. Taylor"),
        ("Heaven's", "Heaven\u2019s River", "Dennis E. Taylor"),
        ("1984", "1984", "George Orwell"),
    ],
)
def test_text_finds_the_book(api_client, text, title, author):
    create_listing(title, author)

    assert get_titles(api_client, text=text) == [title]


@pytest.mark.parametrize("text", ["march", "middlemarch tolstoy"])
def test_every_token_must_start_a_word(api_client, text):
    create_listing("Middlemarch", "George Eliot")

    assert get_titles(api_client, text=text) == []


@pytest.mark.parametrize("text", ["978-3-7471-0274-9", "3-7471-0274-3", "9783747102749"])
def test_isbn_finds_its_listings(api_client, text):
    create_listing("Linux", book__isbn13="9783747102749")

    assert get_titles(api_client, text=text) == ["Linux"]


@pytest.mark.parametrize("text", ["%", "_", "\\", "'; --", "un%ed", "📚", "zq " * 100])
def test_special_characters_are_plain_text(api_client, text):
    assert get_titles(api_client, text=text) == []


@pytest.mark.parametrize("text", ["a\x00b", "a" * 5000], ids=["nul", "long"])
def test_unacceptable_text_is_a_field_error(api_client, text):
    response = api_client.get("/search", {"text": text})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["text"])


def test_tokens_beyond_the_indexed_ones_must_match(api_client):
    create_listing("Harry Potter and the Goblet of Fire")

    assert get_titles(api_client, text="harry potter goblet of ice") == []


@pytest.mark.parametrize("text", ["the", "the hob", "teh hobbit"])
def test_word_that_is_common_in_the_sample_is_matched(api_client, text):
    BookFactory.create_batch(MIN_COMMON_COUNT, title="The End")
    create_listing("The Hobbit")

    assert get_titles(api_client, text=text) == ["The Hobbit"]


def test_text_too_long_for_the_item_is_read_from_the_book(api_client):
    title = f"{'Very long ' * 25}Middlemarch"
    create_listing(title)

    assert get_titles(api_client, text="middlem") == [title]


def test_word_longer_than_an_index_entry_is_found(api_client):
    # Normalization turns each of these characters into three letters.
    title = "\ufb03" * 300
    create_listing(title)

    assert get_titles(api_client, text=title) == [title]


def test_edited_listing_is_found_by_its_new_title(api_client, other_client, other_user):
    item = create_listing("Emma", owner=other_user)
    body = {"kind": "offered", "condition": "good", "book": {"title": "Persuasion"}}

    other_client.put(f"/library-items/{item.id}", body)

    assert get_titles(api_client, text="persu") == ["Persuasion"]


def test_corrected_search_continues_after_the_catalog_gains_the_word(api_client):
    create_copies(create_listing("June"), 25)
    cursor = get_search_page(api_client, text="dune")["next_cursor"]
    BookFactory(title="Dune")

    assert get_titles(api_client, text="dune", cursor=cursor) == ["June"] * 6


def test_blank_text_browses(api_client):
    assert get_titles(api_client, text="  ") == ["Unrelated"]


def test_exact_short_title_precedes_nearer_prefix_matches(api_client, user):
    create_copies(create_listing("Italian Hours"), 24)
    create_copies(create_listing("It", owner__cell_lat=user.cell_lat + 5), 21)

    titles = [result["book"]["title"] for result in get_all_results(api_client, text="it")]

    assert titles == ["It"] * 22 + ["Italian Hours"] * 25


@pytest.mark.parametrize(
    ("text", "title"),
    [
        ("midlemarch", "Middlemarch"),
        ("middlemarrch", "Middlemarch"),
        ("middlemerch", "Middlemarch"),
        ("middelmarch", "Middlemarch"),
        ("niddlemarch", "Middlemarch"),
        ("midlemarch aus", "Middlemarch"),
        ("teh hobbit", "The Hobbit"),
        ("каренена", "Анна Каренина"),
    ],
)
def test_one_typo_is_tolerated(api_client, text, title):
    create_listing(title)

    page = get_search_page(api_client, text=text)

    assert [result["book"]["title"] for result in page["results"]] == [title]
    assert page["is_corrected"]


def test_two_typos_in_one_word_find_nothing(api_client):
    create_listing("Middlemarch")

    assert get_titles(api_client, text="midlemerch") == []


def test_literal_match_suppresses_corrections(api_client):
    create_listing("Dune")
    create_listing("June")

    assert get_titles(api_client, text="dune") == ["Dune"]


def test_catalog_title_without_listings_is_not_corrected(api_client):
    BookFactory(title="Dune")
    create_listing("June")

    assert get_titles(api_client, text="dune") == []


def test_corrected_results_continue_on_later_pages(api_client):
    create_copies(create_listing("Middlemarch"), 29)

    assert len({result["id"] for result in get_all_results(api_client, text="midlemarch")}) == 30


def test_word_that_shares_an_edit_key_but_is_two_edits_away_is_no_correction(api_client):
    create_listing("Stale")

    assert get_titles(api_client, text="tales") == []


def test_short_prefix_pages_are_nearest_first_across_expanding_areas(api_client, user):
    for north in (0, 1, 3, 20):
        create_copies(create_listing("Emma", owner__cell_lat=user.cell_lat + north), 11)

    results = get_all_results(api_client, text="emm", radius_km=50)

    distances = [result["owner"]["distance_km"] for result in results]
    assert distances == [1] * 24 + [3] * 12 + [22] * 12
