import django.contrib.postgres.fields
import django.db.models.deletion
import django.db.models.functions.comparison
import django.utils.timezone
import uuid
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('catalog', '0001_initial'),
        ('chat', '0001_initial'),
        ('library', '0001_initial'),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name='Exchange',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('kind', models.CharField(choices=[('two_way', 'Two Way'), ('offered_gift', 'Offered Gift'), ('requested_gift', 'Requested Gift')], max_length=14)),
                ('state', models.CharField(choices=[('proposed', 'Proposed'), ('accepted', 'Accepted'), ('declined', 'Declined'), ('cancelled', 'Cancelled'), ('meeting_set', 'Meeting Set'), ('completed_one', 'Completed One'), ('completed', 'Completed')], default='proposed', max_length=13)),
                ('cancellation_reason', models.CharField(choices=[('withdrawn', 'Withdrawn'), ('expired', 'Expired'), ('item_removed', 'Item Removed'), ('item_changed', 'Item Changed'), ('item_gone', 'Item Gone'), ('user_blocked', 'User Blocked'), ('user_deleted', 'User Deleted'), ('user_suspended', 'User Suspended')], max_length=14, null=True)),
                ('time_zone', models.CharField(max_length=64)),
                ('meeting_at', models.DateTimeField(null=True)),
                ('meeting_label', models.CharField(blank=True, max_length=80)),
                ('meeting_lat', models.FloatField(null=True)),
                ('meeting_lng', models.FloatField(null=True)),
                ('completed_at', models.DateTimeField(null=True)),
                ('pending_rater_ids', django.contrib.postgres.fields.ArrayField(base_field=models.UUIDField(), default=list, size=None)),
                ('expires_at', models.DateTimeField(null=True)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now)),
                ('updated_at', models.DateTimeField(default=django.utils.timezone.now)),
                ('conversation', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='exchanges', to='chat.conversation')),
                ('first_completed_by', models.ForeignKey(db_index=False, null=True, on_delete=django.db.models.deletion.CASCADE, related_name='+', to=settings.AUTH_USER_MODEL)),
                ('give_book', models.ForeignKey(on_delete=django.db.models.deletion.PROTECT, related_name='+', to='catalog.book')),
                ('give_item', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to='library.libraryitem')),
                ('proposer', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to=settings.AUTH_USER_MODEL)),
                ('receiver', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to=settings.AUTH_USER_MODEL)),
                ('return_book', models.ForeignKey(null=True, on_delete=django.db.models.deletion.PROTECT, related_name='+', to='catalog.book')),
                ('return_item', models.ForeignKey(null=True, on_delete=django.db.models.deletion.SET_NULL, related_name='+', to='library.libraryitem')),
            ],
        ),
        migrations.CreateModel(
            name='Rating',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('stars', models.PositiveSmallIntegerField()),
                ('comment', models.CharField(blank=True, max_length=300)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now)),
                ('exchange', models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='ratings', to='exchanges.exchange')),
                ('ratee', models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name='+', to=settings.AUTH_USER_MODEL)),
                ('rater', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='+', to=settings.AUTH_USER_MODEL)),
            ],
        ),
        migrations.CreateModel(
            name='Reminder',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('kind', models.CharField(choices=[('expiry', 'Expiry'), ('meeting', 'Meeting'), ('completion', 'Completion')], max_length=10)),
                ('due_at', models.DateTimeField(db_index=True)),
                ('exchange', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='reminders', to='exchanges.exchange')),
            ],
        ),
        migrations.CreateModel(
            name='Reservation',
            fields=[
                ('item', models.OneToOneField(on_delete=django.db.models.deletion.PROTECT, primary_key=True, related_name='+', serialize=False, to='library.libraryitem')),
                ('exchange', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='reservations', to='exchanges.exchange')),
            ],
        ),
        migrations.AddIndex(
            model_name='exchange',
            index=models.Index(condition=models.Q(('state__in', ('proposed', 'accepted', 'meeting_set', 'completed_one'))), fields=['expires_at'], name='exchange_expiry'),
        ),
        migrations.AddIndex(
            model_name='exchange',
            index=models.Index(condition=models.Q(('state', 'completed')), fields=['completed_at'], include=('proposer', 'receiver'), name='exchange_completed'),
        ),
        migrations.AddIndex(
            model_name='exchange',
            index=models.Index(condition=models.Q(('meeting_lat__isnull', False)), fields=['updated_at'], name='exchange_with_pin'),
        ),
        migrations.AddConstraint(
            model_name='exchange',
            constraint=models.CheckConstraint(condition=models.Q(('proposer', models.F('receiver')), _negated=True), name='exchange_distinct_users'),
        ),
        migrations.AddConstraint(
            model_name='exchange',
            constraint=models.CheckConstraint(condition=models.Q(models.Q(('kind', 'two_way'), ('return_book__isnull', False)), models.Q(models.Q(('kind', 'two_way'), _negated=True), ('return_book__isnull', True)), _connector='OR'), name='exchange_two_way_has_return_book'),
        ),
        migrations.AddConstraint(
            model_name='exchange',
            constraint=models.CheckConstraint(condition=models.Q(models.Q(('state__in', ('proposed', 'accepted', 'meeting_set', 'completed_one')), _negated=True), models.Q(('expires_at__isnull', False), ('give_item__isnull', False)), _connector='OR'), name='exchange_open_has_item_and_expiry'),
        ),
        migrations.AddConstraint(
            model_name='exchange',
            constraint=models.CheckConstraint(condition=models.Q(models.Q(('state', 'cancelled'), _negated=True), ('cancellation_reason__isnull', False), _connector='OR'), name='exchange_cancelled_has_reason'),
        ),
        migrations.AddConstraint(
            model_name='exchange',
            constraint=models.CheckConstraint(condition=models.Q(models.Q(('state', 'completed'), _negated=True), ('completed_at__isnull', False), _connector='OR'), name='exchange_completed_has_time'),
        ),
        migrations.AddConstraint(
            model_name='exchange',
            constraint=models.UniqueConstraint(models.F('conversation'), django.db.models.functions.comparison.Least('give_item', 'return_item'), django.db.models.functions.comparison.Greatest('give_item', 'return_item'), condition=models.Q(('state__in', ('proposed', 'accepted', 'meeting_set', 'completed_one'))), name='exchange_unique_open_items'),
        ),
        migrations.AddIndex(
            model_name='rating',
            index=models.Index(fields=['ratee', '-created_at'], name='rating_received'),
        ),
        migrations.AddConstraint(
            model_name='rating',
            constraint=models.UniqueConstraint(fields=('exchange', 'rater'), name='rating_unique_rater'),
        ),
        migrations.AddConstraint(
            model_name='rating',
            constraint=models.CheckConstraint(condition=models.Q(('stars__range', (1, 5))), name='rating_stars_range'),
        ),
        migrations.AddConstraint(
            model_name='rating',
            constraint=models.CheckConstraint(condition=models.Q(('rater', models.F('ratee')), _negated=True), name='rating_distinct_users'),
        ),
    ]
