"""Schemathesis sends generated requests to every operation, as the scenario's owner."""

import pytest
import schemathesis
from django.conf import settings
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections
from hypothesis import HealthCheck, Phase
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
schema.app = get_wsgi_application()
schema.config.phases.coverage.enabled = False


@pytest.fixture(autouse=True)
def keep_connection_open():
    """As in Django's test client: the connection holds the test's uncommitted data."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@schema.parametrize()
@hypothesis_settings(
    max_examples=15,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_response_conforms_to_the_schema(case, scenario):
    # A random id would only ever reach the 404 response.
    for values in (case.path_parameters, case.query, case.body):
        if isinstance(values, dict):
            values.update(
                {name: scenario.ids[name] for name in values.keys() & scenario.ids.keys()}
            )
    headers = {"Authorization": f"Bearer {scenario.owner_client.tokens.access}"}

    case.call_and_validate(headers=headers, checks=CHECKS)
