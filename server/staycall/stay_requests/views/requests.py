from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response

from staycall.accounts.base_views import AuthenticatedRequest, AuthenticatedView
from staycall.bookings.models import Booking
from staycall.core.serializers import IDEMPOTENCY_KEY_PARAMETER, get_idempotency_key, validate_input
from staycall.places.public_serializers import PLACE_REFERENCE_FIELDS
from staycall.stay_requests.models import StayRequest
from staycall.stay_requests.selectors.requests import count_responses, list_requests_by_state
from staycall.stay_requests.serializers.requests import (
    StayRequestInputSerializer,
    StayRequestSerializer,
)
from staycall.stay_requests.services.closing import cancel_request
from staycall.stay_requests.services.creation import create_request

_BOOKING_FIELDS = ("request", "state", "completes_at", "nightly_minor", "total_minor")


def _load_bookings(stay_requests: list[StayRequest]) -> None:
    requests_by_id = {request.id: request for request in stay_requests}
    bookings = (
        Booking.objects.filter(request_id__any=list(requests_by_id))
        .select_related("place")
        .only(*_BOOKING_FIELDS, *(f"place__{name}" for name in PLACE_REFERENCE_FIELDS))
    )
    for booking in bookings:
        requests_by_id[booking.request_id].booking = booking


class _RequestView(AuthenticatedView):
    def render_request(self, stay_request: StayRequest, *, status_code: int = 200) -> Response:
        context = {"request": self.request, "response_counts": count_responses([stay_request])}
        return Response(StayRequestSerializer(stay_request, context=context).data, status_code)


class RequestListView(_RequestView):
    @extend_schema(operation_id="list_requests", responses=StayRequestSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the user's requests: open, booked, expired, then cancelled."""
        page = self.get_page(list_requests_by_state(request.user))
        _load_bookings(page)
        return self.render_page(page, StayRequestSerializer, response_counts=count_responses(page))

    @extend_schema(
        operation_id="create_request",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=StayRequestInputSerializer,
        responses={201: StayRequestSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Send a request to every matching place."""
        stay_request = create_request(
            traveller=request.user,
            idempotency_key=get_idempotency_key(request),
            **validate_input(StayRequestInputSerializer, request.data),
        )
        return self.render_request(stay_request, status_code=status.HTTP_201_CREATED)


class RequestDetailView(_RequestView):
    @extend_schema(operation_id="get_request", responses=StayRequestSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return self.render_request(get_object_or_404(StayRequest, id=id, traveller=request.user))


class RequestCancelView(_RequestView):
    @extend_schema(operation_id="cancel_request", request=None, responses=StayRequestSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return self.render_request(cancel_request(traveller=request.user, request_id=id))
