from django.db import migrations


class Migration(migrations.Migration):
    """Drops the old row versions before they are indexed, and restores index-only scans."""

    atomic = False
    dependencies = [("library", "0002_item_search_text")]

    operations = [
        migrations.RunSQL("VACUUM ANALYZE library_libraryitem", reverse_sql=migrations.RunSQL.noop)
    ]
