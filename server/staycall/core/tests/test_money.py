import pytest

from staycall.core.money import get_country_currency, get_currency_exponent


@pytest.mark.parametrize(("currency", "expected"), [("EUR", 2), ("JPY", 0), ("IDR", 2), ("KWD", 3)])
def test_exponent_follows_iso_4217(currency, expected):
    assert get_currency_exponent(currency) == expected


@pytest.mark.parametrize(
    ("country", "expected"), [("PT", "EUR"), ("BG", "EUR"), ("BT", "BTN"), ("AQ", None)]
)
def test_country_has_its_current_national_currency(country, expected):
    assert get_country_currency(country) == expected


def test_currency_list_has_names_and_exponents(create_client, traveller):
    currencies = create_client(traveller).get("/currencies").json()

    assert {"code": "JPY", "name": "Japanese Yen", "exponent": 0} in currencies
