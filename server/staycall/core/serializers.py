"""Serializer fields and helpers that several apps share."""

import math
from typing import Any

from drf_spectacular.utils import OpenApiParameter
from rest_framework import serializers
from rest_framework.request import Request

from staycall.core.errors import FieldError
from staycall.core.money import MAX_NIGHTLY_MINOR, get_currency_exponent, list_currencies

MAX_IDEMPOTENCY_KEY_LENGTH = 64
# About 0.1 mm. PostgreSQL raises an underflow error in the trigonometry of far smaller angles.
MIN_NONZERO_DEGREES = 1e-9

IDEMPOTENCY_KEY_PARAMETER = OpenApiParameter(
    "Idempotency-Key",
    location=OpenApiParameter.HEADER,
    description="Repeating a call with the same key returns the record that the first created.",
)


def validate_input(
    serializer_class: type[serializers.Serializer[Any]], data: Any, *, partial: bool = False
) -> Any:
    """Return the validated form of `data`, or raise a 400 with its field errors."""
    serializer = serializer_class(data=data, partial=partial)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data


def get_idempotency_key(request: Request) -> str | None:
    key = request.headers.get("Idempotency-Key")
    if key and (len(key) > MAX_IDEMPOTENCY_KEY_LENGTH or not key.isprintable()):
        raise FieldError(
            "Idempotency-Key",
            f"Idempotency-Key must be at most {MAX_IDEMPOTENCY_KEY_LENGTH} printable characters.",
            code="invalid",
        )
    return key or None


class _DegreesField(serializers.FloatField):
    def to_internal_value(self, data: Any) -> float:
        degrees = super().to_internal_value(data)
        # NaN passes the min_value and max_value comparisons.
        if math.isnan(degrees):
            self.fail("invalid")
        return 0.0 if abs(degrees) < MIN_NONZERO_DEGREES else degrees


class LatitudeField(_DegreesField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-90, max_value=90, **kwargs)


class LongitudeField(_DegreesField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-180, max_value=180, **kwargs)


class NightlyAmountField(serializers.IntegerField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=1, max_value=MAX_NIGHTLY_MINOR, **kwargs)


class CurrencyField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        currency = super().to_internal_value(data).upper()
        if currency not in list_currencies():
            raise serializers.ValidationError(
                "Use the ISO 4217 code of a current currency, such as EUR.", code="unknown_currency"
            )
        return currency


class CurrencyExponentField(serializers.IntegerField):
    """Outputs the number of decimal places of the currency code at `source`."""

    def __init__(self, *, source: str = "currency", **kwargs: Any) -> None:
        super().__init__(source=source, **{**kwargs, "read_only": True})

    def to_representation(self, value: Any) -> int:
        return get_currency_exponent(value)


class CurrencySerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    name = serializers.CharField()
    exponent = serializers.IntegerField()


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.CharField()


class ReadinessSerializer(serializers.Serializer[Any]):
    is_broker_reachable = serializers.BooleanField(
        help_text="Without the broker the API works, and notifications wait."
    )
