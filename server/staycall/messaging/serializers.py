from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from staycall.accounts.models import Role
from staycall.accounts.public_serializers import PublicUserSerializer
from staycall.bookings.models import BookingState
from staycall.core.row_serializer import RowSerializer
from staycall.messaging.models import MAX_MESSAGE_LENGTH, Message, Thread
from staycall.messaging.rules import ReadOnlyReason, get_read_only_reason
from staycall.places.public_serializers import PlaceReferenceSerializer
from staycall.stay_requests.models import PlaceResponse, ResponseState
from staycall.stay_requests.serializers.summaries import (
    RequestSummarySerializer,
    ResponseTermsSerializer,
)

MAX_SEQUENCE = 2**31 - 1
PREVIEW_LENGTH = 120


class MessageInputSerializer(serializers.Serializer[Any]):
    body = serializers.CharField(max_length=MAX_MESSAGE_LENGTH)


class MessageQuerySerializer(serializers.Serializer[Any]):
    after = serializers.IntegerField(
        min_value=0,
        max_value=MAX_SEQUENCE,
        default=0,
        help_text="Only messages with a higher sequence.",
    )
    before = serializers.IntegerField(
        min_value=1,
        max_value=MAX_SEQUENCE,
        default=MAX_SEQUENCE,
        help_text="Only messages with a lower sequence.",
    )


class ReadPositionInputSerializer(serializers.Serializer[Any]):
    sequence = serializers.IntegerField(min_value=1, max_value=MAX_SEQUENCE)


class ThreadQuerySerializer(serializers.Serializer[Any]):
    role = serializers.ChoiceField(Role.choices, default=Role.TRAVELLER.value)


class MessageSerializer(RowSerializer):
    # The context needs `request` and `are_contacts_visible`.

    id = serializers.UUIDField()
    sequence = serializers.IntegerField()
    sender_id = serializers.UUIDField()
    body = serializers.SerializerMethodField()
    is_masked = serializers.SerializerMethodField(help_text="`body` has a contact masked.")
    idempotency_key = serializers.SerializerMethodField(help_text="Null unless you sent it.")
    created_at = serializers.DateTimeField()

    def get_body(self, message: Message) -> str:
        return message.unmasked_body if self._is_served_unmasked(message) else message.body

    def get_is_masked(self, message: Message) -> bool:
        return message.has_contacts and not self._is_served_unmasked(message)

    def get_idempotency_key(self, message: Message) -> str | None:
        is_own = message.sender_id == self.context["request"].user.id
        return message.idempotency_key if is_own else None

    def _is_served_unmasked(self, message: Message) -> bool:
        return bool(message.unmasked_body and self.context["are_contacts_visible"])


class ThreadBookingSerializer(RowSerializer):
    id = serializers.UUIDField()
    state = serializers.ChoiceField(BookingState.choices, source="current_state")


class ThreadDetailSerializer(serializers.Serializer[Any]):
    """What a thread is about and who may write in it. It is served before the first message too."""

    # The instance is a PlaceResponse. The context is ResponseTermsSerializer's.

    role = serializers.SerializerMethodField(help_text="Your side in this thread.")
    response = ResponseTermsSerializer(source="*")
    request = RequestSummarySerializer()
    place = PlaceReferenceSerializer()
    booking = ThreadBookingSerializer(allow_null=True)
    other_user = serializers.SerializerMethodField()
    other_read_sequence = serializers.SerializerMethodField(
        help_text="The last message that the other side has read, or 0."
    )
    read_only_reason = serializers.SerializerMethodField()

    @extend_schema_field(serializers.ChoiceField(Role.choices))
    def get_role(self, response: PlaceResponse) -> Role:
        return response.get_role(self.context["request"].user)

    @extend_schema_field(PublicUserSerializer)
    def get_other_user(self, response: PlaceResponse) -> dict[str, Any]:
        is_host = self.get_role(response) == Role.HOST
        user = response.request.traveller if is_host else response.host
        return dict(PublicUserSerializer(user).data)

    def get_other_read_sequence(self, response: PlaceResponse) -> int:
        other_role = Role.TRAVELLER if self.get_role(response) == Role.HOST else Role.HOST
        return response.thread.get_read_sequence(other_role) if response.has_thread else 0

    @extend_schema_field(serializers.ChoiceField(ReadOnlyReason.choices, allow_null=True))
    def get_read_only_reason(self, response: PlaceResponse) -> ReadOnlyReason | None:
        return get_read_only_reason(response)


class MessagePreviewSerializer(RowSerializer):
    sender_id = serializers.UUIDField()
    body = serializers.SerializerMethodField(help_text="The start of the text, always masked.")
    created_at = serializers.DateTimeField()

    def get_body(self, message: Message) -> str:
        return message.body[:PREVIEW_LENGTH]


class ThreadSummarySerializer(RowSerializer):
    # The context needs `role`.

    response_id = serializers.UUIDField()
    response_state = serializers.ChoiceField(ResponseState.choices, source="response.current_state")
    booking = ThreadBookingSerializer(source="response.booking", allow_null=True)
    place = PlaceReferenceSerializer(source="response.place")
    traveller = PublicUserSerializer()
    check_in = serializers.DateField(source="response.request.check_in")
    check_out = serializers.DateField(source="response.request.check_out")
    last_message = MessagePreviewSerializer()
    unread_count = serializers.SerializerMethodField()

    def get_unread_count(self, thread: Thread) -> int:
        return thread.count_unread(self.context["role"])
