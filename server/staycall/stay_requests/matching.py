"""The one definition of a match. The count, the fan-out and every recheck use it."""

import math
from dataclasses import dataclass, fields, replace
from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import Exists, F, Max, OuterRef, Q, QuerySet
from django.db.models.functions import Cos
from django.db.models.lookups import GreaterThanOrEqual

from staycall.core.database import DateRange
from staycall.geo.distance import EARTH_RADIUS_KM, calculate_unit_vector
from staycall.places.models import LATITUDE_BANDS_PER_DEGREE, Place
from staycall.stay_requests.models import MAX_RADIUS_KM, StayRequest

# One millimetre, so that rounding cannot exclude a place exactly on the circle.
_TOLERANCE_KM = 1e-6


@dataclass(frozen=True)
class ReachCriteria:
    """What decides a match. The budget is not part of it. Without dates, any calendar matches."""

    traveller_id: UUID
    lat: float
    lng: float
    radius_km: int
    adults: int = 1
    children: int = 0
    check_in: date | None = None
    check_out: date | None = None

    @classmethod
    def from_request(cls, request: StayRequest) -> "ReachCriteria":
        return cls(**{field.name: getattr(request, field.name) for field in fields(cls)})


def filter_matching_places(criteria: ReachCriteria) -> QuerySet[Place]:
    center = calculate_unit_vector(criteria.lat, criteria.lng)
    has_dates = criteria.check_in is not None
    return Place.objects.filter(
        _build_reach_index_range(criteria),
        _build_match_condition(
            center=center,
            radius_km=criteria.radius_km,
            guest_count=criteria.adults + criteria.children,
            nights=DateRange(criteria.check_in, criteria.check_out) if has_dates else None,
        ),
    ).exclude(host_id=criteria.traveller_id)


def build_circle_condition(*, lat: float, lng: float, radius_km: int) -> Q:
    """Return the condition that a row's `unit_x`, `unit_y` and `unit_z` are in the circle."""
    center = calculate_unit_vector(lat, lng)
    return _build_bounding_box(center, radius_km) & _build_distance_condition(center, radius_km)


def build_still_matches_condition() -> Exists:
    """Return the condition on PlaceResponse that its place matches its request now."""
    condition = _build_match_condition(
        center=[OuterRef(f"request__unit_{axis}") for axis in "xyz"],
        radius_km=OuterRef("request__radius_km"),
        guest_count=OuterRef("request__adults") + OuterRef("request__children"),
        nights=DateRange(OuterRef("request__check_in"), OuterRef("request__check_out")),
    )
    return Exists(Place.objects.filter(condition, id=OuterRef("place_id")))


def find_smallest_reaching_radius(criteria: ReachCriteria) -> int | None:
    """Return the smallest whole radius, up to MAX_RADIUS_KM, that reaches a place."""
    center = calculate_unit_vector(criteria.lat, criteria.lng)
    places = filter_matching_places(replace(criteria, radius_km=MAX_RADIUS_KM))
    nearest_cosine = places.aggregate(cosine=Max(_build_dot_product(center)))["cosine"]
    if nearest_cosine is None:
        return None
    distance_km = math.acos(min(nearest_cosine, 1)) * EARTH_RADIUS_KM
    return max(math.ceil(distance_km - _TOLERANCE_KM), 1)


def _build_match_condition(
    *, center: Any, radius_km: Any, guest_count: Any, nights: DateRange | None
) -> Q:
    """Return a condition on Place. Each argument is a value or a query expression."""
    condition = Q(
        _build_distance_condition(center, radius_km), active=True, max_guests__gte=guest_count
    )
    return condition if nights is None else condition & ~Q(blocked_date_ranges__overlap=nights)


def _build_distance_condition(center: Any, radius_km: Any) -> Q:
    """Equal the haversine test: two unit vectors' dot product is the cosine of their angle."""
    return Q(GreaterThanOrEqual(_build_dot_product(center), Cos(_to_angle(radius_km))))


def _build_reach_index_range(criteria: ReachCriteria) -> Q:
    """Return the part of the reach index that holds the circle.

    A circle over a pole or the antimeridian takes all longitudes of its bands.
    """
    angle = _to_angle(criteria.radius_km)
    lat, lng, lat_span = criteria.lat, criteria.lng, math.degrees(angle)
    first_band = math.floor((lat - lat_span) * LATITUDE_BANDS_PER_DEGREE)
    last_band = math.floor((lat + lat_span) * LATITUDE_BANDS_PER_DEGREE)
    bands = Q(latitude_band__in=list(range(first_band, last_band + 1)))

    lng_span_sine = math.sin(angle) / math.cos(math.radians(lat))
    lng_span = math.degrees(math.asin(lng_span_sine)) if lng_span_sine < 1 else 180
    if abs(lng) + lng_span >= 180:
        return bands
    return bands & Q(lng__range=(lng - lng_span, lng + lng_span))


def _build_bounding_box(center: tuple[float, float, float], radius_km: int) -> Q:
    """Return ranges around the circle that an index can serve. No chord exceeds its arc."""
    angle = _to_angle(radius_km)
    x, y, z = center
    return Q(
        unit_x__range=(x - angle, x + angle),
        unit_y__range=(y - angle, y + angle),
        unit_z__range=(z - angle, z + angle),
    )


def _build_dot_product(center: Any) -> Any:
    x, y, z = center
    return F("unit_x") * x + F("unit_y") * y + F("unit_z") * z


def _to_angle(radius_km: Any) -> Any:
    return (radius_km + _TOLERANCE_KM) / EARTH_RADIUS_KM
