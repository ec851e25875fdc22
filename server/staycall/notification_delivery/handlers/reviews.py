"""No review notification holds stars or text, so none can reveal an unpublished review."""

from staycall.accounts.models import Role
from staycall.bookings.models import Booking
from staycall.notification_delivery.handlers.bookings import (
    broadcast_booking_change,
    notify_participant,
)
from staycall.notifications.models import NotificationKind
from staycall.notifications.socket_events import SocketEventType
from staycall.outbox.models import OutboxEvent
from staycall.reviews.models import Review
from staycall.reviews.selectors import is_open_for_reviews


def handle_booking_completed(event: OutboxEvent) -> None:
    booking = Booking.objects.get(id=event.payload["booking_id"])
    broadcast_booking_change(booking, SocketEventType.BOOKING_CHANGED)
    _prompt_missing_reviews(event, booking, NotificationKind.REVIEW_REQUESTED)


def handle_review_written(event: OutboxEvent) -> None:
    booking = Booking.objects.get(reviews=event.payload["review_id"])
    broadcast_booking_change(booking, SocketEventType.REVIEW_CHANGED)
    _prompt_missing_reviews(event, booking, NotificationKind.REVIEW_RECEIVED)


def handle_review_reminder(event: OutboxEvent) -> None:
    booking = Booking.objects.get(id=event.payload["booking_id"])
    broadcast_booking_change(booking, SocketEventType.NOTIFICATION_NEW)
    _prompt_missing_reviews(event, booking, NotificationKind.REVIEW_REMINDER)


def handle_reviews_published(event: OutboxEvent) -> None:
    reviews = Review.objects.filter(id__in=event.payload["review_ids"], hidden_at=None)
    for review in reviews.select_related("booking", "recipient"):
        broadcast_booking_change(review.booking, SocketEventType.REVIEW_CHANGED)
        role = review.booking.get_role(review.recipient)
        notify_participant(event, review.booking, NotificationKind.REVIEW_PUBLISHED, role)


def _prompt_missing_reviews(event: OutboxEvent, booking: Booking, kind: NotificationKind) -> None:
    if not is_open_for_reviews(booking):
        return
    author_ids = set(booking.reviews.values_list("author", flat=True))
    for role, user_id in [(Role.TRAVELLER, booking.traveller_id), (Role.HOST, booking.host_id)]:
        if user_id not in author_ids:
            notify_participant(event, booking, kind, role)
