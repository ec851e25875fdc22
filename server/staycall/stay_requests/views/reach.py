from datetime import timedelta

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from staycall.accounts.base_views import AuthenticatedRequest, AuthenticatedView
from staycall.bookings.price_guide import find_price_range
from staycall.core.rate_limits import RateLimit
from staycall.core.serializers import validate_input
from staycall.geo.time_zones import get_time_zone
from staycall.stay_requests.matching import (
    ReachCriteria,
    filter_matching_places,
    find_smallest_reaching_radius,
)
from staycall.stay_requests.serializers.requests import (
    PriceGuideInputSerializer,
    PriceGuideSerializer,
    ReachInputSerializer,
    ReachSerializer,
)
from staycall.stay_requests.stay_dates import validate_stay_dates

REACH_LIMIT = RateLimit(
    code="reach_limit",
    max_count=120,
    window=timedelta(minutes=1),
    message="You can check the reach 120 times a minute.",
)
PRICE_GUIDE_LIMIT = RateLimit(
    code="price_guide_limit",
    max_count=120,
    window=timedelta(minutes=1),
    message="You can check nearby prices 120 times a minute.",
)


class ReachView(AuthenticatedView):
    @extend_schema(
        operation_id="count_reach", request=ReachInputSerializer, responses=ReachSerializer
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Count the places that a request would reach."""
        criteria = ReachCriteria(
            traveller_id=request.user.id, **validate_input(ReachInputSerializer, request.data)
        )
        if criteria.check_in and criteria.check_out:
            validate_stay_dates(
                check_in=criteria.check_in,
                check_out=criteria.check_out,
                time_zone=get_time_zone(criteria.lat, criteria.lng),
            )
        REACH_LIMIT.consume(request.user.id)
        reach_count = filter_matching_places(criteria).count()
        suggested_radius_km = None if reach_count else find_smallest_reaching_radius(criteria)
        return Response({"reach_count": reach_count, "suggested_radius_km": suggested_radius_km})


class PriceGuideView(AuthenticatedView):
    @extend_schema(
        operation_id="get_price_guide",
        request=PriceGuideInputSerializer,
        responses=PriceGuideSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Return the middle half of the nightly prices that similar parties booked nearby."""
        data = validate_input(PriceGuideInputSerializer, request.data)
        PRICE_GUIDE_LIMIT.consume(request.user.id)
        return Response(PriceGuideSerializer({"range": find_price_range(**data)}).data)
