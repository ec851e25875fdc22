from collections import Counter
from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response

from staycall.accounts.base_views import AuthenticatedRequest, AuthenticatedView
from staycall.accounts.models import User
from staycall.accounts.public_serializers import PUBLIC_USER_FIELDS
from staycall.core.database import load_related, select_related_fields
from staycall.core.pagination import KeysetPagination
from staycall.core.serializers import validate_input
from staycall.messaging.selectors import (
    get_unread_counts,
    list_host_unread_counts,
    list_threaded_ids,
)
from staycall.places.models import Place
from staycall.places.public_serializers import PLACE_REFERENCE_FIELDS
from staycall.stay_requests.models import StayRequest
from staycall.stay_requests.selectors.inbox import (
    InboxCard,
    build_inbox_cards,
    build_place_cards,
    build_request_card,
    filter_host_responses,
    filter_received_requests,
    list_host_responses,
    list_inbox_entries,
    list_pending_responses,
)
from staycall.stay_requests.serializers.inbox import (
    AnswerBatchInputSerializer,
    HostResponseSerializer,
    InboxPlaceSerializer,
    InboxQuerySerializer,
    InboxRequestSerializer,
    PassBatchInputSerializer,
    PendingResponseSerializer,
)
from staycall.stay_requests.services.answers import Answer, answer_responses, pass_requests
from staycall.stay_requests.transitions import ResponseAction

_PLACE_FIELDS = (*PLACE_REFERENCE_FIELDS, "lat", "lng")


def _load_card_context(
    host: User, cards: list[InboxCard], place_id: UUID | None = None, status: str | None = None
) -> dict[str, Any]:
    """Load the places on `cards`, and return the context that their serializer needs."""
    responses = [response for card in cards for response in card.responses]
    load_related(responses, "place", Place.objects.only(*_PLACE_FIELDS))

    unread_counts: dict[UUID, int] = {}
    request_unread_counts = Counter[UUID]()
    # A card lists the responses with a thread first, so a card without one has no messages.
    request_ids = {response.request_id for response in responses if response.has_thread}
    if request_ids:
        all_responses = filter_host_responses(host, place_id, status).filter(
            request__in=request_ids
        )
        for request_id, response_id, count in list_host_unread_counts(all_responses):
            unread_counts[response_id] = count
            request_unread_counts[request_id] += count
    return {"unread_counts": unread_counts, "request_unread_counts": request_unread_counts}


class InboxPagination(KeysetPagination):
    # Each result nests up to MAX_RESPONSES_PER_CARD responses, which outweigh the request.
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
        query = validate_input(InboxQuerySerializer, request.query_params)
        entries = self.get_page(list_inbox_entries(request.user, **query))
        requests = select_related_fields(StayRequest.objects.all(), traveller=PUBLIC_USER_FIELDS)
        load_related(entries, "request", requests)
        if place_id := query.get("place_id"):
            cards = build_place_cards(entries, host=request.user, place_id=place_id)
        else:
            cards = build_inbox_cards(entries, query.get("status"))
        context = _load_card_context(request.user, cards, place_id, query.get("status"))
        return self.render_page(cards, InboxRequestSerializer, **context)


class InboxRequestView(AuthenticatedView):
    @extend_schema(operation_id="get_inbox_request", responses=InboxRequestSerializer)
    def get(self, request: AuthenticatedRequest, request_id: UUID) -> Response:
        """Return a request that reached the caller, also after it has closed."""
        requests = filter_received_requests(request.user).select_related("traveller")
        card = build_request_card(request.user, get_object_or_404(requests, id=request_id))
        context = {"request": request, **_load_card_context(request.user, [card])}
        return Response(InboxRequestSerializer(card, context=context).data)


class HostResponseListView(AuthenticatedView):
    @extend_schema(operation_id="list_host_responses", responses=HostResponseSerializer(many=True))
    def get(self, request: AuthenticatedRequest, request_id: UUID) -> Response:
        """List the caller's responses to a request: booked, pending, offered, then closed."""
        stay_request = get_object_or_404(filter_received_requests(request.user), id=request_id)
        responses = list_host_responses(request.user, stay_request)
        page = self.get_page(select_related_fields(responses, place=_PLACE_FIELDS))
        unread_counts = get_unread_counts(request.user, list_threaded_ids(page))
        return self.render_page(page, HostResponseSerializer, unread_counts=unread_counts)


class PendingResponseListView(AuthenticatedView):
    pagination_class = None

    @extend_schema(
        operation_id="list_pending_responses", responses=PendingResponseSerializer(many=True)
    )
    def get(self, request: AuthenticatedRequest, request_id: UUID) -> Response:
        """List all of the caller's responses to a request that wait for an answer, by name."""
        stay_request = get_object_or_404(filter_received_requests(request.user), id=request_id)
        rows = list_pending_responses(request.user, stay_request)
        return Response(PendingResponseSerializer(rows, many=True).data)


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
