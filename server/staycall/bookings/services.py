from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from staycall.accounts.locks import lock_active_user
from staycall.accounts.models import Role, User
from staycall.bookings.models import REVIEW_PERIOD, Booking, BookingState
from staycall.core.database import lock_rows
from staycall.core.errors import ConflictError, LimitExceededError
from staycall.core.masking import mask_contacts
from staycall.geo.distance import calculate_unit_vector
from staycall.geo.time_zones import get_start_of_day
from staycall.outbox.models import EventKind
from staycall.outbox.services import publish_event
from staycall.places.models import BlockedDate, BlockReason, Place
from staycall.places.services import list_nights, replace_blocked_dates
from staycall.stay_requests.matching import build_still_matches_condition
from staycall.stay_requests.models import (
    CloseReason,
    PlaceResponse,
    RequestState,
    ResponseState,
    StayRequest,
)
from staycall.stay_requests.services.closing import close_request
from staycall.stay_requests.services.locks import lock_request_and_place_responses
from staycall.stay_requests.services.withdrawals import schedule_place_recheck, withdraw_responses
from staycall.stay_requests.transitions import (
    PlaceUnavailableError,
    ResponseAction,
    require_allowed_action,
)

MAX_UPCOMING_BOOKINGS = 10


@transaction.atomic
def create_booking(*, traveller: User, response_id: UUID) -> Booking:
    """Book an offer, decline the request's other responses and withdraw the place's conflicts.

    Booking the same response again returns the same booking.
    """
    lock_active_user(traveller.id)
    offer = PlaceResponse.objects.filter(id=response_id, request__traveller=traveller)
    response = get_object_or_404(offer)
    if response.state == ResponseState.BOOKED:
        return response.booking

    [request] = lock_rows(StayRequest.objects.filter(id=response.request_id))
    [place] = lock_rows(Place.objects.filter(id=response.place_id))
    place_responses = lock_request_and_place_responses(
        request_ids=[request.id], place_ids=[place.id]
    )

    response = offer.annotate(still_matches=build_still_matches_condition()).get()
    response.request = request
    require_allowed_action(response, ResponseAction.BOOK)
    if not response.still_matches:
        raise PlaceUnavailableError
    _enforce_booking_limit(traveller)

    response.state = ResponseState.BOOKED
    response.save(update_fields=["state"])
    booking = build_booking(response=response, place=place)
    booking.save(force_insert=True)
    replace_blocked_dates(place=place, added=_build_blocked_dates(booking, BlockReason.BOOKING))
    schedule_place_recheck(place_ids=[place.id])
    publish_event(EventKind.BOOKING_CREATED, booking_id=booking.id)

    close_request(request, state=RequestState.BOOKED)
    withdraw_responses(
        place_responses.exclude(build_still_matches_condition()), reason=CloseReason.PLACE_BOOKED
    )
    return booking


def _enforce_booking_limit(traveller: User) -> None:
    upcoming_bookings = Booking.objects.filter(
        traveller=traveller, state=BookingState.CONFIRMED, starts_at__gt=timezone.now()
    )
    if upcoming_bookings.count() >= MAX_UPCOMING_BOOKINGS:
        raise LimitExceededError(
            f"You can have {MAX_UPCOMING_BOOKINGS} upcoming bookings.", code="booking_limit"
        )


def build_booking(*, response: PlaceResponse, place: Place) -> Booking:
    """Return the unsaved booking of `response`."""
    request = response.request
    unit_x, unit_y, unit_z = calculate_unit_vector(place.approximate_lat, place.approximate_lng)
    return Booking(
        request=request,
        response=response,
        place=place,
        traveller_id=request.traveller_id,
        host_id=place.host_id,
        nightly_minor=response.nightly_minor,
        total_minor=response.total_minor,
        currency=request.currency,
        check_in=request.check_in,
        check_out=request.check_out,
        starts_at=get_start_of_day(request.check_in, place.time_zone),
        reviews_open_at=get_start_of_day(request.check_out, place.time_zone),
        completes_at=get_start_of_day(request.check_out + timedelta(days=1), place.time_zone),
        reviews_close_at=get_start_of_day(request.check_out + REVIEW_PERIOD, place.time_zone),
        guest_count=request.adults + request.children,
        unit_x=unit_x,
        unit_y=unit_y,
        unit_z=unit_z,
    )


def _build_blocked_dates(booking: Booking, reason: BlockReason) -> list[BlockedDate]:
    return [
        BlockedDate(place_id=booking.place_id, date=night, reason=reason)
        for night in list_nights(booking.check_in, booking.check_out)
    ]


@transaction.atomic
def cancel_booking(
    *, user: User, booking_id: UUID, reason: str = "", keep_nights_blocked: bool = False
) -> Booking:
    """Cancel as either side and free the nights. Only a host can `keep_nights_blocked`."""
    bookings = Booking.objects.filter_participant(user).filter(id=booking_id)
    [place] = lock_rows(Place.objects.filter(id=get_object_or_404(bookings).place_id))
    [booking] = lock_rows(bookings)
    if booking.state == BookingState.CANCELLED:
        raise ConflictError("This booking is already cancelled.", code="booking_cancelled")
    if not booking.is_cancellable:
        raise ConflictError(
            "A booking can be cancelled only before check-in day.", code="cancellation_closed"
        )

    booking.state = BookingState.CANCELLED
    booking.cancelled_at = timezone.now()
    booking.cancelled_by = booking.get_role(user)
    booking.cancellation_reason = mask_contacts(reason, region=user.country)
    booking.save(update_fields=["state", "cancelled_at", "cancelled_by", "cancellation_reason"])

    nights = place.blocked_dates.filter(date__gte=booking.check_in, date__lt=booking.check_out)
    if keep_nights_blocked and booking.cancelled_by == Role.HOST:
        replace_blocked_dates(
            place=place,
            removed=nights.filter(reason__in=[BlockReason.BOOKING, BlockReason.HOST]),
            added=_build_blocked_dates(booking, BlockReason.HOST),
        )
    else:
        replace_blocked_dates(place=place, removed=nights.filter(reason=BlockReason.BOOKING))
    publish_event(EventKind.BOOKING_CANCELLED, booking_id=booking.id)
    return booking


def complete_due_bookings() -> None:
    """Store each completion that is due, in a transaction of its own."""
    due_bookings = Booking.objects.filter(
        state=BookingState.CONFIRMED, completes_at__lte=timezone.now()
    )
    for booking_id in due_bookings.values_list("id", flat=True):
        with transaction.atomic():
            if due_bookings.filter(id=booking_id).update(state=BookingState.COMPLETED):
                publish_event(EventKind.BOOKING_COMPLETED, booking_id=booking_id)
