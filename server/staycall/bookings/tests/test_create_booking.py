from datetime import UTC, date, datetime

import pytest

from staycall.bookings.models import Booking
from staycall.bookings.tests.factories import book_stay
from staycall.core.tests.api import get_error
from staycall.stay_requests.tests.factories import (
    PlaceResponseFactory,
    block_nights,
    get_stored_state,
)


@pytest.fixture
def post_book(create_client, traveller):
    return lambda response: create_client(traveller).post(f"/responses/{response.id}/book")


def test_total_is_the_counter_times_the_nights(post_book, traveller):
    offer = PlaceResponseFactory(
        request__traveller=traveller, state="countered", counter_minor=7800
    )

    assert post_book(offer).json()["total_minor"] == 23400


@pytest.mark.django_db
@pytest.mark.parametrize(
    ("currency", "budget_minor", "check_out", "expected"),
    [
        ("JPY", 12_000, date(2027, 7, 17), 84_000),
        ("IDR", 100_000_000, date(2027, 8, 9), 3_000_000_000),
    ],
)
def test_total_is_in_minor_units(currency, budget_minor, check_out, expected):
    book_stay(currency=currency, budget_minor=budget_minor, check_out=check_out)

    assert Booking.objects.get().total_minor == expected


def test_moves_the_response_and_the_request_to_booked(post_book, offer):
    post_book(offer)

    offer.request.refresh_from_db()
    assert (offer.request.state, get_stored_state(offer)) == ("booked", ("booked", None))


@pytest.mark.parametrize("state", ["pending", "accepted", "countered"])
def test_declines_the_other_open_responses(post_book, offer, state):
    rival = PlaceResponseFactory(request=offer.request, state=state)

    post_book(offer)

    assert get_stored_state(rival) == ("declined", "booked_elsewhere")


def test_blocks_the_nights_of_the_stay(post_book, offer):
    post_book(offer)

    assert [(row.date.day, row.reason) for row in offer.place.blocked_dates.order_by("date")] == [
        (10, "booking"),
        (11, "booking"),
        (12, "booking"),
    ]


@pytest.mark.parametrize("state", ["pending", "accepted", "countered"])
def test_withdraws_the_place_from_overlapping_requests(post_book, offer, state):
    other = PlaceResponseFactory(
        place=offer.place, state=state, request__check_in=date(2027, 7, 12)
    )

    post_book(offer)

    assert get_stored_state(other) == ("withdrawn", "place_booked")


def test_a_stay_from_check_out_day_can_still_be_booked(post_book, offer, traveller):
    later_offer = PlaceResponseFactory(
        place=offer.place,
        state="accepted",
        request__traveller=traveller,
        request__check_in=date(2027, 7, 13),
    )
    post_book(offer)

    assert post_book(later_offer).status_code == 201


def test_booking_twice_returns_the_same_booking(post_book, offer):
    assert post_book(offer).json()["id"] == post_book(offer).json()["id"]


def test_a_withdrawn_offer_is_no_longer_available(post_book, offer):
    book_stay(place=offer.place)

    response = post_book(offer)

    assert response.status_code == 409
    assert response.json()["errors"][0]["detail"] == "This place is no longer available"


def test_rechecks_the_calendar(post_book, offer):
    block_nights(offer.place, date(2027, 7, 12))

    assert get_error(post_book(offer)) == (409, "place_unavailable", None)


def test_a_request_is_booked_once(post_book, offer):
    rival = PlaceResponseFactory(request=offer.request, state="accepted")
    post_book(offer)

    assert get_error(post_book(rival)) == (409, "request_booked", None)


def test_an_unstored_expiry_forbids_booking(post_book, offer, clock):
    clock.move_to(offer.request.expires_at)

    assert get_error(post_book(offer)) == (409, "request_expired", None)


@pytest.mark.parametrize("state", ["pending", "passed", "declined"])
def test_only_an_offer_can_be_booked(post_book, traveller, state):
    response = PlaceResponseFactory(request__traveller=traveller, state=state)

    assert get_error(post_book(response)) == (409, "no_open_offer", None)


def test_refuses_an_eleventh_upcoming_booking(post_book, offer, traveller):
    for _ in range(10):
        book_stay(traveller=traveller)

    assert get_error(post_book(offer)) == (429, "booking_limit", None)


def test_deadlines_follow_the_places_zone_across_a_skipped_midnight(post_book, traveller):
    offer = PlaceResponseFactory(
        state="accepted",
        place__time_zone="America/Santiago",
        request__traveller=traveller,
        request__check_in=date(2027, 9, 2),
    )

    post_book(offer)

    booking = Booking.objects.get()
    assert [
        booking.starts_at,
        booking.reviews_open_at,
        booking.completes_at,
        booking.reviews_close_at,
    ] == [
        datetime(2027, 9, 2, 4, tzinfo=UTC),
        datetime(2027, 9, 5, 4, tzinfo=UTC),
        datetime(2027, 9, 6, 3, tzinfo=UTC),
        datetime(2027, 9, 19, 3, tzinfo=UTC),
    ]
