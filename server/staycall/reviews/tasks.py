from celery import shared_task

from staycall.reviews import services


@shared_task
def publish_due_reviews() -> None:
    services.publish_due_reviews()


@shared_task
def send_review_reminders() -> None:
    services.send_review_reminders()
