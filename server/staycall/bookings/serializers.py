from typing import Any

from django.db import models
from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from staycall.accounts.countries import format_phone
from staycall.accounts.models import Role, User
from staycall.accounts.public_serializers import PublicUserSerializer
from staycall.bookings.models import Booking, BookingState
from staycall.bookings.selectors import BookingGroup
from staycall.core.row_serializer import RowSerializer
from staycall.core.serializers import CurrencyExponentField
from staycall.places.public_serializers import PlaceReferenceSerializer
from staycall.reviews.selectors import is_open_for_reviews
from staycall.reviews.serializers import OwnReviewSerializer

MAX_CANCELLATION_REASON_LENGTH = 500


class BookingAction(models.TextChoices):
    CANCEL = "cancel"
    REVIEW = "review"
    REPOST = "repost"


class ReviewPromptQuerySerializer(serializers.Serializer[Any]):
    role = serializers.ChoiceField(Role.choices, required=False, help_text="Omit for both.")


class BookingQuerySerializer(ReviewPromptQuerySerializer):
    group = serializers.ChoiceField(
        BookingGroup.choices, required=False, help_text="`confirmed` is `current` and `upcoming`."
    )


class CancellationInputSerializer(serializers.Serializer[Any]):
    reason = serializers.CharField(
        max_length=MAX_CANCELLATION_REASON_LENGTH, allow_blank=True, required=False
    )
    keep_nights_blocked = serializers.BooleanField(
        required=False, help_text="For a host: keep the freed nights blocked in the calendar."
    )


class BookingSummarySerializer(RowSerializer):
    """A booking in a list. It has no private details, so a cached list never holds any."""

    id = serializers.UUIDField()
    request_id = serializers.UUIDField()
    response_id = serializers.UUIDField()
    place_id = serializers.UUIDField()
    traveller_id = serializers.UUIDField()
    role = serializers.SerializerMethodField(help_text="The caller's side.")
    state = serializers.ChoiceField(BookingState.choices, source="current_state")
    has_started = serializers.SerializerMethodField()
    place = PlaceReferenceSerializer()
    city_name = serializers.CharField(source="place.city_name")
    traveller = PublicUserSerializer()
    check_in = serializers.DateField()
    check_out = serializers.DateField()
    night_count = serializers.IntegerField()
    adults = serializers.IntegerField(source="request.adults")
    children = serializers.IntegerField(source="request.children")
    nightly_minor = serializers.IntegerField()
    total_minor = serializers.IntegerField()
    currency = serializers.CharField()
    currency_exponent = CurrencyExponentField()
    reviews_close_on = serializers.DateField(help_text="Reviews close and publish at 00:00.")
    allowed_actions = serializers.SerializerMethodField()

    @property
    def viewer(self) -> User:
        user: User = self.context["request"].user
        return user

    @extend_schema_field(serializers.ChoiceField(Role.choices))
    def get_role(self, booking: Booking) -> Role:
        return booking.get_role(self.viewer)

    def get_has_started(self, booking: Booking) -> bool:
        return booking.state != BookingState.CANCELLED and booking.starts_at <= timezone.now()

    @extend_schema_field(
        serializers.ListField(child=serializers.ChoiceField(BookingAction.choices))
    )
    def get_allowed_actions(self, booking: Booking) -> list[BookingAction]:
        if booking.is_cancellable:
            return [BookingAction.CANCEL]
        if booking.state == BookingState.CANCELLED and self.get_role(booking) == Role.TRAVELLER:
            return [BookingAction.REPOST]
        if is_open_for_reviews(booking) and all(
            review.author_id != self.viewer.id for review in booking.reviews.all()
        ):
            return [BookingAction.REVIEW]
        return []


class BookingContactSerializer(serializers.Serializer[Any]):
    address = serializers.CharField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    arrival_instructions = serializers.CharField()
    phone = serializers.CharField(help_text="The other side's number, in E.164.")
    formatted_phone = serializers.CharField()


class BookingSerializer(BookingSummarySerializer):
    host = PublicUserSerializer()
    check_in_time = serializers.TimeField(source="place.check_in_time")
    check_out_time = serializers.TimeField(source="place.check_out_time")
    note = serializers.CharField(source="request.note")
    completes_at = serializers.DateTimeField(help_text="`contact` is served until this instant.")
    contact = serializers.SerializerMethodField(help_text="Null unless the state is confirmed.")
    cancelled_at = serializers.DateTimeField(allow_null=True)
    cancelled_by = serializers.ChoiceField(Role.choices, allow_null=True)
    cancellation_reason = serializers.CharField()
    reviews = serializers.SerializerMethodField(
        help_text="The caller's review, and the other side's once it is published."
    )

    @extend_schema_field(BookingContactSerializer(allow_null=True))
    def get_contact(self, booking: Booking) -> dict[str, Any] | None:
        if booking.current_state != BookingState.CONFIRMED:
            return None
        other_side = booking.traveller if self.get_role(booking) == Role.HOST else booking.host
        return {
            "address": booking.place.address,
            "lat": booking.place.lat,
            "lng": booking.place.lng,
            "arrival_instructions": booking.place.arrival_instructions,
            "phone": other_side.phone,
            "formatted_phone": format_phone(other_side.phone),
        }

    @extend_schema_field(OwnReviewSerializer(many=True))
    def get_reviews(self, booking: Booking) -> list[Any]:
        reviews = [
            review
            for review in booking.reviews.all()
            if review.author_id == self.viewer.id or review.is_visible
        ]
        return list(OwnReviewSerializer(reviews, many=True).data) if reviews else []
