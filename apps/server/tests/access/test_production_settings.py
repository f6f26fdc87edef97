import logging
import os
import secrets
import subprocess
import sys

from django.conf import settings

from tests.accounts.factories import PASSWORD
from tests.support.scenario import MESSAGE_TEXT, OWNER_EMAIL, create_scenario

ENVIRONMENT = {
    "DJANGO_SETTINGS_MODULE": "config.settings",
    "SECRET_KEY": secrets.token_hex(32),
    "PUBLIC_URL": "https://shelfhop.example",
}


def run_deploy_check(environment):
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]
    return subprocess.run(
        command, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True
    )


def test_deploy_check_is_clean():
    result = run_deploy_check(os.environ | ENVIRONMENT)

    assert result.returncode == 0, result.stderr


def test_production_has_no_default_secret():
    environment = os.environ | ENVIRONMENT
    del environment["SECRET_KEY"]

    assert "Set the SECRET_KEY environment variable" in run_deploy_check(environment).stderr


def test_logs_hold_no_credentials_text_or_coordinates(guest_client, caplog, mailoutbox, settings):
    settings.PUSH_BACKEND = "shelfhop.notifications.push.SocketPushBackend"
    caplog.set_level(logging.INFO)
    scenario = create_scenario()
    client = scenario.owner_client

    client.get("/search", {"text": "private query", "cell": "-3487,-5613"})
    guest_client.post("/auth/login", {"email": OWNER_EMAIL, "password": PASSWORD})
    guest_client.post("/auth/password/request", {"email": OWNER_EMAIL})

    code = mailoutbox[0].body.split()[0]
    secrets_sent = [client.tokens.access, PASSWORD, OWNER_EMAIL, MESSAGE_TEXT, "private", "-56.2"]
    assert "request_finished" in caplog.text
    assert [text for text in [*secrets_sent, "-3487,", f"'{code}'"] if text in caplog.text] == []
