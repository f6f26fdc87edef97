from shelfhop.core.errors import ApiError


class ConversationClosedError(ApiError):
    status_code = 409
    code = "conversation_closed"
    default_message = "A block exists between the users, or the peer is deleted or suspended."
