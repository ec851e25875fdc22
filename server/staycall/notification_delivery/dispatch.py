from collections.abc import Callable

from staycall.bookings.models import Booking
from staycall.moderation.mail import send_report_mail
from staycall.notification_delivery.handlers import bookings, messages, requests, responses, reviews
from staycall.notification_delivery.push.services import send_push
from staycall.outbox.models import EventKind, OutboxEvent
from staycall.outbox.services import process_event_once
from staycall.stay_requests.services.sort_keys import refresh_sort_keys
from staycall.stay_requests.services.withdrawals import withdraw_unmatched_responses

HANDLERS: dict[str, Callable[[OutboxEvent], None]] = {
    EventKind.REQUEST_CREATED: requests.handle_request_created,
    EventKind.REQUEST_CLOSED: requests.handle_request_closed,
    EventKind.RESPONSES_ANSWERED: responses.handle_responses_answered,
    EventKind.RESPONSES_WITHDRAWN: responses.handle_responses_withdrawn,
    EventKind.OFFER_DECLINED: responses.handle_offer_declined,
    # Its only work is the recheck, which publishes RESPONSES_WITHDRAWN.
    EventKind.PLACES_CHANGED: lambda event: None,
    EventKind.BOOKING_CREATED: bookings.handle_booking_created,
    EventKind.BOOKING_CANCELLED: bookings.handle_booking_cancelled,
    EventKind.BOOKING_COMPLETED: reviews.handle_booking_completed,
    EventKind.CALENDAR_CONFLICT: bookings.handle_calendar_conflict,
    EventKind.MESSAGE_CREATED: messages.handle_message_created,
    EventKind.REVIEW_WRITTEN: reviews.handle_review_written,
    EventKind.REVIEW_REMINDER: reviews.handle_review_reminder,
    EventKind.REVIEWS_PUBLISHED: reviews.handle_reviews_published,
    EventKind.REPORT_CREATED: lambda event: send_report_mail(event.payload["report_id"]),
    EventKind.BOOKING_MAIL_REQUESTED: bookings.send_booking_mail,
    EventKind.PUSH_REQUESTED: send_push,
    EventKind.BULK_PUSH_REQUESTED: send_push,
}


def dispatch_event(event_id: int) -> None:
    """Deliver the event unless it is delivered. After an exception the outbox retries it."""
    if event := OutboxEvent.objects.filter(id=event_id, delivered_at=None).first():
        _update_responses(event)
        process_event_once(event, HANDLERS[event.kind])


def _update_responses(event: OutboxEvent) -> None:
    """Repeat the recheck that follows the event's commit, and refresh the copies of a place.

    Each step has its own transaction, so that no response stays locked during the delivery.
    """
    match event.kind:
        case EventKind.REQUEST_CREATED:
            withdraw_unmatched_responses(request_id=event.payload["request_id"])
        case EventKind.PLACES_CHANGED:
            withdraw_unmatched_responses(place_ids=event.payload["place_ids"])
            refresh_sort_keys(place_ids=event.payload["place_ids"])
        case EventKind.BOOKING_CREATED:
            booking = Booking.objects.get(id=event.payload["booking_id"])
            withdraw_unmatched_responses(place_ids=[booking.place_id])
