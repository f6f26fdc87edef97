import pytest

from tests.accounts.factories import BlockFactory, UserFactory
from tests.communities.factories import BoardPostFactory, CommunityFactory, MembershipFactory
from tests.library.factories import OfferedItemFactory
from tests.support.clients import create_client, get_result_ids


@pytest.fixture(params=["viewer_blocks", "viewer_is_blocked"])
def blocked_user(request, user, other_user):
    if request.param == "viewer_blocks":
        BlockFactory(blocker=user, blocked=other_user)
    else:
        BlockFactory(blocker=other_user, blocked=user)
    return other_user


@pytest.mark.parametrize("path", ["", "/members", "/posts", "/listings", "/ranking"])
def test_blocked_member_is_in_no_list(
    api_client, community_admin_client, community, community_url, blocked_user, path
):
    MembershipFactory(community=community, user=blocked_user)
    BoardPostFactory(community=community, author=blocked_user)
    OfferedItemFactory(owner=blocked_user)

    assert str(blocked_user.id) in community_admin_client.get(f"{community_url}{path}").text
    assert str(blocked_user.id) not in api_client.get(f"{community_url}{path}").text


def test_blocked_member_is_not_counted(api_client, community, community_url, blocked_user):
    MembershipFactory(community=community, user=blocked_user)

    assert api_client.get(community_url).json()["member_count"] == 2


def test_blocked_member_is_not_notified_of_post(
    api_client, community, community_url, blocked_user, published_events
):
    MembershipFactory(community=community, user=blocked_user)

    api_client.post(f"{community_url}/posts", {"kind": "have", "text": "Emma"})

    assert published_events.get_payloads(blocked_user, "notification:new") == []


def test_community_of_blocked_admin_cannot_be_found_or_joined(api_client, blocked_user):
    community = CommunityFactory(admin=blocked_user)

    assert get_result_ids(api_client.get("/communities", {"scope": "all"})) == []
    assert api_client.put(f"/communities/{community.id}/membership").status_code == 404


def test_member_keeps_community_of_blocked_admin(api_client, user, blocked_user):
    community = CommunityFactory(admin=blocked_user, members=[user])

    assert api_client.get(f"/communities/{community.id}/posts").status_code == 200


def test_block_deletes_pending_request(community_admin_client, community, other_user):
    MembershipFactory(community=community, user=other_user, state="pending")

    community_admin_client.put(f"/blocks/{other_user.id}")

    assert not community.memberships.filter(user=other_user).exists()


def test_member_with_blocked_admin_cannot_post(api_client, user, blocked_user):
    community = CommunityFactory(admin=blocked_user, members=[user])

    response = api_client.post(
        f"/communities/{community.id}/posts", {"kind": "have", "text": "Emma"}
    )

    assert response.json()["code"] == "posting_unavailable"


def test_post_that_the_admin_cannot_see_is_hidden_from_other_members(user, blocked_user):
    member = UserFactory()
    community = CommunityFactory(admin=blocked_user, members=[user, member])
    BoardPostFactory(community=community, author=user)

    response = create_client(member).get(f"/communities/{community.id}/posts")

    assert get_result_ids(response) == []
