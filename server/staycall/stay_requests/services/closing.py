"""Ends requests."""

from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from staycall.accounts.models import User
from staycall.core.database import order_for_locking
from staycall.outbox.models import EventKind
from staycall.outbox.services import publish_event
from staycall.stay_requests.models import (
    OPEN_RESPONSE_STATES,
    CloseReason,
    RequestState,
    ResponseState,
    StayRequest,
)
from staycall.stay_requests.services.locks import lock_request_and_place_responses
from staycall.stay_requests.services.withdrawals import schedule_place_recheck, withdraw_responses
from staycall.stay_requests.transitions import require_open_request

_CLOSE_REASONS = {
    RequestState.BOOKED: CloseReason.BOOKED_ELSEWHERE,
    RequestState.CANCELLED: CloseReason.REQUEST_CANCELLED,
    RequestState.EXPIRED: CloseReason.REQUEST_EXPIRED,
}


def close_request(request: StayRequest, *, state: RequestState) -> None:
    """Store `state` and decline the open responses. The caller holds the locks on all of them."""
    request.state = state
    request.save(update_fields=["state"])
    request.responses.filter(state__in=OPEN_RESPONSE_STATES).update(
        state=ResponseState.DECLINED, close_reason=_CLOSE_REASONS[state]
    )
    request.inbox_entries.all().delete()
    publish_event(EventKind.REQUEST_CLOSED, request_id=request.id)


@transaction.atomic
def cancel_request(*, traveller: User, request_id: UUID) -> StayRequest:
    own_requests = StayRequest.objects.filter(traveller=traveller)
    request = get_object_or_404(order_for_locking(own_requests), id=request_id)
    require_open_request(request)
    lock_request_and_place_responses(request_ids=[request.id], place_ids=[])
    close_request(request, state=RequestState.CANCELLED)
    return request


def expire_due_requests() -> None:
    """Store each expiry that is due, in a transaction of its own."""
    due_requests = StayRequest.objects.filter(
        state=RequestState.OPEN, expires_at__lte=timezone.now()
    )
    for request_id in due_requests.values_list("id", flat=True):
        with transaction.atomic():
            if request := order_for_locking(due_requests.filter(id=request_id)).first():
                lock_request_and_place_responses(request_ids=[request.id], place_ids=[])
                close_request(request, state=RequestState.EXPIRED)


def close_user_activity(*, requests: Collection[StayRequest], place_ids: Collection[UUID]) -> None:
    """Cancel the open `requests` and withdraw the responses of `place_ids`.

    The caller holds the locks on the requests and the places, and has deactivated the places.
    """
    place_responses = lock_request_and_place_responses(
        request_ids=[request.id for request in requests], place_ids=place_ids
    )
    for request in requests:
        if request.current_state == RequestState.OPEN:
            close_request(request, state=RequestState.CANCELLED)
    withdraw_responses(place_responses, reason=CloseReason.PLACE_UNAVAILABLE)
    if place_ids:
        schedule_place_recheck(place_ids=place_ids)
        publish_event(EventKind.PLACES_CHANGED, place_ids=list(place_ids))
