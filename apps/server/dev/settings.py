"""Development settings: local defaults, and the stand-ins for SMS, push, mail and the catalog."""

import os
from pathlib import Path

import environ
import structlog

environ.Env.read_env(Path(__file__).parent.parent / ".env")
for name, value in {
    "SECRET_KEY": "development-only-secret-key-of-sufficient-length",
    "PUBLIC_URL": "http://localhost:8000",
    "CONTACT_EMAIL": "team@shelfhop.example",
    "DATABASE_URL": "postgres://127.0.0.1:5432/shelfhop_dev",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "REDIS_KEY_PREFIX": "shelfhop_dev",
    "EMAIL_URL": "dummymail://",
}.items():
    os.environ.setdefault(name, value)

from config import settings as production  # noqa: E402
from config.logging import build_logging_config  # noqa: E402
from config.settings import *  # noqa: E402, F403

DEBUG = True
ALLOWED_HOSTS = ["*"]
SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

INSTALLED_APPS = [*production.INSTALLED_APPS, "corsheaders", "dev"]
ROOT_URLCONF = "dev.urls"
STATIC_ROOT = None  # type: ignore[assignment]
LOGGING = build_logging_config(
    level=production.env.str("LOG_LEVEL", "INFO"),
    renderer=structlog.dev.ConsoleRenderer(
        colors=False, exception_formatter=structlog.dev.plain_traceback
    ),
)

# The browser preview has its own origin.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production.MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
SOCKET_ALLOWED_ORIGINS = "*"

# Every local user has the same client address.
RATE_LIMITS = production.RATE_LIMITS | {
    name: "10000/hour" for name in production.RATE_LIMITS if name.endswith("_per_address")
}

SMS_BACKEND = "dev.delivery.LoggingSmsBackend"
PUSH_BACKEND = "dev.delivery.LoggingPushBackend"
EMAIL_BACKEND = "dev.delivery.LoggingEmailBackend"
if not production.env.bool("USE_OPEN_LIBRARY", False):
    CATALOG_PROVIDER = "dev.catalog.FixedCatalogProvider"
