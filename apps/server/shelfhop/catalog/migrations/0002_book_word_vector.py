from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVectorField
from django.db import migrations
from django.db.models import Case, Func, TextField, Value, When
from django.db.models.functions import Length, Trim
from django.db.models.lookups import GreaterThan

CUT_SEARCH_TEXT = Case(
    When(
        GreaterThan(Length("search_text"), 200),
        then=Func(
            "search_text",
            Value("([^ ]{200})[^ ]+"),
            Value(r"\1"),
            Value("g"),
            function="REGEXP_REPLACE",
            output_field=TextField(),
        ),
    ),
    default="search_text",
)


class Migration(migrations.Migration):
    dependencies = [("catalog", "0001_initial")]

    operations = [
        migrations.RemoveIndex(model_name="book", name="book_search_text"),
        migrations.RemoveIndex(model_name="book", name="book_words"),
        migrations.AddIndex(
            model_name="book",
            index=GinIndex(
                Func(
                    Func(Trim(CUT_SEARCH_TEXT), Value(" "), function="STRING_TO_ARRAY"),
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
