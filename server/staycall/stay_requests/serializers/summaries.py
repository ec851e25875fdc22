"""Output that both sides of a request may see."""

from collections.abc import Sequence

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from staycall.core.row_serializer import RowSerializer
from staycall.core.serializers import CurrencyExponentField
from staycall.stay_requests.models import CloseReason, PlaceResponse, RequestState, ResponseState
from staycall.stay_requests.transitions import ResponseAction, list_allowed_actions


class RequestSummarySerializer(RowSerializer):
    """A request without its pin."""

    id = serializers.UUIDField()
    state = serializers.ChoiceField(RequestState.choices, source="current_state")
    city_name = serializers.CharField(help_text="Empty when no city is near the pin.")
    check_in = serializers.DateField()
    check_out = serializers.DateField()
    night_count = serializers.IntegerField()
    adults = serializers.IntegerField()
    children = serializers.IntegerField()
    budget_minor = serializers.IntegerField()
    total_minor = serializers.IntegerField()
    currency = serializers.CharField()
    currency_exponent = CurrencyExponentField()
    note = serializers.CharField()
    created_at = serializers.DateTimeField()
    expires_at = serializers.DateTimeField()


class ResponseTermsSerializer(RowSerializer):
    """A response's state and price, in the currency of its request."""

    # The context needs `request`, and `unread_counts` by response id.

    id = serializers.UUIDField()
    request_id = serializers.UUIDField()
    place_id = serializers.UUIDField()
    state = serializers.ChoiceField(ResponseState.choices, source="current_state")
    close_reason = serializers.ChoiceField(
        CloseReason.choices, source="current_close_reason", allow_null=True
    )
    counter_minor = serializers.IntegerField(allow_null=True)
    nightly_minor = serializers.IntegerField(help_text="The counter, or else the budget.")
    total_minor = serializers.IntegerField()
    responded_at = serializers.DateTimeField(allow_null=True)
    has_thread = serializers.BooleanField()
    unread_count = serializers.SerializerMethodField()
    allowed_actions = serializers.SerializerMethodField()

    def get_unread_count(self, response: PlaceResponse) -> int:
        return int(self.context["unread_counts"].get(response.id, 0))

    @extend_schema_field(
        serializers.ListField(child=serializers.ChoiceField(ResponseAction.choices))
    )
    def get_allowed_actions(self, response: PlaceResponse) -> Sequence[ResponseAction]:
        role = response.get_role(self.context["request"].user)
        return list_allowed_actions(response.current_state, role)
