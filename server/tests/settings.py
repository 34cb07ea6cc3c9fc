from config.settings.base import *  # noqa: F403
from config.settings.environment import env, get_channel_layers, get_databases

SECRET_KEY = "test-secret-key-of-at-least-thirty-two-bytes"
PUBLIC_URL = "https://rudel.example"

DATABASES = get_databases(
    env.str("DATABASE_URL", default="mysql://root@127.0.0.1:3306/rudel"), conn_max_age=0
)
CHANNEL_LAYERS = get_channel_layers(None)
CELERY_TASK_ALWAYS_EAGER = True
PUSH_SENDER = "tests.support.push.RecordingPushSender"
