"""Who may write in a response's thread, and whether contacts are shown in it."""

from django.db import models
from django.utils import timezone

from staycall.accounts.selectors import get_blocked_user_ids
from staycall.bookings.models import Booking, BookingState
from staycall.stay_requests.models import OPEN_RESPONSE_STATES, PlaceResponse


class ReadOnlyReason(models.TextChoices):
    """Each label is the sentence that a refused sender reads."""

    RESPONSE_CLOSED = "response_closed", "This conversation closed with the request or offer."
    STAY_ENDED = "stay_ended", "This conversation closed after check-out day."
    # One reason for a block, a suspension and a deletion, so that it discloses none of them.
    USER_UNAVAILABLE = "user_unavailable", "You can no longer write to this person."


def has_confirmed_booking(response: PlaceResponse) -> bool:
    booking = _find_booking(response)
    return booking is not None and booking.current_state == BookingState.CONFIRMED


def get_read_only_reason(response: PlaceResponse) -> ReadOnlyReason | None:
    """Return why the thread of `response` takes no new message, or None if it does."""
    if has_confirmed_booking(response):
        return None
    booking = _find_booking(response)
    if booking and booking.completes_at <= timezone.now():
        return ReadOnlyReason.STAY_ENDED
    traveller, host = response.request.traveller, response.host
    if not (traveller.is_active and host.is_active):
        return ReadOnlyReason.USER_UNAVAILABLE
    if host.id in get_blocked_user_ids(traveller.id):
        return ReadOnlyReason.USER_UNAVAILABLE
    if booking or response.current_state in OPEN_RESPONSE_STATES:
        return None
    return ReadOnlyReason.RESPONSE_CLOSED


def _find_booking(response: PlaceResponse) -> Booking | None:
    return getattr(response, "booking", None)
