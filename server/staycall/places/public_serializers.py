"""What a user other than the host sees of a place. No field here holds private data."""

from typing import Any

from django.db.models import Prefetch
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from staycall.places.models import Amenity, Place, PlacePhoto, PlaceType


def prefetch_visible_photos(lookup: str) -> Prefetch[Any]:
    """Return the prefetch that these serializers need; `lookup` ends in `photos`."""
    return Prefetch(lookup, PlacePhoto.objects.filter(hidden_at=None), to_attr="visible_photos")


class PhotoSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    thumbnail_url = serializers.FileField(source="thumbnail")
    large_url = serializers.FileField(source="large")


class PlaceReferenceSerializer(serializers.Serializer[Any]):
    """Enough to name and picture a place in a list."""

    id = serializers.UUIDField()
    name = serializers.CharField()
    place_type = serializers.ChoiceField(PlaceType.choices)
    cover_photo = serializers.SerializerMethodField()

    @extend_schema_field(PhotoSerializer(allow_null=True))
    def get_cover_photo(self, place: Place) -> dict[str, Any] | None:
        photos = place.visible_photos
        return dict(PhotoSerializer(photos[0], context=self.context).data) if photos else None


class PlaceSummarySerializer(PlaceReferenceSerializer):
    city_name = serializers.CharField()
    max_guests = serializers.IntegerField()
    rating_avg = serializers.FloatField(allow_null=True)
    rating_count = serializers.IntegerField()
    approximate_lat = serializers.FloatField()
    approximate_lng = serializers.FloatField()


class PlaceDetailSerializer(PlaceSummarySerializer):
    description = serializers.CharField()
    bedroom_count = serializers.IntegerField()
    bed_count = serializers.IntegerField()
    amenities = serializers.ListField(child=serializers.ChoiceField(Amenity.choices))
    check_in_time = serializers.TimeField()
    check_out_time = serializers.TimeField()
    photos = PhotoSerializer(source="visible_photos", many=True)
