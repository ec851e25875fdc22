"""A traveller's sorts and filters follow the places, although they read copies."""

from datetime import date, timedelta

import pytest

from staycall.bookings.tests.factories import book_stay
from staycall.core.tests.concurrency import run_while_blocked_by
from staycall.messaging.services import send_message
from staycall.place_management.services.places import update_place
from staycall.places.tests.factories import LISBON
from staycall.reviews.tests.factories import review_guest, review_place
from staycall.stay_requests.services.answers import Answer, answer_responses, pass_requests
from staycall.stay_requests.tests.factories import create_place_at, send_request

# The outbox runs the refresh after the commit.
pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def responses(traveller, host):
    """The pending responses of an apartment at 1 km, and of a cabin at 3 km."""
    create_place_at(1, host=host, name="Apartment", place_type="apartment")
    create_place_at(3, host=host, name="Cabin", place_type="cabin")
    return list(send_request(traveller).responses.order_by("place__name"))


@pytest.fixture
def list_names(traveller_client, responses):
    def list_page(**query):
        page = traveller_client.get(f"/requests/{responses[0].request_id}/responses", query)
        return [response["place"]["name"] for response in page.json()["results"]]

    return list_page


def accept_responses(responses):
    answers = [Answer(response.id, "accept") for response in responses]
    answer_responses(host=responses[0].host, answers=answers)


def pass_responses(responses):
    pass_requests(host=responses[0].host, request_ids=[responses[0].request_id])


def ask_questions(responses):
    for response in responses:
        send_message(sender=response.host, response_id=response.id, body="When do you arrive?")


@pytest.mark.parametrize("make_visible", [accept_responses, pass_responses, ask_questions])
def test_a_visible_response_sorts_by_distance(list_names, responses, make_visible):
    make_visible(responses)

    assert list_names(sort="distance") == ["Apartment", "Cabin"]


def test_filter_follows_a_change_of_type(list_names, responses, host):
    accept_responses(responses)

    update_place(host=host, place_id=responses[0].place_id, place_type="house")

    assert list_names(place_type="house") == ["Apartment"]


def test_sort_follows_a_moved_pin(list_names, responses, host):
    accept_responses(responses)

    update_place(
        host=host, place_id=responses[0].place_id, lat=LISBON["lat"] + 0.04, lng=LISBON["lng"]
    )

    assert list_names(group="offers", sort="distance") == ["Cabin", "Apartment"]


@pytest.mark.parametrize("index", [0, 1])
def test_sort_follows_a_published_review(list_names, responses, clock, index):
    place = responses[index].place
    booking = book_stay(place=place, check_in=date(2027, 6, 2), check_out=date(2027, 6, 4))
    accept_responses(responses)
    clock.shift(timedelta(days=4))

    review_place(booking)
    review_guest(booking)

    assert list_names(sort="rating")[0] == place.name


def test_an_answer_that_races_with_an_edit_gets_the_new_type(list_names, responses, host):
    run_while_blocked_by(
        lambda: accept_responses(responses),
        lambda: update_place(host=host, place_id=responses[0].place_id, place_type="house"),
    )

    assert list_names(place_type="house") == ["Apartment"]
