"""Serves only /ws. HTTP goes to config.wsgi: under ASGI, Django opens one MySQL connection per request."""

import os

import django
from channels.routing import ProtocolTypeRouter

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
django.setup()

from rudel.sync.consumers import socket_router  # noqa: E402 (models need django.setup() first)

application = ProtocolTypeRouter({"websocket": socket_router})
