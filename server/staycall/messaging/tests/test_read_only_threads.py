from datetime import UTC, datetime

import pytest

from staycall.accounts.models import User, UserBlock
from staycall.bookings.services import cancel_booking
from staycall.core.tests.api import get_error
from staycall.messaging.tests.factories import send_as_host
from staycall.stay_requests.tests.factories import PlaceResponseFactory

# Lisbon is one hour ahead of UTC in July.
END_OF_CHECK_OUT_DAY = datetime(2027, 7, 13, 22, 59, 59, tzinfo=UTC)
START_OF_NEXT_DAY = datetime(2027, 7, 13, 23, tzinfo=UTC)


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("pending", None),
        ("accepted", None),
        ("passed", "response_closed"),
        ("declined", "response_closed"),
        ("withdrawn", "response_closed"),
    ],
)
def test_thread_is_writable_while_the_response_is_open(get_thread, host, state, expected):
    response = PlaceResponseFactory(state=state, place__host=host)

    assert get_thread(host, response)["read_only_reason"] == expected


def test_unstored_expiry_refuses_a_message(post_message, host, offer, clock):
    clock.move_to(offer.request.expires_at)

    assert get_error(post_message(host, offer)) == (409, "thread_read_only", None)


@pytest.mark.parametrize("is_cancelled", [False, True])
@pytest.mark.parametrize(
    ("now", "expected"), [(END_OF_CHECK_OUT_DAY, None), (START_OF_NEXT_DAY, "stay_ended")]
)
def test_booked_thread_is_writable_through_check_out_day(
    get_thread, host, booking, clock, is_cancelled, now, expected
):
    if is_cancelled:
        cancel_booking(user=host, booking_id=booking.id)

    clock.move_to(now)

    assert get_thread(host, booking.response)["read_only_reason"] == expected


def test_block_closes_the_thread_for_both_sides(post_message, traveller, host, offer):
    UserBlock.objects.create(blocker=traveller, blocked=host)

    assert [post_message(user, offer).status_code for user in (traveller, host)] == [409, 409]


def test_block_leaves_a_confirmed_booking_writable(post_message, traveller, host, booking):
    UserBlock.objects.create(blocker=traveller, blocked=host)

    assert post_message(host, booking.response).status_code == 201


def test_block_closes_the_thread_of_a_cancelled_booking(get_thread, traveller, host, booking):
    cancel_booking(user=host, booking_id=booking.id)

    UserBlock.objects.create(blocker=host, blocked=traveller)

    assert get_thread(traveller, booking.response)["read_only_reason"] == "user_unavailable"


def test_thread_with_a_deleted_account_opens_read_only(
    get_thread, get_messages, traveller, host, offer
):
    send_as_host(offer, "Welcome")

    User.objects.filter(id=host.id).update(is_active=False)

    assert get_thread(traveller, offer)["read_only_reason"] == "user_unavailable"
    assert get_messages(traveller, offer)["results"][0]["body"] == "Welcome"
