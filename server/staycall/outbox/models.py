from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.utils import timezone


class EventKind(models.TextChoices):
    """What happened. The comment above each kind names its payload keys."""

    # request_id
    REQUEST_CREATED = "request_created"
    # request_id. The request was booked, cancelled or has expired; its state says which.
    REQUEST_CLOSED = "request_closed"
    # response_ids, all of one host. Each was accepted, countered or passed.
    RESPONSES_ANSWERED = "responses_answered"
    # response_ids
    RESPONSES_WITHDRAWN = "responses_withdrawn"
    # response_id
    OFFER_DECLINED = "offer_declined"
    # place_ids. The places may have stopped matching open requests, or sort differently.
    PLACES_CHANGED = "places_changed"
    # booking_id
    BOOKING_CREATED = "booking_created"
    # booking_id
    BOOKING_CANCELLED = "booking_cancelled"
    # booking_id
    BOOKING_COMPLETED = "booking_completed"
    # booking_id. Imported nights overlap the booking.
    CALENDAR_CONFLICT = "calendar_conflict"
    # message_id
    MESSAGE_CREATED = "message_created"
    # review_id. The review is not published yet.
    REVIEW_WRITTEN = "review_written"
    # booking_id. A side has not reviewed the stay yet.
    REVIEW_REMINDER = "review_reminder"
    # review_ids
    REVIEWS_PUBLISHED = "reviews_published"
    # report_id
    REPORT_CREATED = "report_created"

    # Delivering an event publishes these, so that each call to another service retries alone.
    # booking_id, role (of the recipient), state (the one to report)
    BOOKING_MAIL_REQUESTED = "booking_mail_requested"
    # recipient_ids, notice
    PUSH_REQUESTED = "push_requested"
    # As PUSH_REQUESTED, for one batch of a push that goes to many users.
    BULK_PUSH_REQUESTED = "bulk_push_requested"


class OutboxEvent(models.Model):
    """A change that someone must be told about, stored by the transaction that made it."""

    kind = models.TextField(choices=EventKind)
    payload = models.JSONField(encoder=DjangoJSONEncoder)
    created_at = models.DateTimeField(default=timezone.now)
    delivered_at = models.DateTimeField(null=True, blank=True)
    retry_count = models.PositiveSmallIntegerField(default=0)
    retry_at = models.DateTimeField(
        default=timezone.now, help_text="When to enqueue it again if it is undelivered."
    )

    class Meta:
        indexes = (
            models.Index(
                name="outbox_undelivered",
                fields=["retry_at"],
                condition=models.Q(delivered_at__isnull=True),
            ),
        )

    def __str__(self) -> str:
        return f"{self.kind} {self.pk}"
