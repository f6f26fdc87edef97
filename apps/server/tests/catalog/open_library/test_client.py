import pytest
import requests

from shelfhop.catalog.open_library.client import COVERS_URL, TIMEOUT_SECONDS
from shelfhop.catalog.provider import CatalogProviderError
from tests.catalog.open_library.bodies import ISBN, SEARCH_URL, build_search_body, build_work

COVER_URL = f"{COVERS_URL}/b/id/7-L.jpg?default=false"
OUTAGES = {
    "timeout": {"body": requests.Timeout()},
    "connection error": {"body": requests.ConnectionError()},
    "403": {"status": 403},
    "404": {"status": 404},
    "429": {"status": 429, "json": {"status": 429}},
    "503": {"status": 503, "json": {"error": "unavailable"}},
    "html": {"body": "<html>Maintenance</html>"},
    "other json": {"json": {"error": "unexpected"}},
    "json list": {"json": []},
}


@pytest.mark.parametrize("reply", OUTAGES.values(), ids=OUTAGES)
def test_outage_is_reported_as_unavailable(http_mock, api_client, reply):
    http_mock.get(SEARCH_URL, **reply)

    response = api_client.get(f"/books/isbn/{ISBN}")

    assert response.json()["code"] == "catalog_unavailable"


def test_request_identifies_the_server(http_mock, provider, settings):
    http_mock.get(SEARCH_URL, json=build_search_body(build_work()))

    provider.lookup_isbn(ISBN)

    user_agent = http_mock.calls[0].request.headers["User-Agent"]
    assert user_agent == f"Shelfhop ({settings.CONTACT_EMAIL})"


def test_request_has_a_timeout(http_mock, provider):
    http_mock.get(SEARCH_URL, json=build_search_body(build_work()))

    provider.lookup_isbn(ISBN)

    assert 0 < http_mock.calls[0].request.req_kwargs["timeout"] <= TIMEOUT_SECONDS


def test_rate_limit_is_shared_by_all_users(http_mock, api_client, other_client, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "open_library_api": "1/hour"}
    http_mock.get(SEARCH_URL, json=build_search_body(build_work()))
    api_client.get(f"/books/isbn/{ISBN}")

    response = other_client.get("/books/isbn/9783540496984")

    assert response.json()["code"] == "catalog_unavailable"
    assert len(http_mock.calls) == 1


def test_cover_is_downloaded_by_id(http_mock, provider):
    http_mock.get(COVER_URL, body=b"image", content_type="image/jpeg")

    assert provider.download_cover("7") == b"image"


def test_missing_cover_is_none(http_mock, provider):
    http_mock.get(COVER_URL, status=404)

    assert provider.download_cover("7") is None


def test_html_in_place_of_a_cover_is_an_outage(http_mock, provider):
    http_mock.get(COVER_URL, body="<html></html>", content_type="text/html")

    with pytest.raises(CatalogProviderError, match="text/html"):
        provider.download_cover("7")
