"""Turns exceptions into the API's error body, for HTTP and for socket acknowledgements."""

from collections.abc import Iterator
from typing import Any

import structlog
from django.core.exceptions import ObjectDoesNotExist
from django.db import OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response

from shelfhop.core import errors

logger = structlog.get_logger(__name__)


def convert_exception(exception: Exception) -> errors.ApiError | None:
    """Return the `ApiError` for an expected exception, and None for a programming error."""
    match exception:
        case errors.ApiError():
            return exception
        case exceptions.ValidationError():
            fields: dict[str, list[str]] = {}
            for field_path, message in flatten_error_detail(exception.detail):
                fields.setdefault(field_path, []).append(message)
            return errors.InvalidInputError(fields)
        case Http404() | ObjectDoesNotExist() | exceptions.NotFound():
            return errors.NotFoundError()
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return errors.NotAuthenticatedError()
        case exceptions.PermissionDenied():
            return errors.PermissionDeniedError()
        case exceptions.MethodNotAllowed():
            return errors.MethodNotAllowedError(str(exception))
        case exceptions.APIException():
            return errors.MalformedRequestError(str(exception))
        case OperationalError():
            logger.error("database_unavailable", cause=type(exception.__cause__).__name__)
            return errors.ServiceUnavailableError()
        case _:
            return None


def flatten_error_detail(detail: object, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    if isinstance(detail, dict):
        for key, nested_detail in detail.items():
            # An integer key is a list index; its error belongs to the list's field.
            nested_path = path if isinstance(key, int) else (*path, key)
            yield from flatten_error_detail(nested_detail, nested_path)
    elif isinstance(detail, list):
        for nested_detail in detail:
            yield from flatten_error_detail(nested_detail, path)
    else:
        yield ".".join(path) or "non_field_errors", str(detail)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    error = convert_exception(exception)
    if error is None:
        return None
    response = Response(error.serialize(), status=error.status_code)
    if isinstance(error, errors.RateLimitedError):
        response["Retry-After"] = str(error.retry_after_seconds)
    if isinstance(error, errors.NotAuthenticatedError):
        response["WWW-Authenticate"] = "Bearer"
    return response


def render_error(error: errors.ApiError) -> JsonResponse:
    return JsonResponse(error.serialize(), status=error.status_code)


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(errors.MalformedRequestError())


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(errors.NotFoundError())


def render_server_error(request: HttpRequest) -> JsonResponse:
    return render_error(errors.ServerError())
