"""Rows written with the schema of version 1.0.0, read through the API after migrating."""

import pytest
from django.core.management import call_command
from django.db import connection
from django.db.migrations.executor import MigrationExecutor

from shelfhop.library.models import LibraryItem
from tests.search.requests import get_titles

RELEASED_MIGRATIONS = [("library", "0001_initial"), ("catalog", "0001_initial")]
# 900 characters of three bytes: longer than a word of a tsvector.
LONG_WORD = "ಕ" * 900


@pytest.fixture
def upgraded_offers(transactional_db, other_user):
    executor = MigrationExecutor(connection)
    executor.migrate(RELEASED_MIGRATIONS)
    models = executor.loader.project_state(RELEASED_MIGRATIONS).apps
    for title, search_text in [("Emma", " emma jane austen "), ("Long", f" {LONG_WORD} jane ")]:
        work = models.get_model("catalog", "Work").objects.create(key=title)
        book = models.get_model("catalog", "Book").objects.create(
            work=work, title=title, search_text=search_text
        )
        models.get_model("library", "LibraryItem").objects.create(
            book=book,
            work=work,
            owner_id=other_user.id,
            **{"kind": "offered", "condition": "good", "mode": "give", "is_shared": True},
            **{name: getattr(other_user, name) for name in ("city_id", "cell_lat", "cell_lng")},
        )
    call_command("migrate", verbosity=0)


@pytest.mark.parametrize("text", ["jane", "ja"])
def test_offers_are_found(upgraded_offers, api_client, text):
    assert sorted(get_titles(api_client, text=text)) == ["Emma", "Long"]


def test_offer_gets_the_search_text_of_its_book(upgraded_offers):
    assert LibraryItem.objects.get(book__title="Emma").search_text == " emma jane austen "
