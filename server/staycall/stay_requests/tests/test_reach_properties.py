"""Compares the reach query with a plain reading of its definition, on seeded random places."""

import math
import random
from datetime import date, timedelta

import pytest

from staycall.accounts.tests.factories import UserFactory
from staycall.stay_requests.matching import (
    ReachCriteria,
    build_still_matches_condition,
    filter_matching_places,
)
from staycall.stay_requests.models import PlaceResponse
from staycall.stay_requests.tests.factories import StayRequestFactory, block_nights, create_place_at

pytestmark = pytest.mark.django_db

ORIGINS = {
    "Lisbon": {"lat": 38.71, "lng": -9.14},
    "equator and prime meridian": {"lat": 0, "lng": 0},
    "antimeridian": {"lat": -16.8, "lng": 180},
    "north pole": {"lat": 90, "lng": 0},
    "near the south pole": {"lat": -89.8, "lng": 120},
}
NIGHTS = [date(2027, 7, 1) + timedelta(days) for days in range(20)]


def calculate_haversine_km(first, second):
    half_lat = math.radians(second.lat - first.lat) / 2
    half_lng = math.radians(second.lng - first.lng) / 2
    cosines = math.cos(math.radians(first.lat)) * math.cos(math.radians(second.lat))
    haversine = math.sin(half_lat) ** 2 + cosines * math.sin(half_lng) ** 2
    return 2 * 6371.0088 * math.asin(math.sqrt(haversine))


def list_expected_ids(blocked_nights_by_place, criteria):
    return {
        place.id
        for place, blocked_nights in blocked_nights_by_place.items()
        if place.active
        and calculate_haversine_km(criteria, place) <= criteria.radius_km
        and place.max_guests >= criteria.adults + criteria.children
        and not any(criteria.check_in <= night < criteria.check_out for night in blocked_nights)
        and place.host_id != criteria.traveller_id
    }


def create_random_places(generator, origin, users):
    blocked_nights_by_place = {}
    for _ in range(80):
        place = create_place_at(
            generator.uniform(0, 45),
            origin=origin,
            bearing_degrees=generator.uniform(0, 360),
            host=generator.choice(users),
            max_guests=generator.randint(1, 8),
            active=generator.random() < 0.9,
        )
        blocked_nights_by_place[place] = generator.sample(NIGHTS, generator.randint(0, 3))
        block_nights(place, *blocked_nights_by_place[place])
    return blocked_nights_by_place


def draw_criteria(generator, places, users):
    pin = generator.choice(list(places))
    check_in = generator.choice(NIGHTS)
    return ReachCriteria(
        traveller_id=generator.choice(users).id,
        lat=pin.lat,
        lng=pin.lng,
        radius_km=generator.randint(1, 50),
        adults=generator.randint(1, 3),
        children=generator.randint(0, 2),
        check_in=check_in,
        check_out=check_in + timedelta(generator.randint(1, 5)),
    )


@pytest.mark.parametrize("name", ORIGINS)
def test_matches_equal_a_plain_haversine_filter(name):
    generator = random.Random(name)
    users = UserFactory.create_batch(5)
    nights_by_place = create_random_places(generator, ORIGINS[name], users)
    samples = [draw_criteria(generator, nights_by_place, users) for _ in range(100)]

    actual = [{place.id for place in filter_matching_places(criteria)} for criteria in samples]

    assert any(actual)
    assert actual == [list_expected_ids(nights_by_place, criteria) for criteria in samples]


@pytest.mark.parametrize("name", ORIGINS)
def test_recheck_equals_a_plain_haversine_filter(name, traveller, host):
    generator = random.Random(name)
    nights_by_place = create_random_places(generator, ORIGINS[name], [host])
    samples = [draw_criteria(generator, nights_by_place, [traveller]) for _ in range(10)]
    requests = [StayRequestFactory(**vars(criteria), traveller=traveller) for criteria in samples]
    PlaceResponse.objects.bulk_create(
        PlaceResponse(request=request, place=place, host=host)
        for request in requests
        for place in nights_by_place
    )

    actual = [
        {
            response.place_id
            for response in request.responses.filter(build_still_matches_condition())
        }
        for request in requests
    ]

    assert any(actual)
    assert actual == [list_expected_ids(nights_by_place, criteria) for criteria in samples]
