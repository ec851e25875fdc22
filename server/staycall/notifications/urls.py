from django.urls import path

from staycall.notifications import views

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/read", views.MarkNotificationsReadView.as_view()),
    path("notifications/preferences", views.NotificationPreferencesView.as_view()),
    path("badges", views.BadgesView.as_view()),
    path("devices", views.DeviceView.as_view()),
]
