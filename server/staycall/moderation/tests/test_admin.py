from datetime import UTC, datetime

import pytest
from django.contrib import admin
from django.contrib.auth.models import Permission
from django.core.files.base import ContentFile
from django.urls import reverse

from staycall.accounts.models import User
from staycall.accounts.tests.api import PASSWORD, sign_in
from staycall.accounts.tests.factories import UserFactory
from staycall.bookings.models import Booking
from staycall.bookings.tests.factories import book_stay
from staycall.messaging.tests.factories import send_as_host
from staycall.moderation.models import Report
from staycall.moderation.services.reports import create_report
from staycall.places.models import Place, PlacePhoto
from staycall.places.tests.factories import PlaceFactory
from staycall.reviews.models import Review
from staycall.reviews.services import create_review
from staycall.stay_requests.models import StayRequest

pytestmark = pytest.mark.django_db

MODELS = [Booking, Place, PlacePhoto, Report, Review, StayRequest, User]


def get_admin_url(model, page, *arguments):
    return reverse(f"admin:{model._meta.app_label}_{model._meta.model_name}_{page}", args=arguments)


def post_action(client, action, record, **fields):
    form = {"action": action, "_selected_action": record.pk, **fields}
    return client.post(get_admin_url(type(record), "changelist"), form)


def confirm_action(client, action, record):
    post_action(client, action, record, is_confirmed="Confirm")
    record.refresh_from_db()


def post_login(client, password):
    return client.post("/admin/login/", {"username": "Staff@example.com", "password": password})


@pytest.fixture
def booking(clock):
    """A finished stay, with one record of each model in the admin."""
    booking = book_stay()
    message = send_as_host(booking.response, "Pay <b>me</b> now")
    create_report(
        reporter=booking.traveller, target_type="message", target_id=message.id, reason="scam"
    )
    file = ContentFile(b"pixels", name="photo.jpg")
    PlacePhoto.objects.create(place=booking.place, thumbnail=file, large=file, position=0)
    clock.move_to(datetime(2027, 7, 15, 12, tzinfo=UTC))
    create_review(author=booking.traveller, booking_id=booking.id, stars=1, body="Awful")
    create_review(author=booking.host, booking_id=booking.id, stars=5)
    return booking


@pytest.fixture
def staff_client(client, booking):
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    return client


def test_admin_has_no_other_models():
    assert set(admin.site._registry) == set(MODELS)


@pytest.mark.parametrize("model", MODELS)
def test_list_and_detail_pages_open(staff_client, model):
    list_page = staff_client.get(get_admin_url(model, "changelist"))
    detail_page = staff_client.get(get_admin_url(model, "change", model.objects.first().pk))

    assert [list_page.status_code, detail_page.status_code] == [200, 200]


@pytest.mark.parametrize("model", MODELS)
def test_records_cannot_be_added_changed_or_deleted(staff_client, model):
    record_id = model.objects.first().pk

    responses = [
        staff_client.post(get_admin_url(model, "add")),
        staff_client.post(get_admin_url(model, "change", record_id)),
        staff_client.post(get_admin_url(model, "delete", record_id), {"post": "yes"}),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


@pytest.mark.parametrize("model", MODELS)
def test_search_for_other_text_finds_nothing(staff_client, model):
    page = staff_client.get(get_admin_url(model, "changelist"), {"q": "nowhere"})

    assert page.context["cl"].result_count == 0


def test_places_are_found_by_id_host_and_name(staff_client, host):
    place = PlaceFactory(host=host, name="Alfama Terrace")

    for search_term in [str(place.id), host.email.upper(), "alfama"]:
        page = staff_client.get(get_admin_url(Place, "changelist"), {"q": search_term})
        assert list(page.context["cl"].result_list) == [place]


def test_report_page_shows_the_escaped_message(staff_client):
    page = staff_client.get(get_admin_url(Report, "change", Report.objects.get().pk))

    assert "Pay &lt;b&gt;me&lt;/b&gt; now" in page.text


def test_action_changes_nothing_until_confirmed(staff_client, traveller):
    page = post_action(staff_client, "suspend_accounts", traveller)

    traveller.refresh_from_db()
    assert "Suspend accounts?" in page.text
    assert traveller.is_active is True


def test_staff_can_suspend_an_account(staff_client, traveller):
    confirm_action(staff_client, "suspend_accounts", traveller)

    assert traveller.is_active is False


def test_staff_can_suspend_the_account_behind_a_report(staff_client):
    report = Report.objects.get()

    confirm_action(staff_client, "suspend_reported_accounts", report)

    assert report.reported_user.is_active is False


def test_staff_can_resolve_a_report(staff_client):
    report = Report.objects.get()

    confirm_action(staff_client, "resolve_reports", report)

    assert report.resolved_at is not None


@pytest.mark.parametrize(
    ("action", "model"),
    [("hide_places", Place), ("hide_photos", PlacePhoto), ("hide_reviews", Review)],
)
def test_staff_can_hide_content(staff_client, action, model):
    record = model.objects.first()

    confirm_action(staff_client, action, record)

    assert record.hidden_at is not None


def test_staff_can_hide_the_review_behind_a_report(staff_client, booking):
    review = Review.objects.get(subject="place")
    report = create_report(
        reporter=booking.host, target_type="review", target_id=review.id, reason="abuse"
    )

    confirm_action(staff_client, "hide_reported_reviews_and_places", report)

    review.refresh_from_db()
    assert (review.is_hidden, review.place.rating_count) == (True, 0)


def test_staff_who_can_only_view_cannot_run_an_action(client, traveller):
    viewer = UserFactory(is_staff=True)
    viewer.user_permissions.add(Permission.objects.get(codename="view_user"))
    client.force_login(viewer)

    confirm_action(client, "suspend_accounts", traveller)

    assert traveller.is_active is True


def test_staff_can_sign_in(client):
    User.objects.create_superuser("staff@example.com", PASSWORD)

    assert post_login(client, PASSWORD).status_code == 302


def test_sign_in_shares_the_api_limit_of_ten_failures(client):
    User.objects.create_superuser("staff@example.com", PASSWORD)
    for _ in range(5):
        post_login(client, "wrong")
        sign_in(email="staff@example.com", password="wrong")

    page = post_login(client, PASSWORD)

    assert "10 failed sign-ins in 15 minutes" in page.text
