from channels.routing import URLRouter
from django.urls import path

from staycall.notifications.consumers import EventConsumer

websocket_router = URLRouter([path("ws", EventConsumer.as_asgi())])
