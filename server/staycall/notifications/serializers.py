from functools import cache
from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

from staycall.accounts.models import Role
from staycall.core.row_serializer import RowSerializer
from staycall.core.serializers import CurrencyExponentField, NightlyAmountField
from staycall.notifications.models import (
    DevicePlatform,
    NotificationKind,
)
from staycall.notifications.selectors import MAX_UNREAD_COUNT

MAX_DEVICE_TOKEN_LENGTH = 255

_list_time_zones = cache(available_timezones)


class NotificationSubjectSerializer(RowSerializer):
    """The facts from which the app words a notification."""

    traveller_name = serializers.CharField()
    place_name = serializers.CharField(allow_null=True)
    city_name = serializers.CharField(help_text="Empty when no city is near the pin.")
    check_in = serializers.DateField()
    check_out = serializers.DateField()
    nightly_minor = serializers.IntegerField(help_text="The offer's price, else the budget.")
    currency = serializers.CharField()
    currency_exponent = CurrencyExponentField()


class NotificationSerializer(RowSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(NotificationKind.choices)
    role = serializers.ChoiceField(Role.choices, help_text="The recipient's side in the request.")
    request_id = serializers.UUIDField()
    response_id = serializers.UUIDField(allow_null=True)
    booking_id = serializers.UUIDField(allow_null=True)
    place_count = serializers.IntegerField(help_text="The places concerned; one of them is named.")
    created_at = serializers.DateTimeField()
    read_at = serializers.DateTimeField(allow_null=True)
    subject = NotificationSubjectSerializer()


class NotificationsReadInputSerializer(serializers.Serializer[Any]):
    newest_id = serializers.UUIDField(
        required=False, help_text="Notifications newer than this one stay unread."
    )


class UnreadThreadCountsSerializer(serializers.Serializer[Any]):
    traveller = serializers.IntegerField()
    host = serializers.IntegerField()


class BadgesSerializer(serializers.Serializer[Any]):
    new_request_count = serializers.IntegerField()
    unread_thread_counts = UnreadThreadCountsSerializer()
    unread_notification_count = serializers.IntegerField(help_text=f"At most {MAX_UNREAD_COUNT}.")


class PreferencesInputSerializer(serializers.Serializer[Any]):
    push_new_requests = serializers.BooleanField()
    push_offers = serializers.BooleanField()
    push_bookings = serializers.BooleanField()
    push_messages = serializers.BooleanField()
    push_reviews = serializers.BooleanField()
    quiet_hours_enabled = serializers.BooleanField()
    quiet_hours_start = serializers.TimeField()
    quiet_hours_end = serializers.TimeField()
    time_zone = serializers.CharField(help_text="IANA name of the quiet hours' zone.")
    minimum_budget_minor = NightlyAmountField(
        allow_null=True, help_text="Applies to requests in the account's currency."
    )

    def validate_time_zone(self, time_zone: str) -> str:
        if time_zone not in _list_time_zones():
            raise serializers.ValidationError(
                "Use the IANA name of a time zone, such as Europe/Lisbon.", code="unknown_time_zone"
            )
        return time_zone


class NotificationPreferencesSerializer(PreferencesInputSerializer):
    currency = serializers.CharField(source="user.currency", read_only=True)
    currency_exponent = CurrencyExponentField(source="user.currency")


class DeviceInputSerializer(serializers.Serializer[Any]):
    token = serializers.CharField(max_length=MAX_DEVICE_TOKEN_LENGTH)
    platform = serializers.ChoiceField(DevicePlatform.choices)
