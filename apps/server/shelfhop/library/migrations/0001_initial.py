import django.contrib.postgres.fields
import django.db.models.deletion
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
            name='LibraryItem',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('kind', models.CharField(choices=[('offered', 'Offered'), ('wanted', 'Wanted'), ('reading', 'Reading'), ('read', 'Read')], max_length=7)),
                ('condition', models.CharField(choices=[('new', 'New'), ('like_new', 'Like New'), ('good', 'Good'), ('fair', 'Fair'), ('worn', 'Worn')], max_length=8, null=True)),
                ('mode', models.CharField(choices=[('exchange', 'Exchange'), ('give', 'Give'), ('either', 'Either')], max_length=8, null=True)),
                ('note', models.CharField(blank=True, max_length=500)),
                ('photos', models.JSONField(default=list)),
                ('status', models.CharField(choices=[('available', 'Available'), ('reserved', 'Reserved'), ('gone', 'Gone')], default='available', max_length=9)),
                ('created_at', models.DateTimeField(auto_now_add=True)),
                ('updated_at', models.DateTimeField(auto_now=True)),
                ('isbn13', models.CharField(max_length=13, null=True)),
                ('language', models.CharField(blank=True, max_length=2)),
                ('genres', django.contrib.postgres.fields.ArrayField(base_field=models.CharField(max_length=20), default=list, size=None)),
                ('city_id', models.PositiveIntegerField()),
                ('cell_lat', models.SmallIntegerField()),
                ('cell_lng', models.SmallIntegerField()),
                ('is_shared', models.BooleanField(help_text="Whether the owner's settings show it to others.")),
                ('book', models.ForeignKey(on_delete=django.db.models.deletion.PROTECT, related_name='library_items', to='catalog.book')),
                ('owner', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='library_items', to=settings.AUTH_USER_MODEL)),
                ('work', models.ForeignKey(db_index=False, on_delete=django.db.models.deletion.PROTECT, related_name='library_items', to='catalog.work')),
            ],
            options={
                'indexes': [models.Index(condition=models.Q(('is_shared', True), ('kind', 'offered'), ('status', 'available')), fields=['cell_lat', 'cell_lng', 'language', 'condition', 'mode'], include=('id', 'owner', 'book', 'genres'), name='item_listed_cell'), models.Index(condition=models.Q(('is_shared', True), ('kind', 'offered'), ('status', 'available')), fields=['cell_lat', 'cell_lng', 'owner'], name='item_listed_owner'), models.Index(condition=models.Q(('is_shared', True), ('kind', 'offered'), ('status', 'available')), fields=['book', 'cell_lat', 'cell_lng'], include=('id', 'owner', 'condition', 'mode', 'language', 'genres'), name='item_listed_book'), models.Index(condition=models.Q(('is_shared', True), ('kind', 'offered'), ('status', 'available')), fields=['-created_at', '-id'], include=('owner',), name='item_listed_newest'), models.Index(condition=models.Q(('is_shared', True), ('status', 'available')), fields=['city_id', 'kind', 'book'], include=('id', 'owner', 'work', 'mode', 'cell_lat', 'cell_lng'), name='item_match_book'), models.Index(condition=models.Q(('status', 'gone'), _negated=True), fields=['owner', 'kind', '-created_at', '-id'], name='item_owner_kind')],
                'constraints': [models.UniqueConstraint(condition=models.Q(models.Q(('status', 'gone'), _negated=True), models.Q(('kind', 'offered'), _negated=True)), fields=('owner', 'kind', 'work'), name='item_unique_work'), models.CheckConstraint(condition=models.Q(models.Q(('kind', 'offered'), _negated=True), models.Q(('condition__isnull', False), ('mode__isnull', False)), _connector='OR'), name='item_offer_has_terms'), models.CheckConstraint(condition=models.Q(('kind', 'offered'), models.Q(('status', 'reserved'), _negated=True), _connector='OR'), name='item_reserved_is_offer'), models.CheckConstraint(condition=models.Q(('photos__3__isnull', True)), name='item_photo_count')],
            },
        ),
    ]
