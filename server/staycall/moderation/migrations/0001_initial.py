import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Report",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "target_type",
                    models.TextField(
                        choices=[
                            ("message", "Message"),
                            ("review", "Review"),
                            ("place", "Place"),
                            ("user", "User"),
                        ]
                    ),
                ),
                ("target_id", models.UUIDField()),
                (
                    "reason",
                    models.TextField(
                        choices=[
                            ("scam", "Scam or spam"),
                            ("abuse", "Abuse or harassment"),
                            ("misleading", "False or misleading"),
                            ("unsafe", "Unsafe or illegal"),
                            ("other", "Something else"),
                        ]
                    ),
                ),
                ("details", models.TextField(blank=True)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("resolved_at", models.DateTimeField(blank=True, null=True)),
                (
                    "reported_user",
                    models.ForeignKey(
                        help_text="The target, or its author or host.",
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "reporter",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        condition=models.Q(("resolved_at__isnull", True)),
                        fields=("reporter", "target_type", "target_id"),
                        name="report_unique_while_open",
                    )
                ],
            },
        ),
    ]
