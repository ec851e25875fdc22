import pytest

from staycall.accounts.tests.factories import UserFactory
from staycall.bookings.models import Booking
from staycall.bookings.tests.factories import book_stay
from staycall.places.tests.factories import LISBON, PlaceFactory


@pytest.fixture
def get_range(create_client, traveller):
    def get(**fields):
        body = {**LISBON, "radius_km": 5, "adults": 2, "currency": "EUR"} | fields
        return create_client(traveller).post("/requests/price-guide", body).json()["range"]

    return get


def create_bookings(*, booking_count, host_count):
    """Book at €60, €70 and so on."""
    hosts = UserFactory.create_batch(host_count)
    for index in range(booking_count):
        place = PlaceFactory(host=hosts[index % host_count])
        book_stay(place=place, budget_minor=6000 + index * 1000)


def test_returns_the_middle_half_in_whole_units(get_range):
    create_bookings(booking_count=10, host_count=5)

    assert get_range() == {"low_minor": 8200, "high_minor": 12800, "booking_count": 10}


@pytest.mark.parametrize(("booking_count", "host_count"), [(9, 5), (10, 4)])
def test_needs_ten_bookings_from_five_hosts(get_range, booking_count, host_count):
    create_bookings(booking_count=booking_count, host_count=host_count)

    assert get_range() is None


@pytest.mark.parametrize("fields", [{"children": 1}, {"currency": "USD"}, {"lat": 41.15}])
def test_ignores_other_parties_currencies_and_areas(get_range, fields):
    create_bookings(booking_count=10, host_count=5)

    assert get_range(**fields) is None


def test_ignores_cancelled_bookings(get_range):
    create_bookings(booking_count=10, host_count=5)
    Booking.objects.filter(nightly_minor=6000).update(state="cancelled")

    assert get_range() is None
