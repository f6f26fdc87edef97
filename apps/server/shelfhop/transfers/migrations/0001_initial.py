import django.db.models.deletion
import uuid
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name='LibraryImport',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('state', models.CharField(choices=[('uploaded', 'Uploaded'), ('running', 'Running'), ('completed', 'Completed'), ('failed', 'Failed')], default='uploaded', max_length=9)),
                ('format', models.CharField(choices=[('goodreads', 'Goodreads'), ('storygraph', 'Storygraph'), ('librarything', 'Librarything'), ('shelfhop', 'Shelfhop'), ('plain', 'Plain')], max_length=12)),
                ('rows', models.JSONField(help_text='`ImportRow`s. Emptied when the import completes.')),
                ('row_count', models.PositiveIntegerField()),
                ('invalid_isbn_row_count', models.PositiveIntegerField()),
                ('shelves', models.JSONField(help_text='`ShelfSummary`s, largest first.')),
                ('options', models.JSONField(help_text='`ImportOptions`.', null=True)),
                ('progress', models.FloatField(default=0)),
                ('result', models.JSONField(help_text='`ImportResult`.', null=True)),
                ('updated_at', models.DateTimeField(auto_now=True)),
                ('owner', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='library_imports', to=settings.AUTH_USER_MODEL)),
            ],
            options={
                'abstract': False,
            },
        ),
    ]
