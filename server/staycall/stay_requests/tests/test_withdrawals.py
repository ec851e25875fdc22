from datetime import date

import pytest

from staycall.places.models import Place
from staycall.places.tests.factories import PlaceFactory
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
