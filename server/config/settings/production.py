"""The default settings. Importing them fails if a required variable is missing."""

from urllib.parse import urlsplit

from config.settings.base import *  # noqa: F403
from config.settings.base import REST_FRAMEWORK
from config.settings.environment import env, get_channel_layers, get_databases

SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
PUBLIC_HOST = urlsplit(PUBLIC_URL).hostname
ALLOWED_HOSTS = [PUBLIC_HOST]

DATABASES = get_databases(env.str("DATABASE_URL"), conn_max_age=600)
MEDIA_ROOT = env.str("MEDIA_ROOT")

vars().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM", default=f"Rudel <rudel@{PUBLIC_HOST}>")

CELERY_BROKER_URL = env.str("REDIS_URL")
CHANNEL_LAYERS = get_channel_layers(CELERY_BROKER_URL)

# The reverse proxy ends TLS and sets X-Forwarded-Proto and X-Forwarded-For.
REST_FRAMEWORK = REST_FRAMEWORK | {"NUM_PROXIES": env.int("PROXY_COUNT", default=1)}
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 3600
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True

# security.W003 asks for CSRF protection, but no route accepts a cookie.
SILENCED_SYSTEM_CHECKS = ["security.W003"]
