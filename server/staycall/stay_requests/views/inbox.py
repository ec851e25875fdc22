from typing import Any
from uuid import UUID

from django.db.models import Prefetch, prefetch_related_objects
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response

from staycall.accounts.base_views import AuthenticatedRequest, AuthenticatedView
from staycall.accounts.models import User
from staycall.core.database import select_related_fields
from staycall.core.pagination import KeysetPagination
from staycall.core.serializers import validate_input
from staycall.messaging.selectors import get_unread_counts, list_threaded_ids
from staycall.places.models import Place
from staycall.places.public_serializers import PLACE_REFERENCE_FIELDS
from staycall.places.selectors import load_cover_photos
from staycall.stay_requests.models import PlaceResponse
from staycall.stay_requests.selectors.inbox import (
    build_inbox_cards,
    filter_received_requests,
    list_host_responses,
    list_inbox_requests,
)
from staycall.stay_requests.serializers.inbox import (
    AnswerBatchInputSerializer,
    HostResponseSerializer,
    InboxPlaceSerializer,
    InboxQuerySerializer,
    InboxRequestSerializer,
    PassBatchInputSerializer,
)
from staycall.stay_requests.services.answers import Answer, answer_responses, pass_requests
from staycall.stay_requests.transitions import ResponseAction

_PLACE_FIELDS = (*PLACE_REFERENCE_FIELDS, "lat", "lng", "currency")


def _load_response_context(host: User, responses: list[PlaceResponse]) -> dict[str, Any]:
    """Load the places of `responses`, and return the context that their serializer needs."""
    prefetch_related_objects(responses, Prefetch("place", Place.objects.only(*_PLACE_FIELDS)))
    load_cover_photos([response.place for response in responses])
    return {"unread_counts": get_unread_counts(host, list_threaded_ids(responses))}


class InboxPagination(KeysetPagination):
    # Each result nests up to MAX_RESPONSES_PER_CARD responses, which dominate the response time.
    page_size = 10


class InboxView(AuthenticatedView):
    pagination_class = InboxPagination

    @extend_schema(
        operation_id="list_inbox",
        parameters=[InboxQuerySerializer],
        responses=InboxRequestSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the open requests that reached the caller's places, one result for each request."""
        filters = validate_input(InboxQuerySerializer, request.query_params)
        sort = filters.pop("sort")
        page = self.get_page(list_inbox_requests(request.user, sort=sort, **filters))
        cards = build_inbox_cards(request.user, page, **filters)
        responses = [response for card in cards for response in card.responses]
        context = _load_response_context(request.user, responses)
        return self.render_page(cards, InboxRequestSerializer, **context)


class InboxRequestView(AuthenticatedView):
    @extend_schema(operation_id="get_inbox_request", responses=InboxRequestSerializer)
    def get(self, request: AuthenticatedRequest, request_id: UUID) -> Response:
        """Return a request that reached the caller, also after it has closed."""
        requests = filter_received_requests(request.user).select_related("traveller")
        [card] = build_inbox_cards(request.user, [get_object_or_404(requests, id=request_id)])
        context = {"request": request, **_load_response_context(request.user, card.responses)}
        return Response(InboxRequestSerializer(card, context=context).data)


class HostResponsePagination(KeysetPagination):
    # "Select all" loads every page, and a host can have 1,000 places.
    page_size = 100


class HostResponseListView(AuthenticatedView):
    pagination_class = HostResponsePagination

    @extend_schema(operation_id="list_host_responses", responses=HostResponseSerializer(many=True))
    def get(self, request: AuthenticatedRequest, request_id: UUID) -> Response:
        """List the caller's responses to a request: booked, pending, offered, then closed."""
        stay_request = get_object_or_404(filter_received_requests(request.user), id=request_id)
        responses = list_host_responses(request.user, stay_request)
        page = self.get_page(select_related_fields(responses, place=_PLACE_FIELDS))
        context = _load_response_context(request.user, page)
        return self.render_page(page, HostResponseSerializer, **context)


class InboxPlaceListView(AuthenticatedView):
    pagination_class = None

    @extend_schema(operation_id="list_inbox_places", responses=InboxPlaceSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the name of each of the caller's places, as choices for the `place_id` filter."""
        places = request.user.places.filter(deleted_at=None).order_by("name", "id")
        return Response(InboxPlaceSerializer(places.values("id", "name"), many=True).data)


class AnswerBatchView(AuthenticatedView):
    @extend_schema(
        operation_id="answer_responses", request=AnswerBatchInputSerializer, responses={204: None}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Answer for several places at once. If one answer fails, none is stored."""
        answers = [
            Answer(
                response_id=fields["response_id"],
                action=ResponseAction(fields["action"]),
                counter_minor=fields.get("counter_minor"),
            )
            for fields in validate_input(AnswerBatchInputSerializer, request.data)["answers"]
        ]
        answer_responses(host=request.user, answers=answers)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PassBatchView(AuthenticatedView):
    @extend_schema(
        operation_id="pass_requests", request=PassBatchInputSerializer, responses={204: None}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Pass every pending response of the caller on the given requests."""
        pass_requests(host=request.user, **validate_input(PassBatchInputSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)
