"""OpenAPI descriptions that every operation shares: the error shape and times of day."""

from typing import Any

from drf_spectacular.contrib.knox_auth_token import KnoxTokenScheme
from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers


class ErrorDetailSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    detail = serializers.CharField()
    attr = serializers.CharField(allow_null=True, help_text="The invalid input field, if any.")


class ErrorResponseSerializer(serializers.Serializer[Any]):
    type = serializers.CharField(help_text="validation_error, client_error or server_error.")
    errors = ErrorDetailSerializer(many=True)  # type: ignore[assignment]


class ErrorAwareSchema(AutoSchema):
    def _get_response_bodies(self, direction: Any = "response") -> dict[str, Any]:
        error = self.resolve_serializer(ErrorResponseSerializer, direction)
        return {
            **super()._get_response_bodies(direction),
            "4XX": {
                "description": "The request was refused.",
                "content": {"application/json": {"schema": error.ref}},
            },
        }


class BearerTokenScheme(KnoxTokenScheme):
    target_class = "staycall.accounts.authentication.BearerTokenAuthentication"


class LocalTimeFieldExtension(OpenApiSerializerFieldExtension):
    """A TimeField has no UTC offset, which the default format `time` requires."""

    target_class = serializers.TimeField

    def map_serializer_field(self, auto_schema: AutoSchema, direction: Any) -> dict[str, Any]:
        return {
            "type": "string",
            "format": "time-local",
            "pattern": r"^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]+)?)?$",
        }
