import pytest

from staycall.notification_delivery.dispatch import dispatch_event
from staycall.notifications import socket_events
from staycall.notifications.tests.factories import DeviceTokenFactory
from staycall.outbox.models import OutboxEvent
from staycall.stay_requests.tests.factories import PlaceResponseFactory


@pytest.fixture(autouse=True)
def _register_devices(traveller, host):
    """Each device's token is its user's name, so that a test can read who got a push."""
    for user in (traveller, host):
        DeviceTokenFactory(user=user, token=user.display_name)


@pytest.fixture
def deliver_events(django_capture_on_commit_callbacks):
    """Return a function that delivers the outbox, and whatever that delivery publishes."""

    def deliver():
        with django_capture_on_commit_callbacks(execute=True):
            for event in OutboxEvent.objects.order_by("id"):
                dispatch_event(event.id)

    return deliver


@pytest.fixture
def sent_socket_events(monkeypatch):
    """The (user id, event type) pairs that were sent."""
    sent_events = set()

    def record(user_ids, event):
        sent_events.update((user_id, event.type.value) for user_id in user_ids)

    monkeypatch.setattr(socket_events, "send_socket_event", record)
    return sent_events


@pytest.fixture
def create_response(traveller, host):
    """Return a function that makes a response of Inês's "Casa" to a request by Maya."""

    def create(**fields):
        defaults = {"request__traveller": traveller, "place__host": host, "place__name": "Casa"}
        return PlaceResponseFactory(**{**defaults, **fields})

    return create
