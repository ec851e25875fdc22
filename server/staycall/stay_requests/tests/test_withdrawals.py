from datetime import date
from unittest.mock import patch

import pytest
from django.db import OperationalError

from staycall.bookings.services import create_booking
from staycall.places.models import Place
from staycall.places.tests.factories import PlaceFactory
from staycall.stay_requests.services import withdrawals
from staycall.stay_requests.services.withdrawals import withdraw_unmatched_responses
from staycall.stay_requests.tests.factories import (
    PlaceResponseFactory,
    block_nights,
    get_stored_state,
    send_request,
)

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("change", [{"active": False}, {"max_guests": 1}, {"lat": 40.0}])
def test_withdraws_an_offer_whose_place_stopped_matching(change):
    response = PlaceResponseFactory(state="accepted")
    Place.objects.update(**change)

    withdraw_unmatched_responses(place_ids=[response.place_id])

    assert get_stored_state(response) == ("withdrawn", "place_unavailable")


def test_keeps_an_offer_whose_place_still_matches():
    response = PlaceResponseFactory(state="accepted")
    block_nights(response.place, date(2027, 7, 13))

    withdraw_unmatched_responses(place_ids=[response.place_id])

    assert get_stored_state(response) == ("accepted", None)


def test_leaves_the_response_of_an_expired_request(clock):
    response = PlaceResponseFactory(state="accepted", place__active=False)
    clock.move_to(response.request.expires_at)

    withdraw_unmatched_responses(place_ids=[response.place_id])

    assert get_stored_state(response) == ("accepted", None)


def test_a_change_that_the_fan_out_missed_is_caught_after_its_commit(
    traveller, django_capture_on_commit_callbacks
):
    place = PlaceFactory()

    with django_capture_on_commit_callbacks(execute=True):
        request = send_request(traveller)
        block_nights(place, date(2027, 7, 10))

    assert request.responses.get().state == "withdrawn"


@pytest.mark.django_db(transaction=True)
def test_send_succeeds_when_the_recheck_after_its_commit_fails(traveller):
    PlaceFactory()

    with patch.object(withdrawals, "withdraw_responses", side_effect=OperationalError):
        request = send_request(traveller)

    assert request.reach_count == 1


@pytest.mark.django_db(transaction=True)
def test_booking_succeeds_when_the_recheck_after_its_commit_fails(traveller, offer):
    with patch.object(withdrawals, "withdraw_unmatched_responses", side_effect=OperationalError):
        booking = create_booking(traveller=traveller, response_id=offer.id)

    assert booking.state == "confirmed"
