import pytest
from django.apps import apps

from shelfhop.core.redis import build_redis_key, get_redis
from tests.accounts.factories import PASSWORD
from tests.support import scenario as scenario_values
from tests.support.clients import create_client
from tests.support.scenario import create_scenario

RATING_COMMENT = "A comment by the owner"
ERASED_TEXTS = [
    *scenario_values.OWNER_NAME.split(),
    scenario_values.OWNER_EMAIL,
    scenario_values.OWNER_PHONE,
    scenario_values.POST_TEXT,
    scenario_values.NOTE_TEXT,
    RATING_COMMENT,
]


@pytest.fixture
def scenario():
    """A scenario whose owner has also completed and rated an exchange, then deleted the account."""
    scenario = create_scenario()
    exchange_id = scenario.ids["exchange_id"]
    for client in (scenario.owner_client, create_client(scenario.peer)):
        client.post(f"/exchanges/{exchange_id}/complete")
    rating = {"exchange_id": exchange_id, "stars": 5, "comment": RATING_COMMENT}
    assert scenario.owner_client.post("/ratings", rating).status_code == 201
    assert scenario.owner_client.delete("/me").status_code == 204
    return scenario


def list_stored_rows():
    return [(model.__name__, row) for model in apps.get_models() for row in model.objects.values()]


def dump_redis():
    redis = get_redis()
    read_functions = {
        "string": redis.get,
        "hash": redis.hgetall,
        "set": redis.smembers,
        "list": lambda key: redis.lrange(key, 0, -1),
        "zset": lambda key: redis.zrange(key, 0, -1),
    }
    return str(
        {key: read_functions[redis.type(key)](key) for key in redis.keys(build_redis_key("*"))}
    )


def test_no_table_holds_the_text_or_contact_details(scenario):
    rows = list_stored_rows()

    assert [row for row in rows if any(text in str(row) for text in ERASED_TEXTS)] == []


def test_no_table_holds_the_position(scenario):
    rows = list_stored_rows()

    assert [name for name, row in rows if scenario_values.OWNER_CELL[0] in row.values()] == []


def test_no_file_remains(scenario, media_root):
    assert [path for path in media_root.rglob("*") if path.is_file()] == []


def test_no_redis_key_holds_the_user(scenario):
    dump = dump_redis()

    assert [text for text in [*ERASED_TEXTS, str(scenario.owner.id)] if text in dump] == []


def test_peer_keeps_the_chat_under_a_neutral_name(scenario):
    conversations = create_client(scenario.peer).get("/conversations").json()["results"]

    assert [conversation["peer"]["display_name"] for conversation in conversations] == [
        "Deleted reader"
    ]


def test_email_can_register_again(scenario, guest_client):
    body = {"email": scenario_values.OWNER_EMAIL, "password": PASSWORD}

    assert guest_client.post("/auth/register", body).status_code == 201
