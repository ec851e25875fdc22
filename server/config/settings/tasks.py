"""Celery: queues, acknowledgement and periodic tasks."""

from datetime import timedelta

CELERY_TASK_DEFAULT_QUEUE = "default"
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_REJECT_ON_WORKER_LOST = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1

CELERY_BEAT_SCHEDULE = {
    task_name: {"task": task_name, "schedule": interval}
    for task_name, interval in {
        "staycall.stay_requests.tasks.expire_requests": timedelta(minutes=1),
        "staycall.bookings.tasks.complete_bookings": timedelta(minutes=1),
        "staycall.core.tasks.delete_expired_rate_limit_counters": timedelta(hours=1),
    }.items()
}
