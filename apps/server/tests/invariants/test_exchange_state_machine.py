from itertools import combinations

import pytest
from django.db import transaction
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from shelfhop.exchanges.models import IS_OPEN, Exchange
from soak.invariants import find_violations
from tests.accounts.factories import UserFactory
from tests.chat.factories import ConversationFactory
from tests.library.factories import OfferedItemFactory
from tests.support.clients import create_client
from tests.support.scenario import build_meeting_body

USER_COUNT = 3
ITEMS_PER_USER = 3

user_indexes = st.integers(0, USER_COUNT - 1)
item_indexes = st.integers(0, ITEMS_PER_USER - 1)
user_pairs = st.lists(user_indexes, min_size=2, max_size=2, unique=True)
exchange_indexes = st.integers(0, 3)
# Actions that end many exchanges wait for this many, so that runs also reach completion.
MIN_EXCHANGE_COUNT = 4


class ExchangeMachine(RuleBasedStateMachine):
    def __init__(self):
        super().__init__()
        self.savepoint_id = transaction.savepoint()
        self.users = UserFactory.create_batch(USER_COUNT)
        self.clients = {user.id: create_client(user) for user in self.users}
        self.items = [OfferedItemFactory.create_batch(ITEMS_PER_USER, owner=u) for u in self.users]
        self.conversations = {
            frozenset(pair): ConversationFactory(users=pair) for pair in combinations(self.users, 2)
        }

    def teardown(self):
        transaction.savepoint_rollback(self.savepoint_id)

    def send(self, user_id, method, path, body=None):
        response = getattr(self.clients[user_id], method)(path, body)
        assert response.status_code < 500

    def pick_exchange(self, index):
        exchanges = list(Exchange.objects.filter(IS_OPEN).order_by("created_at"))
        return exchanges[index % len(exchanges)]

    def has_open_exchange(self):
        return Exchange.objects.filter(IS_OPEN).exists()

    def has_history(self):
        return Exchange.objects.count() >= MIN_EXCHANGE_COUNT

    @rule(pair=user_pairs, give_index=item_indexes, return_index=st.none() | item_indexes)
    def propose(self, pair, give_index, return_index):
        proposer, receiver = (self.users[index] for index in pair)
        body = {
            "conversation_id": self.conversations[frozenset([proposer, receiver])].id,
            "give_item_id": self.items[pair[0]][give_index].id,
        }
        if return_index is not None:
            body["return_item_id"] = self.items[pair[1]][return_index].id
        self.send(proposer.id, "post", "/exchanges", body)

    @precondition(has_open_exchange)
    @rule(index=exchange_indexes)
    def advance(self, index):
        exchange = self.pick_exchange(index)
        action = "accept" if exchange.state == Exchange.State.PROPOSED else "complete"
        first_user_id = exchange.first_completed_by_id or exchange.proposer_id
        self.send(exchange.get_peer_id(first_user_id), "post", f"/exchanges/{exchange.id}/{action}")

    @precondition(has_open_exchange)
    @rule(
        index=exchange_indexes,
        side=st.integers(0, 1),
        action=st.sampled_from(["accept", "complete", "decline", "cancel"]),
    )
    def send_any_action(self, index, side, action):
        exchange = self.pick_exchange(index)
        self.send(exchange.user_ids[side], "post", f"/exchanges/{exchange.id}/{action}")

    @precondition(has_open_exchange)
    @rule(index=exchange_indexes)
    def set_meeting(self, index):
        exchange = self.pick_exchange(index)
        path = f"/exchanges/{exchange.id}/meeting"
        self.send(exchange.proposer_id, "put", path, build_meeting_body())

    @precondition(lambda self: Exchange.objects.filter(state=Exchange.State.COMPLETED).exists())
    @rule(side=st.integers(0, 1), stars=st.integers(1, 5))
    def rate(self, side, stars):
        exchange = Exchange.objects.filter(state=Exchange.State.COMPLETED).latest("completed_at")
        body = {"exchange_id": exchange.id, "stars": stars}
        self.send(exchange.user_ids[side], "post", "/ratings", body)

    @precondition(has_open_exchange)
    @rule(user_index=user_indexes, item_index=item_indexes)
    def delete_item(self, user_index, item_index):
        item = self.items[user_index][item_index]
        self.send(item.owner_id, "delete", f"/library-items/{item.id}")

    @precondition(has_history)
    @rule(pair=user_pairs, method=st.sampled_from(["put", "delete"]))
    def toggle_block(self, pair, method):
        self.send(self.users[pair[0]].id, method, f"/blocks/{self.users[pair[1]].id}")

    @precondition(has_history)
    @rule(user_index=user_indexes)
    def delete_account(self, user_index):
        self.send(self.users[user_index].id, "delete", "/me")

    @invariant()
    def has_no_violation(self):
        assert find_violations() == []


@pytest.mark.usefixtures("published_events")
def test_invariants_hold_after_any_sequence_of_actions():
    run_state_machine_as_test(
        ExchangeMachine,
        settings=settings(
            max_examples=20,
            stateful_step_count=30,
            derandomize=True,
            deadline=None,
            suppress_health_check=list(HealthCheck),
        ),
    )
