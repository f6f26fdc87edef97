"""API errors. Each subclass of `ApiError` adds its `code` to the OpenAPI enum `ErrorCode`."""

from typing import Any


class ApiError(Exception):
    """An expected refusal. `message` is for programmers; the app maps `code` to its own text."""

    status_code: int
    code: str
    default_message: str = "The request was refused."

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.default_message
        super().__init__(self.message)

    def serialize(self) -> dict[str, Any]:
        return {"code": self.code, "message": self.message}


class InvalidInputError(ApiError):
    """`fields` maps a field's dotted path to messages that the app shows beside it."""

    status_code = 400
    code = "invalid_input"

    def __init__(self, fields: dict[str, list[str]]) -> None:
        super().__init__(f"Invalid value for: {', '.join(fields)}.")
        self.fields = fields

    def serialize(self) -> dict[str, Any]:
        return {**super().serialize(), "fields": self.fields}


class MalformedRequestError(ApiError):
    status_code = 400
    code = "malformed_request"
    default_message = "The request could not be parsed."


class NotAuthenticatedError(ApiError):
    status_code = 401
    code = "not_authenticated"
    default_message = "The token is missing, invalid, expired or revoked."


class PermissionDeniedError(ApiError):
    status_code = 403
    code = "permission_denied"
    default_message = "The user may not perform this action."


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    default_message = "The object does not exist or is not visible to the user."


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, *, limit_name: str, retry_after_seconds: int) -> None:
        super().__init__(f"Rate limit {limit_name} exceeded; retry in {retry_after_seconds} s.")
        self.retry_after_seconds = retry_after_seconds

    def serialize(self) -> dict[str, Any]:
        return {**super().serialize(), "retry_after_seconds": self.retry_after_seconds}


class ServerError(ApiError):
    status_code = 500
    code = "server_error"
    default_message = "An unexpected error occurred."


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    default_message = "A service that the request depends on is unavailable."
