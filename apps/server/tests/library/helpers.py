import io
from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def post_item(client, **fields):
    body = {"id": str(uuid4()), "kind": "offered", "condition": "good", **fields}
    if "book_id" not in body:
        body.setdefault("book", {"title": "Emma", "authors": ["Jane Austen"], "language": "en"})
    return client.post("/library-items", body)


def put_item(client, item, **changes):
    body = {"kind": item.kind, "condition": item.condition, "mode": item.mode, **changes}
    if "book" not in body:
        body.setdefault("book_id", str(item.book_id))
    return client.put(f"/library-items/{item.id}", body)


def list_items(client, kind="offered", **query):
    return client.get("/library-items", {"kind": kind, **query})


def encode_jpeg(**options):
    buffer = io.BytesIO()
    Image.new("RGB", (40, 20)).save(buffer, "JPEG", **options)
    return buffer.getvalue()


def put_photo(client, item, *, photo_id=None, content=None, name="photo.jpg", **headers):
    return client.put(
        f"/library-items/{item.id}/photos/{photo_id or uuid4()}",
        {"file": SimpleUploadedFile(name, content or encode_jpeg())},
        format="multipart",
        **headers,
    )
