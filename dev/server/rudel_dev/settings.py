"""Development settings. Without REDIS_URL, one process serves HTTP and /ws and runs jobs inline."""

from corsheaders.defaults import default_headers

from config.settings.base import *  # noqa: F403
from config.settings.base import BASE_DIR, INSTALLED_APPS, MIDDLEWARE
from config.settings.environment import env, get_channel_layers, get_databases

SECRET_KEY = "development-secret-key-of-at-least-thirty-two-bytes"
PUBLIC_URL = env.str("PUBLIC_URL", default="http://localhost:8000")
PASSKEY_ORIGIN = env.str("DEV_APP_URL", default=None)
ALLOWED_HOSTS = ["*"]

INSTALLED_APPS = ["daphne", *INSTALLED_APPS, "rudel_dev"]
ASGI_APPLICATION = "rudel_dev.asgi.application"

MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = [*default_headers, "idempotency-key"]
CORS_EXPOSE_HEADERS = ["retry-after"]

DATABASE_URL = env.str("DATABASE_URL", default="mysql://root@127.0.0.1:3306/rudel")
DATABASES = get_databases(DATABASE_URL, conn_max_age=0)
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))

vars().update(env.email_url("EMAIL_URL", default="consolemail://"))

REDIS_URL = env.str("REDIS_URL", default="") or None
CHANNEL_LAYERS = get_channel_layers(REDIS_URL)
CELERY_BROKER_URL = REDIS_URL or "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = REDIS_URL is None
