from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response

from staycall.accounts.base_views import AuthenticatedRequest, AuthenticatedView
from staycall.core.serializers import validate_input
from staycall.reviews.selectors import (
    list_guest_reviews,
    list_place_reviews,
    list_received_reviews,
    list_written_reviews,
)
from staycall.reviews.serializers import (
    OwnReviewQuerySerializer,
    OwnReviewSerializer,
    ReviewInputSerializer,
    ReviewSerializer,
)
from staycall.reviews.services import create_review
from staycall.stay_requests.selectors.inbox import filter_received_requests
from staycall.stay_requests.selectors.responses import filter_accessible_responses


class BookingReviewsView(AuthenticatedView):
    @extend_schema(
        operation_id="create_review",
        request=ReviewInputSerializer,
        responses={201: OwnReviewSerializer},
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        fields = validate_input(ReviewInputSerializer, request.data)
        review = create_review(author=request.user, booking_id=id, **fields)
        return Response(OwnReviewSerializer(review).data, status=status.HTTP_201_CREATED)


class OwnReviewListView(AuthenticatedView):
    @extend_schema(
        operation_id="list_own_reviews",
        parameters=[OwnReviewQuerySerializer],
        responses=OwnReviewSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = validate_input(OwnReviewQuerySerializer, request.query_params)
        if query["direction"] == "written":
            reviews = list_written_reviews(request.user)
        else:
            reviews = list_received_reviews(request.user)
        return self.render_page(self.get_page(reviews), OwnReviewSerializer)


class PlaceReviewListView(AuthenticatedView):
    @extend_schema(operation_id="list_place_reviews", responses=ReviewSerializer(many=True))
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """List the published reviews of the place behind a response."""
        response = get_object_or_404(filter_accessible_responses(request.user), id=id)
        reviews = list_place_reviews(response.place_id)
        return self.render_page(self.get_page(reviews), ReviewSerializer)


class GuestReviewListView(AuthenticatedView):
    @extend_schema(operation_id="list_guest_reviews", responses=ReviewSerializer(many=True))
    def get(self, request: AuthenticatedRequest, request_id: UUID) -> Response:
        """List the published reviews of the traveller whose request reached the caller."""
        stay_request = get_object_or_404(filter_received_requests(request.user), id=request_id)
        reviews = list_guest_reviews(stay_request.traveller_id)
        return self.render_page(self.get_page(reviews), ReviewSerializer)
