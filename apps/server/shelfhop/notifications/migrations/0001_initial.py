import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('accounts', '0001_initial'),
    ]

    operations = [
        migrations.CreateModel(
            name='NotificationPreferences',
            fields=[
                ('user', models.OneToOneField(on_delete=django.db.models.deletion.CASCADE, primary_key=True, related_name='notification_preferences', serialize=False, to=settings.AUTH_USER_MODEL)),
                ('matches', models.BooleanField(default=True)),
                ('messages', models.BooleanField(default=True)),
                ('exchanges', models.BooleanField(default=True)),
                ('communities', models.BooleanField(default=True)),
                ('unread_email', models.BooleanField(default=True)),
            ],
        ),
        migrations.CreateModel(
            name='DeviceToken',
            fields=[
                ('token', models.CharField(max_length=255, primary_key=True, serialize=False)),
                ('platform', models.CharField(choices=[('ios', 'Ios'), ('android', 'Android')], max_length=7)),
                ('updated_at', models.DateTimeField(auto_now=True)),
                ('session', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='device_tokens', to='accounts.devicesession')),
            ],
        ),
    ]
