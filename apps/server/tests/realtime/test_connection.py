import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from shelfhop.accounts.models import VerificationCode
from shelfhop.accounts.services.codes import issue_code
from shelfhop.accounts.services.lifecycle import set_suspension
from tests.support.clients import ApiClient


def sign_out(client, user):
    client.post("/auth/logout")


def delete_account(client, user):
    client.delete("/me")


def suspend_user(client, user):
    set_suspension(user_id=user.id, is_suspended=True)


def reset_password(client, user):
    code = issue_code(purpose=VerificationCode.Purpose.PASSWORD_RESET, destination=user.email)
    body = {"email": user.email, "code": code, "password": "a brand new password"}
    ApiClient().post("/auth/password/reset", body)


REVOCATIONS = [sign_out, delete_account, suspend_user, reset_password]


def test_refresh_token_cannot_open_a_socket(connect_socket, api_client):
    with pytest.raises(SocketConnectionError):
        connect_socket(token=api_client.tokens.refresh)


@pytest.mark.parametrize("token", ["not a token", 7, {"nested": True}])
def test_malformed_token_cannot_open_a_socket(connect_socket, token):
    with pytest.raises(SocketConnectionError):
        connect_socket(token=token)


@pytest.mark.parametrize("revoke", REVOCATIONS)
def test_revocation_closes_the_open_socket(connect_socket, api_client, user, revoke):
    socket = connect_socket(token=api_client.tokens.access)

    revoke(api_client, user)

    assert socket.wait_for_disconnect()


@pytest.mark.parametrize("revoke", REVOCATIONS)
def test_revoked_token_stops_working(connect_socket, api_client, user, revoke):
    revoke(api_client, user)

    assert api_client.get("/me").status_code == 401
    with pytest.raises(SocketConnectionError):
        connect_socket(token=api_client.tokens.access)


def test_sign_out_leaves_the_socket_of_another_device_open(connect_socket, api_client, user):
    revoked_socket = connect_socket(token=api_client.tokens.access)
    other_socket = connect_socket(user)

    sign_out(api_client, user)

    assert revoked_socket.wait_for_disconnect()
    assert other_socket.call("unknown:event", {})["error"]["code"] == "not_found"


def test_oversized_frame_closes_the_socket(connect_socket, user):
    socket = connect_socket(user)

    socket.client.emit("message:send", {"body": "x" * 32 * 1024})

    assert socket.wait_for_disconnect()
