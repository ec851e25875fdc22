from celery import shared_task

from staycall.bookings.services import complete_due_bookings


@shared_task
def complete_bookings() -> None:
    complete_due_bookings()
