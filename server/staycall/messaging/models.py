from uuid import UUID

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from staycall.accounts.models import Role, User
from staycall.core.models import UuidModel
from staycall.stay_requests.models import PlaceResponse

MAX_MESSAGE_LENGTH = 2000

READ_SEQUENCE_FIELDS = {
    Role.TRAVELLER: "traveller_read_sequence",
    Role.HOST: "host_read_sequence",
}
UNREAD_BY_TRAVELLER = Q(traveller_read_sequence__lt=F("last_sequence"))
UNREAD_BY_HOST = Q(host_read_sequence__lt=F("last_sequence"))


class Thread(UuidModel):
    """The messages between one place and one request. Its first message creates it.

    Sending a message marks the earlier ones as read, so every message after a side's read sequence
    is from the other side, and an unread count is a subtraction.
    """

    response = models.OneToOneField(PlaceResponse, models.PROTECT, related_name="thread")
    traveller = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    host = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    last_message = models.ForeignKey(
        "Message", models.PROTECT, null=True, related_name="+", db_index=False
    )
    last_message_at = models.DateTimeField(default=timezone.now)
    last_sequence = models.PositiveIntegerField(default=0)
    traveller_read_sequence = models.PositiveIntegerField(default=0)
    host_read_sequence = models.PositiveIntegerField(default=0)

    class Meta:
        indexes = (
            models.Index(
                name="thread_by_traveller", fields=["traveller", "-last_message_at", "-id"]
            ),
            models.Index(name="thread_by_host", fields=["host", "-last_message_at", "-id"]),
            models.Index(
                name="thread_unread_by_traveller",
                fields=["traveller"],
                condition=UNREAD_BY_TRAVELLER,
            ),
            models.Index(name="thread_unread_by_host", fields=["host"], condition=UNREAD_BY_HOST),
        )

    def __str__(self) -> str:
        return f"Thread of response {self.response_id}"

    def get_read_sequence(self, role: Role) -> int:
        return self.host_read_sequence if role == Role.HOST else self.traveller_read_sequence

    def count_unread(self, role: Role) -> int:
        return self.last_sequence - self.get_read_sequence(role)


class Message(UuidModel):
    """`body` is always masked, so it is safe in a push, a mail or a report."""

    thread = models.ForeignKey(Thread, models.PROTECT, related_name="messages", db_index=False)
    sender = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    sequence = models.PositiveIntegerField(help_text="1, 2, 3 and so on within the thread.")
    body = models.TextField()
    has_contacts = models.BooleanField(default=False, help_text="Masking changed the text.")
    unmasked_body = models.TextField(
        blank=True, help_text="The text as typed, if it has contacts and a booking was confirmed."
    )
    idempotency_key = models.TextField(null=True, blank=True)  # noqa: DJ001
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="message_sequence_unique", fields=["thread", "sequence"]),
            models.UniqueConstraint(
                name="message_idempotency_key_unique",
                fields=["sender", "thread", "idempotency_key"],
            ),
        )

    def __str__(self) -> str:
        return self.body

    @property
    def recipient_role(self) -> Role:
        return Role.TRAVELLER if self.sender_id == self.thread.host_id else Role.HOST

    @property
    def recipient_id(self) -> UUID:
        is_for_host = self.recipient_role == Role.HOST
        return self.thread.host_id if is_for_host else self.thread.traveller_id
