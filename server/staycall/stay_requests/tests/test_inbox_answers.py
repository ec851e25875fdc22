import pytest

from staycall.core.tests.api import get_error
from staycall.stay_requests.tests.factories import PlaceResponseFactory, StayRequestFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def responses(host):
    return PlaceResponseFactory.create_batch(3, request=StayRequestFactory(), place__host=host)


@pytest.fixture
def post_answers(create_client, host):
    return lambda *answers: create_client(host).post("/inbox/answers", {"answers": answers})


def build_answer(response, action, **fields):
    return {"response_id": response.id, "action": action, **fields}


def list_terms(responses):
    for response in responses:
        response.refresh_from_db()
    return [(response.state, response.counter_minor) for response in responses]


def test_stores_a_different_answer_for_each_place(post_answers, responses):
    reply = post_answers(
        build_answer(responses[0], "accept"),
        build_answer(responses[1], "counter", counter_minor=9500),
        build_answer(responses[2], "pass"),
    )

    assert reply.status_code == 204
    assert list_terms(responses) == [("accepted", None), ("countered", 9500), ("passed", None)]


def test_one_refused_answer_stores_none(post_answers, responses):
    reply = post_answers(
        build_answer(responses[0], "accept"),
        build_answer(responses[1], "counter", counter_minor=8500),
    )

    assert get_error(reply) == (400, "counter_equals_budget", "counter_minor")
    assert list_terms(responses) == [("pending", None)] * 3


@pytest.mark.parametrize(("action", "fields"), [("counter", {}), ("accept", {"counter_minor": 1})])
def test_a_price_goes_with_a_counter_only(post_answers, responses, action, fields):
    reply = post_answers(build_answer(responses[0], action, **fields))

    assert get_error(reply) == (400, "invalid", "answers.0.counter_minor")


def test_refuses_two_answers_for_one_response(post_answers, responses):
    reply = post_answers(build_answer(responses[0], "accept"), build_answer(responses[0], "pass"))

    assert get_error(reply) == (400, "duplicate", "answers")


def test_refuses_a_travellers_action(post_answers, responses):
    reply = post_answers(build_answer(responses[0], "book"))

    assert get_error(reply) == (400, "invalid_choice", "answers.0.action")


def test_another_hosts_response_answers_404(post_answers):
    assert post_answers(build_answer(PlaceResponseFactory(), "pass")).status_code == 404


def test_passing_requests_leaves_offers_and_other_hosts_alone(create_client, host):
    pending = PlaceResponseFactory(place__host=host)
    other_pending = PlaceResponseFactory(place__host=host)
    offer = PlaceResponseFactory(place__host=host, request=pending.request, state="accepted")
    rival = PlaceResponseFactory(request=pending.request)

    request_ids = [pending.request_id, other_pending.request_id]
    create_client(host).post("/inbox/pass", {"request_ids": request_ids})

    states = [state for state, _ in list_terms([pending, other_pending, offer, rival])]
    assert states == ["passed", "passed", "accepted", "pending"]
