from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand
from django.db import transaction
from django.test import override_settings

from dev.seed.chat import seed_chat
from dev.seed.communities import seed_communities
from dev.seed.library import seed_library
from dev.seed.users import PASSWORD, seed_users
from shelfhop.accounts.models import User


class Command(BaseCommand):
    help = "Fill an empty database with the Montevideo demo data."

    def handle(self, *args: Any, **options: Any) -> None:
        if not User.objects.exists():
            seed_database()
        self.stdout.write(f"Test login: maya@example.com, password {PASSWORD}")


def seed_database() -> None:
    raised_limits = dict.fromkeys(settings.RATE_LIMITS, "10000/second")
    with override_settings(RATE_LIMITS=raised_limits), transaction.atomic():
        users = seed_users()
        seed_library(users)
        seed_chat(users)
        seed_communities(users)
