from datetime import UTC, datetime

import pytest

from staycall.accounts.models import UserBlock
from staycall.accounts.tests.factories import UserFactory
from staycall.core.tests.api import get_error
from staycall.places.tests.factories import PlaceFactory
from staycall.stay_requests.models import InboxEntry, PlaceResponse, StayRequest
from staycall.stay_requests.tests.factories import REQUEST_BODY, StayRequestFactory, create_place_at

TOKYO = {"lat": 35.68, "lng": 139.69}
KIRITIMATI = {"lat": 1.87, "lng": -157.43}
OPEN_SEA = {"lat": -40.0, "lng": -130.0}


@pytest.fixture
def post_request(create_client, traveller):
    def post(headers=None, **fields):
        return create_client(traveller).post("/requests", REQUEST_BODY | fields, headers=headers)

    return post


@pytest.fixture
def place(host):
    return create_place_at(2, host=host)


def test_creates_one_pending_response_per_matching_place(post_request, place):
    second_place = create_place_at(8)
    create_place_at(20)

    body = post_request().json()

    assert body["reach_count"] == 2
    assert set(PlaceResponse.objects.values_list("place", "host", "state")) == {
        (place.id, place.host_id, "pending"),
        (second_place.id, second_place.host_id, "pending"),
    }


def test_creates_one_inbox_entry_per_host(post_request, place, host):
    create_place_at(3, host=host)

    post_request()

    assert [entry.host for entry in InboxEntry.objects.all()] == [host]


def test_response_ids_of_one_request_share_their_timestamp(post_request, host):
    PlaceFactory.create_batch(300, host=host)

    post_request()

    assert len({response.id.bytes[:6] for response in PlaceResponse.objects.all()}) == 1


def test_query_count_does_not_grow_with_the_matches(post_request, django_assert_max_num_queries):
    PlaceFactory.create_batch(40)

    with django_assert_max_num_queries(14):
        assert post_request().json()["reach_count"] == 40


def test_a_place_added_later_does_not_join(post_request, place):
    post_request()

    assert create_place_at(1).responses.count() == 0


@pytest.mark.usefixtures("place")
def test_five_sends_with_one_idempotency_key_make_one_request(post_request):
    ids = {post_request(headers={"Idempotency-Key": "key"}).json()["id"] for _ in range(5)}

    assert (len(ids), StayRequest.objects.count(), PlaceResponse.objects.count()) == (1, 1, 1)


def test_another_users_idempotency_key_is_unrelated(post_request, place):
    other_request = StayRequestFactory(idempotency_key="key")

    assert post_request(headers={"Idempotency-Key": "key"}).json()["id"] != str(other_request.id)


def test_zero_reach_stores_nothing(post_request):
    response = post_request()

    assert (get_error(response), StayRequest.objects.count()) == ((409, "zero_reach", None), 0)


def test_a_blocked_host_is_counted_and_passes_unseen(post_request, place, traveller, host):
    UserBlock.objects.create(blocker=host, blocked=traveller)

    body = post_request().json()

    assert body["reach_count"] == 1
    assert (place.responses.get().state, InboxEntry.objects.count()) == ("passed", 0)


@pytest.mark.usefixtures("place")
def test_expires_at_midnight_on_check_in_at_the_pin(post_request):
    assert post_request().json()["expires_at"] == "2027-07-09T23:00:00Z"


@pytest.mark.usefixtures("place")
def test_is_titled_by_the_nearest_city(post_request):
    assert post_request().json()["city_name"] == "Lisbon"


@pytest.mark.usefixtures("place")
def test_masks_contacts_in_the_note(post_request):
    assert post_request(note="Call 912 345 678").json()["note"] == "Call •••••"


@pytest.mark.parametrize(
    ("pin", "fields", "expected"),
    [(TOKYO, {}, ("JPY", 0)), (OPEN_SEA, {}, ("EUR", 2)), (TOKYO, {"currency": "kwd"}, ("KWD", 3))],
    ids=["pin's country", "account", "chosen"],
)
def test_currency_is_the_chosen_one_else_the_pins_else_the_accounts(
    post_request, pin, fields, expected
):
    PlaceFactory(**pin)

    body = post_request(**pin, **fields).json()

    assert (body["currency"], body["currency_exponent"]) == expected


@pytest.mark.parametrize(
    ("fields", "code", "attr"),
    [
        ({"check_in": "2027-06-01", "check_out": "2027-06-03"}, "check_in_too_early", "check_in"),
        (
            {**KIRITIMATI, "check_in": "2027-06-01", "check_out": "2027-06-03"},
            "check_in_too_early",
            "check_in",
        ),
        (
            {**KIRITIMATI, "check_in": "2027-06-02", "check_out": "2027-06-03"},
            "check_in_too_early",
            "check_in",
        ),
        ({"check_out": "2027-07-10"}, "stay_too_short", "check_out"),
        ({"check_out": "2027-08-10"}, "stay_too_long", "check_out"),
        ({"check_in": "2028-05-30", "check_out": "2028-06-01"}, "check_out_too_late", "check_out"),
        ({"budget_minor": 99}, "budget_too_low", "budget_minor"),
        ({"budget_minor": 10**19}, "max_value", "budget_minor"),
        ({"budget_minor": 85.5}, "invalid", "budget_minor"),
        ({"currency": "XXX"}, "unknown_currency", "currency"),
        ({"note": "x" * 501}, "max_length", "note"),
        ({"note": "a\x00b"}, "null_characters_not_allowed", "note"),
    ],
)
def test_invalid_input_gets_a_field_error(post_request, fields, code, attr):
    assert get_error(post_request(**fields)) == (400, code, attr)


@pytest.mark.usefixtures("place")
def test_requires_a_complete_profile(create_client):
    response = create_client(UserFactory(display_name="")).post("/requests", REQUEST_BODY)

    assert get_error(response) == (409, "profile_incomplete", None)


@pytest.mark.usefixtures("place")
def test_refuses_an_eleventh_open_request(post_request, traveller):
    StayRequestFactory.create_batch(10, traveller=traveller)

    assert get_error(post_request()) == (429, "open_request_limit", None)


@pytest.mark.usefixtures("place")
def test_expired_requests_do_not_count_as_open(post_request, traveller):
    StayRequestFactory.create_batch(
        10, traveller=traveller, expires_at=datetime(2027, 6, 1, tzinfo=UTC)
    )

    assert post_request().status_code == 201


@pytest.mark.usefixtures("place")
def test_refuses_a_31st_request_in_a_day(post_request, traveller):
    StayRequestFactory.create_batch(30, traveller=traveller, state="cancelled")

    assert get_error(post_request()) == (429, "daily_request_limit", None)
