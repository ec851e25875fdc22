from collections.abc import Iterable
from datetime import date, timedelta

from django.utils import timezone
from icalendar import Calendar, Event

from staycall.place_management.selectors import filter_upcoming_blocked_dates
from staycall.places.models import BlockReason, Place


def build_export(place: Place) -> bytes:
    """Return the host's blocks and the booked nights as an iCalendar document with dates only.

    Imported nights are left out. Their source would read them back and never free them.
    """
    blocks = filter_upcoming_blocked_dates(place).exclude(reason=BlockReason.FEED)
    calendar = Calendar()
    calendar.add("prodid", "-//Staycall//Availability//EN")
    calendar.add("version", "2.0")
    for check_in, check_out in _merge_nights(blocks.values_list("date", flat=True)):
        event = Event()
        # The end identifies the event, since its start moves forward as nights pass.
        event.add("uid", f"{place.id}-{check_out:%Y%m%d}@staycall")
        event.add("dtstamp", timezone.now())
        event.add("dtstart", check_in)
        event.add("dtend", check_out)
        event.add("summary", "Not available")
        calendar.add_component(event)
    return bytes(calendar.to_ical())


def _merge_nights(sorted_nights: Iterable[date]) -> list[tuple[date, date]]:
    """Return the check-in and check-out dates of each run of consecutive nights."""
    runs: list[tuple[date, date]] = []
    for night in sorted_nights:
        continues_run = bool(runs) and night <= runs[-1][1]
        check_in = runs.pop()[0] if continues_run else night
        runs.append((check_in, night + timedelta(days=1)))
    return runs
