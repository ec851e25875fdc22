import json
from datetime import timedelta
from uuid import UUID

import pytest
from asgiref.sync import sync_to_async
from asgiref.testing import ApplicationCommunicator
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator
from django.db import connection
from knox.models import AuthToken

from config.asgi import application
from staycall.accounts.models import User
from staycall.accounts.services import create_session_token
from staycall.notifications import consumers
from staycall.notifications.presence import PRESENCE_LIFETIME, list_present_user_ids
from staycall.notifications.socket_events import (
    SocketEvent,
    SocketEventType,
    close_revoked_sockets,
    send_socket_event,
)

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10
RESPONSE_ID = "0190a000-0000-7000-8000-000000000001"
EVENT = SocketEvent(SocketEventType.MESSAGE_NEW, response_id=UUID(RESPONSE_ID))
PAYLOAD = {"type": "message:new", "response_id": RESPONSE_ID}

create_token = database_sync_to_async(create_session_token)
send_event = database_sync_to_async(send_socket_event)
close_sockets = database_sync_to_async(close_revoked_sockets)


@pytest.fixture
async def open_socket():
    sockets = []

    async def open_unauthenticated():
        socket = WebsocketCommunicator(application, "/ws")
        await socket.connect(TIMEOUT_SECONDS)
        sockets.append(socket)
        return socket

    yield open_unauthenticated
    for socket in sockets:
        await socket.disconnect(timeout=TIMEOUT_SECONDS)


@pytest.fixture
def open_user_socket(open_socket):
    async def open_authenticated(user):
        socket = await open_socket()
        await socket.send_json_to({"type": "authenticate", "token": await create_token(user)})
        assert await receive_frame(socket) == {"type": "ready"}
        return socket

    return open_authenticated


async def receive_frame(socket):
    return await socket.receive_json_from(TIMEOUT_SECONDS)


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


async def test_open_socket_makes_its_user_present(open_user_socket, traveller, host):
    await open_user_socket(host)

    present_ids = await database_sync_to_async(list_present_user_ids)(User.objects.values("id"))

    assert present_ids == [host.id]


def test_open_socket_renews_its_presence_before_it_expires():
    assert timedelta(seconds=consumers.TOKEN_CHECK_INTERVAL_SECONDS) < PRESENCE_LIFETIME


async def test_event_reaches_every_socket_of_every_recipient(open_user_socket, traveller, host):
    sockets = [await open_user_socket(user) for user in (traveller, traveller, host)]

    await send_event([traveller.id, host.id], EVENT)

    assert [await receive_frame(socket) for socket in sockets] == [PAYLOAD] * 3


async def test_event_does_not_reach_another_user(open_user_socket, traveller, host):
    socket = await open_user_socket(host)

    await send_event([traveller.id], SocketEvent(SocketEventType.REQUEST_CHANGED))
    await send_event([host.id], EVENT)

    assert await receive_frame(socket) == PAYLOAD


@pytest.mark.parametrize(
    "frame",
    [
        '{"type": "authenticate", "token": "unknown"}',
        '{"type": "authenticate", "token": "a\\u0000"}',
        '{"type": "authenticate"}',
        "[]",
        "not json",
    ],
)
async def test_invalid_first_frame_closes_the_socket(open_socket, frame):
    socket = await open_socket()

    await socket.send_to(frame)

    assert await receive_close_code(socket) == 4401


async def test_silent_socket_closes_after_the_authentication_timeout(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    assert await receive_close_code(await open_socket()) == 4408


async def test_idle_socket_gets_heartbeats(open_user_socket, traveller, monkeypatch):
    monkeypatch.setattr(consumers, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    assert await receive_frame(await open_user_socket(traveller)) == {"type": "heartbeat"}


async def test_revoking_a_token_closes_only_its_socket(open_user_socket, traveller):
    revoked_socket = await open_user_socket(traveller)
    await AuthToken.objects.all().adelete()
    valid_socket = await open_user_socket(traveller)

    await close_sockets(traveller.id)
    await send_event([traveller.id], EVENT)

    assert await receive_close_code(revoked_socket) == 4401
    assert await receive_frame(valid_socket) == PAYLOAD


async def test_suspension_closes_the_socket(open_user_socket, traveller):
    socket = await open_user_socket(traveller)
    await User.objects.filter(id=traveller.id).aupdate(is_active=False)

    await close_sockets(traveller.id)

    assert await receive_close_code(socket) == 4401


async def test_token_expiry_closes_the_socket(open_user_socket, traveller, clock, monkeypatch):
    monkeypatch.setattr(consumers, "TOKEN_CHECK_INTERVAL_SECONDS", 0.01)
    socket = await open_user_socket(traveller)

    clock.shift(timedelta(days=91))

    assert await receive_close_code(socket) == 4401


async def test_group_membership_is_renewed(open_user_socket, traveller, monkeypatch):
    monkeypatch.setattr(consumers, "TOKEN_CHECK_INTERVAL_SECONDS", 0.01)
    monkeypatch.setattr(consumers, "HEARTBEAT_INTERVAL_SECONDS", 0.1)
    socket = await open_user_socket(traveller)
    groups = get_channel_layer().groups

    groups.clear()
    await receive_frame(socket)

    assert list(groups) == [f"user.{traveller.id}"]


async def test_idle_socket_holds_no_database_connection(traveller):
    # Channels' own communicator disables the closing of connections.
    socket = ApplicationCommunicator(application, {"type": "websocket", "path": "/ws"})
    frame = json.dumps({"type": "authenticate", "token": await create_token(traveller)})
    await socket.send_input({"type": "websocket.connect"})
    await socket.receive_output(TIMEOUT_SECONDS)

    await socket.send_input({"type": "websocket.receive", "text": frame})
    await socket.receive_output(TIMEOUT_SECONDS)

    assert await sync_to_async(lambda: connection.connection)() is None
    await socket.send_input({"type": "websocket.disconnect", "code": 1000})
    await socket.wait(TIMEOUT_SECONDS)
