from babel.numbers import get_currency_name
from django.db import connection
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from staycall.core.money import get_currency_exponent, list_currencies
from staycall.core.serializers import CurrencySerializer, HealthSerializer, ReadinessSerializer
from staycall.core.task_queue import is_broker_reachable


class PublicView(APIView):
    """Base of the views that need no token, and ignore one that is sent."""

    authentication_classes = ()
    permission_classes = (AllowAny,)


class LivenessView(PublicView):
    @extend_schema(operation_id="get_liveness", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Answer while the process runs, without using any other service."""
        return Response({"status": "ok"})


class ReadinessView(PublicView):
    @extend_schema(operation_id="get_readiness", responses=ReadinessSerializer)
    def get(self, request: Request) -> Response:
        """Answer 200 while the database answers, and 503 otherwise."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"is_broker_reachable": is_broker_reachable()})


class CurrencyListView(APIView):
    @extend_schema(operation_id="list_currencies", responses=CurrencySerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(
            [
                {
                    "code": code,
                    "name": get_currency_name(code, locale="en"),
                    "exponent": get_currency_exponent(code),
                }
                for code in list_currencies()
            ]
        )


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    """Give an unknown path, such as one with a malformed id, the API's error shape."""
    error = {"code": "not_found", "detail": "Not found.", "attr": None}
    return JsonResponse({"type": "client_error", "errors": [error]}, status=404)
