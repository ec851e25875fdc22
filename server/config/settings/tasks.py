"""Background work: the outbox, the push service, Celery's queues and its periodic tasks.

The queue `bulk` takes the work that grows with a request's reach, `mail` takes SMTP, and `default`
the rest. Each has its own workers, so that a fan-out delays neither a message nor a sign-in mail.
"""

from datetime import timedelta

from config.settings.environment import env

# An outbox event that is undelivered after this long is enqueued again.
OUTBOX_RETRY_DELAY = timedelta(seconds=env.int("OUTBOX_RETRY_SECONDS", default=30))

EXPO_PUSH_URL = env.str("EXPO_PUSH_URL", default="https://exp.host/--/api/v2/push")
EXPO_ACCESS_TOKEN = env.str("EXPO_ACCESS_TOKEN", default="")

CELERY_TASK_DEFAULT_QUEUE = "default"
# The outbox and the periodic tasks name a queue with each call.
CELERY_TASK_ROUTES = {
    "staycall.accounts.tasks.send_sign_in_mail": {"queue": "mail"},
    # The default priority, 0, is the highest, so a new request goes ahead of calendar imports.
    "staycall.place_management.tasks.*": {"queue": "bulk", "priority": 6},
}
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_REJECT_ON_WORKER_LOST = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1

_MINUTE = timedelta(minutes=1)
_HOUR = timedelta(hours=1)

_PERIODIC_TASKS = [
    ("staycall.outbox.tasks.retry_undelivered_events", min(OUTBOX_RETRY_DELAY, _MINUTE), "default"),
    ("staycall.stay_requests.tasks.expire_requests", _MINUTE, "bulk"),
    ("staycall.bookings.tasks.complete_bookings", _MINUTE, "bulk"),
    ("staycall.reviews.tasks.publish_due_reviews", _MINUTE, "bulk"),
    ("staycall.place_management.tasks.enqueue_due_calendar_feeds", _MINUTE, "bulk"),
    ("staycall.notification_delivery.tasks.check_push_receipts", 5 * _MINUTE, "bulk"),
    ("staycall.reviews.tasks.send_review_reminders", _HOUR, "bulk"),
    ("staycall.accounts.tasks.delete_expired_credentials", _HOUR, "bulk"),
    ("staycall.core.tasks.delete_expired_rate_limit_counters", _HOUR, "bulk"),
    ("staycall.notifications.tasks.delete_old_notifications", _HOUR, "bulk"),
    ("staycall.outbox.tasks.delete_old_events", _HOUR, "bulk"),
]

CELERY_BEAT_SCHEDULE = {
    task_name: {"task": task_name, "schedule": interval, "options": {"queue": queue}}
    for task_name, interval, queue in _PERIODIC_TASKS
}
