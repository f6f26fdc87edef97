from itertools import product

import pytest

from tests.exchanges.driver import STEPS_BY_STATE, ExchangeDriver, build_meeting
from tests.library.factories import WantedItemFactory

ROLES = ("proposer", "receiver")
ACTIONS = ("accept", "decline", "cancel", "meeting", "complete")

# In meeting_set and completed_one, the proposer made the last change.
TRANSITIONS = {
    ("proposed", "receiver", "accept"): "accepted",
    ("proposed", "receiver", "decline"): "declined",
    ("proposed", "proposer", "cancel"): "cancelled",
    **{("accepted", role, "meeting"): "meeting_set" for role in ROLES},
    **{("accepted", role, "complete"): "completed_one" for role in ROLES},
    **{("accepted", role, "cancel"): "cancelled" for role in ROLES},
    ("meeting_set", "receiver", "meeting"): "meeting_set",
    **{("meeting_set", role, "complete"): "completed_one" for role in ROLES},
    **{("meeting_set", role, "cancel"): "cancelled" for role in ROLES},
    ("completed_one", "receiver", "complete"): "completed",
    **{("completed_one", role, "cancel"): "cancelled" for role in ROLES},
}
REPEATS = [
    *product(["accepted", "meeting_set", "completed_one", "completed"], ["receiver"], ["accept"]),
    ("declined", "receiver", "decline"),
    *product(["cancelled"], ROLES, ["cancel"]),
    ("meeting_set", "proposer", "meeting"),
    ("completed_one", "proposer", "complete"),
    *product(["completed"], ROLES, ["complete"]),
]
REFUSALS = [
    case
    for case in product(STEPS_BY_STATE, ROLES, ACTIONS)
    if case not in TRANSITIONS and case not in REPEATS
]


@pytest.mark.parametrize(("state", "role", "action"), TRANSITIONS)
def test_allowed_action_changes_state_and_writes_a_card(state, role, action):
    driver = ExchangeDriver(state)
    card_count = len(driver.get_cards())
    expected_state = TRANSITIONS[state, role, action]

    response = driver.send_action(role, action)

    assert response.json()["state"] == expected_state
    [card] = driver.get_cards()[card_count:]
    assert (card.sender, card.payload["state"]) == (getattr(driver, role), expected_state)


@pytest.mark.parametrize(("state", "role", "action"), REPEATS)
def test_repeated_action_changes_nothing(state, role, action):
    driver = ExchangeDriver(state)
    details, cards = driver.get_details(role), driver.get_cards()

    response = driver.send_action(role, action)

    assert (response.json(), driver.get_cards()) == (details, cards)


@pytest.mark.parametrize(("state", "role", "action"), REFUSALS)
def test_other_action_is_refused(state, role, action):
    driver = ExchangeDriver(state)

    response = driver.send_action(role, action)

    assert (response.status_code, response.json()["code"]) == (409, "invalid_transition")
    assert driver.get_exchange().state == state


@pytest.mark.parametrize(
    ("state", "expected_status"),
    [
        ("proposed", "available"),
        ("declined", "available"),
        ("accepted", "reserved"),
        ("completed_one", "reserved"),
        ("completed", "gone"),
    ],
)
def test_item_status_follows_the_state(state, expected_status):
    assert ExchangeDriver(state).get_item_statuses() == [expected_status] * 2


def test_cancelling_releases_the_items():
    driver = ExchangeDriver("meeting_set")

    driver.send_action("receiver", "cancel")

    assert driver.get_item_statuses() == ["available", "available"]
    assert driver.get_outcome() == ("cancelled", "withdrawn")


def test_completion_counts_once_for_both_users():
    driver = ExchangeDriver("completed")

    driver.send_action("receiver", "complete")

    assert [driver.clients[role].get("/me").json()["exchanges_done"] for role in ROLES] == [1, 1]


def test_completion_removes_only_the_received_book_from_the_wanted_list():
    driver = ExchangeDriver("completed_one")
    WantedItemFactory(owner=driver.receiver, book=driver.give_item.book)
    other_wanted_item = WantedItemFactory(owner=driver.receiver)

    driver.send_action("receiver", "complete")

    assert list(driver.receiver.library_items.exclude(status="gone")) == [other_wanted_item]


def test_transition_is_published_to_both_users(published_events):
    driver = ExchangeDriver("accepted")

    for user in (driver.proposer, driver.receiver):
        updates = published_events.get_payloads(user, "exchange:update")
        assert [update["state"] for update in updates] == ["proposed", "accepted"]


def test_transition_notifies_only_the_peer(published_events):
    driver = ExchangeDriver()

    [notification] = published_events.get_payloads(driver.receiver, "notification:new")
    assert notification["body"].startswith("Proposes a swap")
    assert published_events.get_payloads(driver.proposer, "notification:new") == []


def test_unrelated_user_gets_not_found(api_client):
    driver = ExchangeDriver("accepted")
    path = f"/exchanges/{driver.id}"

    responses = [
        api_client.get(path),
        api_client.get("/exchanges", {"conversation_id": driver.conversation.id}),
        api_client.put(f"{path}/meeting", build_meeting()),
        api_client.post("/ratings", {"exchange_id": driver.id, "stars": 1}),
        *(api_client.post(f"{path}/{action}") for action in ACTIONS if action != "meeting"),
    ]

    assert {response.status_code for response in responses} == {404}
