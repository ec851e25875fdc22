from collections.abc import Collection
from datetime import date
from uuid import UUID

from django.db import transaction

from staycall.accounts.models import User
from staycall.core.errors import ConflictError, FieldError
from staycall.place_management.selectors import get_calendar_bounds, lock_own_place
from staycall.places.models import BlockedDate, BlockReason, Place
from staycall.places.services import replace_blocked_dates
from staycall.stay_requests.services.withdrawals import withdraw_after_place_change


@transaction.atomic
def update_blocked_dates(
    *,
    host: User,
    place_id: UUID,
    dates_to_block: Collection[date] = (),
    dates_to_unblock: Collection[date] = (),
) -> Place:
    """Add and remove the host's own blocks. Those of bookings and feeds stay."""
    place = lock_own_place(host, place_id)
    _validate_dates_to_block(place, set(dates_to_block), set(dates_to_unblock))
    host_blocks = place.blocked_dates.filter(reason=BlockReason.HOST)
    blocked_nights = set(host_blocks.values_list("date", flat=True))

    nights_without_host_block = set(dates_to_unblock) - blocked_nights
    booking_blocks = place.blocked_dates.filter(reason=BlockReason.BOOKING)
    if booking_blocks.filter(date__in=nights_without_host_block).exists():
        raise ConflictError("A booked night cannot be freed.", code="night_booked")

    added_nights = set(dates_to_block) - blocked_nights
    replace_blocked_dates(
        place=place,
        added=[
            BlockedDate(place=place, date=night, reason=BlockReason.HOST) for night in added_nights
        ],
        removed=host_blocks.filter(date__in=dates_to_unblock),
    )
    if added_nights:
        withdraw_after_place_change(place_ids=[place.id])
    return place


def _validate_dates_to_block(
    place: Place, dates_to_block: set[date], dates_to_unblock: set[date]
) -> None:
    first_night, last_night = get_calendar_bounds(place)
    if any(not first_night <= night <= last_night for night in dates_to_block):
        raise FieldError(
            "dates_to_block",
            "Nights can be blocked from today up to 365 days ahead.",
            code="night_outside_calendar",
        )
    if dates_to_block & dates_to_unblock:
        raise FieldError(
            "dates_to_block", "A night cannot be blocked and freed at once.", code="invalid"
        )
