"""Dates and amounts as pushes and mails word them."""

from datetime import date
from decimal import Decimal

from babel.numbers import format_currency
from django.utils.dateformat import format as format_date

from staycall.core.money import get_currency_exponent


def format_money(amount_minor: int, currency: str) -> str:
    """Return "€85" or "€85.50", with the ISO 4217 exponent rather than the locale's."""
    exponent = get_currency_exponent(currency)
    amount = Decimal(amount_minor).scaleb(-exponent)
    fraction_pattern = f".{'0' * exponent}" if amount % 1 else ""
    return format_currency(
        amount, currency, f"¤#,##0{fraction_pattern}", locale="en", currency_digits=False
    )


def format_date_range(check_in: date, check_out: date) -> str:
    """Return "10–13 Jul" or "30 Jul – 2 Aug"."""
    if check_in.month == check_out.month:
        return f"{check_in.day}–{format_date(check_out, 'j M')}"
    return f"{format_date(check_in, 'j M')} – {format_date(check_out, 'j M')}"
