"""Geometry on a spherical Earth. Coordinates are in degrees."""

from math import asin, atan2, cos, degrees, radians, sin, sqrt

EARTH_RADIUS_KM = 6371.0088


def calculate_distance_km(lat1: float, lng1: float, lat2: float, lng2: float) -> float:
    """Return the haversine distance between two points."""
    haversine = (
        sin(radians(lat2 - lat1) / 2) ** 2
        + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ** 2
    )
    # Rounding can put `haversine` just above 1 for antipodal points.
    return 2 * EARTH_RADIUS_KM * asin(sqrt(min(haversine, 1.0)))


def calculate_unit_vector(lat: float, lng: float) -> tuple[float, float, float]:
    """Return the point as (x, y, z) on the unit sphere, with z towards the north pole."""
    return (
        cos(radians(lat)) * cos(radians(lng)),
        cos(radians(lat)) * sin(radians(lng)),
        sin(radians(lat)),
    )


def calculate_destination(
    lat: float, lng: float, *, bearing_degrees: float, distance_km: float
) -> tuple[float, float]:
    """Return the (lat, lng) at `distance_km` along a great circle, with lng in [-180, 180).

    `bearing_degrees` is measured clockwise from north.
    """
    angle = distance_km / EARTH_RADIUS_KM
    north = sin(angle) * cos(radians(bearing_degrees))
    east = sin(angle) * sin(radians(bearing_degrees))
    # Components of the destination in a frame whose x axis is on the start's meridian.
    # Unlike the textbook asin formula, this stays accurate at the poles.
    x = cos(angle) * cos(radians(lat)) - north * sin(radians(lat))
    z = cos(angle) * sin(radians(lat)) + north * cos(radians(lat))
    destination_lat = degrees(atan2(z, sqrt(x**2 + east**2)))
    destination_lng = lng + degrees(atan2(east, x))
    return destination_lat, (destination_lng + 180) % 360 - 180
