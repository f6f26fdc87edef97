from shelfhop.catalog.open_library.client import API_URL

ISBN = "9781250313195"
SEARCH_URL = f"{API_URL}/search.json"
EDITION_URL = f"{API_URL}/isbn/{ISBN}.json"


def build_work(*, edition=None, **fields):
    edition_fields = {"title": "The Salt Road", "language": ["eng"], "isbn": [ISBN]}
    return {
        "key": "/works/OL1W",
        "title": "La ruta de la sal",
        "author_name": ["Inés Varela"],
        "editions": {"docs": [edition_fields | (edition or {})]},
        **fields,
    }


def build_search_body(*works):
    return {"numFound": len(works), "docs": list(works)}
