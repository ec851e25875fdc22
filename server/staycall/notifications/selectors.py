from django.db.models import Q, QuerySet
from django.utils import timezone

from staycall.accounts.models import User
from staycall.notifications.models import DeviceToken, Notification, NotificationPreferences

# The app shows "99+" above 99.
MAX_UNREAD_COUNT = 100


def list_notifications(user: User) -> QuerySet[Notification]:
    return Notification.objects.filter(recipient=user).order_by("-event_id", "-request_id")


def count_unread_notifications(user: User) -> int:
    """Count up to MAX_UNREAD_COUNT, so that a long backlog costs nothing more."""
    return Notification.objects.filter(recipient=user, read_at=None)[:MAX_UNREAD_COUNT].count()


def get_preferences(user: User) -> NotificationPreferences:
    """Return the preferences of `user`; unsaved defaults if they never changed one."""
    try:
        return user.notification_preferences
    except NotificationPreferences.DoesNotExist:
        return NotificationPreferences(user=user)


def filter_signed_in_devices() -> QuerySet[DeviceToken]:
    """Keep the devices whose session has not expired and whose account is active."""
    is_unexpired = Q(auth_token__expiry=None) | Q(auth_token__expiry__gt=timezone.now())
    return DeviceToken.objects.filter(is_unexpired, user__is_active=True)
