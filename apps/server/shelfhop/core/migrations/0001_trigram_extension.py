from django.contrib.postgres.operations import TrigramExtension
from django.db import migrations


class Migration(migrations.Migration):
    run_before = [("catalog", "0001_initial")]
    operations = [TrigramExtension()]
