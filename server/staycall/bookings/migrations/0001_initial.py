import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("places", "0001_initial"),
        ("stay_requests", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Booking",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("nightly_minor", models.PositiveBigIntegerField()),
                ("total_minor", models.PositiveBigIntegerField()),
                ("currency", models.CharField(max_length=3)),
                ("check_in", models.DateField()),
                ("check_out", models.DateField()),
                (
                    "state",
                    models.TextField(
                        choices=[
                            ("confirmed", "Confirmed"),
                            ("cancelled", "Cancelled"),
                            ("completed", "Completed"),
                        ],
                        default="confirmed",
                    ),
                ),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("starts_at", models.DateTimeField(help_text="On check_in. Cancellation closes.")),
                ("reviews_open_at", models.DateTimeField(help_text="On check_out.")),
                ("completes_at", models.DateTimeField(help_text="On the day after check_out.")),
                ("reviews_close_at", models.DateTimeField(help_text="14 days after check_out.")),
                ("cancelled_at", models.DateTimeField(blank=True, null=True)),
                (
                    "cancelled_by",
                    models.TextField(
                        blank=True,
                        choices=[("traveller", "Traveller"), ("host", "Host")],
                        null=True,
                    ),
                ),
                ("cancellation_reason", models.TextField(blank=True)),
                ("guest_count", models.PositiveSmallIntegerField()),
                ("unit_x", models.FloatField()),
                ("unit_y", models.FloatField()),
                ("unit_z", models.FloatField()),
                (
                    "host",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "place",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="bookings",
                        to="places.place",
                    ),
                ),
                (
                    "request",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="booking",
                        to="stay_requests.stayrequest",
                    ),
                ),
                (
                    "response",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="booking",
                        to="stay_requests.placeresponse",
                    ),
                ),
                (
                    "traveller",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["traveller", "check_in"], name="booking_by_traveller"),
                    models.Index(fields=["host", "check_in"], name="booking_by_host"),
                    models.Index(
                        condition=models.Q(("state", "cancelled"), _negated=True),
                        fields=["guest_count", "unit_z", "unit_x", "unit_y"],
                        include=("currency", "created_at", "nightly_minor", "host"),
                        name="booking_price_guide",
                    ),
                    models.Index(fields=["reviews_close_at"], name="booking_by_review_deadline"),
                    models.Index(
                        condition=models.Q(("state", "confirmed")),
                        fields=["completes_at"],
                        name="booking_confirmed_by_end",
                    ),
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("check_out__gt", models.F("check_in"))),
                        name="booking_has_nights",
                    )
                ],
            },
        ),
    ]
