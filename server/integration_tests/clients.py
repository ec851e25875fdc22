import json
import time
from contextlib import contextmanager

import requests
from websockets.sync.client import connect

from dev.server.production_stack.processes import DEFAULT_TIMEOUT_SECONDS
from staycall.accounts.services import create_session_token
from staycall.accounts.tests.factories import UserFactory
from staycall.notifications.models import Notification


class ApiUser:
    """A signed-in user who calls the stack as the app does."""

    def __init__(self, stack, **fields):
        self.stack = stack
        self.user = UserFactory(**fields)
        self.token = create_session_token(self.user)
        self.device_token = f"ExponentPushToken[{self.user.id}]"

    def call(self, method, path, body=None, *, server_index=0, headers=None):
        return requests.request(
            method,
            f"{self.stack.http_urls[server_index]}{path}",
            json=body,
            headers={"Authorization": f"Bearer {self.token}", **(headers or {})},
            timeout=DEFAULT_TIMEOUT_SECONDS,
        )

    def post(self, path, body=None, **options):
        """Make a call that must succeed, and return its body."""
        response = self.call("POST", path, body, **options)
        assert response.ok, response.text
        return response.json() if response.content else None

    def register_device(self):
        self.post("/devices", {"token": self.device_token, "platform": "ios"})

    def list_notification_kinds(self):
        notifications = Notification.objects.filter(recipient=self.user).order_by("event_id")
        return [notification.kind for notification in notifications]

    def list_push_titles(self):
        return [push["title"] for push in self.stack.push_service.list_messages(self.device_token)]

    def list_mail_subjects(self):
        return [mail["Subject"] for mail in self.stack.mail_sink.list_messages(self.user.email)]

    @contextmanager
    def open_socket(self):
        with connect(self.stack.socket_url, open_timeout=DEFAULT_TIMEOUT_SECONDS) as socket:
            socket.send(json.dumps({"type": "authenticate", "token": self.token}))
            receive_event(socket, "ready")
            yield socket


def receive_event(socket, event_type, timeout_seconds=DEFAULT_TIMEOUT_SECONDS):
    """Return the next event of `event_type`, skipping the others."""
    deadline = time.monotonic() + timeout_seconds
    while True:
        event = json.loads(socket.recv(deadline - time.monotonic()))
        if event["type"] == event_type:
            return event
