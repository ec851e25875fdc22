from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

import pytest

from staycall.bookings.services import cancel_booking
from staycall.bookings.tests.factories import book_stay
from staycall.core.tests.concurrency import run_concurrently
from staycall.outbox.models import OutboxEvent
from staycall.places.tests.factories import PlaceFactory
from staycall.reviews import tasks
from staycall.reviews.models import Review
from staycall.reviews.services import hide_review
from staycall.reviews.tests.factories import review_guest, review_place

pytestmark = pytest.mark.django_db


def get_rating(subject):
    subject.refresh_from_db()
    return subject.rating_avg, subject.rating_count


def count_events(kind):
    return OutboxEvent.objects.filter(kind=kind).count()


def test_an_unpublished_review_changes_no_rating(booking):
    review_place(booking)

    assert get_rating(booking.place) == (None, 0)


def test_the_second_review_publishes_both_at_one_instant(booking, clock):
    review_place(booking)
    clock.move_to(datetime(2027, 7, 15, tzinfo=UTC))

    review_guest(booking)

    published_instants = list(Review.objects.values_list("published_at", flat=True))
    assert published_instants == [datetime(2027, 7, 15, tzinfo=UTC)] * 2


def test_guest_and_place_ratings_are_separate(booking):
    review_place(booking, stars=5)
    review_guest(booking, stars=3)

    assert get_rating(booking.place) == (5, 1)
    assert get_rating(booking.traveller) == (3, 1)
    assert get_rating(booking.host) == (None, 0)


def test_the_rating_is_the_average_of_published_reviews(clock):
    place = PlaceFactory()
    bookings = [book_stay(place=place, check_in=date(2027, 7, day)) for day in (1, 4, 7, 10)]
    clock.move_to(datetime(2027, 7, 14, tzinfo=UTC))

    for booking, stars in zip(bookings, [5, 5, 4, 1], strict=True):
        review_place(booking, stars=stars)
    for booking in bookings[:3]:
        review_guest(booking)

    assert get_rating(place) == (Decimal("4.67"), 3)


@pytest.mark.parametrize(("seconds_early", "expected"), [(1, (None, 0)), (0, (5, 1))])
def test_the_periodic_task_publishes_at_the_deadline(booking, clock, seconds_early, expected):
    review_place(booking, stars=5)
    clock.move_to(booking.reviews_close_at - timedelta(seconds=seconds_early))

    tasks.publish_due_reviews()

    assert get_rating(booking.place) == expected


def test_a_late_task_stores_the_deadline_as_the_publication_time(booking, clock):
    review_place(booking)
    clock.move_to(datetime(2027, 8, 1, tzinfo=UTC))

    tasks.publish_due_reviews()

    assert Review.objects.get().published_at == datetime(2027, 7, 26, 23, tzinfo=UTC)


def test_hiding_a_review_removes_it_from_the_rating(booking):
    review = review_place(booking)
    review_guest(booking)

    hide_review(review_id=review.id)

    assert get_rating(booking.place) == (None, 0)


@pytest.mark.parametrize(("days_early", "expected"), [(4, 0), (3, 1), (0, 0)])
def test_reminds_once_in_the_last_three_days(booking, clock, days_early, expected):
    review_place(booking)
    clock.move_to(booking.reviews_close_at - timedelta(days=days_early))

    tasks.send_review_reminders()
    tasks.send_review_reminders()

    assert count_events("review_reminder") == expected


def test_does_not_remind_when_both_sides_have_written(booking, clock):
    review_place(booking)
    review_guest(booking)
    clock.move_to(booking.reviews_close_at - timedelta(days=1))

    tasks.send_review_reminders()

    assert count_events("review_reminder") == 0


def test_does_not_remind_of_a_cancelled_booking(clock):
    booking = book_stay()
    cancel_booking(user=booking.host, booking_id=booking.id)
    clock.move_to(booking.reviews_close_at - timedelta(days=1))

    tasks.send_review_reminders()

    assert count_events("review_reminder") == 0


@pytest.mark.django_db(transaction=True)
def test_both_sides_submitting_at_once_publishes_both(booking):
    run_concurrently(lambda: review_place(booking), lambda: review_guest(booking))

    assert Review.objects.filter(published_at__isnull=False).count() == 2
    assert count_events("reviews_published") == 1


@pytest.mark.django_db(transaction=True)
def test_one_side_submitting_twice_at_once_stores_one_review(booking):
    run_concurrently(lambda: review_place(booking), lambda: review_place(booking))

    assert Review.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_two_runs_of_the_task_publish_once(booking, clock):
    review_place(booking)
    clock.move_to(booking.reviews_close_at)

    run_concurrently(tasks.publish_due_reviews, tasks.publish_due_reviews)

    assert count_events("reviews_published") == 1


@pytest.mark.django_db(transaction=True)
def test_simultaneous_publications_all_count_in_the_rating(clock):
    place = PlaceFactory()
    bookings = [book_stay(place=place, check_in=date(2027, 7, day)) for day in (1, 4, 7, 10)]
    clock.move_to(datetime(2027, 7, 14, tzinfo=UTC))
    for booking in bookings:
        review_guest(booking)

    run_concurrently(*(lambda booking=booking: review_place(booking) for booking in bookings))

    assert get_rating(place) == (5, 4)
