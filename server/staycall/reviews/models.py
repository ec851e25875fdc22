from datetime import datetime

from django.db import models
from django.db.models import Q
from django.utils import timezone

from staycall.accounts.models import User
from staycall.bookings.models import Booking
from staycall.core.models import UuidModel
from staycall.places.models import Place

MIN_STARS = 1
MAX_STARS = 5
MAX_REVIEW_LENGTH = 1000


class ReviewSubject(models.TextChoices):
    PLACE = "place"
    GUEST = "guest"


class ReviewQuerySet(models.QuerySet["Review"]):
    def filter_visible(self) -> "ReviewQuerySet":
        """Keep what a user other than the author may read, whether or not the task has run."""
        is_published = Q(published_at__isnull=False) | Q(publishes_at__lte=timezone.now())
        return self.filter(is_published, hidden_at=None)


class Review(UuidModel):
    """One side's review of a stay. The traveller reviews the place, and the host the guest."""

    booking = models.ForeignKey(Booking, models.PROTECT, related_name="reviews", db_index=False)
    author = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    recipient = models.ForeignKey(
        User, models.PROTECT, related_name="+", db_index=False, help_text="The other side."
    )
    place = models.ForeignKey(Place, models.PROTECT, related_name="+", db_index=False)
    subject = models.TextField(choices=ReviewSubject)
    stars = models.PositiveSmallIntegerField()
    body = models.TextField(blank=True)
    written_at = models.DateTimeField(default=timezone.now)
    publishes_at = models.DateTimeField(help_text="The booking's reviews_close_at.")
    published_at = models.DateTimeField(null=True, blank=True)
    hidden_at = models.DateTimeField(null=True, blank=True, help_text="Set by staff.")

    objects = ReviewQuerySet.as_manager()

    class Meta:
        indexes = (
            models.Index(name="review_by_author", fields=["author", "-written_at"]),
            models.Index(name="review_by_recipient", fields=["recipient", "-written_at"]),
            models.Index(
                name="review_by_place",
                fields=["place", "-written_at"],
                condition=Q(subject=ReviewSubject.PLACE),
            ),
            models.Index(
                name="review_unpublished",
                fields=["publishes_at"],
                condition=Q(published_at__isnull=True),
            ),
        )
        constraints = (
            models.UniqueConstraint(name="review_unique_per_side", fields=["booking", "subject"]),
            models.CheckConstraint(
                name="review_stars_in_range", condition=Q(stars__range=(MIN_STARS, MAX_STARS))
            ),
        )

    def __str__(self) -> str:
        return f"Review of the {self.subject}, booking {self.booking_id}"

    @property
    def current_published_at(self) -> datetime | None:
        """`published_at`, with a publication that the periodic task has not stored yet."""
        if self.published_at is None and self.publishes_at <= timezone.now():
            return self.publishes_at
        return self.published_at

    @property
    def is_hidden(self) -> bool:
        return self.hidden_at is not None

    @property
    def is_visible(self) -> bool:
        """The in-memory form of `filter_visible`."""
        return self.current_published_at is not None and not self.is_hidden


class ReviewReminder(models.Model):
    """Records that a booking's reminder was published, so that it is sent once."""

    booking = models.OneToOneField(
        Booking, models.CASCADE, primary_key=True, related_name="review_reminder"
    )

    def __str__(self) -> str:
        return f"Reminder for booking {self.booking_id}"
