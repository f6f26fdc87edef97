import pytest
from django.test import TestCase

from shelfhop.accounts.services.lifecycle import delete_account
from shelfhop.library.services import build_item, create_items
from shelfhop.matching.models import MatchDismissal, NotifiedMatch
from shelfhop.matching.services import notify_mutual_matches
from tests.accounts.factories import MADRID_ID, BlockFactory
from tests.library.factories import OfferedItemFactory, WantedItemFactory
from tests.matching.factories import create_match
from tests.support.clients import create_client


def save_offers(owner, books):
    items = [
        build_item(owner=owner, book=book, kind="offered", condition="good", mode="either")
        for book in books
    ]
    with TestCase.captureOnCommitCallbacks(execute=True):
        create_items(owner=owner, items=items)


@pytest.fixture
def count_updates(published_events):
    return lambda user: len(published_events.get_payloads(user, "match:update"))


@pytest.fixture
def notified_user_ids(monkeypatch):
    user_ids = []
    monkeypatch.setattr(
        "shelfhop.matching.services.send_notification",
        lambda **notification: user_ids.extend(notification["user_ids"]),
    )
    return user_ids


def test_saved_offer_updates_both_users(user, other_user, count_updates):
    save_offers(user, [WantedItemFactory(owner=other_user).book])

    assert (count_updates(user), count_updates(other_user)) == (1, 1)


def test_saved_offer_does_not_update_unaffected_users(user, count_updates):
    book = WantedItemFactory().book
    blocked_item = WantedItemFactory(book=book)
    BlockFactory(blocker=blocked_item.owner, blocked=user)
    unaffected_items = [
        blocked_item,
        WantedItemFactory(),
        WantedItemFactory(book=book, owner__in_madrid=True),
        OfferedItemFactory(book=book),
    ]

    save_offers(user, [book])

    assert [count_updates(item.owner) for item in unaffected_items] == [0, 0, 0, 0]


def test_removed_offer_updates_the_matched_user(api_client, user, other_user, count_updates):
    item = create_match(offering_user=user, wanting_user=other_user)

    api_client.delete(f"/library-items/{item.id}")

    assert count_updates(other_user) == 1


def test_move_updates_users_in_both_cities(api_client, user, other_user, count_updates):
    book = create_match(offering_user=user, wanting_user=other_user).book
    madrid_user = WantedItemFactory(book=book, owner__in_madrid=True).owner
    profile = {"display_name": "Ana", "languages": ["es"], "city_id": MADRID_ID, "position": None}

    api_client.put("/me", profile)

    assert (count_updates(other_user), count_updates(madrid_user)) == (1, 1)


def test_block_updates_both_users(api_client, user, other_user, count_updates):
    api_client.put(f"/blocks/{other_user.id}")

    assert (count_updates(user), count_updates(other_user)) == (1, 1)


def test_one_way_match_sends_no_notification(user, other_user, notified_user_ids):
    save_offers(user, [WantedItemFactory(owner=other_user).book])

    assert notified_user_ids == []


def test_bulk_save_notifies_a_mutual_match_once(user, other_user, notified_user_ids):
    create_match(offering_user=other_user, wanting_user=user)

    save_offers(user, [item.book for item in WantedItemFactory.create_batch(5, owner=other_user)])

    assert notified_user_ids == [other_user.id]


def test_notified_pair_is_not_notified_again(user, other_user, notified_user_ids):
    create_match(offering_user=other_user, wanting_user=user)
    save_offers(user, [WantedItemFactory(owner=other_user).book])

    save_offers(user, [WantedItemFactory(owner=other_user).book])
    save_offers(other_user, [WantedItemFactory(owner=user).book])

    assert notified_user_ids == [other_user.id]


def test_account_deletion_removes_match_records(user, other_user):
    create_match(offering_user=other_user, wanting_user=user)
    create_match(offering_user=user, wanting_user=other_user)
    notify_mutual_matches(user=user)
    create_client(other_user).put(f"/matches/{user.id}/dismissal")

    delete_account(user_id=user.id)

    assert (MatchDismissal.objects.count(), NotifiedMatch.objects.count()) == (0, 0)
