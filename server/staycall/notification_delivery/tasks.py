from celery import shared_task

from staycall.notification_delivery.dispatch import dispatch_event
from staycall.notification_delivery.push import services as push_services


# The outbox retries a lost delivery with a growing delay. The broker would redeliver at once, and
# so without end for an event that crashes its worker.
@shared_task(reject_on_worker_lost=False)
def deliver_event(event_id: int) -> None:
    dispatch_event(event_id)


@shared_task
def check_push_receipts() -> None:
    push_services.check_push_receipts()
