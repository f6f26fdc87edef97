from shelfhop.core.errors import ApiError


class MembershipRequiredError(ApiError):
    status_code = 403
    code = "membership_required"
    default_message = "The user is not an active member of the community."


class AdminRequiredError(ApiError):
    status_code = 403
    code = "admin_required"
    default_message = "The user is not the admin of the community."


class PostingUnavailableError(ApiError):
    status_code = 403
    code = "posting_unavailable"
    default_message = "A block exists between the user and the admin of the community."


class MembershipRemovedError(ApiError):
    status_code = 403
    code = "membership_removed"
    default_message = "The admin removed the user from the community."
