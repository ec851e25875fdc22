"""Currencies. Amounts are integers of minor units, with ISO 4217 exponents."""

from functools import cache

from babel.core import get_global
from babel.numbers import get_territory_currencies
from iso4217 import Currency

# 30 nights of this stay below 2**53, the largest integer that JavaScript holds exactly.
MAX_NIGHTLY_MINOR = 10**13

FALLBACK_CURRENCY = "USD"

_EXPONENTS: dict[str, int] = {
    currency.code: currency.exponent for currency in Currency if currency.exponent is not None
}


def get_currency_exponent(currency: str) -> int:
    return _EXPONENTS[currency]


def get_country_currency(country: str) -> str | None:
    """Return the legal tender of the ISO 3166 `country`; of several, the national one."""
    currencies = [code for code in get_territory_currencies(country) if code in _EXPONENTS]
    national_currencies = [code for code in currencies if code.startswith(country)]
    return next(iter(national_currencies or currencies), None)


@cache
def list_currencies() -> list[str]:
    """Return the codes that are legal tender in some country."""
    return sorted(
        {
            code
            for country in get_global("territory_currencies")
            for code in get_territory_currencies(country)
            if code in _EXPONENTS
        }
    )
