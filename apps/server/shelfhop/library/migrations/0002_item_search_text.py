from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("catalog", "0002_book_word_vector"), ("library", "0001_initial")]

    operations = [
        migrations.RemoveIndex(model_name="libraryitem", name="item_listed_cell"),
        migrations.AddField(
            model_name="libraryitem",
            name="search_text",
            field=models.CharField(max_length=200, null=True),
        ),
        # Only offers are searched. Any other item gets the text when it becomes an offer.
        migrations.RunSQL(
            """
            UPDATE library_libraryitem AS item SET search_text = book.search_text
            FROM catalog_book AS book
            WHERE book.id = item.book_id AND item.kind = 'offered'
                AND LENGTH(book.search_text) <= 200
            """,
            reverse_sql=migrations.RunSQL.noop,
        ),
    ]
