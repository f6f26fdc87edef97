import pytest

from shelfhop.communities.models import BoardPost, Community, Membership
from tests.accounts.factories import MADRID_ID, MONTEVIDEO_ID, UserFactory
from tests.communities.factories import BoardPostFactory, CommunityFactory, MembershipFactory
from tests.support.clients import get_result_ids

DETAILS = {
    "name": "Riverside Readers",
    "type": "club",
    "city_id": MONTEVIDEO_ID,
    "description": "We swap on Sundays.",
    "join_policy": "open",
}


def test_creator_is_admin_and_first_member(api_client, user):
    response = api_client.post("/communities", DETAILS)

    body = response.json()
    assert response.status_code == 201
    assert (body["is_admin"], body["membership_state"], body["member_count"]) == (True, "active", 1)
    assert [member["id"] for member in body["preview_members"]] == [str(user.id)]


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("name", "", "Give your community a name."),
        ("name", "   ", "Give your community a name."),
        ("name", "ab", "Use at least 3 characters."),
        ("name", "a" * 61, "Use at most 60 characters."),
        ("description", "a" * 1001, "Use at most 1000 characters."),
        ("city_id", 1, "Choose a city from the list."),
    ],
)
def test_invalid_details_return_field_error(api_client, field, value, expected_message):
    response = api_client.post("/communities", {**DETAILS, field: value})

    assert response.status_code == 400
    assert response.json()["fields"] == {field: [expected_message]}


def test_creation_is_rate_limited(api_client, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "community": "1/day"}
    api_client.post("/communities", DETAILS)

    assert api_client.post("/communities", DETAILS).json()["code"] == "rate_limited"


def test_joined_scope_lists_memberships_and_requests(api_client, user):
    joined = CommunityFactory(name="Alpha", members=[user])
    requested = MembershipFactory(user=user, state="pending", community__name="Beta").community
    MembershipFactory(user=user, state="removed")
    CommunityFactory()

    response = api_client.get("/communities", {"scope": "joined"})

    assert get_result_ids(response) == [str(joined.id), str(requested.id)]


def test_discover_scope_lists_rest_of_city_largest_first(api_client, community):
    small = CommunityFactory()
    large = CommunityFactory(members=UserFactory.create_batch(2))
    CommunityFactory(city_id=MADRID_ID)

    response = api_client.get("/communities", {"scope": "discover"})

    assert get_result_ids(response) == [str(large.id), str(small.id)]


def test_search_matches_word_prefixes_without_accents_in_any_city(api_client):
    expected = CommunityFactory(name="Lectores del Cordón", city_id=MADRID_ID)
    CommunityFactory(name="Lectores de Pocitos")

    response = api_client.get("/communities", {"scope": "all", "text": "CORDON lect"})

    assert get_result_ids(response) == [str(expected.id)]


def test_non_member_sees_description_and_count_but_no_member(other_client, community_url):
    body = other_client.get(community_url).json()

    assert (body["member_count"], body["membership_state"]) == (2, None)
    assert body["preview_members"] == []


def test_request_count_is_shown_to_admin_only(
    api_client, community_admin_client, community, community_url
):
    MembershipFactory(community=community, state="pending")

    assert community_admin_client.get(community_url).json()["request_count"] == 1
    assert api_client.get(community_url).json()["request_count"] == 0


def test_renamed_community_is_found_by_new_name(community_admin_client, community, community_url):
    community_admin_client.put(community_url, DETAILS)

    response = community_admin_client.get("/communities", {"scope": "all", "text": "riverside"})

    assert get_result_ids(response) == [str(community.id)]


def test_opening_community_approves_pending_requests(
    community_admin_client, community, community_url
):
    membership = MembershipFactory(community=community, state="pending")

    response = community_admin_client.put(community_url, DETAILS)

    membership.refresh_from_db()
    assert membership.state == "active"
    assert response.json()["member_count"] == 3


def test_deleting_community_deletes_memberships_and_posts(
    community_admin_client, community, community_url
):
    BoardPostFactory(community=community)

    response = community_admin_client.delete(community_url)

    assert response.status_code == 204
    assert not any(model.objects.exists() for model in (Community, Membership, BoardPost))
