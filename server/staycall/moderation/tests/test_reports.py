from datetime import UTC, datetime
from urllib.parse import urlsplit

import pytest

from dev.server.production_stack.mail_sink import MailSink
from staycall.accounts.tests.factories import UserFactory
from staycall.bookings.tests.factories import book_stay
from staycall.core.tests.api import get_error
from staycall.messaging.tests.factories import send_as_host
from staycall.moderation.mail import send_report_mail
from staycall.moderation.models import Report
from staycall.reviews.services import create_review
from staycall.stay_requests.tests.factories import PlaceResponseFactory

pytestmark = pytest.mark.django_db


class MailSinkWithClosedMailbox(MailSink):
    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address == "closed@example.com":
            return "550 No such mailbox"
        envelope.rcpt_tos.append(address)
        return "250 OK"


@pytest.fixture
def mail_sink(settings):
    with MailSinkWithClosedMailbox() as sink:
        address = urlsplit(sink.url)
        settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
        settings.EMAIL_HOST, settings.EMAIL_PORT = address.hostname, address.port
        yield sink


@pytest.fixture
def send_report(create_client):
    def send(reporter, target_type, target, **fields):
        body = {"target_type": target_type, "target_id": target.id, "reason": "scam", **fields}
        return create_client(reporter).post("/reports", body)

    return send


@pytest.fixture
def unpublished_review(clock):
    booking = book_stay()
    clock.move_to(datetime(2027, 7, 15, 12, tzinfo=UTC))
    return create_review(author=booking.traveller, booking_id=booking.id, stars=1)


@pytest.fixture
def review(unpublished_review):
    booking = unpublished_review.booking
    create_review(author=booking.host, booking_id=booking.id, stars=5)
    return unpublished_review


def test_place_report_names_its_host(send_report, offer, traveller, host):
    response = send_report(traveller, "place", offer.place, details="Asks for a deposit")

    report = Report.objects.get()
    assert response.status_code == 201
    assert (report.reported_user, report.details) == (host, "Asks for a deposit")


def test_message_report_names_its_sender(send_report, offer, traveller, host):
    send_report(traveller, "message", send_as_host(offer))

    assert Report.objects.get().reported_user == host


def test_host_can_report_a_traveller_who_reached_them(send_report, offer, traveller, host):
    assert send_report(host, "user", traveller).status_code == 201


def test_host_can_report_a_review_of_their_place(send_report, review):
    send_report(review.recipient, "review", review)

    assert Report.objects.get().reported_user == review.author


def test_traveller_can_report_a_review_of_a_place_that_offered(send_report, review, traveller):
    PlaceResponseFactory(request__traveller=traveller, place=review.place, state="accepted")

    assert send_report(traveller, "review", review).status_code == 201


def test_review_of_an_unknown_place_is_not_found(send_report, review, traveller):
    assert send_report(traveller, "review", review).status_code == 404


def test_unpublished_review_is_not_found(send_report, unpublished_review):
    response = send_report(unpublished_review.recipient, "review", unpublished_review)

    assert response.status_code == 404


def test_place_that_has_not_answered_is_not_found(send_report, traveller):
    response = PlaceResponseFactory(request__traveller=traveller)

    assert send_report(traveller, "place", response.place).status_code == 404


def test_message_of_another_thread_is_not_found(send_report, offer):
    assert send_report(UserFactory(), "message", send_as_host(offer)).status_code == 404


def test_unrelated_user_is_not_found(send_report, traveller, host):
    assert send_report(traveller, "user", host).status_code == 404


def test_repeated_report_adds_its_details_to_the_open_one(send_report, offer, traveller, host):
    send_report(traveller, "user", host, details="Rude")
    send_report(traveller, "user", host, details="And again")

    assert Report.objects.get().details == "Rude\n\nAnd again"


def test_reports_are_limited_to_20_a_day(send_report, offer, traveller, host):
    for _ in range(20):
        send_report(traveller, "user", host)

    assert get_error(send_report(traveller, "user", host)) == (429, "too_many_reports", None)


def test_staff_get_a_mail_with_a_link_to_the_report(
    send_report, offer, traveller, host, mailoutbox, django_capture_on_commit_callbacks
):
    UserFactory(email="staff@example.com", is_staff=True)

    with django_capture_on_commit_callbacks(execute=True):
        report_id = send_report(traveller, "user", host).json()["id"]

    [message] = mailoutbox
    assert (message.to, message.subject) == (["staff@example.com"], "User report: Scam or spam")
    assert f"https://staycall.example/admin/moderation/report/{report_id}/change/" in message.body


def test_closed_staff_mailbox_does_not_stop_the_other_mails(send_report, offer, mail_sink):
    for email in ["closed@example.com", "staff@example.com"]:
        UserFactory(email=email, is_staff=True)
    report_id = send_report(offer.request.traveller, "user", offer.host).json()["id"]

    send_report_mail(report_id)

    assert [message["To"] for message in mail_sink.messages] == ["staff@example.com"]
