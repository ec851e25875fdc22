from datetime import date, timedelta

from django.db import transaction
from django.db.models import Count, F, Q, Value
from django.utils import timezone

from staycall.accounts.errors import require_complete_profile
from staycall.accounts.locks import lock_active_user
from staycall.accounts.models import User
from staycall.accounts.selectors import get_blocked_user_ids
from staycall.core.database import insert_from_select
from staycall.core.errors import ConflictError, FieldError, LimitExceededError
from staycall.core.masking import mask_contacts
from staycall.core.money import get_currency_exponent
from staycall.geo.pins import describe_pin
from staycall.geo.time_zones import get_start_of_day
from staycall.outbox.models import EventKind
from staycall.outbox.services import publish_event
from staycall.stay_requests.matching import ReachCriteria, filter_matching_places
from staycall.stay_requests.models import (
    PlaceResponse,
    RequestState,
    ResponseState,
    StayRequest,
)
from staycall.stay_requests.services.inbox_entries import insert_inbox_entries
from staycall.stay_requests.services.sort_keys import SORT_KEYS
from staycall.stay_requests.services.withdrawals import withdraw_unmatched_responses
from staycall.stay_requests.stay_dates import validate_stay_dates

MAX_OPEN_REQUESTS = 10
MAX_REQUESTS_PER_DAY = 30


def create_request(
    *,
    traveller: User,
    lat: float,
    lng: float,
    radius_km: int,
    check_in: date,
    check_out: date,
    adults: int,
    budget_minor: int,
    children: int = 0,
    currency: str | None = None,
    note: str = "",
    idempotency_key: str | None = None,
) -> StayRequest:
    """Store a request with one pending response for every matching place."""
    pin = describe_pin(lat, lng)
    validate_stay_dates(check_in=check_in, check_out=check_out, time_zone=pin.time_zone)
    currency = currency or pin.currency or traveller.currency
    if budget_minor < 10 ** get_currency_exponent(currency):
        raise FieldError(
            "budget_minor", f"The price must be at least 1 {currency}.", code="budget_too_low"
        )

    request = StayRequest(
        traveller=traveller,
        lat=lat,
        lng=lng,
        time_zone=pin.time_zone,
        city_name=pin.city_name,
        radius_km=radius_km,
        check_in=check_in,
        check_out=check_out,
        adults=adults,
        children=children,
        budget_minor=budget_minor,
        currency=currency,
        note=mask_contacts(note, region=traveller.country),
        idempotency_key=idempotency_key,
        expires_at=get_start_of_day(check_in, pin.time_zone),
    )
    return _send_request(request)


@transaction.atomic
def _send_request(request: StayRequest) -> StayRequest:
    traveller = lock_active_user(request.traveller_id)
    if request.idempotency_key:
        repeated_request = StayRequest.objects.filter(
            traveller=traveller, idempotency_key=request.idempotency_key
        ).first()
        if repeated_request:
            return repeated_request
    require_complete_profile(traveller)
    _enforce_request_limits(traveller)

    request.save(force_insert=True)
    request.reach_count = fan_out_request(request)
    if request.reach_count == 0:
        raise ConflictError(
            "No place matches any more. Widen the distance or try other dates.", code="zero_reach"
        )
    request.save(update_fields=["reach_count"])
    # The fan-out locks no place, so it can include one that a concurrent transaction is changing.
    transaction.on_commit(lambda: withdraw_unmatched_responses(request_id=request.id), robust=True)
    publish_event(EventKind.REQUEST_CREATED, request_id=request.id)
    return request


def fan_out_request(request: StayRequest) -> int:
    """Insert the responses and inbox entries of `request`; return the number of responses."""
    places = filter_matching_places(ReachCriteria.from_request(request))
    response_count = insert_from_select(
        PlaceResponse,
        places,
        request_id=Value(request.id),
        host_id=F("host_id"),
        place_id=F("id"),
    )

    responses = PlaceResponse.objects.filter(request_id=request.id)
    blocked_host_ids = get_blocked_user_ids(request.traveller_id)
    responses.filter(host_id__in=blocked_host_ids).update(
        state=ResponseState.PASSED, responded_at=timezone.now(), **SORT_KEYS
    )
    insert_inbox_entries(request, responses.exclude(host_id__in=blocked_host_ids))
    return response_count


def _enforce_request_limits(traveller: User) -> None:
    now = timezone.now()
    counts = StayRequest.objects.filter(traveller=traveller).aggregate(
        open=Count("id", filter=Q(state=RequestState.OPEN, expires_at__gt=now)),
        recent=Count("id", filter=Q(created_at__gt=now - timedelta(days=1))),
    )
    if counts["open"] >= MAX_OPEN_REQUESTS:
        raise LimitExceededError(
            f"You can have {MAX_OPEN_REQUESTS} open requests. Cancel one to post another.",
            code="open_request_limit",
        )
    if counts["recent"] >= MAX_REQUESTS_PER_DAY:
        raise LimitExceededError(
            f"You can post {MAX_REQUESTS_PER_DAY} requests a day.", code="daily_request_limit"
        )
