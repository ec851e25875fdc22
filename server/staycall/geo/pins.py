from dataclasses import dataclass

from staycall.core.money import get_country_currency
from staycall.geo.cities import find_nearest_city
from staycall.geo.time_zones import get_time_zone


@dataclass(frozen=True)
class PinDetails:
    """What follows from a map pin. Far from any city, all but `time_zone` are empty."""

    time_zone: str
    city_name: str = ""
    country: str = ""
    currency: str = ""


def describe_pin(lat: float, lng: float) -> PinDetails:
    """Call it before taking a lock, because a process's first call loads the city list."""
    time_zone = get_time_zone(lat, lng)
    city = find_nearest_city(lat, lng)
    if city is None:
        return PinDetails(time_zone)
    return PinDetails(time_zone, city.name, city.country, get_country_currency(city.country) or "")
