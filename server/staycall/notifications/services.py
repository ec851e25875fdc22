from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from knox.models import AuthToken
from rest_framework.exceptions import AuthenticationFailed

from staycall.accounts.models import User
from staycall.core.database import lock_rows
from staycall.core.errors import FieldError
from staycall.notifications.models import (
    DeviceToken,
    Notification,
    NotificationPreferences,
    Presence,
)

NOTIFICATION_RETENTION = timedelta(days=90)
DELETION_BATCH_SIZE = 10_000


def mark_notifications_read(*, user: User, newest_id: UUID | None = None) -> None:
    """Mark the notification `newest_id` and all older ones as read; without it, all of them."""
    notifications = Notification.objects.filter(recipient=user)
    if newest_id:
        newest = get_object_or_404(notifications, id=newest_id)
        notifications = notifications.filter(event_id__lte=newest.event_id)
    notifications.filter(read_at=None).update(read_at=timezone.now())


@transaction.atomic
def update_preferences(*, user: User, **changes: Any) -> NotificationPreferences:
    preferences, _ = NotificationPreferences.objects.update_or_create(user=user, defaults=changes)
    if preferences.quiet_hours_start == preferences.quiet_hours_end:
        raise FieldError(
            "quiet_hours_end",
            "Quiet hours must end at a different time than they start.",
            code="empty_quiet_hours",
        )
    return preferences


def clear_minimum_budget(*, user: User) -> None:
    NotificationPreferences.objects.filter(user=user).update(minimum_budget_minor=None)


@transaction.atomic
def register_device(*, auth_token: AuthToken, token: str, platform: str) -> None:
    """Make `token` the session's one push address, taking it from any other session or account."""
    if not lock_rows(AuthToken.objects.filter(pk=auth_token.pk)):
        raise AuthenticationFailed("This session has ended.")
    DeviceToken.objects.filter(auth_token=auth_token).exclude(token=token).delete()
    DeviceToken.objects.update_or_create(
        token=token,
        defaults={"platform": platform, "user_id": auth_token.user_id, "auth_token": auth_token},
    )


def delete_notification_data(*, user: User) -> None:
    """Erase the notifications, preferences and presence of a deleted account."""
    Notification.objects.filter(recipient=user).delete()
    NotificationPreferences.objects.filter(user=user).delete()
    Presence.objects.filter(user=user).delete()


def delete_old_notifications() -> None:
    """Delete in batches, each of which stays within the statement timeout."""
    old = Notification.objects.filter(created_at__lt=timezone.now() - NOTIFICATION_RETENTION)
    batch = Notification.objects.filter(id__in=old.values("id")[:DELETION_BATCH_SIZE])
    deleted_count = DELETION_BATCH_SIZE
    while deleted_count == DELETION_BATCH_SIZE:
        deleted_count, _ = batch.delete()
