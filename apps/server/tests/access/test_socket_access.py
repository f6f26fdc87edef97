import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.access.access_table import SOCKET_ACCESS
from tests.access.callers import FORBIDDEN_TEXTS, SCHEMA, create_caller, fill_in_ids
from tests.support.scenario import create_scenario
from tests.support.sockets import SocketClient


def test_table_covers_every_socket_event():
    assert (
        SOCKET_ACCESS.keys() == SCHEMA["components"]["schemas"]["ClientEvents"]["properties"].keys()
    )


def test_guest_cannot_open_a_socket(server_url):
    with pytest.raises(SocketConnectionError):
        SocketClient(server_url, token=None)


@pytest.mark.parametrize("role", ["unrelated", "blocked"])
@pytest.mark.parametrize("event_name", SOCKET_ACCESS)
def test_socket_access(connect_socket, event_name, role):
    scenario = create_scenario()
    socket = connect_socket(create_caller(role, scenario))
    access = SOCKET_ACCESS[event_name]

    acknowledgement = socket.call(event_name, fill_in_ids(access.body, scenario.ids))

    assert acknowledgement.get("error", {}).get("code") == getattr(access, role)
    assert [text for text in FORBIDDEN_TEXTS[role] if text in str(acknowledgement)] == []


@pytest.mark.parametrize("event_name", SOCKET_ACCESS)
def test_malformed_socket_payloads_get_an_error_acknowledgement(connect_socket, user, event_name):
    socket = connect_socket(user)
    wrong_types = {name: [{"nested": None}] for name in SOCKET_ACCESS[event_name].body}
    payloads = [None, "text", 7, [], ({}, {}), b"\x00", {}, wrong_types]

    codes = [socket.call(event_name, payload)["error"]["code"] for payload in payloads]

    assert codes == ["malformed_request"] * 6 + ["invalid_input"] * 2
