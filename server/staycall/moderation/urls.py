from django.urls import path

from staycall.moderation import views

urlpatterns = [
    path("reports", views.ReportListView.as_view()),
    path("blocked-users", views.BlockedUserListView.as_view()),
    path("blocked-users/<uuid:id>", views.BlockedUserView.as_view()),
]
