from typing import Any

from rest_framework import serializers

from staycall.core.row_serializer import RowSerializer
from staycall.reviews.models import MAX_REVIEW_LENGTH, MAX_STARS, MIN_STARS, ReviewSubject


class ReviewInputSerializer(serializers.Serializer[Any]):
    stars = serializers.IntegerField(min_value=MIN_STARS, max_value=MAX_STARS)
    body = serializers.CharField(max_length=MAX_REVIEW_LENGTH, allow_blank=True, required=False)


class OwnReviewQuerySerializer(serializers.Serializer[Any]):
    direction = serializers.ChoiceField(["received", "written"], default="received")


class ReviewSerializer(RowSerializer):
    id = serializers.UUIDField()
    author_id = serializers.UUIDField()
    author_name = serializers.CharField(source="author.display_name")
    subject = serializers.ChoiceField(ReviewSubject.choices)
    stars = serializers.IntegerField()
    body = serializers.CharField()
    written_at = serializers.DateTimeField()
    published_at = serializers.DateTimeField(source="current_published_at", allow_null=True)


class OwnReviewSerializer(ReviewSerializer):
    """A review as the two sides of its booking see it."""

    booking_id = serializers.UUIDField()
    place_name = serializers.CharField(source="place.name")
    recipient_name = serializers.CharField(source="recipient.display_name")
    publishes_on = serializers.DateField(source="booking.reviews_close_on")
    is_hidden = serializers.BooleanField(help_text="Staff removed it; only its author sees it.")
