import yaml
from django.conf import settings

from shelfhop.catalog.models import Book
from tests.accounts.factories import BlockFactory, UserFactory
from tests.library.factories import WantedItemFactory
from tests.support import scenario as scenario_values

SCHEMA = yaml.load((settings.BASE_DIR / "openapi.yaml").read_text(), yaml.CSafeLoader)
PRIVATE_TEXTS = [
    scenario_values.OWNER_EMAIL,
    scenario_values.OWNER_PHONE,
    scenario_values.MESSAGE_TEXT,
    scenario_values.MEETING_LABEL,
    scenario_values.READ_TITLE,
]
SHARED_TEXTS = [scenario_values.OWNER_NAME, scenario_values.POST_TEXT, scenario_values.NOTE_TEXT]
FORBIDDEN_TEXTS = {"unrelated": PRIVATE_TEXTS, "blocked": PRIVATE_TEXTS + SHARED_TEXTS}


def fill_in_ids(values, ids):
    return {
        name: value.format_map(ids) if isinstance(value, str) else value
        for name, value in values.items()
    }


def create_caller(role, scenario):
    """The caller wants the owner's book, so that the owner would appear in the match list."""
    caller = UserFactory()
    WantedItemFactory(owner=caller, book=Book.objects.get(id=scenario.ids["book_id"]))
    if role == "blocked":
        BlockFactory(blocker=scenario.owner, blocked=caller)
    return caller
