"""A host's changes to the exported and imported calendars of a place."""

from uuid import UUID, uuid4

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from staycall.accounts.models import User
from staycall.core.errors import FieldError, LimitExceededError
from staycall.core.task_queue import enqueue_on_commit
from staycall.place_management.selectors import lock_own_place
from staycall.place_management.tasks import import_calendar_feed
from staycall.places.models import BlockedDate, CalendarFeed
from staycall.places.services import replace_blocked_dates

MAX_FEEDS_PER_PLACE = 5


@transaction.atomic
def reset_export_token(*, host: User, place_id: UUID) -> None:
    place = lock_own_place(host, place_id)
    place.calendar_export_token = uuid4()
    place.save(update_fields=["calendar_export_token"])


@transaction.atomic
def add_feed(*, host: User, place_id: UUID, url: str) -> CalendarFeed:
    """Add a feed and request its first import."""
    place = lock_own_place(host, place_id)
    existing_urls = list(place.calendar_feeds.values_list("url", flat=True))
    if url in existing_urls:
        raise FieldError("url", "This calendar is already connected.", code="feed_duplicate")
    if len(existing_urls) >= MAX_FEEDS_PER_PLACE:
        raise LimitExceededError("A place can import up to 5 calendars.", code="feed_limit")
    feed = CalendarFeed.objects.create(place=place, url=url)
    _request_import(feed)
    return feed


@transaction.atomic
def request_feed_sync(*, host: User, place_id: UUID, feed_id: UUID) -> None:
    place = lock_own_place(host, place_id)
    _request_import(get_object_or_404(place.calendar_feeds, id=feed_id))


@transaction.atomic
def delete_feed(*, host: User, place_id: UUID, feed_id: UUID) -> None:
    """Remove a feed and its blocks. Nights that another source blocks stay blocked."""
    place = lock_own_place(host, place_id)
    feed = get_object_or_404(place.calendar_feeds, id=feed_id)
    replace_blocked_dates(place=place, removed=BlockedDate.objects.filter(feed=feed))
    feed.delete()


def _request_import(feed: CalendarFeed) -> None:
    # Marking the feed as due lets the periodic task import it if the broker is down now.
    feed.next_sync_at = timezone.now()
    feed.is_sync_requested = True
    feed.save(update_fields=["next_sync_at", "is_sync_requested"])
    enqueue_on_commit(import_calendar_feed.s(str(feed.id)))
