from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from staycall.accounts.base_views import AuthenticatedRequest, AuthenticatedView
from staycall.core.database import load_related
from staycall.core.serializers import validate_input
from staycall.messaging.selectors import get_unread_counts, list_threaded_ids
from staycall.places.models import Place
from staycall.places.public_serializers import PLACE_SUMMARY_FIELDS
from staycall.stay_requests.models import StayRequest
from staycall.stay_requests.selectors.responses import (
    filter_accessible_responses,
    list_request_responses,
)
from staycall.stay_requests.serializers.responses import (
    CounterInputSerializer,
    OfferSerializer,
    ResponseDetailSerializer,
    ResponseListQuerySerializer,
)
from staycall.stay_requests.services.answers import Answer, answer_responses, decline_offer
from staycall.stay_requests.transitions import ResponseAction


class RequestResponseListView(AuthenticatedView):
    @extend_schema(
        operation_id="list_request_responses",
        parameters=[ResponseListQuerySerializer],
        responses=OfferSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """List the places that answered the user's request or wrote about it."""
        query = validate_input(ResponseListQuerySerializer, request.query_params)
        stay_request = get_object_or_404(StayRequest, id=id, traveller=request.user)
        page = self.get_page(list_request_responses(stay_request, **query))
        load_related(page, "place", Place.objects.only(*PLACE_SUMMARY_FIELDS))
        unread_counts = get_unread_counts(request.user, list_threaded_ids(page))
        return self.render_page(page, OfferSerializer, unread_counts=unread_counts)


class _ResponseView(AuthenticatedView):
    def render_response(self, response_id: UUID) -> Response:
        responses = filter_accessible_responses(self.request.user).select_related(
            "request__traveller", "place", "host"
        )
        response = get_object_or_404(responses, id=response_id)
        unread_counts = get_unread_counts(self.request.user, list_threaded_ids([response]))
        context = {"request": self.request, "unread_counts": unread_counts}
        return Response(ResponseDetailSerializer(response, context=context).data)

    def submit_answer(self, answer: Answer) -> Response:
        answer_responses(host=self.request.user, answers=[answer])
        return self.render_response(answer.response_id)


class ResponseDetailView(_ResponseView):
    @extend_schema(operation_id="get_response", responses=ResponseDetailSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return self.render_response(id)


class ResponseAcceptView(_ResponseView):
    @extend_schema(operation_id="accept_response", request=None, responses=ResponseDetailSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Offer the place at the traveller's price."""
        return self.submit_answer(Answer(id, ResponseAction.ACCEPT))


class ResponseCounterView(_ResponseView):
    @extend_schema(
        operation_id="counter_response",
        request=CounterInputSerializer,
        responses=ResponseDetailSerializer,
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Offer the place at another nightly price."""
        data = validate_input(CounterInputSerializer, request.data)
        return self.submit_answer(Answer(id, ResponseAction.COUNTER, data["counter_minor"]))


class ResponsePassView(_ResponseView):
    @extend_schema(operation_id="pass_response", request=None, responses=ResponseDetailSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return self.submit_answer(Answer(id, ResponseAction.PASS))


class ResponseDeclineView(_ResponseView):
    @extend_schema(operation_id="decline_offer", request=None, responses=ResponseDetailSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        decline_offer(traveller=request.user, response_id=id)
        return self.render_response(id)
