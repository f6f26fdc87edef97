from django.db import migrations


class Migration(migrations.Migration):
    """Cuts words to the 200 characters of `build_search_text`, since a tsvector has a limit.

    It commits before the index is built, which would otherwise read the old rows too.
    """

    dependencies = [("catalog", "0001_initial")]

    operations = [
        migrations.RunSQL(
            r"""
            UPDATE catalog_book
            SET search_text = REGEXP_REPLACE(search_text, '([^ ]{200})[^ ]+', '\1', 'g')
            WHERE LENGTH(search_text) > 200
            """,
            reverse_sql=migrations.RunSQL.noop,
        ),
    ]
