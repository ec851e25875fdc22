from datetime import date

import pytest

from staycall.core.errors import ConflictError
from staycall.core.tests.api import get_error
from staycall.core.tests.concurrency import run_while_blocked_by
from staycall.stay_requests.services.answers import (
    Answer,
    answer_responses,
    close_responses_between,
)
from staycall.stay_requests.services.closing import cancel_request
from staycall.stay_requests.tests.factories import (
    PlaceResponseFactory,
    block_nights,
    get_stored_state,
)


@pytest.fixture
def create_response(traveller, host):
    return lambda **fields: PlaceResponseFactory(
        **{"request__traveller": traveller, "place__host": host} | fields
    )


@pytest.fixture
def post_action(create_client):
    def post(user, response, action, **body):
        return create_client(user).post(f"/responses/{response.id}/{action}", body)

    return post


@pytest.mark.parametrize(
    ("action", "body", "expected"),
    [
        ("accept", {}, ("accepted", 8500, 25500)),
        ("counter", {"counter_minor": 9900}, ("countered", 9900, 29700)),
        ("counter", {"counter_minor": 7800}, ("countered", 7800, 23400)),
        ("pass", {}, ("passed", 8500, 25500)),
    ],
)
def test_host_answers(post_action, create_response, host, action, body, expected):
    result = post_action(host, create_response(), action, **body).json()

    assert (result["state"], result["nightly_minor"], result["total_minor"]) == expected


@pytest.mark.parametrize(
    ("counter_minor", "code"), [(8500, "counter_equals_budget"), (0, "min_value"), (None, "null")]
)
def test_invalid_counter_gets_a_field_error(
    post_action, create_response, host, counter_minor, code
):
    result = post_action(host, create_response(), "counter", counter_minor=counter_minor)

    assert get_error(result) == (400, code, "counter_minor")


@pytest.mark.parametrize("state", ["accepted", "countered", "passed"])
@pytest.mark.parametrize("action", ["accept", "counter", "pass"])
def test_host_answers_only_once(post_action, create_response, host, state, action):
    result = post_action(host, create_response(state=state), action, counter_minor=9000)

    assert get_error(result) == (409, "already_answered", None)


def test_cannot_answer_after_an_unstored_expiry(post_action, create_response, host, clock):
    response = create_response()
    clock.move_to(response.request.expires_at)

    assert get_error(post_action(host, response, "accept")) == (409, "request_expired", None)


@pytest.mark.django_db(transaction=True)
def test_answer_that_loses_to_a_cancellation_names_it(
    post_action, create_response, traveller, host
):
    response = create_response()

    result = run_while_blocked_by(
        lambda: cancel_request(traveller=traveller, request_id=response.request_id),
        lambda: post_action(host, response, "accept"),
    )

    assert get_error(result) == (409, "request_cancelled", None)


def test_cannot_offer_blocked_nights(post_action, create_response, host):
    response = create_response()
    block_nights(response.place, date(2027, 7, 11))

    assert get_error(post_action(host, response, "accept")) == (409, "place_unavailable", None)


def test_traveller_cannot_answer_for_the_host(post_action, create_response, traveller):
    assert post_action(traveller, create_response(), "accept").status_code == 404


def test_one_refused_answer_stores_none_of_the_batch(create_response, host):
    pending_response, passed_response = create_response(), create_response(state="passed")
    answers = [Answer(pending_response.id, "accept"), Answer(passed_response.id, "accept")]

    with pytest.raises(ConflictError):
        answer_responses(host=host, answers=answers)

    assert get_stored_state(pending_response) == ("pending", None)


@pytest.mark.parametrize("state", ["accepted", "countered"])
def test_traveller_declines_an_offer(post_action, create_response, traveller, state):
    response = create_response(state=state)

    post_action(traveller, response, "decline")

    assert get_stored_state(response) == ("declined", "declined_by_traveller")


@pytest.mark.parametrize("state", ["pending", "passed", "declined"])
def test_only_an_offer_can_be_declined(post_action, create_response, traveller, state):
    result = post_action(traveller, create_response(state=state), "decline")

    assert get_error(result) == (409, "no_open_offer", None)


def test_blocking_passes_pending_responses_and_withdraws_offers(create_response, traveller, host):
    pending_response = create_response()
    reverse_offer = create_response(
        state="accepted", request__traveller=host, place__host=traveller
    )

    close_responses_between(first_user_id=traveller.id, second_user_id=host.id)

    assert get_stored_state(pending_response) == ("passed", None)
    assert get_stored_state(reverse_offer) == ("withdrawn", "place_unavailable")


def test_blocking_leaves_other_hosts_responses(traveller, host):
    response = PlaceResponseFactory(request__traveller=traveller)

    close_responses_between(first_user_id=traveller.id, second_user_id=host.id)

    assert get_stored_state(response) == ("pending", None)
