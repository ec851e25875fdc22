from datetime import date

import pytest
from django.utils import timezone

from staycall.accounts.tests.factories import UserFactory
from staycall.bookings.services import cancel_booking, create_booking
from staycall.bookings.tests.factories import book_stay
from staycall.core.errors import ConflictError, LimitExceededError
from staycall.core.tests.api import get_error
from staycall.core.tests.concurrency import run_concurrently
from staycall.place_management.services.blocked_dates import update_blocked_dates
from staycall.place_management.services.places import create_place, delete_place
from staycall.places.models import CalendarFeed, Place
from staycall.places.tests.factories import PlaceFactory
from staycall.stay_requests.tests.factories import PlaceResponseFactory

REQUIRED_FIELDS = {
    "name": "Casa das Janelas",
    "lat": 38.7139,
    "lng": -9.1394,
    "address": "Rua das Janelas 3, Lisboa",
    "max_guests": 4,
}
PORTO = {"lat": 41.1496, "lng": -8.611}


def test_create_needs_only_the_required_fields(host_client):
    response = host_client.post("/places", REQUIRED_FIELDS)

    assert response.status_code == 201
    assert response.json().items() >= {**REQUIRED_FIELDS, "active": True, "photos": []}.items()


def test_create_derives_city_and_time_zone_from_the_pin(host_client):
    host_client.post("/places", {**REQUIRED_FIELDS, "lat": 35.6895, "lng": 139.6917})

    assert Place.objects.values_list("city_name", "time_zone").get() == ("Tokyo", "Asia/Tokyo")


def test_currency_comes_from_the_account(host_client):
    response = host_client.post("/places", {**REQUIRED_FIELDS, "currency": "USD"})

    assert response.json()["currency"] == "EUR"


@pytest.mark.django_db
def test_create_needs_a_complete_profile(create_client):
    client = create_client(UserFactory(phone="", country=""))

    assert get_error(client.post("/places", REQUIRED_FIELDS)) == (409, "profile_incomplete", None)


@pytest.mark.parametrize(
    ("field_name", "value", "code"),
    [
        ("name", "   ", "blank"),
        ("name", "x" * 61, "max_length"),
        ("address", "Rua\x00", "null_characters_not_allowed"),
        ("lat", 90.1, "max_value"),
        ("lng", "NaN", "invalid"),
        ("max_guests", 0, "min_value"),
        ("place_type", "castle", "invalid_choice"),
        ("check_in_time", "25:00", "invalid"),
    ],
)
def test_invalid_input_gets_a_field_error(host_client, field_name, value, code):
    response = host_client.post("/places", {**REQUIRED_FIELDS, field_name: value})

    assert get_error(response) == (400, code, field_name)


def test_amenities_are_stored_once_each(host_client):
    response = host_client.post("/places", {**REQUIRED_FIELDS, "amenities": ["tv", "wifi", "tv"]})

    assert response.json()["amenities"] == ["wifi", "tv"]


def test_create_masks_contacts_in_public_text_only(host_client):
    text = "Call +351 912 345 678"
    fields = {**REQUIRED_FIELDS, "name": text, "description": text, "arrival_instructions": text}

    body = host_client.post("/places", fields).json()

    assert (body["name"], body["description"]) == ("Call •••••", "Call •••••")
    assert body["arrival_instructions"] == text


def test_update_masks_contacts(host_client, place):
    response = host_client.patch(f"/places/{place.id}", {"description": "Ask ines@example.com"})

    assert response.json()["description"] == "Ask •••••"


def test_repeated_idempotency_key_returns_the_first_place(host_client):
    first = host_client.post("/places", REQUIRED_FIELDS, headers={"Idempotency-Key": "key"})

    second = host_client.post("/places", REQUIRED_FIELDS, headers={"Idempotency-Key": "key"})

    assert (second.json(), Place.objects.count()) == (first.json(), 1)


