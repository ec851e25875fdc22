import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("stay_requests", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Message",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "sequence",
                    models.PositiveIntegerField(help_text="1, 2, 3 and so on within the thread."),
                ),
                ("body", models.TextField()),
                (
                    "has_contacts",
                    models.BooleanField(default=False, help_text="Masking changed the text."),
                ),
                (
                    "unmasked_body",
                    models.TextField(
                        blank=True,
                        help_text="The text as typed, if it has contacts and a booking was confirmed.",
                    ),
                ),
                ("idempotency_key", models.TextField(blank=True, null=True)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "sender",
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
            name="Thread",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("last_message_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("last_sequence", models.PositiveIntegerField(default=0)),
                ("traveller_read_sequence", models.PositiveIntegerField(default=0)),
                ("host_read_sequence", models.PositiveIntegerField(default=0)),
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
                    "last_message",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="messaging.message",
                    ),
                ),
                (
                    "response",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="thread",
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
        ),
        migrations.AddField(
            model_name="message",
            name="thread",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="messages",
                to="messaging.thread",
            ),
        ),
        migrations.AddIndex(
            model_name="thread",
            index=models.Index(
                fields=["traveller", "-last_message_at", "-id"], name="thread_by_traveller"
            ),
        ),
        migrations.AddIndex(
            model_name="thread",
            index=models.Index(fields=["host", "-last_message_at", "-id"], name="thread_by_host"),
        ),
        migrations.AddIndex(
            model_name="thread",
            index=models.Index(
                condition=models.Q(("traveller_read_sequence__lt", models.F("last_sequence"))),
                fields=["traveller"],
                name="thread_unread_by_traveller",
            ),
        ),
        migrations.AddIndex(
            model_name="thread",
            index=models.Index(
                condition=models.Q(("host_read_sequence__lt", models.F("last_sequence"))),
                fields=["host"],
                name="thread_unread_by_host",
            ),
        ),
        migrations.AddConstraint(
            model_name="message",
            constraint=models.UniqueConstraint(
                fields=("thread", "sequence"), name="message_sequence_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="message",
            constraint=models.UniqueConstraint(
                fields=("sender", "thread", "idempotency_key"),
                name="message_idempotency_key_unique",
            ),
        ),
    ]
