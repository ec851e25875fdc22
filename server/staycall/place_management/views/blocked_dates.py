from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from staycall.accounts.base_views import AuthenticatedRequest, AuthenticatedView
from staycall.core.serializers import validate_input
from staycall.place_management.selectors import (
    filter_confirmed_bookings,
    filter_upcoming_blocked_dates,
    get_calendar_bounds,
    get_own_place,
)
from staycall.place_management.serializers.calendars import (
    BlockedDatesInputSerializer,
    PlaceCalendarSerializer,
)
from staycall.place_management.services.blocked_dates import update_blocked_dates
from staycall.places.models import Place


class BlockedDatesView(AuthenticatedView):
    @extend_schema(operation_id="get_blocked_dates", responses=PlaceCalendarSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return _render_calendar(get_own_place(request.user, id))

    @extend_schema(
        operation_id="update_blocked_dates",
        request=BlockedDatesInputSerializer,
        responses=PlaceCalendarSerializer,
    )
    def patch(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Add and remove the host's own blocks. Those of bookings and feeds stay."""
        changes = validate_input(BlockedDatesInputSerializer, request.data)
        place = update_blocked_dates(host=request.user, place_id=id, **changes)
        return _render_calendar(place)


def _render_calendar(place: Place) -> Response:
    first_date, last_date = get_calendar_bounds(place)
    calendar = {
        "first_date": first_date,
        "last_date": last_date,
        "blocked_dates": filter_upcoming_blocked_dates(place).values("date", "reason").distinct(),
        "bookings": filter_confirmed_bookings(place).select_related("traveller"),
    }
    return Response(PlaceCalendarSerializer(calendar).data)
