import pytest

from shelfhop.communities.models import BoardPost
from tests.communities.factories import BoardPostFactory, MembershipFactory
from tests.communities.test_communities import DETAILS


@pytest.fixture(params=[None, "pending", "removed"], ids=["non_member", "pending", "removed"])
def outsider_client(request, community, other_user, other_client):
    if request.param:
        MembershipFactory(community=community, user=other_user, state=request.param)
    return other_client


@pytest.mark.parametrize("path", ["posts", "listings", "ranking", "members"])
def test_outsider_cannot_read_member_content(outsider_client, community_url, path):
    response = outsider_client.get(f"{community_url}/{path}")

    assert (response.status_code, response.json()["code"]) == (403, "membership_required")


def test_outsider_cannot_write_to_board(outsider_client, community_url):
    response = outsider_client.post(f"{community_url}/posts", {"kind": "have", "text": "Emma"})

    assert (response.status_code, response.json()["code"]) == (403, "membership_required")
    assert not BoardPost.objects.exists()


def test_outsider_cannot_delete_post(outsider_client, community):
    post = BoardPostFactory(community=community)

    assert outsider_client.delete(f"/board-posts/{post.id}").status_code == 404


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("put", "{community}"),
        ("delete", "{community}"),
        ("get", "{community}/members?state=pending"),
        ("get", "{community}/members?state=removed"),
        ("post", "{community}/join-requests/{user_id}/approve"),
        ("delete", "{community}/join-requests/{user_id}"),
        ("put", "{community}/removed-members/{user_id}"),
        ("delete", "{community}/removed-members/{user_id}"),
        ("put", "{community}/admin"),
        ("delete", "/board-posts/{post_id}"),
    ],
)
def test_member_cannot_administer(api_client, community, community_url, method, path):
    user_id = MembershipFactory(community=community).user_id
    post_id = BoardPostFactory(community=community).id
    url = path.format(community=community_url, user_id=user_id, post_id=post_id)
    body = {**DETAILS, "user_id": user_id} if method == "put" else None

    response = getattr(api_client, method)(url, body)

    assert (response.status_code, response.json()["code"]) == (403, "admin_required")
