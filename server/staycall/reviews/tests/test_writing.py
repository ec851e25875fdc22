from datetime import UTC, datetime

import pytest

from staycall.accounts.tests.factories import UserFactory
from staycall.bookings.services import cancel_booking
from staycall.bookings.tests.factories import book_stay
from staycall.core.tests.api import get_error
from staycall.reviews.models import Review
from staycall.reviews.tests.factories import review_place

pytestmark = pytest.mark.django_db


@pytest.fixture
def post_review(create_client, booking):
    def post(user, **fields):
        return create_client(user).post(f"/bookings/{booking.id}/reviews", {"stars": 5, **fields})

    return post


@pytest.mark.parametrize(("side", "expected"), [("traveller", "place"), ("host", "guest")])
def test_the_subject_follows_from_the_author(post_review, booking, side, expected):
    response = post_review(getattr(booking, side))

    assert (response.status_code, response.json()["subject"]) == (201, expected)


def test_a_first_review_states_when_it_will_be_published(post_review, traveller):
    body = post_review(traveller).json()

    assert (body["published_at"], body["publishes_on"]) == (None, "2027-07-27")


def test_masks_contacts_in_the_body(post_review, traveller):
    response = post_review(traveller, body="Call Inês on +351 961 234 567")

    assert response.json()["body"] == "Call Inês on •••••"


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"stars": 0}, (400, "min_value", "stars")),
        ({"stars": 6}, (400, "max_value", "stars")),
        ({"stars": 4.5}, (400, "invalid", "stars")),
        ({"body": "a" * 1001}, (400, "max_length", "body")),
    ],
)
def test_refuses_invalid_input(post_review, traveller, fields, expected):
    assert get_error(post_review(traveller, **fields)) == expected


def test_submitting_twice_keeps_the_first_review(post_review, traveller):
    post_review(traveller, stars=5)

    response = post_review(traveller, stars=1)

    assert get_error(response) == (409, "already_reviewed", None)
    assert Review.objects.get().stars == 5


@pytest.mark.parametrize(
    ("instant", "expected"),
    [
        (datetime(2027, 7, 12, 22, 59, tzinfo=UTC), 409),
        (datetime(2027, 7, 12, 23, tzinfo=UTC), 201),
        (datetime(2027, 7, 26, 22, 59, tzinfo=UTC), 201),
        (datetime(2027, 7, 26, 23, tzinfo=UTC), 409),
    ],
)
def test_is_open_for_14_days_from_check_out(post_review, traveller, clock, instant, expected):
    clock.move_to(instant)

    assert post_review(traveller).status_code == expected


def test_a_cancelled_booking_opens_no_review(create_client, traveller, clock):
    booking = book_stay(traveller=traveller)
    cancel_booking(user=traveller, booking_id=booking.id)
    clock.move_to(datetime(2027, 7, 14, tzinfo=UTC))

    response = create_client(traveller).post(f"/bookings/{booking.id}/reviews", {"stars": 1})

    assert get_error(response) == (409, "reviews_not_open", None)


def test_a_stranger_gets_a_404(post_review):
    assert post_review(UserFactory()).status_code == 404


@pytest.mark.parametrize(("side", "expected"), [("traveller", 0), ("host", 1)])
def test_a_stay_awaits_only_the_side_that_has_not_written(create_client, booking, side, expected):
    review_place(booking)

    response = create_client(getattr(booking, side)).get("/bookings/awaiting-review")

    assert len(response.json()["results"]) == expected


def test_a_stay_stops_awaiting_a_review_at_the_deadline(create_client, booking, clock):
    clock.move_to(booking.reviews_close_at)

    assert create_client(booking.host).get("/bookings/awaiting-review").json()["results"] == []
