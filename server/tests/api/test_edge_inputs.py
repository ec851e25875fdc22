"""Awkward values in every input of openapi.yaml, each placed in an otherwise valid call."""

from dataclasses import replace

import pytest

from tests.api.calls import AREA, DATES, send_call
from tests.api.schema import OPERATIONS

INPUTS = [field for operation in OPERATIONS.values() for field in operation.inputs]
BODY_INPUTS = [field for field in INPUTS if field.location == "body"]
NUMBER_INPUTS = [field for field in INPUTS if field.type in {"integer", "number"}]
DATE_AND_TIME_INPUTS = [field for field in INPUTS if field.format in {"date", "time-local"}]

UNICODE_TEXTS = {"emoji": "Casa 🏠👩‍👩‍👧🇵🇹", "right-to-left": "بيت جميل \u200fשלום"}

# Each text input that is stored and served, with its key in the reply.
RETURNED_TEXT_KEYS = {
    "update_profile.display_name": "display_name",
    "create_place.name": "name",
    "create_place.description": "description",
    "create_place.address": "address",
    "create_place.arrival_instructions": "arrival_instructions",
    "update_place.name": "name",
    "update_place.description": "description",
    "update_place.address": "address",
    "update_place.arrival_instructions": "arrival_instructions",
    "duplicate_place.name": "name",
    "create_request.note": "note",
    "send_message.body": "body",
    "cancel_booking.reason": "cancellation_reason",
    "create_review.body": "body",
}

# The status of each other input that takes any text.
OTHER_TEXT_STATUSES = {
    "sign_up.password": 201,
    "sign_in_with_password.password": 401,
    "sign_in_with_link.token": 401,
    "sign_in_with_link.code": 401,
    "change_password.new_password": 204,
    "register_device.token": 204,
    "create_report.details": 201,
    "search_cities.query": 200,
    "list_places.search": 200,
}


@pytest.fixture
def send_value(marketplace, valid_calls):
    """Return a function that sends `value` in `field`, with valid values in the other inputs."""

    def send(field, value):
        call = valid_calls[field.operation_id]
        if str(field) == "sign_in_with_link.code":
            call = replace(call, body={"email": marketplace.traveller.email})
        change = {field.name: [value] if field.is_list else value}
        call = replace(call, **{field.location: getattr(call, field.location) | change})
        return send_call(marketplace, field.operation_id, call)

    return send


@pytest.fixture
def find_unrefused_inputs(send_value):
    """Return a function that gives the status of each field that has no field error for `value`."""

    def find(fields, value):
        responses = {field: send_value(field, value) for field in fields}
        return {
            str(field): response.status_code
            for field, response in responses.items()
            if field.name not in list_invalid_fields(response)
        }

    return find


def list_invalid_fields(response):
    errors = response.json()["errors"] if response.status_code == 400 else []
    return [error["attr"].partition(".")[0] for error in errors if error["attr"]]


def test_nul_gets_a_field_error(find_unrefused_inputs):
    assert find_unrefused_inputs(INPUTS, "a\x00b") == {}


def test_lone_surrogate_gets_a_field_error(find_unrefused_inputs):
    assert find_unrefused_inputs(BODY_INPUTS, "a\ud83db") == {}


@pytest.mark.parametrize("value", [{"a": "\ud83d"}, [["\x00"]]], ids=["object", "nested list"])
def test_structure_in_place_of_a_value_gets_a_field_error(find_unrefused_inputs, value):
    assert find_unrefused_inputs(BODY_INPUTS, value) == {}


@pytest.mark.parametrize("text", UNICODE_TEXTS.values(), ids=UNICODE_TEXTS)
def test_unicode_text_is_returned_as_typed(send_value, text):
    fields = {str(field): field for field in INPUTS}

    returned_texts = {
        name: send_value(fields[name], text).json()[key] for name, key in RETURNED_TEXT_KEYS.items()
    }

    assert returned_texts == dict.fromkeys(RETURNED_TEXT_KEYS, text)


@pytest.mark.parametrize("text", UNICODE_TEXTS.values(), ids=UNICODE_TEXTS)
def test_unicode_text_gets_a_field_error_unless_the_input_is_free_text(find_unrefused_inputs, text):
    fields = [field for field in INPUTS if str(field) not in RETURNED_TEXT_KEYS]

    assert find_unrefused_inputs(fields, text) == OTHER_TEXT_STATUSES


@pytest.mark.parametrize(
    "value",
    ["NaN", "Infinity", "-Infinity", 2**63, -(2**63) - 1, 1e308, 10**400],
    ids=["NaN", "Infinity", "-Infinity", "2^63", "below -2^63", "1e308", "10^400"],
)
def test_non_finite_or_huge_number_gets_a_field_error(find_unrefused_inputs, value):
    assert find_unrefused_inputs(NUMBER_INPUTS, value) == {}


@pytest.mark.parametrize(
    "value", ["0000-01-01", "2027-02-29", "10000-01-01", "2027-07-10T00:00:00Z", "25:00", 1e308]
)
def test_impossible_date_or_time_gets_a_field_error(find_unrefused_inputs, value):
    assert find_unrefused_inputs(DATE_AND_TIME_INPUTS, value) == {}


@pytest.mark.parametrize("operation_id", ["count_reach", "create_request"])
@pytest.mark.parametrize(
    ("check_in", "check_out", "expected_field"),
    [
        ("0001-01-01", "0001-01-02", "check_in"),
        ("2027-09-10", "0001-01-01", "check_out"),
        ("2027-09-10", "9999-12-31", "check_out"),
        ("9999-12-30", "9999-12-31", "check_out"),
    ],
)
def test_extreme_stay_dates_get_a_field_error(
    marketplace, valid_calls, operation_id, check_in, check_out, expected_field
):
    call = valid_calls[operation_id]
    call = replace(call, body=call.body | {"check_in": check_in, "check_out": check_out})

    assert list_invalid_fields(send_call(marketplace, operation_id, call)) == [expected_field]


@pytest.mark.parametrize("night", ["0001-01-01", "9999-12-31"])
def test_extreme_night_can_be_freed_but_not_blocked(find_unrefused_inputs, night):
    fields = OPERATIONS["update_blocked_dates"].inputs

    assert find_unrefused_inputs(fields, night) == {"update_blocked_dates.dates_to_unblock": 200}


@pytest.mark.parametrize(
    ("lat", "lng"),
    [(90, 180), (-90, -180), (0, 0), (5e-324, -5e-324), (1e-310, 1e-200), (90, 1e-307)],
)
def test_a_request_reaches_a_place_at_extreme_coordinates(marketplace, client, lat, lng):
    pin = {"lat": lat, "lng": lng}
    place_body = pin | {"name": "Hut", "address": "Camp 1", "max_guests": 2}
    request_body = AREA | DATES | pin | {"budget_minor": 8500}

    client.post("/places", place_body, "application/json", headers=marketplace.get_headers("host"))
    response = client.post(
        "/requests", request_body, "application/json", headers=marketplace.get_headers("traveller")
    )

    assert response.json()["reach_count"] == 1
