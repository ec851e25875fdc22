"""Withdraws the open responses of places that no longer match their requests."""

from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from staycall.outbox.models import EventKind
from staycall.outbox.services import publish_event
from staycall.stay_requests.matching import (
    ReachCriteria,
    build_still_matches_condition,
    filter_matching_places,
)
from staycall.stay_requests.models import (
    OPEN_RESPONSE_STATES,
    CloseReason,
    PlaceResponse,
    ResponseState,
    StayRequest,
)
from staycall.stay_requests.services.inbox_entries import refresh_inbox_entries
from staycall.stay_requests.services.locks import lock_open_responses


def withdraw_responses(responses: QuerySet[PlaceResponse], *, reason: CloseReason) -> None:
    """Withdraw the open ones of `responses`. Those of an expired request are left to expire."""
    response_ids = lock_open_responses(responses.filter(request__expires_at__gt=timezone.now()))
    if response_ids:
        PlaceResponse.objects.filter(id__in=response_ids).update(
            state=ResponseState.WITHDRAWN, close_reason=reason
        )
        refresh_inbox_entries(response_ids=response_ids)
        publish_event(EventKind.RESPONSES_WITHDRAWN, response_ids=response_ids)


@transaction.atomic
def withdraw_unmatched_responses(
    *, request_id: UUID | None = None, place_ids: Collection[UUID] = ()
) -> None:
    """Recheck the open responses of `request_id`, or else of `place_ids`.

    A fan-out and a concurrent change to a place cannot see each other's rows. Both call this after
    their commit, and the later one finds the conflict.
    """
    responses = (
        _filter_unreached_responses(request_id)
        if request_id
        else PlaceResponse.objects.filter(place_id__in=place_ids)
    )
    withdraw_responses(
        responses.exclude(build_still_matches_condition()), reason=CloseReason.PLACE_UNAVAILABLE
    )


def _filter_unreached_responses(request_id: UUID) -> QuerySet[PlaceResponse]:
    """Return the open responses whose place the request would no longer reach.

    The set difference reads the reach index once, where the recheck alone reads every place's row.
    """
    request = StayRequest.objects.get(id=request_id)
    open_place_ids = request.responses.filter(state__in=OPEN_RESPONSE_STATES).values_list("place")
    reached_ids = filter_matching_places(ReachCriteria.from_request(request)).values_list("id")
    unreached_ids = [place_id for (place_id,) in open_place_ids.difference(reached_ids)]
    return request.responses.filter(place_id__in=unreached_ids)


def schedule_place_recheck(*, place_ids: Collection[UUID]) -> None:
    transaction.on_commit(lambda: withdraw_unmatched_responses(place_ids=place_ids), robust=True)


def withdraw_after_place_change(*, place_ids: Collection[UUID]) -> None:
    """Call this last in a transaction that locked and changed the places."""
    withdraw_unmatched_responses(place_ids=place_ids)
    schedule_place_recheck(place_ids=place_ids)
    publish_event(EventKind.PLACES_CHANGED, place_ids=list(place_ids))
