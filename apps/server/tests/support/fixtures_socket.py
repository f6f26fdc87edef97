import socket
import threading

import pytest
import uvicorn

from shelfhop.accounts.services.sessions import create_session
from tests.support.sockets import SocketClient


@pytest.fixture(scope="session")
def server_url():
    """The ASGI application on a real port, in a thread of the test process."""
    from config.asgi import application

    listener = socket.create_server(("127.0.0.1", 0))
    config = uvicorn.Config(application, log_config=None, timeout_graceful_shutdown=1)
    server = uvicorn.Server(config)
    thread = threading.Thread(target=server.run, args=([listener],), daemon=True)
    thread.start()
    yield f"http://127.0.0.1:{listener.getsockname()[1]}"
    server.should_exit = True
    thread.join()


@pytest.fixture
def connect_socket(server_url, transactional_db):
    """Return a function that opens a socket for a user, or with a given token."""
    clients = []

    def connect(user=None, *, token=None):
        clients.append(SocketClient(server_url, token or create_session(user=user).access))
        return clients[-1]

    yield connect
    for socket_client in clients:
        socket_client.client.disconnect()
