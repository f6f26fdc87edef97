from smtplib import SMTPRecipientsRefused
from unittest.mock import Mock

import pytest
from django.core.mail import EmailMessage

from dev.delivery import list_deliveries

NEW_PASSWORD = "a brand new password"
UNKNOWN_EMAIL = "nobody@example.com"


def request_reset(client, email):
    return client.post("/auth/password/request", {"email": email})


def reset_password(client, email, code, password=NEW_PASSWORD):
    return client.post("/auth/password/reset", {"email": email, "code": code, "password": password})


@pytest.fixture
def reset_code(guest_client, user, read_code):
    request_reset(guest_client, user.email)
    return read_code(user.email)


def test_reset_sets_the_new_password(guest_client, user, reset_code):
    reset_password(guest_client, user.email, reset_code)

    response = guest_client.post("/auth/login", {"email": user.email, "password": NEW_PASSWORD})

    assert response.status_code == 200


def test_reset_revokes_every_earlier_session(guest_client, api_client, user, reset_code):
    reset_password(guest_client, user.email, reset_code)

    assert api_client.get("/me").status_code == 401


def test_weak_password_does_not_use_up_the_code(guest_client, user, reset_code):
    reset_password(guest_client, user.email, reset_code, password="short")

    assert reset_password(guest_client, user.email, reset_code).status_code == 200


def test_unknown_address_gets_the_answers_of_a_known_one(guest_client):
    assert request_reset(guest_client, UNKNOWN_EMAIL).status_code == 204
    assert reset_password(guest_client, UNKNOWN_EMAIL, "123456").json()["code"] == "code_incorrect"


def test_unknown_address_gets_no_email(guest_client, read_code):
    request_reset(guest_client, UNKNOWN_EMAIL)

    assert list_deliveries(UNKNOWN_EMAIL) == []


def test_emailed_code_verifies_the_address(api_client, user, read_code):
    api_client.post("/auth/email/request")

    response = api_client.post("/auth/email/verify", {"code": read_code(user.email)})

    assert response.json()["is_email_verified"] is True


def test_verification_code_cannot_reset_the_password(api_client, guest_client, user, read_code):
    api_client.post("/auth/email/request")

    response = reset_password(guest_client, user.email, read_code(user.email))

    assert response.json()["code"] == "code_expired"


def test_refused_address_is_not_logged(guest_client, user, monkeypatch, caplog):
    error = SMTPRecipientsRefused({user.email: (550, b"No such mailbox")})
    monkeypatch.setattr(EmailMessage, "send", Mock(side_effect=error))

    request_reset(guest_client, user.email)

    assert "email_refused" in caplog.text
    assert user.email not in caplog.text
