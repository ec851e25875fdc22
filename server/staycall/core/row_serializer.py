from collections.abc import Callable
from copy import copy, deepcopy
from datetime import UTC
from functools import cached_property
from operator import attrgetter, methodcaller
from typing import Any

from django.core.exceptions import ObjectDoesNotExist
from rest_framework import serializers

_Field = serializers.Field[Any, Any, Any, Any]
_Reader = Callable[[Any], Any]

# OrjsonRenderer encodes the values of these fields as they are.
_NATIVE_FIELD_TYPES = {
    serializers.BooleanField,
    serializers.CharField,
    serializers.ChoiceField,
    serializers.DateField,
    serializers.IntegerField,
    serializers.UUIDField,
}


# A docstring here would become the OpenAPI description of each subclass that has none.
# This serializes objects, not dictionaries, and decides once for a page how to read each field.
# DRF does so for every row, which takes most of a list's serialization time.
class RowSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, _Field]:
        # A deep copy runs the field's constructor again, which only a nested serializer needs.
        return {
            name: deepcopy(field) if isinstance(field, serializers.BaseSerializer) else copy(field)
            for name, field in self._declared_fields.items()
        }

    @cached_property
    def context(self) -> dict[str, Any]:
        """DRF walks up to the root serializer on each access, and rows make several."""
        return super().context

    @cached_property
    def readers(self) -> list[tuple[str, _Reader]]:
        return [(name, _build_reader(field)) for name, field in self.fields.items()]

    def to_representation(self, instance: Any) -> dict[str, Any]:
        return {name: read_value(instance) for name, read_value in self.readers}


def _build_reader(field: _Field) -> _Reader:
    """Return the function that maps a row to its value for `field`."""
    if field.source == "*":
        return field.to_representation
    get_value = attrgetter(str(field.source))
    if type(field) in _NATIVE_FIELD_TYPES:
        return get_value

    is_instant = isinstance(field, serializers.DateTimeField)
    represent_value = methodcaller("astimezone", UTC) if is_instant else field.to_representation

    def read_value(row: Any) -> Any:
        try:
            value = get_value(row)
        except ObjectDoesNotExist:
            return None
        return None if value is None else represent_value(value)

    return read_value
