from datetime import timedelta

import pytest

from staycall.accounts.tests.factories import UserFactory
from staycall.bookings.services import cancel_booking, complete_due_bookings, create_booking
from staycall.moderation.services.reports import create_report
from staycall.moderation.services.suspension import suspend_user
from staycall.notification_delivery.tests.outcomes import (
    discard_events,
    list_notifications,
    list_pushes,
)
from staycall.outbox.models import EventKind
from staycall.outbox.services import publish_event
from staycall.reviews.services import send_review_reminders
from staycall.reviews.tests.factories import review_guest, review_place
from staycall.stay_requests.tests.factories import PlaceResponseFactory


@pytest.fixture
def offer(create_response):
    return create_response(state="countered", counter_minor=7800)


@pytest.fixture
def booking(traveller, offer):
    booking = create_booking(traveller=traveller, response_id=offer.id)
    discard_events()
    return booking


def list_subjects(mailoutbox):
    return [(mail.to, mail.subject) for mail in mailoutbox]


def test_booking_notifies_its_host_and_each_declined_host_once(
    traveller, host, offer, deliver_events
):
    PlaceResponseFactory(request=offer.request, place__host=host, state="accepted")
    rival = UserFactory(display_name="Rui")
    PlaceResponseFactory.create_batch(2, request=offer.request, place__host=rival)
    create_booking(traveller=traveller, response_id=offer.id)

    deliver_events()

    assert list_notifications() == [
        ("Inês", "booking_confirmed"),
        ("Rui", "request_booked_elsewhere"),
    ]
    assert list_pushes() == [("Inês", "Maya booked Casa", "€78 a night, 10–13 Jul")]


def test_booking_mails_both_sides(traveller, host, offer, deliver_events, mailoutbox):
    booking = create_booking(traveller=traveller, response_id=offer.id)

    deliver_events()

    assert list_subjects(mailoutbox) == [
        ([traveller.email], "Booking confirmed: Casa, 10–13 Jul"),
        ([host.email], "Booking confirmed: Casa, 10–13 Jul"),
    ]
    assert "Total: €234 for 3 nights" in mailoutbox[0].body
    assert f"https://staycall.example/open/bookings/{booking.id}" in mailoutbox[0].body


def test_mails_and_pushes_hold_no_contact_details(
    traveller, host, offer, deliver_events, mailoutbox
):
    booking = create_booking(traveller=traveller, response_id=offer.id)
    deliver_events()
    cancel_booking(user=host, booking_id=booking.id, reason=f"Call {host.phone}")
    deliver_events()

    sent_text = str([list_pushes(), *((mail.body, mail.alternatives) for mail in mailoutbox)])

    contacts = [offer.place.address, host.phone, host.email, traveller.phone, traveller.email]
    assert len(mailoutbox) == 4
    assert [contact for contact in contacts if contact in sent_text] == []


def test_cancellation_by_the_host_is_pushed_and_mailed_to_the_traveller(
    traveller, host, booking, deliver_events, mailoutbox
):
    cancel_booking(user=host, booking_id=booking.id, reason="A pipe burst.")

    deliver_events()

    assert list_pushes() == [
        ("Maya", "Casa cancelled your booking", "Post again to find another place for 10–13 Jul.")
    ]
    assert mailoutbox[0].to == [traveller.email]
    assert "Inês cancelled the stay at Casa.\n\nReason: A pipe burst." in mailoutbox[0].body


def test_cancellation_by_the_traveller_notifies_the_host(traveller, booking, deliver_events):
    cancel_booking(user=traveller, booking_id=booking.id)

    deliver_events()

    assert list_pushes() == [("Inês", "Maya cancelled their booking", "Casa, 10–13 Jul")]


def test_confirmation_is_not_mailed_after_the_cancellation(
    traveller, offer, deliver_events, mailoutbox
):
    booking = create_booking(traveller=traveller, response_id=offer.id)
    cancel_booking(user=traveller, booking_id=booking.id)

    deliver_events()

    assert {mail.subject for mail in mailoutbox} == {"Booking cancelled: Casa, 10–13 Jul"}


def test_suspension_tells_only_the_other_side(traveller, host, booking, deliver_events, mailoutbox):
    suspend_user(user_id=host.id)

    deliver_events()

    assert list_notifications() == [("Maya", "booking_cancelled")]
    assert [mail.to for mail in mailoutbox] == [[traveller.email]]


def test_calendar_conflict_notifies_the_host(booking, deliver_events):
    publish_event(EventKind.CALENDAR_CONFLICT, booking_id=booking.id)

    deliver_events()

    assert [title for _, title, _ in list_pushes()] == ["Possible double booking at Casa"]


def test_completion_asks_both_sides_for_a_review(booking, deliver_events, clock):
    clock.move_to(booking.completes_at)
    complete_due_bookings()

    deliver_events()

    assert [push[:2] for push in list_pushes()] == [
        ("Inês", "How was hosting Maya?"),
        ("Maya", "How was Casa?"),
    ]


def test_unpublished_review_is_announced_without_its_content(booking, deliver_events, clock):
    clock.move_to(booking.reviews_open_at)
    review_place(booking, stars=2, body="Noisy")

    deliver_events()

    assert list_pushes() == [("Inês", "Maya wrote a review", "Write yours to read it now.")]


def test_reminder_goes_to_the_side_without_a_review(booking, deliver_events, clock):
    clock.move_to(booking.reviews_close_at - timedelta(days=1))
    review_guest(booking)
    discard_events()
    send_review_reminders()

    deliver_events()

    assert list_pushes() == [("Maya", "Last days to review Casa", "Your stay, 10–13 Jul")]


def test_publication_notifies_both_sides_once(booking, deliver_events, clock):
    clock.move_to(booking.reviews_open_at)
    review_place(booking)
    review_guest(booking)

    deliver_events()

    assert [push[:2] for push in list_pushes()] == [
        ("Inês", "Read Maya's review"),
        ("Maya", "Read your review from Casa"),
    ]


def test_report_is_mailed_to_staff(traveller, host, offer, deliver_events, mailoutbox):
    staff_member = UserFactory(is_staff=True)
    create_report(reporter=traveller, target_type="user", target_id=host.id, reason="other")

    deliver_events()

    assert [mail.to for mail in mailoutbox] == [[staff_member.email]]
