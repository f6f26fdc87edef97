import pytest
from django.db import transaction
from django.test import override_settings

from tests.support.scenario import create_scenario


@pytest.fixture(scope="module")
def scenario(django_db_setup, django_db_blocker, tmp_path_factory):
    """One scenario for a whole module. Each test's own changes roll back to it."""
    with django_db_blocker.unblock(), transaction.atomic():
        with override_settings(MEDIA_ROOT=tmp_path_factory.mktemp("media")):
            shared_scenario = create_scenario()
        yield shared_scenario
        transaction.set_rollback(True)
