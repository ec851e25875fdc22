from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

from django.utils import timezone
from tzfpy import get_tz


def get_time_zone(lat: float, lng: float) -> str:
    """Return the IANA time zone at a point. Open sea has an `Etc/GMT` zone."""
    return get_tz(lng, lat) or "UTC"


def get_local_date(time_zone: str) -> date:
    """Return the current calendar date in `time_zone`."""
    return timezone.now().astimezone(ZoneInfo(time_zone)).date()


def get_start_of_day(day: date, time_zone: str) -> datetime:
    """Return the first instant of `day` in `time_zone`, in UTC.

    `fold=0` selects the offset in force before a transition. That gives the first of two
    midnights where midnight repeats, and the transition itself where midnight is skipped.
    """
    return datetime.combine(day, time(fold=0), ZoneInfo(time_zone)).astimezone(UTC)
