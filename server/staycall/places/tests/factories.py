import factory

from staycall.accounts.tests.factories import UserFactory
from staycall.places.models import Place

LISBON = {"lat": 38.7139, "lng": -9.1394}


class PlaceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Place

    host = factory.SubFactory(UserFactory)
    name = factory.Sequence(lambda index: f"Place {index}")
    lat = LISBON["lat"]
    lng = LISBON["lng"]
    approximate_lat = factory.LazyAttribute(lambda place: place.lat - 0.003)
    approximate_lng = factory.SelfAttribute("lng")
    time_zone = "Europe/Lisbon"
    city_name = "Lisbon"
    address = "Rua do Exemplo 14, 1100-000 Lisboa"
    max_guests = 4
    currency = "EUR"
