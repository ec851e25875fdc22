import datetime

import django.contrib.postgres.indexes
import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import staycall.core.database


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("core", "0001_initial"),
        ("accounts", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
        migrations.swappable_dependency(settings.KNOX_TOKEN_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="NotificationPreferences",
            fields=[
                (
                    "user",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="notification_preferences",
                        serialize=False,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                ("push_new_requests", models.BooleanField(default=True)),
                ("push_offers", models.BooleanField(default=True)),
                ("push_bookings", models.BooleanField(default=True)),
                ("push_messages", models.BooleanField(default=True)),
                ("push_reviews", models.BooleanField(default=True)),
                ("quiet_hours_enabled", models.BooleanField(default=False)),
                ("quiet_hours_start", models.TimeField(default=datetime.time(22, 0))),
                ("quiet_hours_end", models.TimeField(default=datetime.time(8, 0))),
                (
                    "time_zone",
                    models.TextField(
                        default="UTC", help_text="IANA name of the quiet hours' zone."
                    ),
                ),
                (
                    "minimum_budget_minor",
                    models.PositiveBigIntegerField(
                        blank=True, help_text="Per night, in the account's currency.", null=True
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Presence",
            fields=[
                (
                    "user",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="+",
                        serialize=False,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                ("seen_at", models.DateTimeField()),
            ],
        ),
        migrations.CreateModel(
            name="DeviceToken",
            fields=[
                ("token", models.TextField(primary_key=True, serialize=False)),
                ("platform", models.TextField(choices=[("ios", "Ios"), ("android", "Android")])),
                (
                    "auth_token",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.KNOX_TOKEN_MODEL,
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Notification",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        db_default=staycall.core.database.UuidV7(),
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("event_id", models.BigIntegerField(help_text="The OutboxEvent that caused it.")),
                (
                    "kind",
                    models.TextField(
                        choices=[
                            ("request_received", "Request Received"),
                            ("request_booked_elsewhere", "Request Booked Elsewhere"),
                            ("request_cancelled", "Request Cancelled"),
                            ("request_expired", "Request Expired"),
                            ("offer_accepted", "Offer Accepted"),
                            ("offer_countered", "Offer Countered"),
                            ("offer_declined", "Offer Declined"),
                            ("offer_withdrawn", "Offer Withdrawn"),
                            ("place_unavailable", "Place Unavailable"),
                            ("booking_confirmed", "Booking Confirmed"),
                            ("booking_cancelled", "Booking Cancelled"),
                            ("calendar_conflict", "Calendar Conflict"),
                            ("message_received", "Message Received"),
                            ("review_requested", "Review Requested"),
                            ("review_received", "Review Received"),
                            ("review_reminder", "Review Reminder"),
                            ("review_published", "Review Published"),
                        ]
                    ),
                ),
                (
                    "role",
                    models.TextField(
                        choices=[("traveller", "Traveller"), ("host", "Host")],
                        help_text="The recipient's side in the request.",
                    ),
                ),
                ("request_id", models.UUIDField()),
                (
                    "response_id",
                    models.UUIDField(blank=True, help_text="Set if a place is named.", null=True),
                ),
                ("booking_id", models.UUIDField(blank=True, null=True)),
                ("place_count", models.PositiveSmallIntegerField(default=1)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("read_at", models.DateTimeField(blank=True, null=True)),
                (
                    "recipient",
                    models.ForeignKey(
                        db_constraint=False,
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(
                        condition=models.Q(("read_at__isnull", True)),
                        fields=["recipient"],
                        name="notification_unread",
                    ),
                    django.contrib.postgres.indexes.BrinIndex(
                        fields=["created_at"], name="notification_by_age"
                    ),
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("recipient", "event_id", "request_id"),
                        name="notification_unique_per_event",
                    )
                ],
            },
        ),
    ]
