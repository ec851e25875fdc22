"""A host's answers, and a traveller's decline."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db import transaction
from django.db.models import Q, prefetch_related_objects
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils import timezone

from staycall.accounts.models import User
from staycall.core.database import lock_rows, order_for_locking
from staycall.core.errors import FieldError
from staycall.outbox.models import EventKind
from staycall.outbox.services import publish_event
from staycall.stay_requests.matching import build_still_matches_condition
from staycall.stay_requests.models import (
    OFFER_STATES,
    CloseReason,
    InboxEntry,
    PlaceResponse,
    RequestState,
    ResponseState,
    StayRequest,
)
from staycall.stay_requests.services.inbox_entries import refresh_inbox_entries
from staycall.stay_requests.services.locks import lock_open_responses
from staycall.stay_requests.services.sort_keys import SORT_KEYS
from staycall.stay_requests.services.withdrawals import withdraw_responses
from staycall.stay_requests.transitions import (
    TRANSITIONS,
    PlaceUnavailableError,
    ResponseAction,
    require_allowed_action,
)


@dataclass(frozen=True)
class Answer:
    response_id: UUID
    action: ResponseAction
    counter_minor: int | None = None


@transaction.atomic
def answer_responses(*, host: User, answers: Sequence[Answer]) -> list[PlaceResponse]:
    """Store all `answers`, or none if one of them is refused."""
    answers_by_id = {answer.response_id: answer for answer in answers}
    responses = PlaceResponse.objects.filter(host=host, id__in=answers_by_id)
    locked_responses = lock_rows(responses)
    if len(locked_responses) != len(answers_by_id):
        raise Http404
    # A join would return a request as it was before the wait for the locks.
    prefetch_related_objects(locked_responses, "request")

    for response in locked_responses:
        _apply_answer(response, answers_by_id[response.id])
    offer_ids = [response.id for response in locked_responses if response.state in OFFER_STATES]
    if responses.filter(id__in=offer_ids).exclude(build_still_matches_condition()).exists():
        raise PlaceUnavailableError

    _store_answers(locked_responses)
    refresh_inbox_entries(response_ids=answers_by_id)
    publish_event(EventKind.RESPONSES_ANSWERED, response_ids=list(answers_by_id))
    return locked_responses


def _apply_answer(response: PlaceResponse, answer: Answer) -> None:
    require_allowed_action(response, answer.action)
    if answer.action == ResponseAction.COUNTER:
        if answer.counter_minor is None:
            raise FieldError("counter_minor", "Enter your price per night.", code="required")
        if answer.counter_minor == response.request.budget_minor:
            raise FieldError(
                "counter_minor",
                "That is the traveller's price. Accept it, or enter a different one.",
                code="counter_equals_budget",
            )
        response.counter_minor = answer.counter_minor
    response.state = TRANSITIONS[answer.action].target


def _store_answers(responses: Sequence[PlaceResponse]) -> None:
    """Run one UPDATE for each distinct answer. `bulk_update` would build three CASEs a row."""
    now = timezone.now()
    ids_by_answer = defaultdict(list)
    for response in responses:
        response.responded_at = now
        ids_by_answer[response.state, response.counter_minor].append(response.id)
    for (state, counter_minor), response_ids in ids_by_answer.items():
        PlaceResponse.objects.filter(id__in=response_ids).update(
            state=state, counter_minor=counter_minor, responded_at=now, **SORT_KEYS
        )


@transaction.atomic
def pass_requests(*, host: User, request_ids: Collection[UUID]) -> int:
    """Pass with every place of `host` that is pending on the requests; return how many were."""
    response_ids = lock_open_responses(
        PlaceResponse.objects.filter(
            host=host,
            request_id__in=request_ids,
            request__expires_at__gt=timezone.now(),
            state=ResponseState.PENDING,
        )
    )
    _pass_responses(response_ids)
    return len(response_ids)


def _pass_responses(response_ids: list[UUID]) -> None:
    if response_ids:
        PlaceResponse.objects.filter(id__any=response_ids).update(
            state=ResponseState.PASSED, responded_at=timezone.now(), **SORT_KEYS
        )
        refresh_inbox_entries(response_ids=response_ids)
        publish_event(EventKind.RESPONSES_ANSWERED, response_ids=response_ids)


@transaction.atomic
def decline_offer(*, traveller: User, response_id: UUID) -> PlaceResponse:
    responses = PlaceResponse.objects.filter(request__traveller=traveller)
    response = get_object_or_404(order_for_locking(responses), id=response_id)
    require_allowed_action(response, ResponseAction.DECLINE)
    response.state = ResponseState.DECLINED
    response.close_reason = CloseReason.DECLINED_BY_TRAVELLER
    response.save(update_fields=["state", "close_reason"])
    refresh_inbox_entries(response_ids=[response.id])
    publish_event(EventKind.OFFER_DECLINED, response_id=response.id)
    return response


def close_responses_between(*, first_user_id: UUID, second_user_id: UUID) -> None:
    """Pass the pending responses and withdraw the offers between two users, in both directions.

    The caller holds the locks on both users, so neither can send a request meanwhile.
    """
    user_ids = [first_user_id, second_user_id]
    open_requests = StayRequest.objects.filter(
        traveller_id__in=user_ids, state=RequestState.OPEN, expires_at__gt=timezone.now()
    )
    # A request never reaches its own traveller's places, so the host is always the other user.
    between_users = Q(request__in=open_requests, host_id__in=user_ids)
    responses = PlaceResponse.objects.filter(
        id__in=lock_open_responses(PlaceResponse.objects.filter(between_users))
    )
    InboxEntry.objects.filter(between_users).delete()
    for host_id in user_ids:
        pending_responses = responses.filter(host_id=host_id, state=ResponseState.PENDING)
        _pass_responses(list(pending_responses.values_list("id", flat=True)))
    withdraw_responses(responses, reason=CloseReason.PLACE_UNAVAILABLE)
