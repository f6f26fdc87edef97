import pytest

from shelfhop.catalog.word_sample import load_word_sample
from tests.accounts.factories import UserFactory
from tests.support.clients import ApiClient, create_client
from tests.support.fixtures_redis import (  # noqa: F401
    delete_redis_keys,
    published_events,
    redis_down,
)
from tests.support.fixtures_socket import connect_socket, server_url  # noqa: F401


@pytest.fixture(autouse=True)
def enable_database(db):
    """Every test may use the database."""


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture(autouse=True)
def clear_word_sample():
    load_word_sample.cache_clear()


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def other_user():
    return UserFactory()


@pytest.fixture
def api_client(user):
    return create_client(user)


@pytest.fixture
def other_client(other_user):
    return create_client(other_user)


@pytest.fixture
def guest_client():
    return ApiClient()
