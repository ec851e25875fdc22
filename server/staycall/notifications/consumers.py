"""The WebSocket at /ws.

The client's only frame is `{"type": "authenticate", "token": ...}`, which keeps the token out of
URLs and access logs. The server answers `ready`, then sends events and heartbeats.
"""

import asyncio
import json
import logging
from collections.abc import Coroutine
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.utils import timezone
from knox.models import AuthToken
from rest_framework import serializers
from rest_framework.exceptions import APIException

from staycall.accounts.authentication import BearerTokenAuthentication
from staycall.core.serializers import validate_input
from staycall.notifications.presence import record_presence
from staycall.notifications.socket_events import get_user_group_name

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
# Protocol pings are invisible to JavaScript, so the app detects a dead connection by these frames.
HEARTBEAT_INTERVAL_SECONDS = 20.0
# Bounds the life of a socket whose token expired, or whose `check_token` message was lost.
TOKEN_CHECK_INTERVAL_SECONDS = 300.0

CLOSE_CODE_INTERNAL_ERROR = 4500
CLOSE_CODE_UNAUTHENTICATED = 4401
CLOSE_CODE_AUTHENTICATION_TIMEOUT = 4408


class AuthenticationFrameSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(["authenticate"])
    token = serializers.CharField(max_length=256)


@database_sync_to_async
def authenticate_frame(text: str) -> AuthToken | None:
    try:
        frame = validate_input(AuthenticationFrameSerializer, json.loads(text))
        token = frame["token"].encode()
        _user, auth_token = BearerTokenAuthentication().authenticate_credentials(token)
    except (APIException, RecursionError, ValueError):
        return None
    return auth_token


@database_sync_to_async
def is_token_valid(digest: str) -> bool:
    tokens = AuthToken.objects.filter(digest=digest, user__is_active=True)
    return bool(tokens.exclude(expiry__lte=timezone.now()).exists())


class EventConsumer(AsyncJsonWebsocketConsumer):
    """Forwards a user's events. It holds a database connection only while it checks the token."""

    user_id: UUID
    token_digest = ""
    group_name = ""
    is_closed = False

    async def __call__(self, *arguments: Any, **options: Any) -> None:
        self.timers: list[asyncio.Task[None]] = []
        try:
            await super().__call__(*arguments, **options)
        finally:
            # `disconnect` is not called when a handler or the channel layer raises.
            self.cancel_timers()

    async def connect(self) -> None:
        await self.accept()
        self.start_timer(self.close_after_authentication_timeout())

    async def disconnect(self, code: int) -> None:
        self.cancel_timers()
        if self.group_name:
            await self.channel_layer.group_discard(self.group_name, self.channel_name)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **options: Any
    ) -> None:
        if self.token_digest or self.is_closed:
            return
        self.cancel_timers()
        auth_token = await authenticate_frame(text_data or "")
        if auth_token is None:
            await self.close(CLOSE_CODE_UNAUTHENTICATED)
            return

        self.token_digest = auth_token.digest
        self.user_id = auth_token.user_id
        self.group_name = get_user_group_name(auth_token.user_id)
        await self.renew_subscription()
        await self.send_json({"type": "ready"})
        self.start_timer(self.send_heartbeats())
        self.start_timer(self.renew_subscription_periodically())

    async def forward_event(self, message: dict[str, Any]) -> None:
        await self.send_json(message["payload"])

    async def check_token(self, message: dict[str, Any] | None = None) -> None:
        if not await is_token_valid(self.token_digest):
            await self.close(CLOSE_CODE_UNAUTHENTICATED)

    async def renew_subscription(self) -> None:
        """Join the user's group, whose membership expires."""
        await database_sync_to_async(record_presence)(self.user_id)
        await self.channel_layer.group_add(self.group_name, self.channel_name)
        # Checked after joining, because a sign-out just before sent its message to no one.
        await self.check_token()

    async def renew_subscription_periodically(self) -> None:
        while True:
            await asyncio.sleep(TOKEN_CHECK_INTERVAL_SECONDS)
            try:
                await self.renew_subscription()
            except Exception:
                logger.exception("Closing a socket whose subscription could not be renewed.")
                await self.close(CLOSE_CODE_INTERNAL_ERROR)
                return

    async def send_heartbeats(self) -> None:
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            await self.send_json({"type": "heartbeat"})

    async def close_after_authentication_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(CLOSE_CODE_AUTHENTICATION_TIMEOUT)

    async def send_json(self, content: Any, close: bool = False) -> None:
        # The ASGI server raises on a frame sent between `close` and `disconnect`.
        if not self.is_closed:
            await super().send_json(content)

    async def close(self, code: int | bool | None = None, reason: str | None = None) -> None:
        if not self.is_closed:
            self.is_closed = True
            await super().close(code, reason)

    def start_timer(self, coroutine: Coroutine[Any, Any, None]) -> None:
        self.timers.append(asyncio.create_task(coroutine))

    def cancel_timers(self) -> None:
        while self.timers:
            self.timers.pop().cancel()
