from datetime import timedelta

import pytest

from staycall.bookings.tasks import complete_bookings
from staycall.bookings.tests.factories import book_stay
from staycall.outbox.models import OutboxEvent

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(("seconds_early", "expected"), [(1, "confirmed"), (0, "completed")])
def test_the_periodic_task_completes_a_booking_when_due(clock, seconds_early, expected):
    booking = book_stay()
    clock.move_to(booking.completes_at - timedelta(seconds=seconds_early))

    complete_bookings()

    booking.refresh_from_db()
    assert booking.state == expected


def test_the_periodic_task_publishes_a_completion_once(clock):
    clock.move_to(book_stay().completes_at)

    complete_bookings()
    complete_bookings()

    assert OutboxEvent.objects.filter(kind="booking_completed").count() == 1
