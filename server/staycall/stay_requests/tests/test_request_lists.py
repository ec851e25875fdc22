from datetime import UTC, datetime

import pytest

from staycall.bookings.tests.factories import book_stay
from staycall.stay_requests.tests.factories import PlaceResponseFactory, StayRequestFactory


def test_groups_requests_by_state(traveller_client, traveller):
    StayRequestFactory(traveller=traveller, state="cancelled")
    StayRequestFactory(traveller=traveller, expires_at=datetime(2027, 5, 1, tzinfo=UTC))
    book_stay(traveller=traveller)
    StayRequestFactory(traveller=traveller)

    states = [request["state"] for request in traveller_client.get("/requests").json()["results"]]

    assert states == ["open", "booked", "expired", "cancelled"]


def test_lists_only_own_requests(traveller_client):
    StayRequestFactory()

    assert traveller_client.get("/requests").json() == {"results": [], "next": None}


def test_a_booked_request_names_its_place(traveller_client, traveller):
    booking = book_stay(traveller=traveller)

    [request] = traveller_client.get("/requests").json()["results"]

    assert request["booking"]["place"]["name"] == booking.place.name


def test_counts_the_responses(traveller_client, traveller):
    request = StayRequestFactory(traveller=traveller)
    for state in ["pending", "accepted", "accepted", "passed", "declined"]:
        PlaceResponseFactory(request=request, state=state)
    PlaceResponseFactory(request=request, state="countered", counter_minor=7800)
    PlaceResponseFactory(request=request, has_thread=True)

    assert traveller_client.get(f"/requests/{request.id}").json()["counts"] == {
        "offer_count": 3,
        "accepted_count": 2,
        "countered_count": 1,
        "passed_count": 1,
        "question_count": 1,
        "closed_count": 1,
        "answered_count": 5,
        "received_offer_count": 4,
        "best_total_minor": 23400,
    }


def test_an_expired_request_has_no_open_offers(traveller_client, traveller, clock):
    request = PlaceResponseFactory(request__traveller=traveller, state="accepted").request
    clock.move_to(request.expires_at)

    counts = traveller_client.get(f"/requests/{request.id}").json()["counts"]

    assert (counts["offer_count"], counts["closed_count"]) == (0, 1)


@pytest.mark.parametrize("request_count", [1, 8])
def test_query_count_does_not_grow_with_the_requests(
    traveller_client, traveller, request_count, django_assert_num_queries
):
    for _ in range(request_count):
        book_stay(traveller=traveller)

    with django_assert_num_queries(3):
        traveller_client.get("/requests")
