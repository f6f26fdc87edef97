import pytest
from django.core.checks import Tags, run_checks

from shelfhop.search.checks import UTF8_ENCODING_ID, validate_database_locale
from shelfhop.search.models import PostgresDatabase

SQL_ASCII_ENCODING_ID = 0


def test_configured_database_passes():
    assert run_checks(tags=[Tags.database], databases=["default"]) == []


@pytest.mark.parametrize(
    ("lc_ctype", "encoding_id"),
    [("C", UTF8_ENCODING_ID), ("POSIX", UTF8_ENCODING_ID), ("C.UTF-8", SQL_ASCII_ENCODING_ID)],
)
def test_ascii_only_database_is_refused(lc_ctype, encoding_id):
    database = PostgresDatabase(name="shelfhop", lc_ctype=lc_ctype, encoding_id=encoding_id)

    assert [error.id for error in validate_database_locale(database)] == ["search.E001"]
