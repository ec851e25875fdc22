from uuid import UUID

from django.db.models import Prefetch, QuerySet, prefetch_related_objects
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response

from staycall.accounts.base_views import AuthenticatedRequest, AuthenticatedView
from staycall.accounts.public_serializers import PUBLIC_USER_FIELDS
from staycall.bookings.models import Booking
from staycall.bookings.selectors import list_bookings
from staycall.bookings.serializers import (
    BookingQuerySerializer,
    BookingSerializer,
    BookingSummarySerializer,
    CancellationInputSerializer,
    ReviewPromptQuerySerializer,
)
from staycall.bookings.services import cancel_booking, create_booking
from staycall.core.database import load_by_id, select_related_fields
from staycall.core.serializers import validate_input
from staycall.places.public_serializers import PLACE_REFERENCE_FIELDS
from staycall.reviews.models import Review
from staycall.reviews.selectors import filter_awaiting_review, is_open_for_reviews


def _render_booking(
    request: AuthenticatedRequest, booking_id: UUID, status_code: int = status.HTTP_200_OK
) -> Response:
    bookings = (
        Booking.objects.filter_participant(request.user)
        .select_related("place", "request", "traveller", "host")
        .prefetch_related(
            Prefetch("reviews", Review.objects.select_related("author", "recipient", "place"))
        )
    )
    booking = get_object_or_404(bookings, id=booking_id)
    return Response(BookingSerializer(booking, context={"request": request}).data, status_code)


class BookingPageView(AuthenticatedView):
    def render_bookings(self, bookings: QuerySet[Booking]) -> Response:
        # In one query, PostgreSQL would join all of the account's bookings before the sort.
        page_ids = [booking.id for booking in self.get_page(bookings.only("check_in"))]
        details = select_related_fields(
            Booking.objects.all(),
            place=[*PLACE_REFERENCE_FIELDS, "city_name"],
            request=["adults", "children"],
            traveller=PUBLIC_USER_FIELDS,
        )
        bookings_by_id = load_by_id(details, page_ids)
        page = [bookings_by_id[booking_id] for booking_id in page_ids]
        prefetch_related_objects(list(filter(is_open_for_reviews, page)), "reviews")
        return self.render_page(page, BookingSummarySerializer)


class BookingListView(BookingPageView):
    @extend_schema(
        operation_id="list_bookings",
        parameters=[BookingQuerySerializer],
        responses=BookingSummarySerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = validate_input(BookingQuerySerializer, request.query_params)
        return self.render_bookings(list_bookings(request.user, **query))


class ReviewPromptListView(BookingPageView):
    @extend_schema(
        operation_id="list_bookings_awaiting_review",
        parameters=[ReviewPromptQuerySerializer],
        responses=BookingSummarySerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the stays that the caller can review now."""
        query = validate_input(ReviewPromptQuerySerializer, request.query_params)
        bookings = list_bookings(request.user, **query)
        return self.render_bookings(filter_awaiting_review(bookings, request.user))


class BookingDetailView(AuthenticatedView):
    @extend_schema(operation_id="get_booking", responses=BookingSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return _render_booking(request, id)


class BookResponseView(AuthenticatedView):
    @extend_schema(operation_id="create_booking", request=None, responses={201: BookingSerializer})
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Book an offer. Repeating the call returns the same booking."""
        booking = create_booking(traveller=request.user, response_id=id)
        return _render_booking(request, booking.id, status.HTTP_201_CREATED)


class CancelBookingView(AuthenticatedView):
    @extend_schema(
        operation_id="cancel_booking",
        request=CancellationInputSerializer,
        responses=BookingSerializer,
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        fields = validate_input(CancellationInputSerializer, request.data)
        cancel_booking(user=request.user, booking_id=id, **fields)
        return _render_booking(request, id)
