"""Reads the occupied nights from an iCalendar document. Event texts hold guest data: skip them."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from icalendar import Calendar, Event

from staycall.place_management.calendar_sync.errors import FeedError
from staycall.places.models import FeedErrorCode
from staycall.places.services import list_nights

ONE_DAY = timedelta(days=1)


def parse_nights(
    content: bytes, *, time_zone: str, first_night: date, last_night: date
) -> set[date]:
    """Return the nights from `first_night` to `last_night` that events cover, or raise FeedError.

    One unreadable event fails the feed, because skipping it would free nights that are taken.
    """
    try:
        stays = [_get_stay(event, ZoneInfo(time_zone)) for event in _parse_events(content)]
    # icalendar reports malformed input with all of these. Their messages quote the content.
    except (ValueError, TypeError, AttributeError, LookupError, OverflowError, RecursionError):
        raise FeedError(FeedErrorCode.INVALID_CALENDAR) from None

    nights: set[date] = set()
    first_uncovered_night = first_night
    for check_in, check_out in sorted(stays):
        end = min(check_out, last_night + ONE_DAY)
        nights.update(list_nights(max(check_in, first_uncovered_night), end))
        first_uncovered_night = max(first_uncovered_night, end)
    return nights


def _parse_events(content: bytes) -> list[Event]:
    # icalendar accepts neither a lone CR as a line ending nor spaces after a date.
    lines = [line.rstrip() for line in content.splitlines() if line.strip()]
    calendar = Calendar.from_ical(b"\r\n".join(lines))
    if not isinstance(calendar, Calendar):
        raise ValueError(f"The root component is {calendar.name}, not VCALENDAR.")
    events = [
        event for event in calendar.events if str(event.get("STATUS", "")).upper() != "CANCELLED"
    ]
    if any("RRULE" in event or "RDATE" in event for event in events):
        raise FeedError(FeedErrorCode.RECURRING_EVENTS)
    return events


def _get_stay(event: Event, zone: ZoneInfo) -> tuple[date, date]:
    """Return the check-in and check-out dates. An event within one day takes that night."""
    check_in = _get_calendar_date(event.start, zone)
    check_out = _get_calendar_date(event.end, zone)
    if check_out < check_in:
        raise ValueError("DTEND is before DTSTART.")
    return check_in, max(check_out, check_in + ONE_DAY)


def _get_calendar_date(value: date, zone: ZoneInfo) -> date:
    if not isinstance(value, datetime):
        return value
    # Some sites write a date as midnight UTC, which is the day before in the Americas.
    if value.tzinfo is None or value.time() == time.min:
        return value.date()
    return value.astimezone(zone).date()
