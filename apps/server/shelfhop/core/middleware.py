import time
import uuid
from collections.abc import Callable
from dataclasses import dataclass

import structlog
from django.http import HttpRequest, HttpResponseBase

from shelfhop.core.errors import PayloadTooLargeError
from shelfhop.core.exception_handling import render_error

MAX_JSON_BODY_BYTES = 256 * 1024
MAX_MULTIPART_BODY_BYTES = 16 * 1024 * 1024  # One 15 MB image and its multipart framing.

logger = structlog.get_logger(__name__)


@dataclass
class RequestLogMiddleware:
    """Logs one line a request. The query string is omitted: it holds text and coordinates."""

    get_response: Callable[[HttpRequest], HttpResponseBase]

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        request_id = uuid.uuid4().hex
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        response = self.get_response(request)
        logger.info(
            "request_finished",
            method=request.method,
            route=request.resolver_match.route if request.resolver_match else None,
            status=response.status_code,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )
        response["X-Request-ID"] = request_id
        return response


@dataclass
class BodySizeLimitMiddleware:
    """Refuses an oversized request from its Content-Length, before the body is read."""

    get_response: Callable[[HttpRequest], HttpResponseBase]

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        is_multipart = request.content_type == "multipart/form-data"
        max_bytes = MAX_MULTIPART_BODY_BYTES if is_multipart else MAX_JSON_BODY_BYTES
        content_length = int(request.META.get("CONTENT_LENGTH") or 0)
        if content_length > max_bytes:
            message = f"Content-Length must be at most {max_bytes}, got {content_length}."
            return render_error(PayloadTooLargeError(message))
        return self.get_response(request)
