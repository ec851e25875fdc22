"""Past stays, which give the seed its ratings, reviews and price guide."""

import random
from itertools import cycle

from dev.server.scenarios import create_expired_request, create_past_stay, write_review
from dev.server.seed import catalog
from dev.server.seed.population import Population

STAY_COUNT = 48
TRAVELLER_STAY_INDEXES = {11, 30}


def create_reviewed_stays(population: Population) -> None:
    """Create stays over the last ten months, oldest first, each reviewed by both sides."""
    generator = random.Random(2)
    places = [*population.host_places, *population.lisbon_places[:9], population.porto_places[0]]
    guests = cycle(population.guests[:7])
    for index in range(STAY_COUNT):
        place = places[index % len(places)]
        booking = create_past_stay(
            place,
            traveller=population.traveller if index in TRAVELLER_STAY_INDEXES else next(guests),
            days_since_check_out=20 + (STAY_COUNT - index) * 6,
            night_count=generator.randint(2, 5),
            budget_minor=generator.randrange(6000, 13000, 500),
        )
        stars, body = catalog.PLACE_REVIEWS[index % len(catalog.PLACE_REVIEWS)]
        write_review(booking, author=booking.traveller, stars=stars, body=body)
        stars, body = generator.choice(catalog.GUEST_REVIEWS)
        write_review(booking, author=place.host, stars=stars, body=body)


def create_recent_stays(population: Population) -> None:
    """Give the test logins an expired request, a stay to review and a stay in progress."""
    apartment, studio = population.host_places
    create_expired_request(
        population.lisbon_places[-1], traveller=population.traveller, budget_minor=4000
    )
    create_past_stay(studio, traveller=population.traveller, days_since_check_out=3)
    create_past_stay(apartment, traveller=population.guests[2], days_since_check_out=-2)
