"""One service: Socket.IO on the event loop, and Django as WSGI on a thread pool."""

import os

import socketio
from a2wsgi import WSGIMiddleware
from django.conf import settings
from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
wsgi_application = get_wsgi_application()

# The handlers import models, which requires the Django set-up above.
from shelfhop.realtime.server import create_socket_server  # noqa: E402

application = socketio.ASGIApp(
    create_socket_server(),
    WSGIMiddleware(wsgi_application, workers=settings.HTTP_THREAD_COUNT),  # type: ignore[arg-type]
)
