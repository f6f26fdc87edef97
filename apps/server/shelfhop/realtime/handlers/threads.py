from shelfhop.realtime.dispatch import SocketRequest, register_handler
from shelfhop.threads.events import PRESENCE_SET, THREAD_JOIN, THREAD_LEAVE
from shelfhop.threads.services.subscriptions import join_thread, leave_thread, set_presence


@register_handler(THREAD_JOIN)
def handle_thread_join(request: SocketRequest) -> None:
    join_thread(user=request.user, socket_id=request.socket_id, **request.payload)


@register_handler(THREAD_LEAVE)
def handle_thread_leave(request: SocketRequest) -> None:
    leave_thread(user=request.user, socket_id=request.socket_id, **request.payload)


@register_handler(PRESENCE_SET)
def handle_presence_set(request: SocketRequest) -> None:
    set_presence(user=request.user, **request.payload)
