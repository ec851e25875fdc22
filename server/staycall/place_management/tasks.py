from uuid import UUID

from celery import shared_task
from django.utils import timezone

from staycall.place_management.services.feed_import import SYNC_INTERVAL, import_feed
from staycall.places.models import CalendarFeed


# The time limit ends what the fetch's own deadline cannot: slow DNS and slowly sent headers.
@shared_task(soft_time_limit=20, time_limit=30)
def import_calendar_feed(feed_id: str) -> None:
    import_feed(feed_id=UUID(feed_id))


@shared_task
def enqueue_due_calendar_feeds() -> None:
    """Runs each minute, which spreads the feeds over SYNC_INTERVAL."""
    now = timezone.now()
    due_feeds = CalendarFeed.objects.filter(next_sync_at__lte=now, place__host__is_active=True)
    for feed_id in list(due_feeds.values_list("id", flat=True)):
        # The conditional update lets only one of two overlapping runs enqueue the feed.
        still_due = CalendarFeed.objects.filter(id=feed_id, next_sync_at__lte=now)
        if still_due.update(next_sync_at=now + SYNC_INTERVAL):
            import_calendar_feed.apply_async((str(feed_id),), expires=SYNC_INTERVAL.total_seconds())
