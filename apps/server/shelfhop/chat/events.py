from shelfhop.chat.serializers import MessageSerializer, NewMessageSerializer, ReadReceiptSerializer
from shelfhop.core.socket_events import ClientEvent, ServerEvent

MESSAGE_SEND = ClientEvent("message:send", NewMessageSerializer, MessageSerializer)
MESSAGE_NEW = ServerEvent("message:new", MessageSerializer)
MESSAGE_READ = ServerEvent("message:read", ReadReceiptSerializer)
