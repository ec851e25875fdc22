import pytest
from rest_framework.test import APIClient

from staycall.accounts.tests.factories import UserFactory
from staycall.core.tests.api import get_error

# Looked up in the bundled database only. The block belongs to a Portuguese university network.
PORTUGUESE_IP_ADDRESS = "193.136.128.1"


@pytest.mark.parametrize("path", ["/geo/cities?query=a", "/geo/ip-city", "/geo/pin?lat=0&lng=0"])
def test_lookups_need_a_token(path):
    assert APIClient().get(path).status_code == 401


def test_city_search_finds_a_local_name(traveller_client):
    response = traveller_client.get("/geo/cities", {"query": "lisboa"})

    assert response.json()[0] == {
        "id": 2267057,
        "name": "Lisbon",
        "region": "",
        "country": "PT",
        "country_name": "Portugal",
        "lat": 38.72509,
        "lng": -9.1498,
    }


def test_city_search_prefers_the_account_country(traveller_client):
    assert traveller_client.get("/geo/cities", {"query": "port"}).json()[0]["name"] == "Porto"


def test_city_search_names_the_state_of_a_us_city(traveller_client):
    assert (
        traveller_client.get("/geo/cities", {"query": "portland"}).json()[0]["region"] == "Oregon"
    )


def test_city_search_rejects_an_overlong_query(traveller_client):
    response = traveller_client.get("/geo/cities", {"query": "a" * 101})

    assert get_error(response) == (400, "max_length", "query")


def test_ip_city_locates_a_public_address(traveller_client):
    city = traveller_client.get("/geo/ip-city", REMOTE_ADDR=PORTUGUESE_IP_ADDRESS).json()["city"]

    assert (round(city["lat"]), round(city["lng"])) == (39, -9)


@pytest.mark.parametrize("ip_address", ["127.0.0.1", "::1", "", "unknown"])
def test_ip_city_is_null_for_a_private_or_malformed_address(traveller_client, ip_address):
    assert traveller_client.get("/geo/ip-city", REMOTE_ADDR=ip_address).json() == {"city": None}


def test_ip_city_ignores_the_forwarded_header_without_a_proxy(traveller_client):
    response = traveller_client.get(
        "/geo/ip-city", headers={"X-Forwarded-For": PORTUGUESE_IP_ADDRESS}
    )

    assert response.json() == {"city": None}


def test_ip_city_reads_the_forwarded_header_behind_a_proxy(traveller_client, settings):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}

    response = traveller_client.get(
        "/geo/ip-city", headers={"X-Forwarded-For": PORTUGUESE_IP_ADDRESS}
    )

    assert response.json()["city"] is not None


def test_pin_details_in_lisbon(traveller_client):
    response = traveller_client.get("/geo/pin", {"lat": 38.7139, "lng": -9.1335})

    assert response.json() == {
        "city_name": "Lisbon",
        "country": "PT",
        "time_zone": "Europe/Lisbon",
        "currency": "EUR",
        "currency_exponent": 2,
        "earliest_check_in": "2027-06-02",
        "latest_check_in": "2028-05-30",
        "latest_check_out": "2028-05-31",
        "earliest_expires_at": "2027-06-01T23:00:00Z",
    }


def test_pin_currency_is_that_of_its_country(traveller_client):
    details = traveller_client.get("/geo/pin", {"lat": 35.69, "lng": 139.7}).json()

    assert (details["currency"], details["currency_exponent"]) == ("JPY", 0)


def test_pin_far_from_any_city_takes_the_account_currency(create_client, db):
    client = create_client(UserFactory(country="GB", currency="GBP"))

    details = client.get("/geo/pin", {"lat": 0, "lng": -30}).json()

    assert (details["city_name"], details["country"], details["currency"]) == (None, None, "GBP")


def test_earliest_check_in_is_tomorrow_at_the_pin(traveller_client):
    details = traveller_client.get("/geo/pin", {"lat": 1.87, "lng": -157.43}).json()

    assert details["earliest_check_in"] == "2027-06-03"


@pytest.mark.parametrize(
    ("pin", "expected"),
    [
        ({"lat": 91, "lng": 0}, (400, "max_value", "lat")),
        ({"lat": 0, "lng": "nan"}, (400, "invalid", "lng")),
        ({"lat": 0}, (400, "required", "lng")),
    ],
)
def test_pin_details_reject_an_invalid_coordinate(traveller_client, pin, expected):
    assert get_error(traveller_client.get("/geo/pin", pin)) == expected
