import pytest


def post_raw(client, body, content_type="application/json"):
    return client.post("/auth/login", body, content_type=content_type)


@pytest.mark.parametrize(
    "body", [b"{", b"\xff\xfe", b"[" * 100_000], ids=["cut", "binary", "nested"]
)
def test_unparsable_body_gets_a_json_error(guest_client, body):
    response = post_raw(guest_client, body)

    assert (response.status_code, response.json()["code"]) == (400, "malformed_request")


def test_accept_header_is_ignored(api_client):
    response = api_client.get("/me", HTTP_ACCEPT="text/html")

    assert (response.status_code, response["Content-Type"]) == (200, "application/json")


def test_oversized_json_body_is_refused(guest_client):
    response = post_raw(guest_client, b" " * (256 * 1024 + 1))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_choice_that_cannot_be_encoded_is_a_field_error(api_client):
    response = api_client.post(
        "/reports", rb'{"reason": "\ud800"}', content_type="application/json"
    )

    assert (response.status_code, "reason" in response.json()["fields"]) == (400, True)


def test_unknown_route_gets_a_json_error(guest_client):
    assert guest_client.get("/unknown").json()["code"] == "not_found"


def test_response_has_a_request_id(guest_client):
    assert len(guest_client.get("/health")["X-Request-ID"]) == 32


def test_health_reports_a_redis_outage(guest_client, redis_down):
    response = guest_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"is_redis_available": False})
