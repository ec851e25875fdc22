import pytest
from hypothesis import given, strategies

from staycall.accounts.tests.factories import UserFactory
from staycall.geo.distance import calculate_destination, calculate_distance_km
from staycall.place_management.approximate_position import (
    PublishedSite,
    Site,
    choose_approximate_position,
)
from staycall.place_management.services.places import create_place, duplicate_place, update_place

LAT, LNG = 38.7139, -9.1394
ADDRESS = "Rua das Janelas 3, Lisboa"


def move_north(distance_km):
    lat, lng = calculate_destination(LAT, LNG, bearing_degrees=0, distance_km=distance_km)
    return {"lat": lat, "lng": lng}


def add_place(host, **fields):
    defaults = {"name": "Room", "lat": LAT, "lng": LNG, "address": ADDRESS, "max_guests": 2}
    return create_place(host=host, **defaults | fields)


def get_position(place):
    return place.approximate_lat, place.approximate_lng


def measure_offset_km(place):
    return calculate_distance_km(place.lat, place.lng, *get_position(place))


@given(lat=strategies.floats(-90, 90), lng=strategies.floats(-180, 180))
def test_offset_is_200_to_500_metres_anywhere(lat, lng):
    position = choose_approximate_position(Site(lat, lng, ADDRESS), [])

    assert 0.2 <= calculate_distance_km(lat, lng, *position) <= 0.5


@given(bearing_degrees=strategies.floats(0, 360), distance_km=strategies.floats(0, 1))
def test_reused_offset_is_200_to_500_metres(bearing_degrees, distance_km):
    first_position = choose_approximate_position(Site(LAT, LNG, ADDRESS), [])
    lat, lng = calculate_destination(
        LAT, LNG, bearing_degrees=bearing_degrees, distance_km=distance_km
    )

    position = choose_approximate_position(
        Site(lat, lng, ADDRESS), [PublishedSite(LAT, LNG, ADDRESS, *first_position)]
    )

    assert 0.2 <= calculate_distance_km(lat, lng, *position) <= 0.5


def test_same_input_gives_different_offsets(host):
    assert get_position(add_place(host)) != get_position(add_place(UserFactory()))


def test_places_at_one_pin_share_a_position(host):
    first = add_place(host)

    second = add_place(host, address="Room 2, back entrance", **move_north(0.02))

    assert get_position(second) == get_position(first)


def test_places_at_one_address_share_an_offset(host):
    first = add_place(host)

    second = add_place(host, address="rua das janelas 3 LISBOA", **move_north(0.98))

    first_offset = (first.approximate_lat - first.lat, first.approximate_lng - first.lng)
    second_offset = (second.approximate_lat - second.lat, second.approximate_lng - second.lng)
    assert second_offset == pytest.approx(first_offset, abs=1e-5)


def test_places_at_different_addresses_have_their_own_positions(host):
    first = add_place(host)

    second = add_place(host, address="Rua Nova 1", **move_north(0.1))

    assert get_position(second) != get_position(first)


def test_duplicate_shares_the_position(host):
    place = add_place(host)

    assert get_position(duplicate_place(host=host, place_id=place.id)) == get_position(place)


@pytest.mark.parametrize(
    "changes",
    [{"lat": LAT, "lng": LNG, "address": ADDRESS}, {"address": "Corrected 3"}, move_north(0.02)],
    ids=["same values", "corrected address", "pin moved 20 m"],
)
def test_small_edit_keeps_the_position(host, changes):
    place = add_place(host)

    updated_place = update_place(host=host, place_id=place.id, **changes)

    assert get_position(updated_place) == get_position(place)


def test_position_follows_a_moved_pin(host):
    place = add_place(host)

    moved_place = update_place(host=host, place_id=place.id, **move_north(5))

    assert 0.2 <= measure_offset_km(moved_place) <= 0.5


def test_place_moved_to_another_of_the_hosts_addresses_takes_its_position(host):
    place = add_place(host, address="Rua Nova 1", **move_north(5))
    neighbour = add_place(host)

    moved_place = update_place(host=host, place_id=place.id, lat=LAT, lng=LNG)

    assert get_position(moved_place) == get_position(neighbour)
