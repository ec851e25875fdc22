from datetime import date, timedelta

import pytest

from staycall.account_management.services.deletion import delete_account
from staycall.accounts.tests.factories import UserFactory
from staycall.reviews.services import hide_review
from staycall.reviews.tests.factories import review_guest, review_place
from staycall.stay_requests.tests.factories import PlaceResponseFactory

pytestmark = pytest.mark.django_db

LATER_CHECK_IN = date(2027, 9, 1)


@pytest.fixture
def list_reviews(create_client):
    return lambda user, path: create_client(user).get(path).json()["results"]


@pytest.fixture
def list_bodies(list_reviews):
    return lambda user, path: [review["body"] for review in list_reviews(user, path)]


@pytest.mark.parametrize(
    "path",
    [
        "/me/reviews",
        "/me/reviews?direction=written",
        "/bookings",
        "/bookings/{booking.id}",
        "/responses/{booking.response_id}/reviews",
    ],
)
def test_nothing_reveals_an_unpublished_review_to_the_other_side(create_client, booking, path):
    review_place(booking, stars=1, body="Noisy")

    response = create_client(booking.host).get(path.format(booking=booking))

    assert response.status_code == 200
    assert b"Noisy" not in response.content
    assert b'"stars"' not in response.content


def test_the_author_reads_their_unpublished_review(list_bodies, booking):
    review_place(booking, body="Noisy")

    assert list_bodies(booking.traveller, "/me/reviews?direction=written") == ["Noisy"]


@pytest.mark.parametrize(("seconds_early", "expected"), [(1, []), (0, ["2027-07-26T23:00:00Z"])])
def test_is_published_on_read_without_the_periodic_task(
    list_reviews, booking, clock, seconds_early, expected
):
    review_place(booking)
    clock.move_to(booking.reviews_close_at - timedelta(seconds=seconds_early))

    reviews = list_reviews(booking.host, "/me/reviews")

    assert [review["published_at"] for review in reviews] == expected


def test_each_side_receives_the_others_review_once_both_wrote(list_bodies, booking):
    review_place(booking, body="Lovely flat")
    review_guest(booking, body="Lovely guest")

    assert list_bodies(booking.host, "/me/reviews") == ["Lovely flat"]
    assert list_bodies(booking.traveller, "/me/reviews") == ["Lovely guest"]


def test_the_booking_shows_both_published_reviews(create_client, booking):
    review_place(booking)
    review_guest(booking)

    reviews = create_client(booking.host).get(f"/bookings/{booking.id}").json()["reviews"]

    assert sorted(review["subject"] for review in reviews) == ["guest", "place"]


def test_a_traveller_with_an_offer_reads_the_places_reviews(list_bodies, booking):
    review_place(booking, body="Lovely flat")
    review_guest(booking)
    offer = PlaceResponseFactory(
        place=booking.place, state="accepted", request__check_in=LATER_CHECK_IN
    )

    assert list_bodies(offer.request.traveller, f"/responses/{offer.id}/reviews") == ["Lovely flat"]


def test_a_place_that_has_not_answered_cannot_be_browsed(create_client):
    response = PlaceResponseFactory()

    client = create_client(response.request.traveller)

    assert client.get(f"/responses/{response.id}/reviews").status_code == 404


def test_a_matched_host_reads_the_guests_reviews(list_bodies, booking):
    review_place(booking)
    review_guest(booking, body="Lovely guest")
    response = PlaceResponseFactory(
        request__traveller=booking.traveller, request__check_in=LATER_CHECK_IN
    )

    assert list_bodies(response.host, f"/inbox/{response.request_id}/reviews") == ["Lovely guest"]


def test_an_unmatched_host_cannot_read_the_guests_reviews(create_client, booking):
    client = create_client(UserFactory())

    assert client.get(f"/inbox/{booking.request_id}/reviews").status_code == 404


def test_a_hidden_review_is_shown_to_its_author_only(list_reviews, booking):
    review = review_place(booking)
    review_guest(booking)

    hide_review(review_id=review.id)

    assert list_reviews(booking.host, "/me/reviews") == []
    assert list_reviews(booking.traveller, "/me/reviews?direction=written")[0]["is_hidden"]


def test_a_deleted_authors_review_stays_without_their_name(list_reviews, booking, clock):
    review_place(booking)
    clock.move_to(booking.reviews_close_at)

    delete_account(user=booking.traveller)

    assert list_reviews(booking.host, "/me/reviews")[0]["author_name"] == "Deleted user"


def test_a_list_takes_one_query(list_reviews, booking, django_assert_num_queries):
    review_place(booking)
    review_guest(booking)

    with django_assert_num_queries(1):
        list_reviews(booking.host, "/me/reviews")
