"""What a user other than the host sees of a place. No field here holds private data."""

from functools import cached_property
from typing import Any
from uuid import UUID

from django.conf import settings
from rest_framework import serializers

from staycall.core.row_serializer import RowSerializer
from staycall.places.models import Amenity, PlaceType

# The columns that PlaceReferenceSerializer and PlaceSummarySerializer read. A list loads no others.
PLACE_REFERENCE_FIELDS = ("name", "place_type", "cover_photo_id")
PLACE_SUMMARY_FIELDS = (
    *PLACE_REFERENCE_FIELDS,
    "city_name",
    "max_guests",
    "rating_avg",
    "rating_count",
    "approximate_lat",
    "approximate_lng",
)


# The instance is a photo's id, so that a cover needs no query. The fields describe the output.
class PhotoSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    thumbnail_url = serializers.URLField()
    large_url = serializers.URLField()

    @cached_property
    def directory_url(self) -> str:
        return str(self.context["request"].build_absolute_uri(f"{settings.MEDIA_URL}photos"))

    def to_representation(self, instance: UUID) -> dict[str, Any]:
        """Return the addresses at which `serve_photo` serves the photo whose id is `instance`."""
        url_prefix = f"{self.directory_url}/{instance}"
        return {
            "id": instance,
            "thumbnail_url": f"{url_prefix}-thumbnail.jpg",
            "large_url": f"{url_prefix}-large.jpg",
        }


class PlaceReferenceSerializer(RowSerializer):
    """Enough to name and picture a place in a list."""

    id = serializers.UUIDField()
    name = serializers.CharField()
    place_type = serializers.ChoiceField(PlaceType.choices)
    cover_photo = PhotoSerializer(source="cover_photo_id", allow_null=True)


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
    photos = PhotoSerializer(source="visible_photo_ids", many=True)
