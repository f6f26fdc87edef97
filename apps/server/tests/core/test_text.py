import pytest

from shelfhop.core.text import build_search_text, normalize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("  GARCÍA   Márquez ", "garcia marquez"),
        ("Stanisław Lem", "stanislaw lem"),
        ("Heaven’s River", "heavens river"),
        ("100%_\\", "100"),
        ("ВОЙНА и мир", "воина и мир"),
        ("小説家", "小 説 家"),
        ("バス パス", "バ ス パ ス"),
        ("गोदान", "गोदान"),
    ],
)
def test_normalize_text(text, expected):
    assert normalize_text(text) == expected


def test_search_text_holds_both_forms_of_a_word_with_an_apostrophe():
    assert build_search_text("L'Écume", "Boris Vian") == " lecume boris vian l ecume "
