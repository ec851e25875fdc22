import pytest
from django.utils import timezone

from staycall.accounts.tests.factories import UserFactory
from staycall.core.tests.api import get_error
from staycall.notifications.models import NotificationPreferences
from staycall.places.tests.factories import PlaceFactory


@pytest.fixture
def new_user_client(db, create_client):
    return create_client(UserFactory(display_name="", phone="", country="", currency="USD"))


def test_setup_completes_the_profile_and_sets_the_currency(new_user_client):
    profile = {"display_name": "Aiko", "phone": "090-1234-5678", "country": "jp"}

    user = new_user_client.patch("/me", profile).json()

    assert (user["country"], user["currency"], user["currency_exponent"]) == ("JP", "JPY", 0)
    assert user["is_profile_complete"] is True


def test_missing_country_is_taken_from_the_phone_number(new_user_client):
    user = new_user_client.patch("/me", {"display_name": "Jo", "phone": "+442079460958"}).json()

    assert (user["country"], user["currency"]) == ("GB", "GBP")


@pytest.mark.parametrize(
    ("country", "typed_phone", "expected_phone"),
    [
        ("PT", "912 345 678", "+351912345678"),
        ("PT", "00351 912345678", "+351912345678"),
        ("PT", "+44 (0)20 7946 0958", "+442079460958"),
        ("GB", "020 7946 0958", "+442079460958"),
        ("US", "(415) 555-0132", "+14155550132"),
        ("EG", "٠١٠٠١٢٣٤٥٦٧", "+201001234567"),
    ],
)
def test_phone_is_stored_in_e164(new_user_client, country, typed_phone, expected_phone):
    user = new_user_client.patch("/me", {"country": country, "phone": typed_phone}).json()

    assert user["phone"] == expected_phone


@pytest.mark.parametrize("phone", ["12", "call me", "+999 123 456 789", "555-0132", "9" * 30])
def test_impossible_phone_gives_a_field_error(new_user_client, phone):
    response = new_user_client.patch("/me", {"country": "US", "phone": phone})

    assert get_error(response) == (400, "invalid_phone", "phone")


def test_phone_is_grouped_for_display(create_client, db):
    user = create_client(UserFactory(phone="+351912345678")).get("/me").json()

    assert user["formatted_phone"] == "+351 912 345 678"


def test_unknown_country_gives_a_field_error(new_user_client):
    response = new_user_client.patch("/me", {"country": "XX"})

    assert get_error(response) == (400, "unknown_country", "country")


def test_blank_name_gives_a_field_error(new_user_client):
    response = new_user_client.patch("/me", {"display_name": "  "})

    assert get_error(response) == (400, "blank", "display_name")


def test_contacts_in_the_name_are_masked(new_user_client):
    user = new_user_client.patch("/me", {"display_name": "Maya +351 912 345 678"}).json()

    assert user["display_name"] == "Maya •••••"


def test_country_is_locked_by_a_place(create_client, host):
    PlaceFactory(host=host)

    response = create_client(host).patch("/me", {"country": "GB"})

    assert get_error(response) == (400, "country_locked", "country")


def test_host_can_save_with_an_unchanged_country(create_client, host):
    PlaceFactory(host=host)

    user = create_client(host).patch("/me", {"display_name": "Ana", "country": "PT"}).json()

    assert (user["display_name"], user["is_country_locked"]) == ("Ana", True)


def test_deleted_place_does_not_lock_the_country(create_client, host):
    PlaceFactory(host=host, active=False, deleted_at=timezone.now())

    assert create_client(host).patch("/me", {"country": "GB"}).json()["currency"] == "GBP"


@pytest.mark.parametrize(("country", "expected"), [("ES", 6000), ("JP", None)])
def test_new_currency_clears_the_minimum_budget_for_pushes(create_client, host, country, expected):
    client = create_client(host)
    client.patch("/notifications/preferences", {"minimum_budget_minor": 6000})

    client.patch("/me", {"country": country})

    assert NotificationPreferences.objects.get().minimum_budget_minor == expected


def test_read_only_fields_are_ignored(create_client, traveller):
    create_client(traveller).patch("/me", {"is_staff": True, "rating_count": 9, "currency": "JPY"})

    traveller.refresh_from_db()
    assert (traveller.is_staff, traveller.rating_count, traveller.currency) == (False, 0, "EUR")
