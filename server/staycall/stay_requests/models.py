from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from staycall.accounts.models import Role, User
from staycall.core.database import UuidV7
from staycall.core.models import PositionedModel
from staycall.places.models import Place, PlaceType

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
    def booking_if_booked(self) -> models.Model | None:
        """`booking`, without a query for a request that has none."""
        return self.booking if self.state == RequestState.BOOKED else None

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


def resolve_response_state(stored_state: str, request: StayRequest) -> str:
    """Return `stored_state`, with an expiry that the periodic task has not stored yet."""
    has_expired = stored_state in OPEN_RESPONSE_STATES and request.expires_at <= timezone.now()
    return ResponseState.DECLINED if has_expired else stored_state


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
    # The sort keys, which are null until the response is visible to the traveller. They follow the
    # place while the response is open, and then keep their values.
    place_type = models.TextField(choices=PlaceType, null=True, editable=False)  # noqa: DJ001
    distance_cosine = models.FloatField(null=True, editable=False)
    rating_avg = models.FloatField(null=True, editable=False)
    rating_count = models.PositiveIntegerField(null=True, editable=False)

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
            models.CheckConstraint(
                name="response_has_sort_keys_when_visible",
                condition=~VISIBLE_TO_TRAVELLER | Q(place_type__isnull=False),
            ),
        )

    def __str__(self) -> str:
        return f"{self.id} ({self.state})"

    @property
    def current_state(self) -> str:
        return resolve_response_state(self.state, self.request)

    @property
    def current_close_reason(self) -> str | None:
        is_stored = self.current_state == self.state
        return self.close_reason if is_stored else CloseReason.REQUEST_EXPIRED

    @property
    def nightly_minor(self) -> int:
        return self.counter_minor or self.request.budget_minor

    @property
    def total_minor(self) -> int:
        return self.nightly_minor * self.request.night_count

    @property
    def booking_id(self) -> UUID | None:
        return self.booking.id if self.state == ResponseState.BOOKED else None

    def get_role(self, user: User) -> Role:
        """Return the side of `user`, who is this response's host or traveller."""
        return Role.HOST if user.id == self.host_id else Role.TRAVELLER


# The fields of StayRequest by which the inbox filters and sorts. None of them ever changes.
COPIED_REQUEST_FIELDS = ("created_at", "expires_at", "check_in", "budget_minor", "currency")


class InboxEntry(models.Model):
    """An open request that reached a host, so that the inbox reads one row however many places did.

    The fan-out inserts it, `refresh_inbox_entries` updates it, and closing the request deletes it.
    """

    pk = models.CompositePrimaryKey("host_id", "request_id")
    host = models.ForeignKey(
        User, models.DO_NOTHING, related_name="+", db_index=False, db_constraint=False
    )
    request = models.ForeignKey(
        StayRequest, models.DO_NOTHING, related_name="inbox_entries", db_constraint=False
    )
    # The COPIED_REQUEST_FIELDS.
    created_at = models.DateTimeField()
    expires_at = models.DateTimeField()
    check_in = models.DateField()
    budget_minor = models.PositiveBigIntegerField()
    currency = models.CharField(max_length=3)
    # The result of `summarize_responses`.
    place_count = models.PositiveIntegerField(db_default=0)
    pending_count = models.PositiveIntegerField(db_default=0)
    offer_count = models.PositiveIntegerField(db_default=0)
    response_ids = ArrayField(models.UUIDField(), db_default=[])
    new_response_ids = ArrayField(models.UUIDField(), db_default=[])
    answered_response_ids = ArrayField(models.UUIDField(), db_default=[])

    def __str__(self) -> str:
        return f"{self.request_id} for {self.host_id}"
