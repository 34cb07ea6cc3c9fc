from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

from config.asgi import application as socket_application

application = ProtocolTypeRouter({"http": get_asgi_application(), "websocket": socket_application})
