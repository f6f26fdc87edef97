from django.db import migrations, models

LISTED = models.Q(is_shared=True, kind="offered", status="available")


class Migration(migrations.Migration):
    dependencies = [("library", "0003_vacuum_items")]

    operations = [
        migrations.AddIndex(
            model_name="libraryitem",
            index=models.Index(
                fields=["cell_lat", "cell_lng", "language", "condition", "mode"],
                include=["id", "owner", "book", "genres", "search_text"],
                condition=LISTED,
                name="item_listed_cell",
            ),
        ),
        migrations.AddIndex(
            model_name="libraryitem",
            index=models.Index(
                fields=["language", "condition", "mode", "cell_lat", "cell_lng"],
                include=["id", "owner", "book", "genres", "search_text"],
                condition=LISTED,
                name="item_listed_language",
            ),
        ),
    ]
