import pytest

from staycall.core.tests.api import get_error

PATH = "/notifications/preferences"


def test_every_push_is_on_by_default(create_client, host):
    assert create_client(host).get(PATH).json() == {
        "push_new_requests": True,
        "push_offers": True,
        "push_bookings": True,
        "push_messages": True,
        "push_reviews": True,
        "quiet_hours_enabled": False,
        "quiet_hours_start": "22:00:00",
        "quiet_hours_end": "08:00:00",
        "time_zone": "UTC",
        "minimum_budget_minor": None,
        "currency": "EUR",
        "currency_exponent": 2,
    }


def test_update_keeps_the_fields_that_it_omits(create_client, host):
    client = create_client(host)
    client.patch(PATH, {"push_reviews": False})

    preferences = client.patch(PATH, {"minimum_budget_minor": 6000}).json()

    assert (preferences["push_reviews"], preferences["minimum_budget_minor"]) == (False, 6000)


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("time_zone", "Mars/Olympus", "unknown_time_zone"),
        ("quiet_hours_end", "22:00", "empty_quiet_hours"),
        ("quiet_hours_start", "25:00", "invalid"),
        ("minimum_budget_minor", 0, "min_value"),
        ("minimum_budget_minor", 10**20, "max_value"),
    ],
)
def test_invalid_preference_is_a_field_error(create_client, host, field, value, code):
    response = create_client(host).patch(PATH, {field: value})

    assert get_error(response) == (400, code, field)
