from datetime import date, timedelta

from staycall.core.errors import FieldError
from staycall.geo.time_zones import get_local_date
from staycall.places.models import CALENDAR_HORIZON_DAYS
from staycall.stay_requests.models import MAX_NIGHT_COUNT


def validate_stay_dates(*, check_in: date, check_out: date, time_zone: str) -> None:
    """Raise a field error unless a request at a pin in `time_zone` can have these dates."""
    today = get_local_date(time_zone)
    if check_in <= today:
        raise FieldError(
            "check_in", "The earliest check-in is tomorrow at the pin.", code="check_in_too_early"
        )
    if check_out <= check_in:
        raise FieldError("check_out", "Check-out must be after check-in.", code="stay_too_short")
    if (check_out - check_in).days > MAX_NIGHT_COUNT:
        raise FieldError(
            "check_out", f"A stay can be at most {MAX_NIGHT_COUNT} nights.", code="stay_too_long"
        )
    if check_out > today + timedelta(days=CALENDAR_HORIZON_DAYS):
        raise FieldError(
            "check_out",
            f"A stay can end at most {CALENDAR_HORIZON_DAYS} days ahead.",
            code="check_out_too_late",
        )
