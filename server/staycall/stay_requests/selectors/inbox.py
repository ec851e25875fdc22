from dataclasses import dataclass
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db import models
from django.db.models import Case, Count, Exists, F, OuterRef, Q, QuerySet, Subquery, When
from django.utils import timezone

from staycall.accounts.models import User
from staycall.stay_requests.models import (
    OFFER_STATES,
    PlaceResponse,
    RequestState,
    ResponseState,
    StayRequest,
)

MAX_RESPONSES_PER_CARD = 10


class InboxStatus(models.TextChoices):
    """A request that only some of a host's places have answered has both statuses."""

    NEW = "new"
    ANSWERED = "answered"


class InboxSort(models.TextChoices):
    NEWEST = "newest"
    BUDGET = "budget"
    CHECK_IN = "check_in"


@dataclass(frozen=True)
class InboxCard:
    """A request, with one host's first responses to it and the counts of all of them."""

    request: StayRequest
    responses: list[PlaceResponse]
    place_count: int
    pending_count: int
    offer_count: int


_STATUS_FILTERS: dict[str | None, Q] = {
    None: Q(),
    InboxStatus.NEW: Q(state=ResponseState.PENDING),
    InboxStatus.ANSWERED: Q(responded_at__isnull=False),
}

_ORDERINGS: dict[str, tuple[str, ...]] = {
    InboxSort.NEWEST: ("-created_at", "-id"),
    # Amounts are never converted, so each currency is sorted apart, the host's own first.
    InboxSort.BUDGET: ("currency_rank", "currency", "-budget_minor", "id"),
    InboxSort.CHECK_IN: ("check_in", "id"),
}

_STATE_RANK = Case(
    When(state=ResponseState.BOOKED, then=0),
    When(state=ResponseState.PENDING, then=1),
    When(state__in=OFFER_STATES, then=2),
    default=3,
)


def list_inbox_requests(
    host: User,
    *,
    status: str | None = None,
    place_id: UUID | None = None,
    sort: str = InboxSort.NEWEST,
) -> QuerySet[StayRequest]:
    """Return the open requests that reached `host`, or only the place `place_id`."""
    responses = _filter_host_responses(host, place_id).filter(_STATUS_FILTERS[status])
    return (
        _filter_open_requests(host, responses)
        .annotate(currency_rank=Case(When(currency=host.currency, then=0), default=1))
        .select_related("traveller")
        .order_by(*_ORDERINGS[sort])
    )


def count_new_requests(host: User) -> int:
    """Return the number of open requests that wait for an answer from a place of `host`."""
    responses = _filter_host_responses(host).filter(_STATUS_FILTERS[InboxStatus.NEW])
    return _filter_open_requests(host, responses).count()


def filter_received_requests(host: User) -> QuerySet[StayRequest]:
    """Return the requests that reached `host`, open or closed."""
    responses = _filter_host_responses(host).filter(request=OuterRef("id"))
    return StayRequest.objects.filter(Exists(responses))


def build_inbox_cards(
    host: User,
    requests: list[StayRequest],
    *,
    status: str | None = None,
    place_id: UUID | None = None,
) -> list[InboxCard]:
    """Return a card for each of `requests`, listing only responses that have `status`."""
    rows = (
        _filter_host_responses(host, place_id)
        .filter(request__in=requests)
        .alias(state_rank=_STATE_RANK)
        .values("request_id")
        .alias(
            ids=ArrayAgg(
                "id",
                filter=_STATUS_FILTERS[status],
                order_by=("-has_thread", "state_rank", "place_id"),
                default=[],
            )
        )
        .annotate(
            listed_ids=F("ids")[:MAX_RESPONSES_PER_CARD],
            place_count=Count("*"),
            pending_count=Count("id", filter=Q(state=ResponseState.PENDING)),
            offer_count=Count("id", filter=Q(state__in=OFFER_STATES)),
        )
    )
    rows_by_request_id = {row["request_id"]: row for row in rows}
    responses_by_id = PlaceResponse.objects.in_bulk(
        [response_id for row in rows for response_id in row["listed_ids"]]
    )

    cards = []
    for request in requests:
        row = rows_by_request_id[request.id]
        responses = [responses_by_id[response_id] for response_id in row["listed_ids"]]
        for response in responses:
            response.request = request
        cards.append(
            InboxCard(
                request, responses, row["place_count"], row["pending_count"], row["offer_count"]
            )
        )
    return cards


def list_host_responses(host: User, request: StayRequest) -> QuerySet[PlaceResponse]:
    """Return the responses of `host` to `request`, those that need attention first."""
    earlier_counters = PlaceResponse.objects.filter(
        place=OuterRef("place"), counter_minor__isnull=False, request__currency=request.currency
    ).order_by("-responded_at")
    return (
        request.responses.filter(host=host)
        .annotate(
            state_rank=_STATE_RANK,
            place_name=F("place__name"),
            booking_id=F("booking__id"),
            last_counter_minor=Subquery(earlier_counters.values("counter_minor")[:1]),
        )
        .order_by("state_rank", "place_name", "id")
    )


def _filter_host_responses(host: User, place_id: UUID | None = None) -> QuerySet[PlaceResponse]:
    responses = PlaceResponse.objects.filter(host=host)
    return responses if place_id is None else responses.filter(place=place_id)


def _filter_open_requests(host: User, responses: QuerySet[PlaceResponse]) -> QuerySet[StayRequest]:
    """Return the requests in the inbox of `host` that have one of `responses`."""
    return StayRequest.objects.filter(
        Exists(responses.filter(request=OuterRef("id"))),
        inbox_entries__host=host,
        state=RequestState.OPEN,
        expires_at__gt=timezone.now(),
    )
