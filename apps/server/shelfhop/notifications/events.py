from shelfhop.core.socket_events import ServerEvent
from shelfhop.notifications.serializers import NotificationSerializer

NOTIFICATION_NEW = ServerEvent("notification:new", NotificationSerializer)
