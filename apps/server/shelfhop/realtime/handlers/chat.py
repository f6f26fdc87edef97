from shelfhop.chat.events import MESSAGE_SEND
from shelfhop.chat.models import Message
from shelfhop.chat.services import send_message
from shelfhop.realtime.dispatch import SocketRequest, register_handler


@register_handler(MESSAGE_SEND)
def handle_message_send(request: SocketRequest) -> Message:
    return send_message(
        user=request.user,
        message_id=request.payload["id"],
        conversation_id=request.payload["conversation_id"],
        body=request.payload["body"],
    )
