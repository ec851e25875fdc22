from datetime import date, timedelta

import factory
from django.utils import timezone

from staycall.accounts.tests.factories import UserFactory
from staycall.geo.time_zones import get_start_of_day
from staycall.places.tests.factories import LISBON, PlaceFactory
from staycall.stay_requests.models import InboxEntry, PlaceResponse, StayRequest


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

    @factory.post_generation
    def inbox_entry(self, create, extracted):
        if self.request.state == "open":
            InboxEntry.objects.get_or_create(host=self.host, request=self.request)
