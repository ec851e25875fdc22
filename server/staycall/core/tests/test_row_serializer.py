import json
from datetime import date, datetime
from decimal import Decimal
from types import SimpleNamespace
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from rest_framework import serializers

from staycall.accounts.models import Role
from staycall.core.renderers import OrjsonRenderer
from staycall.core.row_serializer import RowSerializer


@pytest.mark.parametrize(
    ("field", "value"),
    [
        (serializers.BooleanField(), False),
        (serializers.CharField(), "Inês 🏠"),
        (serializers.ChoiceField(Role.choices), Role.HOST),
        (serializers.DateField(), date(2027, 7, 10)),
        (serializers.DateTimeField(), datetime(2027, 7, 10, tzinfo=ZoneInfo("Europe/Lisbon"))),
        (serializers.DateTimeField(), datetime(2027, 7, 10, 1, 2, 3, 400, ZoneInfo("UTC"))),
        (serializers.DateTimeField(), None),
        (serializers.FloatField(), Decimal("4.50")),
        (serializers.IntegerField(), 8500),
        (serializers.UUIDField(), uuid4()),
    ],
    ids=lambda argument: type(argument).__name__,
)
def test_rendered_row_equals_the_output_of_a_drf_serializer(field, value):
    row = SimpleNamespace(value=value)
    row_serializer = type("Row", (RowSerializer,), {"value": field})(row)
    drf_serializer = type("Drf", (serializers.Serializer,), {"value": field})(row)

    assert json.loads(OrjsonRenderer().render(row_serializer.data)) == drf_serializer.data
