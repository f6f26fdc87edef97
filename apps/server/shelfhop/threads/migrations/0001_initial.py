import django.db.models.deletion
import django.utils.timezone
import uuid
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('catalog', '0001_initial'),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name='Presence',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('city_id', models.PositiveIntegerField()),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now)),
                ('user', models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='+', to=settings.AUTH_USER_MODEL)),
                ('work', models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='+', to='catalog.work')),
            ],
            options={
                'indexes': [models.Index(fields=['work', 'city_id', '-created_at', '-id'], include=('user',), name='presence_newest')],
                'constraints': [models.UniqueConstraint(fields=('user', 'work'), name='presence_unique')],
            },
        ),
        migrations.CreateModel(
            name='PresenceCount',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('city_id', models.PositiveIntegerField()),
                ('user_count', models.PositiveIntegerField(default=0)),
                ('book', models.ForeignKey(on_delete=django.db.models.deletion.PROTECT, related_name='+', to='catalog.book')),
                ('work', models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='+', to='catalog.work')),
            ],
            options={
                'indexes': [models.Index(condition=models.Q(('user_count__gt', 0)), fields=['city_id', '-user_count', 'id'], name='presence_count_ranking')],
                'constraints': [models.UniqueConstraint(fields=('work', 'city_id'), name='presence_count_unique')],
            },
        ),
        migrations.CreateModel(
            name='ThreadPost',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('is_hidden', models.BooleanField(default=False, help_text='Hidden by reports, until reviewed.')),
                ('is_removed', models.BooleanField(default=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now)),
                ('city_id', models.PositiveIntegerField()),
                ('text', models.CharField(max_length=1000)),
                ('is_spoiler', models.BooleanField(default=False)),
                ('author', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to=settings.AUTH_USER_MODEL)),
                ('work', models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='+', to='catalog.work')),
            ],
            options={
                'indexes': [models.Index(fields=['work', 'city_id', '-created_at', '-id'], name='thread_post_newest')],
            },
        ),
    ]
