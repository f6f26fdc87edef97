"""One user who has an object of every type, all made through the API."""

import io
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from PIL import Image

from shelfhop.accounts.models import User
from shelfhop.chat.services import send_message
from tests.accounts.factories import MONTEVIDEO_ID, UserFactory
from tests.catalog.factories import BookFactory
from tests.support.clients import ApiClient, create_client

OWNER_NAME = "Quintessa Zabriskie"
OWNER_EMAIL = "quintessa@example.com"
OWNER_PHONE = "+59894231234"
OWNER_CELL = (-3487, -5613)
MESSAGE_TEXT = "A private message"
MEETING_LABEL = "A private meeting point"
READ_TITLE = "A privately read title"
POST_TEXT = "A post by the owner"
NOTE_TEXT = "A note by the owner"

COMMUNITY_BODY = {
    "name": "Riverside Readers",
    "type": "club",
    "city_id": MONTEVIDEO_ID,
    "description": "",
    "join_policy": "open",
}


@dataclass
class Scenario:
    owner: User
    owner_client: ApiClient
    peer: User
    # The value of each path parameter in the OpenAPI file.
    ids: dict


def build_photo_body():
    buffer = io.BytesIO()
    Image.new("RGB", (8, 8)).save(buffer, "PNG")
    return {"file": SimpleUploadedFile("photo.png", buffer.getvalue())}


def build_import_body():
    return {"file": SimpleUploadedFile("books.csv", b"title,author\nEmma,Jane Austen\n")}


def build_meeting_body():
    local_time = (timezone.now() + timedelta(days=2)).strftime("%Y-%m-%dT11:00")
    return {"label": MEETING_LABEL, "local_time": local_time, "pin": {"lat": -34.9, "lng": -56.2}}


def read_id(response):
    assert response.status_code < 300, response.content
    return response.json()["id"]


def create_item(client, *, kind, book, **fields):
    offer_fields = {"condition": "good", "mode": "either"} if kind == "offered" else {}
    body = {"id": uuid4(), "kind": kind, "book_id": book.id, **offer_fields, **fields}
    return read_id(client.post("/library-items", body))


def create_scenario():
    owner = UserFactory(
        display_name=OWNER_NAME,
        email=OWNER_EMAIL,
        phone=OWNER_PHONE,
        cell_lat=OWNER_CELL[0],
        cell_lng=OWNER_CELL[1],
    )
    peer = UserFactory()
    client, peer_client = create_client(owner), create_client(peer)
    book = BookFactory()

    read_id(client.put("/me/photo", build_photo_body(), format="multipart"))
    item_id, photo_id = create_item(client, kind="offered", book=book, note=NOTE_TEXT), uuid4()
    photo_path = f"/library-items/{item_id}/photos/{photo_id}"
    read_id(client.put(photo_path, build_photo_body(), format="multipart"))
    create_item(client, kind="reading", book=book)
    create_item(client, kind="read", book=BookFactory(title=READ_TITLE, source="user"))
    import_id = read_id(client.post("/imports", build_import_body(), format="multipart"))

    conversation_id = read_id(client.post("/conversations", {"user_id": peer.id}))
    send_message(user=owner, message_id=uuid4(), conversation_id=conversation_id, body=MESSAGE_TEXT)
    gift_id = create_item(client, kind="offered", book=BookFactory())
    proposal = {"conversation_id": conversation_id, "give_item_id": gift_id}
    exchange_id = read_id(client.post("/exchanges", proposal))
    read_id(peer_client.post(f"/exchanges/{exchange_id}/accept"))
    read_id(client.put(f"/exchanges/{exchange_id}/meeting", build_meeting_body()))

    community_id = read_id(client.post("/communities", COMMUNITY_BODY))
    read_id(peer_client.put(f"/communities/{community_id}/membership"))
    board_post = {"kind": "seeking", "text": POST_TEXT}
    board_post_id = read_id(client.post(f"/communities/{community_id}/posts", board_post))
    thread_post_id = read_id(client.post(f"/books/{book.id}/thread/posts", {"text": POST_TEXT}))

    ids = {
        "user_id": str(owner.id),
        "book_id": str(book.id),
        "isbn": "9781250313195",
        "item_id": item_id,
        "photo_id": str(photo_id),
        "import_id": import_id,
        "conversation_id": conversation_id,
        "exchange_id": exchange_id,
        "community_id": community_id,
        "board_post_id": board_post_id,
        "thread_post_id": thread_post_id,
    }
    return Scenario(owner=owner, owner_client=client, peer=peer, ids=ids)
