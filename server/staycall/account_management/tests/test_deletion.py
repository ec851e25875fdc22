from datetime import UTC, datetime

import pytest

from staycall.account_management.services.deletion import delete_account
from staycall.accounts.tests.api import create_session_client, sign_up
from staycall.bookings.services import cancel_booking
from staycall.bookings.tests.factories import book_stay
from staycall.core.tests.api import get_error
from staycall.messaging.models import Message
from staycall.messaging.tests.factories import send_as_traveller
from staycall.places.tests.factories import PlaceFactory
from staycall.reviews.services import create_review
from staycall.stay_requests.tests.factories import PlaceResponseFactory, StayRequestFactory

pytestmark = pytest.mark.django_db

DURING_STAY = datetime(2027, 7, 11, 12, tzinfo=UTC)
AFTER_STAY = datetime(2027, 7, 15, 12, tzinfo=UTC)


@pytest.mark.parametrize("side", ["traveller", "host"])
def test_future_booking_blocks_deletion(create_client, side):
    booking = book_stay()

    response = create_client(getattr(booking, side)).delete("/me")

    assert get_error(response) == (409, "account_has_booking", None)


def test_current_stay_blocks_deletion(create_client, clock):
    booking = book_stay()
    clock.move_to(DURING_STAY)

    assert create_client(booking.traveller).delete("/me").status_code == 409


def test_finished_stay_does_not_block_deletion(create_client, clock):
    booking = book_stay()
    clock.move_to(AFTER_STAY)

    assert create_client(booking.host).delete("/me").status_code == 204


def test_cancelled_booking_does_not_block_deletion(create_client):
    booking = book_stay()
    cancel_booking(user=booking.host, booking_id=booking.id)

    assert create_client(booking.traveller).delete("/me").status_code == 204


def test_deletion_erases_the_identity(traveller):
    delete_account(user=traveller)

    traveller.refresh_from_db()
    assert (traveller.display_name, traveller.phone, traveller.country) == ("Deleted user", "", "")
    assert traveller.email.endswith("@deleted.invalid")


def test_deletion_revokes_every_token(traveller):
    phone, tablet = create_session_client(traveller), create_session_client(traveller)

    phone.delete("/me")

    assert [phone.get("/me").status_code, tablet.get("/me").status_code] == [401, 401]


def test_address_can_sign_up_again(traveller):
    delete_account(user=traveller)

    assert sign_up(email=traveller.email).status_code == 201


def test_deletion_cancels_open_requests(traveller):
    response = PlaceResponseFactory(request__traveller=traveller, state="accepted")

    delete_account(user=traveller)

    response.refresh_from_db()
    assert (response.request.state, response.state) == ("cancelled", "declined")


def test_deletion_erases_the_notes_and_exact_pins_of_requests(traveller):
    request = StayRequestFactory(traveller=traveller, lat=38.7139, lng=-9.1394, note="I'm a nurse")

    delete_account(user=traveller)

    request.refresh_from_db()
    assert (request.note, request.lat, request.lng) == ("", 38.7, -9.1)


def test_deletion_erases_the_distances_from_the_pins(traveller, offer):
    delete_account(user=traveller)

    offer.refresh_from_db()
    assert offer.distance_cosine == 0


def test_deletion_erases_places_and_withdraws_their_offers(host):
    offer = PlaceResponseFactory(place=PlaceFactory(host=host), state="accepted")

    delete_account(user=host)

    offer.refresh_from_db()
    assert (offer.state, offer.place.active, offer.place.address) == ("withdrawn", False, "")


def test_messages_stay_with_their_contacts_masked(create_client, clock):
    booking = book_stay()
    send_as_traveller(booking.response, "Call +351 912 345 678")
    clock.move_to(AFTER_STAY)

    delete_account(user=booking.traveller)

    page = create_client(booking.host).get(f"/responses/{booking.response_id}/messages").json()
    assert [message["body"] for message in page["results"]] == ["Call •••••"]
    assert Message.objects.get().unmasked_body == ""


def test_reviews_stay_under_deleted_user(create_client, clock):
    booking = book_stay()
    clock.move_to(AFTER_STAY)
    create_review(author=booking.traveller, booking_id=booking.id, stars=5, body="Lovely")
    create_review(author=booking.host, booking_id=booking.id, stars=4)

    delete_account(user=booking.traveller)

    [review] = create_client(booking.host).get("/me/reviews?direction=received").json()["results"]
    assert (review["author_name"], review["body"]) == ("Deleted user", "Lovely")
