from datetime import date

from staycall.geo.distance import calculate_destination
from staycall.places.models import BlockedDate
from staycall.places.services import replace_blocked_dates
from staycall.places.tests.factories import LISBON, PlaceFactory
from staycall.stay_requests.services.creation import create_request

REACH_BODY = {
    **LISBON,
    "radius_km": 10,
    "check_in": "2027-07-10",
    "check_out": "2027-07-13",
    "adults": 2,
    "children": 0,
}
REQUEST_BODY = {**REACH_BODY, "budget_minor": 8500}


def create_place_at(distance_km, *, origin=LISBON, bearing_degrees=0, **fields):
    lat, lng = calculate_destination(
        origin["lat"], origin["lng"], bearing_degrees=bearing_degrees, distance_km=distance_km
    )
    return PlaceFactory(lat=lat, lng=lng, **fields)


def block_nights(place, *nights):
    rows = [BlockedDate(place=place, date=night, reason="host") for night in nights]
    replace_blocked_dates(place=place, added=rows)


def send_request(traveller, **fields):
    """Send REQUEST_BODY through the real fan-out."""
    dates = {"check_in": date(2027, 7, 10), "check_out": date(2027, 7, 13)}
    return create_request(traveller=traveller, **(REQUEST_BODY | dates | fields))


def get_stored_state(response):
    response.refresh_from_db()
    return response.state, response.close_reason
