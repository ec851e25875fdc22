"""Each operation picks its target with `choose`, and calls the real service."""

from datetime import timedelta

from django.utils import timezone

from staycall.accounts.tests.factories import UserFactory
from staycall.bookings.models import Booking
from staycall.bookings.services import cancel_booking, create_booking
from staycall.messaging.services import send_message
from staycall.place_management.services.blocked_dates import update_blocked_dates
from staycall.place_management.services.places import update_place
from staycall.places.models import BlockedDate, Place
from staycall.places.tests.factories import PlaceFactory
from staycall.stay_requests.models import OFFER_STATES, PlaceResponse, StayRequest
from staycall.stay_requests.services.answers import (
    Answer,
    answer_responses,
    decline_offer,
    pass_requests,
)
from staycall.stay_requests.services.closing import cancel_request
from staycall.stay_requests.tests.factories import send_request


def create_places():
    for host in UserFactory.create_batch(3):
        PlaceFactory.create_batch(2, host=host)


def _choose_night(choose):
    return timezone.now().date() + timedelta(days=choose(range(2, 14)))


def _choose_row(choose, queryset):
    rows = list(queryset)
    return choose(rows) if rows else None


def send(choose):
    check_in = _choose_night(choose)
    check_out = check_in + timedelta(days=choose(range(1, 4)))
    send_request(UserFactory(), check_in=check_in, check_out=check_out)


def answer(choose):
    """Answer one request for all of a host's pending places."""
    pending = PlaceResponse.objects.filter(state="pending").order_by("request__created_at")
    if response := _choose_row(choose, pending):
        answers = [
            Answer(sibling.id, choose(["accept", "counter", "pass"]), counter_minor=9000)
            for sibling in pending.filter(request=response.request, host=response.host)
        ]
        answer_responses(host=response.host, answers=answers)


def accept_one_response(choose):
    if response := _choose_row(choose, PlaceResponse.objects.filter(state="pending")):
        answer_responses(host=response.host, answers=[Answer(response.id, "accept")])


def pass_request(choose):
    if response := _choose_row(choose, PlaceResponse.objects.filter(state="pending")):
        pass_requests(host=response.host, request_ids=[response.request_id])


def ask_question(choose):
    if response := _choose_row(choose, PlaceResponse.objects.filter(has_thread=False)):
        send_message(sender=response.host, response_id=response.id, body="When do you arrive?")


def book(choose):
    if offer := _choose_row(choose, PlaceResponse.objects.filter(state__in=OFFER_STATES)):
        create_booking(traveller=offer.request.traveller, response_id=offer.id)


def decline(choose):
    if offer := _choose_row(choose, PlaceResponse.objects.filter(state__in=OFFER_STATES)):
        decline_offer(traveller=offer.request.traveller, response_id=offer.id)


def cancel_open_request(choose):
    if request := _choose_row(choose, StayRequest.objects.filter(state="open")):
        cancel_request(traveller=request.traveller, request_id=request.id)


def cancel_confirmed_booking(choose):
    if booking := _choose_row(choose, Booking.objects.filter(state="confirmed")):
        cancel_booking(
            user=choose([booking.host, booking.traveller]),
            booking_id=booking.id,
            keep_nights_blocked=choose([False, False, True]),
        )


def block_night(choose):
    place = _choose_row(choose, Place.objects.order_by("name"))
    update_blocked_dates(host=place.host, place_id=place.id, dates_to_block=[_choose_night(choose)])


def unblock_night(choose):
    if row := _choose_row(choose, BlockedDate.objects.filter(reason="host")):
        update_blocked_dates(
            host=row.place.host, place_id=row.place_id, dates_to_unblock=[row.date]
        )


def set_active(choose):
    place = _choose_row(choose, Place.objects.order_by("name"))
    update_place(host=place.host, place_id=place.id, active=choose([True, True, True, False]))


# Repeated entries make offers and bookings frequent.
OPERATIONS = [
    *[send] * 3,
    *[answer] * 5,
    *[book] * 3,
    accept_one_response,
    pass_request,
    ask_question,
    decline,
    cancel_open_request,
    cancel_confirmed_booking,
    block_night,
    unblock_night,
    set_active,
]
