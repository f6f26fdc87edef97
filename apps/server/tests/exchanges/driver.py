"""Drives exchanges through their real URLs."""

from datetime import timedelta

from django.utils import timezone

from shelfhop.exchanges.models import Exchange
from tests.accounts.factories import UserFactory
from tests.chat.factories import ConversationFactory
from tests.library.factories import OfferedItemFactory
from tests.support.clients import create_client

PIN = {"lat": -34.90219, "lng": -56.17783}

# The (role, action) steps that lead from a proposal to each state.
STEPS_BY_STATE = {
    "proposed": [],
    "declined": [("receiver", "decline")],
    "cancelled": [("proposer", "cancel")],
    "accepted": [("receiver", "accept")],
    "meeting_set": [("receiver", "accept"), ("proposer", "meeting")],
    "completed_one": [("receiver", "accept"), ("proposer", "complete")],
    "completed": [("receiver", "accept"), ("proposer", "complete"), ("receiver", "complete")],
}


def post_proposal(client, conversation, give_item, return_item=None):
    body = {
        "conversation_id": conversation.id,
        "give_item_id": give_item.id,
        "return_item_id": return_item and return_item.id,
    }
    return client.post("/exchanges", body)


def build_meeting(*, days_ahead=3, **fields):
    local_time = f"{timezone.now() + timedelta(days=days_ahead):%Y-%m-%d}T11:00"
    return {"label": "National Library", "local_time": local_time, "pin": PIN, **fields}


class ExchangeDriver:
    """A two-way exchange in `state`. Users and items that are not given are created."""

    def __init__(self, state="proposed", *, give_item=None, return_item=None):
        self.give_item = give_item or OfferedItemFactory(owner=UserFactory())
        self.return_item = return_item or OfferedItemFactory(owner=UserFactory())
        self.proposer = self.give_item.owner
        self.receiver = self.return_item.owner
        self.clients = {
            "proposer": create_client(self.proposer),
            "receiver": create_client(self.receiver),
        }
        self.conversation = ConversationFactory(users=(self.proposer, self.receiver))
        self.id = post_proposal(
            self.clients["proposer"], self.conversation, self.give_item, self.return_item
        ).json()["id"]
        for role, action in STEPS_BY_STATE[state]:
            assert self.send_action(role, action).status_code == 200

    def send_action(self, role, action):
        if action == "meeting":
            return self.put_meeting(role, label=f"Chosen by the {role}")
        return self.clients[role].post(f"/exchanges/{self.id}/{action}")

    def put_meeting(self, role="proposer", **fields):
        return self.clients[role].put(f"/exchanges/{self.id}/meeting", build_meeting(**fields))

    def post_rating(self, role="proposer", **fields):
        return self.clients[role].post("/ratings", {"exchange_id": self.id, "stars": 4, **fields})

    def get_details(self, role="proposer"):
        return self.clients[role].get(f"/exchanges/{self.id}").json()

    def get_exchange(self):
        return Exchange.objects.get(id=self.id)

    def get_outcome(self):
        exchange = self.get_exchange()
        return exchange.state, exchange.cancellation_reason

    def get_cards(self):
        return list(self.conversation.messages.order_by("sequence"))

    def get_item_statuses(self):
        for item in (self.give_item, self.return_item):
            item.refresh_from_db(fields=["status"])
        return [self.give_item.status, self.return_item.status]
