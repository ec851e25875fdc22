from datetime import timedelta
from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response

from staycall.accounts.base_views import AuthenticatedRequest, AuthenticatedView
from staycall.accounts.models import Role
from staycall.core.pagination import KeysetPagination
from staycall.core.rate_limits import RateLimit
from staycall.core.serializers import IDEMPOTENCY_KEY_PARAMETER, get_idempotency_key, validate_input
from staycall.messaging.rules import has_confirmed_booking
from staycall.messaging.selectors import filter_thread_responses, list_messages, list_threads
from staycall.messaging.serializers import (
    MessageInputSerializer,
    MessageQuerySerializer,
    MessageSerializer,
    ReadPositionInputSerializer,
    ThreadDetailSerializer,
    ThreadQuerySerializer,
    ThreadSummarySerializer,
)
from staycall.messaging.services import mark_thread_read, send_message

MESSAGE_LIMIT = RateLimit(
    code="message_limit",
    max_count=60,
    window=timedelta(minutes=1),
    message="You can send 60 messages a minute. Wait a moment and try again.",
)


class ThreadListView(AuthenticatedView):
    @extend_schema(
        operation_id="list_threads",
        parameters=[ThreadQuerySerializer],
        responses=ThreadSummarySerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """Your threads in one role, the latest message first."""
        role = Role(validate_input(ThreadQuerySerializer, request.query_params)["role"])
        page = self.get_page(list_threads(request.user, role))
        return self.render_page(page, ThreadSummarySerializer, role=role)


class ThreadDetailView(AuthenticatedView):
    @extend_schema(operation_id="get_thread", responses=ThreadDetailSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        responses = filter_thread_responses(request.user).select_related("place")
        response = get_object_or_404(responses, id=id)
        role = response.get_role(request.user)
        unread_count = response.thread.count_unread(role) if response.has_thread else 0
        context = {"request": request, "unread_counts": {response.id: unread_count}}
        return Response(ThreadDetailSerializer(response, context=context).data)


class ThreadReadView(AuthenticatedView):
    @extend_schema(
        operation_id="mark_thread_read",
        request=ReadPositionInputSerializer,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        response = get_object_or_404(filter_thread_responses(request.user), id=id)
        data = validate_input(ReadPositionInputSerializer, request.data)
        mark_thread_read(reader=request.user, response=response, sequence=data["sequence"])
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
        parameters=[MessageQuerySerializer],
        responses=MessageSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """A thread's messages, newest first. `next` leads to older ones."""
        response = get_object_or_404(filter_thread_responses(request.user), id=id)
        query = validate_input(MessageQuerySerializer, request.query_params)
        page = self.get_page(list_messages(response, **query))
        visibility = {"are_contacts_visible": has_confirmed_booking(response)}
        rendered_page = self.render_page(page, MessageSerializer, **visibility)
        return Response({**rendered_page.data, **visibility})

    @extend_schema(
        operation_id="send_message",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=MessageInputSerializer,
        responses={201: MessageSerializer},
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Phone numbers and e-mail addresses are masked unless a booking is confirmed."""
        MESSAGE_LIMIT.consume(request.user.id)
        data = validate_input(MessageInputSerializer, request.data)
        message = send_message(
            sender=request.user,
            response_id=id,
            body=data["body"],
            idempotency_key=get_idempotency_key(request),
        )
        are_contacts_visible = has_confirmed_booking(message.thread.response)
        context = {"request": request, "are_contacts_visible": are_contacts_visible}
        serializer = MessageSerializer(message, context=context)
        return Response(serializer.data, status=status.HTTP_201_CREATED)
