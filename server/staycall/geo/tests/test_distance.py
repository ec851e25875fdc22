from math import dist

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from staycall.geo.distance import (
    calculate_destination,
    calculate_distance_km,
    calculate_unit_vector,
)


def test_distance_from_lisbon_to_porto():
    assert calculate_distance_km(38.7223, -9.1393, 41.1579, -8.6291) == pytest.approx(
        274.3, abs=0.1
    )


def test_distance_crosses_the_antimeridian():
    assert calculate_distance_km(0, 179.99, 0, -179.99) == pytest.approx(2.224, abs=0.001)


def test_distance_between_antipodes_is_half_the_circumference():
    assert calculate_distance_km(12, 0, -12, 180) == pytest.approx(20015.1, abs=0.1)


@pytest.mark.parametrize(
    ("lat", "lng", "expected"), [(0, 0, (1, 0, 0)), (0, 90, (0, 1, 0)), (90, 0, (0, 0, 1))]
)
def test_unit_vector_axes(lat, lng, expected):
    assert dist(calculate_unit_vector(lat, lng), expected) < 1e-12


@pytest.mark.parametrize(("bearing_degrees", "expected"), [(0, (1, 0)), (90, (0, 1))])
def test_destination_bearing_is_clockwise_from_north(bearing_degrees, expected):
    destination = calculate_destination(0, 0, bearing_degrees=bearing_degrees, distance_km=111.195)

    assert destination == pytest.approx(expected, abs=1e-4)


def test_destination_wraps_the_longitude():
    _, lng = calculate_destination(0, 179.5, bearing_degrees=90, distance_km=111.195)

    assert lng == pytest.approx(-179.5, abs=1e-4)


@settings(derandomize=True, database=None, deadline=None)
@given(
    lat=st.floats(-90, 90),
    lng=st.floats(-180, 180),
    bearing_degrees=st.floats(0, 360),
    distance_km=st.floats(0, 100),
)
def test_destination_is_at_the_given_distance(lat, lng, bearing_degrees, distance_km):
    destination = calculate_destination(
        lat, lng, bearing_degrees=bearing_degrees, distance_km=distance_km
    )

    assert calculate_distance_km(lat, lng, *destination) == pytest.approx(distance_km, abs=1e-6)
