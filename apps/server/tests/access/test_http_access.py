import pytest

from tests.access.access_table import HTTP_ACCESS
from tests.access.callers import FORBIDDEN_TEXTS, SCHEMA, create_caller, fill_in_ids
from tests.support.clients import create_client

ROUTES = {
    operation["operationId"]: (method, path.removeprefix("/api/v1"))
    for path, path_item in SCHEMA["paths"].items()
    for method, operation in path_item.items()
}


def send_request(client, operation_id, ids):
    access = HTTP_ACCESS[operation_id]
    method, path = ROUTES[operation_id]
    post_id = ids["board_post_id" if path.startswith("/board-posts") else "thread_post_id"]
    path = path.replace("{post_id}", post_id).format_map(ids)
    if method == "get":
        return client.get(path, fill_in_ids(access.query, ids))
    body = access.body() if callable(access.body) else fill_in_ids(access.body or {}, ids)
    return getattr(client, method)(path, body, format="multipart" if "file" in body else "json")


def test_table_covers_every_operation():
    assert HTTP_ACCESS.keys() == ROUTES.keys()


@pytest.mark.parametrize("operation_id", HTTP_ACCESS)
def test_guest_access(guest_client, scenario, operation_id):
    access = HTTP_ACCESS[operation_id]

    response = send_request(guest_client, operation_id, scenario.ids)

    assert response.status_code == (access.unrelated if access.is_public else 401)


@pytest.mark.parametrize("role", ["unrelated", "blocked"])
@pytest.mark.parametrize("operation_id", HTTP_ACCESS)
def test_user_access(scenario, operation_id, role):
    client = create_client(create_caller(role, scenario))

    response = send_request(client, operation_id, scenario.ids)

    assert response.status_code == getattr(HTTP_ACCESS[operation_id], role)
    assert [text for text in FORBIDDEN_TEXTS[role] if text in response.getvalue().decode()] == []
