import django.contrib.postgres.fields
import django.contrib.postgres.indexes
import django.db.models.deletion
import django.db.models.functions.text
import uuid
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
    ]

    operations = [
        migrations.CreateModel(
            name='Work',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('key', models.TextField()),
            ],
            options={
                'abstract': False,
            },
        ),
        migrations.CreateModel(
            name='SearchWord',
            fields=[
                ('text', models.CharField(max_length=40, primary_key=True, serialize=False)),
                ('edit_keys', django.contrib.postgres.fields.ArrayField(base_field=models.TextField(), default=list, size=None)),
            ],
            options={
                'indexes': [django.contrib.postgres.indexes.GinIndex(fields=['edit_keys'], name='search_word_edit_keys')],
            },
        ),
        migrations.CreateModel(
            name='Book',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('source', models.CharField(choices=[('provider', 'Provider'), ('user', 'User')], max_length=8)),
                ('isbn13', models.CharField(max_length=13, null=True)),
                ('title', models.CharField(max_length=300)),
                ('authors', django.contrib.postgres.fields.ArrayField(base_field=models.CharField(max_length=200), default=list, size=None)),
                ('language', models.CharField(blank=True, max_length=2)),
                ('genres', django.contrib.postgres.fields.ArrayField(base_field=models.CharField(choices=[('fiction', 'Fiction'), ('classics', 'Classics'), ('fantasy', 'Fantasy'), ('science_fiction', 'Science Fiction'), ('mystery', 'Mystery'), ('thriller', 'Thriller'), ('horror', 'Horror'), ('romance', 'Romance'), ('historical_fiction', 'Historical Fiction'), ('adventure', 'Adventure'), ('young_adult', 'Young Adult'), ('children', 'Children'), ('comics', 'Comics'), ('poetry', 'Poetry'), ('drama', 'Drama'), ('biography', 'Biography'), ('history', 'History'), ('science', 'Science'), ('philosophy', 'Philosophy'), ('self_help', 'Self Help'), ('business', 'Business'), ('art', 'Art'), ('cooking', 'Cooking'), ('travel', 'Travel'), ('nonfiction', 'Nonfiction')], max_length=20), default=list, size=None)),
                ('cover_id', models.CharField(blank=True, max_length=40)),
                ('cover_key', models.CharField(blank=True, max_length=64)),
                ('normalized_title', models.TextField()),
                ('search_text', models.TextField()),
                ('enrichment_due_at', models.DateTimeField(help_text='Null when nothing is missing.', null=True)),
                ('work', models.ForeignKey(on_delete=django.db.models.deletion.PROTECT, related_name='books', to='catalog.work')),
            ],
            options={
                'indexes': [django.contrib.postgres.indexes.GinIndex(fields=['search_text'], name='book_search_text', opclasses=['gin_trgm_ops']), django.contrib.postgres.indexes.GinIndex(models.Func(django.db.models.functions.text.Trim('search_text'), models.Value(' '), function='STRING_TO_ARRAY', output_field=django.contrib.postgres.fields.ArrayField(base_field=models.TextField(), size=None)), name='book_words'), models.Index(fields=['normalized_title'], name='book_normalized_title'), models.Index(fields=['isbn13'], name='book_isbn13'), models.Index(condition=models.Q(('enrichment_due_at__isnull', False)), fields=['enrichment_due_at'], name='book_enrichment_due')],
            },
        ),
    ]
