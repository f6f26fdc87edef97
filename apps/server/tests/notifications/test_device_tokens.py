from shelfhop.notifications.models import DeviceToken


def register_token(client, token="device-1"):
    client.put("/device-tokens", {"token": token, "platform": "ios"})


def test_token_belongs_to_the_last_account_that_registered_it(api_client, other_client, other_user):
    register_token(api_client)

    register_token(other_client)

    assert DeviceToken.objects.get().session.user == other_user


def test_new_token_replaces_the_earlier_token_of_the_session(api_client):
    register_token(api_client, "device-1")

    register_token(api_client, "device-2")

    assert DeviceToken.objects.get().token == "device-2"


def test_sign_out_deletes_the_token(api_client):
    register_token(api_client)

    api_client.post("/auth/logout")

    assert not DeviceToken.objects.exists()
