"""Open requests, offers, threads and upcoming bookings of the test logins."""

from datetime import date, timedelta

import time_machine
from django.utils import timezone

from dev.server.scenarios import answer_request, book_stay, send_request_near
from dev.server.seed.population import Population
from staycall.accounts.models import User
from staycall.bookings.services import cancel_booking
from staycall.geo.time_zones import get_local_date
from staycall.messaging.services import send_message
from staycall.place_management.services.blocked_dates import update_blocked_dates
from staycall.places.services import list_nights
from staycall.stay_requests.models import PlaceResponse
from staycall.stay_requests.services.answers import decline_offer
from staycall.stay_requests.services.closing import cancel_request
from staycall.stay_requests.transitions import ResponseAction


def _get_future_date(day_count: int) -> date:
    return get_local_date("Europe/Lisbon") + timedelta(days=day_count)


def _send_past_message(response: PlaceResponse, sender: User, body: str, minutes_ago: int) -> None:
    with time_machine.travel(timezone.now() - timedelta(minutes=minutes_ago)):
        send_message(sender=sender, response_id=response.id, body=body)


def create_traveller_bookings(population: Population) -> None:
    """Create a cancelled request, a cancelled booking and a confirmed booking with its thread."""
    traveller = population.traveller
    loft, terrace = population.porto_places[:2]
    request = send_request_near(terrace, traveller=traveller, check_in=_get_future_date(90))
    cancel_request(traveller=traveller, request_id=request.id)

    booking = book_stay(terrace, traveller=traveller, check_in=_get_future_date(70))
    cancel_booking(user=terrace.host, booking_id=booking.id, reason="The roof needs repairs.")

    booking = book_stay(
        loft, traveller=traveller, check_in=_get_future_date(45), night_count=2, budget_minor=7000
    )
    greeting = "Thanks for booking, Maya! Tell me when your train gets in and I’ll meet you."
    _send_past_message(booking.response, loft.host, greeting, minutes_ago=1500)


def create_traveller_offers(population: Population) -> None:
    """Create an open request with an answer of every kind."""
    traveller = population.traveller
    apartment = population.host_places[0]
    places = population.lisbon_places
    request = send_request_near(
        places[10],
        traveller=traveller,
        check_in=_get_future_date(21),
        radius_km=5,
        note="We arrive by train around 6 pm and would love somewhere quiet.",
    )
    for place in places[10:14]:
        answer_request(request, place, ResponseAction.PASS)
    decline_offer(
        traveller=traveller,
        response_id=answer_request(request, places[3], ResponseAction.COUNTER, 16000).id,
    )
    answer_request(request, places[2])
    answer_request(request, places[8])
    answer_request(request, places[4], ResponseAction.COUNTER, 9800)
    answer_request(request, places[21], ResponseAction.COUNTER, 11000)
    offer = answer_request(request, apartment, ResponseAction.COUNTER, 7800)

    host = apartment.host
    for sender, body, minutes_ago in [
        (traveller, "Is there a lift? We have two big suitcases.", 52),
        (host, "No lift, but it’s only the second floor and I’ll help carry them up.", 47),
        (traveller, "Thank you! You can call me on 912 345 678", 45),
        (host, "We can swap numbers once you book. I hope to see you soon!", 38),
    ]:
        _send_past_message(offer, sender, body, minutes_ago)
    question = "Hello! Would twin beds suit you, or do you need a double?"
    _send_past_message(request.responses.get(place=places[7]), places[7].host, question, 12)


def create_host_inbox(population: Population) -> None:
    """Give the test host blocked nights, an upcoming booking and new requests."""
    apartment, studio = population.host_places
    guests = population.guests
    update_blocked_dates(
        host=population.host,
        place_id=apartment.id,
        dates_to_block=list_nights(_get_future_date(14), _get_future_date(18)),
    )
    book_stay(apartment, traveller=guests[3], check_in=_get_future_date(8), budget_minor=9500)
    send_request_near(
        studio,
        traveller=guests[1],
        check_in=_get_future_date(2),
        night_count=2,
        adults=1,
        budget_minor=6000,
    )
    send_request_near(
        population.lisbon_places[30],
        traveller=guests[7],
        check_in=_get_future_date(40),
        night_count=7,
        radius_km=8,
        children=2,
        budget_minor=12000,
        note="Our first trip with the children. A washing machine would be wonderful.",
    )
    send_request_near(
        population.lisbon_places[10],
        traveller=guests[0],
        check_in=_get_future_date(30),
        radius_km=3,
        budget_minor=9000,
    )
