"""Decides which recipients get a push. A user's preferences affect nothing else."""

from datetime import datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from staycall.notification_delivery.notices import Notice, RecipientIds
from staycall.notifications.models import NotificationKind, NotificationPreferences
from staycall.notifications.selectors import filter_signed_in_devices
from staycall.stay_requests.models import StayRequest

PREFERENCE_BY_KIND = {
    NotificationKind.REQUEST_RECEIVED: "push_new_requests",
    NotificationKind.REQUEST_BOOKED_ELSEWHERE: "push_offers",
    NotificationKind.REQUEST_CANCELLED: "push_offers",
    NotificationKind.REQUEST_EXPIRED: "push_offers",
    NotificationKind.OFFER_ACCEPTED: "push_offers",
    NotificationKind.OFFER_COUNTERED: "push_offers",
    NotificationKind.OFFER_DECLINED: "push_offers",
    NotificationKind.OFFER_WITHDRAWN: "push_offers",
    NotificationKind.BOOKING_CONFIRMED: "push_bookings",
    NotificationKind.BOOKING_CANCELLED: "push_bookings",
    NotificationKind.CALENDAR_CONFLICT: "push_bookings",
    NotificationKind.MESSAGE_RECEIVED: "push_messages",
    NotificationKind.REVIEW_REQUESTED: "push_reviews",
    NotificationKind.REVIEW_RECEIVED: "push_reviews",
    NotificationKind.REVIEW_REMINDER: "push_reviews",
    NotificationKind.REVIEW_PUBLISHED: "push_reviews",
}


def select_push_recipients(notice: Notice, recipient_ids: RecipientIds) -> list[UUID]:
    """Return those of `recipient_ids` who have a device and allow a push of `notice` now."""
    is_refused = Q(**{PREFERENCE_BY_KIND[notice.kind]: False})
    quiet_user_ids: set[UUID] = set()
    if notice.kind == NotificationKind.REQUEST_RECEIVED:
        request = StayRequest.objects.get(id=notice.request_id)
        # Amounts are never converted, so a request in another currency is always pushed.
        is_refused |= Q(
            minimum_budget_minor__gt=request.budget_minor, user__currency=request.currency
        )
        quiet_user_ids = _find_users_in_quiet_hours(recipient_ids)

    refusals = NotificationPreferences.objects.filter(is_refused, user=OuterRef("user"))
    devices = filter_signed_in_devices().filter(~Exists(refusals), user__in=recipient_ids)
    return sorted(set(devices.values_list("user", flat=True)) - quiet_user_ids)


def _find_users_in_quiet_hours(user_ids: RecipientIds) -> set[UUID]:
    now = timezone.now()
    rows = NotificationPreferences.objects.filter(
        user__in=user_ids, quiet_hours_enabled=True
    ).values_list("user", "quiet_hours_start", "quiet_hours_end", "time_zone")
    return {
        user_id
        for user_id, start, end, time_zone in rows
        if _is_between(now.astimezone(ZoneInfo(time_zone)), start, end)
    }


def _is_between(local_now: datetime, start: time, end: time) -> bool:
    """An `end` before `start` is on the next day."""
    local_time = local_now.time()
    if start < end:
        return start <= local_time < end
    return local_time >= start or local_time < end
