"""Races on real PostgreSQL connections. A deadlock raises, and so fails the test."""

import random
from contextlib import suppress
from datetime import date
from functools import partial

import pytest
from rest_framework.exceptions import APIException

from staycall.accounts.tests.factories import UserFactory
from staycall.bookings.models import Booking
from staycall.bookings.services import create_booking
from staycall.core.tests.concurrency import run_concurrently
from staycall.places.tests.factories import PlaceFactory
from staycall.stay_requests.models import StayRequest
from staycall.stay_requests.services.answers import Answer, answer_responses
from staycall.stay_requests.tests.factories import send_request
from tests.invariants import assert_invariants
from tests.operations import OPERATIONS, create_places

pytestmark = pytest.mark.django_db(transaction=True)


def send_and_accept(**fields):
    """Return the offers of a new traveller's request, in order of place name."""
    responses = list(send_request(UserFactory(), **fields).responses.order_by("place__name"))
    for response in responses:
        answer_responses(host=response.host, answers=[Answer(response.id, "accept")])
    return responses


def book_concurrently(*offers):
    return run_concurrently(
        *(
            partial(create_booking, traveller=offer.request.traveller, response_id=offer.id)
            for offer in offers
        )
    )


def list_error_codes(results):
    return [result.get_codes() for result in results if isinstance(result, APIException)]


def test_one_of_two_overlapping_bookings_of_a_place_fails():
    PlaceFactory()
    [first] = send_and_accept()
    [second] = send_and_accept(check_in=date(2027, 7, 12), check_out=date(2027, 7, 14))

    results = book_concurrently(first, second)

    assert (list_error_codes(results), Booking.objects.count()) == (["place_unavailable"], 1)


def test_one_of_two_bookings_on_a_request_fails():
    PlaceFactory.create_batch(2)

    results = book_concurrently(*send_and_accept())

    assert (list_error_codes(results), Booking.objects.count()) == (["request_booked"], 1)


def test_a_double_tap_on_book_makes_one_booking():
    PlaceFactory()
    [offer] = send_and_accept()

    assert book_concurrently(offer, offer) == [Booking.objects.get()] * 2


def test_concurrent_sends_with_one_idempotency_key_make_one_request(traveller):
    PlaceFactory()

    results = run_concurrently(*[partial(send_request, traveller, idempotency_key="key")] * 5)

    assert results == [StayRequest.objects.get()] * 5


def test_bookings_that_close_each_others_responses_do_not_deadlock():
    PlaceFactory.create_batch(6)
    offers = [send_and_accept()[index] for index in range(6)]

    results = book_concurrently(*offers)

    assert (list_error_codes(results), Booking.objects.count()) == ([], 6)


@pytest.mark.parametrize("seed", range(3))
def test_mixed_operations_keep_the_invariants(seed):
    create_places()

    def run_operations(generator):
        for _ in range(40):
            with suppress(APIException):
                generator.choice(OPERATIONS)(generator.choice)

    run_concurrently(
        *(partial(run_operations, random.Random(f"{seed}-{index}")) for index in range(6))
    )

    assert Booking.objects.exists()
    assert_invariants()
