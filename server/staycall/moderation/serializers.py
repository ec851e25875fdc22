from typing import Any

from rest_framework import serializers

from staycall.moderation.models import MAX_REPORT_DETAILS_LENGTH, ReportReason, ReportTarget


class ReportInputSerializer(serializers.Serializer[Any]):
    target_type = serializers.ChoiceField(ReportTarget.choices)
    target_id = serializers.UUIDField()
    reason = serializers.ChoiceField(ReportReason.choices)
    details = serializers.CharField(
        required=False, allow_blank=True, max_length=MAX_REPORT_DETAILS_LENGTH
    )


class ReportSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    created_at = serializers.DateTimeField()


class BlockedUserSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="blocked_id")
    display_name = serializers.CharField(source="blocked.display_name")
    blocked_at = serializers.DateTimeField(source="created_at")
