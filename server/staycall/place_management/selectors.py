from datetime import date, timedelta
from uuid import UUID

from django.db.models import Count, Exists, OuterRef, Q, QuerySet
from django.shortcuts import get_object_or_404

from staycall.accounts.models import User
from staycall.bookings.models import Booking
from staycall.core.database import order_for_locking
from staycall.geo.time_zones import get_local_date
from staycall.places.models import CALENDAR_HORIZON_DAYS, BlockedDate, Place


def filter_own_places(host: User) -> QuerySet[Place]:
    return Place.objects.filter(host=host, deleted_at=None)


def get_own_place(host: User, place_id: UUID) -> Place:
    return get_object_or_404(filter_own_places(host), id=place_id)


def lock_own_place(host: User, place_id: UUID) -> Place:
    return get_object_or_404(order_for_locking(filter_own_places(host)), id=place_id)


def get_place_for_editing(host: User, place_id: UUID) -> Place:
    """Return the place with `has_confirmed_booking`."""
    confirmed_bookings = Booking.objects.filter_confirmed().filter(place=OuterRef("id"))
    places = filter_own_places(host).annotate(has_confirmed_booking=Exists(confirmed_bookings))
    return get_object_or_404(places, id=place_id)


def search_own_places(
    host: User, *, search: str = "", active: bool | None = None
) -> QuerySet[Place]:
    """Return the places whose name, address or city contains `search`, newest first."""
    places = filter_own_places(host)
    if search:
        places = places.filter(
            Q(name__icontains=search)
            | Q(address__icontains=search)
            | Q(city_name__icontains=search)
        )
    if active is not None:
        places = places.filter(active=active)
    return places.defer("description", "arrival_instructions", "blocked_date_ranges").order_by(
        "-created_at", "-id"
    )


def count_own_places(host: User) -> dict[str, int]:
    return filter_own_places(host).aggregate(
        active_count=Count("id", filter=Q(active=True)),
        paused_count=Count("id", filter=Q(active=False)),
    )


def get_calendar_bounds(place: Place) -> tuple[date, date]:
    """Return the first and the last night that can be blocked."""
    today = get_local_date(place.time_zone)
    return today, today + timedelta(days=CALENDAR_HORIZON_DAYS)


def filter_upcoming_blocked_dates(place: Place) -> QuerySet[BlockedDate]:
    upcoming = place.blocked_dates.filter(date__gte=get_local_date(place.time_zone))
    return upcoming.order_by("date", "reason")


def filter_confirmed_bookings(place: Place) -> QuerySet[Booking]:
    return Booking.objects.filter_confirmed().filter(place=place).order_by("check_in")
