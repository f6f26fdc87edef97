import django.contrib.postgres.fields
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
            name='Report',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('target_type', models.CharField(choices=[('user', 'User'), ('listing', 'Listing'), ('message', 'Message'), ('board_post', 'Board Post'), ('thread_post', 'Thread Post'), ('community', 'Community')], max_length=11)),
                ('target_id', models.UUIDField()),
                ('content', models.TextField(blank=True, help_text='A copy of the target, made when reported.')),
                ('photo_keys', django.contrib.postgres.fields.ArrayField(base_field=models.CharField(max_length=64), default=list, help_text='Copies, kept until the review.', size=None)),
                ('reason', models.CharField(choices=[('spam', 'Spam'), ('harassment', 'Harassment'), ('inappropriate', 'Inappropriate'), ('scam', 'Scam'), ('unsafe', 'Unsafe'), ('other', 'Other')], max_length=13)),
                ('details', models.CharField(blank=True, max_length=500)),
                ('status', models.CharField(choices=[('open', 'Open'), ('restored', 'Restored'), ('removed', 'Removed'), ('suspended', 'Author suspended')], default='open', max_length=9)),
                ('created_at', models.DateTimeField(auto_now_add=True)),
                ('reviewed_at', models.DateTimeField(blank=True, null=True)),
                ('author', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to=settings.AUTH_USER_MODEL)),
                ('reporter', models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='+', to=settings.AUTH_USER_MODEL)),
                ('reviewed_by', models.ForeignKey(blank=True, null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to=settings.AUTH_USER_MODEL)),
            ],
            options={
                'indexes': [models.Index(condition=models.Q(('status', 'open')), fields=['target_id'], name='report_open')],
                'constraints': [models.UniqueConstraint(fields=('reporter', 'target_type', 'target_id'), name='report_unique')],
            },
        ),
    ]
