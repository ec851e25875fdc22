"""Fictional people, places and texts for the seed."""

from dataclasses import dataclass

from staycall.places.models import PlaceType


@dataclass(frozen=True)
class Neighbourhood:
    name: str
    city: str
    postcode: str
    lat: float
    lng: float


LISBON_NEIGHBOURHOODS = [
    Neighbourhood("Alfama", "Lisboa", "1100-000", 38.7128, -9.1301),
    Neighbourhood("Graça", "Lisboa", "1170-000", 38.7180, -9.1310),
    Neighbourhood("Chiado", "Lisboa", "1200-000", 38.7112, -9.1426),
    Neighbourhood("Mouraria", "Lisboa", "1100-000", 38.7165, -9.1355),
    Neighbourhood("Príncipe Real", "Lisboa", "1250-000", 38.7168, -9.1487),
    Neighbourhood("Estrela", "Lisboa", "1200-000", 38.7140, -9.1598),
    Neighbourhood("Arroios", "Lisboa", "1000-000", 38.7310, -9.1350),
    Neighbourhood("Belém", "Lisboa", "1400-000", 38.7005, -9.2040),
]
PORTO_NEIGHBOURHOODS = [
    Neighbourhood("Ribeira", "Porto", "4050-000", 41.1425, -8.6135),
    Neighbourhood("Cedofeita", "Porto", "4050-000", 41.1540, -8.6190),
    Neighbourhood("Bonfim", "Porto", "4300-000", 41.1500, -8.5950),
    Neighbourhood("Foz", "Porto", "4150-000", 41.1530, -8.6700),
]


@dataclass(frozen=True)
class PlaceTemplate:
    name_suffix: str
    place_type: PlaceType
    max_guests: int
    bedroom_count: int
    description: str


PLACE_TEMPLATES = [
    PlaceTemplate(
        "Loft",
        PlaceType.APARTMENT,
        3,
        1,
        "A top-floor loft under old beams, with morning sun and a bakery on the corner.",
    ),
    PlaceTemplate(
        "Terrace",
        PlaceType.APARTMENT,
        4,
        2,
        "Two bedrooms and a tiled terrace over the rooftops. The tram stops close by.",
    ),
    PlaceTemplate(
        "Guest Room",
        PlaceType.PRIVATE_ROOM,
        2,
        1,
        "A quiet double room with its own bathroom, at the back of our family home.",
    ),
    PlaceTemplate(
        "Townhouse",
        PlaceType.HOUSE,
        6,
        3,
        "A whole house on three floors, with a long kitchen table and a lemon tree in the yard.",
    ),
    PlaceTemplate(
        "Hotel Suite",
        PlaceType.HOTEL_ROOM,
        2,
        1,
        "A corner suite in a twelve-room hotel. The desk is open all night, and breakfast is late.",
    ),
]

HOST_NAMES = ["Rui", "Beatriz", "Duarte", "Marta", "Nuno", "Carolina", "Tiago", "Leonor", "Vasco"]
GUEST_NAMES = ["Tomás", "Anika", "Jonas", "Priya", "Chloé", "Mateo", "Yuki", "Oliver"]

PLACE_REVIEWS = [
    (5, "Spotless, bright and exactly as described. We walked everywhere from here."),
    (5, "Our host answered within minutes and left us a list of favourite places to eat."),
    (4, "A lovely place for the price. The stairs are steep, so pack light."),
    (5, "The best night’s sleep of our trip. We would book it again tomorrow."),
    (5, "Checking in was easy, and the view at sunset is worth the climb."),
    (4, "Comfortable and well equipped. The street is lively until about midnight."),
    (5, "It felt like staying with friends. Thank you for the pastries!"),
]
GUEST_REVIEWS = [
    (5, "Friendly, punctual and tidy. Welcome back any time."),
    (5, "Easy to talk to, and left everything as they found it."),
    (4, "Arrived later than planned but kept us informed. Good guests."),
    (5, "A pleasure to host."),
]
