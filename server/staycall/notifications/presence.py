"""Which users may have an open socket, so that a broadcast to thousands skips the others."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from staycall.notifications.models import Presence

# Longer than the interval at which an open socket calls `record_presence`.
PRESENCE_LIFETIME = timedelta(minutes=11)


def record_presence(user_id: UUID) -> None:
    Presence.objects.bulk_create(
        [Presence(user_id=user_id, seen_at=timezone.now())],
        update_conflicts=True,
        unique_fields=["user"],
        update_fields=["seen_at"],
    )


def list_present_user_ids(user_ids: QuerySet[Any, Any]) -> list[UUID]:
    """Return those of the subquery `user_ids` who had a socket within PRESENCE_LIFETIME."""
    presences = Presence.objects.filter(
        user__in=user_ids, seen_at__gt=timezone.now() - PRESENCE_LIFETIME
    )
    return list(presences.values_list("user", flat=True))
