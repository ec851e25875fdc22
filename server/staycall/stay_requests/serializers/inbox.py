from typing import Any

from rest_framework import serializers

from staycall.accounts.public_serializers import PublicUserSerializer
from staycall.core.errors import FieldError
from staycall.core.row_serializer import RowSerializer
from staycall.core.serializers import NightlyAmountField
from staycall.places.public_serializers import PlaceReferenceSerializer
from staycall.stay_requests.models import PlaceResponse
from staycall.stay_requests.selectors.inbox import InboxCard, InboxSort
from staycall.stay_requests.selectors.responses import calculate_host_distance_km
from staycall.stay_requests.selectors.summaries import MAX_RESPONSES_PER_CARD, InboxStatus
from staycall.stay_requests.serializers.summaries import (
    RequestSummarySerializer,
    ResponseTermsSerializer,
)
from staycall.stay_requests.transitions import ResponseAction

MAX_ANSWERS_PER_CALL = 1000
MAX_PASSED_REQUESTS_PER_CALL = 200

_LAST_COUNTER_HELP = "The place's latest counter in the request's currency."

ANSWER_ACTIONS = [
    action.value for action in (ResponseAction.ACCEPT, ResponseAction.COUNTER, ResponseAction.PASS)
]


class InboxQuerySerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(InboxStatus.choices, required=False)
    place_id = serializers.UUIDField(required=False)
    sort = serializers.ChoiceField(InboxSort.choices, default=InboxSort.NEWEST.value)


class AnswerInputSerializer(serializers.Serializer[Any]):
    response_id = serializers.UUIDField()
    action = serializers.ChoiceField(ANSWER_ACTIONS)
    counter_minor = NightlyAmountField(required=False, help_text="Only with `counter`.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if (attrs["action"] == ResponseAction.COUNTER) != ("counter_minor" in attrs):
            raise FieldError(
                "counter_minor",
                "Send counter_minor with the counter action, and with no other.",
                code="invalid",
            )
        return attrs


class AnswerBatchInputSerializer(serializers.Serializer[Any]):
    answers = serializers.ListField(
        child=AnswerInputSerializer(), min_length=1, max_length=MAX_ANSWERS_PER_CALL
    )

    def validate_answers(self, answers: list[dict[str, Any]]) -> list[dict[str, Any]]:
        if len({answer["response_id"] for answer in answers}) < len(answers):
            raise serializers.ValidationError("Each response_id can appear once.", "duplicate")
        return answers


class PassBatchInputSerializer(serializers.Serializer[Any]):
    request_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_PASSED_REQUESTS_PER_CALL
    )


class InboxPlaceSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()


class InboxResponseSerializer(ResponseTermsSerializer):
    place = PlaceReferenceSerializer()
    distance_km = serializers.SerializerMethodField(help_text="To the pin, rounded to 0.5 km.")

    def get_distance_km(self, response: PlaceResponse) -> float:
        return calculate_host_distance_km(response)


class HostResponseSerializer(InboxResponseSerializer):
    booking_id = serializers.UUIDField(allow_null=True)
    last_counter_minor = serializers.IntegerField(allow_null=True, help_text=_LAST_COUNTER_HELP)


class PendingResponseSerializer(RowSerializer):
    id = serializers.UUIDField()
    place_name = serializers.CharField()
    place_currency = serializers.CharField()
    last_counter_minor = serializers.IntegerField(allow_null=True, help_text=_LAST_COUNTER_HELP)


class InboxRequestSerializer(RowSerializer):
    request_id = serializers.UUIDField(source="request.id")
    request = RequestSummarySerializer()
    traveller = PublicUserSerializer(source="request.traveller")
    place_count = serializers.IntegerField(help_text="The host's places that the request reached.")
    pending_count = serializers.IntegerField()
    offer_count = serializers.IntegerField()
    unread_count = serializers.SerializerMethodField(help_text="Of unlisted responses too.")
    responses = InboxResponseSerializer(
        many=True, help_text=f"The first {MAX_RESPONSES_PER_CARD}, those with messages first."
    )

    def get_unread_count(self, card: InboxCard) -> int:
        return int(self.context["request_unread_counts"][card.request.id])
