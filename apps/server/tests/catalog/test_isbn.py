import pytest

from shelfhop.catalog.isbn import parse_isbn


@pytest.mark.parametrize(
    ("text", "expected_isbn13"),
    [
        ("3-540-49698-x", "9783540496984"),
        ("979-8-88890-450-3", "9798888904503"),
        ("9781250313195 51999", "9781250313195"),
        ("978125031319551999", "9781250313195"),
        ("3-7471-0274-3", "9783747102749"),
        ("ISBN-13: 978-3-7471-0274-9", "9783747102749"),
        ("isbn 0141441143", "9780141441146"),
        ("978\u20110\u201114\u2011144114\u20116", "9780141441146"),
        ("\uff19\uff17\uff180141441146", "9780141441146"),
    ],
)
def test_valid_isbn_is_converted_to_isbn13(text, expected_isbn13):
    assert parse_isbn(text) == expected_isbn13


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("9791038704023", id="wrong ISBN-13 check digit"),
        pytest.param("0141441144", id="wrong ISBN-10 check digit"),
        pytest.param("6610000352289", id="EAN that is not a book"),
        pytest.param("9790260000438", id="printed music"),
        pytest.param("141441143", id="nine digits"),
        pytest.param("97801414411461", id="fourteen digits"),
        pytest.param("978014144114X", id="X in an ISBN-13"),
        pytest.param("", id="empty"),
    ],
)
def test_invalid_isbn_is_rejected(text):
    assert parse_isbn(text) is None
