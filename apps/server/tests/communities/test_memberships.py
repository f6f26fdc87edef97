from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from shelfhop.accounts.services.lifecycle import delete_account
from shelfhop.communities.models import BoardPost, Community
from tests.accounts.factories import UserFactory
from tests.communities.factories import BoardPostFactory, CommunityFactory, MembershipFactory
from tests.support.clients import create_client
from tests.support.concurrency import run_concurrently


def get_notification_bodies(published_events, user):
    return [payload["body"] for payload in published_events.get_payloads(user, "notification:new")]


def test_joining_open_community_lists_user_as_member(other_client, other_user, community_url):
    response = other_client.put(f"{community_url}/membership")

    members = other_client.get(f"{community_url}/members").json()["results"]
    assert (response.json()["membership_state"], response.json()["member_count"]) == ("active", 3)
    assert members[-1]["user"]["id"] == str(other_user.id)


def test_joining_again_changes_nothing(api_client, community_url):
    assert api_client.put(f"{community_url}/membership").json()["member_count"] == 2


def test_join_request_is_pending_and_notifies_admin_once(api_client, user, published_events):
    community = CommunityFactory(join_policy="approval")

    api_client.put(f"/communities/{community.id}/membership")
    response = api_client.put(f"/communities/{community.id}/membership")

    assert (response.json()["membership_state"], response.json()["member_count"]) == ("pending", 1)
    assert get_notification_bodies(published_events, community.admin) == [
        f"{user.display_name} asked to join."
    ]


def test_approval_activates_and_notifies_user(
    community_admin_client, community, community_url, other_user, other_client, published_events
):
    MembershipFactory(community=community, user=other_user, state="pending")

    community_admin_client.post(f"{community_url}/join-requests/{other_user.id}/approve")

    body = other_client.get(community_url).json()
    assert (body["membership_state"], body["member_count"]) == ("active", 3)
    assert len(get_notification_bodies(published_events, other_user)) == 1


def test_approving_without_request_returns_not_found(
    community_admin_client, community_url, other_user
):
    response = community_admin_client.post(f"{community_url}/join-requests/{other_user.id}/approve")

    assert response.status_code == 404


def test_declining_deletes_request(
    community_admin_client, community, community_url, other_user, other_client
):
    MembershipFactory(community=community, user=other_user, state="pending")

    community_admin_client.delete(f"{community_url}/join-requests/{other_user.id}")

    assert other_client.get(community_url).json()["membership_state"] is None


def test_leaving_lowers_member_count(api_client, community_url):
    api_client.delete(f"{community_url}/membership")

    body = api_client.get(community_url).json()
    assert (body["membership_state"], body["member_count"]) == (None, 1)


def test_removed_member_cannot_rejoin_even_after_leaving(
    community_admin_client, api_client, community_url, user
):
    community_admin_client.put(f"{community_url}/removed-members/{user.id}")
    api_client.delete(f"{community_url}/membership")

    response = api_client.put(f"{community_url}/membership")

    assert (response.status_code, response.json()["code"]) == (403, "membership_removed")
    assert api_client.get(community_url).json()["member_count"] == 1


def test_revoked_removal_allows_rejoining(community_admin_client, api_client, community_url, user):
    community_admin_client.put(f"{community_url}/removed-members/{user.id}")
    community_admin_client.delete(f"{community_url}/removed-members/{user.id}")

    assert api_client.put(f"{community_url}/membership").json()["membership_state"] == "active"


def test_admin_cannot_remove_self(community_admin_client, community, community_url):
    response = community_admin_client.put(f"{community_url}/removed-members/{community.admin_id}")

    assert response.status_code == 400


def test_transfer_moves_admin_role(community_admin_client, api_client, community_url, user):
    community_admin_client.put(f"{community_url}/admin", {"user_id": user.id})

    assert api_client.get(community_url).json()["is_admin"] is True
    assert community_admin_client.get(community_url).json()["is_admin"] is False


@pytest.mark.parametrize("state", ["pending", "removed"])
def test_transfer_needs_active_member(community_admin_client, community, community_url, state):
    user_id = MembershipFactory(community=community, state=state).user_id

    response = community_admin_client.put(f"{community_url}/admin", {"user_id": user_id})

    assert response.status_code == 404


def test_longest_standing_member_succeeds_leaving_admin(
    community_admin_client, community, community_url
):
    long_ago = timezone.now() - timedelta(days=100)
    MembershipFactory(community=community, joined_at=long_ago, state="pending")
    MembershipFactory(community=community, joined_at=long_ago, user__is_active=False)
    expected = MembershipFactory(community=community, joined_at=long_ago + timedelta(days=1))

    community_admin_client.delete(f"{community_url}/membership")

    community.refresh_from_db()
    assert community.admin == expected.user


def test_community_is_deleted_when_last_member_leaves(api_client, user):
    community = CommunityFactory(admin=user)

    api_client.delete(f"/communities/{community.id}/membership")

    assert not Community.objects.exists()


def test_deleted_admin_is_succeeded(community, user):
    delete_account(user_id=community.admin_id)

    community.refresh_from_db()
    assert (community.admin, community.member_count) == (user, 1)


def test_account_deletion_deletes_board_posts(community, user):
    BoardPostFactory(community=community, author=user)

    delete_account(user_id=user.id)

    assert not BoardPost.objects.exists()


@pytest.mark.usefixtures("transactional_db")
def test_member_count_is_exact_after_concurrent_joins_and_leaves(
    api_client, community, community_url
):
    url = f"{community_url}/membership"
    joining_users = UserFactory.create_batch(5)
    joins = [partial(create_client(user).put, url) for user in [*joining_users, joining_users[0]]]

    responses = run_concurrently(*joins, partial(api_client.delete, url))

    community.refresh_from_db()
    assert [response.status_code for response in responses] == [200] * 6 + [204]
    assert community.member_count == community.memberships.count() == 6
