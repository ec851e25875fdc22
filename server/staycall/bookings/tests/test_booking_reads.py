from datetime import UTC, date, datetime

import pytest

from staycall.accounts.tests.factories import UserFactory
from staycall.bookings.services import cancel_booking
from staycall.bookings.tests.factories import book_stay
from staycall.places.tests.factories import PlaceFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def place(db):
    host = UserFactory(phone="+351961234567")
    return PlaceFactory(host=host, arrival_instructions="The key is in the lockbox.")


@pytest.fixture
def booking(place):
    """10 to 13 July 2027 in Lisbon, where midnight is 23:00 UTC."""
    return book_stay(place=place, traveller=UserFactory(phone="+351912345678"))


@pytest.fixture
def get_booking(create_client, booking):
    return lambda user: create_client(user).get(f"/bookings/{booking.id}")


@pytest.fixture
def list_check_ins(create_client):
    def list_(user, **query):
        results = create_client(user).get("/bookings", query).json()["results"]
        return [result["check_in"] for result in results]

    return list_


def test_the_traveller_gets_the_address_and_the_hosts_phone(get_booking, booking):
    assert get_booking(booking.traveller).json()["contact"] == {
        "address": "Rua do Exemplo 14, 1100-000 Lisboa",
        "lat": 38.7139,
        "lng": -9.1394,
        "arrival_instructions": "The key is in the lockbox.",
        "phone": "+351961234567",
        "formatted_phone": "+351 961 234 567",
    }


def test_the_host_gets_the_travellers_phone(get_booking, booking):
    assert get_booking(booking.host).json()["contact"]["phone"] == "+351912345678"


def test_a_stranger_gets_a_404(get_booking):
    assert get_booking(UserFactory()).status_code == 404


def test_contact_is_served_through_check_out_day(get_booking, booking, clock):
    clock.move_to(datetime(2027, 7, 13, 22, 59, tzinfo=UTC))

    assert get_booking(booking.traveller).json()["contact"] is not None


def test_an_unstored_completion_removes_the_contact(get_booking, booking, clock):
    clock.move_to(datetime(2027, 7, 13, 23, tzinfo=UTC))

    body = get_booking(booking.traveller).json()

    assert (body["state"], body["contact"]) == ("completed", None)


def test_the_list_holds_no_private_details(create_client, booking):
    text = create_client(booking.traveller).get("/bookings").content.decode()

    private_values = ["Rua do Exemplo", "38.7139", "961234567", "lockbox"]
    assert [value for value in private_values if value in text] == []


@pytest.mark.parametrize(
    ("instant", "expected"),
    [
        (datetime(2027, 7, 9, 22, 59, tzinfo=UTC), ["cancel"]),
        (datetime(2027, 7, 9, 23, tzinfo=UTC), []),
        (datetime(2027, 7, 12, 22, 59, tzinfo=UTC), []),
        (datetime(2027, 7, 12, 23, tzinfo=UTC), ["review"]),
        (datetime(2027, 7, 26, 22, 59, tzinfo=UTC), ["review"]),
        (datetime(2027, 7, 26, 23, tzinfo=UTC), []),
    ],
)
def test_allowed_actions_follow_the_deadlines(get_booking, booking, clock, instant, expected):
    clock.move_to(instant)

    assert get_booking(booking.traveller).json()["allowed_actions"] == expected


@pytest.mark.parametrize(("side", "expected"), [("traveller", ["repost"]), ("host", [])])
def test_only_the_traveller_can_repost_a_cancelled_booking(get_booking, booking, side, expected):
    cancel_booking(user=booking.host, booking_id=booking.id)

    assert get_booking(getattr(booking, side)).json()["allowed_actions"] == expected


@pytest.mark.parametrize(
    ("group", "expected"),
    [
        ("upcoming", ["2027-08-01", "2027-09-01"]),
        ("current", ["2027-07-10"]),
        ("confirmed", ["2027-07-10", "2027-08-01", "2027-09-01"]),
        ("past", ["2027-06-20", "2027-06-10"]),
        ("cancelled", ["2027-07-01"]),
    ],
)
def test_lists_a_group_without_the_periodic_task(list_check_ins, traveller, clock, group, expected):
    for month, day in [(9, 1), (6, 10), (7, 10), (6, 20), (8, 1)]:
        book_stay(traveller=traveller, check_in=date(2027, month, day))
    cancelled_booking = book_stay(traveller=traveller, check_in=date(2027, 7, 1))
    cancel_booking(user=traveller, booking_id=cancelled_booking.id)
    clock.move_to(datetime(2027, 7, 11, tzinfo=UTC))

    assert list_check_ins(traveller, group=group) == expected


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({"role": "host"}, ["2027-07-10"]),
        ({"role": "traveller"}, ["2027-08-01"]),
        ({}, ["2027-08-01", "2027-07-10"]),
    ],
)
def test_lists_the_bookings_of_a_role(list_check_ins, booking, query, expected):
    book_stay(traveller=booking.host, check_in=date(2027, 8, 1))

    assert list_check_ins(booking.host, **query) == expected


def test_the_list_takes_two_queries(list_check_ins, host, django_assert_num_queries):
    for _ in range(4):
        book_stay(place=PlaceFactory(host=host))

    with django_assert_num_queries(2):
        list_check_ins(host, role="host")
