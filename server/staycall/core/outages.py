"""How the API reports a service that it cannot use at the moment."""

from typing import Any

from celery import current_app
from django.db import OperationalError, connection
from drf_spectacular.utils import extend_schema
from drf_standardized_errors.handler import ExceptionHandler
from kombu.exceptions import OperationalError as BrokerError
from rest_framework import serializers, status
from rest_framework.exceptions import APIException
from rest_framework.request import Request
from rest_framework.response import Response

from staycall.core.views import PublicView


class ServiceUnavailableError(APIException):
    """503: the call can be repeated. `wait` becomes the Retry-After header."""

    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_detail = "Staycall is busy right now. Please try again in a moment."
    default_code = "temporarily_unavailable"
    wait = 2


class DatabaseOutageExceptionHandler(ExceptionHandler):
    """Answers 503 to a statement or lock timeout, a deadlock, and a lost or refused connection."""

    def convert_known_exceptions(self, exc: Exception) -> Exception:
        if isinstance(exc, OperationalError):
            return ServiceUnavailableError()
        return super().convert_known_exceptions(exc)


class ReadinessSerializer(serializers.Serializer[Any]):
    is_broker_reachable = serializers.BooleanField(
        help_text="Without the broker the API works, and notifications wait."
    )


class ReadinessView(PublicView):
    @extend_schema(operation_id="get_readiness", responses=ReadinessSerializer)
    def get(self, request: Request) -> Response:
        """Answer 200 while the database answers, and 503 otherwise."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"is_broker_reachable": _is_broker_reachable()})


def _is_broker_reachable() -> bool:
    try:
        with current_app.connection_for_write() as broker:
            broker.ensure_connection(max_retries=0)
    except BrokerError:
        return False
    return True
