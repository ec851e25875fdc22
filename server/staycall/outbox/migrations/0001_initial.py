import django.core.serializers.json
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="OutboxEvent",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "kind",
                    models.TextField(
                        choices=[
                            ("request_created", "Request Created"),
                            ("request_closed", "Request Closed"),
                            ("responses_answered", "Responses Answered"),
                            ("responses_withdrawn", "Responses Withdrawn"),
                            ("offer_declined", "Offer Declined"),
                            ("places_changed", "Places Changed"),
                            ("booking_created", "Booking Created"),
                            ("booking_cancelled", "Booking Cancelled"),
                            ("booking_completed", "Booking Completed"),
                            ("calendar_conflict", "Calendar Conflict"),
                            ("message_created", "Message Created"),
                            ("review_written", "Review Written"),
                            ("review_reminder", "Review Reminder"),
                            ("reviews_published", "Reviews Published"),
                            ("report_created", "Report Created"),
                            ("booking_mail_requested", "Booking Mail Requested"),
                            ("push_requested", "Push Requested"),
                            ("bulk_push_requested", "Bulk Push Requested"),
                        ]
                    ),
                ),
                (
                    "payload",
                    models.JSONField(encoder=django.core.serializers.json.DjangoJSONEncoder),
                ),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("delivered_at", models.DateTimeField(blank=True, null=True)),
                ("retry_count", models.PositiveSmallIntegerField(default=0)),
                (
                    "retry_at",
                    models.DateTimeField(
                        default=django.utils.timezone.now,
                        help_text="When to enqueue it again if it is undelivered.",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(
                        condition=models.Q(("delivered_at__isnull", True)),
                        fields=["retry_at"],
                        name="outbox_undelivered",
                    )
                ],
            },
        ),
    ]
