import uuid

import django.contrib.postgres.fields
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
        ("core", "0001_initial"),
        ("places", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="StayRequest",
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
                ("radius_km", models.PositiveSmallIntegerField()),
                ("check_in", models.DateField()),
                ("check_out", models.DateField()),
                ("adults", models.PositiveSmallIntegerField()),
                ("children", models.PositiveSmallIntegerField()),
                ("budget_minor", models.PositiveBigIntegerField()),
                ("currency", models.CharField(max_length=3)),
                ("note", models.TextField(blank=True)),
                (
                    "state",
                    models.TextField(
                        choices=[
                            ("open", "Open"),
                            ("booked", "Booked"),
                            ("expired", "Expired"),
                            ("cancelled", "Cancelled"),
                        ],
                        default="open",
                    ),
                ),
                ("reach_count", models.PositiveIntegerField(default=0)),
                ("idempotency_key", models.TextField(blank=True, null=True)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("expires_at", models.DateTimeField(help_text="00:00 on check_in at the pin.")),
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
        ),
        migrations.CreateModel(
            name="PlaceResponse",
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
                (
                    "state",
                    models.TextField(
                        choices=[
                            ("pending", "Pending"),
                            ("accepted", "Accepted"),
                            ("countered", "Countered"),
                            ("passed", "Passed"),
                            ("declined", "Declined"),
                            ("withdrawn", "Withdrawn"),
                            ("booked", "Booked"),
                        ],
                        db_default="pending",
                    ),
                ),
                ("counter_minor", models.PositiveBigIntegerField(blank=True, null=True)),
                (
                    "close_reason",
                    models.TextField(
                        blank=True,
                        choices=[
                            ("declined_by_traveller", "Declined By Traveller"),
                            ("booked_elsewhere", "Booked Elsewhere"),
                            ("request_cancelled", "Request Cancelled"),
                            ("request_expired", "Request Expired"),
                            ("place_booked", "Place Booked"),
                            ("place_unavailable", "Place Unavailable"),
                        ],
                        null=True,
                    ),
                ),
                ("has_thread", models.BooleanField(db_default=False)),
                ("responded_at", models.DateTimeField(blank=True, null=True)),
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
                        editable=False,
                        null=True,
                    ),
                ),
                ("distance_cosine", models.FloatField(editable=False, null=True)),
                ("rating_avg", models.FloatField(editable=False, null=True)),
                ("rating_count", models.PositiveIntegerField(editable=False, null=True)),
                (
                    "host",
                    models.ForeignKey(
                        db_constraint=False,
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "place",
                    models.ForeignKey(
                        db_constraint=False,
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="responses",
                        to="places.place",
                    ),
                ),
                (
                    "request",
                    models.ForeignKey(
                        db_constraint=False,
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="responses",
                        to="stay_requests.stayrequest",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="InboxEntry",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "host_id",
                        "request_id",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("created_at", models.DateTimeField()),
                ("expires_at", models.DateTimeField()),
                ("check_in", models.DateField()),
                ("budget_minor", models.PositiveBigIntegerField()),
                ("currency", models.CharField(max_length=3)),
                ("place_count", models.PositiveIntegerField(db_default=0)),
                ("pending_count", models.PositiveIntegerField(db_default=0)),
                ("offer_count", models.PositiveIntegerField(db_default=0)),
                (
                    "response_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), db_default=[], size=None
                    ),
                ),
                (
                    "new_response_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), db_default=[], size=None
                    ),
                ),
                (
                    "answered_response_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), db_default=[], size=None
                    ),
                ),
                (
                    "host",
                    models.ForeignKey(
                        db_constraint=False,
                        db_index=False,
                        on_delete=django.db.models.deletion.DO_NOTHING,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "request",
                    models.ForeignKey(
                        db_constraint=False,
                        on_delete=django.db.models.deletion.DO_NOTHING,
                        related_name="inbox_entries",
                        to="stay_requests.stayrequest",
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="stayrequest",
            index=models.Index(fields=["traveller", "-created_at"], name="request_by_traveller"),
        ),
        migrations.AddIndex(
            model_name="stayrequest",
            index=models.Index(
                condition=models.Q(("state", "open")),
                fields=["expires_at"],
                name="request_open_by_expiry",
            ),
        ),
        migrations.AddConstraint(
            model_name="stayrequest",
            constraint=models.UniqueConstraint(
                fields=("traveller", "idempotency_key"), name="request_idempotency_key_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="stayrequest",
            constraint=models.CheckConstraint(
                condition=models.Q(("check_out__gt", models.F("check_in"))),
                name="request_has_nights",
            ),
        ),
        migrations.AddIndex(
            model_name="placeresponse",
            index=models.Index(
                condition=models.Q(("state__in", ("pending", "accepted", "countered"))),
                fields=["place"],
                name="response_open_by_place",
            ),
        ),
        migrations.AddIndex(
            model_name="placeresponse",
            index=models.Index(
                condition=models.Q(
                    ("responded_at__isnull", False), ("has_thread", True), _connector="OR"
                ),
                fields=["request", "host"],
                name="response_visible_by_request",
            ),
        ),
        migrations.AddIndex(
            model_name="placeresponse",
            index=models.Index(
                condition=models.Q(("counter_minor__isnull", False)),
                fields=["place", "-responded_at"],
                name="response_counter_by_place",
            ),
        ),
        migrations.AddConstraint(
            model_name="placeresponse",
            constraint=models.UniqueConstraint(
                fields=("request", "host", "place"), name="response_unique_per_place"
            ),
        ),
        migrations.AddConstraint(
            model_name="placeresponse",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(
                        ("responded_at__isnull", False),
                        ("has_thread", True),
                        _connector="OR",
                        _negated=True,
                    ),
                    ("place_type__isnull", False),
                    _connector="OR",
                ),
                name="response_has_sort_keys_when_visible",
            ),
        ),
    ]
