from celery import shared_task

from staycall.outbox import services


@shared_task
def retry_undelivered_events() -> None:
    services.retry_undelivered_events()


@shared_task
def delete_old_events() -> None:
    services.delete_old_events()
