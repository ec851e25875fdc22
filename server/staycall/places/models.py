from datetime import time
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.functions import RandomUUID
from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Floor
from django.utils import timezone

from staycall.accounts.models import User
from staycall.core.database import EMPTY_DATE_RANGES, DateMultiRangeField
from staycall.core.models import PositionedModel, RatedModel, UuidModel

# Stays and calendars end at most this many days ahead.
CALENDAR_HORIZON_DAYS = 365

# The reach index orders places by longitude within bands of latitude, each 1.7 km high.
LATITUDE_BANDS_PER_DEGREE = 64
MAX_PLACE_NAME_LENGTH = 60


class PlaceType(models.TextChoices):
    APARTMENT = "apartment"
    HOUSE = "house"
    PRIVATE_ROOM = "private_room"
    SHARED_ROOM = "shared_room"
    HOTEL_ROOM = "hotel_room"
    CABIN = "cabin"


class Amenity(models.TextChoices):
    WIFI = "wifi"
    KITCHEN = "kitchen"
    AIR_CONDITIONING = "air_conditioning"
    HEATING = "heating"
    WASHER = "washer"
    WORKSPACE = "workspace"
    TV = "tv"
    PARKING = "parking"
    LIFT = "lift"
    STEP_FREE_ACCESS = "step_free_access"
    BALCONY = "balcony"
    POOL = "pool"
    BREAKFAST = "breakfast"
    COT = "cot"
    PETS_ALLOWED = "pets_allowed"
    SELF_CHECK_IN = "self_check_in"


class Place(PositionedModel, RatedModel):
    """One bookable unit. Its row is never deleted, because responses and bookings refer to it.

    `lat`, `lng`, `address` and `arrival_instructions` are private until a booking is confirmed.
    """

    host = models.ForeignKey(User, models.PROTECT, related_name="places", db_index=False)
    name = models.CharField(max_length=MAX_PLACE_NAME_LENGTH)
    description = models.TextField(blank=True)
    place_type = models.TextField(choices=PlaceType, default=PlaceType.APARTMENT)
    latitude_band = models.GeneratedField(
        expression=Floor(F("lat") * LATITUDE_BANDS_PER_DEGREE),
        output_field=models.SmallIntegerField(),
        db_persist=True,
    )
    approximate_lat = models.FloatField()
    approximate_lng = models.FloatField()
    address = models.TextField(blank=True)
    arrival_instructions = models.TextField(blank=True)
    max_guests = models.PositiveSmallIntegerField()
    bedroom_count = models.PositiveSmallIntegerField(default=1)
    bed_count = models.PositiveSmallIntegerField(default=1)
    amenities = ArrayField(models.TextField(choices=Amenity), default=list, blank=True)
    check_in_time = models.TimeField(default=time(15))
    check_out_time = models.TimeField(default=time(11))
    currency = models.CharField(max_length=3)
    active = models.BooleanField(default=True)
    # The upcoming BlockedDate rows, copied here so that reach is an index-only scan.
    blocked_date_ranges = DateMultiRangeField(db_default=EMPTY_DATE_RANGES, editable=False)
    # The first visible PlacePhoto, copied here so that a list of places reads no photo.
    cover_photo_id = models.UUIDField(null=True, editable=False)
    calendar_export_token = models.UUIDField(db_default=RandomUUID(), editable=False)
    idempotency_key = models.TextField(null=True, blank=True)  # noqa: DJ001
    created_at = models.DateTimeField(default=timezone.now)
    hidden_at = models.DateTimeField(null=True, blank=True, help_text="Set by staff.")
    deleted_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = (
            models.Index(
                name="place_reach",
                fields=["latitude_band", "lng"],
                include=[
                    "unit_x",
                    "unit_y",
                    "unit_z",
                    "max_guests",
                    "host",
                    "id",
                    "blocked_date_ranges",
                ],
                condition=Q(active=True),
            ),
            models.Index(name="place_by_host", fields=["host", "created_at", "id"]),
        )
        constraints = (
            models.UniqueConstraint(
                name="place_idempotency_key_unique",
                fields=["host", "idempotency_key"],
                condition=Q(idempotency_key__isnull=False),
            ),
            models.CheckConstraint(
                name="place_inactive_when_removed",
                condition=Q(active=False) | Q(hidden_at__isnull=True, deleted_at__isnull=True),
            ),
        )

    def __str__(self) -> str:
        return self.name

    @property
    def visible_photo_ids(self) -> list[UUID]:
        return list(self.photos.filter(hidden_at=None).values_list("id", flat=True))


class PlacePhoto(UuidModel):
    place = models.ForeignKey(Place, models.CASCADE, related_name="photos")
    thumbnail = models.FileField(upload_to="photos")
    large = models.FileField(upload_to="photos")
    position = models.PositiveSmallIntegerField()
    hidden_at = models.DateTimeField(null=True, blank=True, help_text="Set by staff.")

    class Meta:
        ordering = ("position",)

    def __str__(self) -> str:
        return f"Photo {self.position + 1} of place {self.place_id}"


class FeedErrorCode(models.TextChoices):
    UNREACHABLE = "unreachable"
    FORBIDDEN_ADDRESS = "forbidden_address"
    TIMEOUT = "timeout"
    TOO_LARGE = "too_large"
    HTTP_ERROR = "http_error"
    INVALID_CALENDAR = "invalid_calendar"
    RECURRING_EVENTS = "recurring_events"


class CalendarFeed(UuidModel):
    """An iCalendar address whose events block nights of a place. `url` is a secret."""

    place = models.ForeignKey(Place, models.CASCADE, related_name="calendar_feeds")
    url = models.URLField(max_length=2000)
    created_at = models.DateTimeField(default=timezone.now)
    next_sync_at = models.DateTimeField(default=timezone.now, db_index=True)
    is_sync_requested = models.BooleanField(
        default=False, help_text="True from the host's request until the next result."
    )
    last_attempt_at = models.DateTimeField(null=True, blank=True)
    last_success_at = models.DateTimeField(null=True, blank=True)
    last_error = models.TextField(choices=FeedErrorCode, null=True, blank=True)  # noqa: DJ001
    night_count = models.PositiveSmallIntegerField(default=0, help_text="At the last success.")

    class Meta:
        ordering = ("created_at", "id")


class BlockReason(models.TextChoices):
    HOST = "host"
    BOOKING = "booking"
    FEED = "feed"


class BlockedDate(models.Model):
    """One source's block on one night. A night is free when it has no row."""

    place = models.ForeignKey(Place, models.CASCADE, related_name="blocked_dates", db_index=False)
    date = models.DateField()
    reason = models.TextField(choices=BlockReason)
    feed = models.ForeignKey(CalendarFeed, models.CASCADE, null=True, blank=True, db_index=False)

    class Meta:
        indexes = (models.Index(name="blocked_date_place", fields=["place", "date"]),)
        constraints = (
            # This also forbids two confirmed bookings on one night of a place.
            models.UniqueConstraint(
                name="blocked_date_unique_per_reason",
                fields=["place", "date", "reason"],
                condition=Q(feed__isnull=True),
            ),
            models.UniqueConstraint(
                name="blocked_date_unique_per_feed",
                fields=["feed", "date"],
                condition=Q(feed__isnull=False),
            ),
            models.CheckConstraint(
                name="blocked_date_feed_matches_reason",
                condition=Q(reason=BlockReason.FEED) ^ Q(feed__isnull=True),
            ),
        )

    def __str__(self) -> str:
        return f"{self.date} ({self.reason})"
