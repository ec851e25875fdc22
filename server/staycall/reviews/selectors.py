from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from staycall.accounts.models import User
from staycall.bookings.models import Booking, BookingState
from staycall.core.database import select_related_fields
from staycall.reviews.models import Review, ReviewSubject

_OWN_REVIEW_FIELDS = {"booking": ["check_out"], "place": ["name"], "recipient": ["display_name"]}


def list_place_reviews(place_id: UUID) -> QuerySet[Review]:
    reviews = Review.objects.filter_visible().filter(place=place_id, subject=ReviewSubject.PLACE)
    return _prepare_list(reviews)


def list_guest_reviews(traveller_id: UUID) -> QuerySet[Review]:
    reviews = Review.objects.filter_visible().filter(
        recipient=traveller_id, subject=ReviewSubject.GUEST
    )
    return _prepare_list(reviews)


def list_received_reviews(user: User) -> QuerySet[Review]:
    """Return the reviews of `user` as a guest and of their places."""
    reviews = Review.objects.filter_visible().filter(recipient=user)
    return _prepare_list(reviews, **_OWN_REVIEW_FIELDS)


def list_written_reviews(user: User) -> QuerySet[Review]:
    """Return the reviews by `user`, including the unpublished and hidden ones."""
    return _prepare_list(Review.objects.filter(author=user), **_OWN_REVIEW_FIELDS)


def filter_awaiting_review(bookings: QuerySet[Booking], author: User) -> QuerySet[Booking]:
    """Keep the `bookings` that `author`, a participant of each, can review now."""
    now = timezone.now()
    return bookings.exclude(state=BookingState.CANCELLED).filter(
        ~Exists(Review.objects.filter(booking=OuterRef("id"), author=author)),
        reviews_open_at__lte=now,
        reviews_close_at__gt=now,
    )


def is_open_for_reviews(booking: Booking) -> bool:
    return (
        booking.state != BookingState.CANCELLED
        and booking.reviews_open_at <= timezone.now() < booking.reviews_close_at
    )


def _prepare_list(reviews: QuerySet[Review], **fields_by_relation: list[str]) -> QuerySet[Review]:
    newest_first = reviews.order_by("-written_at", "-id")
    return select_related_fields(newest_first, author=["display_name"], **fields_by_relation)
