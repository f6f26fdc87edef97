import pytest
import responses

from shelfhop.catalog.open_library.provider import OpenLibraryProvider


@pytest.fixture(autouse=True)
def http_mock(settings):
    """Intercepts every request, so that no test reaches the real service."""
    settings.CATALOG_PROVIDER = "shelfhop.catalog.open_library.provider.OpenLibraryProvider"
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "open_library_api": "100/second"}
    with responses.RequestsMock(assert_all_requests_are_fired=False) as mock:
        yield mock


@pytest.fixture
def provider():
    return OpenLibraryProvider()
