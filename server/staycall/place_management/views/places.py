from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response

from staycall.accounts.base_views import AuthenticatedRequest, AuthenticatedView
from staycall.core.serializers import IDEMPOTENCY_KEY_PARAMETER, get_idempotency_key, validate_input
from staycall.place_management.selectors import (
    count_own_places,
    get_place_for_editing,
    search_own_places,
)
from staycall.place_management.serializers.places import (
    OwnPlaceSerializer,
    OwnPlaceSummarySerializer,
    PlaceCountsSerializer,
    PlaceDuplicateInputSerializer,
    PlaceInputSerializer,
    PlaceListQuerySerializer,
)
from staycall.place_management.services.places import (
    create_place,
    delete_place,
    duplicate_place,
    update_place,
)


def render_place(
    request: AuthenticatedRequest, place_id: UUID, status_code: int = status.HTTP_200_OK
) -> Response:
    place = get_place_for_editing(request.user, place_id)
    return Response(OwnPlaceSerializer(place, context={"request": request}).data, status_code)


class PlaceListView(AuthenticatedView):
    @extend_schema(
        operation_id="list_places",
        parameters=[PlaceListQuerySerializer],
        responses=OwnPlaceSummarySerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the caller's own places, newest first."""
        filters = validate_input(PlaceListQuerySerializer, request.query_params)
        page = self.get_page(search_own_places(request.user, **filters))
        return self.render_page(page, OwnPlaceSummarySerializer)

    @extend_schema(
        operation_id="create_place",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=PlaceInputSerializer,
        responses={201: OwnPlaceSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        fields = validate_input(PlaceInputSerializer, request.data)
        place = create_place(
            host=request.user, idempotency_key=get_idempotency_key(request), **fields
        )
        return render_place(request, place.id, status.HTTP_201_CREATED)


class PlaceCountsView(AuthenticatedView):
    @extend_schema(operation_id="count_places", responses=PlaceCountsSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(count_own_places(request.user))


class PlaceView(AuthenticatedView):
    @extend_schema(operation_id="get_place", responses=OwnPlaceSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return render_place(request, id)

    @extend_schema(
        operation_id="update_place", request=PlaceInputSerializer, responses=OwnPlaceSerializer
    )
    def patch(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Change a place, and withdraw the open responses that it no longer matches."""
        changes = validate_input(PlaceInputSerializer, request.data, partial=True)
        update_place(host=request.user, place_id=id, **changes)
        return render_place(request, id)

    @extend_schema(operation_id="delete_place", responses={204: None})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        delete_place(host=request.user, place_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PlaceDuplicateView(AuthenticatedView):
    @extend_schema(
        operation_id="duplicate_place",
        request=PlaceDuplicateInputSerializer,
        responses={201: OwnPlaceSerializer},
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Create a paused copy with the same details and photos, and an empty calendar."""
        fields = validate_input(PlaceDuplicateInputSerializer, request.data)
        duplicate = duplicate_place(host=request.user, place_id=id, **fields)
        return render_place(request, duplicate.id, status.HTTP_201_CREATED)
