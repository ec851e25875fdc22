import pytest

from dev.server.push import read_recorded_pushes
from staycall.bookings.tests.factories import book_stay
from staycall.messaging.tests.factories import send_as_host, send_as_traveller
from staycall.notification_delivery.tests.outcomes import (
    discard_events,
    list_notifications,
    list_pushes,
)
from staycall.notifications.models import Notification
from staycall.place_management.services.places import update_place
from staycall.stay_requests.services.answers import Answer, answer_responses, decline_offer
from staycall.stay_requests.tests.factories import PlaceResponseFactory


def test_accepted_offer_is_pushed_to_the_traveller_with_its_link(
    host, create_response, deliver_events
):
    response = create_response()
    answer_responses(host=host, answers=[Answer(response.id, "accept")])

    deliver_events()

    [push] = read_recorded_pushes()
    assert (push.token, push.title) == ("Maya", "Casa accepted your price")
    assert push.data == {
        "kind": "offer_accepted",
        "role": "traveller",
        "request_id": str(response.request_id),
        "response_id": str(response.id),
        "place_count": "1",
    }


def test_several_offers_of_one_host_make_one_notification_of_the_cheapest(
    host, create_response, deliver_events
):
    first = create_response()
    second = PlaceResponseFactory(request=first.request, place__host=host, place__name="Loft")
    answers = [Answer(first.id, "counter", 9900), Answer(second.id, "counter", 7800)]
    answer_responses(host=host, answers=answers)

    deliver_events()

    assert list_notifications() == [("Maya", "offer_countered")]
    assert list_pushes() == [
        ("Maya", "Loft and 1 more sent a counter-offer", "€78 a night, 10–13 Jul near Lisbon")
    ]


def test_pass_updates_both_sockets_and_notifies_nobody(
    traveller, host, create_response, deliver_events, sent_socket_events
):
    answer_responses(host=host, answers=[Answer(create_response().id, "pass")])

    deliver_events()

    assert list_notifications() == []
    assert sent_socket_events == {(traveller.id, "response:changed"), (host.id, "response:changed")}


def test_declined_offer_is_pushed_to_its_host(traveller, create_response, deliver_events):
    decline_offer(traveller=traveller, response_id=create_response(state="accepted").id)

    deliver_events()

    assert list_pushes() == [("Inês", "Maya declined your offer", "Casa, 10–13 Jul")]


@pytest.mark.parametrize(
    ("state", "expected_pushes"),
    [
        (
            "accepted",
            [("Maya", "No longer available: Casa", "The offer for 10–13 Jul was withdrawn.")],
        ),
        ("pending", []),
    ],
)
def test_pausing_a_place_notifies_only_a_traveller_who_had_an_offer(
    host, create_response, deliver_events, state, expected_pushes
):
    update_place(host=host, place_id=create_response(state=state).place_id, active=False)

    deliver_events()

    assert list_pushes() == expected_pushes
    assert len(list_notifications()) == len(expected_pushes)


def test_booking_by_another_traveller_withdraws_an_offer_with_a_notification(
    create_response, deliver_events
):
    book_stay(place=create_response(state="accepted").place)

    deliver_events()

    assert ("Maya", "offer_withdrawn") in list_notifications()


def test_booking_of_a_place_that_never_answered_is_stored_unnamed_and_not_pushed(
    traveller, create_client, create_response, deliver_events
):
    book_stay(place=create_response().place)

    deliver_events()

    [notification] = create_client(traveller).get("/notifications").json()["results"]
    assert notification["kind"] == "place_unavailable"
    assert (notification["response_id"], notification["subject"]["place_name"]) == (None, None)
    assert "Maya" not in [push.token for push in read_recorded_pushes()]


def test_booking_of_a_place_that_had_written_names_it(traveller, create_response, deliver_events):
    response = create_response()
    send_as_host(response)
    discard_events()
    book_stay(place=response.place)

    deliver_events()

    assert Notification.objects.get(recipient=traveller).response_id == response.id


def test_message_reaches_both_sockets(
    traveller, host, create_response, deliver_events, sent_socket_events
):
    send_as_host(create_response())

    deliver_events()

    assert sent_socket_events == {(traveller.id, "message:new"), (host.id, "message:new")}


def test_message_is_pushed_masked_and_not_stored(create_response, deliver_events):
    send_as_traveller(create_response(state="accepted"), "Call {me} on +351 912 345 678")

    deliver_events()

    assert list_pushes() == [("Inês", "Maya", "Call {me} on •••••")]
    assert list_notifications() == []


def test_long_message_is_cut_to_180_characters(create_response, deliver_events):
    send_as_host(create_response(), "🏠" * 2000)

    deliver_events()

    assert list_pushes() == [("Maya", "Casa", "🏠" * 179 + "…")]


def test_message_that_was_read_before_delivery_is_not_pushed(create_response, deliver_events):
    response = create_response()
    send_as_host(response, "Question")
    send_as_traveller(response, "Answer")

    deliver_events()

    assert list_pushes() == [("Inês", "Maya", "Answer")]
