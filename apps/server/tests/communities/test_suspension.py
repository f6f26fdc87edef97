from shelfhop.accounts.services.lifecycle import set_suspension
from tests.accounts.factories import BlockFactory
from tests.communities.factories import BoardPostFactory, CommunityFactory, MembershipFactory


def test_suspended_member_is_not_counted(community_admin_client, community_url, user):
    set_suspension(user_id=user.id, is_suspended=True)

    assert community_admin_client.get(community_url).json()["member_count"] == 1


def test_reinstated_member_is_counted_again(community_admin_client, community_url, user):
    set_suspension(user_id=user.id, is_suspended=True)

    set_suspension(user_id=user.id, is_suspended=False)

    assert community_admin_client.get(community_url).json()["member_count"] == 2


def test_suspended_and_blocked_member_is_subtracted_once(
    api_client, community, community_url, user, other_user
):
    MembershipFactory(community=community, user=other_user)
    BlockFactory(blocker=user, blocked=other_user)

    set_suspension(user_id=other_user.id, is_suspended=True)

    assert api_client.get(community_url).json()["member_count"] == 2


def test_suspended_admin_is_succeeded(api_client, community, community_url):
    set_suspension(user_id=community.admin_id, is_suspended=True)

    assert api_client.get(community_url).json()["is_admin"]


def test_suspended_admin_without_successor_keeps_the_community(user):
    community = CommunityFactory(admin=user)

    set_suspension(user_id=user.id, is_suspended=True)

    community.refresh_from_db()
    assert community.admin_id == user.id


def test_suspended_member_takes_no_rank(api_client, community, community_url, other_user):
    MembershipFactory(community=community, user=other_user)
    BoardPostFactory.create_batch(2, community=community, author=other_user)
    for membership in MembershipFactory.create_batch(10, community=community):
        BoardPostFactory(community=community, author=membership.user)

    set_suspension(user_id=other_user.id, is_suspended=True)

    assert len(api_client.get(f"{community_url}/ranking").json()["results"]) == 10