def test_another_hosts_idempotency_key_is_unrelated(host_client):
    PlaceFactory(idempotency_key="key")

    host_client.post("/places", REQUIRED_FIELDS, headers={"Idempotency-Key": "key"})

    assert Place.objects.count() == 2


def test_idempotency_key_of_a_deleted_place_creates_a_new_one(host_client, host):
    delete_place(host=host, place_id=PlaceFactory(host=host, idempotency_key="key").id)

    response = host_client.post("/places", REQUIRED_FIELDS, headers={"Idempotency-Key": "key"})

    assert response.status_code == 201


def test_place_1001_is_refused(host_client, host):
    Place.objects.bulk_create(PlaceFactory.build_batch(1000, host=host))

    assert get_error(host_client.post("/places", REQUIRED_FIELDS)) == (429, "place_limit", None)


@pytest.mark.django_db(transaction=True)
def test_concurrent_creations_stop_at_the_limit(host):
    Place.objects.bulk_create(PlaceFactory.build_batch(999, host=host))

    def create():
        return create_place(host=host, **REQUIRED_FIELDS)

    results = run_concurrently(create, create)

    assert {type(result) for result in results} == {Place, LimitExceededError}


def test_list_holds_own_places_newest_first(host_client, host, clock):
    PlaceFactory(host=host, name="Older")
    clock.shift(60)
    PlaceFactory(host=host, name="Newer", active=False)
    PlaceFactory(host=host, name="Deleted", active=False, deleted_at=timezone.now())
    PlaceFactory(name="Another host's")

    results = host_client.get("/places").json()["results"]

    assert [result["name"] for result in results] == ["Newer", "Older"]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("search=LOFT", "Ribeira Loft"),
        ("search=flores", "Ribeira Loft"),
        ("search=lisbon", "Garden Studio"),
        ("active=true", "Ribeira Loft"),
        ("active=false", "Garden Studio"),
    ],
)
def test_list_is_filtered_by_text_and_by_state(host_client, host, query, expected_name):
    PlaceFactory(host=host, name="Ribeira Loft", address="Rua das Flores 1", city_name="Porto")
    PlaceFactory(host=host, name="Garden Studio", active=False)

    results = host_client.get(f"/places?{query}").json()["results"]

    assert [result["name"] for result in results] == [expected_name]


def test_list_takes_one_query(host_client, host, django_assert_num_queries):
    PlaceFactory.create_batch(25, host=host)

    with django_assert_num_queries(1):
        host_client.get("/places")


def test_counts_separate_active_and_paused(host_client, host):
    PlaceFactory.create_batch(2, host=host)
    PlaceFactory(host=host, active=False)

    assert host_client.get("/places/counts").json() == {"active_count": 2, "paused_count": 1}


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("get", ""),
        ("patch", ""),
        ("delete", ""),
        ("post", "/duplicate"),
        ("get", "/blocked-dates"),
        ("patch", "/blocked-dates"),
        ("get", "/calendar-sync"),
        ("post", "/calendar-sync/reset-export"),
    ],
)
def test_another_hosts_place_is_not_found(host_client, method, suffix):
    response = getattr(host_client, method)(f"/places/{PlaceFactory().id}{suffix}")

    assert response.status_code == 404


def test_update_keeps_blocked_nights_and_rating(host_client, host):
    place = PlaceFactory(host=host, rating_avg=4.5, rating_count=2)
    update_blocked_dates(host=host, place_id=place.id, dates_to_block=[date(2027, 7, 10)])

    host_client.patch(f"/places/{place.id}", {"name": "Renamed"})

    place.refresh_from_db()
    assert (place.name, place.rating_count, len(place.blocked_date_ranges)) == ("Renamed", 2, 1)


def test_update_needs_both_coordinates(host_client, place):
    response = host_client.patch(f"/places/{place.id}", {"lat": 40})

    assert get_error(response) == (400, "required", "lng")


