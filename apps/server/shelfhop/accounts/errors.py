from shelfhop.core.errors import ApiError


class InvalidCredentialsError(ApiError):
    # Not 401: the app reserves that status for an expired or revoked session.
    status_code = 400
    code = "invalid_credentials"
    default_message = "email and password do not match an account."


class AccountSuspendedError(ApiError):
    status_code = 403
    code = "account_suspended"
    default_message = "The account is suspended."


class ProfileIncompleteError(ApiError):
    status_code = 403
    code = "profile_incomplete"
    default_message = "The user has no profile; call PUT /me first."


class CodeIncorrectError(ApiError):
    status_code = 400
    code = "code_incorrect"
    default_message = "code does not match."


class CodeExpiredError(ApiError):
    status_code = 400
    code = "code_expired"
    default_message = "code has expired, was already used or was never sent."


class CodeAttemptsExceededError(ApiError):
    status_code = 400
    code = "code_attempts_exceeded"
    default_message = "code has no attempts left; request a new one."


class PhoneSignInUnavailableError(ApiError):
    status_code = 409
    code = "phone_sign_in_unavailable"
    default_message = "SMS_GATEWAY_URL is not configured."
