from collections.abc import Collection
from uuid import UUID

from django.db.models import Case, Q, QuerySet, UUIDField, When

from staycall.core.database import order_for_locking
from staycall.stay_requests.models import OPEN_RESPONSE_STATES, PlaceResponse


def lock_open_responses(responses: QuerySet[PlaceResponse]) -> list[UUID]:
    """Lock the open ones of `responses`, and return their ids."""
    open_responses = responses.filter(state__in=OPEN_RESPONSE_STATES)
    return list(order_for_locking(open_responses).values_list("id", flat=True))


def lock_request_and_place_responses(
    *, request_ids: Collection[UUID], place_ids: Collection[UUID]
) -> QuerySet[PlaceResponse]:
    """Lock the open responses of the requests and places in one statement.

    Return the locked responses of the places. A concurrent fan-out can add others, and locking
    those in a second statement could deadlock; the recheck after the commit handles them.
    """
    responses = PlaceResponse.objects.filter(
        Q(request_id__in=request_ids) | Q(place_id__in=place_ids), state__in=OPEN_RESPONSE_STATES
    )
    # Null for the requests' thousands of other rows, whose ids would take longer to parse.
    id_if_of_place = Case(When(place_id__in=place_ids, then="id"), output_field=UUIDField())
    response_ids = order_for_locking(responses).values_list(id_if_of_place, flat=True)
    return PlaceResponse.objects.filter(id__in=list(filter(None, response_ids)))
