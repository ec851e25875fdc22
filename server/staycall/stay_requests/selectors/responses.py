"""Responses, as their traveller or host may read them."""

from django.db import models
from django.db.models import BigIntegerField, Q, QuerySet
from django.db.models.functions import Coalesce

from staycall.accounts.models import User
from staycall.geo.distance import calculate_distance_km
from staycall.stay_requests.models import (
    OFFER_STATES,
    OPEN_RESPONSE_STATES,
    VISIBLE_TO_TRAVELLER,
    PlaceResponse,
    RequestState,
    ResponseState,
    StayRequest,
)

DISTANCE_STEP_KM = 0.5


class ResponseGroup(models.TextChoices):
    OFFERS = "offers"
    QUESTIONS = "questions"
    PASSED = "passed"
    CLOSED = "closed"


class ResponseSort(models.TextChoices):
    PRICE = "price"
    DISTANCE = "distance"
    RATING = "rating"


def filter_accessible_responses(user: User) -> QuerySet[PlaceResponse]:
    """Return the responses of the user's places, and those that the user can see as traveller."""
    return PlaceResponse.objects.filter(
        Q(host=user) | (Q(request__traveller=user) & VISIBLE_TO_TRAVELLER)
    )


def list_request_responses(
    request: StayRequest,
    *,
    group: ResponseGroup | None = None,
    sort: ResponseSort = ResponseSort.PRICE,
    place_type: str | None = None,
) -> QuerySet[PlaceResponse]:
    """Return the responses that the traveller of `request` can see."""
    responses = request.responses.filter(VISIBLE_TO_TRAVELLER)
    if group:
        responses = responses.filter(state__in=_list_group_states(request, group))
    if place_type:
        responses = responses.filter(place_type=place_type)

    match sort:
        case ResponseSort.PRICE:
            price = Coalesce("counter_minor", request.budget_minor, output_field=BigIntegerField())
            return responses.annotate(price=price).order_by("price", "id")
        case ResponseSort.DISTANCE:
            return responses.order_by("-distance_cosine", "id")
        case ResponseSort.RATING:
            return responses.order_by("-rating_avg", "-rating_count", "id")


def _list_group_states(request: StayRequest, group: ResponseGroup) -> tuple[ResponseState, ...]:
    """Return the stored states in `group`. An expiry closes the open ones before it is stored."""
    is_open = request.current_state == RequestState.OPEN
    closed_states = (ResponseState.DECLINED, ResponseState.WITHDRAWN)
    return {
        ResponseGroup.OFFERS: OFFER_STATES if is_open else (),
        ResponseGroup.QUESTIONS: (ResponseState.PENDING,) if is_open else (),
        ResponseGroup.PASSED: (ResponseState.PASSED,),
        ResponseGroup.CLOSED: closed_states if is_open else closed_states + OPEN_RESPONSE_STATES,
    }[group]


def calculate_traveller_distance_km(response: PlaceResponse) -> float:
    """Return the rounded distance from the pin to the place's approximate position."""
    place = response.place
    return _round_distance(response.request, place.approximate_lat, place.approximate_lng)


def calculate_host_distance_km(response: PlaceResponse) -> float:
    """Return the rounded distance from the place to the pin."""
    return _round_distance(response.request, response.place.lat, response.place.lng)


def _round_distance(request: StayRequest, lat: float, lng: float) -> float:
    distance_km = calculate_distance_km(request.lat, request.lng, lat, lng)
    return max(round(distance_km / DISTANCE_STEP_KM), 1) * DISTANCE_STEP_KM
