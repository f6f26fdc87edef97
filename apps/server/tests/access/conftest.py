import shutil

import pytest
from django.db import transaction
from django.test import override_settings

from tests.support.scenario import create_scenario


@pytest.fixture(scope="module")
def shared_media_root(tmp_path_factory):
    return tmp_path_factory.mktemp("media")


@pytest.fixture(scope="module")
def shared_scenario(django_db_setup, django_db_blocker, shared_media_root):
    """One scenario for a whole module. Each test's own changes roll back to it."""
    with django_db_blocker.unblock(), transaction.atomic():
        with override_settings(MEDIA_ROOT=shared_media_root):
            scenario = create_scenario()
        yield scenario
        transaction.set_rollback(True)


@pytest.fixture
def scenario(shared_scenario, shared_media_root, media_root):
    """Files do not roll back, so each test gets its own copy of them."""
    shutil.copytree(shared_media_root, media_root)
    return shared_scenario
