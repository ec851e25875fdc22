from django.urls import path

from staycall.core import views

urlpatterns = [
    path("health", views.LivenessView.as_view()),
    path("health/ready", views.ReadinessView.as_view()),
    path("currencies", views.CurrencyListView.as_view()),
]
