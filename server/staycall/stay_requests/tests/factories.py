from datetime import date, timedelta

import factory
from django.db import transaction
from django.utils import timezone

from staycall.accounts.tests.factories import UserFactory
from staycall.geo.distance import calculate_destination
from staycall.geo.time_zones import get_start_of_day
from staycall.places.models import BlockedDate
from staycall.places.services import replace_blocked_dates
from staycall.places.tests.factories import LISBON, PlaceFactory
from staycall.stay_requests.models import (
    COPIED_REQUEST_FIELDS,
    InboxEntry,
    PlaceResponse,
    StayRequest,
)
from staycall.stay_requests.services.creation import create_request
from staycall.stay_requests.services.inbox_entries import refresh_inbox_entries
from staycall.stay_requests.services.sort_keys import SORT_KEYS

REACH_BODY = {
    **LISBON,
    "radius_km": 10,
    "check_in": "2027-07-10",
    "check_out": "2027-07-13",
    "adults": 2,
    "children": 0,
}
REQUEST_BODY = {**REACH_BODY, "budget_minor": 8500}


class StayRequestFactory(factory.django.DjangoModelFactory):
    """An open request for 10 to 13 July 2027 at €85 a night, without responses."""

    class Meta:
        model = StayRequest

    traveller = factory.SubFactory(UserFactory)
    lat = LISBON["lat"]
    lng = LISBON["lng"]
    time_zone = "Europe/Lisbon"
    city_name = "Lisbon"
    radius_km = 10
    check_in = date(2027, 7, 10)
    check_out = factory.LazyAttribute(lambda request: request.check_in + timedelta(days=3))
    adults = 2
    children = 0
    budget_minor = 8500
    currency = "EUR"
    expires_at = factory.LazyAttribute(
        lambda request: get_start_of_day(request.check_in, request.time_zone)
    )


class PlaceResponseFactory(factory.django.DjangoModelFactory):
    """A response, pending by default, with the inbox entry that the fan-out would make."""

    class Meta:
        model = PlaceResponse
        skip_postgeneration_save = True

    request = factory.SubFactory(StayRequestFactory)
    place = factory.SubFactory(PlaceFactory)
    host = factory.SelfAttribute("place.host")
    state = "pending"
    responded_at = factory.LazyAttribute(
        lambda response: None if response.state == "pending" else timezone.now()
    )
    place_type = factory.SelfAttribute("place.place_type")

    @factory.post_generation
    def sort_keys(self, create, extracted):
        if create:
            PlaceResponse.objects.filter(id=self.id).update(**SORT_KEYS)

    @factory.post_generation
    def inbox_entry(self, create, extracted):
        if create and self.request.state == "open":
            copies = {name: getattr(self.request, name) for name in COPIED_REQUEST_FIELDS}
            InboxEntry.objects.get_or_create(copies, host=self.host, request=self.request)
            with transaction.atomic():
                refresh_inbox_entries(response_ids=[self.id])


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
