from django.db import models
from django.db.models import Q, QuerySet
from django.utils import timezone

from staycall.accounts.models import Role, User
from staycall.bookings.models import Booking, BookingState


class BookingGroup(models.TextChoices):
    UPCOMING = "upcoming"
    CURRENT = "current"
    PAST = "past"
    CANCELLED = "cancelled"
    # The current and upcoming bookings together.
    CONFIRMED = "confirmed"


_SOONEST_FIRST_GROUPS = (BookingGroup.UPCOMING, BookingGroup.CURRENT, BookingGroup.CONFIRMED)


def list_bookings(
    user: User, *, role: str | None = None, group: str | None = None
) -> QuerySet[Booking]:
    """Return the bookings of `user`: soonest first in a confirmed `group`, else latest first."""
    if role == Role.HOST:
        bookings = Booking.objects.filter(host=user)
    elif role == Role.TRAVELLER:
        bookings = Booking.objects.filter(traveller=user)
    else:
        bookings = Booking.objects.filter_participant(user)

    if group in _SOONEST_FIRST_GROUPS:
        bookings = bookings.filter_confirmed().order_by("check_in", "id")
    else:
        bookings = bookings.order_by("-check_in", "-id")
    return bookings.filter(_build_group_filter(group))


def _build_group_filter(group: str | None) -> Q:
    now = timezone.now()
    is_cancelled = Q(state=BookingState.CANCELLED)
    match group:
        case BookingGroup.UPCOMING:
            return Q(starts_at__gt=now)
        case BookingGroup.CURRENT:
            return Q(starts_at__lte=now)
        case BookingGroup.PAST:
            return ~is_cancelled & Q(completes_at__lte=now)
        case BookingGroup.CANCELLED:
            return is_cancelled
    return Q()
