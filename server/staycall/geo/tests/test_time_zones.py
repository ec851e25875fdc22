from datetime import UTC, date, datetime

import pytest

from staycall.geo.time_zones import get_local_date, get_start_of_day, get_time_zone


@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [(38.72, -9.14, "Europe/Lisbon"), (1.87, -157.43, "Pacific/Kiritimati"), (0, -30, "Etc/GMT+2")],
)
def test_time_zone_of_a_point(lat, lng, expected):
    assert get_time_zone(lat, lng) == expected


@pytest.mark.parametrize(("lat", "lng"), [(90, 0), (-90, 0), (0, 180), (0, -180), (90, 180)])
def test_edges_of_the_map_have_a_usable_time_zone(lat, lng):
    assert get_start_of_day(date(2027, 6, 1), get_time_zone(lat, lng)).tzinfo == UTC


def test_local_date_can_be_ahead_of_utc():
    assert get_local_date("Pacific/Kiritimati") == date(2027, 6, 2)


def test_start_of_day_uses_summer_time():
    start = get_start_of_day(date(2027, 7, 10), "Europe/Lisbon")

    assert start == datetime(2027, 7, 9, 23, tzinfo=UTC)


def test_day_with_a_skipped_midnight_starts_at_the_transition():
    start = get_start_of_day(date(2024, 9, 8), "America/Santiago")

    assert start == datetime(2024, 9, 8, 4, tzinfo=UTC)


def test_day_with_a_repeated_midnight_starts_at_the_first():
    start = get_start_of_day(date(2024, 11, 3), "America/Havana")

    assert start == datetime(2024, 11, 3, 4, tzinfo=UTC)
