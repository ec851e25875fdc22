from django.db import models
from django.utils import timezone


class PushTicket(models.Model):
    """A push that the push service accepted, and whose receipt has not been read yet."""

    id = models.TextField(primary_key=True)
    token = models.TextField()
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return self.id
