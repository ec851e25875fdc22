"""The moves that a user can make on a response."""

from dataclasses import dataclass
from functools import cache

from django.db import models

from staycall.accounts.models import Role
from staycall.core.errors import ConflictError
from staycall.stay_requests.models import (
    OFFER_STATES,
    PlaceResponse,
    RequestState,
    ResponseState,
    StayRequest,
)


class ResponseAction(models.TextChoices):
    ACCEPT = "accept"
    COUNTER = "counter"
    PASS = "pass"
    DECLINE = "decline"
    BOOK = "book"


@dataclass(frozen=True)
class Transition:
    role: Role
    sources: tuple[ResponseState, ...]
    target: ResponseState


TRANSITIONS = {
    ResponseAction.ACCEPT: Transition(Role.HOST, (ResponseState.PENDING,), ResponseState.ACCEPTED),
    ResponseAction.COUNTER: Transition(
        Role.HOST, (ResponseState.PENDING,), ResponseState.COUNTERED
    ),
    ResponseAction.PASS: Transition(Role.HOST, (ResponseState.PENDING,), ResponseState.PASSED),
    ResponseAction.DECLINE: Transition(Role.TRAVELLER, OFFER_STATES, ResponseState.DECLINED),
    ResponseAction.BOOK: Transition(Role.TRAVELLER, OFFER_STATES, ResponseState.BOOKED),
}


class PlaceUnavailableError(ConflictError):
    def __init__(self) -> None:
        super().__init__("This place is no longer available", code="place_unavailable")


@cache
def list_allowed_actions(state: str, role: Role) -> tuple[ResponseAction, ...]:
    return tuple(
        action
        for action, transition in TRANSITIONS.items()
        if transition.role == role and state in transition.sources
    )


def require_open_request(request: StayRequest) -> None:
    """Raise a 409 with the code request_booked, request_expired or request_cancelled."""
    state = request.current_state
    if state != RequestState.OPEN:
        raise ConflictError(f"This request is already {state}.", code=f"request_{state}")


def require_allowed_action(response: PlaceResponse, action: ResponseAction) -> None:
    """Raise the 409 that explains why `response` cannot take `action`."""
    require_open_request(response.request)
    transition = TRANSITIONS[action]
    if response.state in transition.sources:
        return
    if response.state == ResponseState.WITHDRAWN:
        raise PlaceUnavailableError
    if transition.role == Role.HOST:
        raise ConflictError("This place has already answered.", code="already_answered")
    raise ConflictError("This place has no open offer.", code="no_open_offer")
