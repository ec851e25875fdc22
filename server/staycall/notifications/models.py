from datetime import time

from django.contrib.postgres.indexes import BrinIndex
from django.db import models
from django.db.models import Q
from django.utils import timezone
from knox.settings import knox_settings

from staycall.accounts.models import Role, User
from staycall.core.database import UuidV7


class NotificationKind(models.TextChoices):
    REQUEST_RECEIVED = "request_received"
    REQUEST_BOOKED_ELSEWHERE = "request_booked_elsewhere"
    REQUEST_CANCELLED = "request_cancelled"
    REQUEST_EXPIRED = "request_expired"
    OFFER_ACCEPTED = "offer_accepted"
    OFFER_COUNTERED = "offer_countered"
    OFFER_DECLINED = "offer_declined"
    OFFER_WITHDRAWN = "offer_withdrawn"
    # Someone else booked a place that had not answered.
    PLACE_UNAVAILABLE = "place_unavailable"
    BOOKING_CONFIRMED = "booking_confirmed"
    BOOKING_CANCELLED = "booking_cancelled"
    CALENDAR_CONFLICT = "calendar_conflict"
    # Pushed but not stored, because a thread keeps its own unread count.
    MESSAGE_RECEIVED = "message_received"
    REVIEW_REQUESTED = "review_requested"
    REVIEW_RECEIVED = "review_received"
    REVIEW_REMINDER = "review_reminder"
    REVIEW_PUBLISHED = "review_published"


class Notification(models.Model):
    """One entry of a user's activity.

    It holds ids and no text, so a deleted account leaves nothing in other users' notifications.
    A fan-out inserts thousands at once, so the table has no foreign key constraints.
    """

    id = models.UUIDField(primary_key=True, db_default=UuidV7(), editable=False)
    event_id = models.BigIntegerField(help_text="The OutboxEvent that caused it.")
    recipient = models.ForeignKey(
        User, models.CASCADE, related_name="+", db_index=False, db_constraint=False
    )
    kind = models.TextField(choices=NotificationKind)
    role = models.TextField(choices=Role, help_text="The recipient's side in the request.")
    request_id = models.UUIDField()
    response_id = models.UUIDField(null=True, blank=True, help_text="Set if a place is named.")
    booking_id = models.UUIDField(null=True, blank=True)
    place_count = models.PositiveSmallIntegerField(default=1)
    created_at = models.DateTimeField(default=timezone.now)
    read_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = (
            models.Index(
                name="notification_unread", fields=["recipient"], condition=Q(read_at__isnull=True)
            ),
            BrinIndex(name="notification_by_age", fields=["created_at"]),
        )
        constraints = (
            # Event ids ascend, so this index also serves a user's list, newest first.
            models.UniqueConstraint(
                name="notification_unique_per_event", fields=["recipient", "event_id", "request_id"]
            ),
        )

    def __str__(self) -> str:
        return f"{self.kind} for {self.recipient_id}"


class NotificationPreferences(models.Model):
    """Which pushes a user gets. A user without a row has the defaults."""

    user = models.OneToOneField(
        User, models.CASCADE, primary_key=True, related_name="notification_preferences"
    )
    push_new_requests = models.BooleanField(default=True)
    push_offers = models.BooleanField(default=True)
    push_bookings = models.BooleanField(default=True)
    push_messages = models.BooleanField(default=True)
    push_reviews = models.BooleanField(default=True)
    quiet_hours_enabled = models.BooleanField(default=False)
    quiet_hours_start = models.TimeField(default=time(22))
    quiet_hours_end = models.TimeField(default=time(8))
    time_zone = models.TextField(default="UTC", help_text="IANA name of the quiet hours' zone.")
    minimum_budget_minor = models.PositiveBigIntegerField(
        null=True, blank=True, help_text="Per night, in the account's currency."
    )

    def __str__(self) -> str:
        return f"Preferences of {self.user_id}"


class Presence(models.Model):
    """When one of a user's sockets was last known to be open."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")
    seen_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Presence of {self.user_id}"


class DevicePlatform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class DeviceToken(models.Model):
    """A phone's push address. It is deleted with the session that registered it."""

    token = models.TextField(primary_key=True)
    platform = models.TextField(choices=DevicePlatform)
    user = models.ForeignKey(User, models.CASCADE, related_name="+")
    auth_token = models.ForeignKey(knox_settings.TOKEN_MODEL, models.CASCADE, related_name="+")

    def __str__(self) -> str:
        return f"{self.platform} device of {self.user_id}"
