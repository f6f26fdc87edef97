import pytest

from shelfhop.catalog.word_sample import MIN_COMMON_COUNT, WordSample

SAMPLE = WordSample([" the end ", " a start "] * MIN_COMMON_COUNT + [" the hobbit "])


@pytest.mark.parametrize(
    ("text", "expected"),
    [("the", True), ("th en", True), ("hobbit", False), ("the start", False), ("he", False)],
)
def test_tokens_are_common_when_many_texts_have_all_of_them(text, expected):
    assert SAMPLE.is_common(*text.split()) is expected


def test_repeats_within_one_text_count_once():
    assert not WordSample([" echo" * MIN_COMMON_COUNT]).is_common("echo")


@pytest.mark.parametrize(("correction", "expected"), [("start", True), ("star", False)])
def test_correction_counts_only_as_a_whole_word(correction, expected):
    assert SAMPLE.is_common("stort", corrections_by_token={"stort": [correction]}) is expected
