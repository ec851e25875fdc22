"""The pages where staff look up users, places, photos, requests, bookings and reviews."""

import base64

from django.contrib import admin
from django.utils.html import format_html

from staycall.accounts.models import User
from staycall.bookings.models import Booking
from staycall.moderation.admin.base import ReadOnlyAdmin, build_action, render_search_link
from staycall.moderation.services.suspension import reinstate_user, suspend_user
from staycall.place_management.services.hiding import hide_photo, hide_place
from staycall.places.models import Place, PlacePhoto
from staycall.reviews.models import Review
from staycall.reviews.services import hide_review
from staycall.stay_requests.models import StayRequest

SUSPENSION_CONSEQUENCE = (
    "This signs the account out, pauses its places, cancels its open requests and future "
    "bookings, and notifies the other sides. Reinstating it does not bring those back."
)
PLACE_HIDING_CONSEQUENCE = (
    "This pauses the place for good and withdraws its open offers. Its bookings stand."
)
REVIEW_HIDING_CONSEQUENCE = "Only its author will see the review, and it leaves the rating."

_INTERNAL_FIELDS = ("unit_x", "unit_y", "unit_z", "idempotency_key")


@admin.register(User)
class UserAdmin(ReadOnlyAdmin):
    list_display = ("email", "display_name", "country", "is_active", "created_at", "deleted_at")
    list_filter = ("is_active", "is_staff")
    ordering = ("email",)
    user_fields = ("id",)
    search_fields = ("display_name",)
    search_help_text = "An id, a full e-mail address or part of a name."
    exclude = ("password", "groups", "user_permissions")
    readonly_fields = ("id",)
    actions = (
        build_action(
            "suspend_accounts",
            consequence=SUSPENSION_CONSEQUENCE,
            run=lambda user: suspend_user(user_id=user.id),
        ),
        build_action(
            "reinstate_accounts",
            consequence="They can sign in again. Their places stay paused until they resume them.",
            run=lambda user: reinstate_user(user_id=user.id),
        ),
    )


@admin.register(Place)
class PlaceAdmin(ReadOnlyAdmin):
    list_display = ("name", "city_name", "host", "active", "hidden_at", "deleted_at")
    list_select_related = ("host",)
    user_fields = ("host",)
    search_fields = ("name",)
    search_help_text = "An id, the host's e-mail address or part of a name."
    exclude = _INTERNAL_FIELDS
    readonly_fields = ("id", "render_photos_link")
    actions = (
        build_action(
            "hide_places",
            consequence=PLACE_HIDING_CONSEQUENCE,
            run=lambda place: hide_place(place_id=place.id),
        ),
    )

    @admin.display(description="Photos")
    def render_photos_link(self, place: Place) -> str:
        return render_search_link(PlacePhoto, place.id, label="Show the photos")


@admin.register(PlacePhoto)
class PlacePhotoAdmin(ReadOnlyAdmin):
    list_display = ("render_thumbnail", "place", "position", "hidden_at")
    list_select_related = ("place",)
    id_fields = ("id", "place")
    user_fields = ("place__host",)
    search_help_text = "The id of a photo or its place, or the host's e-mail address."
    fields = ("id", "render_thumbnail", "place", "position", "hidden_at")
    actions = (
        build_action(
            "hide_photos",
            consequence="Nobody will see the photo in the app, not even its host.",
            run=lambda photo: hide_photo(photo_id=photo.id),
        ),
    )

    @admin.display(description="Photo")
    def render_thumbnail(self, photo: PlacePhoto) -> str:
        # Inlined, because the API does not serve a hidden photo.
        with photo.thumbnail.open() as file:
            content = base64.b64encode(file.read()).decode()
        return format_html(
            '<img src="data:image/jpeg;base64,{}" height="120" alt="Photo">', content
        )


@admin.register(StayRequest)
class StayRequestAdmin(ReadOnlyAdmin):
    list_display = ("__str__", "traveller", "current_state", "reach_count", "created_at")
    list_select_related = ("traveller",)
    user_fields = ("traveller",)
    search_help_text = "An id or the traveller's e-mail address."
    exclude = _INTERNAL_FIELDS
    readonly_fields = ("id",)


@admin.register(Booking)
class BookingAdmin(ReadOnlyAdmin):
    list_display = ("check_in", "check_out", "current_state", "place", "traveller", "host")
    list_select_related = ("place", "traveller", "host")
    id_fields = ("id", "request", "place")
    user_fields = ("traveller", "host")
    search_help_text = "The id of a booking, request or place, or either side's e-mail address."
    readonly_fields = ("id",)


@admin.register(Review)
class ReviewAdmin(ReadOnlyAdmin):
    list_display = ("written_at", "subject", "stars", "body", "author", "hidden_at")
    list_select_related = ("author",)
    id_fields = ("id", "booking")
    user_fields = ("author", "recipient")
    search_help_text = "The id of a review or its booking, or either side's e-mail address."
    readonly_fields = ("id",)
    actions = (
        build_action(
            "hide_reviews",
            consequence=REVIEW_HIDING_CONSEQUENCE,
            run=lambda review: hide_review(review_id=review.id),
        ),
    )
