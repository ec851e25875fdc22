from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Avg, Count, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from staycall.accounts.models import Role, User
from staycall.bookings.models import Booking, BookingState
from staycall.core.database import lock_rows
from staycall.core.errors import ConflictError
from staycall.core.masking import mask_contacts
from staycall.outbox.models import EventKind
from staycall.outbox.services import publish_event
from staycall.places.models import Place
from staycall.reviews.models import Review, ReviewReminder, ReviewSubject
from staycall.reviews.selectors import is_open_for_reviews

# How long before reviews close a side that has not written one is reminded.
REMINDER_LEAD_TIME = timedelta(days=3)


@transaction.atomic
def create_review(*, author: User, booking_id: UUID, stars: int, body: str = "") -> Review:
    """Store the review by `author`, and publish both if the other side has already written."""
    booking = _lock_booking(
        get_object_or_404(Booking.objects.filter_participant(author), id=booking_id)
    )
    earlier_reviews = list(booking.reviews.all())
    if any(review.author_id == author.id for review in earlier_reviews):
        raise ConflictError("You have already reviewed this stay.", code="already_reviewed")
    if not is_open_for_reviews(booking):
        raise ConflictError(
            "A stay can be reviewed for 14 days from check-out.", code="reviews_not_open"
        )

    is_host = booking.get_role(author) == Role.HOST
    review = Review.objects.create(
        booking=booking,
        author=author,
        recipient_id=booking.traveller_id if is_host else booking.host_id,
        place_id=booking.place_id,
        subject=ReviewSubject.GUEST if is_host else ReviewSubject.PLACE,
        stars=stars,
        body=mask_contacts(body, region=author.country),
        publishes_at=booking.reviews_close_at,
    )
    if earlier_reviews:
        _publish_reviews([*earlier_reviews, review])
    else:
        publish_event(EventKind.REVIEW_WRITTEN, review_id=review.id)
    return review


def publish_due_reviews() -> None:
    """Store the publication of each review whose other side did not write in time."""
    due_reviews = Review.objects.filter(published_at=None, publishes_at__lte=timezone.now())
    for booking in Booking.objects.filter(id__in=due_reviews.values("booking")):
        with transaction.atomic():
            _lock_booking(booking)
            # A concurrent run may have published them before the lock was granted.
            if reviews := list(due_reviews.filter(booking=booking)):
                _publish_reviews(reviews)


def send_review_reminders() -> None:
    """Publish one reminder for each booking that lacks a review and is about to close."""
    now = timezone.now()
    bookings = (
        Booking.objects.exclude(state=BookingState.CANCELLED)
        .filter(
            reviews_close_at__gt=now,
            reviews_close_at__lte=now + REMINDER_LEAD_TIME,
            review_reminder=None,
        )
        .alias(review_count=Count("reviews"))
        .filter(review_count__lt=len(ReviewSubject))
    )
    for booking_id in bookings.values_list("id", flat=True):
        with transaction.atomic():
            _, is_created = ReviewReminder.objects.get_or_create(booking_id=booking_id)
            if is_created:
                publish_event(EventKind.REVIEW_REMINDER, booking_id=booking_id)


@transaction.atomic
def hide_review(*, review_id: UUID) -> None:
    """Remove a review from every list but its author's, and from its subject's rating."""
    review = Review.objects.select_related("booking").get(id=review_id)
    _lock_booking(review.booking)
    Review.objects.filter(id=review_id, hidden_at=None).update(hidden_at=timezone.now())
    _update_rating(review)


def _lock_booking(booking: Booking) -> Booking:
    """Lock the two rows that hold the booking's ratings, then lock and return the booking."""
    lock_rows(User.objects.filter(id=booking.traveller_id))
    lock_rows(Place.objects.filter(id=booking.place_id))
    return lock_rows(Booking.objects.filter(id=booking.id))[0]


def _publish_reviews(reviews: list[Review]) -> None:
    now = timezone.now()
    for review in reviews:
        review.published_at = min(now, review.publishes_at)
        review.save(update_fields=["published_at"])
        _update_rating(review)
    publish_event(EventKind.REVIEWS_PUBLISHED, review_ids=[review.id for review in reviews])


def _update_rating(review: Review) -> None:
    """Recompute the rating of the place or guest that `review` is about."""
    counted_reviews = Review.objects.filter(
        subject=review.subject, published_at__isnull=False, hidden_at=None
    )
    rated_rows: QuerySet[Place] | QuerySet[User]
    if review.subject == ReviewSubject.PLACE:
        rated_rows = Place.objects.filter(id=review.place_id)
        counted_reviews = counted_reviews.filter(place=review.place_id)
        publish_event(EventKind.PLACES_CHANGED, place_ids=[review.place_id])
    else:
        rated_rows = User.objects.filter(id=review.recipient_id)
        counted_reviews = counted_reviews.filter(recipient=review.recipient_id)
    rated_rows.update(**counted_reviews.aggregate(rating_avg=Avg("stars"), rating_count=Count("*")))
