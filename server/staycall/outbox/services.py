import logging
from collections.abc import Callable
from datetime import timedelta
from typing import Any

from celery import current_app
from django.conf import settings
from django.db import transaction
from django.utils import timezone

from staycall.core.task_queue import enqueue_on_commit
from staycall.outbox.models import EventKind, OutboxEvent

logger = logging.getLogger(__name__)

MAX_RETRY_DELAY = timedelta(hours=1)
MAX_EVENTS_PER_RETRY_RUN = 1000
DELIVERED_RETENTION = timedelta(days=1)
UNDELIVERED_RETENTION = timedelta(days=7)

# Named, not imported, because the task depends on every app that publishes events.
DELIVERY_TASK_NAME = "staycall.notification_delivery.tasks.deliver_event"

_ROUTE_BY_KIND: dict[str, dict[str, Any]] = {
    EventKind.REQUEST_CREATED: {"queue": "bulk"},
    EventKind.REQUEST_CLOSED: {"queue": "bulk"},
    EventKind.PLACES_CHANGED: {"queue": "bulk"},
    # The default priority, 0, is the highest, so a new request goes ahead of earlier ones' pushes.
    EventKind.BULK_PUSH_REQUESTED: {"queue": "bulk", "priority": 3},
    EventKind.BOOKING_MAIL_REQUESTED: {"queue": "mail"},
    EventKind.REPORT_CREATED: {"queue": "mail"},
}


def publish_event(kind: EventKind, /, **payload: Any) -> OutboxEvent:
    """Store an event in the caller's transaction, and enqueue its delivery after the commit."""
    event = OutboxEvent.objects.create(
        kind=kind, payload=payload, retry_at=timezone.now() + settings.OUTBOX_RETRY_DELAY
    )
    _enqueue_delivery(event)
    return event


@transaction.atomic
def process_event_once(event: OutboxEvent, process: Callable[[OutboxEvent], None]) -> None:
    """Call `process` and mark the event delivered in one transaction.

    Do nothing if the event is delivered, or another worker is processing it.
    """
    undelivered = OutboxEvent.objects.filter(id=event.id, delivered_at=None)
    if undelivered.select_for_update(skip_locked=True).exists():
        process(event)
        undelivered.update(delivered_at=timezone.now())


@transaction.atomic
def retry_undelivered_events() -> None:
    """Enqueue the overdue events again, and double each one's delay before the next retry."""
    now = timezone.now()
    overdue = OutboxEvent.objects.filter(delivered_at=None, retry_at__lte=now).order_by("retry_at")
    events = list(overdue.select_for_update(skip_locked=True)[:MAX_EVENTS_PER_RETRY_RUN])
    for event in events:
        event.retry_count += 1
        event.retry_at = now + _calculate_retry_delay(event.retry_count)
        _enqueue_delivery(event)
    OutboxEvent.objects.bulk_update(events, ["retry_count", "retry_at"])
    if events:
        logger.warning("Enqueued %d undelivered outbox events again.", len(events))


def delete_old_events() -> None:
    now = timezone.now()
    OutboxEvent.objects.filter(delivered_at__lt=now - DELIVERED_RETENTION).delete()
    abandoned_count, _ = OutboxEvent.objects.filter(
        delivered_at=None, created_at__lt=now - UNDELIVERED_RETENTION
    ).delete()
    if abandoned_count:
        logger.error("Deleted %d outbox events that were never delivered.", abandoned_count)


def _calculate_retry_delay(retry_count: int) -> timedelta:
    delay_seconds = settings.OUTBOX_RETRY_DELAY.total_seconds() * 2**retry_count
    return timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY.total_seconds()))


def _enqueue_delivery(event: OutboxEvent) -> None:
    route = _ROUTE_BY_KIND.get(event.kind, {"queue": "default"})
    enqueue_on_commit(current_app.signature(DELIVERY_TASK_NAME, args=(event.id,), **route))
