from datetime import UTC, datetime

import pytest

from staycall.bookings.tests.factories import book_stay
from staycall.places.tests.factories import PlaceFactory


@pytest.fixture
def booking(traveller, host, clock):
    """A stay that ended today, 13 July 2027. Its reviews close at 2027-07-26T23:00Z."""
    booking = book_stay(traveller=traveller, place=PlaceFactory(host=host))
    clock.move_to(datetime(2027, 7, 13, 12, tzinfo=UTC))
    return booking
