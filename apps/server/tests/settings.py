import os

from dev import settings as development
from dev.settings import *  # noqa: F403

namespace = f"shelfhop_test_{os.environ.get('TEST_NAMESPACE', 'default')}"
development.DATABASES["default"]["TEST"] = {"NAME": namespace}
REDIS_KEY_PREFIX = f"{namespace}_{os.environ.get('PYTEST_XDIST_WORKER', 'main')}"

ROOT_URLCONF = "config.urls"
RATE_LIMITS = development.production.RATE_LIMITS
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CATALOG_PROVIDER = "dev.catalog.FixedCatalogProvider"
CELERY_TASK_ALWAYS_EAGER = True
