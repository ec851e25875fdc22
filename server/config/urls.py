from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("admin/", admin.site.urls),
    path("", include("staycall.core.urls")),
    path("", include("staycall.geo.urls")),
    path("", include("staycall.accounts.urls")),
    path("", include("staycall.notifications.urls")),
    path("", include("staycall.stay_requests.urls")),
    path("", include("staycall.bookings.urls")),
    path("", include("staycall.messaging.urls")),
    path("", include("staycall.reviews.urls")),
    path("", include("staycall.place_management.urls")),
    path("", include("staycall.account_management.urls")),
    path("", include("staycall.moderation.urls")),
]

handler404 = "staycall.core.views.render_not_found"
