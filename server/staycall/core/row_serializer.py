from collections.abc import Callable
from functools import cached_property
from operator import attrgetter
from typing import Any

from rest_framework import serializers

_Function = Callable[[Any], Any]


# A docstring here would become the OpenAPI description of each subclass that has none.
# This serializes objects, not dictionaries, and looks each field up once for a page. DRF does so
# for every row, which takes half of a list's serialization time.
class RowSerializer(serializers.Serializer[Any]):
    @cached_property
    def columns(self) -> list[tuple[str, _Function, _Function]]:
        return [
            (name, _build_getter(field), field.to_representation)
            for name, field in self.fields.items()
        ]

    def to_representation(self, instance: Any) -> dict[str, Any]:
        row = {}
        for name, get_value, represent_value in self.columns:
            value = get_value(instance)
            row[name] = None if value is None else represent_value(value)
        return row


def _build_getter(field: serializers.Field[Any, Any, Any, Any]) -> _Function:
    # DRF's getter handles `source="*"`, and gives None for a nested relation that does not exist.
    if field.source == "*" or isinstance(field, serializers.BaseSerializer):
        return field.get_attribute
    return attrgetter(str(field.source))
