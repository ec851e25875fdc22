import logging
from collections import Counter
from datetime import timedelta

from django.utils import timezone

from staycall.notification_delivery.models import PushTicket
from staycall.notification_delivery.notices import Notice, RecipientIds
from staycall.notification_delivery.push.audience import select_push_recipients
from staycall.notification_delivery.push.sender import (
    DEVICE_NOT_REGISTERED,
    PushMessage,
    PushResult,
    get_push_sender,
)
from staycall.notification_delivery.push.texts import build_push_text
from staycall.notifications.models import DeviceToken, NotificationKind
from staycall.notifications.selectors import filter_signed_in_devices
from staycall.outbox.models import EventKind, OutboxEvent
from staycall.outbox.services import publish_event

logger = logging.getLogger(__name__)

RECIPIENTS_PER_BATCH = 100
MAX_PUSH_AGE = timedelta(hours=1)

RECEIPTS_PER_CALL = 1000
RECEIPT_DELAY = timedelta(minutes=15)
RECEIPT_LIFETIME = timedelta(days=1)


def schedule_push(notice: Notice, recipient_ids: RecipientIds) -> None:
    """Publish one event for each batch of the recipients who accept this push."""
    user_ids = select_push_recipients(notice, recipient_ids)
    is_bulk = notice.kind == NotificationKind.REQUEST_RECEIVED or len(user_ids) > 1
    for start in range(0, len(user_ids), RECIPIENTS_PER_BATCH):
        publish_event(
            EventKind.BULK_PUSH_REQUESTED if is_bulk else EventKind.PUSH_REQUESTED,
            notice=notice.to_json(),
            recipient_ids=user_ids[start : start + RECIPIENTS_PER_BATCH],
        )


def send_push(event: OutboxEvent) -> None:
    """Send one batch. Devices are looked up now, since one may have changed its account."""
    if timezone.now() - event.created_at > MAX_PUSH_AGE:
        logger.warning("Dropped push event %d, which is older than %s.", event.id, MAX_PUSH_AGE)
        return
    notice = Notice.from_json(event.payload["notice"])
    title, body = build_push_text(notice)
    devices = filter_signed_in_devices().filter(user__in=event.payload["recipient_ids"])
    results = get_push_sender().send_batch(
        [
            PushMessage(token, title, body, notice.to_json())
            for token in devices.values_list("token", flat=True)
        ]
    )
    PushTicket.objects.bulk_create(
        PushTicket(id=result.ticket_id, token=token)
        for token, result in results.items()
        if result.ticket_id
    )
    _handle_failures(list(results.items()))


def check_push_receipts() -> None:
    """Read the receipts that are due. A ticket without one is asked for again on the next run."""
    now = timezone.now()
    PushTicket.objects.filter(created_at__lt=now - RECEIPT_LIFETIME).delete()
    due_tickets = PushTicket.objects.filter(created_at__lte=now - RECEIPT_DELAY).order_by("id")
    last_id = ""
    while tokens_by_id := dict(
        due_tickets.filter(id__gt=last_id).values_list("id", "token")[:RECEIPTS_PER_CALL]
    ):
        ticket_ids = list(tokens_by_id)
        receipts = get_push_sender().fetch_receipts(ticket_ids)
        _handle_failures([(tokens_by_id[id_], receipt) for id_, receipt in receipts.items()])
        PushTicket.objects.filter(id__in=list(receipts)).delete()
        last_id = ticket_ids[-1]


def _handle_failures(results: list[tuple[str, PushResult]]) -> None:
    """Delete the tokens that no longer exist, and log every failure in `results`."""
    dead_tokens = [token for token, result in results if result.error_code == DEVICE_NOT_REGISTERED]
    DeviceToken.objects.filter(token__in=dead_tokens).delete()
    if error_counts := Counter(result.error_code for _, result in results if result.error_code):
        logger.warning("Pushes failed, by error code: %s", dict(error_counts))
