from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response

from staycall.accounts.base_views import AuthenticatedRequest, AuthenticatedView
from staycall.accounts.models import Role
from staycall.core.pagination import KeysetPagination
from staycall.core.serializers import IDEMPOTENCY_KEY_PARAMETER, get_idempotency_key, validate_input
from staycall.messaging import selectors, serializers, services
from staycall.messaging.rules import has_confirmed_booking
from staycall.places.public_serializers import prefetch_visible_photos


class ThreadListView(AuthenticatedView):
    @extend_schema(
        operation_id="list_threads",
        parameters=[serializers.ThreadQuerySerializer],
        responses=serializers.ThreadSummarySerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """Your threads in one role, the latest message first."""
        role = Role(validate_input(serializers.ThreadQuerySerializer, request.query_params)["role"])
        page = self.get_page(selectors.list_threads(request.user, role))
        return self.render_page(page, serializers.ThreadSummarySerializer, role=role)


class ThreadDetailView(AuthenticatedView):
    @extend_schema(operation_id="get_thread", responses=serializers.ThreadDetailSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        responses = (
            selectors.filter_thread_responses(request.user)
            .select_related("place")
            .prefetch_related(prefetch_visible_photos("place__photos"))
        )
        response = get_object_or_404(responses, id=id)
        role = response.get_role(request.user)
        unread_count = response.thread.count_unread(role) if response.has_thread else 0
        context = {"request": request, "unread_counts": {response.id: unread_count}}
        return Response(serializers.ThreadDetailSerializer(response, context=context).data)


class ThreadReadView(AuthenticatedView):
    @extend_schema(
        operation_id="mark_thread_read",
        request=serializers.ReadPositionSerializer,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        response = get_object_or_404(selectors.filter_thread_responses(request.user), id=id)
        data = validate_input(serializers.ReadPositionSerializer, request.data)
        services.mark_thread_read(reader=request.user, response=response, sequence=data["sequence"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class MessagePagination(KeysetPagination):
    page_size = 50

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        page_schema = super().get_paginated_response_schema(schema)
        page_schema["required"].append("are_contacts_visible")
        page_schema["properties"]["are_contacts_visible"] = {
            "type": "boolean",
            "description": "True while a booking is confirmed. When it turns false, discard the "
            "messages fetched earlier: they may hold contacts that are now masked.",
        }
        return page_schema


class MessageListView(AuthenticatedView):
    pagination_class = MessagePagination

    @extend_schema(
        operation_id="list_messages",
        parameters=[serializers.MessageQuerySerializer],
        responses=serializers.MessageSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """A thread's messages, newest first. `next` leads to older ones."""
        response = get_object_or_404(selectors.filter_thread_responses(request.user), id=id)
        query = validate_input(serializers.MessageQuerySerializer, request.query_params)
        page = self.get_page(selectors.list_messages(response, **query))
        visibility = {"are_contacts_visible": has_confirmed_booking(response)}
        rendered_page = self.render_page(page, serializers.MessageSerializer, **visibility)
        return Response({**rendered_page.data, **visibility})

    @extend_schema(
        operation_id="send_message",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=serializers.MessageInputSerializer,
        responses={201: serializers.MessageSerializer},
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Phone numbers and e-mail addresses are masked unless a booking is confirmed."""
        services.MESSAGE_RATE_LIMIT.consume(request.user.id)
        data = validate_input(serializers.MessageInputSerializer, request.data)
        message = services.send_message(
            sender=request.user,
            response_id=id,
            body=data["body"],
            idempotency_key=get_idempotency_key(request),
        )
        are_contacts_visible = has_confirmed_booking(message.thread.response)
        context = {"request": request, "are_contacts_visible": are_contacts_visible}
        serializer = serializers.MessageSerializer(message, context=context)
        return Response(serializer.data, status=status.HTTP_201_CREATED)
