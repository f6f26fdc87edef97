"""Production settings. `.env.example` describes each environment variable."""

from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import django_stubs_ext
import environ
import structlog

from config.logging import build_logging_config

django_stubs_ext.monkeypatch()

BASE_DIR = Path(__file__).resolve().parent.parent
env = environ.Env()

SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
CONTACT_EMAIL = env.str("CONTACT_EMAIL")
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname, "localhost", "127.0.0.1"]

# From the lowest layer to the highest.
DOMAINS = [
    "core",
    "cities",
    "accounts",
    "notifications",
    "catalog",
    "library",
    "transfers",
    "matching",
    "search",
    "chat",
    "exchanges",
    "inbox",
    "communities",
    "threads",
    "listings",
    "moderation",
    "realtime",
]

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    # Signal receivers run in this order, so a domain reacts before the domains it depends on.
    *(f"shelfhop.{domain}" for domain in reversed(DOMAINS)),
]

MIDDLEWARE = [
    "shelfhop.core.middleware.RequestLogMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "shelfhop.core.middleware.BodySizeLimitMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "shelfhop.core.admin_middleware.AdminSessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "shelfhop.core.admin_middleware.AdminAuthenticationMiddleware",
    "shelfhop.core.admin_middleware.AdminMessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
TIME_ZONE = "UTC"
USE_I18N = False
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
LOGGING = build_logging_config(
    level=env.str("LOG_LEVEL", "INFO"), renderer=structlog.processors.JSONRenderer()
)

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

# Security

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^api/v1/health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=60),
}

RATE_LIMITS: dict[str, str] = {
    "registration_per_address": "30/hour",
    "login_per_address": "100/15 minutes",
    "login_per_account": "10/15 minutes",
    "code_per_destination": "1/minute;5/day",
    "code_per_address": "30/hour",
    "code_attempt_per_address": "100/hour",
    "sms_per_server": "500/hour",
    "conversation": "40/hour",
    "message": "120/minute",
    "proposal": "60/hour",
    "post": "60/hour",
    "community": "10/day",
    "membership": "60/hour",
    "presence": "120/minute",
    "report": "30/hour",
    "upload": "200/hour",
    "import": "30/hour",
    "export": "30/hour",
    "catalog_lookup": "120/minute",
    "open_library_api": "3/second",
    "open_library_covers": "5/second",
    **env.json("RATE_LIMITS", {}),
}

# PostgreSQL and Redis

HTTP_THREAD_COUNT = env.int("HTTP_THREAD_COUNT", 8)
SOCKET_THREAD_COUNT = 4
DATABASES = {"default": env.db("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {}).update(
    pool={"min_size": 1, "max_size": HTTP_THREAD_COUNT + SOCKET_THREAD_COUNT, "timeout": 10},
    # Every query is short, so JIT compilation only adds time. The page cost is that of an SSD.
    options="-c jit=off -c random_page_cost=1.1",
    # Prepares on the first run. It applies only to the cursor of `core/compiled/statements.py`.
    prepare_threshold=0,
)

REDIS_URL = env.str("REDIS_URL")
# Prefixes every key, queue and channel. Redis publishes across database numbers, so two
# environments on one Redis server need different prefixes.
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", "shelfhop")
REDIS_TIMEOUTS: dict[str, Any] = {"socket_timeout": 1, "socket_connect_timeout": 1}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": f"{REDIS_KEY_PREFIX}:", **REDIS_TIMEOUTS}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# Without this, a worker closes its pool and connects to PostgreSQL again for every task.
CELERY_DB_REUSE_MAX = 1000
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_PUBLISH_RETRY = False
CELERY_WORKER_ENABLE_REMOTE_CONTROL = False
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

SOCKET_ALLOWED_ORIGINS: str | None = None  # None accepts the server's own origin only.

# Files

STATIC_URL = "/static/"
STATIC_ROOT = BASE_DIR / "var" / "static"
MEDIA_ROOT = env.str("MEDIA_ROOT", str(BASE_DIR / "var" / "media"))
MEDIA_URL = f"{PUBLIC_URL}/media/"
STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedStaticFilesStorage"},
}
if s3_bucket := env.str("S3_BUCKET", ""):
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": s3_bucket,
            "endpoint_url": env.str("S3_ENDPOINT_URL", "") or None,
            "custom_domain": env.str("S3_PUBLIC_DOMAIN", "") or None,
            # The app caches URLs for offline use, so they must not expire.
            "querystring_auth": False,
        },
    }

# Providers

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = f"Shelfhop <{CONTACT_EMAIL}>"

SMS_GATEWAY_URL = env.str("SMS_GATEWAY_URL", "")
SMS_GATEWAY_TOKEN = env.str("SMS_GATEWAY_TOKEN", "")
SMS_BACKEND = "shelfhop.accounts.sms.HttpSmsBackend" if SMS_GATEWAY_URL else None
PUSH_BACKEND = "shelfhop.notifications.push.SocketPushBackend"
CATALOG_PROVIDER = "shelfhop.catalog.open_library.provider.OpenLibraryProvider"

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["shelfhop.accounts.authentication.SessionJWTAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["shelfhop.accounts.permissions.HasCompleteProfile"],
    "DEFAULT_PARSER_CLASSES": ["shelfhop.core.parsers.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["shelfhop.core.renderers.OrjsonRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "shelfhop.core.negotiation.SingleRendererNegotiation",
    "DEFAULT_PAGINATION_CLASS": "shelfhop.core.pagination.KeysetPagination",
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "shelfhop.core.exception_handling.handle_api_exception",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Shelfhop API",
    "VERSION": "1.1.1",
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "shelfhop.core.schema.add_socket_events",
        "shelfhop.core.schema.add_error_responses",
    ],
}
