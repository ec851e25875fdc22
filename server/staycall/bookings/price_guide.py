"""What other travellers paid nearby, to help one choose a budget."""

import statistics
from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from staycall.bookings.models import Booking, BookingState
from staycall.core.money import get_currency_exponent
from staycall.stay_requests.matching import build_circle_condition

# With fewer, the range would be unreliable and could disclose one host's prices.
MIN_BOOKING_COUNT = 10
MIN_HOST_COUNT = 5

SAMPLE_SIZE = 200
MAX_BOOKING_AGE = timedelta(days=365)


@dataclass(frozen=True)
class PriceRange:
    low_minor: int
    high_minor: int
    booking_count: int


def find_price_range(
    *, lat: float, lng: float, radius_km: int, currency: str, adults: int = 1, children: int = 0
) -> PriceRange | None:
    """Return the quartiles of the latest nightly prices for this party size, in whole units."""
    sample = list(
        Booking.objects.filter(
            build_circle_condition(lat=lat, lng=lng, radius_km=radius_km),
            guest_count=adults + children,
            currency=currency,
            created_at__gte=timezone.now() - MAX_BOOKING_AGE,
        )
        .exclude(state=BookingState.CANCELLED)
        .order_by("-created_at")
        .values_list("nightly_minor", "host_id")[:SAMPLE_SIZE]
    )
    if len(sample) < MIN_BOOKING_COUNT or len({host_id for _, host_id in sample}) < MIN_HOST_COUNT:
        return None
    low, _, high = statistics.quantiles([price for price, _ in sample], n=4, method="inclusive")
    exponent = get_currency_exponent(currency)
    return PriceRange(int(round(low, -exponent)), int(round(high, -exponent)), len(sample))
