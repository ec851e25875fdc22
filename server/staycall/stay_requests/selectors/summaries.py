"""What an inbox card shows of one host's responses to one request."""

from typing import Any

from django.contrib.postgres.aggregates import ArrayAgg
from django.db import models
from django.db.models import Case, Count, Func, Q, QuerySet, When

from staycall.stay_requests.models import OFFER_STATES, PlaceResponse, ResponseState

MAX_RESPONSES_PER_CARD = 6


class InboxStatus(models.TextChoices):
    """A request that only some of a host's places have answered has both statuses."""

    NEW = "new"
    ANSWERED = "answered"


STATUS_FILTERS: dict[str | None, Q] = {
    None: Q(),
    InboxStatus.NEW: Q(state=ResponseState.PENDING),
    InboxStatus.ANSWERED: Q(responded_at__isnull=False),
}

# The field of InboxEntry that holds the first responses with each status.
LISTED_IDS_FIELDS: dict[str | None, str] = {
    None: "response_ids",
    InboxStatus.NEW: "new_response_ids",
    InboxStatus.ANSWERED: "answered_response_ids",
}

STATE_RANK = Case(
    When(state=ResponseState.BOOKED, then=0),
    When(state=ResponseState.PENDING, then=1),
    When(state__in=OFFER_STATES, then=2),
    default=3,
)


class FirstResponseIds(Func):
    template = f"COALESCE((%(expressions)s)[:{MAX_RESPONSES_PER_CARD}], '{{}}')"

    def __init__(self, **options: Any) -> None:
        super().__init__(ArrayAgg("id", **options))


_CARD_ORDERING = ("-has_thread", STATE_RANK, "place_id")

# The fields of InboxEntry that follow from its responses.
SUMMARY_AGGREGATES = {
    "place_count": Count("*"),
    "pending_count": Count("id", filter=Q(state=ResponseState.PENDING)),
    "offer_count": Count("id", filter=Q(state__in=OFFER_STATES)),
    **{
        field_name: FirstResponseIds(filter=STATUS_FILTERS[status], order_by=_CARD_ORDERING)
        for status, field_name in LISTED_IDS_FIELDS.items()
    },
}


def summarize_responses(responses: QuerySet[PlaceResponse]) -> QuerySet[Any, dict[str, Any]]:
    """Return the SUMMARY_AGGREGATES of `responses` for each host and request."""
    return responses.values("host_id", "request_id").annotate(**SUMMARY_AGGREGATES)
