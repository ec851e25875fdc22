from django.urls import include, path

from staycall.place_management.views import blocked_dates, calendar_sync, photos, places

place_patterns = [
    path("duplicate", places.PlaceDuplicateView.as_view()),
    path("blocked-dates", blocked_dates.BlockedDatesView.as_view()),
    path("photos", photos.PhotoListView.as_view()),
    path("photos/order", photos.PhotoOrderView.as_view()),
    path("photos/<uuid:photo_id>", photos.PhotoView.as_view()),
    path("calendar.ics", calendar_sync.export_calendar, name="calendar-export"),
    path("calendar-sync", calendar_sync.CalendarSyncView.as_view()),
    path("calendar-sync/reset-export", calendar_sync.CalendarExportResetView.as_view()),
    path("calendar-feeds", calendar_sync.CalendarFeedListView.as_view()),
    path("calendar-feeds/<uuid:feed_id>", calendar_sync.CalendarFeedView.as_view()),
    path("calendar-feeds/<uuid:feed_id>/sync", calendar_sync.CalendarFeedSyncView.as_view()),
]

urlpatterns = [
    path("places", places.PlaceListView.as_view()),
    path("places/counts", places.PlaceCountsView.as_view()),
    path("places/<uuid:id>", places.PlaceView.as_view()),
    path("places/<uuid:id>/", include(place_patterns)),
    path("media/photos/<uuid:photo_id>-thumbnail.jpg", photos.serve_photo, {"size": "thumbnail"}),
    path("media/photos/<uuid:photo_id>-large.jpg", photos.serve_photo, {"size": "large"}),
]
