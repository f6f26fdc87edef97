import json
import time
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

import requests
from django.conf import settings
from rest_framework.serializers import Serializer

from shelfhop.catalog.provider import CatalogProviderError
from shelfhop.core.errors import RateLimitedError
from shelfhop.core.rate_limits import enforce_rate_limit

API_URL = "https://openlibrary.org"
COVERS_URL = "https://covers.openlibrary.org"
TIMEOUT_SECONDS = 5


class OpenLibraryClient:
    """The requests of one operation. They share one timeout, which includes rate limit delays."""

    def __init__(self) -> None:
        self.deadline = time.monotonic() + TIMEOUT_SECONDS

    def fetch_record(
        self,
        path: str,
        serializer_class: type[Serializer[Any]],
        params: Mapping[str, str] | None = None,
    ) -> dict[str, Any] | None:
        """Return the validated JSON body, or None for a 404."""
        response = self.send_request(f"{API_URL}{path}", params, limit_name="open_library_api")
        if response is None:
            return None
        try:
            serializer = serializer_class(data=json.loads(response.content))
        except ValueError as error:
            raise CatalogProviderError(f"The body of {path} is not JSON.") from error
        if not serializer.is_valid():
            raise CatalogProviderError(f"The body of {path} is invalid: {serializer.errors}")
        return dict(serializer.validated_data)

    def fetch_cover(self, cover_id: str) -> bytes | None:
        # Without default=false, a missing cover is a placeholder image with status 200.
        response = self.send_request(
            f"{COVERS_URL}/b/id/{cover_id}-L.jpg",
            {"default": "false"},
            limit_name="open_library_covers",
        )
        if response is None:
            return None
        content_type = response.headers.get("Content-Type", "")
        if not content_type.startswith("image/"):
            raise CatalogProviderError(f"Cover {cover_id} has Content-Type {content_type!r}.")
        return response.content

    def send_request(
        self, url: str, params: Mapping[str, str] | None, *, limit_name: str
    ) -> requests.Response | None:
        self.wait_for_rate_limit(limit_name)
        try:
            response = requests.get(
                url,
                params=params,
                # Open Library allows identified clients three times the default request rate.
                headers={"User-Agent": f"Shelfhop ({settings.CONTACT_EMAIL})"},
                timeout=self.get_remaining_seconds(),
            )
        except requests.RequestException as error:
            # The exception's own text holds the query string, which is a user's search.
            raise CatalogProviderError(f"GET {url} failed: {type(error).__name__}.") from None
        if response.status_code == HTTPStatus.NOT_FOUND:
            return None
        if response.status_code != HTTPStatus.OK:
            raise CatalogProviderError(f"GET {url} returned status {response.status_code}.")
        return response

    def wait_for_rate_limit(self, limit_name: str) -> None:
        while True:
            try:
                enforce_rate_limit(limit_name, "server")
            except RateLimitedError as error:
                if error.retry_after_seconds >= self.get_remaining_seconds():
                    raise CatalogProviderError(error.message) from error
                time.sleep(error.retry_after_seconds)
            else:
                return

    def get_remaining_seconds(self) -> float:
        remaining_seconds = self.deadline - time.monotonic()
        if remaining_seconds <= 0:
            raise CatalogProviderError(f"The operation exceeded its {TIMEOUT_SECONDS} s timeout.")
        return remaining_seconds
