from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import connection
from psycopg import sql


class Command(BaseCommand):
    help = "Checks that PostgreSQL and Redis answer, creates the database if missing, and migrates."
    # Some system checks query the database, which may not exist yet.
    requires_system_checks = ()

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, **options: Any) -> None:
        check_redis()
        create_database(is_reset=options["reset"])
        call_command("migrate", verbosity=0)


def check_redis() -> None:
    try:
        redis.Redis.from_url(settings.REDIS_URL, **settings.REDIS_TIMEOUTS).ping()
    except redis.RedisError as error:
        raise CommandError(f"Redis is unreachable. Start it, or set REDIS_URL: {error}") from error


def connect_to_maintenance_database() -> psycopg.Connection[Any]:
    """Connect directly: Django's pool would report a failure late, and without its cause."""
    parameters = {**connection.get_connection_params(), "dbname": "postgres", "connect_timeout": 5}
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        message = f"PostgreSQL is unreachable. Start it, or set DATABASE_URL: {cause}"
        raise CommandError(message) from error


def create_database(*, is_reset: bool) -> None:
    name = connection.settings_dict["NAME"]
    identifier = sql.Identifier(name)
    with connect_to_maintenance_database() as server:
        if is_reset:
            server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
