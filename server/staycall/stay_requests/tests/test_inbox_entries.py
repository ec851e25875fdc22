"""The stored summary of a card follows every change to its responses."""

import pytest

from staycall.core.tests.concurrency import run_while_blocked_by
from staycall.messaging.tests.factories import send_as_traveller
from staycall.place_management.services.places import update_place
from staycall.places.tests.factories import PlaceFactory
from staycall.stay_requests.models import InboxEntry
from staycall.stay_requests.services.answers import (
    Answer,
    answer_responses,
    decline_offer,
    pass_requests,
)
from staycall.stay_requests.tests.factories import send_request


@pytest.fixture
def responses(traveller, host):
    """The pending responses of three places of `host` to one request, in a card's order."""
    PlaceFactory.create_batch(3, host=host)
    return list(send_request(traveller).responses.order_by("place_id"))


def accept_response(response):
    answer_responses(host=response.host, answers=[Answer(response.id, "accept")])


def get_counts():
    return InboxEntry.objects.values_list("place_count", "pending_count", "offer_count").get()


def test_fan_out_counts_every_place_as_pending(responses):
    assert get_counts() == (3, 3, 0)


def test_fan_out_lists_the_first_six_responses(traveller, host):
    PlaceFactory.create_batch(7, host=host)

    responses = send_request(traveller).responses.order_by("place_id")[:6]

    assert InboxEntry.objects.get().new_response_ids == [response.id for response in responses]


def test_answer_changes_the_counts(responses):
    accept_response(responses[0])

    assert get_counts() == (3, 2, 1)


def test_answer_moves_the_response_between_the_lists(responses):
    first_id, *other_ids = (response.id for response in responses)

    accept_response(responses[0])

    entry = InboxEntry.objects.get()
    assert (entry.answered_response_ids, entry.new_response_ids) == ([first_id], other_ids)


def test_passing_the_request_leaves_nothing_pending(responses, host):
    pass_requests(host=host, request_ids=[responses[0].request_id])

    assert get_counts() == (3, 0, 0)


def test_declined_offer_is_not_counted(responses, traveller):
    accept_response(responses[0])

    decline_offer(traveller=traveller, response_id=responses[0].id)

    assert get_counts() == (3, 2, 0)


def test_withdrawn_response_is_not_counted(responses, host):
    update_place(host=host, place_id=responses[0].place_id, active=False)

    assert get_counts() == (3, 2, 0)


def test_first_message_moves_the_response_to_the_front(responses):
    for response in responses:
        accept_response(response)

    send_as_traveller(responses[-1])

    assert InboxEntry.objects.get().answered_response_ids[0] == responses[-1].id


@pytest.mark.django_db(transaction=True)
def test_concurrent_answers_are_both_counted(responses):
    run_while_blocked_by(
        lambda: accept_response(responses[0]), lambda: accept_response(responses[1])
    )

    assert get_counts() == (3, 1, 2)
