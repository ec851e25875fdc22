from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from staycall.accounts.models import Role, User
from staycall.core.database import UuidV7
from staycall.core.models import PositionedModel
from staycall.places.models import Place

MIN_RADIUS_KM = 1
MAX_RADIUS_KM = 50
MAX_NIGHT_COUNT = 30
MAX_ADULTS = 16
MAX_CHILDREN = 10
MAX_NOTE_LENGTH = 500


class RequestState(models.TextChoices):
    OPEN = "open"
    BOOKED = "booked"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


class StayRequest(PositionedModel):
    traveller = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    radius_km = models.PositiveSmallIntegerField()
    check_in = models.DateField()
    check_out = models.DateField()
    adults = models.PositiveSmallIntegerField()
    children = models.PositiveSmallIntegerField()
    budget_minor = models.PositiveBigIntegerField()
    currency = models.CharField(max_length=3)
    note = models.TextField(blank=True)
    state = models.TextField(choices=RequestState, default=RequestState.OPEN)
    reach_count = models.PositiveIntegerField(default=0)
    idempotency_key = models.TextField(null=True, blank=True)  # noqa: DJ001
    created_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField(help_text="00:00 on check_in at the pin.")

    class Meta:
        indexes = (
            models.Index(name="request_by_traveller", fields=["traveller", "-created_at"]),
            models.Index(
                name="request_open_by_expiry",
                fields=["expires_at"],
                condition=Q(state=RequestState.OPEN),
            ),
        )
        constraints = (
            models.UniqueConstraint(
                name="request_idempotency_key_unique", fields=["traveller", "idempotency_key"]
            ),
            models.CheckConstraint(
                name="request_has_nights", condition=Q(check_out__gt=F("check_in"))
            ),
        )

    def __str__(self) -> str:
        return f"{self.city_name or 'Pin'}, {self.check_in} to {self.check_out}"

    @property
    def current_state(self) -> RequestState:
        """`state`, with an expiry that the periodic task has not stored yet."""
        if self.state == RequestState.OPEN and self.expires_at <= timezone.now():
            return RequestState.EXPIRED
        return RequestState(self.state)

    @property
    def night_count(self) -> int:
        return (self.check_out - self.check_in).days

    @property
    def total_minor(self) -> int:
        return self.budget_minor * self.night_count


class ResponseState(models.TextChoices):
    PENDING = "pending"
    ACCEPTED = "accepted"
    COUNTERED = "countered"
    PASSED = "passed"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"
    BOOKED = "booked"


OFFER_STATES = (ResponseState.ACCEPTED, ResponseState.COUNTERED)
OPEN_RESPONSE_STATES = (ResponseState.PENDING, *OFFER_STATES)

# Until a place answers or writes, the traveller knows it only as part of a number.
VISIBLE_TO_TRAVELLER = Q(responded_at__isnull=False) | Q(has_thread=True)


class CloseReason(models.TextChoices):
    """Why a response was declined or withdrawn."""

    DECLINED_BY_TRAVELLER = "declined_by_traveller"
    BOOKED_ELSEWHERE = "booked_elsewhere"
    REQUEST_CANCELLED = "request_cancelled"
    REQUEST_EXPIRED = "request_expired"
    PLACE_BOOKED = "place_booked"
    PLACE_UNAVAILABLE = "place_unavailable"


class PlaceResponse(models.Model):
    """One matched place's answer to one request; `Response` in the API.

    The fan-out inserts thousands of these at once, so the table has no foreign key constraints and
    no index that a query does not need. Rows of the referenced tables are never deleted.
    """

    id = models.UUIDField(primary_key=True, db_default=UuidV7(), editable=False)
    request = models.ForeignKey(
        StayRequest, models.PROTECT, related_name="responses", db_index=False, db_constraint=False
    )
    place = models.ForeignKey(
        Place, models.PROTECT, related_name="responses", db_index=False, db_constraint=False
    )
    host = models.ForeignKey(
        User, models.PROTECT, related_name="+", db_index=False, db_constraint=False
    )
    state = models.TextField(choices=ResponseState, db_default=ResponseState.PENDING.value)
    counter_minor = models.PositiveBigIntegerField(null=True, blank=True)
    close_reason = models.TextField(choices=CloseReason, null=True, blank=True)  # noqa: DJ001
    has_thread = models.BooleanField(db_default=False)
    responded_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = (
            models.Index(
                name="response_open_by_place",
                fields=["place"],
                condition=Q(state__in=OPEN_RESPONSE_STATES),
            ),
            models.Index(
                name="response_visible_by_request",
                fields=["request", "host"],
                condition=VISIBLE_TO_TRAVELLER,
            ),
            models.Index(
                name="response_pending_by_request",
                fields=["request", "host"],
                condition=Q(state=ResponseState.PENDING),
            ),
            models.Index(
                name="response_counter_by_place",
                fields=["place", "-responded_at"],
                condition=Q(counter_minor__isnull=False),
            ),
        )
        constraints = (
            # `host` follows from `place`; it is here so that this index also serves the inbox.
            models.UniqueConstraint(
                name="response_unique_per_place", fields=["request", "host", "place"]
            ),
        )

    def __str__(self) -> str:
        return f"{self.id} ({self.state})"

    @property
    def _has_unstored_expiry(self) -> bool:
        return (
            self.state in OPEN_RESPONSE_STATES
            and self.request.current_state == RequestState.EXPIRED
        )

    @property
    def current_state(self) -> ResponseState:
        """`state`, with an expiry that the periodic task has not stored yet."""
        return ResponseState.DECLINED if self._has_unstored_expiry else ResponseState(self.state)

    @property
    def current_close_reason(self) -> str | None:
        return CloseReason.REQUEST_EXPIRED if self._has_unstored_expiry else self.close_reason

    @property
    def nightly_minor(self) -> int:
        return self.counter_minor or self.request.budget_minor

    @property
    def total_minor(self) -> int:
        return self.nightly_minor * self.request.night_count

    def get_role(self, user: User) -> Role:
        """Return the side of `user`, who is this response's host or traveller."""
        return Role.HOST if user.id == self.host_id else Role.TRAVELLER


class InboxEntry(models.Model):
    """An open request that reached a host, so that the inbox reads one row however many places did.

    The fan-out inserts it, and closing the request deletes it.
    """

    pk = models.CompositePrimaryKey("host_id", "request_id")
    host = models.ForeignKey(
        User, models.DO_NOTHING, related_name="+", db_index=False, db_constraint=False
    )
    request = models.ForeignKey(
        StayRequest, models.DO_NOTHING, related_name="inbox_entries", db_constraint=False
    )

    def __str__(self) -> str:
        return f"{self.request_id} for {self.host_id}"
