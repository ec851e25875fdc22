from datetime import UTC, datetime

import pytest
from django.contrib.auth.hashers import make_password

from staycall.account_management.services.deletion import delete_account
from staycall.accounts.tests.api import EMAIL, PASSWORD, create_session_client, sign_in
from staycall.accounts.tests.factories import UserFactory
from staycall.bookings.tests.factories import book_stay
from staycall.core.tests.api import get_error
from staycall.moderation.services.suspension import reinstate_user, suspend_user
from staycall.notifications.models import Notification
from staycall.stay_requests.tests.factories import PlaceResponseFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def suspended_user():
    user = UserFactory(email=EMAIL, password=make_password(PASSWORD))
    suspend_user(user_id=user.id)
    return user


def test_tokens_stay_revoked_after_reinstatement(traveller):
    client = create_session_client(traveller)

    suspend_user(user_id=traveller.id)
    reinstate_user(user_id=traveller.id)

    assert client.get("/me").status_code == 401


def test_suspended_user_cannot_sign_in(suspended_user):
    assert get_error(sign_in()) == (401, "account_suspended", None)


def test_wrong_password_does_not_reveal_the_suspension(suspended_user):
    assert get_error(sign_in(password="wrong")) == (401, "wrong_credentials", None)


def test_reinstated_user_can_sign_in(suspended_user):
    reinstate_user(user_id=suspended_user.id)

    assert sign_in().status_code == 200


def test_deleted_account_cannot_be_reinstated(traveller):
    delete_account(user=traveller)

    reinstate_user(user_id=traveller.id)

    traveller.refresh_from_db()
    assert traveller.is_active is False


def test_suspension_pauses_places_and_withdraws_their_offers(host):
    offer = PlaceResponseFactory(place__host=host, state="accepted")

    suspend_user(user_id=host.id)

    offer.refresh_from_db()
    assert (offer.place.active, offer.state) == (False, "withdrawn")


def test_suspension_cancels_open_requests(traveller):
    response = PlaceResponseFactory(request__traveller=traveller)

    suspend_user(user_id=traveller.id)

    response.refresh_from_db()
    assert (response.request.state, response.state) == ("cancelled", "declined")


@pytest.mark.parametrize(("side", "other_side"), [("traveller", "host"), ("host", "traveller")])
def test_suspension_cancels_a_future_booking_and_notifies_the_other_side(
    side, other_side, django_capture_on_commit_callbacks
):
    booking = book_stay()

    with django_capture_on_commit_callbacks(execute=True):
        suspend_user(user_id=getattr(booking, side).id)

    booking.refresh_from_db()
    notification = Notification.objects.get(recipient=getattr(booking, other_side))
    assert (booking.state, notification.kind) == ("cancelled", "booking_cancelled")


def test_suspending_a_guest_leaves_the_booked_place_active():
    booking = book_stay()

    suspend_user(user_id=booking.traveller_id)

    booking.refresh_from_db()
    assert (booking.place.active, booking.place.blocked_dates.count()) == (True, 0)


def test_current_stay_continues(clock):
    booking = book_stay()
    clock.move_to(datetime(2027, 7, 11, 12, tzinfo=UTC))

    suspend_user(user_id=booking.host_id)

    booking.refresh_from_db()
    assert booking.state == "confirmed"
