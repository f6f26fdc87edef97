from collections.abc import Sequence
from typing import Any

from django.core.checks import CheckMessage, Error, Tags, register
from django.db import connections

from shelfhop.search.models import PostgresDatabase

UTF8_ENCODING_ID = 6
ASCII_ONLY_LOCALES = ("C", "POSIX")


@register(Tags.database)
def check_database_locale(
    databases: Sequence[str] | None = None, **kwargs: Any
) -> list[CheckMessage]:
    """Runs with `migrate` and `check --database`."""
    return [
        error
        for alias in databases or ()
        for database in PostgresDatabase.objects.using(alias).filter(
            name=connections[alias].settings_dict["NAME"]
        )
        for error in validate_database_locale(database)
    ]


def validate_database_locale(database: PostgresDatabase) -> list[CheckMessage]:
    # pg_trgm raises no error under such a locale; it skips the letters, and search scans the table.
    if database.encoding_id == UTF8_ENCODING_ID and database.lc_ctype not in ASCII_ONLY_LOCALES:
        return []
    return [
        Error(
            f"Database {database.name!r} cannot index non-Latin text: LC_CTYPE is "
            f"{database.lc_ctype!r} and the encoding id is {database.encoding_id}.",
            hint="Create the database with ENCODING UTF8 and an LC_CTYPE such as C.UTF-8.",
            id="search.E001",
        )
    ]
