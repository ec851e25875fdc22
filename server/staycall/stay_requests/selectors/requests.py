"""A traveller's requests."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Case, Count, Min, QuerySet, When
from django.utils import timezone

from staycall.accounts.models import User
from staycall.stay_requests.models import (
    OFFER_STATES,
    VISIBLE_TO_TRAVELLER,
    PlaceResponse,
    RequestState,
    ResponseState,
    StayRequest,
    resolve_response_state,
)


def list_requests_by_state(traveller: User) -> QuerySet[StayRequest]:
    """Return the open, booked, expired and then cancelled requests, newest first in each group."""
    state_rank = Case(
        When(state=RequestState.OPEN, expires_at__gt=timezone.now(), then=0),
        When(state=RequestState.BOOKED, then=1),
        When(state=RequestState.CANCELLED, then=3),
        default=2,
    )
    return (
        StayRequest.objects.filter(traveller=traveller)
        .annotate(state_rank=state_rank)
        .order_by("state_rank", "-created_at", "id")
    )


@dataclass
class ResponseCounts:
    """The responses to one request that its traveller can see."""

    answered_count: int = 0
    accepted_count: int = 0
    countered_count: int = 0
    passed_count: int = 0
    question_count: int = 0
    closed_count: int = 0
    best_total_minor: int | None = None

    @property
    def offer_count(self) -> int:
        return self.accepted_count + self.countered_count

    @property
    def received_offer_count(self) -> int:
        return self.answered_count - self.passed_count


def count_responses(requests: Collection[StayRequest]) -> dict[UUID, ResponseCounts]:
    """Return the counts by request id, in one query that reads no silent pending response."""
    requests_by_id = {request.id: request for request in requests}
    groups = (
        PlaceResponse.objects.filter(VISIBLE_TO_TRAVELLER, request_id__any=list(requests_by_id))
        .values_list("request_id", "state")
        .annotate(Count("state"), Count("responded_at"), Min("counter_minor"))
    )
    counts_by_id = {request.id: ResponseCounts() for request in requests}
    for request_id, state, count, answered_count, lowest_counter_minor in groups:
        request, counts = requests_by_id[request_id], counts_by_id[request_id]
        counts.answered_count += answered_count
        total_minor = (lowest_counter_minor or request.budget_minor) * request.night_count
        _add_group(counts, resolve_response_state(state, request), count, total_minor)
    return counts_by_id


def _add_group(counts: ResponseCounts, state: str, count: int, total_minor: int) -> None:
    """Add `count` responses in `state`, of which the cheapest costs `total_minor`."""
    match state:
        case ResponseState.PENDING:
            counts.question_count = count
        case ResponseState.ACCEPTED:
            counts.accepted_count = count
        case ResponseState.COUNTERED:
            counts.countered_count = count
        case ResponseState.PASSED:
            counts.passed_count = count
        case ResponseState.DECLINED | ResponseState.WITHDRAWN:
            counts.closed_count += count
    if state in OFFER_STATES:
        counts.best_total_minor = min(total_minor, counts.best_total_minor or total_minor)
