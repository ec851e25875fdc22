from datetime import date, timedelta

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from staycall.accounts.models import Role, User
from staycall.core.models import UuidModel
from staycall.places.models import Place
from staycall.stay_requests.models import PlaceResponse, StayRequest

REVIEW_PERIOD = timedelta(days=14)


class BookingState(models.TextChoices):
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"
    COMPLETED = "completed"


class BookingQuerySet(models.QuerySet["Booking"]):
    def filter_confirmed(self) -> "BookingQuerySet":
        """Keep the future and current stays, whether or not the periodic task has run."""
        return self.filter(state=BookingState.CONFIRMED, completes_at__gt=timezone.now())

    def filter_participant(self, user: User) -> "BookingQuerySet":
        return self.filter(Q(traveller=user) | Q(host=user))


class Booking(UuidModel):
    """An agreed stay. Each deadline is 00:00 in the place's time zone."""

    request = models.OneToOneField(StayRequest, models.PROTECT, related_name="booking")
    response = models.OneToOneField(PlaceResponse, models.PROTECT, related_name="booking")
    place = models.ForeignKey(Place, models.PROTECT, related_name="bookings")
    traveller = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    host = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    nightly_minor = models.PositiveBigIntegerField()
    total_minor = models.PositiveBigIntegerField()
    currency = models.CharField(max_length=3)
    check_in = models.DateField()
    check_out = models.DateField()
    state = models.TextField(choices=BookingState, default=BookingState.CONFIRMED)
    created_at = models.DateTimeField(default=timezone.now)
    starts_at = models.DateTimeField(help_text="On check_in. Cancellation closes.")
    reviews_open_at = models.DateTimeField(help_text="On check_out.")
    completes_at = models.DateTimeField(help_text="On the day after check_out.")
    reviews_close_at = models.DateTimeField(help_text="14 days after check_out.")
    cancelled_at = models.DateTimeField(null=True, blank=True)
    cancelled_by = models.TextField(choices=Role, null=True, blank=True)  # noqa: DJ001
    cancellation_reason = models.TextField(blank=True)
    # The party's size and the place's approximate position, so that the price guide needs no join.
    guest_count = models.PositiveSmallIntegerField()
    unit_x = models.FloatField()
    unit_y = models.FloatField()
    unit_z = models.FloatField()

    objects = BookingQuerySet.as_manager()

    class Meta:
        indexes = (
            models.Index(name="booking_by_traveller", fields=["traveller", "check_in"]),
            models.Index(name="booking_by_host", fields=["host", "check_in"]),
            models.Index(
                name="booking_price_guide",
                fields=["guest_count", "unit_z", "unit_x", "unit_y"],
                include=["currency", "created_at", "nightly_minor", "host"],
                condition=~Q(state=BookingState.CANCELLED),
            ),
            models.Index(name="booking_by_review_deadline", fields=["reviews_close_at"]),
            models.Index(
                name="booking_confirmed_by_end",
                fields=["completes_at"],
                condition=Q(state=BookingState.CONFIRMED),
            ),
        )
        constraints = (
            models.CheckConstraint(
                name="booking_has_nights", condition=Q(check_out__gt=F("check_in"))
            ),
        )

    def __str__(self) -> str:
        return f"{self.check_in} to {self.check_out} ({self.state})"

    @property
    def current_state(self) -> BookingState:
        """`state`, with a completion that the periodic task has not stored yet."""
        if self.state == BookingState.CONFIRMED and self.completes_at <= timezone.now():
            return BookingState.COMPLETED
        return BookingState(self.state)

    @property
    def is_cancellable(self) -> bool:
        return self.state == BookingState.CONFIRMED and timezone.now() < self.starts_at

    @property
    def night_count(self) -> int:
        return (self.check_out - self.check_in).days

    @property
    def reviews_close_on(self) -> date:
        return self.check_out + REVIEW_PERIOD

    def get_role(self, user: User) -> Role:
        """Return the side of `user`, who is this booking's host or traveller."""
        return Role.HOST if user.id == self.host_id else Role.TRAVELLER
