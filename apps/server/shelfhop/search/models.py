from django.db import models


class PostgresDatabase(models.Model):
    """PostgreSQL's own catalog of databases, which is readable before the first migration."""

    name = models.TextField(primary_key=True, db_column="datname")
    lc_ctype = models.TextField(db_column="datctype")
    encoding_id = models.IntegerField(db_column="encoding")

    class Meta:
        managed = False
        db_table = "pg_database"
        default_permissions = ()
