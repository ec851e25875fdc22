"""The position that travellers see in place of the pin until they book."""

import random
from collections.abc import Iterable
from dataclasses import dataclass
from math import atan2, cos, degrees, radians, sin

from staycall.geo.distance import calculate_destination, calculate_distance_km

MIN_OFFSET_KM = 0.2
MAX_OFFSET_KM = 0.5
# A new offset is this far inside both bounds, so that it survives a small correction of the pin.
OFFSET_MARGIN_KM = 0.03
SAME_PIN_KM = 0.05
# Equal address texts further apart than this are different streets with one name.
SAME_ADDRESS_KM = 1.0

_system_random = random.SystemRandom()


@dataclass(frozen=True)
class Site:
    lat: float
    lng: float
    address: str


@dataclass(frozen=True)
class PublishedSite(Site):
    approximate_lat: float
    approximate_lng: float


def choose_approximate_position(
    site: Site, published_sites: Iterable[PublishedSite]
) -> tuple[float, float]:
    """Return a (lat, lng) 200 to 500 m from `site`.

    The offset of the first of `published_sites` at the same location is reused, because the
    average of independent offsets converges on the pin.
    """
    for published_site in published_sites:
        if _is_same_location(site, published_site):
            return _reuse_offset(site, published_site)
    return calculate_destination(
        site.lat,
        site.lng,
        bearing_degrees=_system_random.uniform(0, 360),
        distance_km=_system_random.uniform(
            MIN_OFFSET_KM + OFFSET_MARGIN_KM, MAX_OFFSET_KM - OFFSET_MARGIN_KM
        ),
    )


def _is_same_location(first: Site, second: Site) -> bool:
    distance_km = calculate_distance_km(first.lat, first.lng, second.lat, second.lng)
    if distance_km <= SAME_PIN_KM:
        return True
    return distance_km <= SAME_ADDRESS_KM and (
        _normalize_address(first.address) == _normalize_address(second.address)
    )


def _normalize_address(address: str) -> str:
    return "".join(character for character in address.casefold() if character.isalnum())


def _reuse_offset(site: Site, source: PublishedSite) -> tuple[float, float]:
    position = (source.approximate_lat, source.approximate_lng)
    if MIN_OFFSET_KM <= calculate_distance_km(site.lat, site.lng, *position) <= MAX_OFFSET_KM:
        return position
    # The same displacement from another pin reveals only how the two pins differ.
    return calculate_destination(
        site.lat,
        site.lng,
        bearing_degrees=_calculate_bearing_degrees(source.lat, source.lng, *position),
        distance_km=calculate_distance_km(source.lat, source.lng, *position),
    )


def _calculate_bearing_degrees(lat1: float, lng1: float, lat2: float, lng2: float) -> float:
    start_lat, end_lat, lng_difference = radians(lat1), radians(lat2), radians(lng2 - lng1)
    east = sin(lng_difference) * cos(end_lat)
    north = cos(start_lat) * sin(end_lat) - sin(start_lat) * cos(end_lat) * cos(lng_difference)
    return degrees(atan2(east, north))
