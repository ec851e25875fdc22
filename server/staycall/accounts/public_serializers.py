from rest_framework import serializers

from staycall.core.row_serializer import RowSerializer

# The columns that PublicUserSerializer reads. A list loads no others.
PUBLIC_USER_FIELDS = ("display_name", "rating_avg", "rating_count")


class PublicUserSerializer(RowSerializer):
    """All that one user sees of another without a confirmed booking."""

    id = serializers.UUIDField()
    display_name = serializers.CharField()
    rating_avg = serializers.FloatField(allow_null=True, help_text="The rating as a guest.")
    rating_count = serializers.IntegerField()
