from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from shelfhop.accounts.models import DeviceSession
from shelfhop.accounts.tasks import purge_expired_credentials
from tests.accounts.factories import PASSWORD
from tests.support.clients import create_client


def refresh(client, token):
    return client.post("/auth/refresh", {"refresh": token})


def test_get_me_runs_one_query(api_client, django_assert_num_queries):
    with django_assert_num_queries(1):
        api_client.get("/me")


def test_access_token_expires_after_15_minutes(api_client):
    with time_machine.travel(timezone.now() + timedelta(minutes=16)):
        assert api_client.get("/me").status_code == 401


def test_access_token_that_was_used_still_expires(api_client):
    api_client.get("/me")

    with time_machine.travel(timezone.now() + timedelta(minutes=16)):
        assert api_client.get("/me").json()["code"] == "not_authenticated"


def test_refresh_returns_a_working_access_token(api_client, guest_client):
    with time_machine.travel(timezone.now() + timedelta(days=59)):
        access = refresh(guest_client, api_client.tokens.refresh).json()["access"]

        assert guest_client.get("/me", HTTP_AUTHORIZATION=f"Bearer {access}").status_code == 200


def test_access_token_cannot_refresh(api_client, guest_client):
    assert refresh(guest_client, api_client.tokens.access).status_code == 401


def test_refresh_token_cannot_authenticate_a_request(api_client, guest_client):
    response = guest_client.get("/me", HTTP_AUTHORIZATION=f"Bearer {api_client.tokens.refresh}")

    assert response.status_code == 401


def test_sign_out_revokes_both_tokens(api_client, guest_client):
    api_client.post("/auth/logout")

    assert api_client.get("/me").status_code == 401
    assert refresh(guest_client, api_client.tokens.refresh).status_code == 401


def test_sign_out_keeps_other_devices_signed_in(api_client, user):
    second_client = create_client(user)

    api_client.post("/auth/logout")

    assert second_client.get("/me").status_code == 200


def test_password_change_signs_out_only_other_devices(api_client, user):
    second_client = create_client(user)

    api_client.post(
        "/auth/password/change", {"current_password": PASSWORD, "new_password": "a new password"}
    )

    assert api_client.get("/me").status_code == 200
    assert second_client.get("/me").status_code == 401


def test_password_change_needs_the_current_password(api_client):
    response = api_client.post(
        "/auth/password/change", {"current_password": "wrong", "new_password": "a new password"}
    )

    assert list(response.json()["fields"]) == ["current_password"]


@pytest.mark.parametrize(("day_count", "expected_count"), [(59, 1), (61, 0)])
def test_purge_deletes_sessions_unused_for_60_days(api_client, day_count, expected_count):
    with time_machine.travel(timezone.now() + timedelta(days=day_count)):
        purge_expired_credentials()

    assert DeviceSession.objects.count() == expected_count
