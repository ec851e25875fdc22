"""The countries that an account can be in, and their phone numbers."""

from dataclasses import dataclass
from functools import cache

import phonenumbers
from babel import Locale
from django.utils.text import slugify
from phonenumbers import PhoneNumberFormat, PhoneNumberType, ValidationResult

from staycall.core.errors import FieldError
from staycall.core.money import FALLBACK_CURRENCY, get_country_currency

MAX_E164_LENGTH = 16


@dataclass(frozen=True)
class Country:
    code: str
    name: str
    currency: str
    calling_code: int
    example_phone: str


def _build_country(code: str, name: str) -> Country:
    example = phonenumbers.example_number_for_type(code, PhoneNumberType.MOBILE)
    return Country(
        code=code,
        name=name,
        currency=get_country_currency(code) or FALLBACK_CURRENCY,
        calling_code=phonenumbers.country_code_for_region(code),
        example_phone=(
            phonenumbers.format_number(example, PhoneNumberFormat.NATIONAL) if example else ""
        ),
    )


@cache
def get_countries_by_code() -> dict[str, Country]:
    """Return each country that has phone numbers, in order of its English name."""
    names = Locale("en").territories
    codes = sorted(phonenumbers.SUPPORTED_REGIONS, key=lambda code: slugify(names[code]))
    return {code: _build_country(code, names[code]) for code in codes}


def normalize_phone(text: str, country: str) -> str:
    """Return `text` in E.164. Without a calling code it is read as a number in `country`."""
    try:
        number = phonenumbers.parse(text, country or None)
    except phonenumbers.NumberParseException as error:
        raise _build_phone_error() from error
    phone = phonenumbers.format_number(number, PhoneNumberFormat.E164)
    is_possible = (
        phonenumbers.is_possible_number_with_reason(number) == ValidationResult.IS_POSSIBLE
    )
    if not is_possible or len(phone) > MAX_E164_LENGTH:
        raise _build_phone_error()
    return phone


def format_phone(phone: str) -> str:
    """Return the E.164 number `phone` with its country's grouping, or "" for ""."""
    if not phone:
        return ""
    return phonenumbers.format_number(phonenumbers.parse(phone), PhoneNumberFormat.INTERNATIONAL)


def get_phone_country(phone: str) -> str:
    """Return the country of the E.164 number `phone`, or "" if it belongs to none."""
    number = phonenumbers.parse(phone)
    country = phonenumbers.region_code_for_number(number)
    country = country or phonenumbers.region_code_for_country_code(number.country_code or 0)
    return country if country in get_countries_by_code() else ""


def _build_phone_error() -> FieldError:
    return FieldError(
        "phone",
        "Check the number. If it's from another country, start with + and its country code.",
        code="invalid_phone",
    )
