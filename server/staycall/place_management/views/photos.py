from datetime import timedelta
from uuid import UUID

from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.utils.cache import patch_cache_control
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response

from staycall.accounts.base_views import AuthenticatedRequest, AuthenticatedView
from staycall.core.errors import PayloadTooLargeError
from staycall.core.rate_limits import RateLimit
from staycall.core.serializers import validate_input
from staycall.place_management.serializers.photos import (
    PhotoOrderInputSerializer,
    PhotoUploadInputSerializer,
)
from staycall.place_management.serializers.places import OwnPlaceSerializer
from staycall.place_management.services.photos import add_photo, delete_photo, reorder_photos
from staycall.place_management.views.places import render_place
from staycall.places.models import PlacePhoto
from staycall.places.public_serializers import PhotoSerializer

MAX_PHOTO_BYTES = 15 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 4096
# A file never changes, but one that staff hide should leave shared caches within this time.
PHOTO_CACHE_SECONDS = 24 * 60 * 60

PHOTO_UPLOAD_LIMIT = RateLimit(
    code="photo_rate_limit",
    max_count=60,
    window=timedelta(minutes=1),
    message="You can upload up to 60 photos a minute.",
)


def _validate_photo_size(byte_count: int) -> None:
    if byte_count > MAX_PHOTO_BYTES:
        raise PayloadTooLargeError("A photo can be at most 15 MB.", code="photo_too_large")


class PhotoListView(AuthenticatedView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="add_photo",
        request=PhotoUploadInputSerializer,
        responses={201: PhotoSerializer},
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Append a photo. It is stored upright, in two sizes and without its metadata."""
        # The header refuses a large body before it is read.
        content_length = request.headers.get("Content-Length", "")
        if content_length.isdecimal():
            _validate_photo_size(int(content_length) - MULTIPART_OVERHEAD_BYTES)
        PHOTO_UPLOAD_LIMIT.consume(request.user.id)
        file = validate_input(PhotoUploadInputSerializer, request.data)["file"]
        _validate_photo_size(file.size)

        photo = add_photo(host=request.user, place_id=id, file=file)
        serializer = PhotoSerializer(photo.id, context={"request": request})
        return Response(serializer.data, status.HTTP_201_CREATED)


class PhotoOrderView(AuthenticatedView):
    @extend_schema(
        operation_id="reorder_photos",
        request=PhotoOrderInputSerializer,
        responses=OwnPlaceSerializer,
    )
    def put(self, request: AuthenticatedRequest, id: UUID) -> Response:
        order = validate_input(PhotoOrderInputSerializer, request.data)
        reorder_photos(host=request.user, place_id=id, **order)
        return render_place(request, id)


class PhotoView(AuthenticatedView):
    @extend_schema(operation_id="delete_photo", responses={204: None})
    def delete(self, request: AuthenticatedRequest, id: UUID, photo_id: UUID) -> Response:
        delete_photo(host=request.user, place_id=id, photo_id=photo_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


@require_safe
def serve_photo(request: HttpRequest, photo_id: UUID, size: str) -> HttpResponse:
    """Serve a stored file. Its random name is the access control, as image views send no token."""
    photo = get_object_or_404(PlacePhoto, id=photo_id, hidden_at=None)
    try:
        with getattr(photo, size).open() as file:
            response = HttpResponse(file.read(), content_type="image/jpeg")
    except FileNotFoundError as error:
        raise Http404 from error
    patch_cache_control(response, public=True, max_age=PHOTO_CACHE_SECONDS)
    return response
