from datetime import UTC, date, datetime

import pytest

from staycall.accounts.tests.factories import UserFactory
from staycall.bookings.tests.factories import book_stay
from staycall.core.tests.api import get_error
from staycall.outbox.models import OutboxEvent
from staycall.places.models import BlockedDate

pytestmark = pytest.mark.django_db


@pytest.fixture
def booking(db):
    return book_stay()


@pytest.fixture
def post_cancel(create_client, booking):
    return lambda user, **body: create_client(user).post(f"/bookings/{booking.id}/cancel", body)


def list_blocks(booking):
    blocks = booking.place.blocked_dates.order_by("date", "reason")
    return [(block.date.day, block.reason) for block in blocks]


@pytest.mark.parametrize("side", ["traveller", "host"])
def test_records_who_cancelled(post_cancel, booking, side):
    body = post_cancel(getattr(booking, side)).json()

    assert (body["state"], body["cancelled_by"]) == ("cancelled", side)


def test_removes_the_contact(post_cancel, booking):
    assert post_cancel(booking.traveller).json()["contact"] is None


def test_masks_contacts_in_the_reason(post_cancel, booking):
    response = post_cancel(booking.host, reason="Write to ines@example.com")

    assert response.json()["cancellation_reason"] == "Write to •••••"


def test_refuses_a_reason_over_500_characters(post_cancel, booking):
    assert get_error(post_cancel(booking.host, reason="a" * 501)) == (400, "max_length", "reason")


def test_frees_only_the_nights_of_that_booking(post_cancel, booking):
    book_stay(place=booking.place, check_in=date(2027, 7, 13), check_out=date(2027, 7, 14))
    BlockedDate.objects.create(place=booking.place, date=date(2027, 7, 11), reason="host")

    post_cancel(booking.traveller)

    assert list_blocks(booking) == [(11, "host"), (13, "booking")]


@pytest.mark.parametrize(
    ("side", "expected"),
    [("host", [(10, "host"), (11, "host"), (12, "host")]), ("traveller", [])],
)
def test_only_a_host_can_keep_the_nights_blocked(post_cancel, booking, side, expected):
    post_cancel(getattr(booking, side), keep_nights_blocked=True)

    assert list_blocks(booking) == expected


def test_the_request_stays_booked(post_cancel, booking):
    post_cancel(booking.host)

    booking.request.refresh_from_db()
    assert booking.request.state == "booked"


def test_a_second_cancellation_is_refused(post_cancel, booking):
    post_cancel(booking.host)

    assert get_error(post_cancel(booking.traveller)) == (409, "booking_cancelled", None)
    assert OutboxEvent.objects.filter(kind="booking_cancelled").count() == 1


def test_closes_at_midnight_on_check_in_at_the_place(post_cancel, booking, clock):
    clock.move_to(datetime(2027, 7, 9, 23, tzinfo=UTC))

    assert get_error(post_cancel(booking.traveller)) == (409, "cancellation_closed", None)


def test_a_stranger_gets_a_404(post_cancel):
    assert post_cancel(UserFactory()).status_code == 404
