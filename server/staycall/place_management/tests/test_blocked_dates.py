from datetime import date

import pytest

from staycall.bookings.tests.factories import book_stay
from staycall.core.tests.api import get_error
from staycall.places.services import list_nights
from staycall.places.tests.factories import PlaceFactory
from staycall.stay_requests.tests.factories import PlaceResponseFactory


@pytest.fixture
def patch_dates(host_client, place):
    return lambda **body: host_client.patch(f"/places/{place.id}/blocked-dates", body)


def test_blocked_night_is_listed_with_its_reason(host_client, place, patch_dates):
    patch_dates(dates_to_block=["2027-07-10"])

    assert host_client.get(f"/places/{place.id}/blocked-dates").json() == {
        "first_date": "2027-06-01",
        "last_date": "2028-05-31",
        "blocked_dates": [{"date": "2027-07-10", "reason": "host"}],
        "bookings": [],
    }


def test_calendar_starts_on_the_date_at_the_place(host_client, host):
    place = PlaceFactory(host=host, time_zone="Pacific/Kiritimati")

    assert host_client.get(f"/places/{place.id}/blocked-dates").json()["first_date"] == "2027-06-02"


def test_calendar_names_the_guest_of_each_booking(host_client, place, traveller):
    booking = book_stay(place=place, traveller=traveller)

    assert host_client.get(f"/places/{place.id}/blocked-dates").json()["bookings"] == [
        {
            "id": str(booking.id),
            "check_in": "2027-07-10",
            "check_out": "2027-07-13",
            "traveller_name": "Maya",
        }
    ]


def test_blocking_twice_stores_one_block(patch_dates):
    patch_dates(dates_to_block=["2027-07-10"])

    response = patch_dates(dates_to_block=["2027-07-10", "2027-07-10"])

    assert len(response.json()["blocked_dates"]) == 1


def test_unblocking_frees_only_the_given_nights(patch_dates):
    patch_dates(dates_to_block=["2027-07-10", "2027-07-11"])

    response = patch_dates(dates_to_unblock=["2027-07-10", "2027-08-01"])

    assert response.json()["blocked_dates"] == [{"date": "2027-07-11", "reason": "host"}]


def test_alternating_nights_of_a_whole_year_fit_the_reach_index(place, patch_dates):
    patch_dates(dates_to_block=list_nights(date(2027, 6, 1), date(2028, 6, 1))[::2])

    place.refresh_from_db()
    assert len(place.blocked_date_ranges) == 183


@pytest.mark.parametrize("night", ["2027-05-31", "2028-06-01"])
def test_night_outside_the_calendar_cannot_be_blocked(patch_dates, night):
    response = patch_dates(dates_to_block=[night])

    assert get_error(response) == (400, "night_outside_calendar", "dates_to_block")


def test_night_in_both_lists_is_refused(patch_dates):
    response = patch_dates(dates_to_block=["2027-07-10"], dates_to_unblock=["2027-07-10"])

    assert get_error(response) == (400, "invalid", "dates_to_block")


def test_booked_night_cannot_be_unblocked(place, patch_dates):
    book_stay(place=place)

    assert get_error(patch_dates(dates_to_unblock=["2027-07-10"])) == (409, "night_booked", None)


def test_removing_the_hosts_block_leaves_the_bookings(place, patch_dates):
    book_stay(place=place, check_out=date(2027, 7, 11))
    patch_dates(dates_to_block=["2027-07-10"])

    response = patch_dates(dates_to_unblock=["2027-07-10"])

    assert response.json()["blocked_dates"] == [{"date": "2027-07-10", "reason": "booking"}]


@pytest.mark.parametrize(
    ("night", "expected_state"), [("2027-07-12", "withdrawn"), ("2027-07-13", "accepted")]
)
def test_blocking_withdraws_offers_that_include_the_night(
    place, patch_dates, night, expected_state
):
    offer = PlaceResponseFactory(place=place, state="accepted")

    patch_dates(dates_to_block=[night])

    offer.refresh_from_db()
    assert offer.state == expected_state
