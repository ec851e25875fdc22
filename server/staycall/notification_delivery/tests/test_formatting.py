import pytest

from staycall.notification_delivery.formatting import format_money


@pytest.mark.parametrize(
    ("amount_minor", "currency", "expected"),
    [
        (120000, "EUR", "€1,200"),
        (8550, "EUR", "€85.50"),
        (12000, "JPY", "¥12,000"),
        (100000000, "IDR", "IDR1,000,000"),
        (1500, "KWD", "KWD1.500"),
    ],
)
def test_money_uses_the_iso_exponent(amount_minor, currency, expected):
    assert format_money(amount_minor, currency) == expected
