"""Keeps each InboxEntry equal to the summary of its responses."""

from collections.abc import Collection
from uuid import UUID

from django.db.models import Count, F, Q, QuerySet, Value

from staycall.core.database import insert_from_select, lock_rows
from staycall.stay_requests.models import (
    COPIED_REQUEST_FIELDS,
    InboxEntry,
    PlaceResponse,
    StayRequest,
)
from staycall.stay_requests.selectors.summaries import (
    SUMMARY_AGGREGATES,
    FirstResponseIds,
    summarize_responses,
)


def insert_inbox_entries(request: StayRequest, responses: QuerySet[PlaceResponse]) -> None:
    """Insert an entry for each host of `responses`, which are all pending and have no thread."""
    response_ids = FirstResponseIds(order_by="place_id")
    insert_from_select(
        InboxEntry,
        responses.values("host_id").annotate(count=Count("*"), ids=response_ids),
        request_id=Value(request.id),
        host_id=F("host_id"),
        place_count=F("count"),
        pending_count=F("count"),
        response_ids=F("ids"),
        new_response_ids=F("ids"),
        **{name: Value(getattr(request, name)) for name in COPIED_REQUEST_FIELDS},
    )


def refresh_inbox_entries(*, response_ids: Collection[UUID]) -> None:
    """Call this after changing the state or `has_thread` of responses, with their locks held.

    The responses are all of one host or of one request. They are read after their entries are
    locked, so that of two concurrent callers the later one sees both changes.
    """
    changed_responses = PlaceResponse.objects.filter(id__any=list(response_ids))
    keys = changed_responses.values_list("host_id", "request_id").distinct()
    key_filter = Q(
        host_id__in={host_id for host_id, _ in keys},
        request_id__in={request_id for _, request_id in keys},
    )
    entries = lock_rows(InboxEntry.objects.filter(key_filter))
    responses = PlaceResponse.objects.filter(key_filter)
    summaries = {(row["host_id"], row["request_id"]): row for row in summarize_responses(responses)}
    for entry in entries:
        for name in SUMMARY_AGGREGATES:
            setattr(entry, name, summaries[entry.pk][name])
    # `bulk_update` would build a CASE for each row and field.
    InboxEntry.objects.bulk_create(
        entries,
        update_conflicts=True,
        unique_fields=["host", "request"],
        update_fields=SUMMARY_AGGREGATES,
    )
