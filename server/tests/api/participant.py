"""A signed-in user who keeps a copy of everything that the server sends them."""

import json
from urllib.parse import urlencode

from django.core import mail, signing
from django.test import TestCase

from dev.server.push import read_recorded_pushes
from staycall.accounts.models import User
from staycall.accounts.tests.api import create_session_client
from staycall.bookings.models import Booking
from staycall.places.models import Place
from staycall.stay_requests.models import PlaceResponse, StayRequest
from tests.api.schema import OPERATIONS

MODELS_BY_PATH_ROOT = {
    "places": Place,
    "requests": StayRequest,
    "inbox": StayRequest,
    "responses": PlaceResponse,
    "bookings": Booking,
}
REQUIRED_QUERIES = {"search_cities": {"query": "Porto"}, "get_pin_details": {"lat": 41, "lng": -8}}


class Participant:
    def __init__(self, user: User):
        self.user = user
        self.client = create_session_client(user)
        self.socket_events = []
        self.write_replies = []
        self.write("post", "/devices", {"token": str(user.id), "platform": "ios"})

    def write(self, method, path, body=None):
        """Make a call that must succeed, deliver its events and return its reply."""
        with TestCase.captureOnCommitCallbacks(execute=True):
            response = getattr(self.client, method)(path, body)
        assert response.status_code < 300, response.text
        self.write_replies.append(response.text)
        return response.json() if response.content else None

    def read_api(self):
        """Return, by URL, every page of every GET for every record, whoever owns it."""
        return {
            f"{path}?{urlencode(query)}": self._read_pages(path, query)
            for operation_id, operation in OPERATIONS.items()
            if operation.method == "GET"
            for path in _list_paths(operation)
            for query in _list_queries(operation_id)
        }

    def read_deliveries(self):
        """Return the text of the socket events, pushes and mails so far, by channel."""
        pushes = [push for push in read_recorded_pushes() if push.token == str(self.user.id)]
        mails = [message for message in mail.outbox if self.user.email in message.to]
        return {
            "socket events": [json.dumps(event) for event in self.socket_events],
            "pushes": [repr(push) for push in pushes],
            "mails": [
                f"{message.subject} {message.body} {message.alternatives}" for message in mails
            ],
        }

    def _read_pages(self, path, query):
        response = self.client.get(path, query)
        page = response.json()
        if not isinstance(page, dict) or not page.get("next"):
            return [response.text]
        # A cursor is signed but not encrypted, so its holder can read it.
        position = signing.b64_decode(page["next"].partition(":")[0].encode()).decode()
        return [response.text, position, *self._read_pages(path, query | {"cursor": page["next"]})]


def _list_paths(operation):
    if "{" not in operation.path:
        return [operation.path]
    model = MODELS_BY_PATH_ROOT[operation.path.split("/")[1]]
    record_ids = model.objects.values_list("id", flat=True)
    return [operation.path.format(id=record_id, request_id=record_id) for record_id in record_ids]


def _list_queries(operation_id):
    """Return the default query, and one for each sort order, role and other choice."""
    default_query = REQUIRED_QUERIES.get(operation_id, {})
    return [default_query] + [
        default_query | {field.name: choice}
        for field in OPERATIONS[operation_id].inputs
        for choice in field.choices
    ]
