from django.db import migrations


class Migration(migrations.Migration):
    """An index-only scan reads each page that changed since the last vacuum.

    By default, PostgreSQL vacuums only after a fifth of the rows have changed.
    """

    dependencies = [("library", "0004_item_search_indexes")]

    operations = [
        migrations.RunSQL(
            "ALTER TABLE library_libraryitem SET "
            "(autovacuum_vacuum_scale_factor = 0.02, autovacuum_vacuum_insert_scale_factor = 0.02)",
            reverse_sql="ALTER TABLE library_libraryitem RESET "
            "(autovacuum_vacuum_scale_factor, autovacuum_vacuum_insert_scale_factor)",
        )
    ]
