import pytest
from django.contrib.auth.hashers import make_password

from shelfhop.accounts.models import User
from tests.accounts.factories import PASSWORD, UserFactory


def register_user(client, email="new@example.com", password=PASSWORD):
    return client.post("/auth/register", {"email": email, "password": password})


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/login", {"email": email, "password": password})


def test_registration_returns_a_working_access_token(guest_client):
    access = register_user(guest_client).json()["access"]

    response = guest_client.get("/me", HTTP_AUTHORIZATION=f"Bearer {access}")

    assert response.json()["email"] == "new@example.com"


def test_new_user_needs_a_profile_for_other_routes(guest_client):
    access = register_user(guest_client).json()["access"]

    response = guest_client.get("/blocks", HTTP_AUTHORIZATION=f"Bearer {access}")

    assert response.json()["code"] == "profile_incomplete"


def test_registered_email_is_refused_in_any_letter_case(guest_client, user):
    response = register_user(guest_client, email=user.email.upper())

    assert list(response.json()["fields"]) == ["email"]


@pytest.mark.parametrize("password", ["", "short", "password123", "x" * 129])
def test_weak_password_gets_a_field_error(guest_client, password):
    response = register_user(guest_client, password=password)

    assert list(response.json()["fields"]) == ["password"]


def test_sign_in_ignores_letter_case_and_surrounding_spaces(guest_client, user):
    response = sign_in(guest_client, f" {user.email.upper()} ")

    assert response.json()["user"]["id"] == str(user.id)


def test_wrong_password_and_unknown_email_answer_alike(guest_client, user):
    wrong_password = sign_in(guest_client, user.email, "another password")
    unknown_email = sign_in(guest_client, "nobody@example.com")

    assert wrong_password.json()["code"] == "invalid_credentials"
    assert wrong_password.json() == unknown_email.json()


def test_suspended_user_cannot_sign_in(guest_client):
    suspended_user = UserFactory(is_active=False)

    assert sign_in(guest_client, suspended_user.email).json()["code"] == "account_suspended"


def test_eleventh_sign_in_attempt_is_rate_limited(guest_client, user):
    for _ in range(10):
        sign_in(guest_client, user.email, "another password")

    response = sign_in(guest_client, user.email)

    assert response.status_code == 429
    assert response.json()["retry_after_seconds"] == int(response["Retry-After"])


def test_forwarded_header_does_not_reset_the_address_limit(guest_client, settings):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"registration_per_address": "1/hour"}
    register_user(guest_client, email="first@example.com")
    guest_client.credentials(HTTP_X_FORWARDED_FOR="203.0.113.9")

    assert register_user(guest_client, email="second@example.com").status_code == 429


def test_sign_in_works_while_redis_is_down(guest_client, user, redis_down):
    assert sign_in(guest_client, user.email).status_code == 200


def test_sign_in_that_overlaps_a_password_change_is_refused(guest_client, user, monkeypatch):
    def accept_and_change_password(self, raw_password):
        User.objects.filter(id=self.id).update(password=make_password("another password"))
        return True

    monkeypatch.setattr(User, "check_password", accept_and_change_password)

    response = sign_in(guest_client, user.email)

    assert response.json()["code"] == "invalid_credentials"
