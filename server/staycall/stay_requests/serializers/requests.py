from typing import Any

from django.db import models
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from staycall.bookings.models import BookingState
from staycall.core.errors import FieldError
from staycall.core.row_serializer import RowSerializer
from staycall.core.serializers import (
    CurrencyField,
    LatitudeField,
    LongitudeField,
    NightlyAmountField,
)
from staycall.places.public_serializers import PlaceReferenceSerializer
from staycall.stay_requests.models import (
    MAX_ADULTS,
    MAX_CHILDREN,
    MAX_NOTE_LENGTH,
    MAX_RADIUS_KM,
    MIN_RADIUS_KM,
    RequestState,
    StayRequest,
)
from staycall.stay_requests.serializers.summaries import RequestSummarySerializer


class RequestAction(models.TextChoices):
    CANCEL = "cancel"
    REPOST = "repost"


class AreaAndPartySerializer(serializers.Serializer[Any]):
    lat = LatitudeField()
    lng = LongitudeField()
    radius_km = serializers.IntegerField(min_value=MIN_RADIUS_KM, max_value=MAX_RADIUS_KM)
    adults = serializers.IntegerField(min_value=1, max_value=MAX_ADULTS, required=False)
    children = serializers.IntegerField(min_value=0, max_value=MAX_CHILDREN, required=False)


class ReachInputSerializer(AreaAndPartySerializer):
    """Without dates any calendar matches, and the party defaults to one adult."""

    check_in = serializers.DateField(required=False)
    check_out = serializers.DateField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("check_in" in attrs) != ("check_out" in attrs):
            missing_field = "check_out" if "check_in" in attrs else "check_in"
            raise FieldError(missing_field, "Give both dates, or neither.", code="required")
        return attrs


class ReachSerializer(serializers.Serializer[Any]):
    reach_count = serializers.IntegerField()
    suggested_radius_km = serializers.IntegerField(
        allow_null=True, help_text="With zero reach, the smallest radius that reaches a place."
    )


class PriceGuideInputSerializer(AreaAndPartySerializer):
    currency = CurrencyField()


class PriceRangeSerializer(serializers.Serializer[Any]):
    low_minor = serializers.IntegerField()
    high_minor = serializers.IntegerField()
    booking_count = serializers.IntegerField()


class PriceGuideSerializer(serializers.Serializer[Any]):
    range = PriceRangeSerializer(allow_null=True, help_text="Null with too few bookings nearby.")


class StayRequestInputSerializer(AreaAndPartySerializer):
    check_in = serializers.DateField()
    check_out = serializers.DateField()
    adults = serializers.IntegerField(min_value=1, max_value=MAX_ADULTS)
    budget_minor = NightlyAmountField()
    currency = CurrencyField(
        required=False, help_text="Defaults to that of the pin's country, or else the account's."
    )
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, required=False)


class ResponseCountsSerializer(RowSerializer):
    offer_count = serializers.IntegerField(help_text="Accepted and countered, and still open.")
    accepted_count = serializers.IntegerField()
    countered_count = serializers.IntegerField()
    passed_count = serializers.IntegerField()
    question_count = serializers.IntegerField(help_text="Pending places that wrote a message.")
    closed_count = serializers.IntegerField(help_text="Declined and withdrawn.")
    answered_count = serializers.IntegerField()
    received_offer_count = serializers.IntegerField(help_text="Offers made, open or not.")
    best_total_minor = serializers.IntegerField(allow_null=True)

    def to_representation(self, instance: StayRequest) -> dict[str, Any]:
        return super().to_representation(self.context["response_counts"][instance.id])


class RequestBookingSerializer(RowSerializer):
    id = serializers.UUIDField()
    state = serializers.ChoiceField(BookingState.choices, source="current_state")
    place = PlaceReferenceSerializer()
    nightly_minor = serializers.IntegerField()
    total_minor = serializers.IntegerField()


class StayRequestSerializer(RequestSummarySerializer):
    """A request as its traveller sees it."""

    # The context needs `request`, and `response_counts` by request id.

    lat = serializers.FloatField()
    lng = serializers.FloatField()
    radius_km = serializers.IntegerField()
    reach_count = serializers.IntegerField()
    counts = ResponseCountsSerializer(source="*")
    booking = RequestBookingSerializer(source="booking_if_booked", allow_null=True)
    allowed_actions = serializers.SerializerMethodField()

    @extend_schema_field(
        serializers.ListField(child=serializers.ChoiceField(RequestAction.choices))
    )
    def get_allowed_actions(self, request: StayRequest) -> list[RequestAction]:
        state = request.current_state
        if state == RequestState.OPEN:
            return [RequestAction.CANCEL]
        if state == RequestState.BOOKED and request.booking.state != BookingState.CANCELLED:
            return []
        return [RequestAction.REPOST]
