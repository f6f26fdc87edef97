from shelfhop.core.errors import ApiError


class DuplicateItemError(ApiError):
    status_code = 409
    code = "duplicate_item"
    default_message = "The user already has an item of this kind for the book."


class ItemLockedError(ApiError):
    status_code = 409
    code = "item_locked"
    default_message = "book, kind and condition cannot change while the item is reserved."


class PhotoLimitError(ApiError):
    status_code = 409
    code = "photo_limit_reached"
    default_message = "The item already has the maximum number of photos."
