from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from staycall.accounts.models import Role
from staycall.accounts.public_serializers import PublicUserSerializer
from staycall.core.serializers import NightlyAmountField
from staycall.places.models import PlaceType
from staycall.places.public_serializers import PlaceDetailSerializer, PlaceSummarySerializer
from staycall.stay_requests.models import PlaceResponse
from staycall.stay_requests.selectors.responses import (
    ResponseGroup,
    ResponseSort,
    calculate_host_distance_km,
    calculate_traveller_distance_km,
)
from staycall.stay_requests.serializers.summaries import (
    RequestSummarySerializer,
    ResponseTermsSerializer,
)


class ResponseListQuerySerializer(serializers.Serializer[Any]):
    group = serializers.ChoiceField(
        ResponseGroup.choices,
        required=False,
        help_text="By default, every place that answered or wrote.",
    )
    sort = serializers.ChoiceField(ResponseSort.choices, default=ResponseSort.PRICE.value)
    place_type = serializers.ChoiceField(PlaceType.choices, required=False)


class CounterInputSerializer(serializers.Serializer[Any]):
    counter_minor = NightlyAmountField()


class OfferSerializer(ResponseTermsSerializer):
    """A response in its traveller's list."""

    place = PlaceSummarySerializer()
    distance_km = serializers.SerializerMethodField()

    def get_distance_km(self, response: PlaceResponse) -> float:
        return calculate_traveller_distance_km(response)


class PublicHostSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    display_name = serializers.CharField()


class ResponseDetailSerializer(ResponseTermsSerializer):
    """A response as either side sees it."""

    role = serializers.SerializerMethodField()
    request = RequestSummarySerializer()
    place = PlaceDetailSerializer()
    host = PublicHostSerializer()
    traveller = PublicUserSerializer(source="request.traveller")
    distance_km = serializers.SerializerMethodField()
    booking_id = serializers.UUIDField(allow_null=True)

    @extend_schema_field(serializers.ChoiceField(Role.choices))
    def get_role(self, response: PlaceResponse) -> Role:
        return response.get_role(self.context["request"].user)

    def get_distance_km(self, response: PlaceResponse) -> float:
        if self.get_role(response) == Role.HOST:
            return calculate_host_distance_km(response)
        return calculate_traveller_distance_km(response)
