import pytest

from shelfhop.catalog.open_library.genres import map_genres
from shelfhop.catalog.open_library.languages import map_language


@pytest.mark.parametrize(
    ("marc_codes", "expected"),
    [
        (["spa"], "es"),
        (["fre"], "fr"),
        (["ger"], "de"),
        (["chi"], "zh"),
        (["cmn"], "zh"),
        (["heb"], "he"),
        (["nob"], "nb"),
        (["tgl"], "tl"),
        (["esp"], "eo"),
        (["gag"], "gl"),
        (["mul", "dut"], "nl"),
        (["und"], ""),
        (["not a code"], ""),
        ([], ""),
    ],
)
def test_marc_language_maps_to_iso_639_1(marc_codes, expected):
    assert map_language(marc_codes) == expected


@pytest.mark.parametrize(
    ("subjects", "expected"),
    [
        (
            ["Fantasy", "Science fiction", "Dystopias", "Fiction, science fiction, general"],
            ("science_fiction", "fiction"),
        ),
        (["Fiction", "History", "Rome, fiction"], ("fiction",)),
        (["World history", "Civilization", "Non-fiction"], ("history",)),
        (["nyt:hardcover-fiction=2020-01-05", "Cookbooks"], ("cooking",)),
        (["Political science"], ()),
        (["Fantasy"], ("fantasy",)),
        ([], ()),
    ],
)
def test_subjects_map_to_their_most_frequent_genres(subjects, expected):
    assert map_genres(subjects) == expected
