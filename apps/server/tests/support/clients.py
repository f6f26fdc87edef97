from django.db import connection
from django.test import TestCase
from rest_framework.test import APIClient

from shelfhop.accounts.services.sessions import create_session


class ApiClient(APIClient):
    """Sends JSON to paths under /api/v1, and runs on-commit callbacks as a real commit would."""

    default_format = "json"

    def request(self, **request):
        request["PATH_INFO"] = f"/api/v1{request['PATH_INFO']}"
        if not connection.in_atomic_block:
            return super().request(**request)
        with TestCase.captureOnCommitCallbacks(execute=True):
            return super().request(**request)


def create_client(user):
    """Return a client with its own session for `user`; `client.tokens` holds the token pair."""
    client = ApiClient()
    client.tokens = create_session(user=user)
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {client.tokens.access}")
    return client


def get_result_ids(response):
    return [result["id"] for result in response.json()["results"]]
