from datetime import timedelta
from uuid import UUID

from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.utils.crypto import constant_time_compare
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response

from staycall.accounts.base_views import AuthenticatedRequest, AuthenticatedView
from staycall.core.rate_limits import RateLimit
from staycall.core.serializers import validate_input
from staycall.place_management.calendar_sync.export import build_export
from staycall.place_management.selectors import get_own_place
from staycall.place_management.serializers.calendars import (
    CalendarFeedInputSerializer,
    CalendarSyncSerializer,
)
from staycall.place_management.services.calendar_sync import (
    add_feed,
    delete_feed,
    request_feed_sync,
    reset_export_token,
)
from staycall.places.models import Place

FEED_SYNC_LIMIT = RateLimit(
    code="feed_sync_rate_limit",
    max_count=20,
    window=timedelta(minutes=1),
    message="You can sync up to 20 calendars a minute.",
)


def _render_calendar_sync(
    request: AuthenticatedRequest, place_id: UUID, status_code: int = status.HTTP_200_OK
) -> Response:
    return Response(CalendarSyncSerializer(get_own_place(request.user, place_id)).data, status_code)


class CalendarSyncView(AuthenticatedView):
    @extend_schema(operation_id="get_calendar_sync", responses=CalendarSyncSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Return the secret export address, and each imported feed with its last result."""
        return _render_calendar_sync(request, id)


class CalendarExportResetView(AuthenticatedView):
    @extend_schema(
        operation_id="reset_calendar_export", request=None, responses=CalendarSyncSerializer
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Replace the export address. The earlier one answers 404 from now on."""
        reset_export_token(host=request.user, place_id=id)
        return _render_calendar_sync(request, id)


class CalendarFeedListView(AuthenticatedView):
    @extend_schema(
        operation_id="add_calendar_feed",
        request=CalendarFeedInputSerializer,
        responses={201: CalendarSyncSerializer},
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Add a feed. Its `is_sync_requested` stays true until a worker has imported it."""
        fields = validate_input(CalendarFeedInputSerializer, request.data)
        FEED_SYNC_LIMIT.consume(request.user.id)
        add_feed(host=request.user, place_id=id, **fields)
        return _render_calendar_sync(request, id, status.HTTP_201_CREATED)


class CalendarFeedView(AuthenticatedView):
    @extend_schema(operation_id="delete_calendar_feed", responses={204: None})
    def delete(self, request: AuthenticatedRequest, id: UUID, feed_id: UUID) -> Response:
        delete_feed(host=request.user, place_id=id, feed_id=feed_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class CalendarFeedSyncView(AuthenticatedView):
    @extend_schema(
        operation_id="sync_calendar_feed", request=None, responses={202: CalendarSyncSerializer}
    )
    def post(self, request: AuthenticatedRequest, id: UUID, feed_id: UUID) -> Response:
        FEED_SYNC_LIMIT.consume(request.user.id)
        request_feed_sync(host=request.user, place_id=id, feed_id=feed_id)
        return _render_calendar_sync(request, id, status.HTTP_202_ACCEPTED)


@require_safe
@never_cache
def export_calendar(request: HttpRequest, id: UUID) -> HttpResponse:
    """Serve the feed that other sites poll. The token is in the query, which logs leave out."""
    place = get_object_or_404(Place, id=id, deleted_at=None)
    if not constant_time_compare(request.GET.get("token", ""), place.calendar_export_token.hex):
        raise Http404
    return HttpResponse(build_export(place), content_type="text/calendar; charset=utf-8")
