from datetime import date, timedelta

import pytest

from staycall.core.tests.api import get_error
from staycall.places.tests.factories import PlaceFactory
from staycall.stay_requests.tests.factories import REACH_BODY, block_nights, create_place_at


@pytest.fixture
def post_reach(create_client, traveller):
    client = create_client(traveller)
    return lambda **fields: client.post("/requests/reach", REACH_BODY | fields)


@pytest.fixture
def count_reach(post_reach):
    return lambda **fields: post_reach(**fields).json()["reach_count"]


def test_counts_places_inside_the_radius(count_reach):
    for distance_km in [2, 8, 20]:
        create_place_at(distance_km)

    assert count_reach() == 2


def test_ignores_a_budget(count_reach):
    create_place_at(2)

    assert [count_reach(budget_minor=100), count_reach(budget_minor=1_000_000)] == [1, 1]


@pytest.mark.parametrize("bearing_degrees", [0, 45, 90, 180, 270])
@pytest.mark.parametrize(("distance_km", "expected"), [(10, 1), (10.0001, 0)])
def test_boundary_is_inclusive(count_reach, bearing_degrees, distance_km, expected):
    create_place_at(distance_km, bearing_degrees=bearing_degrees)

    assert count_reach() == expected


def test_reaches_across_the_antimeridian(count_reach):
    PlaceFactory(lat=-16.8, lng=179.98)

    assert count_reach(lat=-16.8, lng=-179.98, radius_km=5) == 1


def test_reaches_across_a_pole(count_reach):
    PlaceFactory(lat=89.97, lng=180)

    assert count_reach(lat=89.97, lng=0) == 1


@pytest.mark.parametrize(
    ("night", "expected"),
    [(date(2027, 7, 9), 1), (date(2027, 7, 10), 0), (date(2027, 7, 12), 0), (date(2027, 7, 13), 1)],
    ids=["night before", "first night", "last night", "check-out day"],
)
def test_a_blocked_night_of_the_stay_excludes_the_place(count_reach, night, expected):
    block_nights(create_place_at(2), night)

    assert count_reach() == expected


def test_alternating_nights_for_a_year_fit_the_index(count_reach):
    block_nights(
        create_place_at(2), *(date(2027, 6, 1) + timedelta(days) for days in range(-200, 366, 2))
    )

    assert count_reach(check_in="2027-06-02", check_out="2027-06-03") == 1


@pytest.mark.parametrize(("children", "expected"), [(2, 1), (3, 0)])
def test_children_count_towards_capacity(count_reach, children, expected):
    create_place_at(2, max_guests=4)

    assert count_reach(children=children) == expected


def test_excludes_paused_places(count_reach):
    create_place_at(2, active=False)

    assert count_reach() == 0


def test_excludes_the_travellers_own_places(count_reach, traveller):
    create_place_at(2, host=traveller)

    assert count_reach() == 0


def test_without_dates_any_calendar_matches(create_client, traveller):
    block_nights(create_place_at(2, max_guests=1), date(2027, 7, 10))
    body = {name: REACH_BODY[name] for name in ["lat", "lng", "radius_km"]}

    response = create_client(traveller).post("/requests/reach", body)

    assert response.json() == {"reach_count": 1, "suggested_radius_km": None}


@pytest.mark.parametrize(("distance_km", "expected"), [(12.2, 13), (20, 20), (50.1, None)])
def test_zero_reach_suggests_the_smallest_reaching_radius(post_reach, distance_km, expected):
    create_place_at(distance_km)
    create_place_at(11, max_guests=1)

    assert post_reach().json() == {"reach_count": 0, "suggested_radius_km": expected}


@pytest.mark.parametrize(
    ("fields", "code", "attr"),
    [
        ({"radius_km": 0}, "min_value", "radius_km"),
        ({"radius_km": 51}, "max_value", "radius_km"),
        ({"lat": 90.1}, "max_value", "lat"),
        ({"lng": "NaN"}, "invalid", "lng"),
        ({"adults": 17}, "max_value", "adults"),
        ({"children": 11}, "max_value", "children"),
        ({"check_out": "2027-07-10"}, "stay_too_short", "check_out"),
    ],
)
def test_invalid_input_gets_a_field_error(post_reach, fields, code, attr):
    assert get_error(post_reach(**fields)) == (400, code, attr)


def test_one_date_without_the_other_gets_a_field_error(create_client, traveller):
    body = {name: value for name, value in REACH_BODY.items() if name != "check_out"}

    response = create_client(traveller).post("/requests/reach", body)

    assert get_error(response) == (400, "required", "check_out")


def test_refuses_the_121st_query_in_a_minute(post_reach):
    status_codes = {post_reach().status_code for _ in range(120)}

    assert (status_codes, get_error(post_reach())) == ({200}, (429, "reach_limit", None))
