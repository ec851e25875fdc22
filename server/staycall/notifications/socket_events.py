"""Sends events to users' open WebSockets. Delivery is at most once: an event carries only ids,
and tells the app what to refetch."""

import asyncio
from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction

# All sockets of a process share one queue, so an unpaced broadcast would delay their chat messages.
BURST_SIZE = 10
BURST_PAUSE_SECONDS = 0.02


class SocketEventType(StrEnum):
    MESSAGE_NEW = "message:new"
    MESSAGE_READ = "message:read"
    RESPONSE_CHANGED = "response:changed"
    REQUEST_CHANGED = "request:changed"
    BOOKING_CHANGED = "booking:changed"
    PLACE_CHANGED = "place:changed"
    REVIEW_CHANGED = "review:changed"
    NOTIFICATION_NEW = "notification:new"


@dataclass(frozen=True)
class SocketEvent:
    """`response_id` names the thread of a `message:` event, and is required for those."""

    type: SocketEventType
    request_id: UUID | None = None
    response_id: UUID | None = None

    def to_payload(self) -> dict[str, str]:
        return {name: str(value) for name, value in vars(self).items() if value is not None}


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def send_socket_event(user_ids: Iterable[UUID], event: SocketEvent) -> None:
    """Send `event` to every socket of `user_ids` now. Raises if the channel layer is down."""
    _send_to_users(set(user_ids), {"type": "forward_event", "payload": event.to_payload()})


def send_socket_event_on_commit(user_ids: Iterable[UUID], event: SocketEvent) -> None:
    """Send `event` once the current transaction commits. A failure is logged, not raised."""
    transaction.on_commit(lambda: send_socket_event(user_ids, event), robust=True)


def close_revoked_sockets(user_id: UUID) -> None:
    """Close each socket of `user_id` whose token is gone once the current transaction commits.

    Call it after deleting one or all of the user's tokens, or deactivating the user. A failure is
    logged, not raised: each socket also checks its token periodically.
    """
    transaction.on_commit(lambda: _send_to_users({user_id}, {"type": "check_token"}), robust=True)


@async_to_sync
async def _send_to_users(user_ids: set[UUID], message: dict[str, Any]) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None, "settings.CHANNEL_LAYERS has no default layer"
    for index, user_id in enumerate(user_ids):
        if index and index % BURST_SIZE == 0:
            await asyncio.sleep(BURST_PAUSE_SECONDS)
        await channel_layer.group_send(get_user_group_name(user_id), message)
