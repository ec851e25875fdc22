from celery import shared_task

from staycall.stay_requests.services.closing import expire_due_requests


@shared_task
def expire_requests() -> None:
    expire_due_requests()
