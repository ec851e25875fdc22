"""Applies the content of a calendar feed to its place."""

from datetime import date, datetime, timedelta
from uuid import UUID

from celery.exceptions import SoftTimeLimitExceeded
from django.db import transaction
from django.utils import timezone

from staycall.core.database import lock_rows
from staycall.outbox.models import EventKind
from staycall.outbox.services import publish_event
from staycall.place_management.calendar_sync.errors import FeedError
from staycall.place_management.calendar_sync.fetching import fetch_feed
from staycall.place_management.calendar_sync.parsing import parse_nights
from staycall.place_management.models import CalendarConflict
from staycall.place_management.selectors import filter_confirmed_bookings, get_calendar_bounds
from staycall.places.models import BlockedDate, BlockReason, CalendarFeed, FeedErrorCode, Place
from staycall.places.services import list_nights, replace_blocked_dates
from staycall.stay_requests.services.withdrawals import withdraw_after_place_change

SYNC_INTERVAL = timedelta(minutes=15)


def import_feed(*, feed_id: UUID) -> None:
    """Fetch a feed and store the result. A failure keeps the nights of the last success."""
    feed = CalendarFeed.objects.select_related("place").filter(id=feed_id).first()
    if feed is None:
        return
    started_at = timezone.now()
    first_night, last_night = get_calendar_bounds(feed.place)
    try:
        nights = parse_nights(
            fetch_feed(feed.url),
            time_zone=feed.place.time_zone,
            first_night=first_night,
            last_night=last_night,
        )
    except FeedError as error:
        _record_failure(feed, error.code, started_at)
    except SoftTimeLimitExceeded:
        _record_failure(feed, FeedErrorCode.TIMEOUT, started_at)
    else:
        _record_success(feed, nights, started_at)


def _record_failure(feed: CalendarFeed, code: FeedErrorCode, started_at: datetime) -> None:
    _update_unless_superseded(feed, started_at, last_error=code)


@transaction.atomic
def _record_success(feed: CalendarFeed, nights: set[date], started_at: datetime) -> None:
    [place] = lock_rows(Place.objects.filter(id=feed.place_id))
    if not _update_unless_superseded(
        feed, started_at, last_error=None, last_success_at=started_at, night_count=len(nights)
    ):
        return

    feed_blocks = BlockedDate.objects.filter(feed=feed)
    stored_nights = set(feed_blocks.values_list("date", flat=True))
    if nights == stored_nights:
        return
    added_nights = nights - stored_nights
    replace_blocked_dates(
        place=place,
        added=[
            BlockedDate(place=place, date=night, reason=BlockReason.FEED, feed=feed)
            for night in added_nights
        ],
        removed=feed_blocks.exclude(date__in=nights),
    )
    if added_nights:
        _report_conflicts(place, added_nights)
        withdraw_after_place_change(place_ids=[place.id])


def _update_unless_superseded(feed: CalendarFeed, started_at: datetime, **result: object) -> bool:
    """Return False if the feed was deleted, or a later attempt finished, during this attempt."""
    current_feed = CalendarFeed.objects.filter(id=feed.id).exclude(last_attempt_at__gt=started_at)
    updated_count = current_feed.update(
        last_attempt_at=started_at,
        next_sync_at=started_at + SYNC_INTERVAL,
        is_sync_requested=False,
        **result,
    )
    return updated_count > 0


def _report_conflicts(place: Place, imported_nights: set[date]) -> None:
    for booking in filter_confirmed_bookings(place):
        if imported_nights.isdisjoint(list_nights(booking.check_in, booking.check_out)):
            continue
        _, is_first_report = CalendarConflict.objects.get_or_create(booking=booking)
        if is_first_report:
            publish_event(EventKind.CALENDAR_CONFLICT, booking_id=booking.id)
