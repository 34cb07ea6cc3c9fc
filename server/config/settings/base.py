"""Settings that every environment shares."""

from datetime import timedelta
from pathlib import Path
from typing import Any

from celery.schedules import crontab

from config.settings.environment import REDIS_TIMEOUT_SECONDS, env

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    "rudel.common",
    "rudel.accounts",
    "rudel.dogs",
    "rudel.notifications",
    "rudel.schedule",
    "rudel.feeding",
    "rudel.activity",
    "rudel.health",
    "rudel.clinics",
    "rudel.sync",
    "rudel.workflows",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "rudel.common.middleware.disable_api_caching",
    "rudel.common.middleware.limit_request_size",
]

ROOT_URLCONF = "config.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

TIME_ZONE = "UTC"
USE_I18N = False

DEFAULT_FROM_EMAIL = "Rudel <rudel@localhost>"
EMAIL_TIMEOUT = 10

# Part of every sync cursor: changing it after a restore makes all phones load a snapshot.
SYNC_EPOCH = env.int("SYNC_EPOCH", default=1)

PUSH_SENDER = env.str("PUSH_SENDER", default="rudel.notifications.senders.DeviceQueueSender")

# The store builds that may use passkeys and open invite links.
APP_ID = env.str("APP_ID", default="app.rudel")
APPLE_TEAM_ID = env.str("APPLE_TEAM_ID", default="")
ANDROID_CERT_FINGERPRINTS: list[str] = env.list("ANDROID_CERT_FINGERPRINTS", default=[])
# Linked from the invite page when set.
APP_STORE_URL = env.str("APP_STORE_URL", default="")
PLAY_STORE_URL = env.str("PLAY_STORE_URL", default="")
# None means PUBLIC_URL.
PASSKEY_ORIGIN: str | None = None

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["rudel.accounts.authentication.DeviceAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["rudel.common.parsers.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "rudel.common.openapi.ApiSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "rudel.common.exception_handling.handle_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    "NUM_PROXIES": 0,
    "UNAUTHENTICATED_USER": None,
    "URL_FORMAT_OVERRIDE": None,
}

SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(days=365)}

SPECTACULAR_SETTINGS = {
    "TITLE": "Rudel API",
    "VERSION": "1",
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "SCHEMA_PATH_PREFIX_TRIM": True,
    "SERVERS": [{"url": "/api/v1"}],
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": ["rudel.common.openapi.require_response_properties"],
}

CELERY_TASK_IGNORE_RESULT = True
# A request must not wait for an unreachable broker: a periodic job repeats what could not be published.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {"socket_connect_timeout": REDIS_TIMEOUT_SECONDS, "max_retries": 0}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BEAT_SCHEDULE = {
    job: {"task": job, "schedule": schedule}
    for job, schedule in {
        "rudel.notifications.jobs.send_push_messages": timedelta(seconds=10),
        "rudel.dogs.jobs.flag_ended_memberships": timedelta(minutes=1),
        "rudel.schedule.jobs.extend_task_horizon": crontab(minute=1),
        "rudel.health.jobs.create_due_vaccination_tasks": crontab(minute=15),
        "rudel.accounts.jobs.prune_sign_in_data": crontab(hour=2, minute=40),
        "rudel.dogs.jobs.prune_invites": crontab(hour=2, minute=50),
        "rudel.notifications.jobs.prune_notifications": crontab(hour=3, minute=0),
        "rudel.sync.jobs.prune_change_log": crontab(hour=3, minute=10),
        "rudel.sync.jobs.prune_idempotency_keys": crontab(hour=3, minute=20),
    }.items()
}

# No access log: a query string can hold coordinates or a place name.
LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "{asctime} {levelname} {name} {message}", "style": "{"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": [], "level": "ERROR"},
        "django.channels.server": {"level": "CRITICAL"},
    },
}
