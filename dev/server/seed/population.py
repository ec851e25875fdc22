"""Creates the seed's accounts and places."""

import random
from dataclasses import dataclass
from itertools import cycle

from django.contrib.auth.hashers import make_password

from dev.server import logins
from dev.server.seed import catalog
from staycall.account_management.services.profile import update_profile
from staycall.accounts.models import User
from staycall.geo.distance import calculate_destination
from staycall.place_management.services.places import create_place, update_place
from staycall.places.models import Amenity, Place, PlaceType

ARRIVAL_INSTRUCTIONS = "Ring the top bell. If nobody answers, the key box is left of the door."


@dataclass(frozen=True)
class Population:
    traveller: User
    host: User
    guests: list[User]
    host_places: list[Place]
    lisbon_places: list[Place]
    porto_places: list[Place]


def create_population() -> Population:
    generator = random.Random(1)
    password_hash = make_password(logins.PASSWORD)

    def create_account(email: str, display_name: str) -> User:
        user = User.objects.create(email=email, password=password_hash, is_email_verified=True)
        phone = f"+3519100001{User.objects.count() % 100:02d}"
        return update_profile(user=user, display_name=display_name, phone=phone, country="PT")

    def create_accounts(prefix: str, names: list[str]) -> list[User]:
        return [
            create_account(f"{prefix}{number}@staycall.example", name)
            for number, name in enumerate(names, start=1)
        ]

    User.objects.create(
        email=logins.STAFF_EMAIL, password=password_hash, is_staff=True, is_superuser=True
    )
    host = create_account(logins.HOST_EMAIL, "Inês")
    other_hosts = create_accounts("host", catalog.HOST_NAMES)
    return Population(
        traveller=create_account(logins.TRAVELLER_EMAIL, "Maya"),
        host=host,
        guests=create_accounts("guest", catalog.GUEST_NAMES),
        host_places=_create_host_places(host),
        lisbon_places=_create_places(catalog.LISBON_NEIGHBOURHOODS, other_hosts[:6], generator),
        porto_places=_create_places(catalog.PORTO_NEIGHBOURHOODS, other_hosts[6:], generator),
    )


def _create_host_places(host: User) -> list[Place]:
    """Return the test host's two active places. A third is paused."""
    apartment = create_place(
        host=host,
        name="Casa das Janelas",
        description="Nine tall windows on a quiet square below the castle, close to Rossio.",
        lat=38.7146,
        lng=-9.1342,
        address="Rua do Exemplo 14, 2º, 1100-000 Lisboa",
        arrival_instructions=ARRIVAL_INSTRUCTIONS,
        max_guests=4,
        bedroom_count=2,
        bed_count=3,
        amenities=[Amenity.WIFI, Amenity.KITCHEN, Amenity.WASHER, Amenity.BALCONY, Amenity.COT],
    )
    studio = create_place(
        host=host,
        name="Garden Studio",
        description="A small studio that opens onto a shared garden with two orange trees.",
        place_type=PlaceType.PRIVATE_ROOM,
        lat=38.7205,
        lng=-9.1462,
        address="Travessa do Exemplo 3, 1250-000 Lisboa",
        arrival_instructions=ARRIVAL_INSTRUCTIONS,
        max_guests=2,
        amenities=[Amenity.WIFI, Amenity.WORKSPACE, Amenity.STEP_FREE_ACCESS],
    )
    cabin = create_place(
        host=host,
        name="Pine Cabin",
        description="A wooden cabin in the hills above Sintra. Closed for the winter.",
        place_type=PlaceType.CABIN,
        lat=38.7905,
        lng=-9.4010,
        address="Caminho do Exemplo 1, 2710-000 Sintra",
        max_guests=4,
        amenities=[Amenity.HEATING, Amenity.PARKING, Amenity.PETS_ALLOWED],
    )
    update_place(host=host, place_id=cabin.id, active=False)
    return [apartment, studio]


def _create_places(
    neighbourhoods: list[catalog.Neighbourhood], hosts: list[User], generator: random.Random
) -> list[Place]:
    """Create one place of each template in each neighbourhood."""
    host_cycle = cycle(hosts)
    return [
        _create_place(next(host_cycle), neighbourhood, template, generator)
        for neighbourhood in neighbourhoods
        for template in catalog.PLACE_TEMPLATES
    ]


def _create_place(
    host: User,
    neighbourhood: catalog.Neighbourhood,
    template: catalog.PlaceTemplate,
    generator: random.Random,
) -> Place:
    lat, lng = calculate_destination(
        neighbourhood.lat,
        neighbourhood.lng,
        bearing_degrees=generator.uniform(0, 360),
        distance_km=generator.uniform(0.05, 0.25),
    )
    house_number = generator.randint(1, 180)
    optional_amenities = [amenity for amenity in Amenity if amenity != Amenity.WIFI]
    return create_place(
        host=host,
        name=f"{neighbourhood.name} {template.name_suffix}",
        description=template.description,
        place_type=template.place_type,
        lat=lat,
        lng=lng,
        address=f"Rua do Exemplo {house_number}, {neighbourhood.postcode} {neighbourhood.city}",
        arrival_instructions=ARRIVAL_INSTRUCTIONS,
        max_guests=template.max_guests,
        bedroom_count=template.bedroom_count,
        bed_count=(template.max_guests + 1) // 2,
        amenities=[Amenity.WIFI, *generator.sample(optional_amenities, 5)],
    )
