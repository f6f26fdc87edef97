from datetime import UTC, datetime

import pytest

from tests.exchanges.driver import PIN, ExchangeDriver
from tests.library.factories import OfferedItemFactory


@pytest.fixture
def madrid_driver(time_machine):
    """Two days before the clocks go forward."""
    time_machine.move_to(datetime(2027, 3, 26, 12, tzinfo=UTC))
    return ExchangeDriver("accepted", return_item=OfferedItemFactory(owner__in_madrid=True))


def test_time_after_a_clock_change_is_stored_in_utc_and_shown_locally(madrid_driver):
    madrid_driver.put_meeting(local_time="2027-03-28T18:00")

    meeting = madrid_driver.get_details("receiver")["meeting"]

    assert meeting["starts_at"] == "2027-03-28T16:00:00Z"
    assert meeting["local_time"] == "2027-03-28T18:00"


@pytest.mark.parametrize(
    "local_time",
    [
        "2027-03-26T12:59",
        "2027-03-28T02:30",
        "2028-03-26T12:00",
        "2027-02-30T12:00",
        "2027-03-28T18:00Z",
        "0001-01-01T00:00",
        "9999-12-31T23:59",
    ],
    ids=["past", "skipped", "too far", "no such day", "with zone", "first year", "last year"],
)
def test_invalid_time_is_a_field_error(madrid_driver, local_time):
    response = madrid_driver.put_meeting(local_time=local_time)

    assert list(response.json()["fields"]) == ["local_time"]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"label": " "}, "label"),
        ({"label": "a" * 81}, "label"),
        ({"pin": None}, "pin"),
        ({"pin": {"lat": 91, "lng": 0}}, "pin.lat"),
        ({"pin": {"lat": "nan", "lng": 0}}, "pin.lat"),
    ],
)
def test_invalid_place_is_a_field_error(fields, expected_field):
    response = ExchangeDriver("accepted").put_meeting(**fields)

    assert list(response.json()["fields"]) == [expected_field]


def test_peer_sees_the_exact_pin():
    assert ExchangeDriver("meeting_set").get_details("receiver")["meeting"]["pin"] == PIN
