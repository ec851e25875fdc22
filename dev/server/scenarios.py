"""Steps that build a state through the real services, at any point in time."""

from datetime import date, datetime, timedelta
from typing import Any

import time_machine
from django.utils import timezone

from staycall.accounts.models import User
from staycall.bookings.models import Booking
from staycall.bookings.services import create_booking
from staycall.geo.time_zones import get_local_date, get_start_of_day
from staycall.places.models import Place
from staycall.reviews.services import create_review
from staycall.stay_requests.models import PlaceResponse, StayRequest
from staycall.stay_requests.services.answers import Answer, answer_responses
from staycall.stay_requests.services.creation import create_request
from staycall.stay_requests.transitions import ResponseAction

DEFAULT_NIGHT_COUNT = 3


def send_request_near(
    place: Place,
    *,
    traveller: User,
    check_in: date,
    night_count: int = DEFAULT_NIGHT_COUNT,
    **fields: Any,
) -> StayRequest:
    """Send a request from the approximate position of `place`. `fields` override the defaults."""
    defaults: dict[str, Any] = {"radius_km": 1, "adults": 2, "budget_minor": 8500}
    return create_request(
        traveller=traveller,
        lat=place.approximate_lat,
        lng=place.approximate_lng,
        check_in=check_in,
        check_out=check_in + timedelta(days=night_count),
        **(defaults | fields),
    )


def answer_request(
    request: StayRequest,
    place: Place,
    action: ResponseAction = ResponseAction.ACCEPT,
    counter_minor: int | None = None,
) -> PlaceResponse:
    answer = Answer(request.responses.get(place=place).id, action, counter_minor)
    return answer_responses(host=place.host, answers=[answer])[0]


def book_stay(place: Place, *, traveller: User, **request_fields: Any) -> Booking:
    request = send_request_near(place, traveller=traveller, **request_fields)
    return create_booking(traveller=traveller, response_id=answer_request(request, place).id)


def get_booking_time(place: Place, check_in: date) -> datetime:
    """Return an instant, before both now and `check_in`, at which to send a request."""
    return min(timezone.now(), get_start_of_day(check_in, place.time_zone)) - timedelta(hours=30)


def create_past_stay(
    place: Place,
    *,
    traveller: User,
    days_since_check_out: int,
    night_count: int = DEFAULT_NIGHT_COUNT,
    **request_fields: Any,
) -> Booking:
    """Book a past stay, or with a negative `days_since_check_out` a current one."""
    check_out = get_local_date(place.time_zone) - timedelta(days=days_since_check_out)
    check_in = check_out - timedelta(days=night_count)
    with time_machine.travel(get_booking_time(place, check_in)):
        return book_stay(
            place, traveller=traveller, check_in=check_in, night_count=night_count, **request_fields
        )


def write_review(booking: Booking, *, author: User, stars: int, body: str) -> None:
    """Review on the afternoon of check-out, or now if that is earlier."""
    with time_machine.travel(min(timezone.now(), booking.reviews_open_at + timedelta(hours=15))):
        create_review(author=author, booking_id=booking.id, stars=stars, body=body)


def create_expired_request(place: Place, *, traveller: User, **request_fields: Any) -> StayRequest:
    check_in = get_local_date(place.time_zone) - timedelta(days=5)
    with time_machine.travel(get_booking_time(place, check_in)):
        return send_request_near(place, traveller=traveller, check_in=check_in, **request_fields)
