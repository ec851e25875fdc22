from datetime import date, timedelta

import pytest

from staycall.accounts.models import UserBlock
from staycall.notification_delivery.dispatch import HANDLERS
from staycall.notification_delivery.tests.outcomes import list_notifications, list_pushes
from staycall.notifications.presence import record_presence
from staycall.notifications.tests.factories import DeviceTokenFactory
from staycall.outbox.models import EventKind, OutboxEvent
from staycall.outbox.services import publish_event
from staycall.places.models import Place
from staycall.places.tests.factories import LISBON, PlaceFactory
from staycall.stay_requests.services.closing import cancel_request, expire_due_requests
from staycall.stay_requests.services.creation import create_request
from staycall.stay_requests.tests.factories import PlaceResponseFactory


@pytest.fixture
def send_request(traveller):
    return lambda: create_request(
        traveller=traveller,
        **LISBON,
        radius_km=10,
        check_in=date(2027, 7, 30),
        check_out=date(2027, 8, 2),
        adults=2,
        budget_minor=8550,
    )


def test_every_event_kind_has_a_handler():
    assert set(HANDLERS) == set(EventKind)


def test_host_with_several_matching_places_is_told_once(host, send_request, deliver_events):
    PlaceFactory.create_batch(3, host=host)
    send_request()

    deliver_events()

    assert list_notifications() == [("Inês", "request_received")]
    assert list_pushes() == [
        ("Inês", "New request from Maya", "€85.50 a night, 30 Jul – 2 Aug near Lisbon")
    ]


def test_delivery_that_runs_twice_tells_once(host, send_request, deliver_events):
    PlaceFactory(host=host)
    send_request()

    deliver_events()
    deliver_events()

    assert (len(list_notifications()), len(list_pushes())) == (1, 1)


def test_new_request_updates_the_sockets_of_both_sides(
    traveller, host, send_request, deliver_events, sent_socket_events
):
    PlaceFactory(host=host)
    record_presence(host.id)
    send_request()

    deliver_events()

    assert sent_socket_events == {(traveller.id, "request:changed"), (host.id, "request:changed")}


def test_new_request_sends_no_socket_event_to_an_absent_host(
    clock, traveller, host, send_request, deliver_events, sent_socket_events
):
    PlaceFactory(host=host)
    record_presence(host.id)
    clock.shift(timedelta(minutes=11))
    send_request()

    deliver_events()

    assert sent_socket_events == {(traveller.id, "request:changed")}


def test_host_who_blocked_the_traveller_is_not_told(traveller, host, send_request, deliver_events):
    PlaceFactory(host=host)
    UserBlock.objects.create(blocker=host, blocked=traveller)
    send_request()

    deliver_events()

    assert (list_notifications(), list_pushes()) == ([], [])


def test_blocked_host_is_not_sent_the_id_of_a_later_request(
    traveller, host, send_request, deliver_events, sent_socket_events
):
    PlaceFactory(host=host)
    record_presence(host.id)
    UserBlock.objects.create(blocker=traveller, blocked=host)
    send_request()

    deliver_events()

    assert sent_socket_events == {(traveller.id, "request:changed")}


def test_place_that_stopped_matching_before_delivery_is_withdrawn_and_not_told(
    host, send_request, deliver_events
):
    PlaceFactory(host=host)
    request = send_request()
    Place.objects.update(active=False)

    deliver_events()

    assert request.responses.get().state == "withdrawn"
    assert list_notifications() == []


def test_changed_place_is_rechecked_at_delivery(create_response, deliver_events):
    response = create_response(place__active=False)
    publish_event(EventKind.PLACES_CHANGED, place_ids=[response.place_id])

    deliver_events()

    response.refresh_from_db()
    assert response.state == "withdrawn"


def test_request_cancelled_before_delivery_is_not_announced_as_new(
    traveller, host, send_request, deliver_events
):
    PlaceFactory(host=host)
    cancel_request(traveller=traveller, request_id=send_request().id)

    deliver_events()

    assert list_notifications() == [("Inês", "request_cancelled")]


def test_fan_out_takes_a_fixed_number_of_queries(
    send_request, deliver_events, django_assert_max_num_queries
):
    PlaceFactory.create_batch(30)
    send_request()

    with django_assert_max_num_queries(17):
        deliver_events()

    assert len(list_notifications()) == 30


def test_fan_out_pushes_in_batches_of_100(send_request, deliver_events):
    for place in PlaceFactory.create_batch(101):
        DeviceTokenFactory(user=place.host)
    send_request()

    deliver_events()

    batches = OutboxEvent.objects.filter(kind=EventKind.BULK_PUSH_REQUESTED).order_by("id")
    assert [len(batch.payload["recipient_ids"]) for batch in batches] == [100, 1]
    assert len(list_pushes()) == 101


def test_cancellation_notifies_each_declined_host_and_pushes_to_those_who_offered(
    traveller, create_response, deliver_events
):
    request = create_response(state="accepted").request
    pending = PlaceResponseFactory(request=request, place__host__display_name="Rui")
    DeviceTokenFactory(user=pending.host)
    PlaceResponseFactory(request=request, state="passed")
    PlaceResponseFactory(request=request, state="declined", close_reason="declined_by_traveller")
    cancel_request(traveller=traveller, request_id=request.id)

    deliver_events()

    assert list_notifications() == [("Inês", "request_cancelled"), ("Rui", "request_cancelled")]
    assert list_pushes() == [
        ("Inês", "Maya cancelled their request", "Your offer for 10–13 Jul is closed.")
    ]


def test_expiry_notifies_both_sides(create_response, deliver_events, clock):
    clock.move_to(create_response(state="accepted").request.expires_at)
    expire_due_requests()

    deliver_events()

    assert list_pushes() == [
        ("Inês", "Maya's request expired", "Your offer for 10–13 Jul is closed."),
        ("Maya", "Your request expired", "Nothing was booked for 10–13 Jul near Lisbon."),
    ]
