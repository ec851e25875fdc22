from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from staycall.account_management.services.sessions import revoke_tokens
from staycall.accounts.models import User
from staycall.bookings.models import Booking
from staycall.bookings.services import cancel_booking
from staycall.core.database import lock_rows
from staycall.places.models import Place
from staycall.stay_requests.models import RequestState, StayRequest
from staycall.stay_requests.services.closing import close_user_activity

CANCELLATION_REASON = "Staycall cancelled this booking because the account is no longer active."


@transaction.atomic
def suspend_user(*, user_id: UUID) -> None:
    """Revoke the user's tokens, pause their places, and cancel their requests and future stays."""
    [user] = lock_rows(User.objects.filter(id=user_id))
    requests = lock_rows(StayRequest.objects.filter(traveller=user, state=RequestState.OPEN))
    future_bookings = (
        Booking.objects.filter_participant(user)
        .filter_confirmed()
        .filter(starts_at__gt=timezone.now())
    )
    own_places = Place.objects.filter(host=user)
    # Evaluated first, because a subquery under OR would scan every place.
    booked_place_ids = list(future_bookings.values_list("place", flat=True))
    places = lock_rows(Place.objects.filter(Q(host=user) | Q(id__in=booked_place_ids)))
    # Read again under the place locks, to include a booking that committed in between.
    bookings = lock_rows(future_bookings)

    user.is_active = False
    user.save(update_fields=["is_active"])
    revoke_tokens(user)
    own_places.update(active=False)
    for booking in bookings:
        cancel_booking(user=user, booking_id=booking.id, reason=CANCELLATION_REASON)
    close_user_activity(
        requests=requests, place_ids=[place.id for place in places if place.host_id == user.id]
    )


def reinstate_user(*, user_id: UUID) -> None:
    """Let a suspended user sign in again. Their places stay paused until they resume them."""
    User.objects.filter(id=user_id, deleted_at=None).update(is_active=True)
