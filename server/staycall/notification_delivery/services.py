from django.db.models import F, UUIDField, Value

from staycall.accounts.models import User
from staycall.core.database import insert_from_select
from staycall.notification_delivery.notices import Notice, RecipientIds
from staycall.notification_delivery.push.services import schedule_push
from staycall.notifications.models import Notification
from staycall.outbox.models import OutboxEvent


def notify_users(event: OutboxEvent, notice: Notice, recipient_ids: RecipientIds) -> None:
    store_notifications(event, notice, recipient_ids)
    schedule_push(notice, recipient_ids)


def store_notifications(event: OutboxEvent, notice: Notice, recipient_ids: RecipientIds) -> None:
    """Add `notice` to the activity of each distinct, active recipient, in one statement."""
    insert_from_select(
        Notification,
        User.objects.filter(id__in=recipient_ids, is_active=True),
        recipient_id=F("id"),
        event_id=Value(event.id),
        created_at=Value(event.created_at),
        kind=Value(notice.kind.value),
        role=Value(notice.role.value),
        request_id=Value(notice.request_id),
        response_id=Value(notice.response_id, UUIDField()),
        booking_id=Value(notice.booking_id, UUIDField()),
        place_count=Value(notice.place_count),
    )