@pytest.mark.parametrize(
    ("changes", "expected_state"),
    [
        ({"active": False}, "withdrawn"),
        ({"max_guests": 1}, "withdrawn"),
        (PORTO, "withdrawn"),
        ({"max_guests": 2}, "accepted"),
        ({"lat": 38.72, "lng": -9.14}, "accepted"),
        ({"name": "Renamed"}, "accepted"),
    ],
)
def test_update_withdraws_only_offers_that_no_longer_match(
    host_client, place, changes, expected_state
):
    offer = PlaceResponseFactory(place=place, state="accepted")

    host_client.patch(f"/places/{place.id}", changes)

    offer.refresh_from_db()
    assert offer.state == expected_state


def test_pin_cannot_move_during_a_confirmed_booking(host_client, place):
    book_stay(place=place)

    response = host_client.patch(f"/places/{place.id}", PORTO)

    assert get_error(response) == (409, "pin_locked_by_booking", None)


def test_booked_place_accepts_a_save_with_the_same_pin(host_client, place):
    book_stay(place=place)

    response = host_client.patch(f"/places/{place.id}", REQUIRED_FIELDS)

    assert (response.status_code, response.json()["has_confirmed_booking"]) == (200, True)


def test_pin_can_move_after_the_booking_is_cancelled(host_client, host, place):
    cancel_booking(user=host, booking_id=book_stay(place=place).id)

    assert host_client.patch(f"/places/{place.id}", PORTO).json()["city_name"] == "Porto"


def test_hidden_place_cannot_be_activated(host_client, host):
    place = PlaceFactory(host=host, active=False, hidden_at=timezone.now())

    response = host_client.patch(f"/places/{place.id}", {"active": True})

    assert get_error(response) == (409, "place_hidden", None)


def test_hidden_place_cannot_be_duplicated(host_client, host):
    place = PlaceFactory(host=host, active=False, hidden_at=timezone.now())

    response = host_client.post(f"/places/{place.id}/duplicate")

    assert get_error(response) == (409, "place_hidden", None)


def test_duplicate_is_a_paused_copy_without_rating(host_client, host):
    place = PlaceFactory(host=host, amenities=["wifi"], rating_avg=4.5, rating_count=2)

    body = host_client.post(f"/places/{place.id}/duplicate", {"name": "Room 2"}).json()

    assert (body["name"], body["active"], body["rating_count"]) == ("Room 2", False, 0)
    assert (body["address"], body["amenities"]) == (place.address, ["wifi"])


def test_delete_erases_private_data(host_client, host):
    place = PlaceFactory(host=host, arrival_instructions="Key code 1234")
    CalendarFeed.objects.create(place=place, url="https://calendar.example/secret.ics")

    response = host_client.delete(f"/places/{place.id}")

    place.refresh_from_db()
    assert response.status_code == 204
    assert (place.active, place.address, place.arrival_instructions) == (False, "", "")
    assert (place.lat, place.lng) == (place.approximate_lat, place.approximate_lng)
    assert not CalendarFeed.objects.exists()


def test_delete_withdraws_open_responses(host_client, place):
    offer = PlaceResponseFactory(place=place, state="accepted")

    host_client.delete(f"/places/{place.id}")

    offer.refresh_from_db()
    assert offer.state == "withdrawn"


def test_place_with_a_confirmed_booking_cannot_be_deleted(host_client, place):
    book_stay(place=place)

    response = host_client.delete(f"/places/{place.id}")

    assert get_error(response) == (409, "delete_blocked_by_booking", None)


@pytest.mark.django_db(transaction=True)
def test_only_one_of_a_concurrent_booking_and_deletion_succeeds(host, place):
    offer = PlaceResponseFactory(place=place, state="accepted")

    results = run_concurrently(
        lambda: create_booking(traveller=offer.request.traveller, response_id=offer.id),
        lambda: delete_place(host=host, place_id=place.id),
    )

    assert sum(isinstance(result, ConflictError) for result in results) == 1
