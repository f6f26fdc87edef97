from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVectorField
from django.db import migrations
from django.db.models import Func, Value
from django.db.models.functions import Trim


class Migration(migrations.Migration):
    dependencies = [("catalog", "0002_cut_long_words")]

    operations = [
        migrations.RemoveIndex(model_name="book", name="book_search_text"),
        migrations.RemoveIndex(model_name="book", name="book_words"),
        migrations.AddIndex(
            model_name="book",
            index=GinIndex(
                Func(
                    Func(Trim("search_text"), Value(" "), function="STRING_TO_ARRAY"),
                    function="ARRAY_TO_TSVECTOR",
                    output_field=SearchVectorField(),
                ),
                name="book_word_vector",
                gin_pending_list_limit=64,
            ),
        ),
        migrations.RemoveIndex(model_name="searchword", name="search_word_edit_keys"),
        migrations.AddIndex(
            model_name="searchword",
            index=GinIndex(
                fields=["edit_keys"], name="search_word_edit_keys", gin_pending_list_limit=64
            ),
        ),
        # The planner has no statistics for the indexed expression until then.
        migrations.RunSQL("ANALYZE catalog_book", reverse_sql=migrations.RunSQL.noop),
    ]
