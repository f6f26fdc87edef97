from datetime import timedelta

import pytest
import responses
import time_machine
from django.utils import timezone

from shelfhop.accounts.models import VerificationCode
from tests.support.clients import ApiClient
from tests.support.concurrency import run_concurrently

PHONE = "+59894231234"


def request_code(client, phone=PHONE, **body):
    return client.post("/auth/phone/request", {"phone": phone, **body})


def verify_code(code):
    return ApiClient().post("/auth/phone/verify", {"phone": PHONE, "code": code})


@pytest.fixture
def code(guest_client, read_code):
    request_code(guest_client)
    return read_code(PHONE)


@pytest.fixture
def wrong_code(code):
    return "000000" if code != "000000" else "111111"


@pytest.mark.parametrize(
    "phone", ["094 231 234", "+598 94-231-234", "0059894231234", "(094) 231234"]
)
def test_typed_number_becomes_e164(guest_client, phone):
    assert request_code(guest_client, phone, country="UY").json() == {"phone": PHONE}


@pytest.mark.parametrize("phone", ["", "12", "not a number", "+598 1"])
def test_invalid_number_gets_a_field_error(guest_client, phone):
    assert list(request_code(guest_client, phone, country="UY").json()["fields"]) == ["phone"]


def test_correct_code_signs_in(code):
    assert verify_code(code).json()["user"]["phone"] == PHONE


def test_code_is_stored_only_as_a_hash(code):
    assert code not in VerificationCode.objects.values_list().get()


def test_wrong_code_is_refused(wrong_code):
    assert verify_code(wrong_code).json()["code"] == "code_incorrect"


def test_code_expires_after_10_minutes(code):
    with time_machine.travel(timezone.now() + timedelta(minutes=10, seconds=1)):
        assert verify_code(code).json()["code"] == "code_expired"


def test_code_cannot_be_used_twice(code):
    verify_code(code)

    assert verify_code(code).json()["code"] == "code_expired"


def test_correct_code_is_refused_on_the_sixth_attempt(code, wrong_code):
    for _ in range(5):
        verify_code(wrong_code)

    assert verify_code(code).json()["code"] == "code_attempts_exceeded"


def test_parallel_requests_use_a_code_once(transactional_db, code):
    results = run_concurrently(*[lambda: verify_code(code)] * 6)

    assert sorted(response.status_code for response in results) == [200, 400, 400, 400, 400, 400]


def test_parallel_guesses_stop_at_five(transactional_db, wrong_code):
    run_concurrently(*[lambda: verify_code(wrong_code)] * 10)

    assert VerificationCode.objects.get().attempt_count == 5


def test_second_request_within_a_minute_is_rate_limited(guest_client, code):
    assert request_code(guest_client).status_code == 429


def test_server_limit_keeps_the_code_unsent(guest_client, code, settings):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"sms_per_server": "1/day"}
    request_code(guest_client, "+59894231235")

    assert request_code(guest_client, "+59894231236").status_code == 429
    assert not VerificationCode.objects.filter(destination="+59894231236").exists()


def test_request_is_refused_while_redis_is_down(guest_client, redis_down):
    assert request_code(guest_client).json()["code"] == "service_unavailable"


def test_phone_sign_in_is_unavailable_without_a_gateway(guest_client, settings):
    settings.SMS_BACKEND = None

    assert guest_client.get("/auth/options").json() == {"is_phone_sign_in_available": False}
    assert request_code(guest_client).json()["code"] == "phone_sign_in_unavailable"


@responses.activate
def test_http_backend_posts_to_the_gateway(guest_client, settings):
    settings.SMS_BACKEND = "shelfhop.accounts.sms.HttpSmsBackend"
    settings.SMS_GATEWAY_URL = "https://sms.example/send"
    settings.SMS_GATEWAY_TOKEN = "secret"
    gateway = responses.post(
        settings.SMS_GATEWAY_URL,
        match=[
            responses.matchers.header_matcher({"Authorization": "Bearer secret"}),
            responses.matchers.json_params_matcher({"to": PHONE}, strict_match=False),
        ],
    )

    request_code(guest_client)

    assert gateway.call_count == 1
