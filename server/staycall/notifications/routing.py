from channels.routing import URLRouter
from django.urls import path

from staycall.notifications.consumers import EventConsumer

# The stubs of `path` accept only Django views, although Channels documents this use.
websocket_router = URLRouter([path("ws", EventConsumer.as_asgi())])  # type: ignore[arg-type, list-item]
