from django.urls import path

from staycall.account_management import views

urlpatterns = [
    path("me", views.CurrentUserView.as_view()),
]
