"""One service: Socket.IO on the event loop, and Django as WSGI on a thread pool."""

import gc
import os
from importlib import import_module

import socketio
from a2wsgi import WSGIMiddleware
from django.conf import settings
from django.core.wsgi import get_wsgi_application

from shelfhop.cities.registry import load_cities

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
wsgi_application = get_wsgi_application()

# The handlers import models, which requires the Django set-up above.
from shelfhop.realtime.server import create_socket_server  # noqa: E402

application = socketio.ASGIApp(
    create_socket_server(),
    WSGIMiddleware(wsgi_application, workers=settings.HTTP_THREAD_COUNT),  # type: ignore[arg-type]
)

# A full collection pauses every thread. Load the long-lived objects, and exempt them from it.
import_module(settings.ROOT_URLCONF)
load_cities()
gc.freeze()
# Its duration still grows with the socket count, and a threshold above the default 700 makes it
# less frequent. A much higher one would keep more closed sockets in memory.
gc.set_threshold(3000)
