import datetime
import uuid

import django.contrib.postgres.fields
import django.contrib.postgres.functions
import django.db.models.deletion
import django.db.models.expressions
import django.db.models.functions.math
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import staycall.core.database


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Place",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("lat", models.FloatField()),
                ("lng", models.FloatField()),
                (
                    "unit_x",
                    models.GeneratedField(
                        db_persist=True,
                        expression=django.db.models.expressions.CombinedExpression(
                            django.db.models.functions.math.Cos(
                                django.db.models.functions.math.Radians("lat")
                            ),
                            "*",
                            django.db.models.functions.math.Cos(
                                django.db.models.functions.math.Radians("lng")
                            ),
                        ),
                        output_field=models.FloatField(),
                    ),
                ),
                (
                    "unit_y",
                    models.GeneratedField(
                        db_persist=True,
                        expression=django.db.models.expressions.CombinedExpression(
                            django.db.models.functions.math.Cos(
                                django.db.models.functions.math.Radians("lat")
                            ),
                            "*",
                            django.db.models.functions.math.Sin(
                                django.db.models.functions.math.Radians("lng")
                            ),
                        ),
                        output_field=models.FloatField(),
                    ),
                ),
                (
                    "unit_z",
                    models.GeneratedField(
                        db_persist=True,
                        expression=django.db.models.functions.math.Sin(
                            django.db.models.functions.math.Radians("lat")
                        ),
                        output_field=models.FloatField(),
                    ),
                ),
                ("time_zone", models.TextField(help_text="IANA name of the zone at the pin.")),
                (
                    "city_name",
                    models.TextField(blank=True, help_text="Empty when no city is near the pin."),
                ),
                (
                    "rating_avg",
                    models.DecimalField(blank=True, decimal_places=2, max_digits=3, null=True),
                ),
                ("rating_count", models.PositiveIntegerField(default=0)),
                ("name", models.CharField(max_length=60)),
                ("description", models.TextField(blank=True)),
                (
                    "place_type",
                    models.TextField(
                        choices=[
                            ("apartment", "Apartment"),
                            ("house", "House"),
                            ("private_room", "Private Room"),
                            ("shared_room", "Shared Room"),
                            ("hotel_room", "Hotel Room"),
                            ("cabin", "Cabin"),
                        ],
                        default="apartment",
                    ),
                ),
                (
                    "latitude_band",
                    models.GeneratedField(
                        db_persist=True,
                        expression=django.db.models.functions.math.Floor(
                            django.db.models.expressions.CombinedExpression(
                                models.F("lat"), "*", models.Value(64)
                            )
                        ),
                        output_field=models.SmallIntegerField(),
                    ),
                ),
                ("approximate_lat", models.FloatField()),
                ("approximate_lng", models.FloatField()),
                ("address", models.TextField(blank=True)),
                ("arrival_instructions", models.TextField(blank=True)),
                ("max_guests", models.PositiveSmallIntegerField()),
                ("bedroom_count", models.PositiveSmallIntegerField(default=1)),
                ("bed_count", models.PositiveSmallIntegerField(default=1)),
                (
                    "amenities",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.TextField(
                            choices=[
                                ("wifi", "Wifi"),
                                ("kitchen", "Kitchen"),
                                ("air_conditioning", "Air Conditioning"),
                                ("heating", "Heating"),
                                ("washer", "Washer"),
                                ("workspace", "Workspace"),
                                ("tv", "Tv"),
                                ("parking", "Parking"),
                                ("lift", "Lift"),
                                ("step_free_access", "Step Free Access"),
                                ("balcony", "Balcony"),
                                ("pool", "Pool"),
                                ("breakfast", "Breakfast"),
                                ("cot", "Cot"),
                                ("pets_allowed", "Pets Allowed"),
                                ("self_check_in", "Self Check In"),
                            ]
                        ),
                        blank=True,
                        default=list,
                        size=None,
                    ),
                ),
                ("check_in_time", models.TimeField(default=datetime.time(15, 0))),
                ("check_out_time", models.TimeField(default=datetime.time(11, 0))),
                ("currency", models.CharField(max_length=3)),
                ("active", models.BooleanField(default=True)),
                (
                    "blocked_date_ranges",
                    staycall.core.database.DateMultiRangeField(
                        db_default=models.Value(
                            "{}", output_field=staycall.core.database.DateMultiRangeField()
                        ),
                        editable=False,
                    ),
                ),
                ("cover_photo_id", models.UUIDField(editable=False, null=True)),
                (
                    "calendar_export_token",
                    models.UUIDField(
                        db_default=django.contrib.postgres.functions.RandomUUID(), editable=False
                    ),
                ),
                ("idempotency_key", models.TextField(blank=True, null=True)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "hidden_at",
                    models.DateTimeField(blank=True, help_text="Set by staff.", null=True),
                ),
                ("deleted_at", models.DateTimeField(blank=True, null=True)),
                (
                    "host",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="places",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="CalendarFeed",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("url", models.URLField(max_length=2000)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "next_sync_at",
                    models.DateTimeField(db_index=True, default=django.utils.timezone.now),
                ),
                (
                    "is_sync_requested",
                    models.BooleanField(
                        default=False,
                        help_text="True from the host's request until the next result.",
                    ),
                ),
                ("last_attempt_at", models.DateTimeField(blank=True, null=True)),
                ("last_success_at", models.DateTimeField(blank=True, null=True)),
                (
                    "last_error",
                    models.TextField(
                        blank=True,
                        choices=[
                            ("unreachable", "Unreachable"),
                            ("forbidden_address", "Forbidden Address"),
                            ("timeout", "Timeout"),
                            ("too_large", "Too Large"),
                            ("http_error", "Http Error"),
                            ("invalid_calendar", "Invalid Calendar"),
                            ("recurring_events", "Recurring Events"),
                        ],
                        null=True,
                    ),
                ),
                (
                    "night_count",
                    models.PositiveSmallIntegerField(default=0, help_text="At the last success."),
                ),
                (
                    "place",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="calendar_feeds",
                        to="places.place",
                    ),
                ),
            ],
            options={
                "ordering": ("created_at", "id"),
            },
        ),
        migrations.CreateModel(
            name="BlockedDate",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("date", models.DateField()),
                (
                    "reason",
                    models.TextField(
                        choices=[("host", "Host"), ("booking", "Booking"), ("feed", "Feed")]
                    ),
                ),
                (
                    "feed",
                    models.ForeignKey(
                        blank=True,
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        to="places.calendarfeed",
                    ),
                ),
                (
                    "place",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="blocked_dates",
                        to="places.place",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="PlacePhoto",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("thumbnail", models.FileField(upload_to="photos")),
                ("large", models.FileField(upload_to="photos")),
                ("position", models.PositiveSmallIntegerField()),
                (
                    "hidden_at",
                    models.DateTimeField(blank=True, help_text="Set by staff.", null=True),
                ),
                (
                    "place",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="photos",
                        to="places.place",
                    ),
                ),
            ],
            options={
                "ordering": ("position",),
            },
        ),
        migrations.AddIndex(
            model_name="place",
            index=models.Index(
                condition=models.Q(("active", True)),
                fields=["latitude_band", "lng"],
                include=(
                    "unit_x",
                    "unit_y",
                    "unit_z",
                    "max_guests",
                    "host",
                    "id",
                    "blocked_date_ranges",
                ),
                name="place_reach",
            ),
        ),
        migrations.AddIndex(
            model_name="place",
            index=models.Index(fields=["host", "created_at", "id"], name="place_by_host"),
        ),
        migrations.AddConstraint(
            model_name="place",
            constraint=models.UniqueConstraint(
                condition=models.Q(("idempotency_key__isnull", False)),
                fields=("host", "idempotency_key"),
                name="place_idempotency_key_unique",
            ),
        ),
        migrations.AddConstraint(
            model_name="place",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("active", False),
                    models.Q(("deleted_at__isnull", True), ("hidden_at__isnull", True)),
                    _connector="OR",
                ),
                name="place_inactive_when_removed",
            ),
        ),
        migrations.AddIndex(
            model_name="blockeddate",
            index=models.Index(fields=["place", "date"], name="blocked_date_place"),
        ),
        migrations.AddConstraint(
            model_name="blockeddate",
            constraint=models.UniqueConstraint(
                condition=models.Q(("feed__isnull", True)),
                fields=("place", "date", "reason"),
                name="blocked_date_unique_per_reason",
            ),
        ),
        migrations.AddConstraint(
            model_name="blockeddate",
            constraint=models.UniqueConstraint(
                condition=models.Q(("feed__isnull", False)),
                fields=("feed", "date"),
                name="blocked_date_unique_per_feed",
            ),
        ),
        migrations.AddConstraint(
            model_name="blockeddate",
            constraint=models.CheckConstraint(
                condition=models.Q(("reason", "feed"), ("feed__isnull", True), _connector="XOR"),
                name="blocked_date_feed_matches_reason",
            ),
        ),
    ]
