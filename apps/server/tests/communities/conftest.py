import pytest

from tests.communities.factories import CommunityFactory
from tests.support.clients import create_client


@pytest.fixture
def community(user):
    """An open community in which `user` is an ordinary member."""
    return CommunityFactory(members=[user])


@pytest.fixture
def community_url(community):
    return f"/communities/{community.id}"


@pytest.fixture
def community_admin_client(community):
    return create_client(community.admin)
