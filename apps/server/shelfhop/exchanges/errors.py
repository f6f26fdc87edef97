from shelfhop.core.errors import ApiError


class ItemReservedError(ApiError):
    status_code = 409
    code = "item_reserved"
    default_message = "An item is reserved by another exchange."


class ItemUnavailableError(ApiError):
    status_code = 409
    code = "item_unavailable"
    default_message = "An item is gone or no longer offered."


class GiftNotOfferedError(ApiError):
    status_code = 409
    code = "gift_not_offered"
    default_message = "Requesting a gift needs an item whose mode is give or either."


class DuplicateExchangeError(ApiError):
    status_code = 409
    code = "duplicate_exchange"
    default_message = "The peer has an open proposal for the same items."


class InvalidTransitionError(ApiError):
    status_code = 409
    code = "invalid_transition"


class RatingUnavailableError(ApiError):
    status_code = 409
    code = "rating_unavailable"
    default_message = "A rating needs an exchange with an existing user, completed within 30 days."


class AlreadyRatedError(ApiError):
    status_code = 409
    code = "already_rated"
    default_message = "The user has rated this exchange with different values."
