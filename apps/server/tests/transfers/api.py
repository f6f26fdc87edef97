from django.core.files.uploadedfile import SimpleUploadedFile


def upload_file(client, content):
    data = content.encode() if isinstance(content, str) else content
    file = SimpleUploadedFile("books.csv", data, content_type="text/csv")
    return client.post("/imports", {"file": file}, format="multipart")


def start_import(client, import_id, kinds_by_shelf, **options):
    destinations = [{"shelf": shelf, "kind": kind} for shelf, kind in kinds_by_shelf.items()]
    return client.post(f"/imports/{import_id}/start", {"destinations": destinations, **options})


def import_file(client, content, kinds_by_shelf=None, **options):
    """Upload and import a file, to the suggested kinds by default, and return the result."""
    uploaded = upload_file(client, content).json()
    suggested_kinds = {
        shelf["name"]: shelf["suggested_kind"]
        for shelf in uploaded["shelves"]
        if shelf["suggested_kind"]
    }
    start_import(client, uploaded["id"], kinds_by_shelf or suggested_kinds, **options)
    return client.get(f"/imports/{uploaded['id']}").json()["result"]
