"""OpenAPI description of the one error shape that every operation shares."""

from typing import Any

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
