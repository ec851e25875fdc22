from typing import Any
from urllib.parse import urlsplit

from django.conf import settings
from django.urls import reverse
from rest_framework import serializers

from staycall.places.models import (
    CALENDAR_HORIZON_DAYS,
    BlockReason,
    CalendarFeed,
    FeedErrorCode,
    Place,
)


class _NightListField(serializers.ListField):
    child = serializers.DateField()

    def __init__(self) -> None:
        super().__init__(max_length=CALENDAR_HORIZON_DAYS + 1, required=False)


class BlockedDatesInputSerializer(serializers.Serializer[Any]):
    dates_to_block = _NightListField()
    dates_to_unblock = _NightListField()


class BlockedDateSerializer(serializers.Serializer[Any]):
    date = serializers.DateField()
    reason = serializers.ChoiceField(BlockReason.choices)


class CalendarBookingSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    check_in = serializers.DateField()
    check_out = serializers.DateField()
    traveller_name = serializers.CharField(source="traveller.display_name")


class PlaceCalendarSerializer(serializers.Serializer[Any]):
    first_date = serializers.DateField(help_text="Today at the place.")
    last_date = serializers.DateField()
    blocked_dates = BlockedDateSerializer(many=True, help_text="One entry a night and reason.")
    bookings = CalendarBookingSerializer(many=True)


class CalendarFeedInputSerializer(serializers.Serializer[Any]):
    url = serializers.URLField(max_length=2000)

    def validate_url(self, url: str) -> str:
        if urlsplit(url).scheme != "https":
            raise serializers.ValidationError(
                "A calendar link must start with https://.", code="feed_not_https"
            )
        return url


class CalendarFeedSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    hostname = serializers.SerializerMethodField(help_text="The rest of the URL is a secret.")
    is_sync_requested = serializers.BooleanField()
    last_attempt_at = serializers.DateTimeField(allow_null=True)
    last_success_at = serializers.DateTimeField(allow_null=True)
    last_error = serializers.ChoiceField(FeedErrorCode.choices, allow_null=True)
    night_count = serializers.IntegerField()

    def get_hostname(self, feed: CalendarFeed) -> str:
        return (urlsplit(feed.url).hostname or "").removeprefix("www.")


class CalendarSyncSerializer(serializers.Serializer[Any]):
    export_url = serializers.SerializerMethodField()
    feeds = CalendarFeedSerializer(source="calendar_feeds", many=True)

    def get_export_url(self, place: Place) -> str:
        query = {"token": place.calendar_export_token.hex}
        return f"{settings.PUBLIC_URL}{reverse('calendar-export', args=[place.id], query=query)}"
