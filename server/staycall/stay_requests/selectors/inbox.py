from collections.abc import Sequence
from dataclasses import dataclass
from itertools import chain
from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Case, Exists, F, OuterRef, Q, QuerySet, Subquery, Value, When
from django.utils import timezone

from staycall.accounts.models import User
from staycall.core.database import load_by_id
from staycall.stay_requests.models import (
    OFFER_STATES,
    InboxEntry,
    PlaceResponse,
    RequestState,
    ResponseState,
    StayRequest,
)
from staycall.stay_requests.selectors.summaries import (
    LISTED_IDS_FIELDS,
    STATE_RANK,
    STATUS_FILTERS,
    InboxStatus,
    summarize_responses,
)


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


def list_inbox_entries(
    host: User,
    *,
    status: str | None = None,
    place_id: UUID | None = None,
    sort: str = InboxSort.NEWEST,
) -> QuerySet[InboxEntry]:
    """Return the open requests that reached `host`, or only the place `place_id`."""
    entries = InboxEntry.objects.filter(host_id=host.id, expires_at__gt=timezone.now())
    if place_id:
        responses = filter_host_responses(host, place_id, status)
        entries = entries.filter(Exists(responses.filter(request=OuterRef("request"))))
    elif status:
        entries = entries.filter(~Q(**{LISTED_IDS_FIELDS[status]: []}))

    if sort == InboxSort.BUDGET:
        # Amounts are never converted, so each currency is sorted apart, the host's own first.
        currency_rank = Case(When(currency=host.currency, then=Value("")), default="currency")
        return entries.annotate(currency_rank=currency_rank).order_by(
            "currency_rank", "-budget_minor", "request_id"
        )
    if sort == InboxSort.CHECK_IN:
        return entries.order_by("check_in", "request_id")
    return entries.order_by("-created_at", "-request_id")


def count_new_requests(host: User) -> int:
    """Return the number of open requests that wait for an answer from a place of `host`."""
    return list_inbox_entries(host, status=InboxStatus.NEW).count()


def filter_received_requests(host: User) -> QuerySet[StayRequest]:
    """Return the requests that reached `host`, open or closed."""
    responses = filter_host_responses(host).filter(request=OuterRef("id"))
    return StayRequest.objects.filter(Exists(responses))


def build_inbox_cards(entries: Sequence[InboxEntry], status: str | None = None) -> list[InboxCard]:
    """Return a card for each of `entries`, listing the first responses that have `status`."""
    listed_ids = [getattr(entry, LISTED_IDS_FIELDS[status]) for entry in entries]
    responses_by_id = load_by_id(PlaceResponse.objects.all(), chain.from_iterable(listed_ids))
    return [
        _build_card(entry, [responses_by_id[response_id] for response_id in response_ids])
        for entry, response_ids in zip(entries, listed_ids, strict=True)
    ]


def build_place_cards(
    entries: Sequence[InboxEntry], *, host: User, place_id: UUID
) -> list[InboxCard]:
    """Return a card for each of `entries` that lists and counts only the place `place_id`."""
    responses = filter_host_responses(host, place_id).filter(
        request_id__in=[entry.request_id for entry in entries]
    )
    responses_by_request_id = {response.request_id: response for response in responses}
    cards = []
    for entry in entries:
        response = responses_by_request_id[entry.request_id]
        response.request = entry.request
        cards.append(
            InboxCard(
                entry.request,
                [response],
                place_count=1,
                pending_count=int(response.state == ResponseState.PENDING),
                offer_count=int(response.state in OFFER_STATES),
            )
        )
    return cards


def build_request_card(host: User, request: StayRequest) -> InboxCard:
    """Return the card of a request that reached `host`. A closed one has no stored entry."""
    [summary] = summarize_responses(request.responses.filter(host=host))
    entry = InboxEntry(**summary)
    entry.request = request
    return build_inbox_cards([entry])[0]


def _build_card(entry: InboxEntry, responses: list[PlaceResponse]) -> InboxCard:
    for response in responses:
        response.request = entry.request
    return InboxCard(
        entry.request, responses, entry.place_count, entry.pending_count, entry.offer_count
    )


def list_host_responses(host: User, request: StayRequest) -> QuerySet[Any]:
    """Return the responses of `host` to `request`, those that need attention first."""
    earlier_counters = PlaceResponse.objects.filter(
        place=OuterRef("place"), counter_minor__isnull=False, request__currency=request.currency
    ).order_by("-responded_at")
    # With `place__host`, the join reads the places from one index range.
    return (
        request.responses.filter(host=host, place__host=host)
        .annotate(
            state_rank=STATE_RANK,
            place_name=F("place__name"),
            place_currency=F("place__currency"),
            last_counter_minor=Subquery(earlier_counters.values("counter_minor")[:1]),
        )
        .order_by("state_rank", "place_name", "id")
    )


def list_pending_responses(host: User, request: StayRequest) -> Sequence[Any]:
    """Return a named tuple for each response to `request` that `host` can still answer."""
    if request.current_state != RequestState.OPEN:
        return []
    responses = list_host_responses(host, request).filter(state=ResponseState.PENDING)
    return list(
        responses.values_list(
            "id", "place_name", "place_currency", "last_counter_minor", named=True
        )
    )


def filter_host_responses(
    host: User, place_id: UUID | None = None, status: str | None = None
) -> QuerySet[PlaceResponse]:
    responses = PlaceResponse.objects.filter(STATUS_FILTERS[status], host=host)
    return responses if place_id is None else responses.filter(place=place_id)
