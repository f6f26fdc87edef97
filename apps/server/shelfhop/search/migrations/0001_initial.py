from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
    ]

    operations = [
        migrations.CreateModel(
            name='PostgresDatabase',
            fields=[
                ('name', models.TextField(db_column='datname', primary_key=True, serialize=False)),
                ('lc_ctype', models.TextField(db_column='datctype')),
                ('encoding_id', models.IntegerField(db_column='encoding')),
            ],
            options={
                'db_table': 'pg_database',
                'managed': False,
                'default_permissions': (),
            },
        ),
    ]
