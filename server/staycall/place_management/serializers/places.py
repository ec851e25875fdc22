from typing import Any

from rest_framework import serializers

from staycall.core.errors import FieldError
from staycall.core.serializers import LatitudeField, LongitudeField
from staycall.places.models import MAX_PLACE_NAME_LENGTH, Amenity, Place, PlaceType
from staycall.places.public_serializers import PlaceDetailSerializer, PlaceReferenceSerializer

# Larger than any party, so that a hostel or villa can state its true size.
MAX_GUESTS = 50
MAX_ROOM_OR_BED_COUNT = 50


class PlaceInputSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_PLACE_NAME_LENGTH)
    description = serializers.CharField(max_length=2000, allow_blank=True, required=False)
    place_type = serializers.ChoiceField(PlaceType.choices, required=False)
    lat = LatitudeField()
    lng = LongitudeField()
    address = serializers.CharField(max_length=300)
    arrival_instructions = serializers.CharField(max_length=2000, allow_blank=True, required=False)
    max_guests = serializers.IntegerField(min_value=1, max_value=MAX_GUESTS)
    bedroom_count = serializers.IntegerField(
        min_value=0, max_value=MAX_ROOM_OR_BED_COUNT, required=False, help_text="0 for a studio."
    )
    bed_count = serializers.IntegerField(
        min_value=1, max_value=MAX_ROOM_OR_BED_COUNT, required=False
    )
    amenities = serializers.ListField(
        child=serializers.ChoiceField(Amenity.choices), max_length=len(Amenity), required=False
    )
    check_in_time = serializers.TimeField(required=False)
    check_out_time = serializers.TimeField(required=False)
    active = serializers.BooleanField(required=False)

    def validate_amenities(self, amenities: list[str]) -> list[str]:
        return [amenity for amenity in Amenity.values if amenity in amenities]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("lat" in attrs) != ("lng" in attrs):
            missing_field = "lng" if "lat" in attrs else "lat"
            raise FieldError(missing_field, "Send lat and lng together.", code="required")
        return attrs


class PlaceDuplicateInputSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_PLACE_NAME_LENGTH, required=False)


class PlaceListQuerySerializer(serializers.Serializer[Any]):
    search = serializers.CharField(max_length=100, allow_blank=True, required=False)
    active = serializers.BooleanField(allow_null=True, required=False)


class OwnPlaceSummarySerializer(PlaceReferenceSerializer):
    city_name = serializers.CharField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    address = serializers.CharField()
    max_guests = serializers.IntegerField()
    currency = serializers.CharField()
    active = serializers.BooleanField()
    is_hidden = serializers.SerializerMethodField(help_text="Hidden by staff, so it stays paused.")
    rating_avg = serializers.FloatField(allow_null=True)
    rating_count = serializers.IntegerField()

    def get_is_hidden(self, place: Place) -> bool:
        return place.hidden_at is not None


class OwnPlaceSerializer(OwnPlaceSummarySerializer, PlaceDetailSerializer):
    arrival_instructions = serializers.CharField()
    has_confirmed_booking = serializers.BooleanField(
        help_text="While true, the pin cannot move and the place cannot be deleted."
    )
    created_at = serializers.DateTimeField()


class PlaceCountsSerializer(serializers.Serializer[Any]):
    active_count = serializers.IntegerField()
    paused_count = serializers.IntegerField()
